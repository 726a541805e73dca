"""Real Celery workers and a real Redis server, each a child process of the test."""

import sys

import pytest
import redis

from readback.jobs import CeleryJobQueue
from tests.ports import find_free_port
from tests.processes import ChildProcess
from tests.waiting import wait_until

WORKER_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app", "readback.worker", "worker"]


class RedisServer(ChildProcess):
    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, directory, directory / "redis.log")

    def start(self):
        self.spawn()
        wait_until(self.is_ready)

    def is_ready(self):
        try:
            return redis.Redis.from_url(self.url).ping()
        except redis.ConnectionError:
            return False


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    server.start()
    yield server
    server.kill()


@pytest.fixture
def job_queue(redis_server):
    return CeleryJobQueue(redis_server.url)


@pytest.fixture
def create_worker(redis_server, command_environment, session_factory, tmp_path):
    """Return a function that creates a worker which is not yet started."""
    workers = []

    def create_worker_process(*arguments, redis_url=redis_server.url):
        variables = command_environment | {"REDIS_URL": redis_url}
        workers.append(
            ChildProcess([*WORKER_COMMAND, *arguments], tmp_path, tmp_path / "worker.log", variables)
        )
        return workers[-1]

    yield create_worker_process
    for worker in workers:
        worker.kill()


@pytest.fixture
def worker(create_worker):
    """It has no scheduler, so a test decides when each job runs."""
    return create_worker()
