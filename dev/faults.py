"""Switches that force the failures which the app must handle."""

import json
import re
import time
from dataclasses import dataclass, replace
from datetime import timedelta
from urllib.parse import urlencode

from fastapi import Request
from sqlalchemy.orm import Session
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from readback.assistant.composition import AnswerComposer, ComposedAnswer
from readback.assistant.quota import QuestionLimitError
from readback.database import get_current_time
from readback.error_handlers import render_error
from readback.errors import ApiError, UnauthorizedError
from readback.retrieval.contracts import Question
from readback.schemas import ApiModel

CANNED_QUESTION = "What is the maximum daily FDP?"
FORCED_LIMIT_DURATION = timedelta(hours=3)
STALE_BASE = "2000-01-01T00:00:00Z"
QUESTION_PATH_PATTERN = re.compile(r"/conversations/[^/]+/messages")


class Faults(ApiModel):
    unauthorized: bool = False
    """401 for every request that carries a token."""
    conflict: bool = False
    """409 for every edit or deletion of a note."""
    question_limit: bool = False
    """429 for every question."""
    timeout: bool = False
    """Answers stay pending until the answer timeout fails them."""
    answer_error: bool = False
    """Answers fail at once."""
    canned_stream: bool = False
    """Every question gets the answer to `CANNED_QUESTION`."""


@dataclass
class FaultSwitches:
    faults: Faults


@dataclass(frozen=True)
class FaultyComposer:
    composer: AnswerComposer
    switches: FaultSwitches
    timeout_seconds: float

    def __call__(self, session: Session, question: Question) -> ComposedAnswer:
        faults = self.switches.faults
        if faults.timeout:
            time.sleep(self.timeout_seconds + 1)
        if faults.answer_error:
            raise RuntimeError("Fault switch answerError is on.")
        if faults.canned_stream:
            question = replace(question, text=CANNED_QUESTION, previous_texts=[])
        return self.composer(session, question)


def find_forced_error(request: Request, faults: Faults) -> ApiError | None:
    if faults.unauthorized and "Authorization" in request.headers:
        return UnauthorizedError("Fault switch unauthorized is on.")
    if faults.question_limit and QUESTION_PATH_PATTERN.fullmatch(request.url.path):
        reset_at = get_current_time() + FORCED_LIMIT_DURATION
        return QuestionLimitError("Daily question limit reached", reset_at=reset_at)
    return None


async def make_base_stale(request: Request) -> Receive:
    """Rewrite a note write's base, so that the real route replies 409. Return the new body's receiver."""
    body = await request.body()
    if request.method == "DELETE":
        request.scope["query_string"] = urlencode({"updatedAt": STALE_BASE}).encode()
    else:
        body = json.dumps(json.loads(body) | {"updatedAt": STALE_BASE}).encode()

    async def receive_body() -> Message:
        return {"type": "http.request", "body": body}

    return receive_body


class FaultMiddleware:
    def __init__(self, app: ASGIApp, switches: FaultSwitches) -> None:
        self.app = app
        self.switches = switches

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.app
        if scope["type"] == "http":
            request = Request(scope, receive)
            faults = self.switches.faults
            is_note_change = request.method in ("PATCH", "DELETE") and request.url.path.startswith("/notes/")
            if error := find_forced_error(request, faults):
                handler = render_error(error)
            elif faults.conflict and is_note_change:
                receive = await make_base_stale(request)
        await handler(scope, receive, send)
