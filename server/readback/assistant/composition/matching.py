"""Chooses the clause of a section that a quote is built around."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace

from readback.assistant.composition.candidates import Candidate
from readback.assistant.composition.lists import is_alternative
from readback.assistant.composition.outline import Node, collect_terms, compute_similarity
from readback.assistant.composition.question_terms import QuestionTerms
from readback.assistant.composition.scoring import NodeScorer
from readback.assistant.composition.tables import mentions_table
from readback.retrieval.contracts import Retrieval
from readback.retrieval.text import extract_terms

MAX_UNFOCUSED_SHARE = 0.4
"""When no passage has more of its section's share, the question names the subject and no paragraph of it."""
MIN_TITLE_WEIGHT = 0.5
"""Likewise when the title holds this much of the question, and the best block matches nothing else."""
MAX_SCANNED_NODE_COUNT = 40
MIN_CLAUSE_PROBABILITY = 0.5
MIN_PARTIAL_ANSWER_PROBABILITY = 0.8
"""To highlight one alternative or a special case, which would then read as the whole rule."""
MIN_RIVAL_PROBABILITY = 0.12
MIN_ADDED_WEIGHT = 0.1
"""For a block to replace a likelier one. Less is an incidental word, such as "flying" in "pilot flying"."""
MIN_REPLACEMENT_RATIO = 0.6
"""Of the two probabilities. From here on, an incidental word is enough."""
MIN_CASE_SIMILARITY = 0.3
MAX_FIGURE_ITEM_COUNT = 3
MAX_FIGURE_ITEM_WORD_COUNT = 25
SPECIAL_CASE_PATTERN = re.compile(
    r"(?:If|When|In (?:the )?(?:case|event)|However|Notwithstanding|By (?:way of )?derogation)\b"
)


@dataclass(frozen=True)
class Match:
    clause: Node
    """The smallest paragraph that probably holds the answer."""
    answer_nodes: Sequence[Node] = ()
    """The nodes to highlight: `clause`, or items of it. Empty when none stands out."""
    probabilities: Mapping[Node, float] = field(default_factory=dict)
    """For each node of the retrieved passages, likeliest first."""
    cases: Sequence[Node] = ()
    """Items of `clause` that state one subject for different cases, between which the question is silent."""
    is_whole_section: bool = False
    """The question only names the section, and `clause` is its first paragraph."""
    is_open_alternative: bool = False
    """`clause` is one of several alternatives, and another may be the answer."""

    @property
    def cited_node(self) -> Node:
        return self.clause.lead_ins[-1] if self.is_open_alternative else self.clause

    @property
    def rivals(self) -> list[Node]:
        """The nodes that may well be the answer, likeliest first."""
        return _list_rivals(self.probabilities)


def match_reference(candidate: Candidate, retrieval: Retrieval) -> Match | None:
    """Return the named paragraph or its nearest enclosing one, or all of a section that is only named."""
    if not retrieval.named_reference:
        return None
    path = retrieval.named_paragraph
    # In "GM1 145.A.30(e)", the paragraph is part of the GM's own reference.
    if path and f"({path[0]})" not in candidate.section.ref.lower():
        for length in range(len(path), 0, -1):
            if paragraph := candidate.outline.find_paragraph(path[:length]):
                return Match(paragraph)
    return None if retrieval.term_weights else Match(candidate.outline.nodes[0], is_whole_section=True)


def match_terms(candidate: Candidate, question: QuestionTerms) -> Match:
    scorer = NodeScorer(candidate, question)
    probabilities = scorer.estimate_probabilities()
    if not probabilities:
        return Match((candidate.best_nodes or candidate.outline.nodes)[0])
    match = _match_clause(scorer, probabilities)
    return replace(match, answer_nodes=()) if _may_answer_previous_question(scorer, match) else match


def _may_answer_previous_question(scorer: NodeScorer, match: Match) -> bool:
    """Whether, in a follow-up, a rival or a sibling has more of the new terms than an answer node."""
    if not scorer.question.inherited_terms:
        return False
    return any(
        scorer.weigh_new_terms(other) > scorer.weigh_new_terms(node)
        for node in match.answer_nodes
        for other in (*match.rivals, *(node.parent.children if node.parent else ()))
    )


def _match_clause(scorer: NodeScorer, probabilities: Mapping[Node, float]) -> Match:
    question = scorer.question
    best, best_probability = _select_best_node(scorer, probabilities)
    is_clear = best_probability >= MIN_CLAUSE_PROBABILITY
    for item in (*best.lead_ins, best):
        if cases := _find_cases(scorer, item, best):
            is_general_case = is_clear and best is cases[0] and question.has_figure(best.block.text)
            if not is_general_case:
                return Match(item.lead_ins[-1], _find_figure_items(cases, question), probabilities, cases)
    if is_clear:
        is_partial = is_alternative(best) or SPECIAL_CASE_PATTERN.match(best.block.text)
        # Thresholds are not compared, so the question's value may be on either side of one.
        is_threshold_open = question.has_other_measurement(best.block.text)
        if is_partial and (is_threshold_open or best_probability < MIN_PARTIAL_ANSWER_PROBABILITY):
            return Match(best, [], probabilities, is_open_alternative=is_alternative(best))
        return Match(best, [best], probabilities)

    def is_probable(nodes: Sequence[Node]) -> bool:
        return sum(probabilities.get(node, 0) for node in nodes) >= MIN_CLAUSE_PROBABILITY

    enclosing = [node for node in (best, *reversed(best.lead_ins)) if node.block.kind != "heading"]
    clause = next(
        (node for node in enclosing if node.is_definition or is_probable(node.list_subtree())), best
    )
    figure_items = _find_figure_items(clause.children, question)
    return Match(clause, figure_items if is_probable(figure_items) else [], probabilities)


def _select_best_node(scorer: NodeScorer, probabilities: Mapping[Node, float]) -> tuple[Node, float]:
    """Return the likeliest node, unless another states the general case or matches the question better."""
    best, best_probability = next(iter(probabilities.items()))
    rivals = _list_rivals(probabilities)
    if scorer.question.inherited_terms:
        rival = max(rivals, key=scorer.weigh_new_terms, default=best)
        if scorer.weigh_new_terms(rival) - scorer.weigh_new_terms(best) >= MIN_ADDED_WEIGHT:
            return rival, best_probability + probabilities[rival]
    if general_case := _find_general_case(scorer, best):
        return general_case, probabilities.get(general_case, 0)
    for rival in rivals:
        added_terms = scorer.find_matched_terms(rival) - scorer.find_matched_terms(best)
        is_incidental = 0 < scorer.question.sum_weights(added_terms) < MIN_ADDED_WEIGHT
        if is_incidental and probabilities[rival] < MIN_REPLACEMENT_RATIO * best_probability:
            continue
        if scorer.matches_as_well(rival, best) and not scorer.matches_as_well(best, rival):
            return rival, best_probability + probabilities[rival]
    return best, best_probability


def _list_rivals(probabilities: Mapping[Node, float]) -> list[Node]:
    return [node for node, probability in probabilities.items() if probability >= MIN_RIVAL_PROBABILITY]


def _find_general_case(scorer: NodeScorer, best: Node) -> Node | None:
    """If the question names only the subject, return the first paragraph that matches like `best`."""
    candidate = scorer.candidate
    title_terms = set(extract_terms(candidate.section.title))
    is_unfocused = candidate.best_passage.share <= MAX_UNFOCUSED_SHARE * candidate.share
    is_title_only = (
        scorer.question.sum_weights(title_terms) >= MIN_TITLE_WEIGHT
        and scorer.find_matched_terms(best) <= title_terms
    )
    if not is_unfocused and not is_title_only:
        return None
    earlier_nodes = candidate.outline.nodes[: min(best.position, MAX_SCANNED_NODE_COUNT)]
    paragraphs = (
        node
        for node in earlier_nodes
        if node.block.kind == "paragraph"
        and node not in best.lead_ins
        and mentions_table(node) >= mentions_table(best)
    )
    return next((node for node in paragraphs if scorer.matches_as_well(node, best, title_terms)), None)


def _find_cases(scorer: NodeScorer, item: Node, best: Node) -> list[Node]:
    """Return `item` and its siblings of like wording that match the question as well as `best`, if any."""
    if (
        not item.parent
        or item.parent.block.kind != "paragraph"
        or item.is_definition
        or not item.block.marker
    ):
        return []
    item_terms = collect_terms(item.list_subtree())
    cases = [
        sibling
        for sibling in item.parent.children
        if compute_similarity(item_terms, collect_terms(sibling.list_subtree())) >= MIN_CASE_SIMILARITY
        and any(scorer.matches_as_well(node, best) for node in sibling.list_subtree())
    ]
    return cases if len(cases) > 1 else []


def _find_figure_items(items: Sequence[Node], question: QuestionTerms) -> list[Node]:
    figure_items = [item for item in items if question.has_figure(item.block.text)]
    if any(item.parent and question.has_figure(item.parent.block.text) for item in figure_items):
        # The figure in the lead-in is the limit, and those in its items are conditions.
        return []
    is_brief = all(item.word_count <= MAX_FIGURE_ITEM_WORD_COUNT for item in figure_items)
    return figure_items if is_brief and len(figure_items) <= MAX_FIGURE_ITEM_COUNT else []
