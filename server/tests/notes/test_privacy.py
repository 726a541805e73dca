import uuid

import pytest


@pytest.fixture
def other_client(create_client):
    return create_client()


def test_feed_holds_no_note_of_another_user(add_note, other_client):
    add_note()

    assert other_client.get("/notes").json()["notes"] == []


def test_cursor_of_another_user_is_unknown(add_note, read_feed, other_client):
    add_note()

    page = other_client.get("/notes", params={"since": read_feed()["cursor"]}).json()

    assert (page["notes"], page["isFullSync"]) == ([], True)


def test_another_user_cannot_edit(add_note, read_feed, other_client):
    note = add_note()

    response = other_client.patch(f"/notes/{note['id']}", json=note | {"text": "Edited"})

    assert (response.status_code, read_feed()["notes"]) == (404, [note])


def test_another_user_cannot_delete(add_note, read_feed, other_client):
    note = add_note()

    response = other_client.delete(f"/notes/{note['id']}")

    assert (response.status_code, read_feed()["notes"]) == (404, [note])


def test_same_id_in_another_account_is_another_note(add_note, read_feed, build_body, other_client):
    note = add_note()

    response = other_client.post("/notes", json=build_body(id=note["id"], text="Other account"))

    assert (response.json()["text"], read_feed()["notes"]) == ("Other account", [note])


@pytest.mark.parametrize("method", ["GET", "POST", "PATCH", "DELETE"])
def test_request_without_token_returns_401(anonymous_client, method):
    path = "/notes" if method in ("GET", "POST") else f"/notes/{uuid.uuid4()}"

    assert anonymous_client.request(method, path).status_code == 401
