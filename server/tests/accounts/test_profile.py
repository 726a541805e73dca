from datetime import timedelta

import jwt
from pydantic import SecretStr
from sqlalchemy import select, update

from readback.accounts.models import UserSession
from readback.accounts.service import purge_expired_credentials
from readback.accounts.sessions import load_signing_key
from readback.database import get_current_time

PUSH_TOKEN = "ExponentPushToken[abc123]"


def list_push_token_owners(session):
    return session.scalars(select(UserSession.user_id).where(UserSession.push_token == PUSH_TOKEN)).all()


def test_disclaimer_keeps_its_first_acceptance_time(client):
    accepted_at = client.post("/me/disclaimer", json={}).json()["disclaimerAcceptedAt"]

    client.post("/me/disclaimer", json={})

    assert accepted_at is not None
    assert client.get("/me").json()["disclaimerAcceptedAt"] == accepted_at


def test_update_changes_only_the_named_field(client):
    client.patch("/me", json={"scopes": ["helicopter"]})

    user = client.patch("/me", json={"notifyRevisions": False}).json()

    assert (user["scopes"], user["notifyRevisions"]) == (["helicopter"], False)


def test_sign_out_ends_only_this_session(client, create_client):
    other_device = create_client(client.user)

    client.post("/auth/sign-out")

    assert (client.get("/me").status_code, other_device.get("/me").status_code) == (401, 200)


def test_account_deletion_ends_every_session(client, create_client):
    other_device = create_client(client.user)

    client.delete("/me")

    assert other_device.get("/me").status_code == 401


def test_token_signed_with_another_secret_returns_401(client):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    token = jwt.encode(claims, load_signing_key(SecretStr("x" * 32)), "HS256")

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_expired_token_returns_401(client, settings):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    token = jwt.encode(claims | {"exp": 1}, load_signing_key(settings.session_secret), "HS256")

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_push_token_moves_to_the_account_that_registered_it_last(client, create_client, session):
    other_user = create_client()
    client.post("/me/push-token", json={"token": PUSH_TOKEN})

    other_user.post("/me/push-token", json={"token": PUSH_TOKEN})

    assert list_push_token_owners(session) == [other_user.user.id]


def test_push_token_survives_a_repeated_registration(client, session):
    client.post("/me/push-token", json={"token": PUSH_TOKEN})

    client.post("/me/push-token", json={"token": PUSH_TOKEN})

    assert list_push_token_owners(session) == [client.user.id]


def test_sign_out_removes_the_push_token(client, session):
    client.post("/me/push-token", json={"token": PUSH_TOKEN}).raise_for_status()

    client.post("/auth/sign-out")

    assert list_push_token_owners(session) == []


def test_purge_deletes_only_expired_sessions(client, create_client, session):
    expired = update(UserSession).where(UserSession.user_id == create_client().user.id)
    session.execute(expired.values(expires_at=get_current_time() - timedelta(seconds=1)))

    purge_expired_credentials(session)

    assert session.scalars(select(UserSession.user_id)).all() == [client.user.id]
