"""Publishes the index and hands it to the API processes."""

import gc
import shutil
import threading
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from readback.retrieval.contracts import Question, Retrieval, RetrievedPassage
from readback.retrieval.engine import retrieve_passages
from readback.retrieval.expansion_data import compute_data_hash, load_expansion_data
from readback.retrieval.index import FORMAT_VERSION, Index
from readback.retrieval.index_builder import build_index
from readback.retrieval.models import POINTER_ID, IndexPointer
from readback.retrieval.sources import load_current_sections
from readback.retrieval.storage import read_index, write_index

__all__ = [
    "IndexProvider",
    "Question",
    "Retrieval",
    "RetrievedPassage",
    "ensure_index",
    "is_index_current",
    "prune_indexes",
    "rebuild_index",
    "retrieve_passages",
]

INDEX_DIRECTORY_NAME = "indexes"
INDEX_LOCK_KEY = int.from_bytes(b"index")
READABLE_INDEX_STATEMENT = select(IndexPointer.index_id).where(IndexPointer.format_version == FORMAT_VERSION)


class IndexProvider:
    """Holds one process's index, and switches when the pointer moves.

    A request keeps the `Index` that it was given, so a switch never affects a running search.
    """

    def __init__(self, storage_directory: Path) -> None:
        self._storage_directory = storage_directory
        self._loaded: tuple[uuid.UUID, Index] | None = None
        self._lock = threading.Lock()

    def get_index(self, session: Session) -> Index | None:
        """Return the current index, or None when there is none that this release can read."""
        missing_id = None
        while (index_id := session.scalar(READABLE_INDEX_STATEMENT)) and index_id != missing_id:
            try:
                return self._load_index(index_id)
            except FileNotFoundError:
                # A newer index may have been published, and this one pruned, since the pointer was read.
                missing_id = index_id
        return None

    def _load_index(self, index_id: uuid.UUID) -> Index:
        with self._lock:
            if self._loaded is None or self._loaded[0] != index_id:
                self._loaded = index_id, read_index(_get_index_directory(self._storage_directory, index_id))
            return self._loaded[1]


def rebuild_index(session: Session, storage_directory: Path) -> None:
    """Index the current revisions as `session` sees them, and move the pointer. The caller commits."""
    _lock_indexes(session)
    index_id = uuid.uuid4()
    data_hash = compute_data_hash()
    with _pause_garbage_collector():
        index = build_index(load_current_sections(session), load_expansion_data())
    write_index(index, _get_index_directory(storage_directory, index_id))
    session.merge(
        IndexPointer(id=POINTER_ID, index_id=index_id, format_version=FORMAT_VERSION, data_hash=data_hash)
    )
    session.flush()


def is_index_current(session: Session, storage_directory: Path) -> bool:
    """Whether an index exists in this release's format, built from this release's expansion data."""
    index_id = session.scalar(READABLE_INDEX_STATEMENT.where(IndexPointer.data_hash == compute_data_hash()))
    return index_id is not None and _get_index_directory(storage_directory, index_id).is_dir()


def ensure_index(session: Session, storage_directory: Path) -> bool:
    """Rebuild the index unless it is current, and return whether it was rebuilt. The caller commits."""
    _lock_indexes(session)
    if is_index_current(session, storage_directory):
        return False
    prune_indexes(session, storage_directory)
    rebuild_index(session, storage_directory)
    return True


def prune_indexes(session: Session, storage_directory: Path) -> None:
    """Delete every index but the pointer's. `session` must not have moved the pointer in this transaction.

    A process that has mapped a deleted index can still read it.
    """
    _lock_indexes(session)
    current_name = str(session.scalar(select(IndexPointer.index_id)))
    for directory in (storage_directory / INDEX_DIRECTORY_NAME).glob("*"):
        if directory.name != current_name:
            shutil.rmtree(directory)


@contextmanager
def _pause_garbage_collector() -> Iterator[None]:
    """A build allocates millions of acyclic objects, which every full collection would scan in vain."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def _lock_indexes(session: Session) -> None:
    """Keep other transactions from writing or deleting an index until this one ends."""
    session.execute(select(func.pg_advisory_xact_lock(INDEX_LOCK_KEY)))


def _get_index_directory(storage_directory: Path, index_id: uuid.UUID) -> Path:
    return storage_directory / INDEX_DIRECTORY_NAME / str(index_id)
