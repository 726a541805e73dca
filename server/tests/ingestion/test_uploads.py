import errno

import pytest
from pydantic import SecretStr
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from readback.ingestion import publishing, uploads
from readback.ingestion.limits import MAX_BOOK_BYTES, MEGABYTE
from readback.ingestion.models import IngestionRun
from readback.ingestion.runs import INTERRUPTION_ERROR
from tests.factories import save_row

OPERATOR_TOKEN = "o" * 32
OPERATOR_HEADERS = {"Authorization": f"Bearer {OPERATOR_TOKEN}"}


@pytest.fixture
def upload_book(anonymous_client, settings):
    settings.operator_token = SecretStr(OPERATOR_TOKEN)

    def post_file(content, name="book.pdf", headers=OPERATOR_HEADERS):
        return anonymous_client.post("/operator/books", files={"file": (name, content)}, headers=headers)

    return post_file


def get_run(client, upload_response):
    return client.get(f"/operator/runs/{upload_response.json()['id']}", headers=OPERATOR_HEADERS).json()


def list_uploads(settings):
    return list(settings.storage_dir.glob("uploads/*"))


def test_uploaded_book_is_published_and_its_file_removed(upload_book, write_book, anonymous_client, settings):
    response = upload_book(write_book("Sep 2025").read_bytes())
    assert response.status_code == 202
    assert get_run(anonymous_client, response)["status"] == "published"
    assert list_uploads(settings) == []


def test_damaged_upload_is_a_failed_run(upload_book, anonymous_client):
    response = upload_book(b"%PDF-1.7" + bytes(MEGABYTE))
    assert get_run(anonymous_client, response)["status"] == "failed"


def test_file_name_is_only_a_label(upload_book, tmp_path):
    assert upload_book(b"%PDF-1.7", name="../../book.pdf").json()["name"] == "../../book.pdf"
    assert list(tmp_path.rglob("book.pdf")) == []


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer wrong"}, {"Authorization": b"Bearer \xe9"}]
)
def test_upload_requires_the_operator_token(upload_book, headers):
    assert upload_book(b"%PDF-1.7", headers=headers).status_code == 401


def test_user_token_is_no_operator_token(upload_book, client):
    assert upload_book(b"%PDF-1.7", headers={"Authorization": f"Bearer {client.token}"}).status_code == 401


def test_upload_is_disabled_without_a_configured_token(upload_book, settings):
    settings.operator_token = None
    assert upload_book(b"%PDF-1.7").status_code == 401


def test_other_file_type_returns_422(upload_book):
    assert upload_book(b"<html>").status_code == 422


def test_form_without_a_file_returns_422(upload_book, anonymous_client):
    response = anonymous_client.post("/operator/books", data={"file": "text"}, headers=OPERATOR_HEADERS)
    assert response.status_code == 422


def test_oversized_upload_returns_413(upload_book, settings):
    assert upload_book(b"%PDF-1.7" + bytes(MAX_BOOK_BYTES)).status_code == 413
    assert list_uploads(settings) == []


def test_full_disk_returns_507_and_leaves_no_file(upload_book, settings, monkeypatch):
    def create_file_and_fail(path, mode):
        path.touch()
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(uploads.aiofiles, "open", create_file_and_fail)
    assert upload_book(b"%PDF-1.7").status_code == 507
    assert list_uploads(settings) == []


def test_upload_is_repeated_after_a_lost_database_connection(
    write_book, session, session_factory, settings, monkeypatch
):
    run = save_row(session, IngestionRun(source="upload", name="book.pdf"))
    upload_path = uploads.get_upload_path(settings.storage_dir, run.id)
    upload_path.parent.mkdir(parents=True)
    write_book("Sep 2025").rename(upload_path)

    def terminate_own_connection(publishing_session):
        publishing_session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))

    with monkeypatch.context() as patch:
        patch.setattr(publishing, "notify_library_changed", terminate_own_connection)
        with pytest.raises(OperationalError):
            uploads.ingest_uploads(session_factory, settings.storage_dir)
    uploads.ingest_uploads(session_factory, settings.storage_dir)
    session.refresh(run)
    assert run.status == "published"


def test_upload_that_keeps_killing_its_worker_is_abandoned(session, session_factory, settings):
    run = IngestionRun(
        source="upload", name="book.pdf", status="running", start_count=uploads.MAX_START_COUNT
    )
    save_row(session, run)
    uploads.ingest_uploads(session_factory, settings.storage_dir)
    session.refresh(run)
    assert (run.status, run.error) == ("failed", INTERRUPTION_ERROR)
