"""A real Celery worker and a real Redis server, each a child process of the test."""

import os
import socket
import subprocess
import sys

import pytest
import redis

from readback.jobs import CeleryJobQueue
from tests.waiting import wait_until


class ChildProcess:
    def __init__(self, command, directory, environment=None):
        self.command = command
        self.directory = directory
        self.environment = os.environ | (environment or {})
        self.process = None

    def start(self):
        self.process = subprocess.Popen(self.command, cwd=self.directory, env=self.environment)

    def kill(self):
        if self.process is not None:
            self.process.kill()
            self.process.wait()


@pytest.fixture
def redis_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def redis_url(redis_port):
    return f"redis://127.0.0.1:{redis_port}/0"


@pytest.fixture
def wait_for_redis(redis_url):
    def is_redis_ready():
        try:
            return redis.Redis.from_url(redis_url).ping()
        except redis.ConnectionError:
            return False

    return lambda: wait_until(is_redis_ready)


@pytest.fixture
def redis_server(redis_port, wait_for_redis, tmp_path):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
    server = ChildProcess(command, tmp_path)
    server.start()
    wait_for_redis()
    yield server
    server.kill()


@pytest.fixture
def job_queue(redis_server, redis_url):
    return CeleryJobQueue(redis_url)


@pytest.fixture
def worker(redis_server, redis_url, command_environment, session_factory, tmp_path):
    """Not yet started. It has no scheduler, so a test decides when each job runs."""
    command = [sys.executable, "-m", "celery", "--app", "readback.worker", "worker", "--loglevel", "info"]
    worker = ChildProcess(command, tmp_path, command_environment | {"REDIS_URL": redis_url})
    yield worker
    worker.kill()
