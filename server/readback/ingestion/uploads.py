"""Stores the operator's uploads and ingests them later, in a job."""

import uuid
from functools import partial
from http import HTTPStatus
from pathlib import Path

import aiofiles
import aiofiles.os
from sqlalchemy import select
from starlette.datastructures import UploadFile

from readback.database import SessionFactory
from readback.errors import ApiError, InvalidRequestError
from readback.ingestion.easa_client import PDF_SIGNATURE
from readback.ingestion.limits import MEGABYTE
from readback.ingestion.locks import try_job_lock
from readback.ingestion.models import IngestionRun
from readback.ingestion.runs import INTERRUPTION_ERROR, execute_run, mark_failed, save_run
from readback.ingestion.service import ingest_book

# A book that kills its worker, for example by exhausting memory, must not be retried forever.
MAX_START_COUNT = 3


class StorageError(ApiError):
    status_code = HTTPStatus.INSUFFICIENT_STORAGE
    code = "insufficient_storage"


def get_upload_path(storage_directory: Path, run_id: uuid.UUID) -> Path:
    return storage_directory / "uploads" / f"{run_id}.pdf"


async def write_upload(upload: UploadFile, output_path: Path) -> None:
    if await upload.read(len(PDF_SIGNATURE)) != PDF_SIGNATURE:
        raise InvalidRequestError("file is not a PDF.")
    await upload.seek(0)
    await aiofiles.os.makedirs(output_path.parent, exist_ok=True)
    async with aiofiles.open(output_path, "wb") as output_file:
        while chunk := await upload.read(MEGABYTE):
            await output_file.write(chunk)


def ingest_uploads(session_factory: SessionFactory, storage_directory: Path) -> None:
    """Process every unfinished upload. Under the lock, a running one has lost its worker."""
    with try_job_lock(session_factory, "uploads") as has_lock:
        while has_lock and (run := _find_unfinished_upload(session_factory)):
            path = get_upload_path(storage_directory, run.id)
            if run.start_count < MAX_START_COUNT:
                execute_run(
                    session_factory, run, partial(ingest_book, path, session_factory, storage_directory)
                )
            else:
                mark_failed(run, INTERRUPTION_ERROR)
                save_run(session_factory, run)
            path.unlink(missing_ok=True)


def _find_unfinished_upload(session_factory: SessionFactory) -> IngestionRun | None:
    with session_factory() as session:
        statement = select(IngestionRun).filter_by(source="upload", finished_at=None)
        return session.scalar(statement.order_by(IngestionRun.created_at).limit(1))
