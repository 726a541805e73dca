import contextlib
import json
import uuid

import pytest
from sqlalchemy import text

from tests.assistant.stream_client import (
    ANSWERABLE_QUESTION,
    create_conversation,
    fetch_remaining_count,
    get_final_status,
    post_question,
)
from tests.waiting import wait_until

CODE_REQUEST = {"email": "pilot@example.org"}


@contextlib.contextmanager
def open_blocked_answer(client, session, conversation_id):
    """Yield the remaining lines of a stream whose answer waits for a table lock."""
    session.execute(text("LOCK TABLE citations"))
    body = {"id": str(uuid.uuid4()), "text": ANSWERABLE_QUESTION}
    with client.stream("POST", f"/conversations/{conversation_id}/messages", json=body) as response:
        lines = response.iter_lines()
        assert next(lines) == "event: status"
        yield lines
    session.rollback()


def wait_for_answer_status(client, conversation_id):
    def fetch_final_status():
        status = client.get(f"/conversations/{conversation_id}").json()["messages"][-1]["status"]
        return None if status == "pending" else status

    return wait_until(fetch_final_status)


@pytest.fixture
def conversation_id(client):
    return create_conversation(client)


def test_database_outage_returns_503(client, database_proxy):
    database_proxy.stop()

    response = client.get("/categories")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_first_question_after_a_database_outage_is_answered(client, database_proxy):
    database_proxy.stop()
    database_proxy.start()

    assert get_final_status(post_question(client)) == "done"


def test_database_outage_in_mid_answer_ends_the_stream_as_failed(
    client, session, conversation_id, database_proxy
):
    with open_blocked_answer(client, session, conversation_id) as lines:
        database_proxy.stop()
        last_data = [line for line in lines if line.startswith("data:")][-1]

    assert json.loads(last_data.removeprefix("data:"))["status"] == "failed"


def test_mail_outage_returns_503(client, smtp_server):
    smtp_server.stop()

    assert client.post("/auth/code", json=CODE_REQUEST).json()["code"] == "mail_unavailable"


@pytest.mark.parametrize(
    ("smtp_reply", "expected_code"),
    [("550 No such user", "invalid_request"), ("451 Try again later", "mail_unavailable")],
)
def test_refused_recipient_is_an_outage_only_when_temporary(client, smtp_server, smtp_reply, expected_code):
    smtp_server.recipient_reply = smtp_reply

    assert client.post("/auth/code", json=CODE_REQUEST).json()["code"] == expected_code


def test_mail_outage_does_not_use_up_the_limit_on_codes(client, smtp_server):
    smtp_server.stop()
    for _ in range(6):
        client.post("/auth/code", json=CODE_REQUEST)

    smtp_server.start()

    assert client.post("/auth/code", json=CODE_REQUEST).status_code == 200


def test_answer_is_stored_after_the_phone_drops_the_stream(client, session, conversation_id):
    with open_blocked_answer(client, session, conversation_id):
        pass

    assert wait_for_answer_status(client, conversation_id) == "done"


def test_answer_of_a_killed_api_fails_and_is_refunded(api, client, session, conversation_id):
    with open_blocked_answer(client, session, conversation_id):
        api.kill()
    api.environment["ANSWER_TIMEOUT_SECONDS"] = "1"

    api.start()

    assert wait_for_answer_status(client, conversation_id) == "failed"
    assert fetch_remaining_count(client) == 50


def test_slow_answer_ends_as_failed_at_the_timeout(api, client, session, conversation_id):
    api.kill()
    api.environment["ANSWER_TIMEOUT_SECONDS"] = "1"
    api.start()
    session.execute(text("LOCK TABLE index_pointer"))

    assert get_final_status(post_question(client, conversation_id=conversation_id)) == "failed"
