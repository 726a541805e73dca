"""The background jobs and the queue that starts them.

A job has no arguments: it processes whatever the database records as pending. A lost message
therefore delays work until the job's next scheduled run, and a duplicate message finds no work.
"""

from enum import StrEnum
from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

logger = structlog.get_logger()

BROKER_TIMEOUT_SECONDS = 2


class Job(StrEnum):
    SYNC_LIBRARY = "sync_library"
    INGEST_UPLOADS = "ingest_uploads"
    SEND_NOTIFICATIONS = "send_notifications"
    CHECK_RECEIPTS = "check_receipts"
    PURGE_RECORDS = "purge_records"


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
