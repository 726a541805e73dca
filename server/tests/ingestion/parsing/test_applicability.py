from datetime import date

import pytest

from tests.ingestion.parsing.pdf_builder import PURPLE

FROM = "[applicable from 22 February 2026 – Regulation (EU) 2023/203]"
UNTIL = "[applicable until 21 February 2026 – Regulation (EU) 2021/1963]"
CURRENT = (None, None)
FUTURE = (date(2026, 2, 22), None)
EXPIRING = (None, date(2026, 2, 21))


def list_dates(pdf):
    blocks = [block for block in pdf.parse_blocks() if block.kind != "applicability"]
    return [(block.applicable_from, block.applicable_until) for block in blocks]


@pytest.mark.parametrize(
    "bracket_lines",
    [
        [FROM],
        ["[Applicable from 22 February 2026]"],
        ["[point (b) is applicable from 22 February 2026 – Regulation (EU) 2023/203]"],
        ["[for HEMS operations", FROM.strip("[]"), "for other operations applicable from 1 May 2028]"],
        ["[applicable from 22", "February 2026 – Regulation (EU) 2023/203]"],
    ],
)
def test_purple_text_before_a_dated_bracket_is_future(rule_pdf, bracket_lines):
    rule_pdf.add_paragraph("Keep records.", marker="(a)")
    rule_pdf.add_paragraph("Protect them:", marker="(b)", color=PURPLE)
    rule_pdf.add_paragraph("from loss.", marker="(1)", depth=1, color=PURPLE)
    rule_pdf.add_paragraph(*bracket_lines, color=PURPLE)

    assert list_dates(rule_pdf) == [CURRENT, FUTURE, FUTURE]


def test_bracket_at_the_end_of_a_paragraph_becomes_its_own_block(rule_pdf):
    rule_pdf.add_paragraph(f"Keep it. {FROM}", color=PURPLE)

    assert [(block.kind, block.text) for block in rule_pdf.parse_blocks()] == [
        ("paragraph", "Keep it."),
        ("applicability", FROM),
    ]


def test_purple_text_without_a_bracket_is_in_force(rule_pdf):
    rule_pdf.add_paragraph("Keep records.", color=PURPLE)

    assert list_dates(rule_pdf) == [CURRENT]


def test_black_text_before_a_from_bracket_is_in_force(rule_pdf):
    rule_pdf.add_paragraph("Keep records.")
    rule_pdf.add_paragraph(FROM)

    assert list_dates(rule_pdf) == [CURRENT]


def test_black_table_in_purple_text_is_future(rule_pdf):
    rule_pdf.add_paragraph("Use this table:", color=PURPLE)
    rule_pdf.add_table([["Start", "Limit"], ["0600", "13:00"]])
    rule_pdf.add_paragraph(FROM, color=PURPLE)

    assert list_dates(rule_pdf) == [FUTURE, FUTURE]


def test_until_reaches_back_to_the_point_that_is_replaced(rule_pdf):
    rule_pdf.add_paragraph("Keep records.", marker="(a)")
    rule_pdf.add_paragraph("Show them:", marker="(b)")
    rule_pdf.add_paragraph("on request.", marker="(1)", depth=1)
    rule_pdf.add_paragraph(UNTIL)
    rule_pdf.add_paragraph("Publish them.", marker="(b)", color=PURPLE)
    rule_pdf.add_paragraph(FROM, color=PURPLE)

    assert list_dates(rule_pdf) == [CURRENT, EXPIRING, EXPIRING, FUTURE]


def test_until_expires_an_unnumbered_paragraph_with_similar_wording(rule_pdf):
    rule_pdf.add_paragraph("Train the crew.")
    rule_pdf.add_paragraph("Keep the records for two years.")
    rule_pdf.add_paragraph(UNTIL)
    rule_pdf.add_paragraph("Keep the records for five years.", color=PURPLE)
    rule_pdf.add_paragraph(FROM, color=PURPLE)

    assert list_dates(rule_pdf) == [CURRENT, EXPIRING, FUTURE]


def test_until_with_an_unclear_reach_expires_nothing(rule_pdf):
    rule_pdf.add_paragraph("Keep records.", marker="(a)")
    rule_pdf.add_paragraph(UNTIL)
    rule_pdf.add_paragraph("TURNAROUND COORDINATION", color=PURPLE)
    rule_pdf.add_paragraph(FROM, color=PURPLE)

    assert list_dates(rule_pdf) == [CURRENT, FUTURE]


def test_body_under_two_dated_headings_is_in_force(rule_pdf):
    rule_pdf.add_paragraph(UNTIL)
    rule_pdf.add_heading("ORO.GEN.105 Authority")
    rule_pdf.add_paragraph(FROM, color=PURPLE)
    rule_pdf.add_paragraph("Keep records.")

    assert list_dates(rule_pdf) == [CURRENT]


def test_section_that_is_reprinted_in_purple_expires_whole(rule_pdf):
    rule_pdf.add_paragraph("Keep records.")
    rule_pdf.add_paragraph(UNTIL)
    rule_pdf.add_heading("ORO.GEN.105 Authority")
    rule_pdf.add_paragraph("Publish a report.", color=PURPLE)
    rule_pdf.add_paragraph(FROM, color=PURPLE)

    assert list_dates(rule_pdf) == [EXPIRING, FUTURE]


def test_deletion_date_in_a_source_line_expires_the_rule_and_its_amc(rule_pdf):
    rule_pdf.add_source_line("Regulation (EU) 2015/445 (deleted, last day of application 21.2.2026)")
    rule_pdf.add_paragraph("Keep records.")
    rule_pdf.add_heading("AMC1 ORO.GEN.105 Competent authority", kind="amc", level=2)
    rule_pdf.add_paragraph("Use paper.")

    assert list_dates(rule_pdf) == [EXPIRING, EXPIRING]


def test_impossible_date_leaves_the_text_undated(rule_pdf):
    rule_pdf.add_paragraph("Keep records.", color=PURPLE)
    rule_pdf.add_paragraph("[applicable from 31 February 2026]", color=PURPLE)

    assert list_dates(rule_pdf) == [CURRENT]
