"""Reads a book's pages in worker processes."""

import os
import threading
import time
from concurrent.futures import BrokenExecutor
from itertools import repeat
from pathlib import Path

from loky import ProcessPoolExecutor, cpu_count

from readback.ingestion.parsing.assembly import assemble_book
from readback.ingestion.parsing.book import BookError, ParsedBook, ProgressCallback
from readback.ingestion.parsing.page_layout import PageLayout
from readback.ingestion.parsing.pdf_reader import BookInfo, read_book_info, read_pages

MAX_WORKER_COUNT = 4
BATCH_PAGE_COUNT = 25
PARENT_POLL_SECONDS = 1.0


def parse_book(path: Path, report_progress: ProgressCallback | None = None) -> ParsedBook:
    """Parse the Easy Access Rules PDF at `path`, or raise `BookError`. Any thread may call this."""
    try:
        info, layouts = _read_book(path, report_progress)
    except BrokenExecutor as error:
        raise BookError("The PDF reader crashed: the file is damaged, or memory ran out.") from error
    return assemble_book(info, layouts)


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
