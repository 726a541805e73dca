from unittest.mock import Mock

import pytest
from click.testing import CliRunner

from readback.cli import cli
from readback.ingestion import service
from readback.ingestion.easa_client import HISTORY_PATH
from readback.ingestion.runs import INTERRUPTION_ERROR


@pytest.fixture
def run_command(command_environment, session_factory):
    runner = CliRunner(env=command_environment, catch_exceptions=False)
    return lambda *arguments: runner.invoke(cli, list(map(str, arguments)))


def test_ingest_reads_a_directory(run_command, write_book, tmp_path):
    write_book("Feb 2025")
    result = run_command("ingest", tmp_path)
    assert result.exit_code == 0
    assert "Easy Access Rules for Air Operations, Feb 2025: Part-ORO" in result.output


def test_hidden_file_in_a_directory_is_skipped(run_command, write_book, tmp_path):
    path = write_book("Feb 2025")
    # macOS writes such a metadata file beside each file on a USB drive or in an archive.
    path.with_name(f"._{path.name}").touch()
    assert run_command("ingest", tmp_path).exit_code == 0


def test_bad_file_fails_the_command_but_not_the_other_files(run_command, write_book, tmp_path, find_document):
    result = run_command("ingest", tmp_path / "missing.pdf", write_book("Feb 2025"))
    assert result.exit_code == 1
    assert "missing.pdf: The file does not exist." in result.stderr
    assert find_document() is not None


def test_directory_without_a_pdf_is_reported(run_command, tmp_path):
    assert "holds no PDF" in run_command("ingest", tmp_path).stderr


def test_runs_lists_errors(run_command, tmp_path):
    run_command("ingest", tmp_path / "missing.pdf")
    assert "failed     missing.pdf: The file does not exist." in run_command("runs").stdout


def test_dry_run_lists_the_edition_without_downloading_it(run_command, easa_site):
    easa_site.add_edition(b"%PDF-1.7")
    assert "Air Operations, Revision from September 2025" in run_command("sync", "--dry-run").stdout
    assert easa_site.requested_paths == [HISTORY_PATH]


def test_sync_publishes_a_named_book(run_command, easa_site, write_book):
    easa_site.add_edition(write_book("Sep 2025"))
    result = run_command("sync", "--book", "air operations")
    assert (result.exit_code, result.stdout.split()[0]) == (0, "published")


def test_sync_fails_when_a_book_fails(run_command, easa_site):
    easa_site.add_edition(b"%PDF-1.7 damaged")
    assert run_command("sync").exit_code == 1


@pytest.mark.parametrize("arguments", [["sync"], ["sync", "--dry-run"]])
def test_sync_says_when_no_edition_is_missing(run_command, easa_site, write_book, arguments):
    easa_site.add_edition(write_book("Sep 2025"))
    run_command("sync")
    assert run_command(*arguments).stdout == "The library has the latest listed editions.\n"


@pytest.mark.parametrize("arguments", [["migrate"], ["index", "rebuild"]])
def test_unavailable_database_is_named(run_command, command_environment, arguments):
    command_environment["DATABASE_URL"] += "_missing"
    assert "check DATABASE_URL" in run_command(*arguments).stderr


def test_malformed_database_url_is_named(run_command, command_environment):
    command_environment["DATABASE_URL"] = "readback"
    assert "DATABASE_URL: " in run_command("migrate").output


def test_migrate_refuses_a_storage_directory_without_the_library(
    run_command, command_environment, publish_edition, tmp_path
):
    publish_edition("Feb 2025")
    command_environment["STORAGE_DIR"] = str(tmp_path / "other")
    assert "holds none of the library's PDFs" in run_command("migrate").stderr


def test_interrupted_ingestion_is_not_left_running(run_command, write_book, monkeypatch):
    monkeypatch.setattr(service, "parse_book", Mock(side_effect=KeyboardInterrupt))
    run_command("ingest", write_book("Feb 2025"))
    assert INTERRUPTION_ERROR in run_command("runs").stdout
