from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete, insert, select

from readback.notes.feed import FEED_PAGE_SIZE
from readback.notes.models import Note


@pytest.fixture
def create_backup(session):
    """Return a function that copies the notes table and returns the function that restores it."""

    def copy_notes():
        rows = [dict(row) for row in session.execute(select(Note.__table__)).mappings()]

        def restore_notes():
            session.execute(delete(Note))
            session.execute(insert(Note), rows)
            session.commit()

        return restore_notes

    return copy_notes


def test_request_without_cursor_is_a_full_sync(client, add_note):
    note = add_note()

    page = client.get("/notes").json()

    assert (page["notes"], page["isFullSync"], page["hasMore"]) == ([note], True, False)


def test_cursor_returns_only_later_changes(add_note, patch_note, read_feed):
    note = add_note()
    add_note()
    cursor = read_feed()["cursor"]
    edited = patch_note(note, text="Edited").json()

    page = read_feed(cursor)

    assert (page["notes"], page["isFullSync"]) == ([edited], False)


def test_cursor_of_an_empty_feed_is_valid(add_note, read_feed):
    cursor = read_feed()["cursor"]
    note = add_note()

    page = read_feed(cursor)

    assert (page["notes"], page["isFullSync"]) == ([note], False)


def test_cursor_survives_an_edit_of_its_note(add_note, patch_note, read_feed):
    note = add_note()
    cursor = read_feed()["cursor"]
    edited = patch_note(note, text="Edited").json()

    page = read_feed(cursor)

    assert (page["notes"], page["isFullSync"]) == ([edited], False)


def test_pages_deliver_every_note_once(insert_notes, read_feed):
    insert_notes(FEED_PAGE_SIZE + 1)

    first_page = read_feed()
    second_page = read_feed(first_page["cursor"])

    note_ids = [note["id"] for note in first_page["notes"] + second_page["notes"]]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert len(set(note_ids)) == len(note_ids) == FEED_PAGE_SIZE + 1


@pytest.mark.parametrize("cursor", ["garbage", "\0", "é", "W10=", "2025-01-01T00:00:00Z"])
def test_malformed_cursor_gets_a_full_sync(add_note, read_feed, cursor):
    note = add_note()

    page = read_feed(cursor)

    assert (page["notes"], page["isFullSync"]) == ([note], True)


def test_cursor_of_a_note_lost_in_a_restore_gets_a_full_sync(add_note, read_feed, create_backup):
    kept = add_note()
    restore_backup = create_backup()
    add_note()
    cursor = read_feed()["cursor"]
    restore_backup()
    later = add_note()

    page = read_feed(cursor)

    assert (page["notes"], page["isFullSync"]) == ([kept, later], True)


def test_cursor_of_an_edit_lost_in_a_restore_gets_a_full_sync(add_note, patch_note, read_feed, create_backup):
    note = add_note()
    restore_backup = create_backup()
    patch_note(note, text="Lost")
    cursor = read_feed()["cursor"]
    restore_backup()
    patch_note(note, text="Written after the restore")

    assert read_feed(cursor)["isFullSync"]


def test_reader_misses_no_simultaneous_write(add_note, read_feed):
    received_ids = set()
    cursor = ""

    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(add_note) for _ in range(60)]
        is_finished = False
        while not is_finished:
            is_finished = all(write.done() for write in writes)
            page = read_feed(cursor)
            cursor = page["cursor"]
            received_ids |= {note["id"] for note in page["notes"]}

    assert received_ids == {write.result()["id"] for write in writes}


def test_query_count_does_not_grow_with_the_notes(add_note, insert_notes, read_feed, record_queries):
    def count_queries():
        with record_queries() as statements:
            add_note()
            read_feed()
        return len(statements)

    initial_count = count_queries()
    insert_notes(5_000)

    assert count_queries() == initial_count


def test_write_notifies_another_device(create_client, client, add_note):
    other_device = create_client(client.user)
    with other_device.websocket_connect("/live") as socket:
        socket.send_json({"token": other_device.token})
        assert socket.receive_json() == {"topic": "ready"}

        add_note()

        assert socket.receive_json() == {"topic": "notes"}
