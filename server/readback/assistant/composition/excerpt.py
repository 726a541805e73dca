"""A selection of one section's blocks, each either shown or collapsed."""

import re
from collections.abc import Iterable
from itertools import groupby, pairwise

from readback.assistant.composition.outline import Node, Outline, count_words

MIN_COLLAPSED_WORD_COUNT = 25
"""A shorter remainder of a list takes no more room than the button that would stand for it."""
OPEN_END_PATTERN = re.compile(r"(?:[:,—]|\b(?:and|or))$")


class Excerpt:
    """A node is never selected, or shown, without its lead-ins."""

    def __init__(self, outline: Outline, max_shown_word_count: int) -> None:
        self.outline = outline
        self.max_shown_word_count = max_shown_word_count
        self.nodes: set[Node] = set()
        self.shown_nodes: set[Node] = set()

    def add_nodes(self, nodes: Iterable[Node]) -> None:
        self.nodes |= _include_lead_ins(nodes)

    def show_nodes(self, nodes: Iterable[Node]) -> None:
        self.shown_nodes |= _include_lead_ins(nodes)
        self.nodes |= self.shown_nodes

    def show_if_room(self, nodes: Iterable[Node]) -> bool:
        """Show the selected `nodes` if they fit `max_shown_word_count`; shown tables do not count."""
        new_nodes = _include_lead_ins(self.nodes.intersection(nodes)) - self.shown_nodes
        shown_prose = (node for node in self.shown_nodes if not node.block.rows)
        has_room = not new_nodes or count_words([*new_nodes, *shown_prose]) <= self.max_shown_word_count
        if has_room:
            self.show_nodes(new_nodes)
        return has_room

    def show_opening(self, node: Node) -> None:
        """Show `node` and, while the text ends in a colon, its first item."""
        self.show_nodes([node])
        if node.block.text.endswith(":") and node.children and not node.children[0].block.rows:
            self.show_opening(node.children[0])

    def show_next_alternatives(self) -> None:
        """Show the selected item after each shown one that ends in "or"."""
        for node, following in pairwise(self.outline.nodes):
            if node in self.shown_nodes and following in self.nodes and node.block.text.endswith(" or"):
                self.show_opening(following)

    def close_open_end(self) -> None:
        """Select what follows while the text ends in "and", "or", a colon, a comma or a caption."""
        last = max(self.nodes, key=lambda node: node.position)
        for following in self.outline.list_following(last):
            if not OPEN_END_PATTERN.search(last.block.text) and not last.is_caption:
                break
            self.add_nodes([following])
            last = following

    def list_collapsed_states(self) -> dict[int, bool]:
        """Return, by block index, whether each selected block is collapsed."""
        states: dict[int, bool] = {}
        ordered = sorted(self.nodes, key=lambda node: node.position)
        for is_shown, group in groupby(ordered, key=self.shown_nodes.__contains__):
            run = list(group)
            is_list_remainder = run[0].parent is not None and run[0].parent.block.kind == "paragraph"
            is_collapsed = not is_shown and not (
                is_list_remainder and count_words(run) < MIN_COLLAPSED_WORD_COUNT
            )
            states |= {node.index: is_collapsed for node in run}
        return states


def _include_lead_ins(nodes: Iterable[Node]) -> set[Node]:
    return {included for node in nodes for included in (*node.lead_ins, node)}
