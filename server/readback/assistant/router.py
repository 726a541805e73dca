import uuid
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from sse_starlette import EventSourceResponse

from readback.accounts.dependencies import CurrentUserDep
from readback.assistant import answers, conversations, quota
from readback.assistant.schemas import (
    ConversationOut,
    ConversationRequest,
    ConversationSummary,
    QuestionRequest,
    QuotaOut,
    StreamEventData,
)
from readback.assistant.stream import AnswerRunner, stream_answer
from readback.dependencies import PaginationDep, SessionDep, SettingsDep
from readback.errors import NotFoundError, describe_errors

STREAM_DESCRIPTION = (
    "Server-sent events with JSON data: `status` (StatusEvent), `token` (TokenEvent), "
    "`citation` (CitationOut), and last `done` (AnswerOutcome)."
)

router = APIRouter(tags=["assistant"], responses=describe_errors(NotFoundError))


class AnswerStreamResponse(EventSourceResponse):
    # FastAPI reads the media type for the OpenAPI file from the class.
    media_type = "text/event-stream"


def fail_overdue_answers(user: CurrentUserDep, session: SessionDep, settings: SettingsDep) -> None:
    answers.fail_overdue_answers(session, user.id, timedelta(seconds=settings.answer_timeout_seconds))


@router.get("/me/quota", dependencies=[Depends(fail_overdue_answers)])
def get_quota(user: CurrentUserDep, session: SessionDep) -> QuotaOut:
    return quota.get_quota(session, user.id)


@router.post("/conversations")
def create_conversation(
    body: ConversationRequest, user: CurrentUserDep, session: SessionDep
) -> ConversationSummary:
    scopes = user.scopes if body.scopes is None else body.scopes
    return ConversationSummary.model_validate(conversations.create_conversation(session, user.id, scopes))


@router.get("/conversations")
def list_conversations(
    pagination: PaginationDep, user: CurrentUserDep, session: SessionDep
) -> list[ConversationSummary]:
    rows = conversations.list_conversations(session, user.id, pagination)
    return [ConversationSummary.model_validate(conversation) for conversation in rows]


@router.get("/conversations/{conversation_id}", dependencies=[Depends(fail_overdue_answers)])
def get_conversation(
    conversation_id: uuid.UUID, user: CurrentUserDep, session: SessionDep
) -> ConversationOut:
    conversation = conversations.get_conversation(session, user.id, conversation_id)
    return conversations.present_conversation(session, conversation)


@router.delete("/conversations/{conversation_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_conversation(conversation_id: uuid.UUID, user: CurrentUserDep, session: SessionDep) -> None:
    session.delete(conversations.get_conversation(session, user.id, conversation_id))


def accept_question(
    conversation_id: uuid.UUID, body: QuestionRequest, user: CurrentUserDep, session: SessionDep
) -> answers.AcceptedQuestion:
    accepted = answers.accept_question(session, user.id, conversation_id, body)
    # The answer is composed in another transaction, which must see the pending message.
    session.commit()
    return accepted


@router.post(
    "/conversations/{conversation_id}/messages",
    response_class=AnswerStreamResponse,
    responses={
        200: {"model": StreamEventData, "description": STREAM_DESCRIPTION},
        **describe_errors(quota.QuestionLimitError),
    },
)
async def ask_question(
    accepted: Annotated[answers.AcceptedQuestion, Depends(accept_question)], request: Request
) -> AnswerStreamResponse:
    runner: AnswerRunner = request.app.state.answer_runner
    return AnswerStreamResponse(stream_answer(accepted.answer_id, runner.start_answer(accepted)))
