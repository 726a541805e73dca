"""Resolves the references in a text to the Parts, rules, sections and passages of the index."""

import re
from dataclasses import dataclass

import numpy as np

from readback.retrieval.index import Index
from readback.retrieval.references import MarkerPath, TypedReference, find_references, split_section_ref
from readback.retrieval.rule_catalog import contains_paragraph
from readback.retrieval.sources import BINDING_KINDS

# "Part-145" and "Regulation 965/2012", or a code that has no other meaning when it stands alone.
PART_NAME_PATTERN = re.compile(
    r"\bpart[\s\-‐‑–]?(?P<labelled>[a-z]{1,4}|\d{2,3})\b"
    r"|\b(?P<bare>14[57]|\d{3,4}/\d{3,4}|nco|ncc|spo|camo|cao|sera|fcl|oro|aro)\b",
    re.IGNORECASE,
)
REFERENCE_LABEL_PATTERN = re.compile(r"\b(?:part|cs)[\s\-‐‑–]*$", re.IGNORECASE)
REGULATION_LABEL_PATTERN = re.compile(r"\b(?:of|to|reg|regulation|eu|no)\b", re.IGNORECASE)


@dataclass(frozen=True)
class NamedRule:
    reference: TypedReference
    rules: list[int]
    """Several for a generic reference such as "Article 2", or a shortened one."""
    is_ambiguous: bool
    """A generic reference without its regulation or Part."""


def find_named_parts(index: Index, text: str) -> dict[str, list[int]]:
    """Return each name of a Part or a regulation in `text`, with the Parts that it covers."""
    named_parts = {}
    for match in PART_NAME_PATTERN.finditer(text):
        name = (match["labelled"] or match["bare"]).upper()
        if parts := index.parts_by_name.get(name):
            named_parts[match[0]] = parts
    return named_parts


def find_named_rules(index: Index, text: str) -> list[NamedRule]:
    named_rules = []
    for reference in find_references(text, index.rules.by_reference):
        rules = qualified_rules = index.rules.by_reference[reference.key]
        if reference.is_generic:
            parts = {part for parts in find_named_parts(index, text).values() for part in parts}
            qualified_rules = [rule for rule in rules if index.rules.parts[rule] in parts]
        named_rules.append(NamedRule(reference, qualified_rules or rules, is_ambiguous=not qualified_rules))
    return named_rules


def remove_references(text: str, named_rules: list[NamedRule]) -> str:
    """Remove each reference, with its "Part-" or "CS", and with the regulation that an article names."""
    for named_rule in reversed(named_rules):
        head = REFERENCE_LABEL_PATTERN.sub("", text[: named_rule.reference.start])
        text = f"{head} {text[named_rule.reference.end :]}"
    if any(named_rule.reference.is_generic and not named_rule.is_ambiguous for named_rule in named_rules):
        return REGULATION_LABEL_PATTERN.sub(" ", PART_NAME_PATTERN.sub(" ", text))
    return text


def rank_named_sections(index: Index, named_rule: NamedRule) -> dict[int, int]:
    """Return each section of the rule with its fit to the typed label and paragraph; 0 for another kind."""
    reference = named_rule.reference
    passages, _ = index.rules.passages.gather_rows(np.array(named_rule.rules))
    fits = {}
    for section in np.unique(index.passages.sections[passages]).tolist():
        row = index.sections.rows[section]
        number, _, markers = split_section_ref(row.ref)
        is_named_kind = row.kind == reference.kind if reference.kind else row.kind in BINDING_KINDS
        has_paragraph = markers[:1] == reference.paragraph[:1]
        fits[section] = is_named_kind * (
            1 + 3 * (number == reference.number) + has_paragraph + (markers == reference.paragraph)
        )
    return fits


def find_named_paragraph(index: Index, section: int, paragraph: MarkerPath) -> list[int]:
    """Return the passages of `section` that hold `paragraph`, or else its nearest enclosing paragraph."""
    paths = index.passages.marker_paths
    passages = range(*index.sections.passage_offsets[section : section + 2])
    for length in range(len(paragraph), 0, -1):
        if matches := [
            passage for passage in passages if contains_paragraph(paths[passage], paragraph[:length])
        ]:
            return matches
    return []
