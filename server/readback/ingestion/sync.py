"""Ingests the editions that EASA has published and the library lacks."""

import shutil
import uuid
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from readback.database import SessionFactory, get_current_time
from readback.ingestion.easa_client import DownloadError, EasaClient
from readback.ingestion.history import HistoryError, Publication, select_latest_editions
from readback.ingestion.locks import try_job_lock
from readback.ingestion.models import IngestionRun, LibraryCheck
from readback.ingestion.runs import INTERRUPTION_ERROR, execute_run, mark_failed, save_run
from readback.ingestion.service import IngestionResult, ingest_book
from readback.library.models import Edition

MAX_CHECKS_PER_DAY = 4
HISTORY_RUN_NAME = "Publication history"
DOWNLOAD_DIRECTORY_NAME = "downloads"


class SyncError(Exception):
    """The sync stopped before it attempted any book."""


@dataclass(frozen=True)
class LibrarySync:
    session_factory: SessionFactory
    storage_directory: Path
    client: EasaClient

    def list_missing_editions(self, book_names: Sequence[str] = ()) -> list[Publication]:
        """Consider the books that `book_names` match, or all books when it is empty."""
        try:
            publications = select_latest_editions(self.client.fetch_history())
        except (DownloadError, HistoryError) as error:
            raise SyncError(str(error)) from error
        for name in book_names:
            if not any(publication.matches_name(name) for publication in publications):
                raise SyncError(f"No book in the publication history matches '{name}'.")
        with self.session_factory() as session:
            known_md5s = set(session.scalars(select(Edition.md5)))
        return [
            publication
            for publication in publications
            if publication.md5 not in known_md5s
            and (not book_names or any(map(publication.matches_name, book_names)))
        ]

    def ingest_missing_editions(
        self, book_names: Sequence[str] = (), report_run: Callable[[IngestionRun], None] | None = None
    ) -> list[IngestionRun]:
        """Attempt one book at a time, and pass each finished run to `report_run`."""
        with try_job_lock(self.session_factory, "sync") as has_lock:
            if not has_lock:
                raise SyncError("Another sync is running.")
            check = LibraryCheck()
            with self.session_factory.begin() as session:
                _fail_interrupted_runs(session)
                if not book_names:
                    session.add(check)

            runs = []
            for publication in self._list_editions_or_record_failure(book_names):
                run = IngestionRun(source="sync", name=publication.description)
                execute_run(self.session_factory, run, partial(self._download_and_ingest, publication))
                runs.append(run)
                if report_run is not None:
                    report_run(run)

            if not book_names:
                check.finished_at = get_current_time()
                check.failed_book_count = sum(run.status == "failed" for run in runs)
                with self.session_factory.begin() as session:
                    session.add(check)
            return runs

    def _list_editions_or_record_failure(self, book_names: Sequence[str]) -> list[Publication]:
        try:
            return self.list_missing_editions(book_names)
        except SyncError as error:
            run = IngestionRun(source="sync", name=HISTORY_RUN_NAME)
            mark_failed(run, str(error))
            save_run(self.session_factory, run)
            raise

    def _download_and_ingest(self, publication: Publication) -> IngestionResult:
        directory = self.storage_directory / DOWNLOAD_DIRECTORY_NAME
        directory.mkdir(parents=True, exist_ok=True)
        path = directory / f"{uuid.uuid4()}.pdf"
        try:
            self.client.download_book(publication, path)
            return ingest_book(
                path, self.session_factory, self.storage_directory, category_name=publication.domain_name
            )
        finally:
            # This also removes the download of a killed process.
            shutil.rmtree(directory)


def is_sync_due(session: Session, now: datetime) -> bool:
    """A sync is due each UTC day until one ends without a failure, at most MAX_CHECKS_PER_DAY times."""
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    checks = session.scalars(select(LibraryCheck).where(LibraryCheck.started_at >= midnight)).all()
    has_succeeded = any(check.finished_at and check.failed_book_count == 0 for check in checks)
    return not has_succeeded and len(checks) < MAX_CHECKS_PER_DAY


def find_last_finished_check(session: Session) -> LibraryCheck | None:
    finished_checks = select(LibraryCheck).where(LibraryCheck.finished_at.is_not(None))
    return session.scalar(finished_checks.order_by(LibraryCheck.finished_at.desc()).limit(1))


def _fail_interrupted_runs(session: Session) -> None:
    """Requires the sync lock: a run that is still marked as running has then lost its process."""
    for run in session.scalars(select(IngestionRun).filter_by(source="sync", status="running")):
        mark_failed(run, INTERRUPTION_ERROR)
