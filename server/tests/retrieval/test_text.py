import pytest
from hypothesis import given
from hypothesis import strategies as st

from readback.retrieval.lexicon import mine_abbreviations
from readback.retrieval.text import extract_terms, locate_terms, split_words
from readback.retrieval.tokens import Tokenizer


@pytest.mark.parametrize(
    ("typed", "printed"),
    [
        ("license", "licence"),
        ("licensed", "licence"),
        ("airplanes", "aeroplane"),
        ("authorization", "authorisation"),
        ("program", "programme"),
        ("take off", "take-off"),
        ("takeoff", "take-off"),
        ("preflight", "pre-flight"),
        ("multi pilot", "multi-pilot"),
        ("5700kg", "5\u00a0700 kg"),
        ("1,500 feet", "1 500 ft"),
        ("pilot's", "pilot’s"),
        ("class-1", "Class 1"),
        ("FDPs", "FDP"),
        ("flying", "flown"),
    ],
)
def test_spellings_give_the_same_terms(typed, printed):
    assert extract_terms(typed) == extract_terms(printed) != []


def test_abbreviation_is_not_stemmed_into_a_stop_word():
    assert extract_terms("at the ATS unit") == ["ats", "unit"]


def test_located_terms_point_at_their_words():
    text = "The rest periods"
    assert [text[start:end] for _, start, end in locate_terms(text)] == ["rest", "periods"]


@given(st.lists(st.text()))
def test_token_offsets_point_at_the_words_of_each_text(texts):
    tokens = Tokenizer().tokenize_texts(texts)
    for row, text in enumerate(texts):
        positions = range(*tokens.terms.offsets[row : row + 2])
        assert [text[tokens.starts[p] : tokens.ends[p]] for p in positions] == split_words(text)


@pytest.mark.parametrize(
    ("text", "pair"),
    [
        ("Any flight duty period (FDP) ends.", ("fdp", "flight duty period")),
        ("Hold a certificate of release to service (CRS).", ("crs", "certificate of release to service")),
        ("AOC | air operator certificate", ("aoc", "air operator certificate")),
        ("SUBPART DG: TRANSPORT OF DANGEROUS GOODS", ("dg", "dangerous goods")),
    ],
)
def test_abbreviation_is_mined_in_both_directions(text, pair):
    assert mine_abbreviations([text]) == [pair, pair[::-1]]


def test_bracket_that_abbreviates_nothing_is_not_mined():
    assert mine_abbreviations(["as laid down in Regulation (EU) No 965/2012"]) == []
