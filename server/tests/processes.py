import os
import signal
import subprocess


class ChildProcess:
    """A process that a test can kill and start again. Its output is appended to `log_path`."""

    def __init__(self, command, directory, log_path, variables=None):
        self.command = command
        self.directory = directory
        self.environment = os.environ | (variables or {})
        self.log_path = log_path
        self.process = None

    def spawn(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                process_group=0,
            )

    def kill(self):
        """Kill the process and its children."""
        if self.process is not None and self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def read_log(self):
        return self.log_path.read_text()
