import pytest

from tests.assistant.composition.builders import (
    build_passage,
    build_table,
    list_highlights,
    list_shown_indexes,
    parse_blocks,
)

FDP_ROWS = [
    ["Start", "1 sector", "4 sectors"],
    ["0600–1329", "13:00", "12:00"],
    ["1700–0459", "11:00", "10:00"],
]
FDP_BLOCKS = [
    *parse_blocks("(a) The maximum FDP is set by Table 2.\n# Table 2\n# Basic FDP"),
    build_table(FDP_ROWS),
    *parse_blocks("(*) Times are local.\n(b) The roster is published."),
]


def get_table(citation):
    return next(block for block in citation.blocks if block.rows)


def test_named_table_is_shown_with_its_caption_and_footnote(quote):
    assert list_shown_indexes(quote("maximum FDP", FDP_BLOCKS)) == [0, 1, 2, 3, 4]


def test_retrieved_table_is_shown_with_its_caption_and_footnote(quote):
    assert list_shown_indexes(quote("sectors", FDP_BLOCKS, 3)) == [0, 1, 2, 3, 4]


def test_following_table_is_shown(quote):
    blocks = [*parse_blocks("The limits are in the table below.\nBasic limits"), build_table(FDP_ROWS)]

    assert list_shown_indexes(quote("limits", blocks)) == [0, 1, 2]


def test_paragraph_that_points_to_a_table_is_not_highlighted(quote):
    assert list_highlights(quote("maximum FDP", FDP_BLOCKS)) == []


@pytest.mark.parametrize(
    ("time", "expected_rows"), [("07:30", [1]), ("0730", [1]), ("7 pm", [2]), ("03:00", [2]), ("15:00", [])]
)
def test_time_of_day_highlights_the_row_that_spans_it(quote, time, expected_rows):
    citation = quote(f"maximum FDP starting at {time}", FDP_BLOCKS)

    assert get_table(citation).highlighted_rows == expected_rows


def test_number_in_the_question_highlights_no_row(quote):
    assert get_table(quote("maximum FDP with 13 sectors", FDP_BLOCKS)).highlighted_rows == []


def test_row_that_the_question_names_is_highlighted(quote):
    table = build_table([["Record", "Period"], ["Licence", "1 year"], ["Training", "3 years"]])

    assert get_table(quote("training record", [table])).highlighted_rows == [2]


@pytest.fixture
def long_table_citation(add_section, compose):
    rows = [["Task", "Level"], *([f"task{number} of the aircraft type", "2"] for number in range(1, 100))]
    section = add_section([build_table(rows, page=3, page_breaks=[40, 80])])
    return compose("task51", build_passage(section, row_range=(50, 53))).citations[0]


def test_long_table_keeps_its_header_and_marks_the_rows_left_out(long_table_citation):
    first_words = [row[0].split()[0] for row in get_table(long_table_citation).rows]

    assert first_words == ["Task", "[…]", "task50", "task51", "task52", "[…]"]


def test_highlight_follows_its_row_in_a_shortened_table(long_table_citation):
    assert get_table(long_table_citation).highlighted_rows == [3]


def test_page_is_that_of_the_highlighted_row(long_table_citation):
    assert long_table_citation.page == 4


def test_subject_of_the_whole_table_highlights_no_row(quote):
    table = build_table([["", "A", "B"], ["Height", "400", "500"], ["Minimum visibility", "1500", "1600"]])

    assert (
        get_table(
            quote("circling minimum", [*parse_blocks("# Table 1: Minimum values"), table], 1)
        ).highlighted_rows
        == []
    )


def test_key_to_the_cells_is_shown_with_its_table(quote):
    blocks = [build_table([["Hours", "State"], ["48", "B"]]), *parse_blocks("‘B’ means acclimatised.")]

    assert list_shown_indexes(quote("state", blocks)) == [0, 1]


def test_general_case_does_not_replace_a_paragraph_that_names_a_table(add_section, compose):
    section = add_section("""
        (a) Standard masses are an alternative to weighing.
        (b) The standard masses are those in Table 1.
        (c) Standard masses are reviewed.
        (d) Standard masses are published.
    """)
    passages = [build_passage(section, index, share=0.3) for index in (1, 2, 3)]

    assert compose("standard masses", *passages).citations[0].paragraph == "(b)"
