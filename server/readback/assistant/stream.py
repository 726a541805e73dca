"""Runs an answer to its end, and sends it as server-sent events."""

import asyncio
import uuid
from collections.abc import AsyncIterator, Iterator
from datetime import timedelta

import structlog
from sqlalchemy.exc import SQLAlchemyError
from sse_starlette import ServerSentEvent

from readback.assistant import answers
from readback.assistant.answers import AcceptedQuestion
from readback.assistant.citations import QUOTE_SEPARATOR
from readback.assistant.composition import AnswerComposer
from readback.assistant.schemas import AnswerOutcome, MessageOut, StatusEvent, StreamEventData, TokenEvent
from readback.database import SessionFactory, run_transaction
from readback.errors import NotFoundError
from readback.retrieval.contracts import Question

MAX_CONCURRENT_ANSWER_COUNT = 4
REPLAY_POLL_INTERVAL_SECONDS = 0.25
FAILED_OUTCOME = AnswerOutcome(status="failed", is_weak_match=False, missing_part=None)

logger = structlog.get_logger()


class AnswerRunner:
    """Composes answers in tasks of their own, so that a dropped connection cancels none."""

    def __init__(self, session_factory: SessionFactory, composer: AnswerComposer, timeout: timedelta) -> None:
        self.session_factory = session_factory
        self.composer = composer
        self.timeout = timeout
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_ANSWER_COUNT)
        self._tasks: set[asyncio.Task[MessageOut | None]] = set()

    def start_answer(self, accepted: AcceptedQuestion) -> asyncio.Task[MessageOut | None]:
        """Return a task for the finished answer; its result is None when the answer cannot be read."""
        task = asyncio.create_task(self._finish_answer(accepted))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        return task

    async def _finish_answer(self, accepted: AcceptedQuestion) -> MessageOut | None:
        try:
            if accepted.question is None:
                return await self._wait_for_answer(accepted.answer_id)
            return await self._compose_answer(accepted.answer_id, accepted.question)
        except NotFoundError:
            # The user deleted the conversation.
            return None
        except SQLAlchemyError:
            logger.exception("answer_unreadable", answer_id=str(accepted.answer_id))
            return None

    async def _compose_answer(self, answer_id: uuid.UUID, question: Question) -> MessageOut:
        try:
            async with asyncio.timeout(self.timeout.total_seconds()), self._semaphore:
                return await run_transaction(
                    self.session_factory, answers.complete_answer, answer_id, question, self.composer
                )
        except NotFoundError:
            raise
        except Exception:
            logger.exception("answer_failed", answer_id=str(answer_id))
            return await run_transaction(self.session_factory, answers.fail_answer, answer_id)

    async def _wait_for_answer(self, answer_id: uuid.UUID) -> MessageOut:
        while True:
            answer = await run_transaction(self.session_factory, answers.read_answer, answer_id, self.timeout)
            if answer.status != "pending":
                return answer
            await asyncio.sleep(REPLAY_POLL_INTERVAL_SECONDS)


def encode_event(name: str, data: StreamEventData) -> ServerSentEvent:
    return ServerSentEvent(data.model_dump_json(by_alias=True), event=name)


def encode_answer(answer: MessageOut) -> Iterator[ServerSentEvent]:
    if answer.citations:
        yield encode_event("status", StatusEvent(status="streaming", message_id=answer.id))
    for position, citation in enumerate(answer.citations):
        separator = QUOTE_SEPARATOR if position else ""
        yield encode_event("token", TokenEvent(text=separator + citation.quote))
        yield encode_event("citation", citation)
    yield encode_event("status", StatusEvent(status=answer.status, message_id=answer.id))
    yield encode_event("done", AnswerOutcome(**vars(answer)))


async def stream_answer(
    answer_id: uuid.UUID, answer_task: asyncio.Task[MessageOut | None]
) -> AsyncIterator[ServerSentEvent]:
    yield encode_event("status", StatusEvent(status="pending", message_id=answer_id))
    answer = await asyncio.shield(answer_task)
    for event in encode_answer(answer) if answer else [encode_event("done", FAILED_OUTCOME)]:
        yield event
