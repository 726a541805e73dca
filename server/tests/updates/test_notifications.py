import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from types import SimpleNamespace

import pytest
from pydantic import SecretStr
from sqlalchemy import func, select

from readback.database import get_current_time
from readback.updates import delivery
from readback.updates.models import Notification
from readback.updates.push import ExpoPushSender
from tests.books import build_parsed_section, build_part

CODES = ["Part-ARO", "Part-CAT", "Part-NCO", "Part-ORO"]


@pytest.fixture(autouse=True)
def first_edition(publish_edition):
    publish_edition("Feb 2025", *(build_part(code=code) for code in CODES))


@pytest.fixture
def publish_revision(publish_edition):
    """Return a function that publishes every Part again, with a change in Part-ORO only."""

    def publish_parts(label="Mar 2026", title="Fuel"):
        changed_part = build_part(build_parsed_section(title=title))
        publish_edition(label, *(build_part(code=code) for code in CODES[:-1]), changed_part)

    return publish_parts


@pytest.fixture
def outbox(session_factory, session, expo_service):
    """The delivery jobs, run a given number of minutes from now."""
    sender = ExpoPushSender(expo_service.url, SecretStr("access-token"))

    def bind_job(job):
        return lambda minutes=0: job(session_factory, sender, get_current_time() + timedelta(minutes=minutes))

    return SimpleNamespace(
        send_notifications=bind_job(delivery.send_notifications),
        check_receipts=bind_job(delivery.check_receipts),
        count_rows=lambda: session.scalar(select(func.count(Notification.id))),
    )


@pytest.fixture
def device(create_follower, publish_revision):
    """A device with one notification in the outbox."""
    device = create_follower()
    publish_revision()
    return device


def list_recipients(expo_service):
    return sorted(message["to"] for message in expo_service.messages)


def test_one_book_sends_one_message_that_opens_the_most_changed_document(
    create_follower, publish_revision, outbox, expo_service, find_document
):
    create_follower(*CODES)
    publish_revision()
    outbox.send_notifications()
    [message] = expo_service.messages
    document = find_document()
    assert message["title"] == "Part-ORO, Part-ARO and 2 more updated"
    assert message["body"] == "Part-ORO, Mar 2026: 1 section changed: ORO.GEN.105 Fuel."
    assert message["data"] == {
        "documentId": str(document.id),
        "revisionId": str(document.current_revision_id),
    }


def test_only_followers_with_notifications_on_are_notified(
    create_follower, publish_edition, outbox, expo_service
):
    device = create_follower()
    create_follower(notify_revisions=False)
    create_follower("Part-ARO")
    publish_edition("Mar 2026")
    outbox.send_notifications()
    assert list_recipients(expo_service) == [device.push_token]


def test_older_edition_notifies_nobody(create_follower, publish_revision, outbox):
    create_follower()
    publish_revision("Jan 2020")
    assert outbox.count_rows() == 0


def test_message_stays_within_the_size_limit(create_follower, publish_revision, outbox, expo_service):
    create_follower(*CODES)
    publish_revision(title="Überlänge " * 2000)
    outbox.send_notifications()
    assert len(json.dumps(expo_service.messages[0])) < 4096


def test_sign_out_cancels_a_pending_notification(device, session, outbox):
    session.delete(device)
    session.commit()
    assert outbox.count_rows() == 0


def test_turning_notifications_off_cancels_a_pending_one(device, session, outbox, expo_service):
    device.user.notify_revisions = False
    session.commit()
    outbox.send_notifications()
    assert (expo_service.messages, outbox.count_rows()) == ([], 0)


def test_message_names_the_apps_android_channel(device, outbox, expo_service):
    outbox.send_notifications()
    assert expo_service.messages[0]["channelId"] == "revisions"


def test_access_token_is_sent(device, outbox, expo_service):
    outbox.send_notifications()
    assert expo_service.last_headers["Authorization"] == "Bearer access-token"


def test_concurrent_jobs_send_each_of_many_messages_once(
    create_follower, publish_revision, outbox, expo_service
):
    tokens = [create_follower().push_token for _ in range(210)]
    publish_revision()
    with ThreadPoolExecutor() as executor:
        list(executor.map(outbox.send_notifications, [0, 0]))
    assert list_recipients(expo_service) == sorted(tokens)


@pytest.mark.parametrize("status", [401, 429, 503])
def test_failed_request_is_retried_with_exponential_backoff(device, outbox, expo_service, status):
    expo_service.failure_status = status
    outbox.send_notifications()
    outbox.send_notifications(minutes=1)
    expo_service.failure_status = None
    outbox.send_notifications(minutes=2)
    assert expo_service.messages == []
    outbox.send_notifications(minutes=3)
    assert list_recipients(expo_service) == [device.push_token]


def test_network_error_keeps_the_notification(device, outbox, expo_service):
    expo_service.stop()
    outbox.send_notifications()
    assert outbox.count_rows() == 1


def test_token_of_another_project_does_not_block_the_others(
    create_follower, publish_revision, outbox, expo_service
):
    foreign_token, *tokens = (create_follower().push_token for _ in range(5))
    expo_service.foreign_tokens.add(foreign_token)
    publish_revision()
    outbox.send_notifications()
    assert set(tokens) <= set(list_recipients(expo_service))


def test_ticket_error_retires_only_its_own_token(
    create_follower, publish_revision, session, outbox, expo_service
):
    devices = [create_follower() for _ in range(3)]
    expo_service.ticket_errors[devices[1].push_token] = "DeviceNotRegistered"
    publish_revision()
    outbox.send_notifications()
    session.expire_all()
    assert [device.push_token is None for device in devices] == [False, True, False]


def test_receipt_is_fetched_after_15_minutes(device, outbox):
    outbox.send_notifications()
    outbox.check_receipts(minutes=14)
    assert outbox.count_rows() == 1
    outbox.check_receipts(minutes=15)
    assert outbox.count_rows() == 0


def test_receipt_error_retires_the_token(device, session, outbox, expo_service):
    expo_service.receipt_errors[device.push_token] = "DeviceNotRegistered"
    outbox.send_notifications()
    outbox.check_receipts(minutes=15)
    session.refresh(device)
    assert device.push_token is None


def test_receipt_error_keeps_a_token_registered_since(device, session, outbox, expo_service):
    expo_service.receipt_errors[device.push_token] = "DeviceNotRegistered"
    outbox.send_notifications()
    device.push_token = "ExponentPushToken[new]"
    session.commit()
    outbox.check_receipts(minutes=15)
    session.refresh(device)
    assert device.push_token == "ExponentPushToken[new]"


def test_rate_limited_message_is_sent_again(device, outbox, expo_service):
    expo_service.receipt_errors[device.push_token] = "MessageRateExceeded"
    outbox.send_notifications()
    outbox.check_receipts(minutes=15)
    outbox.send_notifications(minutes=16)
    assert len(expo_service.messages) == 2


def test_missing_receipt_is_requested_for_24_hours(device, outbox, expo_service):
    expo_service.has_receipts = False
    outbox.send_notifications()
    outbox.check_receipts(minutes=23 * 60)
    assert outbox.count_rows() == 1
    outbox.check_receipts(minutes=24 * 60)
    assert outbox.count_rows() == 0
