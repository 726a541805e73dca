import signal
import sys
import time
import uuid
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from dev.library import load_library
from dev.settings import DevSettings
from tests.assistant.stream_client import UNANSWERABLE_QUESTION, list_event_data, post_question
from tests.factories import create_document
from tests.ports import find_free_port
from tests.production.api_process import ApiProcess

PROJECT_DIRECTORY = Path(__file__).parents[3]
DEV_SERVER_COMMAND = [sys.executable, "-m", "dev.server"]
SIGNAL_INTERVAL_SECONDS = 0.01


@pytest.fixture
def sample_library(settings, session_factory):
    load_library(session_factory, DevSettings(storage_dir=settings.storage_dir, dev_library_dir=None))


@pytest.mark.usefixtures("sample_library")
def test_samples_answer_the_fdp_question(client):
    citations = list_event_data(post_question(client, "What is the maximum daily FDP?"), "citation")

    assert citations[0]["sectionRef"] == "ORO.FTL.205"


@pytest.mark.usefixtures("sample_library")
def test_canned_stream_answers_any_question(client, anonymous_client):
    anonymous_client.put("/dev/faults", json={"cannedStream": True})

    assert list_event_data(post_question(client, UNANSWERABLE_QUESTION), "citation") != []


def test_conflict_switch_returns_409_with_the_stored_note(client, anonymous_client, session):
    document = create_document(session)
    location = {"documentId": str(document.id), "revisionId": str(document.current_revision_id), "page": 1}
    note = client.post("/notes", json={"id": str(uuid.uuid4()), "text": "First", **location}).json()
    anonymous_client.put("/dev/faults", json={"conflict": True})

    response = client.patch(
        f"/notes/{note['id']}", json={"text": "Second", "page": 1, "updatedAt": note["updatedAt"]}
    )

    assert (response.status_code, response.json()["note"]["text"]) == (409, "First")


def test_dev_routes_refuse_a_client_on_the_network(app):
    assert TestClient(app, client=("192.0.2.1", 50000)).put("/dev/faults", json={}).status_code == 404


def test_dev_routes_refuse_a_page_of_another_site(anonymous_client):
    response = anonymous_client.put("/dev/faults", json={}, headers={"Origin": "https://other.example"})

    assert response.status_code == 404


def create_dev_process(directory, database_url):
    return ApiProcess(
        directory,
        DEV_SERVER_COMMAND,
        DATABASE_URL=database_url,
        PYTHONPATH=str(PROJECT_DIRECTORY),
        DEV_LIBRARY_DIR=str(directory),
    )


def test_unreachable_database_is_explained_in_one_line(tmp_path):
    server = create_dev_process(tmp_path, f"postgresql://127.0.0.1:{find_free_port()}/readback")

    server.spawn()

    assert server.process.wait() == 1
    (line,) = server.read_log().splitlines()
    assert line.startswith("Start PostgreSQL, or set DATABASE_URL")


@pytest.mark.usefixtures("session_factory")
def test_repeated_interrupt_stops_the_server_without_a_traceback(tmp_path, database_url):
    server = create_dev_process(tmp_path, database_url)
    server.start()

    while server.process.poll() is None:
        server.process.send_signal(signal.SIGINT)
        time.sleep(SIGNAL_INTERVAL_SECONDS)

    assert "Traceback" not in server.read_log()
