"""One user can neither read nor change another's data, on any route."""

import re
import uuid

import pytest
from sqlalchemy import select

from readback.app import create_api
from readback.models import Base
from tests.assistant.stream_client import ANSWERABLE_QUESTION, create_conversation, post_question
from tests.factories import create_indexed_document

PRIVATE_TEXT = "zeppelin rendezvous"
PUBLIC_OPERATIONS = {("GET", "/health"), ("POST", "/auth/code"), ("POST", "/auth/verify")}
OPERATIONS = [
    (method.upper(), path) for path, methods in create_api().openapi()["paths"].items() for method in methods
]
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation not in PUBLIC_OPERATIONS]


@pytest.fixture
def owner_ids(client, session, settings):
    """Fill the account of `client`, and return the ids of its data by parameter name."""
    document = create_indexed_document(session, settings.storage_dir)
    revision_id = str(document.current_revision_id)
    location = {"documentId": str(document.id), "revisionId": revision_id, "page": 7}
    conversation_id = create_conversation(client)
    post_question(client, f"{ANSWERABLE_QUESTION} {PRIVATE_TEXT}", conversation_id)
    note = client.post("/notes", json={"id": str(uuid.uuid4()), "text": PRIVATE_TEXT, **location}).json()
    client.put(f"/follows/{document.id}").raise_for_status()
    client.put(f"/documents/{document.id}/view", json=location).raise_for_status()
    client.post("/me/push-token", json={"token": "ExponentPushToken[owner]"}).raise_for_status()
    return {
        "document_id": str(document.id),
        "revision_id": revision_id,
        "conversation_id": conversation_id,
        "note_id": note["id"],
        "note_base": note["updatedAt"],
        "bookmark_id": client.put("/bookmarks", json=location).json()["id"],
    }


def send_request(client, method, path_template, ids):
    """Send a valid request that names `ids` wherever the route takes an id."""
    path = re.sub(r"{(\w+)}", lambda match: ids.get(match[1], str(uuid.uuid4())), path_template)
    body = {
        "id": ids.get("note_id"),
        "documentId": ids.get("document_id"),
        "revisionId": ids.get("revision_id"),
        "updatedAt": ids.get("note_base"),
        "page": 1,
        "text": "Another user's text",
        "notifyRevisions": False,
        "token": "ExponentPushToken[other]",
    }
    return client.request(method, path, params={"q": "zeppelin"}, json=None if method == "GET" else body)


def read_all_rows(session):
    return {repr(row) for table in Base.metadata.sorted_tables for row in session.execute(select(table))}


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_route_needs_a_token(anonymous_client, method, path):
    assert send_request(anonymous_client, method, path, {}).status_code == 401


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_route_neither_shows_nor_changes_data_of_another_user(
    client, create_client, session, owner_ids, method, path
):
    rows_before = read_all_rows(session)

    response = send_request(create_client(), method, path, owner_ids)

    assert response.status_code != 422
    assert rows_before <= read_all_rows(session)
    private_values = [PRIVATE_TEXT, client.user.email, '"isFollowed":true', '"lastView":{']
    assert [value for value in private_values if value in response.text] == []


@pytest.mark.usefixtures("owner_ids")
def test_bookmarks_of_another_user_are_not_listed(create_client):
    assert create_client().get("/bookmarks").json() == []


@pytest.mark.usefixtures("owner_ids")
def test_account_deletion_leaves_only_the_library(client, session):
    client.delete("/me").raise_for_status()

    tables = Base.metadata.sorted_tables
    filled_tables = {table.name for table in tables if session.execute(select(table)).first()}
    assert filled_tables == {"categories", "editions", "documents", "revisions", "sections", "index_pointer"}
