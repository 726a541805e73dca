"""The real worker, with sample books from a loopback EASA site and pushes to a loopback Expo service."""

from contextlib import contextmanager

import pytest
from pydantic import SecretStr
from sqlalchemy import select, text

from dev.adapters import LoggingMailer
from dev.samples import write_next_edition
from readback.app import Adapters, create_app
from readback.ingestion.models import IngestionRun
from readback.ingestion.runs import INTERRUPTION_ERROR
from readback.jobs import Job
from readback.library.models import Revision
from readback.retrieval.models import IndexPointer
from tests.waiting import wait_until

PUSH_TOKEN = "ExponentPushToken[phone]"
OPERATOR_TOKEN = "o" * 32


@pytest.fixture
def app(settings, session_factory, job_queue):
    return create_app(settings, Adapters(LoggingMailer(), job_queue))


@pytest.fixture
def second_edition(client, ingest_path, easa_site, tmp_path):
    """The file of a listed edition. The library has the one before, which `client` follows."""
    first_path, second_path = (write_next_edition(tmp_path, number) for number in (1, 2))
    ingest_path(first_path)
    client.put(f"/follows/{get_document(client)['id']}").raise_for_status()
    client.post("/me/push-token", json={"token": PUSH_TOKEN}).raise_for_status()
    easa_site.add_edition(first_path, "Revision from October 2025", "2025-10-02")
    easa_site.add_edition(second_path, "Revision from November 2025", "2025-11-02")
    return second_path


@pytest.fixture
def upload_second_edition(second_edition, anonymous_client, settings):
    settings.operator_token = SecretStr(OPERATOR_TOKEN)
    headers = {"Authorization": f"Bearer {OPERATOR_TOKEN}"}
    return lambda: anonymous_client.post(
        "/operator/books", files={"file": second_edition.read_bytes()}, headers=headers
    )


@pytest.fixture
def kill_worker_before_commit(worker, session_factory):
    """Return a context manager that kills the worker after it has written a book's files, rows and index."""

    @contextmanager
    def block_and_kill_worker():
        table = IndexPointer.__tablename__
        waiters = text(f"SELECT count(*) FROM pg_locks WHERE relation = '{table}'::regclass AND NOT granted")
        with session_factory.begin() as session:
            session.execute(text(f"LOCK TABLE {table} IN EXCLUSIVE MODE"))
            worker.start()
            yield
            wait_until(lambda: session.scalar(waiters))
            worker.kill()

    return block_and_kill_worker


def get_document(client):
    return next(document for document in client.get("/documents").json() if document["code"] == "Part-ORO")


def test_new_edition_reaches_the_event_the_badge_and_the_push_request(
    second_edition, worker, job_queue, client, expo_service
):
    assert not get_document(client)["isUpdated"]
    worker.start()
    job_queue.enqueue(Job.SYNC_LIBRARY)

    [message] = wait_until(lambda: expo_service.messages)
    [update] = client.get("/updates", params={"followed": True}).json()
    assert (update["previousRevision"]["label"], update["revision"]["label"]) == ("Oct 2025", "Nov 2025")
    assert get_document(client)["isUpdated"]
    assert message["to"] == PUSH_TOKEN
    assert message["data"] == {"documentId": update["documentId"], "revisionId": update["revision"]["id"]}


def test_killed_worker_leaves_the_old_revision_served(
    second_edition, kill_worker_before_commit, job_queue, client
):
    revision = get_document(client)["currentRevision"]
    paths = [
        "/documents",
        "/updates",
        "/search?q=fatigue",
        revision["fileUrl"],
        f"/revisions/{revision['id']}/text",
    ]
    bodies = [client.get(path).raise_for_status().content for path in paths]
    with kill_worker_before_commit():
        job_queue.enqueue(Job.SYNC_LIBRARY)
    assert [client.get(path).content for path in paths] == bodies


def test_next_sync_finishes_the_book_of_a_killed_worker(
    second_edition, kill_worker_before_commit, worker, job_queue, session, settings, expo_service
):
    with kill_worker_before_commit():
        job_queue.enqueue(Job.SYNC_LIBRARY)
    worker.start()
    job_queue.enqueue(Job.SYNC_LIBRARY)
    wait_until(lambda: expo_service.messages)

    runs = session.execute(select(IngestionRun.status, IngestionRun.error).order_by(IngestionRun.created_at))
    assert runs.all() == [("failed", INTERRUPTION_ERROR), ("published", None)]
    stored_ids = {path.stem for path in settings.storage_dir.rglob("*.pdf")}
    assert stored_ids == set(map(str, session.scalars(select(Revision.id))))


def test_next_run_finishes_the_upload_of_a_killed_worker(
    upload_second_edition, kill_worker_before_commit, worker, job_queue, client
):
    with kill_worker_before_commit():
        upload_second_edition()
    worker.start()
    job_queue.enqueue(Job.INGEST_UPLOADS)
    assert wait_until(lambda: client.get("/updates").json())[0]["revision"]["label"] == "Nov 2025"


def test_upload_during_a_redis_outage_is_published_by_the_same_worker_afterwards(
    upload_second_edition, worker, redis_server, wait_for_redis, job_queue, expo_service
):
    worker.start()
    wait_until(job_queue.celery.control.ping)
    redis_server.kill()
    assert upload_second_edition().status_code == 202

    redis_server.start()
    wait_for_redis()
    job_queue.enqueue(Job.INGEST_UPLOADS)
    assert len(wait_until(lambda: expo_service.messages)) == 1
