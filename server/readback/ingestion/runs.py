"""Records each ingestion attempt and its outcome."""

from collections.abc import Callable, Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from readback.database import SessionFactory, get_current_time
from readback.ingestion.easa_client import DownloadError
from readback.ingestion.models import IngestionRun, LibraryCheck
from readback.ingestion.parsing import BookError
from readback.ingestion.service import IngestionResult

logger = structlog.get_logger()

RUN_RETENTION = timedelta(days=90)
INTERRUPTION_ERROR = "The run was interrupted: its process ended or lost the database."


def execute_run(
    session_factory: SessionFactory, run: IngestionRun, ingest: Callable[[], IngestionResult]
) -> IngestionResult | None:
    """Call `ingest` and store the outcome in `run`. A failure returns None, so other books continue."""
    run.status = "running"
    run.start_count = (run.start_count or 0) + 1
    save_run(session_factory, run)
    result = None
    try:
        result = ingest()
    except (BookError, DownloadError, OSError) as error:
        mark_failed(run, str(error))
    except KeyboardInterrupt:
        mark_failed(run, INTERRUPTION_ERROR)
        save_run(session_factory, run)
        raise
    except Exception as error:
        if isinstance(error, DBAPIError) and error.connection_invalidated:
            # The book is not at fault: the run stays unfinished, and its job repeats it.
            raise
        logger.exception("ingestion_failed", run_id=str(run.id))
        mark_failed(run, f"Unexpected {type(error).__name__}; the log has the traceback.")
    else:
        run.status = "published" if result.is_published else "unchanged"
        run.finished_at = get_current_time()
    save_run(session_factory, run)
    return result


def mark_failed(run: IngestionRun, error: str) -> None:
    run.status = "failed"
    run.error = error
    run.finished_at = get_current_time()


def save_run(session_factory: SessionFactory, run: IngestionRun) -> None:
    with session_factory.begin() as session:
        session.add(run)


def list_runs(session: Session, limit: int) -> Sequence[IngestionRun]:
    return session.scalars(select(IngestionRun).order_by(IngestionRun.created_at.desc()).limit(limit)).all()


def purge_old_runs(session: Session, now: datetime) -> None:
    cutoff = now - RUN_RETENTION
    session.execute(delete(IngestionRun).where(IngestionRun.created_at < cutoff))
    session.execute(
        delete(LibraryCheck).where(LibraryCheck.finished_at.is_(None), LibraryCheck.started_at < cutoff)
    )
