import pytest
from click.testing import CliRunner

from readback.cli import cli
from readback.ingestion.easa_client import HISTORY_PATH


@pytest.fixture
def run_command(command_environment, session_factory):
    runner = CliRunner(env=command_environment, catch_exceptions=False)
    return lambda *arguments: runner.invoke(cli, list(map(str, arguments)))


def test_ingest_reads_a_directory(run_command, write_book, tmp_path):
    write_book("Feb 2025")
    result = run_command("ingest", tmp_path)
    assert result.exit_code == 0
    assert "Easy Access Rules for Air Operations, Feb 2025: Part-ORO" in result.output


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


def test_unavailable_database_is_named(run_command, command_environment):
    command_environment["DATABASE_URL"] += "_missing"
    assert "check DATABASE_URL" in run_command("migrate").stderr
