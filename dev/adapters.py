"""Stand-ins for SMTP, Expo's push service and Celery."""

import uuid
from collections.abc import Sequence
from pathlib import Path

from readback.database import SessionFactory
from readback.jobs import Job
from readback.tasks import JobContext, run_job
from readback.updates.push import PushMessage, PushReceipt, PushTicket


class LoggingMailer:
    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_code(self, email: str, code: str) -> None:
        self.codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)


class LoggingPushSender:
    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        for message in messages:
            print(f"Push to {message.to}: {message.title}. {message.body}", flush=True)
        return [PushTicket(id=str(uuid.uuid4())) for _ in messages]

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushReceipt]:
        return {ticket_id: PushReceipt() for ticket_id in ticket_ids}


class InProcessJobQueue:
    """Runs each job at once, in the caller's thread."""

    def __init__(self, session_factory: SessionFactory, storage_directory: Path) -> None:
        self.context = JobContext(session_factory, storage_directory, self, LoggingPushSender(), None)

    def enqueue(self, job: Job) -> None:
        run_job(job, self.context)
