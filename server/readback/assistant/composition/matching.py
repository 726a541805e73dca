"""Finds the clause of a section that answers the question."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from readback.assistant.composition.candidates import Candidate
from readback.assistant.composition.outline import Node
from readback.assistant.composition.question_terms import QuestionTerms
from readback.assistant.composition.tables import mentions_table
from readback.retrieval.contracts import Retrieval

# A log-linear model of which block holds the answer; docs/answers.md gives its accuracy.
PASSAGE_SHARE_EXPONENT = 1.2
POSITION_EXPONENT = -0.6
COVERAGE_WEIGHT = 4.5
FIGURE_WEIGHT = 1.7
MAX_COUNTED_WORD_COUNT = 80

MIN_CLAUSE_PROBABILITY = 0.5
MAX_FIGURE_NODE_COUNT = 3
MAX_FIGURE_NODE_WORD_COUNT = 25


@dataclass(frozen=True)
class Match:
    clause: Node
    """The smallest paragraph that probably holds the answer. The citation names it."""
    answer_nodes: Sequence[Node] = ()
    """The nodes to highlight: `clause`, or items of it. Empty when none stands out."""
    probabilities: Mapping[Node, float] = field(default_factory=dict)
    """For each node of the retrieved passages, likeliest first."""


def match_candidate(candidate: Candidate, retrieval: Retrieval, question: QuestionTerms) -> Match:
    if named_clause := _find_named_clause(candidate, retrieval):
        return Match(named_clause)
    probabilities = _estimate_probabilities(candidate, question)
    if not probabilities:
        return Match((candidate.best_nodes or candidate.outline.nodes)[0])
    best = next(iter(probabilities))
    if probabilities[best] >= MIN_CLAUSE_PROBABILITY:
        return Match(best, [best], probabilities)

    def is_probable(nodes: Sequence[Node]) -> bool:
        return sum(probabilities.get(node, 0) for node in nodes) >= MIN_CLAUSE_PROBABILITY

    enclosing = [node for node in (best, *reversed(best.lead_ins)) if node.block.kind != "heading"]
    clause = next((node for node in enclosing if is_probable(node.list_subtree())), best)
    figure_nodes = [
        item
        for item in clause.children
        if item.word_count <= MAX_FIGURE_NODE_WORD_COUNT and question.has_figure(item.block.text)
    ]
    has_few_figures = len(figure_nodes) <= MAX_FIGURE_NODE_COUNT and is_probable(figure_nodes)
    return Match(clause, figure_nodes if has_few_figures else [], probabilities)


def _find_named_clause(candidate: Candidate, retrieval: Retrieval) -> Node | None:
    """Return the named paragraph or its nearest enclosing one, or the start of a rule that is only named."""
    outline = candidate.outline
    # In "GM1 145.A.30(e)", the paragraph belongs to the rule and not to the GM.
    if candidate.section.ref == retrieval.named_reference:
        for length in range(len(retrieval.named_paragraph), 0, -1):
            if paragraph := outline.find_paragraph(retrieval.named_paragraph[:length]):
                return paragraph
    if retrieval.named_reference and not retrieval.term_weights:
        return next((node for node in outline.nodes if node.block.kind != "heading"), None)
    return None


def _estimate_probabilities(candidate: Candidate, question: QuestionTerms) -> dict[Node, float]:
    odds: dict[Node, float] = {}
    for passage in candidate.passages:
        relative_share = passage.share / candidate.best_passage.share
        for node in candidate.list_nodes(passage):
            if node.block.kind in ("paragraph", "table") and node not in odds:
                odds[node] = relative_share**PASSAGE_SHARE_EXPONENT * _compute_odds(node, question)
    total = sum(odds.values())
    return {node: odds[node] / total for node in sorted(odds, key=odds.__getitem__, reverse=True)}


def _compute_odds(node: Node, question: QuestionTerms) -> float:
    """An item is read together with its lead-ins, so it matches their terms too."""
    coverage = question.sum_weights(node.terms.union(*(lead_in.terms for lead_in in node.lead_ins)))
    has_figure = question.has_figure(node.block.text) or bool(
        question.figure_pattern and mentions_table(node)
    )
    evidence = COVERAGE_WEIGHT * coverage + FIGURE_WEIGHT * has_figure
    length = 1 + min(node.word_count, MAX_COUNTED_WORD_COUNT)
    return length * math.pow(1 + node.position, POSITION_EXPONENT) * math.exp(evidence)
