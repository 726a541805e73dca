"""Stores the comparison of two revisions and its summary."""

import re
from collections import Counter
from collections.abc import Sequence
from textwrap import shorten

from sqlalchemy import delete
from sqlalchemy.orm import Session

from readback.library.models import Revision
from readback.library.service import list_sections
from readback.updates.changes import compute_changes
from readback.updates.diff import ELLIPSIS
from readback.updates.models import Comparison, SectionChange

MAIN_RULE_COUNT = 2
MAX_RULE_NAME_LENGTH = 80
DATE_LINE_PATTERN = re.compile(r"\[[^\]]*applicable from[^\]]*\]\.?", re.IGNORECASE)
NO_CHANGE_SUMMARY = "No rule text changed."


def record_comparison(session: Session, previous_revision: Revision, revision: Revision) -> Comparison:
    changes = compute_changes(
        list_sections(session, previous_revision, with_blocks=True),
        list_sections(session, revision, with_blocks=True),
    )
    counts = Counter(change.change_type for change in changes)
    session.execute(delete(Comparison).where(Comparison.revision_id == revision.id))
    comparison = Comparison(
        revision=revision,
        previous_revision=previous_revision,
        added_count=counts["added"],
        changed_count=counts["changed"],
        removed_count=counts["removed"],
        changes=changes,
    )
    revision.summary = summarize_changes(changes)
    session.add(comparison)
    session.flush()
    return comparison


def summarize_changes(changes: Sequence[SectionChange]) -> str:
    """Name the counts and the largest edits, binding rules first."""
    if not changes:
        return NO_CHANGE_SUMMARY
    counts = Counter(change.change_type for change in changes)
    (first_type, first_count), *other_counts = sorted(counts.items())
    count_phrases = [
        f"{first_count} {'section' if first_count == 1 else 'sections'} {first_type}",
        *(f"{count} {change_type}" for change_type, count in other_counts),
    ]
    text_changes = [change for change in changes if not _is_dropped_date_line(change)]
    main_changes = sorted(text_changes or changes, key=_rank_change, reverse=True)[:MAIN_RULE_COUNT]
    names = [
        shorten(f"{change.section.ref} {change.section.title}", MAX_RULE_NAME_LENGTH, placeholder=ELLIPSIS)
        for change in sorted(main_changes, key=lambda change: change.position)
    ]
    separator = ", including " if len(changes) > len(main_changes) else ": "
    summary = f"{join_phrases(count_phrases)}{separator}{join_phrases(names)}."
    if not text_changes:
        return f"{summary} Only “applicable from” lines were dropped."
    if date_line_count := len(changes) - len(text_changes):
        return f"{summary} In {date_line_count} of them, only an “applicable from” line was dropped."
    return summary


def join_phrases(phrases: Sequence[str]) -> str:
    *leading_phrases, last_phrase = phrases
    return f"{', '.join(leading_phrases)} and {last_phrase}" if leading_phrases else last_phrase


def _is_dropped_date_line(change: SectionChange) -> bool:
    """EASA drops the line once its date has passed, and the wording stays as it was."""
    return not change.new_text and all(map(DATE_LINE_PATTERN.fullmatch, change.old_text.split("\n")))


def _rank_change(change: SectionChange) -> tuple[bool, int]:
    edit_length = sum(len(segment.text) for segment in change.diff if segment.type != "equal")
    return change.section.kind == "rule", edit_length
