from pathlib import Path

import pikepdf
import pytest

from readback.ingestion.parsing import write_part_files

LINK_RECTANGLE = (72, 400, 200, 412)


@pytest.fixture
def book_pdf(rule_pdf):
    """Part-ORO on page 1 and Part-CAT on pages 2 and 3. Page 2 links to pages 1 and 3."""
    rule_pdf.canvas.bookmarkPage("other-part")
    rule_pdf.add_page()
    rule_pdf.add_title("ANNEX IV (Part-CAT)")
    rule_pdf.canvas.linkRect("", "other-part", LINK_RECTANGLE)
    rule_pdf.canvas.linkRect("", "same-part", LINK_RECTANGLE)
    rule_pdf.add_page()
    rule_pdf.canvas.bookmarkPage("same-part")
    rule_pdf.add_heading("CAT.GEN.100 Competent authority")
    return rule_pdf


@pytest.fixture
def part_file(book_pdf, tmp_path):
    write_part_files(book_pdf.path, book_pdf.parse().parts, [tmp_path / "oro.pdf", tmp_path / "cat.pdf"])
    with pikepdf.open(tmp_path / "cat.pdf") as pdf:
        yield pdf


def test_part_file_holds_the_pages_of_its_part(part_file):
    assert len(part_file.pages) == 2


def test_part_file_keeps_its_own_outline(part_file):
    (annex,) = part_file.open_outline().root
    (rule,) = annex.children

    assert (annex.title, rule.title) == ("ANNEX IV (Part-CAT)", "CAT.GEN.100 Competent authority")
    assert pikepdf.Page(rule.destination[0]).index == 1


def test_part_file_keeps_only_the_links_that_stay_inside_it(part_file):
    assert [pikepdf.Page(link.Dest[0]).index for link in part_file.pages[0].Annots] == [1]


@pytest.mark.skipif(not Path("/dev/full").exists(), reason="/dev/full is needed to simulate a full disk")
def test_full_disk_raises_os_error(book_pdf):
    with pytest.raises(OSError, match="No space"):
        write_part_files(book_pdf.path, book_pdf.parse().parts[:1], [Path("/dev/full")])
