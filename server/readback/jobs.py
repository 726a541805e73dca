"""The background jobs, their schedule and the queue that starts them.

A job has no arguments: it processes whatever the database records as pending. A lost message
therefore delays work until the job's next scheduled run, and a duplicate message finds no work.
"""

from enum import StrEnum
from typing import Protocol

import structlog
from celery import Celery
from celery.schedules import crontab
from kombu.exceptions import OperationalError

logger = structlog.get_logger()

BROKER_TIMEOUT_SECONDS = 2


class Job(StrEnum):
    SYNC_LIBRARY = "sync_library"
    INGEST_UPLOADS = "ingest_uploads"
    SEND_NOTIFICATIONS = "send_notifications"
    CHECK_RECEIPTS = "check_receipts"
    PURGE_RECORDS = "purge_records"


SCHEDULES = {
    # The job runs hourly to retry failures; it contacts EASA only when `is_sync_due`.
    Job.SYNC_LIBRARY: crontab(minute="17"),
    Job.INGEST_UPLOADS: crontab(minute="*"),
    Job.SEND_NOTIFICATIONS: crontab(minute="*"),
    Job.CHECK_RECEIPTS: crontab(minute="*/5"),
    Job.PURGE_RECORDS: crontab(minute="47"),
}
BEAT_SCHEDULE = {job.value: {"task": job.value, "schedule": SCHEDULES[job]} for job in Job}


class JobQueue(Protocol):
    def enqueue(self, job: Job) -> None:
        """Request a run of `job` ahead of its schedule. Does not raise when the broker is down."""


class CeleryJobQueue:
    def __init__(self, redis_url: str) -> None:
        self.celery = Celery("readback", broker=redis_url, set_as_current=False)
        self.celery.conf.broker_transport_options = {
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        }

    def enqueue(self, job: Job) -> None:
        try:
            with self.celery.connection_for_write() as connection:
                self.celery.send_task(job.value, connection=connection, retry=False)
        except OperationalError as error:
            logger.warning("job_not_enqueued", job=job.value, error=str(error))
