import gc
import shutil

import pytest
from sqlalchemy import update

from readback.retrieval import service
from readback.retrieval.models import IndexPointer
from readback.retrieval.service import IndexProvider, ensure_index, prune_indexes, rebuild_index
from tests.factories import create_document, create_revision, create_section
from tests.retrieval.libraries import search_refs


@pytest.fixture
def document(session, tmp_path):
    document = create_document(session)
    create_section(session, document.current_revision, "ORO.FTL.235", "Rest lasts 12 hours.")
    rebuild_index(session, tmp_path)
    session.commit()
    return document


@pytest.fixture
def provider(tmp_path):
    return IndexProvider(tmp_path)


@pytest.fixture
def publish_revision(session, document, tmp_path):
    def publish_next_revision():
        create_section(session, create_revision(session, document), "ORO.FTL.240", "Rest includes a meal.")
        rebuild_index(session, tmp_path)
        session.commit()
        prune_indexes(session, tmp_path)
        session.commit()

    return publish_next_revision


def test_there_is_no_index_before_the_first_build(session, provider):
    assert provider.get_index(session) is None


def test_index_is_mapped_once(session, document, provider):
    assert provider.get_index(session) is provider.get_index(session) is not None


def test_provider_switches_to_the_current_revision(session, provider, publish_revision):
    provider.get_index(session)
    publish_revision()
    assert search_refs(provider.get_index(session), "rest") == ["ORO.FTL.240"]


def test_running_search_keeps_its_index_after_it_is_pruned(session, provider, publish_revision):
    index = provider.get_index(session)
    publish_revision()
    assert search_refs(index, "rest") == ["ORO.FTL.235"]


def test_index_pruned_between_pointer_and_file_gives_the_next(
    session_factory, provider, publish_revision, monkeypatch
):
    def publish_then_read(directory):
        monkeypatch.undo()
        publish_revision()
        return service.read_index(directory)

    monkeypatch.setattr(service, "read_index", publish_then_read)
    with session_factory() as reader:
        assert search_refs(provider.get_index(reader), "rest") == ["ORO.FTL.240"]


def test_uncommitted_index_is_invisible_to_other_sessions(
    session, session_factory, document, provider, tmp_path
):
    published = provider.get_index(session)
    rebuild_index(session, tmp_path)
    with session_factory() as reader:
        assert provider.get_index(reader) is published


def test_pruning_deletes_an_index_that_was_rolled_back(session, document, tmp_path):
    directories = list(tmp_path.glob("*/*"))
    rebuild_index(session, tmp_path)
    session.rollback()
    prune_indexes(session, tmp_path)
    assert list(tmp_path.glob("*/*")) == directories


def test_current_index_is_not_rebuilt(session, document, tmp_path):
    assert not ensure_index(session, tmp_path)


@pytest.mark.parametrize("change", [{"format_version": 0}, {"data_hash": "other"}])
def test_index_of_another_release_is_rebuilt(session, document, tmp_path, change):
    session.execute(update(IndexPointer).values(change))
    assert ensure_index(session, tmp_path)


def test_index_of_another_format_is_not_read(session, document, provider):
    session.execute(update(IndexPointer).values(format_version=0))
    assert provider.get_index(session) is None


def test_index_whose_files_are_lost_is_rebuilt(session, document, provider, tmp_path):
    shutil.rmtree(tmp_path / service.INDEX_DIRECTORY_NAME)
    ensure_index(session, tmp_path)
    assert search_refs(provider.get_index(session), "rest") == ["ORO.FTL.235"]


def test_garbage_collector_is_enabled_after_a_failed_build(session, tmp_path, monkeypatch):
    def raise_memory_error(sections, data):
        raise MemoryError

    monkeypatch.setattr(service, "build_index", raise_memory_error)
    with pytest.raises(MemoryError):
        rebuild_index(session, tmp_path)
    assert gc.isenabled()
