"""The text of a section that applies on one day, as a tree of clauses."""

import re
from collections.abc import Iterable, Sequence, Set
from dataclasses import dataclass, field
from datetime import date
from functools import cached_property
from itertools import pairwise

from readback.library.blocks import Block
from readback.retrieval.passages import DEFINED_TERM_PATTERN, find_captions, find_lead_ins
from readback.retrieval.text import extract_terms

MARKER_LABEL_PATTERN = re.compile(r"[A-Za-z0-9]+(?:\.[A-Za-z0-9]+)*")
ROMAN_LABELS = ("i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x")

MarkerPath = tuple[str, ...]
"""Marker labels without their brackets, outermost first: `("b", "2")`."""


@dataclass(eq=False, repr=False)
class Node:
    """One block in force."""

    index: int
    """Into `Section.blocks`."""
    position: int
    """Into `Outline.nodes`."""
    block: Block
    is_caption: bool
    lead_ins: list["Node"]
    """The subheadings and enclosing paragraphs, outermost first."""
    children: list["Node"] = field(default_factory=list)
    has_inferred_parent: bool = False
    """The PDF does not indent this item, so its marker path may be incomplete."""

    @property
    def parent(self) -> "Node | None":
        return self.lead_ins[-1] if self.lead_ins else None

    @property
    def is_definition(self) -> bool:
        return DEFINED_TERM_PATTERN.match(self.block.text) is not None

    @cached_property
    def word_count(self) -> int:
        return len(self.block.format_plain_text().split())

    @cached_property
    def terms(self) -> frozenset[str]:
        is_table = self.block.rows is not None
        return frozenset(extract_terms(self.block.format_plain_text() if is_table else self.block.text))

    @cached_property
    def marker_path(self) -> MarkerPath:
        """Ends above a bullet, whose items have no citable number."""
        labels = []
        for node in (*self.lead_ins, self):
            if match := MARKER_LABEL_PATTERN.search(node.block.marker):
                labels.append(match[0])
            elif node.block.marker:
                break
        return tuple(labels)

    def list_subtree(self) -> list["Node"]:
        return [self, *(node for child in self.children for node in child.list_subtree())]


class Outline:
    def __init__(self, blocks: Sequence[Block], day: date) -> None:
        self.blocks = blocks
        self.day = day
        indexes = [
            index
            for index, block in enumerate(blocks)
            if block.kind != "applicability" and not block.is_expired(day) and not block.is_future(day)
        ]
        current_blocks = [blocks[index] for index in indexes]
        captions = find_captions(current_blocks)
        self.nodes: list[Node] = []
        for position, lead_in_positions in enumerate(find_lead_ins(current_blocks, captions)):
            lead_ins = [self.nodes[lead_in_position] for lead_in_position in lead_in_positions]
            node = Node(indexes[position], position, current_blocks[position], position in captions, lead_ins)
            if parent := self._infer_parent(node):
                node.lead_ins, node.has_inferred_parent = [*parent.lead_ins, parent], True
            if node.parent:
                node.parent.children.append(node)
            self.nodes.append(node)

    def list_range(self, block_start: int, block_end: int) -> list[Node]:
        return [node for node in self.nodes if block_start <= node.index < block_end]

    def list_siblings(self, node: Node) -> list[Node]:
        """Return the nodes that share the parent of `node`, with `node` among them."""
        return node.parent.children if node.parent else [other for other in self.nodes if not other.lead_ins]

    def list_following(self, node: Node) -> list[Node]:
        return self.nodes[node.position + 1 :]

    def find_paragraph(self, path: MarkerPath) -> Node | None:
        """Return the first paragraph whose marker path is `path`, in any letter case."""
        return self._paragraphs_by_path.get(tuple(label.lower() for label in path))

    def _infer_parent(self, node: Node) -> Node | None:
        """Return the lead-in of an item that continues a sentence but is not indented under it."""
        if node.parent and node.parent.has_inferred_parent:
            return node.parent
        is_continuation = node.block.marker and node.block.text[:1].islower()
        if not is_continuation or not self.nodes or (node.parent and node.parent.block.kind == "paragraph"):
            return None
        previous = self.nodes[-1]
        if previous.block.text.endswith(":") and previous.block.kind == "paragraph":
            return None if _is_next_marker(previous, node) else previous
        open_items = (item for item in (previous, *reversed(previous.lead_ins)) if item.has_inferred_parent)
        return next((item.parent for item in open_items if _is_next_marker(item, node)), None)

    @cached_property
    def _paragraphs_by_path(self) -> dict[MarkerPath, Node]:
        numbered = (node for node in reversed(self.nodes) if node.block.marker and node.marker_path)
        return {tuple(label.lower() for label in node.marker_path): node for node in numbered}


def _is_next_marker(previous: Node, node: Node) -> bool:
    """Whether the marker of `node` directly follows that of `previous`, as "(b)" follows "(a)"."""
    previous_label, label = (item.block.marker.strip("().") for item in (previous, node))
    if previous_label.isdecimal() and label.isdecimal():
        return int(label) == int(previous_label) + 1
    is_next_letter = len(previous_label) == len(label) == 1 and ord(label) == ord(previous_label) + 1
    return is_next_letter or (previous_label, label) in pairwise(ROMAN_LABELS)


def count_words(nodes: Iterable[Node]) -> int:
    return sum(node.word_count for node in nodes)


def collect_terms(nodes: Iterable[Node]) -> frozenset[str]:
    return frozenset().union(*(node.terms for node in nodes))


def compute_similarity(first_terms: Set[str], second_terms: Set[str]) -> float:
    """Return the Jaccard index."""
    return len(first_terms & second_terms) / (len(first_terms | second_terms) or 1)


def format_paragraph(node: Node) -> str:
    """Return the marker path as EASA cites it: "(b)(1)", "2(a)" in an article, or "3.1"."""
    if node.has_inferred_parent:
        return ""
    outermost_marker = next((item.block.marker for item in (*node.lead_ins, node) if item.block.marker), "")
    paragraph = ""
    for label in node.marker_path:
        is_bare = "." in label or not (paragraph or outermost_marker.endswith(")"))
        # A decimal number such as 3.1 repeats the numbers of its enclosing paragraphs.
        paragraph = label if is_bare else f"{paragraph}({label})"
    return paragraph
