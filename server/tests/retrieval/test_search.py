import pytest
from hypothesis import given
from hypothesis import strategies as st

from readback.library.blocks import Block
from tests.retrieval.libraries import (
    TOMORROW,
    YESTERDAY,
    build_paragraph,
    build_small_index,
    build_source_section,
    search_index,
    search_refs,
)

FILLER = "Other words stand here. " * 12


@pytest.fixture(scope="module")
def index():
    return build_small_index(
        build_source_section("ORO.GEN.200", "Each manager is accountable, and a manager stays accountable."),
        build_source_section(
            "ORO.GEN.210",
            build_paragraph("(a)", "The operator shall appoint an accountable manager."),
            build_paragraph("(b)", "The accountable manager shall sign the licence of each aeroplane."),
        ),
        build_source_section("145.A.30", "The accountable manager funds maintenance.", code="Part-145"),
        build_source_section("ORO.FTL.205", "A flight duty period (FDP) ends at engine shutdown."),
        build_source_section("ORO.FTL.220", "A break lengthens the flight duty period.", title="Split duty"),
        build_source_section("ORO.GEN.130", "Alcohol is forbidden."),
        synonyms=[("booze", "alcohol")],
    )


def list_highlighted(hit):
    return [hit.snippet[highlight.start : highlight.end] for highlight in hit.highlights]


def test_exact_phrase_ranks_above_scattered_words(index):
    assert search_refs(index, "accountable manager")[-1] == "ORO.GEN.200"


def test_section_gives_one_hit(index):
    assert search_refs(index, "accountable manager").count("ORO.GEN.210") == 1


@pytest.mark.parametrize("text", ['"accountable manager"', "“accountable manager”", "‘accountable manager’"])
def test_quoted_phrase_is_required(index, text):
    assert sorted(search_refs(index, text)) == ["145.A.30", "ORO.GEN.210"]


@pytest.mark.parametrize("text", ["accountable manager", "accountable man", "acountable mangaer"])
def test_phrase_is_highlighted_as_one_range(index, text):
    assert list_highlighted(search_index(index, text)[0]) == ["accountable manager"]


def test_word_before_a_space_is_not_completed(index):
    assert search_refs(index, "shut ") == []


def test_us_spelling_finds_british_text(index):
    assert list_highlighted(search_index(index, "airplane license")[0]) == ["licence", "aeroplane"]


def test_synonym_finds_the_rules_word(index):
    assert list_highlighted(search_index(index, "booze")[0]) == ["Alcohol"]


def test_abbreviation_ranks_above_its_long_form(index):
    assert search_refs(index, "fdp") == ["ORO.FTL.205", "ORO.FTL.220"]


def test_title_alone_finds_its_section(index):
    assert search_refs(index, "split") == ["ORO.FTL.220"]


def test_name_of_a_part_lists_its_rules(index):
    assert search_refs(index, "part 145") == ["145.A.30"]


@pytest.mark.parametrize("text", ["accountable pizza", "best pizza in Rome", "??", '""', "  "])
def test_text_that_the_library_lacks_gives_no_hit(index, text):
    assert search_refs(index, text) == []


def test_part_filter_keeps_one_document(index):
    assert search_refs(index, "manager", document_code="Part-145") == ["145.A.30"]


def test_pages_of_hits_join_without_gap_or_overlap(index):
    pages = [search_refs(index, "manager", limit=2, offset=offset) for offset in (0, 2)]
    assert pages[0] + pages[1] == search_refs(index, "manager")


@given(st.text())
def test_any_text_gives_highlights_inside_the_snippets(index, text):
    for hit in search_index(index, text + " manager"):
        assert all(0 <= highlight.start < highlight.end <= len(hit.snippet) for highlight in hit.highlights)


def test_reprint_gives_no_second_hit():
    index = build_small_index(*[build_source_section("GM1 21.A.3", "Report defects.") for _ in range(2)])
    assert search_refs(index, "defects") == ["GM1 21.A.3"]


def test_other_text_under_the_same_heading_gives_its_own_hit():
    sections = [build_source_section("GM1 21.A.3", text) for text in ("Report defects.", "Repair defects.")]
    assert len(search_refs(build_small_index(*sections), "defects")) == 2


def test_expired_text_gives_no_hit():
    expired = build_paragraph("(a)", "Keep paper records.", applicable_until=YESTERDAY)
    assert search_refs(build_small_index(build_source_section("145.A.55", expired)), "paper") == []


def test_future_text_carries_its_date():
    future = build_paragraph("(a)", "Keep digital records.", applicable_from=TOMORROW)
    [hit] = search_index(build_small_index(build_source_section("145.A.55", future)), "digital")
    assert hit.applicable_from == TOMORROW


def test_text_whose_start_date_has_passed_carries_no_date():
    current = build_paragraph("(a)", "Keep digital records.", applicable_from=YESTERDAY)
    [hit] = search_index(build_small_index(build_source_section("145.A.55", current)), "digital")
    assert hit.applicable_from is None


def test_snippet_after_a_page_break_stands_wholly_on_the_next_page():
    paragraph = build_paragraph("(a)", FILLER + "Then calibrate tools.", page=4, page_breaks=[len(FILLER)])
    [hit] = search_index(build_small_index(build_source_section("145.A.40", paragraph)), "calibrate")
    assert (hit.page, hit.snippet) == (5, "…Then calibrate tools.")


def test_hit_in_a_table_has_the_page_of_its_row():
    table = Block(kind="table", rows=[["Day", "5 km"], ["Night", "8 km"]], page=4, page_breaks=[1])
    [hit] = search_index(build_small_index(build_source_section("SERA.5001", "See below.", table)), "night")
    assert (hit.page, hit.block_index) == (5, 1)


def test_long_text_is_cut_between_words():
    section = build_source_section("145.A.40", f"{FILLER}Calibrate. {FILLER}")
    [hit] = search_index(build_small_index(section), "calibrate")
    assert set(hit.snippet.removeprefix("…").removesuffix("…").split()) == {*FILLER.split(), "Calibrate."}


def test_empty_library_gives_no_hit():
    assert search_refs(build_small_index(), "manager") == []
