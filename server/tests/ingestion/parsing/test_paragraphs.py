import pytest

from readback.ingestion.parsing.characters import normalize_characters
from readback.ingestion.parsing.geometry import Box
from readback.ingestion.parsing.lines import build_lines
from readback.ingestion.parsing.page_objects import TextRun
from tests.ingestion.parsing.pdf_builder import FULL_LINE, MARGIN


def list_texts(pdf):
    return [block.format_plain_text() for block in pdf.parse_blocks()]


def test_points_get_their_marker_and_depth(rule_pdf):
    rule_pdf.add_paragraph("The operator shall:", marker="(a)")
    rule_pdf.add_paragraph("keep records of:", marker="(1)", depth=1)
    rule_pdf.add_paragraph("duty periods;", marker="(i)", depth=2)
    rule_pdf.add_paragraph("Records last two years.", marker="(b)")

    blocks = rule_pdf.parse_blocks()

    assert [(block.marker, block.depth) for block in blocks] == [
        ("(a)", 0),
        ("(1)", 1),
        ("(i)", 2),
        ("(b)", 0),
    ]


def test_point_that_starts_with_its_subpoint_gives_two_blocks(rule_pdf):
    rule_pdf.add_paragraph("Keep records.", marker="(1)", depth=1)
    rule_pdf.draw_text("(a)", MARGIN)

    blocks = rule_pdf.parse_blocks()

    assert [(block.marker, block.depth, block.text) for block in blocks] == [
        ("(a)", 0, ""),
        ("(1)", 1, "Keep records."),
    ]


def test_wrapped_lines_join_with_a_space(rule_pdf):
    rule_pdf.add_paragraph(FULL_LINE, "EU-registered.")

    assert list_texts(rule_pdf) == [f"{FULL_LINE} EU-registered."]


def test_line_that_wraps_before_a_number_and_its_unit_continues(rule_pdf):
    first_line = FULL_LINE.removesuffix(" which are")
    rule_pdf.add_paragraph(first_line, "7 consecutive days.")

    assert list_texts(rule_pdf) == [f"{first_line} 7 consecutive days."]


def test_reference_at_the_start_of_a_wrapped_line_is_not_a_marker(rule_pdf):
    rule_pdf.add_paragraph(FULL_LINE, "(b) aircraft.")

    assert list_texts(rule_pdf) == [f"{FULL_LINE} (b) aircraft."]


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (("A check before take-", "off."), "A check before take-off."),
        (("Pre-", "and post-flight."), "Pre- and post-flight."),
    ],
)
def test_hyphen_at_the_end_of_a_line_is_kept(rule_pdf, lines, expected):
    rule_pdf.add_paragraph(*lines)

    assert list_texts(rule_pdf) == [expected]


def test_paragraph_continues_on_the_next_page_without_header_or_footer(rule_pdf):
    rule_pdf.add_paragraph(FULL_LINE)
    rule_pdf.add_page()
    rule_pdf.add_paragraph("in its fleet.")

    (block,) = rule_pdf.parse_blocks()

    assert (block.text, block.page, block.page_breaks) == (
        f"{FULL_LINE} in its fleet.",
        1,
        [len(FULL_LINE) + 1],
    )


def test_finished_paragraph_does_not_continue_on_the_next_page(rule_pdf):
    rule_pdf.add_paragraph("Keep records.")
    rule_pdf.add_page()
    rule_pdf.add_paragraph("Show them on request.")

    assert [block.page for block in rule_pdf.parse_blocks()] == [1, 2]


def test_tall_header_ends_at_its_blue_line(rule_pdf):
    rule_pdf.add_page()
    rule_pdf.add_paragraph("SUBPART GEN: GENERAL REQUIREMENTS", size=9)
    rule_pdf.canvas.setFillColor("#007FC2")
    rule_pdf.canvas.rect(MARGIN, rule_pdf.y - 4, 450, 1, stroke=0, fill=1)
    rule_pdf.add_paragraph("Keep records.")

    assert list_texts(rule_pdf) == ["Keep records."]


def test_bold_line_is_a_subheading(rule_pdf):
    rule_pdf.add_paragraph("RECORD KEEPING", font="Helvetica-Bold")
    rule_pdf.add_paragraph("Keep records.")

    assert [block.kind for block in rule_pdf.parse_blocks()] == ["heading", "paragraph"]


def test_source_lines_date_the_text_below_them_and_are_not_text(rule_pdf):
    rule_pdf.add_source_line("Regulation (EU) 2021/1963")
    rule_pdf.add_paragraph("Keep records.", marker="(a)")
    rule_pdf.add_source_line("Regulation (EU) 2018/1142")
    rule_pdf.add_paragraph("Show them.", marker="(b)")

    (section,) = rule_pdf.parse_sections()

    assert section.source_act == "Regulation (EU) 2021/1963"
    assert [block.source_act for block in section.blocks] == [section.source_act, "Regulation (EU) 2018/1142"]


def test_source_line_set_as_body_text_is_not_text(rule_pdf):
    rule_pdf.add_paragraph("Regulation (EU) No 965/2012")
    rule_pdf.add_paragraph("Keep records.")

    assert list_texts(rule_pdf) == ["Keep records."]


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        ("Below 10^-9^ per hour", "Below 10⁻⁹ per hour"),
        ("At least 2 m^2^", "At least 2 m²"),
        ("In 216/2008^1^, see", "In 216/2008¹, see"),
        ("The 1^st^ check", "The 1st check"),
        ("Ratio 288^0.5^", "Ratio 288^0.5"),
    ],
)
def test_superscript_does_not_merge_into_the_number_before_it(rule_pdf, printed, expected):
    rule_pdf.add_paragraph(printed)

    assert list_texts(rule_pdf) == [expected]


def test_footnote_follows_the_sentence_that_it_interrupts(rule_pdf):
    rule_pdf.add_paragraph("The Regulation^1^ applies to each")
    rule_pdf.add_footnote("^1^ OJ L 79, p. 1.")
    rule_pdf.add_page()
    rule_pdf.add_paragraph("operator.")

    assert list_texts(rule_pdf) == ["The Regulation¹ applies to each operator.", "¹ OJ L 79, p. 1."]


def test_footnote_belongs_to_the_section_that_holds_its_mark(rule_pdf):
    rule_pdf.add_paragraph("The Regulation^1^ applies.")
    rule_pdf.add_heading("ORO.GEN.110 Responsibilities")
    rule_pdf.add_paragraph("Keep records.")
    rule_pdf.add_footnote("^1^ OJ L 79, p. 1.")

    assert [len(section.blocks) for section in rule_pdf.parse_sections()] == [2, 1]


def test_diagram_becomes_a_figure_without_its_labels(rule_pdf):
    rule_pdf.add_paragraph("See the diagram.")
    rule_pdf.canvas.ellipse(100, rule_pdf.y - 100, 400, rule_pdf.y - 20)
    rule_pdf.draw_text("Buffer", 230, y=rule_pdf.y - 60)

    assert [(block.kind, block.text) for block in rule_pdf.parse_blocks()] == [
        ("paragraph", "See the diagram."),
        ("figure", ""),
    ]


def test_blank_run_in_a_tightly_justified_line_is_a_space():
    runs = [
        TextRun(text, Box(left, 92, right, 100), left, 100, 11, (0, 0, 0), is_bold=False)
        for text, left, right in [("summarises", 72, 120), (" ", 120.2, 120.2), ("the", 121, 136)]
    ]

    assert [line.text for line in build_lines(runs)] == ["summarises the"]


@pytest.mark.parametrize(("font_name", "expected"), [("symbol", "≤"), ("wingdings2", "☐")])
def test_symbol_code_depends_on_its_font(font_name, expected):
    assert normalize_characters("\uf0a3", font_name) == expected
