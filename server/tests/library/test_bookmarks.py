import pytest

from readback.library import bookmarks
from tests.factories import create_document, create_section


@pytest.fixture
def document(session):
    return create_document(session)


def save_bookmark(client, document, page=2, **fields):
    return client.put("/bookmarks", json={"documentId": str(document.id), "page": page, **fields})


def test_saving_a_page_twice_keeps_one_bookmark(client, document):
    save_bookmark(client, document)

    save_bookmark(client, document)

    assert len(client.get("/bookmarks").json()) == 1


def test_bookmark_anchors_to_the_requested_section(client, session, document):
    create_section(session, document.current_revision, ref="ORO.FTL.200", page=2)
    section = create_section(session, document.current_revision, ref="ORO.FTL.205", page=2)

    bookmark = save_bookmark(client, document, sectionId=str(section.id)).json()

    assert bookmark["section"]["key"] == str(section.section_key)


def test_bookmark_ignores_a_section_on_another_page(client, session, document):
    create_section(session, document.current_revision, ref="ORO.FTL.200", page=2)
    section = create_section(session, document.current_revision, ref="ORO.FTL.205", page=9)

    bookmark = save_bookmark(client, document, sectionId=str(section.id)).json()

    assert bookmark["section"]["ref"] == "ORO.FTL.200"


def test_revision_of_another_document_returns_422(client, session, document):
    other_revision_id = create_document(session, code="Part-CAT").current_revision_id

    assert save_bookmark(client, document, revisionId=str(other_revision_id)).status_code == 422


def test_deleted_bookmark_leaves_the_list(client, document):
    bookmark = save_bookmark(client, document).json()

    client.delete(f"/bookmarks/{bookmark['id']}")

    assert client.get("/bookmarks").json() == []


def test_bookmark_past_the_limit_is_refused(client, document, monkeypatch):
    monkeypatch.setattr(bookmarks, "MAX_BOOKMARK_COUNT", 1)
    save_bookmark(client, document, page=1)

    assert save_bookmark(client, document, page=2).json()["code"] == "bookmark_limit"
