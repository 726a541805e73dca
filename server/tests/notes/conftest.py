import uuid
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import insert

from readback.notes.models import Note
from tests.factories import create_document


@pytest.fixture
def revision(session):
    return create_document(session, page_count=20).current_revision


@pytest.fixture
def build_body(revision):
    """Return a function that builds a valid POST /notes body."""

    def build_note_body(**fields):
        defaults = {
            "id": str(uuid.uuid4()),
            "documentId": str(revision.document_id),
            "revisionId": str(revision.id),
            "page": 12,
            "text": "Check with QA",
        }
        return defaults | fields

    return build_note_body


@pytest.fixture
def add_note(client, build_body):
    return lambda **fields: client.post("/notes", json=build_body(**fields)).raise_for_status().json()


@pytest.fixture
def patch_note(client):
    """Return a function that edits `note` with that version as the base."""

    def send_patch(note, **fields):
        body = {"text": note["text"], "page": note["page"], "updatedAt": note["updatedAt"]} | fields
        return client.patch(f"/notes/{note['id']}", json=body)

    return send_patch


@pytest.fixture
def delete_note(client):
    return lambda note: client.delete(f"/notes/{note['id']}", params={"updatedAt": note["updatedAt"]})


@pytest.fixture
def read_feed(client):
    return lambda cursor="": client.get("/notes", params={"since": cursor}).raise_for_status().json()


@pytest.fixture
def insert_notes(session, client, revision):
    """Return a function that stores many notes without a request each."""

    def insert_note_rows(note_count):
        versions = [
            datetime(2025, 1, 1, tzinfo=UTC) + timedelta(seconds=index) for index in range(note_count)
        ]
        shared = {"user_id": client.user.id, "document_id": revision.document_id, "revision_id": revision.id}
        rows = [
            shared
            | {"id": uuid.uuid4(), "page": 1, "text": "Text"}
            | {"created_at": version, "updated_at": version, "history": [version]}
            for version in versions
        ]
        session.execute(insert(Note), rows)
        session.commit()

    return insert_note_rows
