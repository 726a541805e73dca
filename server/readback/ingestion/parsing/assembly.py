"""Assembles a book's Parts from the layouts of its pages."""

import re
from collections.abc import Sequence

from readback.ingestion.parsing.book import BookError, ParsedBook, ParsedPart
from readback.ingestion.parsing.catalog import get_category_name
from readback.ingestion.parsing.edition import parse_amendment_number, parse_issue_number
from readback.ingestion.parsing.footnotes import append_footnotes
from readback.ingestion.parsing.headings import split_at_headings
from readback.ingestion.parsing.page_layout import PageLayout
from readback.ingestion.parsing.parts import PartOutline, split_into_parts
from readback.ingestion.parsing.pdf_reader import BookInfo
from readback.ingestion.parsing.sections import build_sections

MAX_COVER_PAGE_COUNT = 2
MAX_PAGE_SHARE_WITHOUT_FOOTER = 0.05
SAMPLE_TITLE = re.compile(r"\bSample\b", re.IGNORECASE)


def assemble_book(info: BookInfo, layouts: Sequence[PageLayout]) -> ParsedBook:
    _check_footers(info, layouts)
    headings = split_at_headings([item for layout in layouts for item in layout.items], info.outline)
    parts = [_build_part(outline, layouts) for outline in split_into_parts(headings, info.title)]
    parts = [part for part in parts if part.sections]
    if not parts:
        raise BookError("The PDF has no rule headings, so it is not an Easy Access Rules book.")
    return ParsedBook(
        title=info.title,
        label=info.footer.label,
        published_at=info.footer.published_at,
        amendment_number=parse_amendment_number(info.title),
        issue_number=parse_issue_number(info.title),
        category_name=get_category_name(info.title),
        is_sample=SAMPLE_TITLE.search(info.title) is not None,
        parts=parts,
    )


def _check_footers(info: BookInfo, layouts: Sequence[PageLayout]) -> None:
    """Refuse a file whose later pages have no text layer, or come from another document."""
    footers = [layout.footer for layout in layouts if layout.footer]
    missing_count = len(layouts) - len(footers)
    if missing_count > max(MAX_COVER_PAGE_COUNT, MAX_PAGE_SHARE_WITHOUT_FOOTER * len(layouts)):
        raise BookError(
            f"{missing_count:,} of the PDF's {len(layouts):,} pages have no readable eRules footer. "
            "Use EASA's original file."
        )


def _build_part(outline: PartOutline, layouts: Sequence[PageLayout]) -> ParsedPart:
    first_page = outline.headings[0].page
    last_page = max(item.page for heading in outline.headings for item in (heading, *heading.items))
    part_layouts = layouts[first_page - 1 : last_page]
    sections = build_sections(outline.headings)
    if sections:
        append_footnotes(sections, [footnote for layout in part_layouts for footnote in layout.footnotes])
    for section in sections:
        section.page -= first_page - 1
        for block in section.blocks:
            block.page -= first_page - 1
    book_pages = _get_book_pages(part_layouts, first_page)
    return ParsedPart(
        outline.code, outline.title, outline.regulation, first_page, last_page, book_pages, sections
    )


def _get_book_pages(layouts: Sequence[PageLayout], first_page: int) -> list[int]:
    """Return the footers' page numbers. A page without a footer continues the count."""
    book_pages = [first_page - 1]
    for layout in layouts:
        book_pages.append(layout.footer.book_page if layout.footer else book_pages[-1] + 1)
    return book_pages[1:]
