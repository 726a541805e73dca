"""Resolves the references in a text to rules, sections and passages of the index."""

from dataclasses import dataclass

import numpy as np

from readback.retrieval.index import Index
from readback.retrieval.references import (
    TypedReference,
    build_reference_key,
    find_references,
    split_section_ref,
)
from readback.retrieval.rule_catalog import contains_paragraph


@dataclass(frozen=True)
class NamedRule:
    reference: TypedReference
    rules: list[int]
    """Several only for a generic reference such as "Article 2"."""
    is_ambiguous: bool
    """A generic reference without its regulation or Part."""


def find_named_rules(index: Index, text: str) -> list[NamedRule]:
    named_rules = []
    for reference in find_references(text, index.rules.by_reference):
        rules = index.rules.by_reference[reference.key]
        qualified = (
            [rule for rule in rules if _mentions_document(index, rule, text)]
            if reference.is_generic
            else rules
        )
        named_rules.append(NamedRule(reference, qualified or rules, is_ambiguous=not qualified))
    return named_rules


def remove_references(text: str, named_rules: list[NamedRule]) -> str:
    for named_rule in reversed(named_rules):
        text = f"{text[: named_rule.reference.start]} {text[named_rule.reference.end :]}"
    return text


def rank_named_sections(index: Index, named_rule: NamedRule) -> dict[int, int]:
    """Return each section of the rule with how closely it fits the typed AMC or GM label and paragraph."""
    reference = named_rule.reference
    passages, _ = index.rules.passages.gather_rows(np.array(named_rule.rules))
    fits = {}
    for section in np.unique(index.passages.sections[passages]).tolist():
        row = index.sections.rows[section]
        number, _, markers = split_section_ref(row.ref)
        is_named_kind = row.kind == reference.kind if reference.kind else row.kind in ("rule", "cs")
        criteria = (
            is_named_kind,
            is_named_kind and bool(reference.paragraph) and markers[:1] == reference.paragraph[:1],
            is_named_kind and number == reference.number,
            is_named_kind and markers == reference.paragraph and bool(reference.kind),
        )
        # The criteria are in order of importance, so they compare as the digits of a binary number.
        fits[section] = sum(is_met << position for position, is_met in enumerate(reversed(criteria)))
    return fits


def find_named_paragraph(index: Index, section: int, paragraph: tuple[str, ...]) -> list[int]:
    """Return the passages of `section` that hold `paragraph`, or else its nearest enclosing paragraph."""
    passages = range(*index.sections.passage_offsets[section : section + 2])
    for length in range(len(paragraph), 0, -1):
        paths = index.passages.marker_paths
        if matches := [
            passage for passage in passages if contains_paragraph(paths[passage], paragraph[:length])
        ]:
            return matches
    return []


def _mentions_document(index: Index, rule: int, text: str) -> bool:
    code = index.rules.rows[rule].document_code
    regulation, _, _ = code.partition(" ")
    return build_reference_key(regulation) in build_reference_key(text)
