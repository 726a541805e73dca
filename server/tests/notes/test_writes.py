import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

from readback.notes import service
from tests.factories import create_section


def test_created_note_is_returned(client, build_body):
    body = build_body()

    note = client.post("/notes", json=body).json()

    assert note.items() >= (body | {"deletedAt": None}).items()


def test_note_describes_its_revision(add_note):
    assert add_note()["revision"] == {"label": "Feb 2025", "publishedAt": "2025-02-01", "pageCount": 20}


def test_text_is_stored_verbatim(add_note, read_feed):
    text = "  <b>'; DROP TABLE notes</b>\n\t✈️ "

    add_note(text=text)

    assert read_feed()["notes"][0]["text"] == text


def test_repeated_post_changes_nothing(add_note, read_feed):
    note = add_note()

    assert add_note(id=note["id"]) == note
    assert read_feed()["notes"] == [note]


def test_post_of_existing_id_with_other_text_returns_409(client, add_note, build_body):
    note = add_note()

    response = client.post("/notes", json=build_body(id=note["id"], text="Other"))

    assert (response.status_code, response.json()["note"]) == (409, note)


def test_patch_stores_text_and_page(add_note, patch_note):
    edited = patch_note(add_note(), text="Edited", page=3).json()

    assert (edited["text"], edited["page"]) == ("Edited", 3)


def test_patch_without_page_keeps_the_page(client, add_note):
    note = add_note(page=7)

    response = client.patch(f"/notes/{note['id']}", json={"text": "Edited", "updatedAt": note["updatedAt"]})

    assert response.json()["page"] == 7


def test_repeated_patch_changes_nothing(add_note, patch_note):
    note = add_note()
    edited = patch_note(note, text="Edited").json()

    assert patch_note(note, text="Edited").json() == edited


def test_stale_base_returns_409_with_the_server_note(add_note, patch_note):
    note = add_note()
    edited = patch_note(note, text="First").json()

    response = patch_note(note, text="Second")

    assert response.status_code == 409
    assert (response.json()["code"], response.json()["note"]) == ("note_conflict", edited)


def test_patch_of_unknown_note_returns_404(add_note, patch_note):
    response = patch_note(add_note() | {"id": uuid.uuid4()}, text="Edited")

    assert (response.status_code, response.json()["code"]) == (404, "note_not_found")


def test_one_of_simultaneous_edits_wins(add_note, patch_note):
    note = add_note()

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda index: patch_note(note, text=f"Edit {index}"), range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_simultaneous_repeats_of_a_post_store_one_note(add_note, read_feed):
    note_id = str(uuid.uuid4())

    with ThreadPoolExecutor(8) as executor:
        replies = list(executor.map(lambda _: add_note(id=note_id), range(8)))

    assert replies == read_feed()["notes"] * 8


def test_updated_at_increases_when_the_clock_goes_back(add_note, monkeypatch):
    first = add_note()
    monkeypatch.setattr(service, "get_current_time", lambda: datetime(2020, 1, 1, tzinfo=UTC))

    second = add_note()

    assert datetime.fromisoformat(second["updatedAt"]) > datetime.fromisoformat(first["updatedAt"])


def test_base_with_millisecond_precision_is_accepted(add_note, patch_note):
    note = add_note()
    base = datetime.fromisoformat(note["updatedAt"]).isoformat(timespec="milliseconds")

    assert patch_note(note, text="Edited", updatedAt=base).status_code == 200


def test_history_keeps_the_latest_versions(add_note, patch_note, monkeypatch):
    monkeypatch.setattr(service, "MAX_HISTORY_LENGTH", 2)
    second = patch_note(add_note(), text="Second").json()

    third = patch_note(second, text="Third").json()

    assert third["history"] == [second["updatedAt"], third["updatedAt"]]


def test_page_selects_the_section(session, revision, add_note):
    section = create_section(session, revision, "ORO.GEN.105", page=10)
    create_section(session, revision, "ORO.GEN.110", page=13)

    assert add_note(page=12)["section"] == {
        "key": str(section.section_key),
        "ref": section.ref,
        "title": section.title,
        "contentHash": section.content_hash,
    }


def test_section_id_selects_among_the_sections_of_a_page(session, revision, add_note):
    create_section(session, revision, "ORO.GEN.105", page=12)
    section = create_section(session, revision, "ORO.GEN.110", page=12)

    assert add_note(sectionId=str(section.id))["section"]["ref"] == "ORO.GEN.110"


def test_text_edit_keeps_the_section(session, revision, add_note, patch_note):
    create_section(session, revision, "ORO.GEN.105", page=12)
    section = create_section(session, revision, "ORO.GEN.110", page=12)
    note = add_note(sectionId=str(section.id))

    assert patch_note(note, text="Edited").json()["sectionId"] == str(section.id)


def test_page_edit_moves_the_section(session, revision, add_note, patch_note):
    create_section(session, revision, "ORO.GEN.105", page=12)
    create_section(session, revision, "ORO.GEN.110", page=14)

    assert patch_note(add_note(), page=15).json()["section"]["ref"] == "ORO.GEN.110"
