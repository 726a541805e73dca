import uuid

import pytest

from readback.retrieval.schemas import MAX_QUERY_LENGTH
from readback.retrieval.service import rebuild_index
from tests.factories import create_document, create_section


@pytest.fixture
def sections(session, settings):
    documents = [create_document(session), create_document(session, "Part-145", "Continuing Airworthiness")]
    sections = [
        create_section(session, document.current_revision, ref, "Appoint an accountable manager.", page=7)
        for document, ref in zip(documents, ["ORO.GEN.210", "145.A.30"], strict=True)
    ]
    rebuild_index(session, settings.storage_dir)
    session.commit()
    return sections


def fetch_refs(client, **parameters):
    return [hit["sectionRef"] for hit in client.get("/search", params={"q": "manager"} | parameters).json()]


def test_hit_names_its_section_page_and_highlights(client, sections):
    section = sections[1]
    assert client.get("/search", params={"q": "accountable manager", "part": "Part-145"}).json() == [
        {
            "documentId": str(section.revision.document_id),
            "documentCode": "Part-145",
            "revisionId": str(section.revision_id),
            "sectionId": str(section.id),
            "sectionRef": "145.A.30",
            "sectionTitle": section.title,
            "sectionKind": "rule",
            "blockIndex": 0,
            "page": 7,
            "snippet": "Appoint an accountable manager.",
            "highlights": [{"start": 11, "end": 30}],
            "applicableFrom": None,
        }
    ]


def test_category_filter_keeps_its_documents(client, sections):
    assert fetch_refs(client, category=str(sections[0].revision.document.category_id)) == ["ORO.GEN.210"]


@pytest.mark.parametrize(
    "parameters", [{"category": str(uuid.UUID(int=1))}, {"part": "Part-X"}, {"part": "\0"}]
)
def test_unknown_filter_gives_no_hit(client, sections, parameters):
    assert fetch_refs(client, **parameters) == []


def test_empty_filters_are_ignored(client, sections):
    assert len(fetch_refs(client, category="", part="")) == 2


def test_limit_and_offset_select_a_page(client, sections):
    assert fetch_refs(client, limit=1, offset=1) == fetch_refs(client)[1:]


@pytest.mark.parametrize("text", ["a", "a" * (MAX_QUERY_LENGTH + 1)])
def test_query_outside_the_length_limits_returns_422(client, text):
    assert client.get("/search", params={"q": text}).status_code == 422


def test_search_without_an_index_returns_503(client):
    assert client.get("/search", params={"q": "manager"}).status_code == 503


def test_search_without_a_session_returns_401(anonymous_client):
    assert anonymous_client.get("/search", params={"q": "manager"}).status_code == 401
