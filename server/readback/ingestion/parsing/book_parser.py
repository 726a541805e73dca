"""Reads a book's pages in worker processes, then assembles its Parts."""

import os
import re
import threading
import time
from collections.abc import Sequence
from concurrent.futures import BrokenExecutor
from itertools import repeat
from pathlib import Path

from loky import ProcessPoolExecutor, cpu_count

from readback.ingestion.parsing.book import BookError, ParsedBook, ParsedPart, ProgressCallback
from readback.ingestion.parsing.catalog import get_category_name
from readback.ingestion.parsing.edition import parse_amendment_number, parse_issue_number
from readback.ingestion.parsing.footnotes import append_footnotes
from readback.ingestion.parsing.headings import split_at_headings
from readback.ingestion.parsing.page_layout import PageLayout
from readback.ingestion.parsing.parts import PartOutline, split_into_parts
from readback.ingestion.parsing.pdf_reader import BookInfo, read_book_info, read_pages
from readback.ingestion.parsing.sections import build_sections

MAX_WORKER_COUNT = 4
BATCH_PAGE_COUNT = 50
PARENT_POLL_SECONDS = 1.0
SAMPLE_TITLE = re.compile(r"\bSample\b", re.IGNORECASE)


def parse_book(path: Path, report_progress: ProgressCallback | None = None) -> ParsedBook:
    """Parse the Easy Access Rules PDF at `path`, or raise `BookError`. Any thread may call this."""
    try:
        info, layouts = _read_book(path, report_progress)
    except BrokenExecutor as error:
        raise BookError("The PDF reader crashed: the file is damaged, or memory ran out.") from error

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


def _read_book(path: Path, report_progress: ProgressCallback | None) -> tuple[BookInfo, list[PageLayout]]:
    worker_count = min(cpu_count(), MAX_WORKER_COUNT)
    # loky neither forks, which is unsafe in a threaded server, nor imports the caller's main module.
    with ProcessPoolExecutor(
        worker_count, initializer=_exit_with_parent, initargs=(os.getpid(),)
    ) as executor:
        info = executor.submit(read_book_info, path).result()
        pages = range(1, info.page_count + 1)
        batches = [
            pages[start : start + BATCH_PAGE_COUNT] for start in range(0, len(pages), BATCH_PAGE_COUNT)
        ]
        layouts: list[PageLayout] = []
        for batch_layouts in executor.map(read_pages, repeat(path), batches):
            layouts.extend(batch_layouts)
            if report_progress:
                report_progress(len(layouts), info.page_count)
    return info, layouts


def _exit_with_parent(parent_id: int) -> None:
    """End this worker when its parent is killed: it would otherwise block on the result pipe for ever."""

    def watch_parent() -> None:
        while os.getppid() == parent_id:
            time.sleep(PARENT_POLL_SECONDS)
        os._exit(1)

    threading.Thread(target=watch_parent, daemon=True).start()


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
