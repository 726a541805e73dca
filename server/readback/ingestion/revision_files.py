"""Writes the PDFs of new revisions, and removes those whose transaction did not commit.

A marker file is created before each new PDF, and only marked PDFs are ever removed. A storage
directory that is used with a restored or different database therefore loses no file.
Writing and removing require the publishing lock.
"""

import os
import uuid
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from readback.ingestion.parsing import BookError, ParsedPart, write_part_files
from readback.library.files import get_revision_path
from readback.library.models import Edition, Revision

MARKER_DIRECTORY_NAME = "uncommitted"


def validate_storage_directory(session: Session, storage_directory: Path) -> None:
    """Refuse a directory that the API does not use: an index written there would end its search."""
    paths = [
        get_revision_path(storage_directory, revision_id)
        for revision_id in session.scalars(select(Revision.id))
    ]
    if paths and not any(path.exists() for path in paths):
        raise BookError(
            f"STORAGE_DIR ({storage_directory.resolve()}) holds none of the library's PDFs. "
            "Correct it, restore it from a backup, or ingest the library's books again first."
        )


def write_revision_files(
    book_path: Path, parts: Sequence[ParsedPart], revision_ids: Sequence[uuid.UUID], storage_directory: Path
) -> list[int]:
    """Return the size of each file."""
    marker_directory = storage_directory / MARKER_DIRECTORY_NAME
    marker_directory.mkdir(parents=True, exist_ok=True)
    output_paths = [get_revision_path(storage_directory, revision_id) for revision_id in revision_ids]
    for revision_id, path in zip(revision_ids, output_paths, strict=True):
        if not path.exists():
            (marker_directory / str(revision_id)).touch()
    _write_files(book_path, parts, output_paths)
    return [path.stat().st_size for path in output_paths]


def list_revisions_without_file(
    session: Session, edition: Edition, storage_directory: Path
) -> list[Revision]:
    revisions = session.scalars(select(Revision).where(Revision.edition_id == edition.id))
    return [
        revision for revision in revisions if not get_revision_path(storage_directory, revision.id).exists()
    ]


def restore_revision_files(
    book_path: Path, parts: Sequence[ParsedPart], revisions: Sequence[Revision], storage_directory: Path
) -> None:
    """Write the PDFs of published revisions again. Each appears only once it is complete."""
    part_by_code = {part.code: part for part in parts}
    for revision in revisions:
        part = part_by_code.get(revision.document.code)
        if part is None or part.book_pages != revision.book_pages:
            raise BookError(f"The PDF of {revision.document.code} is missing; restore it from a backup.")
        path = get_revision_path(storage_directory, revision.id)
        partial_path = path.with_suffix(".partial")
        try:
            _write_files(book_path, [part], [partial_path])
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)
        revision.file_size = path.stat().st_size


def remove_uncommitted_files(session: Session, storage_directory: Path) -> None:
    for marker_path in (storage_directory / MARKER_DIRECTORY_NAME).glob("*-*"):
        revision_id = uuid.UUID(marker_path.name)
        if session.get(Revision, revision_id) is None:
            get_revision_path(storage_directory, revision_id).unlink(missing_ok=True)
        marker_path.unlink()


def _write_files(book_path: Path, parts: Sequence[ParsedPart], output_paths: Sequence[Path]) -> None:
    output_directory = output_paths[0].parent
    output_directory.mkdir(parents=True, exist_ok=True)
    write_part_files(book_path, parts, output_paths)
    for path in [*output_paths, output_directory]:
        _flush_to_disk(path)


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
