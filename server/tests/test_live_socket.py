import uuid

import pytest
from starlette.websockets import WebSocketDisconnect

from readback.live import notify_library_changed, notify_notes_changed
from readback.live_socket import UNAUTHORIZED_CLOSE_CODE
from tests.waiting import wait_until


@pytest.fixture
def socket(app, client):
    wait_until(lambda: app.state.notice_listener.is_listening)
    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": client.token})
        assert socket.receive_json() == {"topic": "ready"}
        yield socket


def test_own_note_change_is_announced(socket, client, session):
    notify_notes_changed(session, client.user.id)
    session.commit()

    assert socket.receive_json() == {"topic": "notes"}


def test_note_change_of_another_user_is_not_announced(socket, session):
    notify_notes_changed(session, uuid.uuid4())
    notify_library_changed(session)
    session.commit()

    assert socket.receive_json() == {"topic": "library"}


def test_socket_stays_open_when_another_device_signs_out(socket, client, create_client, session):
    create_client(client.user).post("/auth/sign-out").raise_for_status()
    notify_library_changed(session)
    session.commit()

    assert socket.receive_json() == {"topic": "library"}


@pytest.mark.usefixtures("socket")
def test_open_socket_holds_no_pooled_connection(app):
    assert app.state.session_factory.kw["bind"].pool.checkedout() == 0


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "not JSON"])
def test_socket_without_a_valid_token_is_closed(anonymous_client, first_message):
    with anonymous_client.websocket_connect("/live") as socket:
        socket.send_text(first_message)

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == UNAUTHORIZED_CLOSE_CODE
