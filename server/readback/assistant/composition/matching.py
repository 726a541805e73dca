"""Finds the blocks of a passage that answer the question."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from readback.assistant.composition.outline import Node
from readback.retrieval import questions

NUMBER = (
    r"(?<![\w.(/-])(?:\d+(?:[ \u00a0,.:]\d+)*"
    r"|one|two|three|four|five|six|seven|eight|nine|ten|twelve)"
)
DURATION_PATTERN = re.compile(
    rf"{NUMBER}[- \u00a0](?:[a-z]+ )?(?:second|minute|hour|day|night|week|month|year)s?\b"
    r"|\b(?:annually|unlimited duration|every year)\b",
    re.IGNORECASE,
)
QUANTITY_PATTERN = re.compile(
    rf"{DURATION_PATTERN.pattern}|\bFL ?\d+"
    rf"|{NUMBER}[ \u00a0]?(?:%|°|(?:kg|g|lbs?|ft|m|km|NM|kts?|knots|metres?|feet|litres?)\b)"
    rf"|(?:at least|more than|less than|up to|maximum of|minimum of|exceed) {NUMBER}"
    rf"|{NUMBER} (?:[a-z-]+ )?(?:take-offs|landings|sectors|seats|passengers|attempts|sittings|persons)",
    re.IGNORECASE,
)
OWN_TERM_BONUS = 0.3
FIGURE_BONUS = 0.3
TIE_MARGIN = 0.06
MAX_ANSWER_NODE_COUNT = 3


@dataclass(frozen=True)
class QuestionTerms:
    weights: Mapping[str, float]
    figure_pattern: re.Pattern[str] | None
    """Matches the kind of figure that the question asks for, if it asks for one."""

    def sum_weights(self, terms: Iterable[str]) -> float:
        return sum(self.weights[term] for term in self.weights.keys() & terms)

    def has_figure(self, text: str) -> bool:
        return self.figure_pattern is not None and self.figure_pattern.search(text) is not None


@dataclass(frozen=True)
class Match:
    clause: Node
    """The paragraph or table that the citation names."""
    answer_nodes: Sequence[Node] = ()
    """The nodes to highlight: `clause`, or items of it. Empty when none stands out."""


def select_figure_pattern(question_text: str) -> re.Pattern[str] | None:
    if questions.DURATION_PATTERN.search(question_text):
        return DURATION_PATTERN
    return QUANTITY_PATTERN if questions.QUANTITY_PATTERN.search(question_text) else None


def match_passage(nodes: Sequence[Node], question: QuestionTerms) -> Match:
    """Return the best of `nodes`. When several items of one list tie, the list is the answer."""
    candidates = [node for node in nodes if node.block.kind in ("paragraph", "table") and not _is_title(node)]
    if not candidates:
        return Match(nodes[0])
    scores = {node: score_node(node, question) for node in candidates}
    best_score = max(scores.values())
    tied = [node for node in candidates if scores[node] >= best_score - TIE_MARGIN]
    if len(tied) == 1:
        return Match(tied[0], tied)
    enclosing = [
        node
        for node in (*tied[0].lead_ins, tied[0])
        if node.block.kind == "paragraph" and all(node is other or node in other.lead_ins for other in tied)
    ]
    with_figure = [node for node in tied if question.has_figure(node.block.text)]
    answer_nodes = with_figure if len(with_figure) <= MAX_ANSWER_NODE_COUNT else []
    return Match(enclosing[-1] if enclosing else tied[0], answer_nodes)


def score_node(node: Node, question: QuestionTerms) -> float:
    """An item is read together with its lead-ins, so it matches their terms too."""
    terms = node.terms.union(*(lead_in.terms for lead_in in node.lead_ins))
    return (
        question.sum_weights(terms)
        + OWN_TERM_BONUS * question.sum_weights(node.terms)
        + FIGURE_BONUS * question.has_figure(node.block.text)
    )


MAX_TITLE_WORD_COUNT = 9


def _is_title(node: Node) -> bool:
    """Whether a paragraph only names the subject of its items, as "(b) Basic maximum daily FDP." does."""
    return (
        bool(node.children) and node.word_count <= MAX_TITLE_WORD_COUNT and not node.block.text.endswith(":")
    )
