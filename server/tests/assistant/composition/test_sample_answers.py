"""Retrieval and composition together, on the sample books."""

import pytest

from dev.library import load_library
from dev.settings import DevSettings
from tests.assistant.stream_client import list_event_data, post_question

FDP_QUESTION = "What is the maximum daily FDP?"


@pytest.fixture(autouse=True)
def sample_library(settings, session_factory):
    load_library(session_factory, DevSettings(storage_dir=settings.storage_dir, dev_library_dir=None))


def fetch_first_citation(client, text):
    return list_event_data(post_question(client, text), "citation")[0]


def test_fdp_question_is_no_weak_match(client):
    (outcome,) = list_event_data(post_question(client, FDP_QUESTION), "done")

    assert (outcome["status"], outcome["isWeakMatch"]) == ("done", False)


def test_fdp_question_shows_the_basic_table_first(client):
    citation = fetch_first_citation(client, FDP_QUESTION)

    shown_blocks = [block for block in citation["blocks"] if not block["isCollapsed"]]
    assert (citation["sectionRef"], citation["paragraph"][:3]) == ("ORO.FTL.205", "(b)")
    assert shown_blocks[2]["text"].startswith("Table 2")
    assert shown_blocks[3]["kind"] == "table"


def test_flying_hours_question_cites_flight_time_and_not_duty(client):
    citation = fetch_first_citation(client, "How many hours can I fly in 28 days?")

    assert (citation["sectionRef"], citation["paragraph"]) == ("ORO.FTL.210", "(b)(1)")
