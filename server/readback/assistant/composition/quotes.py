"""Turns the selected sections into excerpts that share one word budget."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from readback.assistant.composition.candidates import Candidate
from readback.assistant.composition.excerpt import Excerpt
from readback.assistant.composition.lists import (
    MAX_ANSWER_LIST_WORD_COUNT,
    MAX_CONTEXT_LIST_WORD_COUNT,
    complete_clause,
    shorten_section,
)
from readback.assistant.composition.matching import Match, match_reference, match_terms
from readback.assistant.composition.outline import Node, count_words
from readback.assistant.composition.qualifiers import Qualifiers, find_qualifiers
from readback.assistant.composition.question_terms import QuestionTerms
from readback.assistant.composition.selection import Selection
from readback.assistant.composition.tables import find_annotated_table, find_referred_tables, list_table_parts
from readback.assistant.composition.visibility import show_answer, show_rivals
from readback.retrieval.contracts import Retrieval

MAX_FIRST_SHOWN_WORD_COUNT = 150
MAX_LATER_SHOWN_WORD_COUNT = 80
MAX_ANSWER_WORD_COUNT = 430
"""Optional context is added up to this length. What a clause needs may exceed it."""
MAX_QUALIFIER_WORD_COUNT = 120
MIN_CONTEXT_PROBABILITY = 0.03


@dataclass(frozen=True)
class Quote:
    selection: Selection
    match: Match
    qualifiers: Qualifiers
    excerpt: Excerpt

    @property
    def candidate(self) -> Candidate:
        return self.selection.candidate


def build_quotes(
    selections: Sequence[Selection], retrieval: Retrieval, question: QuestionTerms
) -> list[Quote]:
    first, *others = selections
    first_match = match_reference(first.candidate, retrieval) or match_terms(first.candidate, question)
    quotes = [
        _start_quote(first, first_match, is_first=True),
        *(_start_quote(other, match_terms(other.candidate, question), is_first=False) for other in others),
    ]
    _add_likely_nodes(quotes)
    for quote in quotes:
        for node in quote.qualifiers.mentions:
            _add_if_room(quotes, quote, complete_clause(quote.candidate.outline, node))
    if not retrieval.named_paragraph and not quotes[0].match.clause.is_definition:
        # The other paragraphs of a short rule often hold conditions that no reference points to.
        _add_if_room(quotes, quotes[0], quotes[0].candidate.outline.nodes)
    for quote in quotes:
        show_answer(quote.excerpt, quote.match, quote.qualifiers)
    show_rivals(quotes[0].excerpt, quotes[0].match)
    for quote in quotes:
        quote.excerpt.close_open_end()
        quote.excerpt.show_next_alternatives()
    return quotes


def _start_quote(selection: Selection, match: Match, *, is_first: bool) -> Quote:
    """Select what the clause needs in order to be read correctly, whatever its length."""
    outline = selection.candidate.outline
    qualifiers = find_qualifiers(outline, match.clause, selection.candidate.section.ref)
    excerpt = Excerpt(outline, MAX_FIRST_SHOWN_WORD_COUNT if is_first else MAX_LATER_SHOWN_WORD_COUNT)
    max_list_word_count = MAX_ANSWER_LIST_WORD_COUNT if is_first else MAX_CONTEXT_LIST_WORD_COUNT
    excerpt.add_nodes(complete_clause(outline, match.clause, max_list_word_count))
    if match.is_whole_section:
        excerpt.add_nodes(shorten_section(outline))
    for node in (
        *(match.rivals if is_first else ()),
        *match.cases,
        *qualifiers.exceptions,
        *qualifiers.variations,
        *qualifiers.premises,
        *qualifiers.antecedents,
    ):
        excerpt.add_nodes(complete_clause(outline, node, MAX_QUALIFIER_WORD_COUNT))
    tables = [table for node in match.clause.list_subtree() for table in find_referred_tables(outline, node)]
    for table in (*tables, find_annotated_table(outline, match.clause)):
        if table:
            excerpt.add_nodes(list_table_parts(outline, table))
    return Quote(selection, match, qualifiers, excerpt)


def _add_likely_nodes(quotes: Sequence[Quote]) -> None:
    """Merge the other retrieved paragraphs of each quoted section into its quote, likeliest first."""
    entries = [
        (probability * quote.candidate.share, quote, node)
        for quote in quotes
        for node, probability in quote.match.probabilities.items()
        if probability >= MIN_CONTEXT_PROBABILITY and not node.is_definition
    ]
    for _, quote, node in sorted(entries, key=lambda entry: -entry[0]):
        if node not in quote.excerpt.nodes:
            _add_if_room(quotes, quote, complete_clause(quote.candidate.outline, node))


def _add_if_room(quotes: Sequence[Quote], quote: Quote, nodes: Iterable[Node]) -> None:
    new_nodes = set(nodes) - quote.excerpt.nodes
    word_count = count_words(new_nodes) + sum(count_words(other.excerpt.nodes) for other in quotes)
    if word_count <= MAX_ANSWER_WORD_COUNT:
        quote.excerpt.add_nodes(new_nodes)
