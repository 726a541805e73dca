from datetime import date

import pytest

from readback.library.blocks import Block
from readback.updates.changes import compute_changes
from readback.updates.comparisons import summarize_changes
from readback.updates.diff import DiffSegment, truncate_segments
from tests.books import build_section

DATE_LINE = Block(
    kind="applicability",
    text="[applicable from 1 May 2025 – Regulation (EU) 2024/1111]",
    page=1,
    applicable_from=date(2025, 5, 1),
)
FUEL_TEXT = "The operator should record the fuel on board before each flight and keep that record for a year."
CREW_TEXT = "Cabin crew should brief passengers seated beside an emergency exit about how it is opened."


def list_changes(old_sections, new_sections):
    return [
        (change.change_type, change.section.ref) for change in compute_changes(old_sections, new_sections)
    ]


def compute_change(old_content, new_content):
    [change] = compute_changes([build_section("A.1", *old_content)], [build_section("A.1", *new_content)])
    return change


def list_edits(segments):
    return [(segment.type, segment.text.strip()) for segment in segments if segment.type != "equal"]


def build_table(*rows, **fields):
    return Block(kind="table", rows=list(rows), page=1, **fields)


def test_changes_are_listed_in_reading_order():
    old = [build_section("A.1", "Old text."), build_section("A.2", FUEL_TEXT), build_section("A.4")]
    new = [build_section("A.1", "New text."), build_section("A.3", CREW_TEXT), build_section("A.4")]
    assert list_changes(old, new) == [("changed", "A.1"), ("removed", "A.2"), ("added", "A.3")]


@pytest.mark.parametrize(
    ("old_content", "new_content"),
    [
        (["before take-off"], ["before take- off"]),
        (["before take-off"], ["before takeoff"]),
        (["main\u00adtenance"], ["maintenance"]),
        (["summarisesthe rules"], ["summarises  the\u00a0rules"]),
        (["the ‘operator’s’ \ufb02ight"], ["the 'operator's' flight"]),
        (["5 700 kg, 10–15 %"], ["5700 kg, 10 - 15%"]),
        (["The operator shall report."], ["The operator", Block(text="shall report.", page=2)]),
        ([build_table(["a"], ["b"])], [build_table(["a"], ["b"], page_breaks=[1])]),
    ],
)
def test_typesetting_is_not_a_change(old_content, new_content):
    assert list_changes([build_section("A.1", *old_content)], [build_section("A.1", *new_content)]) == []


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [("5", "-5"), ("1-5", "15"), ("1.5", "15"), ("shall", "should"), ("mW", "MW"), ("<", "≤")],
)
def test_small_edit_is_a_change(old_text, new_text):
    change = compute_change([f"limit {old_text} applies"], [f"limit {new_text} applies"])
    assert list_edits(change.diff) == [("removed", old_text), ("added", new_text)]


def test_hyphenation_is_not_marked_beside_a_real_edit():
    change = compute_change(["At take-off wait for 2 minutes."], ["At take- off wait for 3 minutes."])
    assert list_edits(change.diff) == [("removed", "2"), ("added", "3")]


def test_table_cell_edit_is_marked_and_gives_its_row():
    change = compute_change(
        [build_table(["Start", "FDP"], ["06:00", "13:00"])],
        [build_table(["Start", "FDP"], ["06:00", "12:30"])],
    )
    assert list_edits(change.diff) == [("removed", "13:00"), ("added", "12:30")]
    assert (change.old_text, change.new_text) == ("06:00 | 13:00", "06:00 | 12:30")


def test_mark_moved_to_another_column_is_a_change():
    change = compute_change([build_table(["Stall", "X", ""])], [build_table(["Stall", "", "X"])])
    assert change.change_type == "changed"


def test_rewritten_phrase_is_one_edit():
    change = compute_change(
        ["Keep all paper copies of every signed release for years."],
        ["Keep an electronic archive of completed work orders for years."],
    )
    assert [segment.type for segment in change.diff] == ["equal", "removed", "added", "equal"]


def test_distant_unchanged_text_is_omitted():
    change = compute_change([FUEL_TEXT, "Wait 2 days.", CREW_TEXT], [FUEL_TEXT, "Wait 3 days.", CREW_TEXT])
    assert "".join(segment.text for segment in change.diff) == (
        "… and keep that record for a year.\n"
        "Wait 2 3 days.\n"
        "Cabin crew should brief passengers seated beside …"
    )


def test_retitled_section_is_changed():
    [change] = compute_changes(
        [build_section(title="Use of aircraft")], [build_section(title="Use of balloons")]
    )
    assert change.change_type == "changed"
    assert list_edits(change.title_diff) == [("removed", "aircraft"), ("added", "balloons")]
    assert change.diff == []


def test_renumbered_guidance_follows_its_text():
    old = [build_section("GM1 A.1", FUEL_TEXT)]
    new = [build_section("GM1 A.1", CREW_TEXT), build_section("GM2 A.1", FUEL_TEXT)]
    assert list_changes(old, new) == [("added", "GM1 A.1"), ("changed", "GM2 A.1")]


def test_rule_keeps_its_reference_when_its_text_moves():
    old = [build_section("A.1", FUEL_TEXT)]
    new = [build_section("A.1", CREW_TEXT), build_section("A.2", FUEL_TEXT)]
    assert list_changes(old, new) == [("changed", "A.1"), ("added", "A.2")]


def test_short_identical_texts_under_other_references_are_not_paired():
    changes = list_changes([build_section("A.1", "Reserved")], [build_section("B.7", "Reserved")])
    assert changes == [("removed", "A.1"), ("added", "B.7")]


def test_different_texts_under_one_reference_are_compared_separately():
    old = [build_section("GM1 A.1", FUEL_TEXT), build_section("GM1 A.1", CREW_TEXT)]
    [change] = compute_changes(old, [build_section("GM1 A.1", f"{CREW_TEXT} Always."), old[0]])
    assert list_edits(change.diff) == [("added", "Always.")]


@pytest.mark.parametrize(
    ("old_texts", "new_texts", "expected_types"),
    [
        (["Old.", "Old."], ["New.", "New."], ["changed"]),
        (["Old."], ["New.", "New."], ["changed"]),
        (["Old.", "Old."], ["New."], ["changed"]),
        (["Old."], ["Old.", "Old."], []),
        (["Old.", "Old."], ["Old."], []),
        ([], ["New.", "New."], ["added"]),
        (["Old.", "Old."], [], ["removed"]),
    ],
)
def test_reprints_count_once(old_texts, new_texts, expected_types):
    old, new = ([build_section("GM1 A.1", text) for text in texts] for texts in (old_texts, new_texts))
    assert [change.change_type for change in compute_changes(old, new)] == expected_types


def test_change_describes_the_paragraph_that_differs():
    future_date = date(2028, 3, 27)
    unchanged = Block(text=FUEL_TEXT, page=1, applicable_from=date(2020, 1, 1), source_act="Regulation 1")
    added = Block(
        marker="(d)", text="Inform them.", page=2, applicable_from=future_date, source_act="Regulation 2"
    )
    change = compute_change([unchanged], [unchanged, added])
    assert (change.change_page, change.applicable_from, change.source_act) == (2, future_date, "Regulation 2")


def test_dropped_date_line_gives_the_change_its_date():
    assert compute_change([FUEL_TEXT, DATE_LINE], [FUEL_TEXT]).applicable_from == DATE_LINE.applicable_from


def test_text_that_came_into_force_is_compared_with_the_text_that_it_replaces():
    expiring = Block(text="Rest for 10 hours.", page=1, applicable_until=date(2025, 4, 30))
    future = Block(text="Rest for 12 hours.", page=1, applicable_from=DATE_LINE.applicable_from)
    change = compute_change([expiring, future], [future.text])
    assert list_edits(change.diff) == [("removed", "10"), ("added", "12")]
    assert change.applicable_from == future.applicable_from


def test_truncated_segment_keeps_its_line_break():
    segments = truncate_segments([DiffSegment(type="removed", text=f"{FUEL_TEXT}\n")], max_length=40)
    assert segments[0].text.endswith("…\n")


def test_summary_sets_dropped_date_lines_apart():
    old = [build_section("A.1", FUEL_TEXT, DATE_LINE), build_section("A.2", "Old text.")]
    new = [build_section("A.1", FUEL_TEXT), build_section("A.2", "New text.")]
    assert summarize_changes(compute_changes(old, new)) == (
        "2 sections changed, including A.2 Findings. "
        "In 1 of them, only an “applicable from” line was dropped."
    )


def test_summary_says_when_only_date_lines_were_dropped():
    changes = compute_changes([build_section("A.1", FUEL_TEXT, DATE_LINE)], [build_section("A.1", FUEL_TEXT)])
    assert (
        summarize_changes(changes)
        == "1 section changed: A.1 Findings. Only “applicable from” lines were dropped."
    )


def test_summary_names_the_counts_and_prefers_binding_rules():
    old = [build_section("A.1", "Old text.")]
    new = [
        build_section("GM1 A.1", FUEL_TEXT),
        build_section("A.1", "New text."),
        build_section("A.2", title="Fuel"),
    ]
    assert summarize_changes(compute_changes(old, new)) == (
        "2 sections added and 1 changed, including A.1 Findings and A.2 Fuel."
    )


def test_summary_says_when_nothing_changed():
    assert summarize_changes([]) == "No rule text changed."
