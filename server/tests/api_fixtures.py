"""Fixtures for tests that call the API."""

import uuid
from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine, event

from dev.server import create_dev_app
from readback.accounts.sessions import start_session
from tests.factories import create_user


@pytest.fixture
def app(settings, session_factory):
    return create_dev_app(settings, session_factory)


@pytest.fixture
def anonymous_client(app):
    with TestClient(app, client=("127.0.0.1", 50000)) as client:
        yield client


@pytest.fixture
def create_client(app, anonymous_client, session, settings):
    """Return a function that signs in a device of `user`, or of a new user, as `client.user`."""

    def create_signed_in_client(user=None):
        user = user or create_user(session, email=f"{uuid.uuid4().hex}@example.org")
        token = start_session(session, user, settings.session_secret)
        session.commit()
        client = TestClient(app, headers={"Authorization": f"Bearer {token}"})
        # All clients share the event loop that runs the app's lifespan.
        client.portal = anonymous_client.portal
        client.user = user
        client.token = token
        return client

    return create_signed_in_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def record_queries():
    """Return a context manager that collects the SQL statements of every engine."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(connection, cursor, statement, *arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(Engine, "before_cursor_execute", append_statement)

    return record_statements
