"""Tells a follow-up from a new subject, by its wording and by how well each reading is answered."""

import re
from collections.abc import Sequence

from readback.retrieval.model import Weights, compute_logit
from readback.retrieval.ranking import Ranking
from readback.retrieval.text import extract_terms

CONTINUATION_PATTERN = re.compile(
    r"\W*(?:(?:ok|okay|thanks|so)\W+)*(and|but|or|also|then|even|same|what about|how about|what if)\b",
    re.IGNORECASE,
)
ANAPHORA_PATTERN = re.compile(
    r"\b(it|its|that|this|they|them|those|these|he|she|one(?=\W*$)|instead|too(?=\W*$)|then|exceptions?)\b",
    re.IGNORECASE,
)
# An "it" that refers to nothing.
EXPLETIVE_PATTERN = re.compile(r"\b(is it|it is) \w+ (to|that|for)\b|\bdoes it take\b", re.IGNORECASE)
# With more terms before it, a pronoun probably refers to one of them.
MAX_TERM_COUNT_BEFORE_ANAPHORA = 2
MAX_DEPENDENT_TERM_COUNT = 4
MAX_FOLLOW_UP_TERM_COUNT = 12
MAX_LOST_WORD_COVERAGE = 0.4


def select_context(text: str, previous_texts: Sequence[str]) -> list[str]:
    """Return what `text` would inherit: the previous question, and the one that set its subject."""
    term_count = len(extract_terms(text))
    if not previous_texts or term_count > MAX_FOLLOW_UP_TERM_COUNT or not (term_count or _is_dependent(text)):
        return []
    subject = next((text for text in reversed(previous_texts) if not _is_dependent(text)), previous_texts[0])
    return list(dict.fromkeys([previous_texts[-1], subject]))


def is_follow_up(text: str, standalone: Ranking, in_context: Ranking, weights: Weights) -> bool:
    features = compute_follow_up_features(text, standalone, in_context)
    # "What is an ARC?" is as short as a follow-up, but names a subject that the old one does not cover.
    asks_definition = standalone.candidates.question.asks_definition and not features["has_anaphora"]
    if asks_definition and features["lost_word_coverage"] > MAX_LOST_WORD_COVERAGE:
        return False
    return compute_logit(weights, features) > 0


def compute_follow_up_features(text: str, standalone: Ranking, in_context: Ranking) -> dict[str, float]:
    alone, inherited = standalone.evidence, in_context.evidence
    return {
        "is_continuation": float(bool(CONTINUATION_PATTERN.match(text))),
        "is_short_with_cue": float(_is_dependent(text)),
        "has_anaphora": float(_has_anaphora(text)),
        "log_word_count": alone["log_word_count"],
        "unknown_word_share": alone["unknown_word_share"] + alone["foreign_word_share"],
        "standalone_rule_share": alone["rule_share"],
        "standalone_embedding": alone["passage_embedding"],
        "lost_word_coverage": alone["own_word_coverage"] - inherited["own_word_coverage"],
        "inherited_rule_coverage": inherited["rule_coverage"],
        "inherited_passage_coverage": inherited["passage_coverage"],
    }


def _has_anaphora(text: str) -> bool:
    text = EXPLETIVE_PATTERN.sub("", text)
    anaphora = ANAPHORA_PATTERN.search(text)
    return (
        anaphora is not None
        and len(extract_terms(text[: anaphora.start()])) <= MAX_TERM_COUNT_BEFORE_ANAPHORA
    )


def _is_dependent(text: str) -> bool:
    has_cue = bool(CONTINUATION_PATTERN.match(text)) or _has_anaphora(text)
    return has_cue and len(extract_terms(text)) <= MAX_DEPENDENT_TERM_COUNT
