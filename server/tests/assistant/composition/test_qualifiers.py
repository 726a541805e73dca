import pytest

from tests.assistant.composition.builders import list_collapsed_indexes, list_shown_markers

CLAUSE = "(a) The minimum rest is 12 hours."
UNRELATED = "(b) The operator keeps records."


@pytest.mark.parametrize(
    "exception",
    [
        "By way of derogation from point (a), a hotel allows less.",
        "Notwithstanding (a), a hotel allows less.",
        "Points (a) to (b) do not apply to ferry flights.",
        "By derogation from point (a) of point ORO.GEN.105, a hotel allows less.",
        "Notwithstanding ORO.GEN.105(a), a hotel allows less.",
        "In addition to point (a), a night duty needs a bed.",
        "The period in (a) may be reduced at a hotel.",
    ],
)
def test_exception_is_shown_with_its_clause(quote, exception):
    citation = quote("minimum rest", f"{CLAUSE}\n{UNRELATED}\n(c) {exception}")

    assert list_shown_markers(citation) == ["(a)", "(c)"]


@pytest.mark.parametrize(
    "exception",
    [
        "By way of derogation from point (b), no records are kept.",
        "By way of derogation from point ORO.FTL.235(a), a hotel allows less.",
        "By way of derogation from point (a) of point ORO.FTL.235, a hotel allows less.",
        "By way of derogation from Article 5(a), a hotel allows less.",
    ],
)
def test_exception_to_other_text_is_not_shown(quote, exception):
    citation = quote("minimum rest", f"{CLAUSE}\n{UNRELATED}\n(c) {exception}")

    assert list_shown_markers(citation) == ["(a)"]


def test_exception_to_a_numbered_paragraph_of_an_article_is_shown(quote):
    content = (
        "1. The rules bind airlines.\n2. Records are kept.\n3. Notwithstanding paragraph 1, taxis are free."
    )

    assert list_shown_markers(quote("airlines", content)) == ["1.", "3."]


def test_paragraph_that_the_clause_defers_to_is_shown(quote):
    content = f"(a) Except as provided in (c), the rest is 12 hours.\n{UNRELATED}\n(c) A hotel allows less."

    assert list_shown_markers(quote("rest", content)) == ["(a)", "(c)"]


def test_following_however_is_shown(quote):
    citation = quote("rest", "The rest is 12 hours.\nHowever, a hotel allows less.\nRecords are kept.")

    assert list_collapsed_indexes(citation) == [2]


def test_clause_that_continues_another_is_shown_with_it(quote):
    content = (
        "(a) The pilot assesses the risk.\n(b) In any other case, oxygen is used.\n(c) Records are kept."
    )

    assert list_shown_markers(quote("oxygen", content, 1)) == ["(a)", "(b)"]


def test_rule_that_the_clause_derogates_from_is_collapsed_above_it(quote):
    filler = "Records are kept. " * 200
    content = f"{CLAUSE}\n(b) {filler}\n(c) By way of derogation from point (a), a hotel allows less."

    assert list_collapsed_indexes(quote("hotel", content, 2)) == [0]


def test_lead_in_that_continues_another_paragraph_is_shown_with_it(quote):
    content = "(a) The pilot decides.\n(b) In any other case:\n  (1) oxygen is used.\n(c) Logs are kept."

    assert list_shown_markers(quote("oxygen", content, 2)) == ["(a)", "(b)", "(1)"]
