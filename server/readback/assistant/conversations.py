"""Stored conversations."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from readback.assistant.citations import LOAD_CITATIONS, present_message
from readback.assistant.models import Conversation, Message
from readback.assistant.schemas import ConversationOut, ConversationSummary
from readback.errors import NotFoundError
from readback.schemas import Pagination

EMPTY_CONVERSATION_RETENTION = timedelta(days=7)


def select_conversations(user_id: uuid.UUID) -> Select[Conversation]:
    return select(Conversation).where(Conversation.user_id == user_id)


def create_conversation(session: Session, user_id: uuid.UUID, scopes: Sequence[str]) -> Conversation:
    conversation = Conversation(user_id=user_id, scopes=list(scopes))
    session.add(conversation)
    session.flush()
    return conversation


def list_conversations(
    session: Session, user_id: uuid.UUID, pagination: Pagination
) -> Sequence[Conversation]:
    """Return the conversations that hold a question, newest first."""
    return session.scalars(
        select_conversations(user_id)
        .where(Conversation.title != "")
        .order_by(Conversation.updated_at.desc(), Conversation.id)
        .limit(pagination.limit)
        .offset(pagination.offset)
    ).all()


def get_conversation(session: Session, user_id: uuid.UUID, conversation_id: uuid.UUID) -> Conversation:
    conversation = session.scalar(select_conversations(user_id).where(Conversation.id == conversation_id))
    if conversation is None:
        raise NotFoundError(f"Conversation {conversation_id} does not exist.")
    return conversation


def select_messages(conversation: Conversation) -> Select[Message]:
    """Select each question, followed by its answer."""
    return (
        select(Message)
        .where(Message.conversation_id == conversation.id)
        .order_by(Message.created_at, Message.request_id, Message.role != "user")
    )


def present_conversation(session: Session, conversation: Conversation) -> ConversationOut:
    messages = session.scalars(select_messages(conversation).options(LOAD_CITATIONS)).unique()
    return ConversationOut(
        **vars(ConversationSummary.model_validate(conversation)),
        messages=[present_message(message) for message in messages],
    )


def purge_empty_conversations(session: Session, now: datetime) -> None:
    """Delete conversations whose first question was refused or never arrived. No list shows them."""
    cutoff = now - EMPTY_CONVERSATION_RETENTION
    session.execute(delete(Conversation).where(Conversation.title == "", Conversation.created_at < cutoff))
