"""Writes the PDFs of new revisions, and removes those whose transaction did not commit.

A marker file is created before each PDF, and only marked PDFs are ever removed. A storage
directory that is used with a restored or different database therefore loses no file.
Both functions require the publishing lock.
"""

import os
import uuid
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy.orm import Session

from readback.ingestion.parsing import ParsedPart, write_part_files
from readback.library.files import get_revision_path
from readback.library.models import Revision

MARKER_DIRECTORY_NAME = "uncommitted"


def write_revision_files(
    book_path: Path, parts: Sequence[ParsedPart], revision_ids: Sequence[uuid.UUID], storage_directory: Path
) -> list[int]:
    """Return the size of each file."""
    marker_directory = storage_directory / MARKER_DIRECTORY_NAME
    marker_directory.mkdir(parents=True, exist_ok=True)
    for revision_id in revision_ids:
        (marker_directory / str(revision_id)).touch()
    output_paths = [get_revision_path(storage_directory, revision_id) for revision_id in revision_ids]
    output_directory = output_paths[0].parent
    output_directory.mkdir(exist_ok=True)
    write_part_files(book_path, parts, output_paths)
    for path in [*output_paths, output_directory]:
        _flush_to_disk(path)
    return [path.stat().st_size for path in output_paths]


def remove_uncommitted_files(session: Session, storage_directory: Path) -> None:
    for marker_path in (storage_directory / MARKER_DIRECTORY_NAME).glob("*-*"):
        revision_id = uuid.UUID(marker_path.name)
        if session.get(Revision, revision_id) is None:
            get_revision_path(storage_directory, revision_id).unlink(missing_ok=True)
        marker_path.unlink()


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
