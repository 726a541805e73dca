"""Loads the dev server's fixed data through real ingestion."""

import tempfile
from collections.abc import Iterable
from pathlib import Path

from sqlalchemy import func, select

from dev.samples import write_next_edition, write_sample_books
from dev.settings import DevSettings
from readback.database import SessionFactory
from readback.ingestion.parsing import BookError
from readback.ingestion.service import find_book_paths, ingest_book
from readback.library.models import Document, Edition, Revision
from readback.retrieval.service import ensure_index

REVISED_SAMPLE_CODE = "Part-ORO"


def ingest_books(paths: Iterable[Path], session_factory: SessionFactory, settings: DevSettings) -> None:
    for path in paths:
        try:
            result = ingest_book(path, session_factory, settings.storage_dir)
        except BookError as error:
            print(f"Refused {path.name}: {error}", flush=True)
            continue
        if result.is_published:
            print(f"Loaded {result.title}, {result.label}", flush=True)


def has_editions(session_factory: SessionFactory, *, is_sample: bool) -> bool:
    with session_factory() as session:
        return session.scalar(select(Edition.id).where(Edition.is_sample == is_sample).limit(1)) is not None


def load_library(session_factory: SessionFactory, settings: DevSettings) -> None:
    """Load the books in DEV_LIBRARY_DIR or, unless the library holds real books, the samples."""
    if settings.dev_library_dir is not None:
        ingest_books(find_book_paths([settings.dev_library_dir]), session_factory, settings)
    elif not has_editions(session_factory, is_sample=False):
        with tempfile.TemporaryDirectory() as directory:
            ingest_books(write_sample_books(Path(directory)), session_factory, settings)
    with session_factory.begin() as session:
        ensure_index(session, settings.storage_dir)


def publish_next_edition(session_factory: SessionFactory, settings: DevSettings) -> str:
    """Publish the next edition of the Air Operations sample, and return its label."""
    with session_factory() as session:
        edition_number = session.execute(
            select(func.count())
            .select_from(Revision)
            .join(Revision.document)
            .where(Document.code == REVISED_SAMPLE_CODE)
        ).scalar_one()
    with tempfile.TemporaryDirectory() as directory:
        path = write_next_edition(Path(directory), edition_number)
        return ingest_book(path, session_factory, settings.storage_dir).label
