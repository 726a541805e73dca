import secrets
import uuid
from http import HTTPStatus

from fastapi import APIRouter, Depends, Request
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from readback.accounts.dependencies import BearerDep, get_current_user
from readback.dependencies import SessionDep, SettingsDep
from readback.errors import InvalidRequestError, NotFoundError, UnauthorizedError, describe_errors
from readback.ingestion.limits import MAX_BOOK_BYTES
from readback.ingestion.models import IngestionRun
from readback.ingestion.runs import save_run
from readback.ingestion.schemas import LibraryStatus, RunOut
from readback.ingestion.sync import find_last_finished_check
from readback.ingestion.uploads import StorageError, get_upload_path, write_upload
from readback.jobs import Job, JobQueue

MAX_FILE_NAME_LENGTH = 200
UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}

router = APIRouter(tags=["ingestion"])


async def require_operator(credentials: BearerDep, settings: SettingsDep) -> None:
    expected_token = settings.operator_token
    if not (
        expected_token
        and credentials
        and secrets.compare_digest(
            credentials.credentials.encode(), expected_token.get_secret_value().encode()
        )
    ):
        raise UnauthorizedError("The bearer token does not equal OPERATOR_TOKEN, or that setting is unset.")


@router.get("/library/status", dependencies=[Depends(get_current_user)])
def get_library_status(session: SessionDep) -> LibraryStatus:
    check = find_last_finished_check(session)
    if check is None:
        return LibraryStatus(last_checked_at=None, failed_book_count=0)
    return LibraryStatus(last_checked_at=check.finished_at, failed_book_count=check.failed_book_count)


# The form is not a parameter, because FastAPI would spool it to disk before checking the token.
@router.post(
    "/operator/books",
    status_code=HTTPStatus.ACCEPTED,
    dependencies=[Depends(require_operator)],
    max_body_size=MAX_BOOK_BYTES,
    responses=describe_errors(StorageError),
    openapi_extra={"requestBody": {"content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}},
)
async def upload_book(request: Request, settings: SettingsDep) -> RunOut:
    """Queue a PDF for ingestion."""
    run = IngestionRun(id=uuid.uuid4(), source="upload")
    path = get_upload_path(settings.storage_dir, run.id)
    try:
        async with request.form(max_files=1) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidRequestError("The multipart form has no file field named file.")
            run.name = "".join(filter(str.isprintable, upload.filename or ""))[:MAX_FILE_NAME_LENGTH]
            await write_upload(upload, path)
        await run_in_threadpool(save_run, request.app.state.session_factory, run)
    except BaseException as error:
        path.unlink(missing_ok=True)
        if isinstance(error, OSError):
            raise StorageError(f"The upload could not be stored: {error.strerror}.") from error
        raise
    job_queue: JobQueue = request.app.state.job_queue
    await run_in_threadpool(job_queue.enqueue, Job.INGEST_UPLOADS)
    return RunOut.model_validate(run)


@router.get(
    "/operator/runs/{run_id}",
    dependencies=[Depends(require_operator)],
    responses=describe_errors(NotFoundError),
)
def get_run(run_id: uuid.UUID, session: SessionDep) -> RunOut:
    run = session.get(IngestionRun, run_id)
    if run is None:
        raise NotFoundError(f"Run {run_id} does not exist.")
    return RunOut.model_validate(run)
