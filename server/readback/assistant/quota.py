"""The rolling limit on questions."""

import uuid
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from readback.assistant.models import QuestionCharge
from readback.assistant.schemas import QuotaOut
from readback.database import get_current_time
from readback.errors import LimitError

QUESTION_LIMIT = 50
QUOTA_WINDOW = timedelta(hours=24)


class QuestionLimitError(LimitError):
    code = "question_limit"


def get_quota(session: Session, user_id: uuid.UUID) -> QuotaOut:
    charge_count, oldest_time = session.execute(
        select(func.count(), func.min(QuestionCharge.created_at)).where(
            QuestionCharge.user_id == user_id, QuestionCharge.created_at > get_current_time() - QUOTA_WINDOW
        )
    ).one()
    return QuotaOut(
        limit=QUESTION_LIMIT,
        remaining=QUESTION_LIMIT - charge_count,
        reset_at=oldest_time + QUOTA_WINDOW if charge_count else None,
    )


def charge_question(session: Session, user_id: uuid.UUID, message_id: uuid.UUID) -> None:
    """Count one question. The caller holds the user's lock."""
    quota = get_quota(session, user_id)
    if quota.remaining <= 0:
        raise QuestionLimitError("Daily question limit reached", reset_at=quota.reset_at)
    session.add(QuestionCharge(user_id=user_id, message_id=message_id))


def refund_questions(session: Session, message_ids: Collection[uuid.UUID]) -> None:
    session.execute(delete(QuestionCharge).where(QuestionCharge.message_id.in_(message_ids)))


def purge_old_charges(session: Session) -> None:
    session.execute(
        delete(QuestionCharge).where(QuestionCharge.created_at < get_current_time() - QUOTA_WINDOW)
    )
