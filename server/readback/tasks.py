"""What each background job does, independent of the queue that runs it."""

from dataclasses import dataclass
from pathlib import Path

import structlog

from readback.accounts.service import purge_expired_credentials
from readback.assistant.conversations import purge_empty_conversations
from readback.assistant.quota import purge_old_charges
from readback.database import SessionFactory, get_current_time
from readback.ingestion.easa_client import EasaClient
from readback.ingestion.runs import purge_old_runs
from readback.ingestion.sync import LibrarySync, SyncError, is_sync_due
from readback.ingestion.uploads import ingest_uploads
from readback.jobs import Job, JobQueue
from readback.notes.service import purge_deleted_notes
from readback.updates.delivery import check_receipts, purge_expired_notifications, send_notifications
from readback.updates.push import PushSender

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobContext:
    """Without `easa_client`, the sync job does nothing."""

    session_factory: SessionFactory
    storage_directory: Path
    job_queue: JobQueue
    push_sender: PushSender
    easa_client: EasaClient | None


def run_job(job: Job, context: JobContext) -> None:
    match job:
        case Job.SYNC_LIBRARY:
            _sync_library_if_due(context)
            context.job_queue.enqueue(Job.SEND_NOTIFICATIONS)
        case Job.INGEST_UPLOADS:
            ingest_uploads(context.session_factory, context.storage_directory)
            context.job_queue.enqueue(Job.SEND_NOTIFICATIONS)
        case Job.SEND_NOTIFICATIONS:
            send_notifications(context.session_factory, context.push_sender, get_current_time())
        case Job.CHECK_RECEIPTS:
            check_receipts(context.session_factory, context.push_sender, get_current_time())
        case Job.PURGE_RECORDS:
            _purge_records(context.session_factory)


def _sync_library_if_due(context: JobContext) -> None:
    with context.session_factory() as session:
        if context.easa_client is None or not is_sync_due(session, get_current_time()):
            return
    sync = LibrarySync(context.session_factory, context.storage_directory, context.easa_client)
    try:
        runs = sync.ingest_missing_editions()
    except SyncError as error:
        logger.warning("sync_stopped", error=str(error))
        return
    for run in runs:
        logger.info("book_synced", book=run.name, status=run.status, error=run.error)


def _purge_records(session_factory: SessionFactory) -> None:
    now = get_current_time()
    with session_factory.begin() as session:
        purge_deleted_notes(session, now)
    with session_factory.begin() as session:
        purge_expired_credentials(session)
        purge_old_charges(session)
        purge_empty_conversations(session, now)
        purge_expired_notifications(session, now)
        purge_old_runs(session, now)
