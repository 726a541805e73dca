"""Groups sections into rules, and attaches each expansion query to its rule and paragraph."""

import re
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from readback.retrieval.expansion_data import ExpansionQuery
from readback.retrieval.passage_texts import PassageText
from readback.retrieval.references import MarkerPath, build_reference_key, split_markers, split_section_ref
from readback.retrieval.sources import BINDING_KINDS, SourceSection
from readback.retrieval.text import extract_terms

MAX_LINKED_PASSAGE_COUNT = 40
# CS FTL.1.205 is typed without "CS", and ORO.FTL.205 without "ORO".
OPTIONAL_PREFIX_PATTERN = re.compile(r"^(?:CS[ -]|(?:ORO|CAT|SPA)\.)(?=[A-Z]{2})")


class Rule(NamedTuple):
    """A rule with its AMC and GM. One that is known only from expansion queries has no passages."""

    document_code: str
    ref: str


class RuleCatalog:
    def __init__(self) -> None:
        self.rules: list[Rule] = []
        self._rule_numbers: dict[tuple[str, str], int] = {}
        self._section_rules: dict[tuple[str, str], int] = {}
        self._section_passages: dict[tuple[str, str], dict[int, PassageText]] = defaultdict(dict)
        self._targets: dict[tuple[str, str, str], tuple[int, list[int]]] = {}
        self._build_key = cache(build_reference_key)

    def add_section(self, section: SourceSection, passages: dict[int, PassageText]) -> int:
        """Register `section` with its numbered passages, and return the number of its rule."""
        is_guidance = section.kind not in BINDING_KINDS
        rule_ref = section.rule_refs[0] if is_guidance and section.rule_refs else section.ref
        rule = self._add_rule(section.document.code, rule_ref)
        key = self._build_key(section.document.code), self._build_key(section.ref)
        self._section_rules.setdefault(key, rule)
        self._section_passages[key] |= passages
        return rule

    def add_query(self, query: ExpansionQuery) -> tuple[int, list[int]]:
        """Return the rule of `query` and the passages that it names. An unknown rule is registered."""
        target = query.document_code, query.section_ref, query.paragraph
        if target not in self._targets:
            self._targets[target] = self._resolve_query(query)
        return self._targets[target]

    def has_section(self, query: ExpansionQuery) -> bool:
        return self._get_section_key(query) in self._section_rules

    def build_reference_table(self) -> dict[str, list[int]]:
        """Return the rules for each reference key, including the keys of shortened references."""
        by_reference: dict[str, list[int]] = defaultdict(list)
        for number, rule in enumerate(self.rules):
            if re.search(r"\d|^(Appendix|Annex) ", rule.ref) and re.search(r"[A-Za-z]", rule.ref):
                for ref in {rule.ref, OPTIONAL_PREFIX_PATTERN.sub("", rule.ref)}:
                    by_reference[self._build_key(ref)].append(number)
        return dict(by_reference)

    def _resolve_query(self, query: ExpansionQuery) -> tuple[int, list[int]]:
        key = self._get_section_key(query)
        _, rule_ref, _ = split_section_ref(query.section_ref)
        if key not in self._section_rules:
            return self._add_rule(query.document_code, rule_ref), []
        rule, passages = self._section_rules[key], self._section_passages[key]
        if query.paragraph:
            return rule, _select_paragraph(passages, query.paragraph)
        is_about_whole_rule = rule_ref == query.section_ref and len(passages) > 1
        return rule, [] if is_about_whole_rule or len(passages) > MAX_LINKED_PASSAGE_COUNT else list(passages)

    def _get_section_key(self, query: ExpansionQuery) -> tuple[str, str]:
        return self._build_key(query.document_code), self._build_key(query.section_ref)

    def _add_rule(self, document_code: str, ref: str) -> int:
        key = self._build_key(document_code), self._build_key(ref) or ref
        if key not in self._rule_numbers:
            self._rule_numbers[key] = len(self.rules)
            self.rules.append(Rule(document_code, ref))
        return self._rule_numbers[key]


def contains_paragraph(marker_paths: Sequence[MarkerPath], paragraph: MarkerPath) -> bool:
    return any(path[: len(paragraph)] == paragraph for path in marker_paths)


def _select_paragraph(passages: dict[int, PassageText], paragraph: str) -> list[int]:
    if paragraph.startswith("'"):
        terms = _extract_defined_terms(paragraph)
        return [
            number
            for number, passage in passages.items()
            if _extract_defined_terms(passage.defined_term) == terms
        ]
    markers = split_markers(paragraph)
    return [
        number for number, passage in passages.items() if contains_paragraph(passage.marker_paths, markers)
    ]


@cache
def _extract_defined_terms(defined_term: str) -> list[str]:
    """Return the terms without the abbreviation that the books often add in brackets."""
    return extract_terms(re.sub(r"\(.*?\)", "", defined_term))
