import os
import subprocess
import sys

import httpx

from tests.ports import find_free_port
from tests.waiting import wait_until

API_COMMAND = [sys.executable, "-m", "readback.main"]


class ApiProcess:
    def __init__(self, working_directory, **variables):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.working_directory = working_directory
        self.log_path = working_directory / "api.log"
        self.process = None
        self.environment = os.environ | {
            "PORT": str(port),
            "PROCESS_COUNT": "1",
            "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "Readback <codes@example.org>",
            **variables,
        }

    def spawn(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                API_COMMAND,
                cwd=self.working_directory,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )

    def start(self):
        self.spawn()
        wait_until(self.is_healthy)

    def kill(self):
        if self.process is not None:
            self.process.kill()
            self.process.wait()

    def is_healthy(self):
        try:
            return httpx.get(f"{self.url}/health").is_success
        except httpx.TransportError:
            return False

    def read_log(self):
        return self.log_path.read_text()
