"""A request that overlaps the end of its account, session or conversation."""

import uuid

import pytest
from sqlalchemy import delete, select, text

from readback.accounts.models import SignInCode, UserSession
from readback.accounts.service import delete_user, lock_user
from readback.accounts.sessions import register_push_token
from readback.assistant.models import Conversation, Message
from tests.assistant.stream_client import create_conversation, get_final_status, post_question
from tests.concurrency import call_before_commit, count_waiters, start_blocked_call
from tests.factories import create_document, create_indexed_document
from tests.waiting import wait_until

PUSH_TOKEN = "ExponentPushToken[phone]"
PUSH_TOKEN_BODY = {"token": PUSH_TOKEN}
CODE_REQUEST = {"email": "pilot@example.org"}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/me"),
        ("POST", "/me/disclaimer"),
        ("POST", "/me/push-token"),
        ("POST", "/conversations"),
        ("PUT", "/follows/{document_id}"),
        ("PUT", "/documents/{document_id}/view"),
    ],
)
def test_write_during_account_deletion_returns_401(client, session, method, path):
    document = create_document(session)
    body = {"notifyRevisions": False, "revisionId": str(document.current_revision_id), "page": 1}
    url = path.format(document_id=document.id)
    delete_user(session, client.user)

    response = call_before_commit(session, lambda: client.request(method, url, json=body | PUSH_TOKEN_BODY))

    assert response.status_code == 401


def test_push_token_during_sign_out_returns_401(client, session):
    lock_user(session, client.user.id)
    session.execute(delete(UserSession))

    response = call_before_commit(session, lambda: client.post("/me/push-token", json=PUSH_TOKEN_BODY))

    assert response.status_code == 401


def test_push_token_that_two_accounts_register_at_once_goes_to_the_last(client, create_client, session):
    last_client = create_client()
    register_push_token(session, session.scalar(select(UserSession).filter_by(user=client.user)), PUSH_TOKEN)
    session.flush()

    call_before_commit(session, lambda: last_client.post("/me/push-token", json=PUSH_TOKEN_BODY))

    assert session.scalar(select(UserSession.user_id).filter_by(push_token=PUSH_TOKEN)) == last_client.user.id


def test_conversation_deletion_waits_for_a_question_that_is_being_stored(client, session):
    conversation_id = create_conversation(client)
    lock_user(session, client.user.id)

    with start_blocked_call(session, lambda: client.delete(f"/conversations/{conversation_id}")):
        assert session.get(Conversation, uuid.UUID(conversation_id)) is not None


def test_conversation_deletion_does_not_deadlock_with_its_answer(client, session, session_factory, settings):
    create_indexed_document(session, settings.storage_dir)
    session.execute(text("LOCK TABLE index_pointer"))

    with (
        session_factory() as deleting_session,
        start_blocked_call(session, lambda: post_question(client)) as answer,
    ):
        deleting_session.execute(select(Conversation).with_for_update())
        session.commit()
        wait_until(lambda: count_waiters(deleting_session))
        # NOWAIT fails when the waiting answer holds its message, which the deletion cascades to.
        deleting_session.execute(select(Message).with_for_update(nowait=True))
        deleting_session.execute(delete(Conversation))
        deleting_session.commit()

    assert get_final_status(answer.result()) == "failed"


def test_code_is_sent_while_the_previous_one_is_being_used(anonymous_client, session):
    anonymous_client.post("/auth/code", json=CODE_REQUEST)
    session.execute(delete(SignInCode))

    response = call_before_commit(session, lambda: anonymous_client.post("/auth/code", json=CODE_REQUEST))

    assert response.status_code == 200


def test_sign_in_during_account_deletion_returns_401(client, anonymous_client, session):
    request = {"email": client.user.email}
    anonymous_client.post("/auth/code", json=request)
    request |= anonymous_client.get("/dev/outbox", params=request).json()
    delete_user(session, client.user)

    response = call_before_commit(session, lambda: anonymous_client.post("/auth/verify", json=request))

    assert response.status_code == 401
