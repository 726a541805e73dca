"""Servers that can stop and start again on the same port."""

import contextlib
import email
import socket
import threading

from aiosmtpd.controller import Controller

from tests.ports import find_free_port

LOOPBACK_HOST = "127.0.0.1"
BUFFER_SIZE = 65536


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipient_reply = "250 OK"

    def start(self):
        self.controller = Controller(self, hostname=LOOPBACK_HOST, port=self.port, ready_timeout=30)
        self.controller.start()

    def stop(self):
        if not self.controller.loop.is_closed():
            self.controller.stop()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content))
        return "250 OK"

    def get_last_code(self):
        return self.messages[-1]["Subject"].split()[0]


class TcpProxy:
    """Stopping it cuts every connection, as a crash of the target would."""

    def __init__(self, target_host, target_port):
        self.target_address = (target_host, target_port)
        self.port = find_free_port()
        self.sockets = []

    def start(self):
        listener = socket.create_server((LOOPBACK_HOST, self.port))
        self.sockets.append(listener)
        threading.Thread(target=self.accept_connections, args=[listener], daemon=True).start()

    def stop(self):
        while self.sockets:
            with self.sockets.pop(0) as connection, contextlib.suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def accept_connections(self, listener):
        with contextlib.suppress(OSError):
            while True:
                client, _ = listener.accept()
                target = socket.create_connection(self.target_address)
                self.sockets += [client, target]
                for pair in [(client, target), (target, client)]:
                    threading.Thread(target=copy_bytes, args=pair, daemon=True).start()


def copy_bytes(source, destination):
    with contextlib.suppress(OSError):
        while data := source.recv(BUFFER_SIZE):
            destination.sendall(data)
        destination.shutdown(socket.SHUT_RDWR)
