from datetime import timedelta

import pytest
from sqlalchemy import select

from readback.database import get_current_time
from readback.notes.models import Note
from readback.notes.service import purge_deleted_notes


@pytest.fixture
def purge_after(session):
    def purge_notes(day_count):
        purged_count = purge_deleted_notes(session, get_current_time() + timedelta(days=day_count))
        session.commit()
        return purged_count

    return purge_notes


def test_feed_reports_a_deletion_without_the_text(add_note, delete_note, read_feed):
    note = add_note()
    cursor = read_feed()["cursor"]

    delete_note(note)

    [deleted] = read_feed(cursor)["notes"]
    assert (deleted["id"], deleted["text"], deleted["deletedAt"]) == (note["id"], "", deleted["updatedAt"])


def test_repeated_delete_changes_nothing(add_note, delete_note):
    note = add_note()
    deleted = delete_note(note).json()

    assert delete_note(note).json() == deleted


def test_delete_with_stale_base_returns_409(add_note, patch_note, delete_note):
    note = add_note()
    edited = patch_note(note, text="Edited").json()

    response = delete_note(note)

    assert (response.status_code, response.json()["note"]) == (409, edited)


def test_delete_without_base_is_unconditional(client, add_note, patch_note):
    note = patch_note(add_note(), text="Edited").json()

    assert client.delete(f"/notes/{note['id']}").json()["deletedAt"] is not None


def test_edit_of_deleted_note_returns_409(add_note, patch_note, delete_note):
    deleted = delete_note(add_note()).json()

    response = patch_note(deleted, text="Check with QA")

    assert (response.status_code, response.json()["note"]) == (409, deleted)


def test_purge_keeps_the_text_for_30_days(session, add_note, delete_note, purge_after):
    delete_note(add_note())

    purge_after(29)

    assert session.scalar(select(Note.text)) == "Check with QA"


def test_purge_erases_only_deleted_notes(session, add_note, delete_note, purge_after):
    add_note(text="Live")
    delete_note(add_note())

    purge_after(30)

    assert session.scalars(select(Note.text).order_by(Note.created_at)).all() == ["Live", ""]


def test_second_purge_finds_nothing(add_note, delete_note, purge_after):
    delete_note(add_note())

    assert [purge_after(30), purge_after(30)] == [1, 0]


def test_late_post_does_not_revive_a_purged_note(client, add_note, delete_note, purge_after, build_body):
    note = add_note()
    delete_note(note)
    purge_after(30)

    response = client.post("/notes", json=build_body(id=note["id"]))

    assert response.status_code == 409
    assert response.json()["note"]["deletedAt"] is not None


def test_purge_keeps_cursors_valid(add_note, delete_note, purge_after, read_feed):
    delete_note(add_note())
    cursor = read_feed()["cursor"]

    purge_after(30)

    assert read_feed(cursor) == {"notes": [], "cursor": cursor, "hasMore": False, "isFullSync": False}


def test_account_deletion_removes_its_notes(session, client, add_note):
    add_note()

    client.delete("/me")

    assert session.scalars(select(Note)).all() == []
