"""Loopback HTTP servers that stand in for EASA's site and Expo's push service."""

import hashlib
import json
import threading
import uuid
from collections import defaultdict
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path

from readback.ingestion.easa_client import HISTORY_PATH

CHALLENGE_PAGE = b"<!DOCTYPE html><html><body>Checking your browser<br></body></html>"
SHUTDOWN_POLL_SECONDS = 0.01


class LoopbackService:
    """Subclasses implement `respond(path, body) -> (status, headers, body)`."""

    def __init__(self):
        self.requested_paths = []
        self.last_headers = None
        service = self

        class Handler(BaseHTTPRequestHandler):
            def do_GET(self):
                service.requested_paths.append(self.path)
                service.last_headers = self.headers
                request_body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
                status, headers, body = service.respond(self.path, request_body)
                self.send_response(status)
                for name, value in ({"Content-Length": len(body)} | headers).items():
                    self.send_header(name, value)
                self.end_headers()
                self.wfile.write(body)

            def do_POST(self):
                self.do_GET()

            def log_message(self, *arguments):
                pass

        self.server = ThreadingHTTPServer(("127.0.0.1", 0), Handler)
        self.url = f"http://127.0.0.1:{self.server.server_port}"

    def __enter__(self):
        threading.Thread(target=self.server.serve_forever, args=[SHUTDOWN_POLL_SECONDS]).start()
        return self

    def __exit__(self, *exception):
        self.stop()

    def stop(self):
        self.server.shutdown()
        self.server.server_close()


class EasaSite(LoopbackService):
    def __init__(self):
        super().__init__()
        self.entries_by_domain = defaultdict(list)
        self.responses = {}

    def add_edition(
        self,
        content,
        notes="Revision from September 2025",
        date="2025-09-02",
        name="Air Operations",
        key="4E4220",
        domain="Air Operations",
    ):
        """List and serve a PDF, given as a path or as bytes. Return its link."""
        content = content.read_bytes() if isinstance(content, Path) else content
        entries = self.entries_by_domain[domain]
        file_name = f"{key}_{date}_10.00.{len(entries):02}_EAR-for-{name.replace(' ', '-')}"
        link = f"/en/gcs/files/{file_name}.pdf"
        entries.append(
            f"""<file>
              <id>{len(entries)}</id>
              <fileName>{file_name}</fileName>
              <earName>Easy Access Rules for {name}</earName>
              <links>
                <link type="xmlzip" md5="{"0" * 32}">/en/gcs/files/{file_name}.zip</link>
                <link type="pdf" md5="{hashlib.md5(content).hexdigest()}">{link}</link>
              </links>
              <date>{date}T10:00:00Z</date>
              <notes>{notes}</notes>
            </file>"""
        )
        self.responses[link] = 200, {}, content
        return link

    def format_history(self):
        domains = [
            f"<Domain><Name>{name}</Name>{''.join(entries)}</Domain>"
            for name, entries in self.entries_by_domain.items()
        ]
        return f'<?xml version="1.0" encoding="UTF-8"?><XML>{"".join(domains)}</XML>'.encode()

    def respond(self, path, body):
        default = (200, {}, self.format_history()) if path == HISTORY_PATH else (404, {}, b"")
        return self.responses.get(path, default)


class ExpoService(LoopbackService):
    """Follows Expo's documented limits and errors. Errors are set per push token."""

    def __init__(self):
        super().__init__()
        self.messages = []
        self.tokens_by_ticket_id = {}
        self.ticket_errors = {}
        self.receipt_errors = {}
        self.foreign_tokens = set()
        self.failure_status = None
        self.has_receipts = True

    def respond(self, path, body):
        if self.failure_status:
            return self.format_error("INTERNAL_SERVER_ERROR", self.failure_status)
        handlers = {
            "/--/api/v2/push/send": self.send_messages,
            "/--/api/v2/push/getReceipts": self.get_receipts,
        }
        return handlers[path](json.loads(body))

    def send_messages(self, messages):
        if len(messages) > 100:
            return self.format_error("PUSH_TOO_MANY_NOTIFICATIONS")
        if len({message["to"] in self.foreign_tokens for message in messages}) > 1:
            return self.format_error("PUSH_TOO_MANY_EXPERIENCE_IDS")
        return 200, {}, json.dumps({"data": list(map(self.create_ticket, messages))}).encode()

    def create_ticket(self, message):
        if message["to"] in self.ticket_errors:
            return self.format_outcome(self.ticket_errors[message["to"]])
        ticket_id = str(uuid.uuid4())
        self.messages.append(message)
        self.tokens_by_ticket_id[ticket_id] = message["to"]
        return {"status": "ok", "id": ticket_id}

    def get_receipts(self, request):
        if len(request["ids"]) > 1000:
            return self.format_error("PUSH_TOO_MANY_RECEIPTS")
        receipts = {
            ticket_id: self.format_outcome(self.receipt_errors.get(self.tokens_by_ticket_id[ticket_id]))
            for ticket_id in request["ids"]
            if self.has_receipts
        }
        return 200, {}, json.dumps({"data": receipts}).encode()

    def format_outcome(self, code):
        return {"status": "error", "message": code, "details": {"error": code}} if code else {"status": "ok"}

    def format_error(self, code, status=400):
        return status, {}, json.dumps({"errors": [{"code": code, "message": code}]}).encode()
