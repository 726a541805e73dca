import pytest

from tests.ingestion.parsing.pdf_builder import PdfBuilder


@pytest.fixture
def create_pdf(tmp_path):
    return lambda **options: PdfBuilder(tmp_path / "book.pdf", **options)


@pytest.fixture
def part_pdf(create_pdf):
    """A book that has reached the title of Part-ORO."""
    pdf = create_pdf()
    pdf.add_title("ANNEX III (Part-ORO)")
    return pdf


@pytest.fixture
def rule_pdf(part_pdf):
    """A book that has reached the heading of its first rule."""
    part_pdf.add_heading("ORO.GEN.105 Competent authority")
    return part_pdf
