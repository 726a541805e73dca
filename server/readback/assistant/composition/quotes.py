"""Turns the selected sections into excerpts that share one word budget."""

from collections.abc import Sequence
from dataclasses import dataclass

from readback.assistant.composition.candidates import Candidate
from readback.assistant.composition.excerpt import Excerpt
from readback.assistant.composition.matching import Match, QuestionTerms, match_passage
from readback.assistant.composition.outline import Node, count_words
from readback.assistant.composition.selection import Selection
from readback.retrieval.contracts import Retrieval

MAX_FIRST_SHOWN_WORD_COUNT = 130
MAX_LATER_SHOWN_WORD_COUNT = 70
MAX_ANSWER_WORD_COUNT = 430
"""Optional context is added up to this length. What a clause needs may exceed it."""
MIN_SHOWN_PASSAGE_SHARE = 0.4
"""Of the share of the section's best passage."""


@dataclass(frozen=True)
class Quote:
    candidate: Candidate
    is_parallel: bool
    match: Match
    excerpt: Excerpt


def build_quotes(
    selections: Sequence[Selection], retrieval: Retrieval, question: QuestionTerms
) -> list[Quote]:
    quotes: list[Quote] = []
    for selection in selections:
        candidate = selection.candidate
        match = _match_named_clause(candidate, retrieval) or match_passage(candidate.best_nodes, question)
        max_shown_word_count = MAX_LATER_SHOWN_WORD_COUNT if quotes else MAX_FIRST_SHOWN_WORD_COUNT
        excerpt = Excerpt(candidate.outline, candidate.section.ref, max_shown_word_count)
        excerpt.add_answer(match.clause, match.answer_nodes)
        quotes.append(Quote(candidate, selection.is_parallel, match, excerpt))
    if not retrieval.named_paragraph:
        _add_other_passages(quotes)
        _add_neighbours(quotes)
    return quotes


def _match_named_clause(candidate: Candidate, retrieval: Retrieval) -> Match | None:
    """Return the named paragraph or its nearest enclosing one, or the start of a rule that is only named."""
    if candidate.section.ref == retrieval.named_reference:
        for length in range(len(retrieval.named_paragraph), 0, -1):
            if paragraph := candidate.outline.find_paragraph(retrieval.named_paragraph[:length]):
                return Match(paragraph)
    if retrieval.named_reference and not retrieval.term_weights:
        nodes = candidate.outline.nodes
        return Match(next((node for node in nodes if node.block.kind != "heading"), nodes[0]))
    return None


def _add_other_passages(quotes: Sequence[Quote]) -> None:
    """Merge the other retrieved passages of each quoted section into its quote, best first."""
    pairs = [(quote, passage) for quote in quotes for passage in quote.candidate.passages]
    for quote, passage in sorted(pairs, key=lambda pair: -pair[1].share):
        is_close = passage.share >= MIN_SHOWN_PASSAGE_SHARE * quote.candidate.best_passage.share
        if is_close or not quote.match.clause.is_definition:
            _add_if_room(quotes, quote, quote.candidate.list_nodes(passage), is_shown_if_short=is_close)


def _add_neighbours(quotes: Sequence[Quote]) -> None:
    """Add the paragraphs around each clause, nearest first, since a rule's conditions often stand there."""
    for quote in quotes:
        clause = quote.match.clause
        if clause.is_definition:
            continue
        for node in sorted(
            quote.candidate.outline.nodes, key=lambda node: abs(node.position - clause.position)
        ):
            if node in quote.excerpt.nodes or node.block.kind == "heading":
                continue
            if not _add_if_room(quotes, quote, [node]):
                break


def _add_if_room(
    quotes: Sequence[Quote], quote: Quote, nodes: Sequence[Node], *, is_shown_if_short: bool = False
) -> bool:
    context: set[Node] = set()
    for node in nodes:
        if node not in context and node.block.kind != "heading":
            context |= quote.excerpt.list_context(node)
    word_count = sum(count_words(other.excerpt.nodes) for other in quotes)
    new_word_count = count_words(context - quote.excerpt.nodes)
    has_room = not new_word_count or word_count + new_word_count <= MAX_ANSWER_WORD_COUNT
    if has_room:
        quote.excerpt.add_context(context, is_shown_if_short=is_shown_if_short)
    return has_room
