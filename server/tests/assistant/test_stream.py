import uuid
from datetime import timedelta

import pytest
from sqlalchemy import update

from readback.assistant import answers
from readback.assistant.models import Message
from readback.assistant.schemas import QuestionRequest
from readback.database import get_current_time
from tests.assistant.stream_client import (
    ANSWERABLE_QUESTION,
    UNANSWERABLE_QUESTION,
    create_conversation,
    fetch_remaining_count,
    get_final_status,
    list_event_data,
    parse_events,
    post_question,
)

pytestmark = pytest.mark.usefixtures("document")


@pytest.fixture
def abandoned_question(client, session):
    """A question that a stopped process accepted a minute ago and never answered."""
    conversation_id = create_conversation(client)
    request = QuestionRequest(id=uuid.uuid4(), text=ANSWERABLE_QUESTION)
    answers.accept_question(session, client.user.id, uuid.UUID(conversation_id), request)
    session.execute(update(Message).values(created_at=get_current_time() - timedelta(minutes=1)))
    session.commit()
    return {"conversation_id": conversation_id, "request_id": request.id}


def test_answer_goes_from_pending_through_streaming_to_done(client):
    statuses = [data["status"] for data in list_event_data(post_question(client), "status")]

    assert statuses == ["pending", "streaming", "done"]


def test_token_precedes_its_citation_and_done_is_last(client):
    names = [name for name, _ in parse_events(post_question(client)) if name != "status"]

    assert names == ["token", "citation", "done"]


def test_citation_names_document_section_and_both_pages(client):
    (citation,) = list_event_data(post_question(client), "citation")

    location = [citation[field] for field in ("documentCode", "sectionRef", "page", "bookPage")]
    assert location == ["Part-ORO", "ORO.FTL.210", 7, 107]


def test_stream_never_sends_retry(client):
    assert "retry:" not in post_question(client).text


def test_unanswerable_question_ends_as_no_source_without_text(client):
    response = post_question(client, UNANSWERABLE_QUESTION)

    assert get_final_status(response) == "no_source"
    assert {name for name, _ in parse_events(response)} == {"status", "done"}


def test_repeated_id_replays_the_same_answer(client):
    request = {"conversation_id": create_conversation(client), "request_id": uuid.uuid4()}
    first = post_question(client, **request)

    assert parse_events(post_question(client, **request)) == parse_events(first)


def test_composer_error_ends_as_failed(client, anonymous_client):
    anonymous_client.put("/dev/faults", json={"answerError": True})

    assert get_final_status(post_question(client)) == "failed"


def test_timeout_ends_as_failed(app, client):
    app.state.answer_runner.timeout = timedelta(0)

    assert get_final_status(post_question(client)) == "failed"


def test_replay_of_an_abandoned_answer_ends_as_failed(client, abandoned_question):
    assert get_final_status(post_question(client, **abandoned_question)) == "failed"


def test_conversation_shows_an_abandoned_answer_as_failed(client, abandoned_question):
    conversation = client.get(f"/conversations/{abandoned_question['conversation_id']}").json()

    assert conversation["messages"][-1]["status"] == "failed"


@pytest.mark.usefixtures("abandoned_question")
def test_abandoned_answer_is_refunded(client):
    assert fetch_remaining_count(client) == 50


@pytest.mark.parametrize("text", ["ab", "  a  ", "a" * 1001, "FDP\0 limit"])
def test_invalid_question_returns_422(client, text):
    assert post_question(client, text).status_code == 422
