"""The production entry point in a process of its own, between loopback servers that a test can stop."""

import httpx
import pytest
from sqlalchemy import make_url

from readback.accounts.sessions import start_session
from tests.factories import create_indexed_document, create_user
from tests.production.api_process import ApiProcess
from tests.production.loopback_servers import SmtpServer, TcpProxy


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def database_proxy(database_url):
    url = make_url(database_url)
    proxy = TcpProxy(url.host, url.port or 5432)
    proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
def document(session, settings):
    return create_indexed_document(session, settings.storage_dir)


@pytest.fixture
def api(settings, document, smtp_server, database_proxy, tmp_path):
    """An API process that is not started yet."""
    proxied_url = make_url(settings.database_url).set(host="127.0.0.1", port=database_proxy.port)
    process = ApiProcess(
        tmp_path,
        DATABASE_URL=proxied_url.render_as_string(hide_password=False),
        STORAGE_DIR=str(settings.storage_dir),
        SESSION_SECRET=settings.session_secret.get_secret_value(),
        SMTP_PORT=str(smtp_server.port),
    )
    yield process
    process.kill()


@pytest.fixture
def client(api, session, settings):
    """A signed-in client of the started API process."""
    api.start()
    token = start_session(session, create_user(session), settings.session_secret)
    session.commit()
    with httpx.Client(base_url=api.url, headers={"Authorization": f"Bearer {token}"}, timeout=60) as client:
        yield client
