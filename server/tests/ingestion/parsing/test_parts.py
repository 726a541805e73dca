from datetime import date

import pytest

from readback.ingestion.parsing.catalog import get_category_name


def add_part(pdf, title, heading="ORO.GEN.105 Competent authority", level=0):
    pdf.add_page()
    pdf.add_title(title, level)
    pdf.add_heading(heading, level=level + 1)
    pdf.add_paragraph("Keep records.")


def list_codes(pdf):
    return [part.code for part in pdf.parse().parts]


def test_book_splits_at_its_cover_regulation_and_annexes(create_pdf):
    pdf = create_pdf()
    add_part(pdf, "Cover Regulation", "Article 1 Scope")
    add_part(pdf, "ANNEX I – Definitions", "Annex I Definitions")
    add_part(pdf, "ANNEX III (Part-ORO)")

    assert [(part.code, part.title, part.regulation) for part in pdf.parse().parts] == [
        ("965/2012 Cover Regulation", "Air Operations Regulation", "965/2012"),
        ("965/2012 Annex I", "Definitions", "965/2012"),
        ("Part-ORO", "Organisation requirements", "965/2012"),
    ]


def test_pages_count_from_the_start_of_the_part_and_book_pages_follow_the_footer(create_pdf):
    pdf = create_pdf(first_book_page=3)
    add_part(pdf, "ANNEX III (Part-ORO)")
    pdf.add_page()
    pdf.add_paragraph("Show them.")

    (part,) = pdf.parse().parts

    assert (part.first_page, part.last_page, part.book_pages) == (2, 3, [4, 5])
    assert [block.page for block in part.sections[0].blocks] == [1, 2]


def test_front_matter_and_its_sample_bands_are_dropped(create_pdf):
    pdf = create_pdf()
    pdf.add_title("Note from the editor")
    pdf.add_heading("Implementing rule", is_in_outline=False)
    pdf.add_title("Table of contents")
    pdf.add_paragraph("ORO.GEN.105 Competent authority ........ 2")
    add_part(pdf, "ANNEX III (Part-ORO)")

    assert [section.ref for section in pdf.parse_sections()] == ["ORO.GEN.105"]


def test_part_name_printed_under_the_annex_number_gives_the_code(create_pdf):
    pdf = create_pdf()
    pdf.add_title("Annex Ib")
    pdf.add_paragraph("PART 21 LIGHT", font="Helvetica-Bold")
    pdf.add_heading("21L.1 Scope")

    assert list_codes(pdf) == ["Part-21 Light"]


def test_amending_annex_does_not_take_the_code_of_the_part_that_it_names(create_pdf):
    pdf = create_pdf()
    add_part(pdf, "ANNEX VII — Annexes II (Part-145) and III", "145.A.200A Information security")

    assert list_codes(pdf) == ["965/2012 Annex VII"]


def test_parts_at_the_second_level_take_the_regulation_above_them(create_pdf):
    pdf = create_pdf(title="Easy Access Rules for Information Security")
    for regulation, annex in [
        ("Implementing Regulation (EU) 2023/203", "ANNEX I (Part-IS.AR)"),
        ("Delegated Regulation (EU) 2022/1645", "ANNEX (Part-IS.D.OR)"),
    ]:
        add_part(pdf, regulation, "Article 1 Scope")
        add_part(pdf, annex, "IS.AR.100 Scope", level=1)

    assert [(part.code, part.regulation) for part in pdf.parse().parts] == [
        ("2023/203 Cover Regulation", "2023/203"),
        ("Part-IS.AR", "2023/203"),
        ("2022/1645 Cover Regulation", "2022/1645"),
        ("Part-IS.D.OR", "2022/1645"),
    ]


def test_book_without_annexes_is_one_part(create_pdf):
    pdf = create_pdf(title="Easy Access Rules for Large Aeroplanes (CS-25) (Amendment 27)")
    add_part(pdf, "SUBPART A – GENERAL", "CS 25.1 Applicability")
    add_part(pdf, "SUBPART B – FLIGHT", "CS 25.20 Scope")

    assert [(part.code, part.title) for part in pdf.parse().parts] == [("CS-25", "Large Aeroplanes")]


def test_edition_comes_from_the_footer_and_the_title(create_pdf):
    pdf = create_pdf(title="Easy Access Rules for Aeroplanes (CS-23) (CS Amendment 5, AMC/GM Issue 3)")
    add_part(pdf, "SUBPART A", "CS 23.2000 Applicability")

    book = pdf.parse()

    assert (book.label, book.published_at) == ("Sep 2025", date(2025, 9, 1))
    assert (book.amendment_number, book.issue_number, book.is_sample) == (5, 3, False)


def test_sample_book_keeps_the_plain_code_and_its_marked_title(create_pdf):
    pdf = create_pdf(title="Easy Access Rules for Air Operations (Sample)")
    add_part(pdf, "ANNEX III (Part-ORO) – Operators (sample)")

    book = pdf.parse()

    assert (book.is_sample, book.parts[0].code, book.parts[0].title) == (
        True,
        "Part-ORO",
        "Operators (sample)",
    )


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("Flight Crew Licencing (Part-FCL)", "Aircrew"),
        ("Continuing Airworthiness (Regulation (EU) No 1321/2014)", "Continuing Airworthiness"),
        ("Small Rotorcraft (CS-27)", "Initial Airworthiness and Environmental Protection"),
        ("Occurrence Reporting (Regulation (EU) No 376/2014)", "Occurrence Reporting"),
    ],
)
def test_category_is_derived_from_the_title(subject, expected):
    assert get_category_name(f"Easy Access Rules for {subject}") == expected
