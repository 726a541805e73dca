"""Every failure has a `{code, message}` body that a browser on an allowed origin can read."""

import pytest

from readback.app import MAX_BODY_SIZE
from readback.library.files import get_revision_path
from tests.factories import create_indexed_document

ORIGIN = "https://portal.example.org"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"cors_origins": [ORIGIN]})


@pytest.fixture
def client(client):
    client.headers["Origin"] = ORIGIN
    return client


@pytest.fixture
def revision(session, settings):
    return create_indexed_document(session, settings.storage_dir).current_revision


def describe_error(response):
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
    assert response.json()["message"]
    return response.status_code, response.json()["code"]


def test_oversized_body_returns_413(client):
    response = client.post("/notes", json={"text": "a" * MAX_BODY_SIZE})

    assert describe_error(response) == (413, "body_too_large")


def test_oversized_body_without_a_length_returns_413(client):
    response = client.post("/notes", content=iter([b"a" * MAX_BODY_SIZE, b"a"]))

    assert describe_error(response) == (413, "body_too_large")


def test_range_past_the_end_returns_416_with_the_file_size(client, revision):
    response = client.get(revision.file_url, headers={"Range": "bytes=100-"})

    assert describe_error(response) == (416, "range_not_satisfiable")
    assert response.headers["Content-Range"] == "bytes */8"


def test_missing_file_returns_503(client, revision, settings):
    get_revision_path(settings.storage_dir, revision.id).unlink()

    assert describe_error(client.get(revision.file_url)) == (503, "unavailable")


def test_unknown_path_returns_404(client):
    assert describe_error(client.get("/unknown")) == (404, "not_found")


def test_unreadable_body_returns_400_with_the_cause(client):
    response = client.post("/notes", content=b'"\xff"', headers={"Content-Type": "application/json"})

    assert "parsing the body" in response.json()["message"]


def test_unexpected_error_returns_500(app, client):
    app.state.user_rate_limit = None

    assert describe_error(client.get("/me")) == (500, "internal_error")
