"""Fixtures for tests that publish books."""

import uuid
from datetime import timedelta

import pikepdf
import pytest
from sqlalchemy import select

from readback.accounts.models import UserSession
from readback.database import get_current_time
from readback.ingestion import service
from readback.ingestion.parsing import parse_book
from readback.library.models import Document, Follow
from tests.books import PAGE_COUNT, build_book
from tests.factories import create_user, save_row
from tests.loopback_services import EasaSite, ExpoService


@pytest.fixture
def write_book(tmp_path, monkeypatch):
    """Return a function that writes a PDF of blank pages, for which the parser returns the given book."""
    books_by_content = {}

    def write_blank_pdf(*arguments, **fields):
        path = tmp_path / f"{uuid.uuid4().hex}.pdf"
        with pikepdf.new() as pdf:
            pdf.docinfo["/Title"] = path.stem
            for _ in range(PAGE_COUNT):
                pdf.add_blank_page()
            pdf.save(path)
        books_by_content[path.read_bytes()] = build_book(*arguments, **fields)
        return path

    def get_parsed_book(path, report_progress):
        return books_by_content.get(path.read_bytes()) or parse_book(path, report_progress)

    monkeypatch.setattr(service, "parse_book", get_parsed_book)
    return write_blank_pdf


@pytest.fixture
def ingest_path(session_factory, settings):
    return lambda path: service.ingest_book(path, session_factory, settings.storage_dir)


@pytest.fixture
def publish_edition(write_book, ingest_path):
    """Return a function that ingests the book that `build_book` builds from the same arguments."""
    return lambda *arguments, **fields: ingest_path(write_book(*arguments, **fields))


@pytest.fixture
def find_document(session):
    def find_fresh_document(code="Part-ORO"):
        session.expire_all()
        return session.scalar(select(Document).where(Document.code == code))

    return find_fresh_document


@pytest.fixture
def create_follower(session, find_document):
    """Return a function that creates a user who follows `codes`, and returns that user's device."""

    def create_following_device(*codes, **user_fields):
        name = uuid.uuid4().hex
        user = create_user(session, f"{name}@example.org", **user_fields)
        for document in map(find_document, codes or ["Part-ORO"]):
            session.add(
                Follow(user_id=user.id, document_id=document.id, revision_id=document.current_revision_id)
            )
        expires_at = get_current_time() + timedelta(days=30)
        return save_row(
            session, UserSession(user=user, expires_at=expires_at, push_token=f"ExponentPushToken[{name}]")
        )

    return create_following_device


@pytest.fixture
def easa_site():
    with EasaSite() as site:
        yield site


@pytest.fixture
def expo_service():
    with ExpoService() as expo_service:
        yield expo_service


@pytest.fixture
def command_environment(settings, easa_site, expo_service):
    """The environment of a command or a worker, with every outside service on loopback."""
    return {
        "DATABASE_URL": settings.database_url,
        "STORAGE_DIR": str(settings.storage_dir),
        "EASA_URL": easa_site.url,
        "EXPO_URL": expo_service.url,
    }
