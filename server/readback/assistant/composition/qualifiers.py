"""Finds the other paragraphs of a section that change the meaning of a clause."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from readback.assistant.composition.outline import Node, Outline
from readback.assistant.composition.references import resolve_references

# The first two are searched in lower-case text.
EXCEPTION_PATTERN = re.compile(
    r"derogation|notwithstanding|exception to|exempt|not appl(?:y|icable)|need not|in addition to"
)
VARIATION_PATTERN = re.compile(
    r"instead of|in lieu|alternative to|may be (?:extended|increased|reduced|exceeded|replaced)"
)
RESERVATION_PATTERN = re.compile(
    r"\b(?:except|unless|subject to|without prejudice)\b[^.;:,]{0,70}$", re.IGNORECASE
)
DEPARTURE_PATTERN = re.compile(r"\b(?:derogation|notwithstanding)\b[^.;:,]{0,70}$", re.IGNORECASE)
CONTRAST_PATTERN = re.compile(
    r"However|Nevertheless|Alternatively|By (?:way of )?derogation|Notwithstanding|Exception"
    r"|Th(?:is|ese) (?:requirement|limit|period|provision)"
)
CONTINUATION_PATTERN = re.compile(
    r"However|Nevertheless|Alternatively|Otherwise|In (?:that|this|such|these|those|any other|all other) "
    r"|(?:Such|That|These|Those|It|They) |This (?!Part|Annex|Subpart|[Ss]ection|Regulation|AMC|GM)"
)


@dataclass(frozen=True)
class Qualifiers:
    exceptions: Sequence[Node]
    """They derogate from the clause or add to it, or it defers to them: "except as provided in (c)"."""
    variations: Sequence[Node]
    """They extend, reduce or replace what the clause requires."""
    premises: Sequence[Node]
    """The clause derogates from them."""
    antecedents: Sequence[Node]
    """The previous paragraph, when the clause or a lead-in starts with words such as "In that case"."""
    mentions: Sequence[Node]
    """Every paragraph that the clause names."""


def find_qualifiers(outline: Outline, clause: Node, section_ref: str) -> Qualifiers:
    own_nodes = {*clause.lead_ins, *clause.list_subtree()}
    references = [
        (node.block.text[:offset], target)
        for node in (*clause.lead_ins, clause)
        for target, offset in resolve_references(outline, node, section_ref)
        if target not in own_nodes
    ]
    texts = {node: node.block.text.lower() for node in outline.nodes if node not in own_nodes}

    def find_referrers(pattern: re.Pattern[str]) -> list[Node]:
        return [
            node
            for node, text in texts.items()
            if pattern.search(text)
            and any(target in own_nodes for target, _ in resolve_references(outline, node, section_ref))
        ]

    return Qualifiers(
        exceptions=[
            *_find_contrasts(outline, clause, section_ref),
            *(target for preceding_text, target in references if RESERVATION_PATTERN.search(preceding_text)),
            *find_referrers(EXCEPTION_PATTERN),
        ],
        variations=find_referrers(VARIATION_PATTERN),
        premises=[
            target for preceding_text, target in references if DEPARTURE_PATTERN.search(preceding_text)
        ],
        antecedents=_find_antecedents(outline, clause),
        mentions=[target for _, target in references],
    )


def _find_antecedents(outline: Outline, clause: Node) -> list[Node]:
    antecedents = []
    for node in (*clause.lead_ins, clause):
        if CONTINUATION_PATTERN.match(node.block.text):
            siblings = outline.list_siblings(node)
            antecedents += siblings[: siblings.index(node)][-1:]
    return antecedents


def _find_contrasts(outline: Outline, clause: Node, section_ref: str) -> list[Node]:
    """Return what follows the clause or a lead-in with words such as "However", and names no paragraph."""
    contrasts = []
    for node in (clause, *reversed(clause.lead_ins)):
        siblings = outline.list_siblings(node)
        contrasts += [
            sibling
            for sibling in siblings[siblings.index(node) + 1 :][:1]
            if CONTRAST_PATTERN.match(sibling.block.text)
            and not any(resolve_references(outline, sibling, section_ref))
        ]
    return contrasts
