"""The stored states of an answer: `pending`, then `done`, `no_source` or `failed`."""

import uuid
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from readback.assistant import conversations, quota
from readback.assistant.citations import LOAD_CITATIONS, QUOTE_SEPARATOR, format_quote, present_message
from readback.assistant.composition import AnswerComposer
from readback.assistant.models import Conversation, Message
from readback.assistant.schemas import MessageOut, QuestionRequest
from readback.database import get_current_time
from readback.errors import NotFoundError
from readback.retrieval.contracts import Question


@dataclass(frozen=True)
class AcceptedQuestion:
    answer_id: uuid.UUID
    question: Question | None
    """None when the request repeats an earlier one, whose answer is replayed."""


def accept_question(
    session: Session, user_id: uuid.UUID, conversation_id: uuid.UUID, request: QuestionRequest
) -> AcceptedQuestion:
    """Charge the quota, and store the question with a pending answer. Needs the user's lock."""
    conversation = conversations.get_conversation(session, user_id, conversation_id)
    messages = session.scalars(conversations.select_messages(conversation)).all()
    for message in messages:
        if message.request_id == request.id and message.role == "assistant":
            return AcceptedQuestion(message.id, None)

    now = get_current_time()
    answer_id = uuid.uuid4()
    quota.charge_question(session, user_id, answer_id)
    shared_fields = {"conversation_id": conversation.id, "request_id": request.id, "created_at": now}
    session.add(Message(**shared_fields, role="user", status="done", text=request.text))
    session.add(Message(**shared_fields, role="assistant", status="pending", id=answer_id))
    conversation.title = conversation.title or request.text
    conversation.updated_at = now
    previous_texts = [message.text for message in messages if message.role == "user"]
    return AcceptedQuestion(
        answer_id, Question(request.text, previous_texts, conversation.scopes, now.date())
    )


def complete_answer(
    session: Session, answer_id: uuid.UUID, question: Question, composer: AnswerComposer
) -> MessageOut:
    """Compose the answer and store it, unless it has failed meanwhile."""
    composed = composer(session, question)
    # A deletion locks the conversation before its messages; the other order could deadlock with it.
    session.execute(
        select(Conversation.id).join(Message).where(Message.id == answer_id).with_for_update(of=Conversation)
    )
    answer = get_answer(session, answer_id, is_locked=True)
    if answer.status == "pending":
        answer.status = "done" if composed.citations else "no_source"
        answer.citations = composed.citations
        answer.text = QUOTE_SEPARATOR.join(format_quote(citation.blocks) for citation in composed.citations)
        answer.is_weak_match = composed.is_weak_match
        answer.missing_part = composed.missing_part
        session.flush()
    if answer.citations:
        session.execute(
            update(Conversation)
            .where(Conversation.id == answer.conversation_id, Conversation.document_code.is_(None))
            .values(document_code=answer.citations[0].section.revision.document.code)
        )
    return present_message(answer)


def get_answer(session: Session, answer_id: uuid.UUID, *, is_locked: bool = False) -> Message:
    statement = select(Message).where(Message.id == answer_id).options(LOAD_CITATIONS)
    if is_locked:
        statement = statement.with_for_update(of=Message)
    answer = session.scalars(statement).unique().one_or_none()
    if answer is None:
        raise NotFoundError(f"Message {answer_id} does not exist.")
    return answer


def read_answer(session: Session, answer_id: uuid.UUID, timeout: timedelta) -> MessageOut:
    """Return the stored answer, which has failed if it is still pending after `timeout`."""
    _fail_pending_answers(
        session, Message.id == answer_id, Message.created_at <= get_current_time() - timeout
    )
    return present_message(get_answer(session, answer_id))


def fail_answer(session: Session, answer_id: uuid.UUID) -> MessageOut:
    return read_answer(session, answer_id, timedelta(0))


def fail_overdue_answers(session: Session, user_id: uuid.UUID, timeout: timedelta) -> None:
    """Fail the answers that a stopped process left pending."""
    conversation_ids = select(Conversation.id).where(Conversation.user_id == user_id)
    _fail_pending_answers(
        session,
        Message.conversation_id.in_(conversation_ids),
        Message.created_at <= get_current_time() - timeout,
    )


def _fail_pending_answers(session: Session, *conditions: ColumnElement[bool]) -> None:
    failed_ids = session.scalars(
        update(Message)
        .where(Message.status == "pending", *conditions)
        .values(status="failed")
        .returning(Message.id)
    ).all()
    if failed_ids:
        quota.refund_questions(session, failed_ids)
