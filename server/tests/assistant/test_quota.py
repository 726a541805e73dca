import uuid
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest

from readback.assistant.models import QuestionCharge
from readback.database import get_current_time
from tests.assistant.stream_client import create_conversation, fetch_remaining_count, post_question

pytestmark = pytest.mark.usefixtures("document")


def exhaust_quota(session, user, charged_at):
    session.add_all(
        QuestionCharge(message_id=uuid.uuid4(), user_id=user.id, created_at=charged_at) for _ in range(50)
    )
    session.commit()


def test_limit_returns_429_with_the_reset_time(client, session):
    charged_at = get_current_time() - timedelta(hours=23)
    exhaust_quota(session, client.user, charged_at)

    response = post_question(client)

    assert response.status_code == 429
    assert datetime.fromisoformat(response.json()["resetAt"]) == charged_at + timedelta(hours=24)


def test_questions_older_than_a_day_do_not_count(client, session):
    exhaust_quota(session, client.user, get_current_time() - timedelta(hours=24))

    assert post_question(client).status_code == 200


def test_62_simultaneous_questions_admit_exactly_50(client):
    with ThreadPoolExecutor(62) as executor:
        status_codes = Counter(executor.map(lambda _: post_question(client).status_code, range(62)))

    assert status_codes == {200: 50, 429: 12}


def test_replay_costs_no_quota(client):
    request = {"conversation_id": create_conversation(client), "request_id": uuid.uuid4()}
    post_question(client, **request)

    post_question(client, **request)

    assert fetch_remaining_count(client) == 49


def test_failed_answer_is_refunded(client, anonymous_client):
    anonymous_client.put("/dev/faults", json={"answerError": True})

    post_question(client).raise_for_status()

    assert fetch_remaining_count(client) == 50


def test_deleted_conversation_is_not_refunded(client):
    conversation_id = create_conversation(client)
    post_question(client, conversation_id=conversation_id)

    client.delete(f"/conversations/{conversation_id}").raise_for_status()

    assert fetch_remaining_count(client) == 49
