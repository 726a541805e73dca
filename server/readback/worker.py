"""The Celery application: `celery --app readback.worker worker` runs jobs, `... beat` schedules them."""

import structlog
from celery import Celery, signals

from readback.database import create_database_engine, create_session_factory
from readback.ingestion.easa_client import EasaClient, EasaSettings
from readback.jobs import BEAT_SCHEDULE, CeleryJobQueue, Job
from readback.logs import configure_logging
from readback.settings import Settings
from readback.tasks import JobContext, run_job
from readback.updates.push import ExpoPushSender, ExpoSettings

logger = structlog.get_logger()


def create_worker(settings: Settings, easa_settings: EasaSettings, expo_settings: ExpoSettings) -> Celery:
    context = JobContext(
        session_factory=create_session_factory(create_database_engine(settings.database_url)),
        storage_directory=settings.storage_dir,
        job_queue=CeleryJobQueue(settings.redis_url),
        push_sender=ExpoPushSender(expo_settings.expo_url, expo_settings.expo_access_token),
        easa_client=EasaClient(easa_settings.easa_url),
    )
    celery = Celery("readback", broker=settings.redis_url)
    celery.conf.update(
        # The parser starts child processes, which the daemonic processes of the default pool cannot.
        worker_pool="threads",
        # A thread per job, so that a long sync delays no notification.
        worker_concurrency=len(Job),
        broker_connection_max_retries=None,
        task_ignore_result=True,
        timezone="UTC",
        beat_schedule=BEAT_SCHEDULE,
    )
    for job in Job:
        _register_task(celery, job, context)
    return celery


def _register_task(celery: Celery, job: Job, context: JobContext) -> None:
    @celery.task(name=job.value, shared=False)
    def run_task() -> None:
        with structlog.contextvars.bound_contextvars(job=job.value):
            try:
                run_job(job, context)
            except Exception:
                # Not raised again, since Celery would log the message, which can quote user data.
                logger.exception("job_failed")


@signals.setup_logging.connect
def replace_celery_logging(**arguments: object) -> None:
    """Celery leaves logging alone when this signal has a receiver."""
    configure_logging()


app = create_worker(Settings.load_or_exit(), EasaSettings(), ExpoSettings())
