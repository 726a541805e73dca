"""Ingests one book file."""

import hashlib
from collections.abc import Iterable
from dataclasses import dataclass, replace
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from readback.database import SessionFactory, get_current_time
from readback.ingestion.limits import MAX_BOOK_BYTES, MEGABYTE
from readback.ingestion.locks import acquire_publishing_lock
from readback.ingestion.parsing import BookError, ParsedBook, ProgressCallback, parse_book
from readback.ingestion.publishing import publish_book
from readback.ingestion.revision_files import (
    list_revisions_without_file,
    remove_uncommitted_files,
    restore_revision_files,
)
from readback.library.models import Edition
from readback.retrieval.service import ensure_index, prune_indexes

# Not hidden files, such as the metadata that macOS stores in ._book.pdf.
BOOK_FILE_PATTERN = "[!.]*.[pP][dD][fF]"


@dataclass(frozen=True)
class IngestionResult:
    """`is_published` is false, and `document_codes` empty, when the library already had these bytes."""

    is_published: bool
    title: str
    label: str
    document_codes: list[str]


def find_book_paths(paths: Iterable[Path]) -> list[Path]:
    """Replace each directory with the PDFs directly in it. One without any is kept, and fails to ingest."""
    return [book_path for path in paths for book_path in sorted(path.glob(BOOK_FILE_PATTERN)) or [path]]


def ingest_book(
    path: Path,
    session_factory: SessionFactory,
    storage_directory: Path,
    report_progress: ProgressCallback | None = None,
    category_name: str | None = None,
) -> IngestionResult:
    """Publish the book in one transaction, so that a failure leaves the library as it was.

    For a book that is already published, only files missing from `storage_directory` are written.
    `category_name` replaces the category that the parser derives from the book's title.
    """
    sha256, md5 = _compute_digests(path)
    with session_factory() as session:
        edition = _find_edition(session, sha256)
        if edition and not list_revisions_without_file(session, edition, storage_directory):
            return IngestionResult(False, edition.title, edition.label, [])

    book = parse_book(path, report_progress)
    book = replace(book, category_name=category_name or book.category_name)
    # A killed process leaves files behind, and their disk space may be needed now.
    _remove_unused_files(session_factory, storage_directory)
    try:
        with session_factory.begin() as session:
            acquire_publishing_lock(session)
            if edition := _find_edition(session, sha256):
                revisions = list_revisions_without_file(session, edition, storage_directory)
                restore_revision_files(path, book.parts, revisions, storage_directory)
                ensure_index(session, storage_directory)
                return IngestionResult(False, edition.title, edition.label, [])
            publish_book(session, book, _build_edition(book, sha256, md5), path, storage_directory)
    finally:
        _remove_unused_files(session_factory, storage_directory)
    return IngestionResult(True, book.title, book.label, [part.code for part in book.parts])


def _build_edition(book: ParsedBook, sha256: str, md5: str) -> Edition:
    return Edition(
        title=book.title,
        label=book.label,
        published_at=book.published_at,
        amendment_number=book.amendment_number,
        issue_number=book.issue_number,
        sha256=sha256,
        md5=md5,
        is_sample=book.is_sample,
        ingested_at=get_current_time(),
    )


def _compute_digests(path: Path) -> tuple[str, str]:
    """Return the SHA-256, which identifies the file, and the MD5, which EASA's history lists."""
    if not path.is_file():
        raise BookError("The directory holds no PDF." if path.is_dir() else "The file does not exist.")
    if path.stat().st_size > MAX_BOOK_BYTES:
        raise BookError(f"The file exceeds the limit of {MAX_BOOK_BYTES // MEGABYTE} MB.")
    content = path.read_bytes()
    return hashlib.sha256(content).hexdigest(), hashlib.md5(content, usedforsecurity=False).hexdigest()


def _find_edition(session: Session, sha256: str) -> Edition | None:
    return session.scalar(select(Edition).where(Edition.sha256 == sha256))


def _remove_unused_files(session_factory: SessionFactory, storage_directory: Path) -> None:
    with session_factory.begin() as session:
        acquire_publishing_lock(session)
        remove_uncommitted_files(session, storage_directory)
        prune_indexes(session, storage_directory)
