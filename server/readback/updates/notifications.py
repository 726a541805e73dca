"""Writes push notifications to the outbox, in the transaction that publishes a book."""

import uuid
from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from readback.accounts.models import User, UserSession
from readback.database import get_current_time
from readback.library.models import Follow
from readback.updates.comparisons import join_phrases
from readback.updates.models import Comparison, Notification

# With the bounded summary, this keeps a message far below Expo's limit of 4,096 bytes.
MAX_NAMED_DOCUMENT_COUNT = 3


def queue_notifications(session: Session, comparisons: Sequence[Comparison]) -> None:
    """Queue one notification per device of each user who follows any of the compared documents."""
    comparison_by_document = {comparison.revision.document_id: comparison for comparison in comparisons}
    now = get_current_time()
    recipients = session.execute(
        select(UserSession.id, Follow.document_id)
        .join(UserSession.user)
        .join(Follow, Follow.user_id == User.id)
        .where(
            Follow.document_id.in_(comparison_by_document),
            User.notify_revisions,
            UserSession.push_token.is_not(None),
            UserSession.expires_at > now,
        )
        # A concurrent sign-out would otherwise fail the publication on the outbox's foreign key.
        .with_for_update(of=UserSession, read=True, key_share=True)
    )
    followed_by_device: dict[uuid.UUID, list[Comparison]] = defaultdict(list)
    for user_session_id, document_id in recipients:
        followed_by_device[user_session_id].append(comparison_by_document[document_id])

    for user_session_id, followed in followed_by_device.items():
        followed.sort(key=lambda comparison: (-comparison.change_count, comparison.revision.document.code))
        revision = followed[0].revision
        session.add(
            Notification(
                user_session_id=user_session_id,
                document_id=revision.document_id,
                revision_id=revision.id,
                title=f"{_format_codes(followed)} updated",
                body=f"{revision.document.code}, {revision.label}: {revision.summary}",
                due_at=now,
            )
        )


def _format_codes(comparisons: Sequence[Comparison]) -> str:
    codes = [comparison.revision.document.code for comparison in comparisons]
    if len(codes) > MAX_NAMED_DOCUMENT_COUNT:
        named_count = MAX_NAMED_DOCUMENT_COUNT - 1
        codes = [*codes[:named_count], f"{len(codes) - named_count} more"]
    return join_phrases(codes)
