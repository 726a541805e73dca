import json
import re
import socket
import uuid

from sqlalchemy import text

from tests.assistant.stream_client import post_question
from tests.waiting import wait_until

PRIVATE_TEXT = "zeppelin rendezvous"


def post_note(client, document):
    location = {"documentId": str(document.id), "revisionId": str(document.current_revision_id), "page": 1}
    return client.post("/notes", json={"id": str(uuid.uuid4()), "text": PRIVATE_TEXT, **location})


def wait_for_entries(api, response):
    """Return the log entries of the request that `response` answers."""
    request_id = response.headers["X-Request-Id"]

    def list_finished_entries():
        entries = [json.loads(line) for line in api.read_log().splitlines() if request_id in line]
        return entries if any(entry["event"] == "request" for entry in entries) else []

    return wait_until(list_finished_entries)


def test_request_is_logged_under_its_id(api, client):
    (entry,) = wait_for_entries(api, client.get("/categories"))

    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/categories", 200)


def test_log_holds_no_code_token_question_or_note(api, client, document, smtp_server):
    client.post("/auth/code", json={"email": "new@example.org"})
    code = smtp_server.get_last_code()
    token = client.post("/auth/verify", json={"email": "new@example.org", "code": code}).json()["token"]
    post_question(client, PRIVATE_TEXT)
    client.get("/search", params={"q": PRIVATE_TEXT})

    wait_for_entries(api, post_note(client, document))

    log_words = set(re.findall(r"[\w.-]+", api.read_log()))
    assert log_words.isdisjoint([code, token, *PRIVATE_TEXT.split()])


def test_unexpected_error_is_logged_without_the_input_that_it_quotes(api, client, document, session):
    # PostgreSQL quotes the failing row in this error's message.
    session.execute(text("ALTER TABLE notes ADD CONSTRAINT refuse_all CHECK (false)"))
    session.commit()
    response = post_note(client, document)
    session.execute(text("ALTER TABLE notes DROP CONSTRAINT refuse_all"))
    session.commit()

    assert wait_for_entries(api, response)[0]["error_type"] == "IntegrityError"
    assert PRIVATE_TEXT not in api.read_log()


def test_warning_of_a_library_is_logged_as_json(api, client):
    with socket.create_connection((client.base_url.host, client.base_url.port)) as connection:
        connection.sendall(b"not HTTP\r\n\r\n")
        wait_until(lambda: "Invalid HTTP request" in api.read_log())

    assert "warning" in {json.loads(line)["level"] for line in api.read_log().splitlines()}
