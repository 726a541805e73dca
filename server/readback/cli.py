"""The operator's command line."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path

import click
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError

from readback.database import SessionFactory, create_database_engine, create_session_factory, migrate_database
from readback.ingestion.easa_client import EasaClient, EasaSettings
from readback.ingestion.models import IngestionRun
from readback.ingestion.parsing import BookError
from readback.ingestion.revision_files import validate_storage_directory
from readback.ingestion.runs import execute_run, list_runs
from readback.ingestion.service import find_book_paths, ingest_book
from readback.ingestion.sync import LibrarySync, SyncError
from readback.retrieval.commands import index_commands
from readback.retrieval.service import ensure_index
from readback.settings import Settings

DEFAULT_RUN_COUNT = 20
UP_TO_DATE_MESSAGE = "The library has the latest listed editions."


@contextmanager
def explain_errors() -> Iterator[None]:
    """Replace the traceback of a fault that the operator can correct with one message."""
    try:
        yield
    except (BookError, SyncError) as error:
        raise click.ClickException(str(error)) from error
    except OperationalError as error:
        raise click.ClickException(f"PostgreSQL is unavailable; check DATABASE_URL. {error.orig}") from error
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            raise click.ClickException("The database has no schema; run `readback migrate`.") from error
        raise


@click.group()
@click.pass_context
def cli(context: click.Context) -> None:
    """Manage Readback's library. DATABASE_URL and STORAGE_DIR select it."""
    context.with_resource(explain_errors())


cli.add_command(index_commands)


@cli.command("migrate")
def migrate_schema() -> None:
    """Bring the database schema and the search index up to date."""
    settings = Settings.load_or_exit()
    with (
        open_database(settings, is_migration_allowed=True) as session_factory,
        session_factory.begin() as session,
    ):
        validate_storage_directory(session, settings.storage_dir)
        ensure_index(session, settings.storage_dir)
    click.echo("The database and the search index are up to date.")


@cli.command("ingest")
@click.argument("paths", metavar="PATH...", nargs=-1, required=True, type=click.Path(path_type=Path))
def ingest_paths(paths: tuple[Path, ...]) -> None:
    """Ingest Easy Access Rules PDFs, or directories of them. Exits with 1 if any fails."""
    settings = Settings.load_or_exit()
    with open_database(settings, is_migration_allowed=True) as session_factory:
        outcomes = [ingest_path(path, session_factory, settings) for path in find_book_paths(paths)]
    if not all(outcomes):
        sys.exit(1)


@cli.command("sync")
@click.option(
    "--book",
    "book_names",
    multiple=True,
    metavar="NAME",
    help='Only books with these words in their name, such as "Air Operations" or CS-25. Repeatable.',
)
@click.option("--dry-run", "is_dry_run", is_flag=True, help="List the missing editions; download none.")
def sync_library(book_names: tuple[str, ...], is_dry_run: bool) -> None:
    """Ingest what EASA has newly published. Exits with 1 if any book fails."""
    settings = Settings.load_or_exit()
    with open_database(settings, is_migration_allowed=not is_dry_run) as session_factory:
        sync = LibrarySync(session_factory, settings.storage_dir, EasaClient(EasaSettings().easa_url))
        if is_dry_run:
            missing_editions = sync.list_missing_editions(book_names)
            click.echo(
                "\n".join(f"missing    {edition.description}" for edition in missing_editions)
                or UP_TO_DATE_MESSAGE
            )
            return
        runs = sync.ingest_missing_editions(book_names, lambda run: click.echo(format_run(run)))
    if not runs:
        click.echo(UP_TO_DATE_MESSAGE)
    if any(run.status == "failed" for run in runs):
        sys.exit(1)


@cli.command("runs")
@click.option("--limit", default=DEFAULT_RUN_COUNT, show_default=True, type=click.IntRange(min=1))
def print_runs(limit: int) -> None:
    """List recent ingestion runs with their errors, newest first."""
    with open_database(Settings.load_or_exit()) as session_factory, session_factory() as session:
        lines = [
            f"{run.created_at:%Y-%m-%d %H:%M} UTC  {run.source:<7}  {format_run(run)}"
            for run in list_runs(session, limit)
        ]
    click.echo("\n".join(lines) or "No runs yet.")


@contextmanager
def open_database(settings: Settings, *, is_migration_allowed: bool = False) -> Iterator[SessionFactory]:
    engine = create_database_engine(settings.database_url)
    try:
        if is_migration_allowed:
            migrate_database(engine)
        yield create_session_factory(engine)
    finally:
        engine.dispose()


def ingest_path(path: Path, session_factory: SessionFactory, settings: Settings) -> bool:
    """Return whether the book is now in the library."""
    run = IngestionRun(source="command", name=click.format_filename(path, shorten=True))
    with click.progressbar(length=1, label=f"Reading {run.name}", file=sys.stderr) as progress_bar:

        def report_progress(completed_page_count: int, page_count: int) -> None:
            progress_bar.length = page_count
            progress_bar.update(completed_page_count - progress_bar.pos)

        ingest = partial(ingest_book, path, session_factory, settings.storage_dir, report_progress)
        result = execute_run(session_factory, run, ingest)
    click.echo(format_run(run), err=result is None)
    if result is not None and result.is_published:
        click.echo(f"  {result.title}, {result.label}: {', '.join(result.document_codes)}")
    return result is not None


def format_run(run: IngestionRun) -> str:
    return f"{run.status:<9}  {run.name}" + (f": {run.error}" if run.error else "")
