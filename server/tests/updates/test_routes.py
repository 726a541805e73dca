import csv
import io
import uuid

import pytest

from readback.updates.export import MAX_CELL_LENGTH, TRUNCATION_NOTICE, format_cell
from tests.books import build_parsed_section, build_part

GENERAL = "SUBPART GEN: GENERAL REQUIREMENTS"
FLIGHT_CREW = "SUBPART FC: FLIGHT CREW"
LONG_TEXT = " ".join(f"word{index}" for index in range(300))


@pytest.fixture
def revision(client, publish_edition, find_document):
    """The second revision of Part-ORO, published after `client` joined."""
    old_sections = [
        build_parsed_section("ORO.GEN.150", "Reply within 30 days.", path=[GENERAL, "SECTION 1"]),
        build_parsed_section("ORO.GEN.160", "Report occurrences.", path=[GENERAL], page=3),
    ]
    new_sections = [
        build_parsed_section(
            "ORO.GEN.150", "Reply within 20 days.", path=[GENERAL], source_act="Act 7", page=2
        ),
        build_parsed_section("GM1 ORO.FC.100", LONG_TEXT, path=[FLIGHT_CREW]),
    ]
    publish_edition("Feb 2025", build_part(code="Part-ARO"), build_part(*old_sections))
    publish_edition("Mar 2026", build_part(code="Part-ARO"), build_part(*new_sections))
    return find_document().current_revision


def list_refs(client, revision, **parameters):
    changes = client.get(f"/revisions/{revision.id}/changes", params=parameters).json()
    return [change["sectionRef"] for change in changes]


def list_codes(client, **parameters):
    return [update["documentCode"] for update in client.get("/updates", params=parameters).json()]


def test_update_has_both_revisions_and_the_counts(client, revision):
    update = client.get("/updates").json()[0]
    assert update["revision"] == {"id": str(revision.id), "label": "Mar 2026", "publishedAt": "2026-03-01"}
    assert update["previousRevision"]["publishedAt"] == "2025-02-01"
    assert (update["addedCount"], update["changedCount"], update["removedCount"]) == (1, 1, 1)
    assert update["summary"].startswith("1 section added, 1 changed and 1 removed")


def test_updates_list_the_newest_book_first_and_unchanged_documents_last(client, revision, publish_edition):
    publish_edition("Apr 2026", build_part(code="Part-ARO"))
    assert list_codes(client) == ["Part-ARO", "Part-ORO", "Part-ARO"]


def test_updates_are_paged(client, revision):
    assert list_codes(client, limit=1, offset=1) == ["Part-ARO"]


def test_followed_filter_uses_only_the_callers_follows(client, revision, create_follower):
    create_follower("Part-ARO")
    client.put(f"/follows/{revision.document_id}")
    assert list_codes(client, followed=True) == ["Part-ORO"]


def test_updates_from_before_joining_are_listed_only_on_request(revision, create_client):
    new_client = create_client()
    assert list_codes(new_client) == []
    assert list_codes(new_client, includeEarlier=True) == ["Part-ORO", "Part-ARO"]


def test_change_has_its_section_page_and_diff(client, revision):
    change = client.get(f"/revisions/{revision.id}/changes").json()[0]
    assert (change["changeType"], change["sectionTitle"], change["page"]) == ("changed", "Findings", 2)
    assert [tuple(segment.values()) for segment in change["diff"]] == [
        ("equal", "Reply within "),
        ("removed", "30 "),
        ("added", "20 "),
        ("equal", "days."),
    ]


def test_removed_section_points_into_the_previous_revision(client, revision):
    previous_revision = client.get("/updates").json()[0]["previousRevision"]
    change = client.get(f"/revisions/{revision.id}/changes").json()[1]
    assert (change["changeType"], change["revisionId"], change["page"]) == (
        "removed",
        previous_revision["id"],
        3,
    )


@pytest.mark.parametrize(
    ("parameters", "expected_refs"),
    [
        ({"binding": True}, ["ORO.GEN.150", "ORO.GEN.160"]),
        ({"subpart": FLIGHT_CREW}, ["GM1 ORO.FC.100"]),
        ({"limit": 1, "offset": 1}, ["ORO.GEN.160"]),
    ],
)
def test_changes_are_filtered_and_paged(client, revision, parameters, expected_refs):
    assert list_refs(client, revision, **parameters) == expected_refs


def test_changes_are_filtered_by_section_keys(client, revision):
    keys = client.get(f"/revisions/{revision.id}/comparison").json()["sectionKeys"]
    assert list_refs(client, revision, sectionKey=keys[1:]) == ["ORO.GEN.160", "GM1 ORO.FC.100"]


def test_comparison_counts_each_filter(client, revision):
    comparison = client.get(f"/revisions/{revision.id}/comparison").json()
    assert comparison["bindingCount"] == 2
    assert comparison["subparts"] == [
        {"title": GENERAL, "changeCount": 2},
        {"title": FLIGHT_CREW, "changeCount": 1},
    ]


def test_long_diff_is_truncated_in_the_list_and_complete_on_request(client, revision):
    listed = client.get(f"/revisions/{revision.id}/changes").json()[2]
    assert listed["isDiffTruncated"]
    assert client.get(f"/changes/{listed['id']}").json()["diff"] == [{"type": "added", "text": LONG_TEXT}]


def test_first_revision_has_no_changes(client, publish_edition, find_document):
    publish_edition("Feb 2025")
    revision = find_document().current_revision
    assert list_refs(client, revision) == []
    assert client.get(f"/revisions/{revision.id}/comparison").json()["code"] == "no_earlier_revision"


@pytest.mark.parametrize("path", ["/updates", "/revisions/{}/changes"])
def test_query_count_does_not_depend_on_the_row_count(client, revision, record_queries, path):
    with record_queries() as one_row_statements:
        client.get(path.format(revision.id), params={"limit": 1})
    with record_queries() as all_row_statements:
        client.get(path.format(revision.id))
    assert len(all_row_statements) == len(one_row_statements)


@pytest.mark.parametrize(
    "path", ["/revisions/{}/changes", "/revisions/{}/changes.csv", "/revisions/{}/comparison", "/changes/{}"]
)
def test_unknown_id_returns_404(client, path):
    assert client.get(path.format(uuid.uuid4())).status_code == 404


@pytest.mark.parametrize("parameters", [{"subpart": "a\0b"}, {"sectionKey": "1"}, {"limit": 101}])
def test_malformed_filter_returns_422(client, revision, parameters):
    assert client.get(f"/revisions/{revision.id}/changes", params=parameters).status_code == 422


def test_updates_require_a_session(anonymous_client):
    assert anonymous_client.get("/updates").status_code == 401


def test_export_has_one_row_per_filtered_change(client, revision):
    response = client.get(f"/revisions/{revision.id}/changes.csv", params={"binding": True})
    _, changed_row, removed_row = csv.reader(io.StringIO(response.content.decode("utf-8-sig")))
    assert changed_row[:5] == [
        "ORO.GEN.150",
        "changed",
        "Reply within 30 days.",
        "Reply within 20 days.",
        "Act 7",
    ]
    assert removed_row[:4] == ["ORO.GEN.160", "removed", "ORO.GEN.160 Findings\nReport occurrences.", ""]


def test_export_escapes_formulas_in_every_column(client, publish_edition, find_document):
    publish_edition("Feb 2025")
    section = build_parsed_section("=1+1", "@SUM(1)", title="+1", source_act="-1", path=["=2"])
    publish_edition("Mar 2026", build_part(section))
    response = client.get(f"/revisions/{find_document().current_revision_id}/changes.csv")
    cells = [cell for row in csv.reader(io.StringIO(response.text)) for cell in row]
    assert "'=1+1" in cells
    assert not any(cell.startswith(tuple("=+-@")) for cell in cells)


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        (" =1+1", "' =1+1"),
        ("\ttext", "'\ttext"),
        ("＝1", "'＝1"),
        ("text;=1+1", "text;'=1+1"),
        ("text\n=1+1", "text\n'=1+1"),
        ("a = b; take-off", "a = b; take-off"),
    ],
)
def test_cell_is_escaped_only_where_a_formula_could_start(text, expected_cell):
    assert format_cell(text) == expected_cell


def test_oversized_cell_says_that_it_was_cut():
    assert format_cell("a" * 2 * MAX_CELL_LENGTH) == "a" * MAX_CELL_LENGTH + TRUNCATION_NOTICE
