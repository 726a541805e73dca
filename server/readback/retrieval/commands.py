"""The `readback index` commands."""

import click

from readback.database import SessionFactory, create_database_engine, create_session_factory
from readback.retrieval.coverage import measure_coverage
from readback.retrieval.expansion_data import load_expansion_data
from readback.retrieval.service import ensure_index, prune_indexes, rebuild_index
from readback.retrieval.sources import load_current_sections
from readback.settings import Settings


@click.group("index")
def index_commands() -> None:
    """Maintain the search index and its expansion queries."""


@index_commands.command("rebuild")
@click.option("--if-stale", is_flag=True, help="Keep an index of this release's format and search data.")
def run_rebuild(if_stale: bool) -> None:
    """Rebuild the search index from the current revisions."""
    settings = Settings()
    session_factory = _connect_database(settings)
    with session_factory.begin() as session:
        (ensure_index if if_stale else rebuild_index)(session, settings.storage_dir)
    with session_factory.begin() as session:
        prune_indexes(session, settings.storage_dir)
    click.echo("The search index is current.")


@index_commands.command("coverage")
def print_coverage() -> None:
    """List the rules without expansion queries, and the queries whose rule or paragraph is gone."""
    with _connect_database(Settings())() as session:
        gaps = measure_coverage(load_current_sections(session), load_expansion_data().queries)
    for gap in gaps:
        click.echo("\t".join(gap))


def _connect_database(settings: Settings) -> SessionFactory:
    return create_session_factory(create_database_engine(settings.database_url))
