"""Decides whether an answer is labelled as only the closest rule found."""

from collections.abc import Sequence

from readback.assistant.composition.quotes import Quote
from readback.assistant.composition.selection import Selection
from readback.retrieval.contracts import Retrieval

MIN_FIRM_CONFIDENCE = 0.7
# Each ratio is the ranker's share of another rule divided by that of the first quote.
MAX_RIVAL_RATIO = 0.3
MAX_OTHER_CATEGORY_RATIO = 0.1
"""Lower, because a rule for engineers read by a pilot misleads more than a neighbouring rule does."""
MIN_SHOWN_PROBABILITY = 0.6


def is_weak_match(quotes: Sequence[Quote], retrieval: Retrieval) -> bool:
    first, *others = quotes
    return (
        retrieval.confidence < MIN_FIRM_CONFIDENCE
        or any(_is_rival(other.selection, first.selection) for other in others)
        or _is_paragraph_uncertain(first)
    )


def _is_paragraph_uncertain(quote: Quote) -> bool:
    """Whether the answer may well be in a block that is collapsed or left out."""
    probabilities = quote.match.probabilities
    shown_probability = sum(
        probabilities[node] for node in probabilities if node in quote.excerpt.shown_nodes
    )
    return bool(probabilities) and shown_probability < MIN_SHOWN_PROBABILITY


def _is_rival(other: Selection, first: Selection) -> bool:
    """A parallel rule is no rival: it gives the same answer for another scope."""
    if other.is_parallel or other.candidate.rule_key == first.candidate.rule_key:
        return False
    categories = {selection.candidate.section.revision.document.category_id for selection in (first, other)}
    max_ratio = MAX_RIVAL_RATIO if len(categories) == 1 else MAX_OTHER_CATEGORY_RATIO
    return other.candidate.share > max_ratio * first.candidate.share
