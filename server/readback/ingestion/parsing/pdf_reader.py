"""The functions that open the book with PDFium. They run in worker processes: PDFium is not thread-safe."""

import os
import re
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from readback.ingestion.parsing.book import BookError
from readback.ingestion.parsing.characters import normalize_characters
from readback.ingestion.parsing.edition import Footer
from readback.ingestion.parsing.page_layout import PageLayout, analyze_page
from readback.ingestion.parsing.page_objects import read_page_objects

MAX_PAGE_COUNT = 5000
MAX_OUTLINE_DEPTH = 32
PROBED_PAGE_COUNT = 10
# EASA's own files can have a few pages fewer than their footer says, or a broken outline entry.
MAX_MISSING_SHARE = 0.005
FILE_MARKER_SEARCH_LENGTH = 2048
BOOK_TITLE = re.compile(r"Easy Access Rules\s+for\b.+?(?=\s*(?:EASA eRules|Powered by|$))", re.IGNORECASE)
MAX_TITLE_LENGTH = 200


@dataclass
class OutlineEntry:
    title: str
    level: int
    page: int
    y: float


@dataclass
class BookInfo:
    title: str
    page_count: int
    footer: Footer
    outline: list[OutlineEntry]


def read_book_info(path: Path) -> BookInfo:
    """Check that `path` is a whole Easy Access Rules book, without reading all its pages."""
    _check_file_markers(path)
    with closing(_open_document(path)) as document:
        page_count = len(document)
        if page_count > MAX_PAGE_COUNT:
            raise BookError(f"The PDF has {page_count:,} pages. The limit is {MAX_PAGE_COUNT:,}.")
        probed_pages = range(1, min(page_count, PROBED_PAGE_COUNT) + 1)
        texts = [
            _clean_text(_load_page(document, page).get_textpage().get_text_range()) for page in probed_pages
        ]
        if not any(texts):
            raise BookError("The PDF has no text. A scanned copy cannot be read: use EASA's original file.")
        footer = next(filter(None, (_read_page(document, page).footer for page in probed_pages)), None)
        title = _find_title([_clean_text(document.get_metadata_value("Title")), *texts])
        if not footer or not title:
            raise BookError(
                "The PDF is not an Easy Access Rules book: it lacks the title or EASA's eRules footer."
            )
        if page_count < footer.page_total * (1 - MAX_MISSING_SHARE):
            raise BookError(
                f"The PDF is an extract: it has {page_count:,} of the book's {footer.page_total:,} pages. "
                "Use the whole book."
            )
        return BookInfo(title, page_count, footer, _read_outline(document))


def read_pages(path: Path, pages: range) -> list[PageLayout]:
    with closing(_open_document(path)) as document:
        return [_read_page(document, page) for page in pages]


def _check_file_markers(path: Path) -> None:
    try:
        with path.open("rb") as file:
            head = file.read(FILE_MARKER_SEARCH_LENGTH)
            file.seek(max(0, file.seek(0, os.SEEK_END) - FILE_MARKER_SEARCH_LENGTH))
            tail = file.read()
    except OSError as error:
        raise BookError(f"The file cannot be read: {error.strerror}.") from error
    if b"%PDF-" not in head:
        raise BookError("The file is not a PDF.")
    # PDFium would rebuild a truncated file and silently omit the missing content.
    if b"%%EOF" not in tail:
        raise BookError("The PDF is truncated. Download it again.")


def _open_document(path: Path) -> pdfium.PdfDocument:
    try:
        return pdfium.PdfDocument(path)
    except pdfium.PdfiumError as error:
        if error.err_code in (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY):
            raise BookError("The PDF is encrypted. Use a copy that opens without a password.") from error
        raise BookError("The PDF is damaged and cannot be opened. Download it again.") from error


def _load_page(document: pdfium.PdfDocument, page: int) -> pdfium.PdfPage:
    try:
        return document[page - 1]
    except pdfium.PdfiumError as error:
        raise BookError(f"The PDF is damaged: page {page:,} cannot be read. Download it again.") from error


def _read_page(document: pdfium.PdfDocument, page: int) -> PageLayout:
    with closing(_load_page(document, page)) as pdf_page:
        return analyze_page(read_page_objects(pdf_page), page)


def _clean_text(text: str) -> str:
    return " ".join(normalize_characters(word, font_name="") for word in text.split())


def _find_title(texts: list[str]) -> str | None:
    matches = (BOOK_TITLE.search(text) for text in texts)
    return next((match[0] for match in matches if match and len(match[0]) <= MAX_TITLE_LENGTH), None)


def _read_outline(document: pdfium.PdfDocument) -> list[OutlineEntry]:
    entries, unlinked_titles = [], []
    for bookmark in document.get_toc(max_depth=MAX_OUTLINE_DEPTH):
        destination = bookmark.get_dest()
        page_index = destination.get_index() if destination else None
        title = _clean_text(bookmark.get_title())
        if page_index is None or page_index >= len(document):
            unlinked_titles.append(title)
        elif title:
            mode, coordinates = destination.get_view()
            has_y = mode == pdfium_c.PDFDEST_VIEW_XYZ and coordinates[1]
            y = document.get_page_size(page_index)[1] - coordinates[1] if has_y else 0.0
            entries.append(OutlineEntry(title, bookmark.level, page_index + 1, y))
    if len(unlinked_titles) > MAX_MISSING_SHARE * len(entries):
        raise BookError(f"The PDF is an extract: it lacks “{unlinked_titles[0]}”. Use the whole book.")
    return entries
