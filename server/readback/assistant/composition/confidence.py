"""Decides whether an answer is labelled as only the closest rule found."""

from collections.abc import Sequence

from readback.assistant.composition.selection import Selection
from readback.retrieval.contracts import Retrieval

MIN_FIRM_CONFIDENCE = 0.7
MAX_FIRM_RIVAL_RATIO = 0.3
"""The ranker's share of another rule, divided by that of the first quote."""


def is_weak_match(selections: Sequence[Selection], retrieval: Retrieval) -> bool:
    """A parallel rule is no rival: it gives the same answer for another scope."""
    first = selections[0].candidate
    has_rival = any(
        not selection.is_parallel
        and selection.candidate.rule_key != first.rule_key
        and selection.candidate.share > MAX_FIRM_RIVAL_RATIO * first.share
        for selection in selections
    )
    return has_rival or retrieval.confidence < MIN_FIRM_CONFIDENCE
