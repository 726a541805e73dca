"""Decides which blocks of a quote are shown at once. The others are collapsed."""

from readback.assistant.composition.excerpt import Excerpt
from readback.assistant.composition.lists import is_alternative, list_enclosing_items, list_other_items
from readback.assistant.composition.matching import Match
from readback.assistant.composition.outline import Node, count_words
from readback.assistant.composition.qualifiers import Qualifiers
from readback.assistant.composition.tables import find_referred_tables, list_table_parts

MIN_SHOWN_CASE_COUNT = 2
MAX_SHOWN_EXCEPTION_COUNT = 2
MAX_ALTERNATIVES_WORD_COUNT = 80
MAX_SHOWN_TABLE_WORD_COUNT = 400
MAX_SHOWN_RIVAL_COUNT = 3
MIN_CLOSE_RIVAL_PROBABILITY = 0.3
MAX_LIST_REMAINDER_WORD_COUNT = 80


def show_answer(excerpt: Excerpt, match: Match, qualifiers: Qualifiers) -> None:
    """Show the clause, then what matters next for as long as there is room, then exceptions and tables."""
    clause = match.clause
    excerpt.show_nodes([clause, *match.answer_nodes, *qualifiers.antecedents])
    if match.is_whole_section:
        _show_section_start(excerpt)
    excerpt.show_nodes(match.cases[:MIN_SHOWN_CASE_COUNT])
    for case in match.cases[:MIN_SHOWN_CASE_COUNT]:
        _show_items(excerpt, case)
    excerpt.show_if_room(clause.list_subtree())
    if clause.children and not match.answer_nodes:
        excerpt.show_if_room(clause.children[0].list_subtree())
    rivals = [rival for rival in match.rivals if not _is_delaying(rival, match)]
    for rival in rivals:
        excerpt.show_if_room(rival.list_subtree())
    if not match.cases:
        _show_items(excerpt, clause)
    for node in (clause, *rivals):
        if node in excerpt.shown_nodes:
            _show_enclosing_lists(excerpt, node)
    _show_alternatives(excerpt, clause)
    for exception in qualifiers.exceptions[:MAX_SHOWN_EXCEPTION_COUNT]:
        excerpt.show_nodes([exception])
        _show_items(excerpt, exception)
    for variation in qualifiers.variations:
        excerpt.show_if_room(variation.list_subtree())
    _show_list_remainder(excerpt, clause)
    _show_tables(excerpt, clause)


def show_rivals(excerpt: Excerpt, match: Match) -> None:
    """Show the likeliest paragraphs whatever the word limit. Beside an answer node, only close ones."""
    for rival in match.rivals[:MAX_SHOWN_RIVAL_COUNT]:
        is_close = match.probabilities[rival] >= MIN_CLOSE_RIVAL_PROBABILITY and not _is_delaying(
            rival, match
        )
        if (is_close or not match.answer_nodes) and not rival.block.rows:
            excerpt.show_opening(rival)


def _is_delaying(rival: Node, match: Match) -> bool:
    """Whether `rival` would stand above a highlighted answer, outside the answer's own list."""
    is_above = rival.position < match.clause.position and rival.parent is not match.clause.parent
    return is_above and bool(match.answer_nodes)


def _show_section_start(excerpt: Excerpt) -> None:
    for node in excerpt.outline.nodes:
        if not excerpt.show_if_room([node]):
            break


def _show_enclosing_lists(excerpt: Excerpt, node: Node) -> None:
    for item in list_enclosing_items(node):
        if not all(excerpt.show_if_room(other.list_subtree()) for other in list_other_items(item)):
            break


def _show_alternatives(excerpt: Excerpt, clause: Node) -> None:
    """One alternative alone reads as the only way to comply, so a few short others are always shown."""
    for item in list_enclosing_items(clause):
        alternatives = [node for other in list_other_items(item) for node in other.list_subtree()]
        if is_alternative(item) and count_words(alternatives) <= MAX_ALTERNATIVES_WORD_COUNT:
            excerpt.show_nodes(alternatives)


def _show_list_remainder(excerpt: Excerpt, clause: Node) -> None:
    """A list that lacks only a few items reads as complete, so the clause's own list is shown to its end."""
    parent = clause.lead_ins[-1] if list_enclosing_items(clause) and not clause.children else clause
    remainder = excerpt.nodes.intersection(parent.list_subtree()) - excerpt.shown_nodes
    if count_words(remainder) <= MAX_LIST_REMAINDER_WORD_COUNT:
        excerpt.show_nodes(remainder)


def _show_items(excerpt: Excerpt, parent: Node) -> None:
    """Show whole items from the first one on, and at least the opening of the list."""
    for item in parent.children:
        if not excerpt.show_if_room(item.list_subtree()):
            break
    if excerpt.shown_nodes.isdisjoint(parent.children):
        excerpt.show_opening(parent)
        for item in parent.list_subtree():
            if item.block.text.endswith(":") and item not in excerpt.shown_nodes:
                break
            if not excerpt.show_if_room([item]):
                break


def _show_tables(excerpt: Excerpt, clause: Node) -> None:
    """Show the first table of the clause. A caption or a footnote is shown exactly when its table is."""
    shown = [node for node in clause.list_subtree() if node in excerpt.shown_nodes]
    tables = [
        table
        for node in shown
        for table in (*find_referred_tables(excerpt.outline, node), *node.children)
        if table.block.rows and table.word_count <= MAX_SHOWN_TABLE_WORD_COUNT
    ]
    excerpt.show_nodes(tables[:1])
    for table in [node for node in excerpt.nodes if node.block.rows]:
        parts = list_table_parts(excerpt.outline, table)
        if table in excerpt.shown_nodes:
            excerpt.show_nodes(parts)
        else:
            excerpt.shown_nodes -= {part for part in parts if part.is_caption}
