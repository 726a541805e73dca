"""Sends the outbox and reads its receipts.

Rows stay locked while their request is in flight, so concurrent workers never share a message.
Delivery is at least once: a crash between Expo's reply and the commit repeats that one request.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session, joinedload

from readback.accounts.models import UserSession
from readback.database import SessionFactory
from readback.updates import push
from readback.updates.models import Notification

logger = structlog.get_logger()

# The app creates this channel before it registers a push token.
ANDROID_CHANNEL_ID = "revisions"

RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
INITIAL_BACKOFF = timedelta(minutes=1)
MAX_BACKOFF_DOUBLINGS = 6
NOTIFICATION_LIFETIME = timedelta(days=7)


def send_notifications(session_factory: SessionFactory, sender: push.PushSender, now: datetime) -> None:
    is_available = True
    while is_available:
        with session_factory.begin() as session:
            batch = _lock_batch(session, Notification.ticket_id.is_(None), now, push.MAX_MESSAGES_PER_REQUEST)
            if not batch:
                return
            deliverable = list(filter(_is_deliverable, batch))
            for notification in set(batch).difference(deliverable):
                session.delete(notification)
            is_available = not deliverable or _send_batch(session, sender, deliverable, now)


def check_receipts(session_factory: SessionFactory, sender: push.PushSender, now: datetime) -> None:
    """Raises PushUnavailableError; the receipts are then still due at the next run."""
    while True:
        with session_factory.begin() as session:
            has_ticket = Notification.ticket_id.is_not(None)
            batch = _lock_batch(session, has_ticket, now, push.MAX_RECEIPTS_PER_REQUEST)
            if not batch:
                return
            by_ticket_id = {item.ticket_id: item for item in batch if item.ticket_id is not None}
            receipts = sender.fetch_receipts(list(by_ticket_id))
            for ticket_id, notification in by_ticket_id.items():
                if ticket_id in receipts:
                    _apply_outcome(session, notification, receipts[ticket_id], now)
                elif notification.sent_at and now - notification.sent_at < RECEIPT_LIFETIME:
                    notification.due_at = now + RECEIPT_DELAY
                else:
                    session.delete(notification)


def purge_expired_notifications(session: Session, now: datetime) -> None:
    session.execute(delete(Notification).where(Notification.created_at < now - NOTIFICATION_LIFETIME))


def _lock_batch(
    session: Session, condition: ColumnElement[bool], now: datetime, limit: int
) -> Sequence[Notification]:
    return session.scalars(
        select(Notification)
        .where(condition, Notification.due_at <= now)
        .options(joinedload(Notification.user_session, innerjoin=True))
        .order_by(Notification.due_at)
        .limit(limit)
        .with_for_update(of=Notification, skip_locked=True)
    ).all()


def _is_deliverable(notification: Notification) -> bool:
    user_session = notification.user_session
    return user_session.push_token is not None and user_session.user.notify_revisions


def _send_batch(session: Session, sender: push.PushSender, batch: list[Notification], now: datetime) -> bool:
    """Return whether the service was available."""
    messages = list(map(_build_message, batch))
    try:
        tickets = sender.send_messages(messages)
    except push.PushRejectedError as error:
        if len(batch) == 1:
            logger.warning("push_rejected", notification_id=str(batch[0].id), error=str(error))
            session.delete(batch[0])
            return True
        # One token of another Expo project rejects a whole request: bisect to deliver the rest.
        middle = len(batch) // 2
        return all(_send_batch(session, sender, half, now) for half in (batch[:middle], batch[middle:]))
    except push.PushUnavailableError as error:
        logger.warning("push_unavailable", error=str(error))
        for notification in batch:
            _schedule_retry(notification, now)
        return False

    for notification, message, ticket in zip(batch, messages, tickets, strict=True):
        notification.sent_token = message.to
        notification.sent_at = now
        if ticket.status == "ok" and ticket.id is not None:
            notification.ticket_id = ticket.id
            notification.due_at = now + RECEIPT_DELAY
        else:
            _apply_outcome(session, notification, ticket, now)
    return True


def _build_message(notification: Notification) -> push.PushMessage:
    assert notification.user_session.push_token is not None
    return push.PushMessage(
        to=notification.user_session.push_token,
        title=notification.title,
        body=notification.body,
        data={"documentId": str(notification.document_id), "revisionId": str(notification.revision_id)},
        # Without a TTL, Apple can discard a message for a device that is offline, as in flight.
        ttl=int(NOTIFICATION_LIFETIME.total_seconds()),
        channel_id=ANDROID_CHANNEL_ID,
    )


def _apply_outcome(
    session: Session, notification: Notification, outcome: push.PushReceipt, now: datetime
) -> None:
    if outcome.error_code == push.MESSAGE_RATE_EXCEEDED:
        _schedule_retry(notification, now)
        return
    if outcome.error_code == push.DEVICE_NOT_REGISTERED:
        session.execute(
            update(UserSession)
            .where(
                UserSession.id == notification.user_session_id,
                UserSession.push_token == notification.sent_token,
            )
            .values(push_token=None)
        )
    elif outcome.status == "error":
        logger.error("push_failed", notification_id=str(notification.id), error_code=outcome.error_code)
    session.delete(notification)


def _schedule_retry(notification: Notification, now: datetime) -> None:
    notification.ticket_id = None
    notification.due_at = now + INITIAL_BACKOFF * 2 ** min(notification.failure_count, MAX_BACKOFF_DOUBLINGS)
    notification.failure_count += 1
