import json

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from readback.live import notify_library_changed

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture
def socket(api, client):
    with connect(api.url.replace("http", "ws") + "/live") as socket:
        socket.send(json.dumps({"token": client.headers["Authorization"].removeprefix("Bearer ")}))
        assert receive_topic(socket) == "ready"
        yield socket


def receive_topic(socket):
    return json.loads(socket.recv(timeout=RECEIVE_TIMEOUT_SECONDS))["topic"]


def test_socket_announces_a_change_that_was_made_during_a_database_outage(socket, session, database_proxy):
    database_proxy.stop()
    notify_library_changed(session)
    session.commit()

    database_proxy.start()

    assert "library" in {receive_topic(socket) for _ in range(2)}


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
def test_socket_closes_when_its_session_ends(socket, client, method, path):
    client.request(method, path).raise_for_status()

    with pytest.raises(ConnectionClosed):
        receive_topic(socket)
