"""The real worker, with sample books from a loopback EASA site and pushes to a loopback Expo service."""

from contextlib import contextmanager
from datetime import timedelta

import pytest
from celery import Celery
from celery.beat import PersistentScheduler
from pydantic import SecretStr
from sqlalchemy import select, text

from dev.adapters import LoggingMailer
from dev.samples import write_next_edition
from readback.app import Adapters, create_app
from readback.database import get_current_time
from readback.ingestion.locks import acquire_publishing_lock
from readback.ingestion.models import IngestionRun
from readback.ingestion.runs import INTERRUPTION_ERROR
from readback.jobs import BEAT_SCHEDULE, CeleryJobQueue, Job
from readback.library.models import Revision
from readback.retrieval.models import IndexPointer
from tests.concurrency import count_waiters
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
        with session_factory.begin() as session:
            session.execute(text(f"LOCK TABLE {IndexPointer.__tablename__} IN EXCLUSIVE MODE"))
            worker.spawn()
            yield
            wait_until(lambda: count_waiters(session))
            worker.kill()

    return block_and_kill_worker


def write_schedule(path, redis_url, last_run_at):
    """Write the state file of a scheduler that last ran each job at `last_run_at`."""
    celery = Celery(broker=redis_url, set_as_current=False)
    celery.conf.update(beat_schedule=BEAT_SCHEDULE, timezone="UTC")
    scheduler = PersistentScheduler(celery, schedule_filename=str(path))
    for entry in scheduler.schedule.values():
        entry.last_run_at = last_run_at
    scheduler.close()


def get_document(client):
    return next(document for document in client.get("/documents").json() if document["code"] == "Part-ORO")


def test_new_edition_reaches_the_event_the_badge_and_the_push_request(
    second_edition, worker, job_queue, client, expo_service
):
    assert not get_document(client)["isUpdated"]
    worker.spawn()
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
    worker.spawn()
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
    worker.spawn()
    job_queue.enqueue(Job.INGEST_UPLOADS)
    assert wait_until(lambda: client.get("/updates").json())[0]["revision"]["label"] == "Nov 2025"


def test_upload_during_a_redis_outage_is_published_by_the_same_worker_afterwards(
    upload_second_edition, worker, redis_server, job_queue, expo_service
):
    worker.spawn()
    wait_until(job_queue.celery.control.ping)
    redis_server.kill()
    assert upload_second_edition().status_code == 202

    redis_server.start()
    job_queue.enqueue(Job.INGEST_UPLOADS)
    assert len(wait_until(lambda: expo_service.messages)) == 1


def test_two_workers_publish_one_book_once(
    upload_second_edition, create_worker, redis_server, session, client
):
    # A queue per worker makes certain that each of them gets one of the two jobs.
    second_redis_url = f"{redis_server.url}/1"
    create_worker().spawn()
    create_worker(redis_url=second_redis_url).spawn()
    acquire_publishing_lock(session)
    upload_second_edition()
    CeleryJobQueue(second_redis_url).enqueue(Job.SYNC_LIBRARY)
    wait_until(lambda: count_waiters(session) == 2)

    session.commit()

    wait_until(lambda: "running" not in session.scalars(select(IngestionRun.status)).all())
    assert sorted(session.scalars(select(IngestionRun.status))) == ["published", "unchanged"]
    assert len(client.get("/updates").json()) == 1


def test_scheduler_syncs_a_day_after_its_last_run(
    second_edition, create_worker, redis_server, expo_service, tmp_path
):
    schedule_path = tmp_path / "schedule"
    write_schedule(schedule_path, redis_server.url, last_run_at=get_current_time() - timedelta(days=1))

    create_worker("--beat", "--schedule", schedule_path).spawn()

    assert [message["to"] for message in wait_until(lambda: expo_service.messages)] == [PUSH_TOKEN]
