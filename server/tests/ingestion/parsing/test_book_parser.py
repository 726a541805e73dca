from concurrent.futures import ThreadPoolExecutor

import pikepdf
import pytest
from reportlab.pdfgen.canvas import Canvas

from readback.ingestion.parsing import BookError, parse_book
from readback.ingestion.parsing.book_parser import BATCH_PAGE_COUNT
from readback.ingestion.parsing.pdf_reader import MAX_PAGE_COUNT


def write_blank_pages(path, page_count):
    with pikepdf.new() as pdf:
        for _ in range(page_count):
            pdf.add_blank_page()
        pdf.save(path)
    return path


def test_threads_parse_at_the_same_time(rule_pdf):
    expected = rule_pdf.parse()

    with ThreadPoolExecutor(2) as executor:
        books = list(executor.map(parse_book, [rule_pdf.path] * 2))

    assert books == [expected, expected]


def test_progress_counts_up_to_the_last_page(rule_pdf):
    page_count = BATCH_PAGE_COUNT + 1
    for _ in range(page_count - 1):
        rule_pdf.add_page()
    reports = []

    parse_book(rule_pdf.save(), lambda *report: reports.append(report))

    assert reports == [(BATCH_PAGE_COUNT, page_count), (page_count, page_count)]


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "not a PDF"),
        (b"<html>Checking your browser</html>", "not a PDF"),
        (b"%PDF-1.7\n%%EOF", "damaged"),
    ],
)
def test_file_that_is_no_readable_pdf_is_refused(tmp_path, content, cause):
    path = tmp_path / "book.pdf"
    path.write_bytes(content)

    with pytest.raises(BookError, match=cause):
        parse_book(path)


def test_missing_file_is_refused(tmp_path):
    with pytest.raises(BookError, match="No such file"):
        parse_book(tmp_path / "book.pdf")


def test_truncated_pdf_is_refused(rule_pdf):
    path = rule_pdf.save()
    path.write_bytes(path.read_bytes()[:-200])

    with pytest.raises(BookError, match="truncated"):
        parse_book(path)


def test_encrypted_pdf_is_refused(create_pdf):
    with pytest.raises(BookError, match="encrypted"):
        parse_book(create_pdf(encrypt="password").save())


def test_pdf_without_text_is_refused(tmp_path):
    with pytest.raises(BookError, match="no text"):
        parse_book(write_blank_pages(tmp_path / "scan.pdf", 2))


def test_pdf_above_the_page_limit_is_refused(tmp_path):
    with pytest.raises(BookError, match="limit is 5,000"):
        parse_book(write_blank_pages(tmp_path / "long.pdf", MAX_PAGE_COUNT + 1))


def test_other_document_is_refused(tmp_path):
    canvas = Canvas(str(tmp_path / "decision.pdf"))
    canvas.drawString(72, 700, "Annex III to ED Decision 2026/005/R")
    canvas.save()

    with pytest.raises(BookError, match="not an Easy Access Rules book"):
        parse_book(tmp_path / "decision.pdf")


def test_book_without_headings_is_refused(create_pdf):
    with pytest.raises(BookError, match="no rule headings"):
        create_pdf().parse()


def test_extract_with_a_higher_footer_total_is_refused(create_pdf):
    with pytest.raises(BookError, match="extract: it has 1 of the book's 1,265 pages"):
        parse_book(create_pdf(page_total=1265).save())


def test_extract_whose_outline_leads_nowhere_is_refused(rule_pdf, tmp_path):
    rule_pdf.add_page()
    rule_pdf.add_heading("ORO.GEN.110 Responsibilities")
    with pikepdf.open(rule_pdf.save()) as pdf:
        del pdf.pages[1]
        pdf.save(tmp_path / "extract.pdf")

    with pytest.raises(BookError, match=r"extract.*ORO\.GEN\.110"):
        parse_book(tmp_path / "extract.pdf")


def test_book_whose_later_pages_have_no_text_is_refused(rule_pdf):
    for _ in range(4):
        rule_pdf.canvas.showPage()

    with pytest.raises(BookError, match="3 of the PDF's 4 pages"):
        rule_pdf.parse()
