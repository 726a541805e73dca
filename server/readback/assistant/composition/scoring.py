"""Estimates which block of a section holds the answer. docs/answers.md gives the accuracy."""

import math
from collections.abc import Set

from readback.assistant.composition.candidates import Candidate
from readback.assistant.composition.negation import find_negated_terms
from readback.assistant.composition.outline import Node, collect_terms
from readback.assistant.composition.question_terms import QuestionTerms, find_designators
from readback.assistant.composition.tables import mentions_table

PASSAGE_SHARE_EXPONENT = 1.2
POSITION_EXPONENT = -0.6
COVERAGE_WEIGHT = 4.5
FIGURE_WEIGHT = 1.7
DESIGNATOR_WEIGHT = 2.0
CONTRADICTION_FACTOR = 0.02
MAX_COUNTED_WORD_COUNT = 80


class NodeScorer:
    def __init__(self, candidate: Candidate, question: QuestionTerms) -> None:
        self.candidate = candidate
        self.question = question

    def find_matched_terms(self, node: Node) -> set[str]:
        """A block is read together with its lead-ins, so it matches their terms too."""
        return self.question.weights.keys() & collect_terms([*node.lead_ins, node])

    def has_figure(self, node: Node) -> bool:
        """Whether `node` states the kind of figure that the question asks for, or points to a table."""
        if self.question.figure_pattern is None:
            return False
        return self.question.has_figure(node.block.text) or mentions_table(node)

    def has_designator(self, node: Node) -> bool:
        designators = self.question.designators
        return bool(designators and designators & find_designators(_join_with_lead_ins(node)))

    def weigh_new_terms(self, node: Node) -> float:
        """Return the weight of the matched terms that no previous question has."""
        return self.question.sum_weights(self.find_matched_terms(node) - self.question.inherited_terms)

    def matches_as_well(self, node: Node, other: Node, ignored_terms: Set[str] = frozenset()) -> bool:
        """Whether `node` has all that `other` has of the question: each term, figure and designator."""
        has_terms = self.find_matched_terms(node) >= self.find_matched_terms(other) - ignored_terms
        has_figure = self.has_figure(node) >= self.has_figure(other)
        return has_terms and has_figure and self.has_designator(node) >= self.has_designator(other)

    def estimate_probabilities(self) -> dict[Node, float]:
        """Return a probability for each paragraph and table of the retrieved passages, highest first."""
        odds: dict[Node, float] = {}
        for passage in self.candidate.passages:
            relative_share = passage.share / self.candidate.best_passage.share
            for node in self.candidate.list_nodes(passage):
                if node.block.kind in ("paragraph", "table") and node not in odds:
                    odds[node] = relative_share**PASSAGE_SHARE_EXPONENT * self._compute_odds(node)
        for node in self._find_contradictions(odds.keys()):
            odds[node] *= CONTRADICTION_FACTOR
        total = sum(odds.values())
        return {node: odds[node] / total for node in sorted(odds, key=odds.__getitem__, reverse=True)}

    def _find_contradictions(self, nodes: Set[Node]) -> set[Node]:
        """Return the nodes that affirm a term which both the question and another of `nodes` negate."""
        contradictions: set[Node] = set()
        for term in self.question.negated_terms:
            matching = {node for node in nodes if term in self.find_matched_terms(node)}
            negating = {node for node in matching if term in find_negated_terms(_join_with_lead_ins(node))}
            if negating:
                contradictions |= matching - negating
        return contradictions

    def _compute_odds(self, node: Node) -> float:
        coverage = self.question.sum_weights(self.find_matched_terms(node))
        evidence = COVERAGE_WEIGHT * coverage + FIGURE_WEIGHT * self.has_figure(node)
        evidence += DESIGNATOR_WEIGHT * self.has_designator(node)
        length = 1 + min(node.word_count, MAX_COUNTED_WORD_COUNT)
        return length * math.pow(1 + node.position, POSITION_EXPONENT) * math.exp(evidence)


def _join_with_lead_ins(node: Node) -> str:
    return "\n".join(item.block.text for item in (*node.lead_ins, node))
