import sys

import httpx

from tests.ports import find_free_port
from tests.processes import ChildProcess
from tests.waiting import wait_until

API_COMMAND = [sys.executable, "-m", "readback.main"]


class ApiProcess(ChildProcess):
    def __init__(self, directory, command=API_COMMAND, **variables):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        defaults = {
            "PORT": str(port),
            "PROCESS_COUNT": "1",
            "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "Readback <codes@example.org>",
        }
        super().__init__(command, directory, directory / "api.log", defaults | variables)

    def start(self):
        self.spawn()
        wait_until(self.is_healthy)

    def is_healthy(self):
        assert self.process.poll() is None, self.read_log()
        try:
            return httpx.get(f"{self.url}/health").is_success
        except httpx.TransportError:
            return False
