"""Chooses the blocks of one section that a quote holds, and those that it collapses."""

import re
from collections.abc import Iterable, Sequence
from itertools import groupby

from readback.assistant.composition.exceptions import find_exceptions, find_premises
from readback.assistant.composition.outline import Node, Outline, count_words
from readback.assistant.composition.tables import (
    find_annotated_table,
    find_referred_tables,
    list_table_parts,
)

MAX_ANSWER_LIST_WORD_COUNT = 700
"""A list that is itself the answer has its later items left out above this length."""
MAX_ENCLOSING_LIST_WORD_COUNT = 250
"""A list of which one item is the answer has its farthest items left out above this length."""
MAX_SHOWN_TABLE_WORD_COUNT = 400
MAX_SHOWN_EXCEPTION_COUNT = 2
MAX_EXCEPTION_WORD_COUNT = 120
MIN_COLLAPSED_WORD_COUNT = 25
"""Shorter text takes no more room than the button that would stand for it."""
OPEN_END_PATTERN = re.compile(r"(?:[:,—]|\b(?:and|or))$")


class Excerpt:
    """A growing selection of nodes. Every node comes with its lead-ins, and every list with its last item."""

    def __init__(self, outline: Outline, section_ref: str, max_shown_word_count: int) -> None:
        self.outline = outline
        self.section_ref = section_ref
        self.max_shown_word_count = max_shown_word_count
        self.nodes: set[Node] = set()
        self.shown_nodes: set[Node] = set()

    def add_answer(self, clause: Node, answer_nodes: Sequence[Node]) -> None:
        """Add `clause` with all that is needed to read it correctly. `answer_nodes` are never collapsed."""
        self._show([clause, *answer_nodes])
        self._add(self.list_context(clause, MAX_ANSWER_LIST_WORD_COUNT))
        for node in (clause, *answer_nodes):
            self._show_tables(node)
        exceptions = find_exceptions(self.outline, clause, self.section_ref)
        self._show(exceptions[:MAX_SHOWN_EXCEPTION_COUNT])
        premises = find_premises(self.outline, clause, self.section_ref)
        for node in (*exceptions, *premises):
            self._add(_shorten_list(node, node, MAX_EXCEPTION_WORD_COUNT))
        self._show_first_items(clause)
        for node in (*exceptions, *premises, *reversed(clause.lead_ins)):
            if node.block.kind == "paragraph":
                self._show_if_short(self.nodes.intersection(node.list_subtree()))

    def add_context(self, nodes: Iterable[Node], *, is_shown_if_short: bool = False) -> None:
        nodes = list(nodes)
        self._add(nodes)
        if is_shown_if_short:
            self._show_if_short(nodes)

    def list_context(self, clause: Node, max_word_count: int = MAX_ENCLOSING_LIST_WORD_COUNT) -> set[Node]:
        """Return `clause` with its lead-ins, its items, the lists that it is an item of, and their tables."""
        nodes = {*clause.lead_ins, *_shorten_list(clause, clause, max_word_count)}
        item = clause
        while item.parent and _is_list_item(item):
            nodes.update(_shorten_list(item.parent, item, MAX_ENCLOSING_LIST_WORD_COUNT - count_words(nodes)))
            item = item.parent
        for table in [node for node in nodes if node.block.rows]:
            nodes.update(list_table_parts(self.outline, table))
        return nodes

    def list_collapsed_states(self) -> dict[int, bool]:
        """Return, by block index, whether each selected block is collapsed."""
        self._close_open_ends()
        states = {}
        ordered = sorted(self.nodes, key=lambda node: node.position)
        for is_shown, group in groupby(ordered, key=self.shown_nodes.__contains__):
            run = list(group)
            is_collapsed = not is_shown and count_words(run) >= MIN_COLLAPSED_WORD_COUNT
            states |= {node.index: is_collapsed for node in run}
        return states

    def _add(self, nodes: Iterable[Node]) -> None:
        for node in nodes:
            self.nodes.update(node.lead_ins, [node])

    def _show(self, nodes: Iterable[Node]) -> None:
        for node in nodes:
            self.shown_nodes.update(node.lead_ins, [node])
        self.nodes |= self.shown_nodes

    def _show_if_short(self, nodes: Iterable[Node]) -> bool:
        nodes = set(nodes)
        prose = [node for node in self.shown_nodes if not node.block.rows]
        is_short = count_words(nodes - self.shown_nodes) + count_words(prose) <= self.max_shown_word_count
        if is_short:
            self._show(nodes)
        return is_short

    def _show_first_items(self, clause: Node) -> None:
        items = [node for node in clause.list_subtree()[1:] if node in self.nodes]
        if not self.shown_nodes.intersection(items):
            self._show(item for item in items[:1] if not item.block.rows)
        for item in items:
            if not self._show_if_short([item]):
                break

    def _show_tables(self, node: Node) -> None:
        own_tables = [child for child in node.children if child.block.rows]
        referred_tables = find_referred_tables(self.outline, node)
        tables = [node] if node.block.rows else referred_tables or own_tables
        for table in tables:
            parts = list_table_parts(self.outline, table)
            self._add(parts)
            if table is node or (table is tables[0] and table.word_count <= MAX_SHOWN_TABLE_WORD_COUNT):
                self._show(parts)
        if annotated_table := find_annotated_table(self.outline, node):
            self._add(list_table_parts(self.outline, annotated_table))

    def _close_open_ends(self) -> None:
        """Add what follows the last node while it ends in "and", "or", a colon or a comma."""
        last = max(self.nodes, key=lambda node: node.position)
        for following in self.outline.list_following(last):
            if not OPEN_END_PATTERN.search(last.block.text) and not last.is_caption:
                break
            self._add([following])
            last = following


def _is_list_item(node: Node) -> bool:
    """Whether `node` completes its parent's sentence. A definition stands by itself."""
    parent = node.parent
    if parent is None or parent.block.kind != "paragraph" or node.is_definition:
        return False
    texts = [other.block.text for other in (parent, *parent.children)]
    return texts[0].endswith(":") or any(text.endswith((";", " and", " or")) for text in texts[1:])


def _shorten_list(parent: Node, focus: Node, max_word_count: int) -> list[Node]:
    """Return `parent` with the items nearest to `focus` that fit `max_word_count`, and its last item.

    The last item stays so that the app marks the items that are left out before it.
    """
    nodes = [parent]
    items = [child for child in parent.children if child is not focus]
    for item in sorted(items, key=lambda item: abs(item.position - focus.position)):
        subtree = item.list_subtree()
        max_word_count -= count_words(subtree)
        if max_word_count >= 0:
            nodes += subtree
        elif item is parent.children[-1] or (focus is parent and item is items[0]):
            nodes += _shorten_list(item, item, 0)
    return nodes
