"""Ask through the API and parse the event stream."""

import json
import re
import uuid

ANSWERABLE_QUESTION = "What does ORO.FTL.210 say about flight time?"
UNANSWERABLE_QUESTION = "Best pizza in Rome?"


def create_conversation(client, **body):
    return client.post("/conversations", json=body).json()["id"]


def post_question(client, text=ANSWERABLE_QUESTION, conversation_id=None, request_id=None):
    return client.post(
        f"/conversations/{conversation_id or create_conversation(client)}/messages",
        json={"id": str(request_id or uuid.uuid4()), "text": text},
    )


def parse_events(response):
    """Return the stream as (name, data) pairs."""
    matches = re.findall(r"^event: (\w+)\r?\ndata: (.*)$", response.text, re.MULTILINE)
    return [(name, json.loads(data)) for name, data in matches]


def list_event_data(response, expected_name):
    return [data for name, data in parse_events(response) if name == expected_name]


def get_final_status(response):
    return list_event_data(response, "done")[0]["status"]


def fetch_remaining_count(client):
    return client.get("/me/quota").json()["remaining"]
