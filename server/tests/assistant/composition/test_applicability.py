from datetime import date

from tests.assistant.composition.builders import (
    build_bracket_line,
    build_passage,
    list_collapsed_indexes,
    list_shown_indexes,
    parse_blocks,
)

FUTURE_DAY = date(2028, 3, 27)


def build_versions(last_day, first_day):
    return [
        *parse_blocks("(a) The contract is written.", applicable_until=last_day),
        build_bracket_line(f"[applicable until {last_day}]", applicable_until=last_day),
        *parse_blocks("(a) The contract is signed.", applicable_from=first_day),
        build_bracket_line(f"[applicable from {first_day}]", applicable_from=first_day),
    ]


PENDING_CHANGE = build_versions(date(2028, 3, 26), FUTURE_DAY)
PAST_CHANGE = build_versions(date(2026, 2, 21), date(2026, 2, 22))


def test_text_in_force_is_shown_with_its_end_date(quote):
    citation = quote("contract", PENDING_CHANGE)

    assert (list_shown_indexes(citation), citation.applicable_from) == ([0, 1], None)


def test_future_version_is_collapsed_with_its_date(quote):
    citation = quote("contract", PENDING_CHANGE)

    assert list_collapsed_indexes(citation) == [2, 3]
    assert citation.blocks[2].applicable_from == FUTURE_DAY


def test_future_version_never_stands_in_for_text_in_force(quote):
    citation = quote("signed contract", PENDING_CHANGE, 2)

    assert citation.block_index == 0


def test_expired_text_and_past_bracket_lines_are_left_out(quote):
    citation = quote("contract", PAST_CHANGE, 2)

    assert [block.text for block in citation.blocks] == ["The contract is signed."]


def test_section_that_has_expired_is_not_quoted(add_section, compose):
    section = add_section(PAST_CHANGE[:2])

    assert compose("contract", build_passage(section)).citations == []


def test_section_that_applies_only_later_carries_its_date(quote):
    assert quote("contract", PENDING_CHANGE[2:]).applicable_from == FUTURE_DAY


def test_bracket_line_of_unknown_reach_is_kept(quote):
    blocks = [build_bracket_line("[Applicable from 22 February 2026]"), *parse_blocks("Tasks are allocated.")]

    assert list_shown_indexes(quote("tasks", blocks, 0, 2)) == [0, 1]
