"""The nodes that make a clause grammatically complete: its lead-ins, its items and its enclosing lists."""

import re
from itertools import accumulate

from readback.assistant.composition.outline import Node, Outline, count_words
from readback.assistant.composition.tables import list_table_parts

MAX_ANSWER_LIST_WORD_COUNT = 700
"""A list that is itself the answer has its later items left out above this length."""
MAX_CONTEXT_LIST_WORD_COUNT = 250
"""Any other list has the items farthest from the clause left out above this length."""
ITEM_ENDINGS = (";", " and", " or")
CHOICE_PATTERN = re.compile(r"\b(?:(?:any|one|either) of the following|either:)")


def complete_clause(
    outline: Outline, clause: Node, max_word_count: int = MAX_CONTEXT_LIST_WORD_COUNT
) -> set[Node]:
    """Return `clause` with its lead-ins, its items within `max_word_count`, and the lists that enclose it."""
    nodes = {*clause.lead_ins, *_shorten_list(clause, clause, max_word_count)}
    for item in list_enclosing_items(clause):
        remaining_word_count = MAX_CONTEXT_LIST_WORD_COUNT - count_words(nodes)
        nodes.update(_shorten_list(item.lead_ins[-1], item, remaining_word_count))
    for table in [node for node in nodes if node.block.rows]:
        nodes.update(list_table_parts(outline, table))
    return nodes


def shorten_section(outline: Outline) -> list[Node]:
    """Return the section from its start, as far as an answer's list may run, and its last block."""
    word_counts = accumulate(node.word_count for node in outline.nodes)
    fitting_count = sum(word_count <= MAX_ANSWER_LIST_WORD_COUNT for word_count in word_counts)
    return [*outline.nodes[: max(fitting_count, 1)], outline.nodes[-1]]


def list_enclosing_items(clause: Node) -> list[Node]:
    """Return `clause` and its lead-ins, innermost first, for as long as each is an item of a list."""
    items = []
    while clause.parent and _is_list_item(clause, clause.parent):
        items.append(clause)
        clause = clause.parent
    return items


def list_other_items(item: Node) -> list[Node]:
    """Return the other items of the list, nearest first."""
    others = (other for other in item.lead_ins[-1].children if other is not item)
    return sorted(others, key=lambda other: abs(other.position - item.position))


def is_alternative(node: Node) -> bool:
    if node.parent is None:
        return False
    has_conjunction = any(item.block.text.endswith(" or") for item in node.parent.children)
    return has_conjunction or CHOICE_PATTERN.search(node.parent.block.text) is not None


def _is_list_item(node: Node, parent: Node) -> bool:
    """Whether `node` completes the sentence of `parent`. A definition stands by itself."""
    if parent.block.kind != "paragraph" or node.is_definition:
        return False
    return parent.block.text.endswith(":") or any(
        child.block.text.endswith(ITEM_ENDINGS) for child in parent.children
    )


def _shorten_list(parent: Node, focus: Node, max_word_count: int) -> list[Node]:
    """Return `parent` with the items nearest to `focus` that fit `max_word_count`, and its last item.

    The last item stays so that the app marks the items that are left out before it.
    """
    nodes = [parent]
    for item in parent.children if focus is parent else list_other_items(focus):
        subtree = item.list_subtree()
        max_word_count -= count_words(subtree)
        if max_word_count >= 0:
            nodes += subtree
        elif item is parent.children[-1] or (focus is parent and item is parent.children[0]):
            nodes += _shorten_list(item, item, 0)
    return nodes
