from datetime import UTC, datetime, timedelta

import pytest

from readback.ingestion.easa_client import HISTORY_PATH, EasaClient
from readback.ingestion.locks import try_job_lock
from readback.ingestion.models import LibraryCheck
from readback.ingestion.runs import list_runs
from readback.ingestion.sync import MAX_CHECKS_PER_DAY, LibrarySync, SyncError, is_sync_due
from tests.books import build_part
from tests.loopback_services import CHALLENGE_PAGE, EasaSite

MAX_BOOK_BYTES = 10_000
NOON = datetime(2026, 3, 27, 12, tzinfo=UTC)


@pytest.fixture
def sync(session_factory, settings, easa_site):
    return LibrarySync(session_factory, settings.storage_dir, EasaClient(easa_site.url, MAX_BOOK_BYTES))


@pytest.fixture
def link(easa_site, write_book):
    """The link of the one listed edition of Air Operations."""
    return easa_site.add_edition(write_book("Sep 2025"))


@pytest.fixture
def add_spaceports_book(easa_site, write_book):
    path = write_book("Sep 2025", build_part(code="Part-SPC", regulation="1/2030"))
    return lambda: easa_site.add_edition(path, name="Spaceports", key="ABC123", domain="Space")


def test_new_book_appears_in_its_new_domain(sync, add_spaceports_book, find_document):
    add_spaceports_book()
    sync.ingest_missing_editions()
    assert find_document("Part-SPC").category.name == "Space"


def test_ingested_edition_is_not_downloaded_again(sync, link, easa_site):
    sync.ingest_missing_editions()
    sync.ingest_missing_editions()
    assert easa_site.requested_paths == [HISTORY_PATH, link, HISTORY_PATH]


@pytest.mark.parametrize("name", ["spaceports", "abc123"])
def test_named_book_is_the_only_download(sync, link, add_spaceports_book, easa_site, name):
    named_link = add_spaceports_book()
    sync.ingest_missing_editions([name])
    assert easa_site.requested_paths == [HISTORY_PATH, named_link]


def test_unknown_book_name_is_reported(sync, link):
    with pytest.raises(SyncError, match="matches 'Air Op'"):
        sync.ingest_missing_editions(["Air Op"])


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        ((200, {}, CHALLENGE_PAGE), "challenge page"),
        ((200, {}, b"%PDF-1.7 other bytes"), "MD5"),
        ((200, {"Content-Length": 500}, b"%PDF-1.7"), "RemoteProtocolError"),
        ((200, {}, b"%PDF-" + bytes(MAX_BOOK_BYTES)), "exceeds the limit"),
        ((503, {}, b""), "HTTP 503"),
    ],
    ids=["challenge", "corrupt", "truncated", "oversized", "unavailable"],
)
def test_bad_download_is_recorded_and_retried(
    sync, link, easa_site, session, settings, response, expected_error
):
    intact_response, easa_site.responses[link] = easa_site.responses[link], response
    sync.ingest_missing_editions()
    assert expected_error in list_runs(session, 1)[0].error
    assert list(settings.storage_dir.iterdir()) == []

    easa_site.responses[link] = intact_response
    assert [run.status for run in sync.ingest_missing_editions()] == ["published"]


def test_bad_book_does_not_stop_the_others(sync, easa_site, add_spaceports_book):
    easa_site.add_edition(b"%PDF-1.7 damaged")
    add_spaceports_book()
    assert [run.status for run in sync.ingest_missing_editions()] == ["failed", "published"]


def test_redirect_on_the_same_site_is_followed(sync, link, easa_site):
    easa_site.responses |= {
        "/moved.pdf": easa_site.responses[link],
        link: (302, {"Location": "/moved.pdf"}, b""),
    }
    assert [run.status for run in sync.ingest_missing_editions()] == ["published"]


def test_redirect_to_another_site_is_not_followed(sync, link, easa_site):
    with EasaSite() as other_site:
        easa_site.responses[link] = 302, {"Location": other_site.url + link}, b""
        [run] = sync.ingest_missing_editions()
    assert "outside the configured site" in run.error
    assert other_site.requested_paths == []


def test_listed_link_to_another_site_is_not_requested(sync, link, easa_site):
    with EasaSite() as other_site:
        history = easa_site.format_history().replace(link.encode(), f"{other_site.url}{link}".encode())
        easa_site.responses[HISTORY_PATH] = 200, {}, history
        [run] = sync.ingest_missing_editions()
    assert "outside the configured site" in run.error
    assert other_site.requested_paths == []


def test_unreadable_history_is_recorded_and_is_no_check(sync, easa_site, session, client):
    easa_site.responses[HISTORY_PATH] = 200, {}, CHALLENGE_PAGE
    with pytest.raises(SyncError):
        sync.ingest_missing_editions()
    assert "challenge page" in list_runs(session, 1)[0].error
    assert client.get("/library/status").json()["lastCheckedAt"] is None


def test_status_gives_the_last_check_and_its_failures(sync, link, easa_site, client):
    del easa_site.responses[link]
    sync.ingest_missing_editions()
    status = client.get("/library/status").json()
    assert status["lastCheckedAt"] is not None
    assert status["failedBookCount"] == 1


def test_second_sync_does_not_start_during_the_first(sync, session_factory):
    with try_job_lock(session_factory, "sync"), pytest.raises(SyncError, match="Another sync is running"):
        sync.ingest_missing_editions()


@pytest.mark.parametrize(
    ("checks", "is_due"),
    [
        ([], True),
        ([{"finished_at": NOON}], False),
        ([{"started_at": NOON - timedelta(days=1), "finished_at": NOON - timedelta(days=1)}], True),
        ([{"finished_at": NOON, "failed_book_count": 1}], True),
        ([{"finished_at": None}], True),
        ([{"finished_at": None}] * MAX_CHECKS_PER_DAY, False),
    ],
    ids=["never", "succeeded", "yesterday", "failed", "interrupted", "exhausted"],
)
def test_sync_is_due_until_it_succeeds_that_day(session, checks, is_due):
    session.add_all(LibraryCheck(**{"started_at": NOON} | fields) for fields in checks)
    assert is_sync_due(session, NOON) == is_due
