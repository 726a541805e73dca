import uuid

import pytest

from readback.library.files import get_revision_path
from tests.factories import create_document, create_revision, create_section

PDF_CONTENT = b"%PDF-1.7 " + b"0" * 100_000


@pytest.fixture
def document(session):
    return create_document(session)


@pytest.fixture
def file_url(document, settings):
    path = get_revision_path(settings.storage_dir, document.current_revision_id)
    path.parent.mkdir(parents=True)
    path.write_bytes(PDF_CONTENT)
    return document.current_revision.file_url


def fetch_document(client):
    return client.get("/documents").json()[0]


def view_document(client, document, page=1):
    body = {"revisionId": str(document.current_revision_id), "page": page}
    return client.put(f"/documents/{document.id}/view", json=body)


def test_document_names_its_current_revision(client, session, document):
    create_revision(session, document, label="Mar 2026", page_count=30)

    listed = fetch_document(client)

    assert (listed["currentRevision"]["label"], listed["pageCount"]) == ("Mar 2026", 30)


def test_revisions_start_with_the_current_one(client, session, document):
    create_revision(session, document, label="Mar 2026")

    revisions = client.get(f"/documents/{document.id}/revisions").json()

    assert [revision["label"] for revision in revisions] == ["Mar 2026", "Feb 2025"]


def test_untouched_document_is_not_updated(client, session, document):
    create_revision(session, document)

    assert fetch_document(client)["isUpdated"] is False


def test_followed_document_is_updated_after_a_new_revision(client, session, document):
    client.put(f"/follows/{document.id}")

    create_revision(session, document)

    assert fetch_document(client)["isUpdated"] is True


def test_viewed_document_is_updated_after_a_new_revision(client, session, document):
    view_document(client, document)

    create_revision(session, document)

    assert fetch_document(client)["isUpdated"] is True


def test_viewing_the_current_revision_clears_the_badge(client, session, document):
    client.put(f"/follows/{document.id}")
    create_revision(session, document)

    view_document(client, document)

    assert fetch_document(client)["isUpdated"] is False


def test_unfollow_removes_the_follow(client, document):
    client.put(f"/follows/{document.id}").raise_for_status()

    client.delete(f"/follows/{document.id}")

    assert fetch_document(client)["isFollowed"] is False


def test_last_view_names_the_section_that_runs_onto_its_page(client, session, document):
    create_section(session, document.current_revision, ref="ORO.FTL.205", page=3)

    view_document(client, document, page=4)

    assert fetch_document(client)["lastView"]["sectionRef"] == "ORO.FTL.205"


@pytest.mark.parametrize("page", [0, 21, 10**30])
def test_view_outside_the_revision_returns_422(client, document, page):
    assert view_document(client, document, page).status_code == 422


def test_file_is_sent_with_its_length(client, file_url):
    response = client.get(file_url)

    assert (response.content, int(response.headers["Content-Length"])) == (PDF_CONTENT, len(PDF_CONTENT))


def test_file_is_immutable(client, file_url):
    assert "immutable" in client.get(file_url).headers["Cache-Control"]


def test_range_request_returns_those_bytes(client, file_url):
    response = client.get(file_url, headers={"Range": "bytes=1-3"})

    assert (response.status_code, response.content) == (206, b"PDF")


def test_unknown_revision_returns_404(client):
    assert client.get(f"/revisions/{uuid.uuid4()}/file").status_code == 404
