import json
import re
import uuid

import pytest

from readback.rate_limits import RequestRateLimit
from tests.assistant.stream_client import create_conversation, post_question
from tests.factories import create_document, create_indexed_document, create_section
from tests.test_isolation import OPERATIONS

MALFORMED_TEXTS = ["FDP\0limit", "FDP \ud800 limit", "9" * 30]
ENCODED_MALFORMED_TEXTS = ["FDP%00limit", "FDP%ED%A0%80limit", "9" * 30]
BODY_FIELDS = ["id", "text", "email", "code", "token", "page", "updatedAt", "scopes", "sectionId"]
QUERY_PARAMETERS = ["q", "part", "category", "since", "offset", "limit", "subpart", "updatedAt"]


def list_malformed_requests(path_template, ids):
    """Yield (url, body) pairs that are valid except for one value."""
    path = re.sub(r"{(\w+)}", lambda match: ids.get(match[1], str(uuid.uuid4())), path_template)
    body = {
        "id": str(uuid.uuid4()),
        "text": "FDP limit",
        "email": "pilot@example.org",
        "code": "1",
        "page": 1,
    }
    body |= {"documentId": ids["document_id"], "revisionId": ids["revision_id"]}
    for text, encoded_text in zip(MALFORMED_TEXTS, ENCODED_MALFORMED_TEXTS, strict=True):
        yield re.sub(r"{\w+}", encoded_text, path_template), body
        yield from ((f"{path}?q=flight&{name}={encoded_text}", body) for name in QUERY_PARAMETERS)
        yield from ((path, body | {field: text}) for field in BODY_FIELDS)


@pytest.mark.parametrize(("method", "path_template"), OPERATIONS)
def test_malformed_value_never_gives_a_server_error(client, session, settings, method, path_template):
    document = create_indexed_document(session, settings.storage_dir)
    ids = {
        "document_id": str(document.id),
        "revision_id": str(document.current_revision_id),
        "conversation_id": create_conversation(client),
    }
    headers = {"Content-Type": "application/json"}

    status_codes = {
        client.request(method, url, content=json.dumps(body), headers=headers).status_code
        for url, body in list_malformed_requests(path_template, ids)
    }

    assert max(status_codes) < 500


def test_request_rate_is_limited_per_user(app, client, create_client):
    app.state.user_rate_limit = RequestRateLimit(requests_per_minute=1)
    client.get("/me")

    assert (client.get("/me").status_code, create_client().get("/me").status_code) == (429, 200)


def test_reply_with_user_data_is_not_cached(client):
    assert client.get("/notes").headers["Cache-Control"] == "no-store"


def test_cors_allows_no_origin_by_default(client):
    response = client.get("/me", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("path", ["/conversations", "/bookmarks", "/documents"])
def test_query_count_does_not_grow_with_the_rows(client, session, record_queries, path):
    query_counts = []
    for code in ["Part-A", "Part-B", "Part-C"]:
        document = create_document(session, code=code)
        create_section(session, document.current_revision)
        client.put("/bookmarks", json={"documentId": str(document.id), "page": 1})
        post_question(client)
        with record_queries() as statements:
            client.get(path).raise_for_status()
        query_counts.append(len(statements))

    assert len(set(query_counts)) == 1
