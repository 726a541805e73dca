import errno
import shutil
import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from sqlalchemy import delete, select, text

from readback.ingestion import publishing, revision_files, service
from readback.ingestion.parsing import BookError
from readback.library.files import get_revision_path
from readback.library.models import Category, Document, Edition, Revision, Section
from readback.updates.models import Comparison
from tests.books import build_parsed_section, build_part
from tests.concurrency import start_blocked_call

REQUEST_TIMEOUT_SECONDS = 20
FUEL_TEXT = "The operator should record the fuel on board before each flight and keep that record for a year."


def list_stored_files(settings):
    return {path for path in settings.storage_dir.rglob("*") if path.is_file()}


def delete_library(session):
    for model in (Section, Revision, Document, Edition):
        session.execute(delete(model))
    session.commit()


def list_comparisons(session):
    return {
        (comparison.previous_revision.label, comparison.revision.label): [
            change.section.ref for change in comparison.changes
        ]
        for comparison in session.scalars(select(Comparison))
    }


def build_numbered_part(section_count):
    return build_part(*(build_parsed_section(f"A.{number}") for number in range(1, section_count + 1)))


def test_each_part_becomes_a_document_with_its_own_file(publish_edition, find_document, settings):
    result = publish_edition("Feb 2025", build_part(code="Part-ARO"), build_part())
    assert result.document_codes == ["Part-ARO", "Part-ORO"]
    for revision in (find_document(code).current_revision for code in result.document_codes):
        assert get_revision_path(settings.storage_dir, revision.id).stat().st_size == revision.file_size


def test_newer_edition_becomes_current(publish_edition, find_document):
    publish_edition("Feb 2025")
    publish_edition("Mar 2026", build_part(title="New title"))
    document = find_document()
    assert (document.current_revision.label, document.title) == ("Mar 2026", "New title")


def test_older_edition_does_not_become_current(publish_edition, find_document):
    publish_edition("Mar 2026", build_part(title="New title"))
    publish_edition("Feb 2025")
    document = find_document()
    assert (document.current_revision.label, document.title) == ("Mar 2026", "New title")


@pytest.mark.parametrize("field", ["amendment_number", "issue_number"])
def test_number_outranks_the_month(publish_edition, find_document, field):
    publish_edition("Jan 2023", **{field: 27})
    publish_edition("Feb 2023", **{field: 17})
    assert find_document().current_revision.label == "Jan 2023"


def test_current_revision_is_decided_per_document(publish_edition, find_document):
    publish_edition("Aug 2020", build_part(code="Part-FCL"), build_part(code="Part-MED"))
    publish_edition("Nov 2025", build_part(code="Part-FCL"))
    publish_edition("Jan 2023", build_part(code="Part-FCL"), build_part(code="Part-MED"))
    assert find_document("Part-FCL").current_revision.label == "Nov 2025"
    assert find_document("Part-MED").current_revision.label == "Jan 2023"


def test_same_bytes_change_nothing(write_book, ingest_path, settings):
    path = write_book("Feb 2025")
    ingest_path(path)
    stored_files = list_stored_files(settings)
    assert not ingest_path(path).is_published
    assert list_stored_files(settings) == stored_files


def test_same_bytes_restore_a_lost_storage_directory(
    write_book, ingest_path, find_document, settings, client
):
    path = write_book("Feb 2025")
    ingest_path(path)
    shutil.rmtree(settings.storage_dir)
    ingest_path(path)
    assert client.get(find_document().current_revision.file_url).content.startswith(b"%PDF-")
    assert client.get("/search", params={"q": "operator"}).json()


def test_same_label_with_other_bytes_is_a_new_revision(publish_edition, find_document):
    publish_edition("Feb 2025")
    publish_edition("Feb 2025")
    assert find_document().current_revision.summary == "No rule text changed."


@pytest.mark.parametrize("arrival_order", [(0, 1, 2), (2, 1, 0), (0, 2, 1), (2, 0, 1)])
def test_comparisons_and_keys_do_not_depend_on_arrival_order(publish_edition, session, arrival_order):
    labels = ["Jan 2024", "Jan 2025", "Jan 2026"]
    for index in arrival_order:
        publish_edition(labels[index], build_numbered_part(index + 1))
    assert list_comparisons(session) == {("Jan 2024", "Jan 2025"): ["A.2"], ("Jan 2025", "Jan 2026"): ["A.3"]}
    assert len(session.execute(select(Section.ref, Section.section_key).distinct()).all()) == len(labels)


def test_section_key_follows_renumbered_guidance(publish_edition, session):
    publish_edition("Feb 2025", build_part(build_parsed_section("GM1 A.1", FUEL_TEXT)))
    old_key = session.scalar(select(Section.section_key))
    publish_edition(
        "Mar 2026", build_part(build_parsed_section("GM1 A.1"), build_parsed_section("GM2 A.1", FUEL_TEXT))
    )
    new_sections = select(Section.ref).join(Revision).where(Revision.label == "Mar 2026")
    assert session.scalars(new_sections.where(Section.section_key == old_key)).all() == ["GM2 A.1"]


def test_new_part_joins_the_category_of_its_book(publish_edition, session):
    publish_edition("Feb 2025")
    publish_edition("Mar 2026", build_part(code="Part-IAM"), build_part(), category_name="Operations")
    assert session.scalars(select(Category.name)).all() == ["Air Operations"]


def test_extended_domain_name_is_the_same_category(publish_edition, session):
    publish_edition("Feb 2025", category_name="Initial Airworthiness")
    publish_edition(
        "Feb 2025", build_part(code="CS-E"), category_name="Initial Airworthiness and Environment"
    )
    assert session.scalars(select(Category.name)).all() == ["Initial Airworthiness"]


@pytest.mark.parametrize(
    ("parts", "fields", "expected_message"),
    [
        ([build_part(code="Part-X"), build_part(regulation="1/2030")], {}, "belongs to regulation 965/2012"),
        ([build_part(), build_part()], {}, "2 Parts of this book have the code Part-ORO"),
        ([], {"is_sample": True}, "the library holds real books"),
    ],
)
def test_conflicting_book_is_refused_whole(publish_edition, session, parts, fields, expected_message):
    publish_edition("Feb 2025")
    with pytest.raises(BookError, match=expected_message):
        publish_edition("Mar 2026", *parts, **fields)
    assert session.scalars(select(Edition.label)).all() == ["Feb 2025"]


def test_real_book_is_refused_by_a_sample_library(publish_edition):
    publish_edition("Feb 2025", is_sample=True)
    with pytest.raises(BookError, match="the library holds sample books"):
        publish_edition("Mar 2026")


def test_oversized_file_is_refused(publish_edition, monkeypatch):
    monkeypatch.setattr(service, "MAX_BOOK_BYTES", 10)
    with pytest.raises(BookError, match="exceeds the limit"):
        publish_edition("Feb 2025")


@pytest.mark.parametrize(
    ("module", "function_name"), [(revision_files, "write_part_files"), (publishing, "rebuild_index")]
)
def test_full_disk_changes_nothing_and_a_retry_succeeds(
    publish_edition, write_book, ingest_path, find_document, settings, monkeypatch, module, function_name
):
    publish_edition("Feb 2025")
    stored_files = list_stored_files(settings)
    path = write_book("Mar 2026")
    write_files = getattr(module, function_name)

    def write_files_and_fail(*arguments):
        write_files(*arguments)
        raise OSError(errno.ENOSPC, "No space left on device")

    with monkeypatch.context() as patch:
        patch.setattr(module, function_name, write_files_and_fail)
        with pytest.raises(OSError, match="No space left"):
            ingest_path(path)

    assert find_document().current_revision.label == "Feb 2025"
    assert list_stored_files(settings) == stored_files
    assert ingest_path(path).is_published


@pytest.fixture
def ingest_concurrently(write_book, ingest_path, monkeypatch):
    """Return a function that ingests two paths, both of which finish parsing before either publishes."""
    barrier = threading.Barrier(2)
    parse_book = service.parse_book

    def parse_book_and_wait(*arguments):
        book = parse_book(*arguments)
        barrier.wait(timeout=60)
        return book

    def ingest_paths(*paths):
        with ThreadPoolExecutor() as executor:
            return list(executor.map(ingest_path, paths))

    monkeypatch.setattr(service, "parse_book", parse_book_and_wait)
    return ingest_paths


def test_two_workers_publish_one_book_once(write_book, ingest_concurrently):
    path = write_book("Feb 2025")
    assert sorted(result.is_published for result in ingest_concurrently(path, path)) == [False, True]


def test_two_workers_keep_each_others_book_searchable(write_book, ingest_concurrently, client):
    codes = {"Part-ARO", "Part-ORO"}
    ingest_concurrently(
        *(
            write_book(
                "Feb 2025", build_part(build_parsed_section(f"{code[-3:]}.GEN.105", FUEL_TEXT), code=code)
            )
            for code in codes
        )
    )
    assert {hit["documentCode"] for hit in client.get("/search", params={"q": "fuel"}).json()} == codes


def test_user_can_write_while_a_new_edition_is_being_indexed(publish_edition, find_document, client, session):
    publish_edition("Feb 2025")
    document = find_document()
    session.execute(text("LOCK TABLE index_pointer IN EXCLUSIVE MODE"))

    with ThreadPoolExecutor(1) as executor, start_blocked_call(session, lambda: publish_edition("Mar 2026")):
        follow = executor.submit(client.put, f"/follows/{document.id}")
        assert follow.result(timeout=REQUEST_TIMEOUT_SECONDS).status_code == 204


def test_new_book_is_refused_for_a_storage_directory_without_the_library(
    publish_edition, write_book, session_factory, tmp_path
):
    publish_edition("Feb 2025")
    with pytest.raises(BookError, match="STORAGE_DIR"):
        service.ingest_book(write_book("Mar 2026"), session_factory, tmp_path / "other")


def test_book_gets_the_same_ids_when_it_is_ingested_again_after_a_restore(write_book, ingest_path, session):
    path = write_book("Feb 2025")
    id_statement = select(Revision.document_id, Revision.id, Section.id, Section.section_key).join(Section)
    ingest_path(path)
    expected_ids = session.execute(id_statement).all()
    delete_library(session)
    ingest_path(path)
    assert session.execute(id_statement).all() == expected_ids


def test_failed_ingestion_keeps_the_file_of_a_later_backup(
    write_book, ingest_path, session, settings, monkeypatch
):
    path = write_book("Feb 2025")
    ingest_path(path)
    expected_files = list_stored_files(settings)
    delete_library(session)
    monkeypatch.setattr(publishing, "rebuild_index", Mock(side_effect=OSError("Disk full")))
    with pytest.raises(OSError, match="Disk full"):
        ingest_path(path)
    assert list_stored_files(settings) == expected_files
