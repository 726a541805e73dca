import pytest

from tests.assistant.stream_client import (
    ANSWERABLE_QUESTION,
    UNANSWERABLE_QUESTION,
    create_conversation,
    list_event_data,
    post_question,
)
from tests.factories import create_revision


@pytest.fixture
def conversation_id(client, document):
    conversation_id = create_conversation(client)
    post_question(client, conversation_id=conversation_id)
    return conversation_id


def fetch_messages(client, conversation_id):
    return client.get(f"/conversations/{conversation_id}").json()["messages"]


def list_titles(client, **parameters):
    return [conversation["title"] for conversation in client.get("/conversations", params=parameters).json()]


@pytest.mark.usefixtures("conversation_id")
def test_list_is_newest_first(client):
    post_question(client, UNANSWERABLE_QUESTION)

    assert list_titles(client) == [UNANSWERABLE_QUESTION, ANSWERABLE_QUESTION]


@pytest.mark.usefixtures("conversation_id")
def test_list_is_paged(client):
    post_question(client, UNANSWERABLE_QUESTION)

    assert list_titles(client, limit=1, offset=1) == [ANSWERABLE_QUESTION]


def test_list_omits_a_conversation_without_a_question(client):
    create_conversation(client)

    assert list_titles(client) == []


@pytest.mark.usefixtures("conversation_id")
def test_list_names_the_cited_document(client):
    assert client.get("/conversations").json()[0]["documentCode"] == "Part-ORO"


def test_follow_up_is_appended_to_the_conversation(client, conversation_id):
    post_question(client, "And in a year?", conversation_id)

    roles = [message["role"] for message in fetch_messages(client, conversation_id)]

    assert roles == ["user", "assistant", "user", "assistant"]


def test_stored_citations_equal_the_streamed_ones(client, conversation_id):
    response = post_question(client, conversation_id=conversation_id)

    assert fetch_messages(client, conversation_id)[-1]["citations"] == list_event_data(response, "citation")


def test_citation_of_an_earlier_revision_names_the_current_one(client, session, document, conversation_id):
    create_revision(session, document, label="Mar 2026")

    citation = fetch_messages(client, conversation_id)[-1]["citations"][0]

    assert (citation["revisionLabel"], citation["supersededBy"]) == ("Feb 2025", "Mar 2026")


def test_deleted_conversation_returns_404(client, conversation_id):
    client.delete(f"/conversations/{conversation_id}")

    assert client.get(f"/conversations/{conversation_id}").status_code == 404


def test_conversation_takes_the_users_scopes(client):
    client.patch("/me", json={"scopes": ["private"]})

    assert client.post("/conversations", json={}).json()["scopes"] == ["private"]


def test_conversation_may_drop_the_users_scopes(client):
    client.patch("/me", json={"scopes": ["private"]})

    assert client.post("/conversations", json={"scopes": []}).json()["scopes"] == []
