import json
import uuid

import pytest

from readback.notes.service import MAX_NOTES_PER_USER
from tests.factories import create_document, create_revision

INVALID_FIELDS = {
    "empty text": {"text": ""},
    "blank text": {"text": " \n\u00a0"},
    "5,001 characters": {"text": "a" * 5_001},
    "NUL": {"text": "a\0b"},
    "lone surrogate": {"text": "a\ud83db"},
    "page 0": {"page": 0},
    "page past the end": {"page": 21},
    "page beyond 32 bits": {"page": 2**40},
    "malformed section id": {"sectionId": "x"},
}
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_invalid_post_returns_422(client, build_body, fields):
    response = client.post("/notes", content=json.dumps(build_body(**fields)), headers=JSON_HEADERS)

    assert response.status_code == 422


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_invalid_patch_returns_422(client, add_note, fields):
    note = add_note()

    response = client.patch(f"/notes/{note['id']}", content=json.dumps(note | fields), headers=JSON_HEADERS)

    assert response.status_code == 422


def test_length_is_counted_in_code_points(add_note):
    assert len(add_note(text="🛫" * 5_000)["text"]) == 5_000


def test_page_is_checked_against_the_revision_of_the_note(session, revision, add_note):
    create_revision(session, revision.document, label="Mar 2026", page_count=5)

    assert add_note(page=20)["page"] == 20


def test_unknown_revision_returns_422(client, build_body):
    assert client.post("/notes", json=build_body(revisionId=str(uuid.uuid4()))).status_code == 422


def test_revision_of_another_document_returns_422(session, client, build_body):
    other_document = create_document(session, code="Part-CAT")

    assert client.post("/notes", json=build_body(documentId=str(other_document.id))).status_code == 422


def test_malformed_note_id_returns_422(client):
    assert client.delete("/notes/%00").status_code == 422


def test_note_past_the_limit_is_refused(client, insert_notes, build_body):
    insert_notes(MAX_NOTES_PER_USER)

    response = client.post("/notes", json=build_body())

    assert (response.status_code, response.json()["code"]) == (403, "note_limit")


def test_post_that_reached_the_limit_can_be_repeated(insert_notes, add_note):
    insert_notes(MAX_NOTES_PER_USER - 1)
    note = add_note()

    assert add_note(id=note["id"]) == note


def test_deleted_note_does_not_count_toward_the_limit(
    client, insert_notes, add_note, delete_note, build_body
):
    insert_notes(MAX_NOTES_PER_USER - 1)
    delete_note(add_note())

    assert client.post("/notes", json=build_body()).status_code == 200
