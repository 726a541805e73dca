"""Properties of the section builder that hold for any sequence of headings and lines."""

from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from readback.ingestion.parsing.blocks import build_blocks
from readback.ingestion.parsing.geometry import Box
from readback.ingestion.parsing.headings import Heading
from readback.ingestion.parsing.lines import Line, Marker
from readback.ingestion.parsing.page_tables import Cell
from readback.ingestion.parsing.references import parse_heading
from readback.ingestion.parsing.sections import build_sections
from readback.ingestion.parsing.style import FUTURE_PURPLE
from readback.ingestion.parsing.tables import Table

BLACK = (0, 0, 0)
INDENT = 28.35
RIGHT_MARGIN = 523
WORDS = [
    "the",
    "Operator",
    "shall:",
    "take-",
    "and",
    "records.",
    "(a)",
    "—",
    "Table 2",
    "1.2.3",
    "[applicable",
]
BRACKETS = ["[applicable from 22 February 2026]", "[applicable until 21 February 2026]"]
HEADING_WORDS = [
    "AMC1",
    "GM",
    "CS",
    "to",
    "ORO.GEN.105",
    "(a)",
    ";",
    "and",
    "Appendix I",
    "Annex",
    "Scope",
    "–",
    "2",
]

heading_titles = st.lists(st.sampled_from(HEADING_WORDS), min_size=1, max_size=8).map(" ".join)


@st.composite
def line_lists(draw):
    lines, page, baseline = [], 1, 100.0
    for _ in range(draw(st.integers(0, 12))):
        page += draw(st.booleans())
        baseline += draw(st.sampled_from([13.4, 19.4]))
        x = 72 + INDENT * draw(st.integers(0, 4))
        marker_texts = draw(st.lists(st.sampled_from(["(a)", "(1)", "—"]), max_size=2))
        line = Line(
            text=" ".join(draw(st.lists(st.sampled_from(WORDS + BRACKETS), min_size=1, max_size=4))),
            markers=[Marker(text, x + index * INDENT) for index, text in enumerate(marker_texts)],
            box=Box(x, baseline - 8, draw(st.sampled_from([300, RIGHT_MARGIN])), baseline),
            x=x,
            text_x=x + len(marker_texts) * INDENT,
            baseline=baseline,
            size=11,
            color=draw(st.sampled_from([BLACK, FUTURE_PURPLE])),
            is_bold=draw(st.booleans()),
            page=page,
            right_margin=RIGHT_MARGIN,
        )
        lines.append(line)
    return lines


@st.composite
def cell_rows(draw):
    """Rows whose borders need not align. Each cell has a text of its own."""
    rows = []
    for row_index in range(draw(st.integers(1, 5))):
        borders = [0, *sorted(draw(st.sets(st.integers(1, 99), max_size=5))), 100]
        edges = pairwise(borders)
        rows.append([Cell(f"R{row_index}C{left}.", 4 * left, 4 * right) for left, right in edges])
    return rows


def list_characters(text, page):
    return [(character, page) for character in text if character != " "]


@given(line_lists())
def test_blocks_hold_every_character_once_in_order_and_on_its_page(lines):
    characters = []
    for block in build_blocks(lines):
        characters += list_characters(block.marker, block.page)
        for offset, character in enumerate(block.text):
            characters += list_characters(character, block.find_page(offset))

    assert characters == [entry for line in lines for entry in list_characters(line.full_text, line.page)]


@given(line_lists())
def test_depth_exceeds_the_deepest_earlier_block_by_one_at_most(lines):
    depths = [block.depth for block in build_blocks(lines)]

    assert all(0 <= depth <= max(depths[:index], default=-1) + 1 for index, depth in enumerate(depths))


@given(line_lists())
def test_black_text_is_never_dated(lines):
    for line in lines:
        line.color = BLACK

    assert not any(block.applicable_from or block.applicable_until for block in build_blocks(lines))


@given(st.lists(st.tuples(heading_titles, st.integers(0, 5), st.sampled_from(["rule", "cs", "amc", "gm"]))))
def test_every_banded_heading_becomes_one_section_with_a_reference(entries):
    headings = [
        Heading(title, level, page, kind) for page, (title, level, kind) in enumerate(entries, start=1)
    ]

    sections = build_sections(headings)

    assert [section.page for section in sections if section.ref] == [heading.page for heading in headings]


@given(heading_titles | st.text(min_size=1))
def test_heading_title_is_taken_from_the_heading(text):
    assert parse_heading(text).title.replace(" ", "") in text.replace(" ", "")


@given(cell_rows())
def test_table_rows_are_rectangular_and_keep_each_cell_in_order(rows):
    formatted_rows = Table(1, rows).format_rows()

    assert len({len(row) for row in formatted_rows}) == 1
    assert [list(dict.fromkeys(filter(None, row))) for row in formatted_rows] == [
        [cell.text for cell in row] for row in rows
    ]
