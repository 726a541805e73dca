"""Groups sections into rules, and attaches each expansion query to its rule and paragraph."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from readback.retrieval.expansion_data import ExpansionQuery
from readback.retrieval.index import Rule
from readback.retrieval.references import build_reference_key, split_markers, split_section_ref
from readback.retrieval.sources import SourceSection
from readback.retrieval.text import extract_terms

MarkerPaths = tuple[tuple[str, ...], ...]
# CS FTL.1.205 is typed without "CS", and ORO.FTL.205 without "ORO".
OPTIONAL_PREFIX_PATTERN = re.compile(r"^(?:CS[ -]|(?:ORO|CAT|SPA)\.)(?=[A-Z]{2})")


@dataclass(frozen=True)
class PassageLabel:
    """What an expansion query's `paragraph` column can name in a passage."""

    number: int
    marker_paths: MarkerPaths
    defined_term: str


class RuleCatalog:
    def __init__(self) -> None:
        self.rules: list[Rule] = []
        self._rule_numbers: dict[tuple[str, str], int] = {}
        self._section_rules: dict[tuple[str, str], int] = {}
        self._section_passages: dict[tuple[str, str], list[PassageLabel]] = defaultdict(list)
        self._build_key = cache(build_reference_key)

    def add_section(self, section: SourceSection, passages: Sequence[PassageLabel]) -> int:
        """Register `section` and return the number of its rule."""
        is_guidance = section.kind in ("amc", "gm")
        rule_ref = section.rule_refs[0] if is_guidance and section.rule_refs else section.ref
        rule = self._add_rule(section.document.code, rule_ref)
        key = self._build_key(section.document.code), self._build_key(section.ref)
        self._section_rules.setdefault(key, rule)
        self._section_passages[key] += passages
        return rule

    def add_query(self, query: ExpansionQuery) -> tuple[int, list[int]]:
        """Return the rule of `query` and the passages that it names. An unknown rule is registered."""
        key = self._get_section_key(query)
        _, rule_ref, _ = split_section_ref(query.section_ref)
        if key not in self._section_rules:
            return self._add_rule(query.document_code, rule_ref), []
        passages = self._section_passages[key]
        if query.paragraph:
            passages = _select_paragraph(passages, query.paragraph)
        elif rule_ref == query.section_ref and len(passages) > 1:
            passages = []
        return self._section_rules[key], [passage.number for passage in passages]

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

    def _get_section_key(self, query: ExpansionQuery) -> tuple[str, str]:
        return self._build_key(query.document_code), self._build_key(query.section_ref)

    def _add_rule(self, document_code: str, ref: str) -> int:
        key = self._build_key(document_code), self._build_key(ref) or ref
        if key not in self._rule_numbers:
            self._rule_numbers[key] = len(self.rules)
            self.rules.append(Rule(document_code, ref))
        return self._rule_numbers[key]


def contains_paragraph(marker_paths: MarkerPaths, paragraph: tuple[str, ...]) -> bool:
    return any(path[: len(paragraph)] == paragraph for path in marker_paths)


def _select_paragraph(passages: Sequence[PassageLabel], paragraph: str) -> list[PassageLabel]:
    if paragraph.startswith("'"):
        terms = _extract_defined_terms(paragraph)
        return [passage for passage in passages if _extract_defined_terms(passage.defined_term) == terms]
    markers = split_markers(paragraph)
    return [passage for passage in passages if contains_paragraph(passage.marker_paths, markers)]


@cache
def _extract_defined_terms(defined_term: str) -> list[str]:
    """Return the terms without the abbreviation that the books often add in brackets."""
    return extract_terms(re.sub(r"\(.*?\)", "", defined_term))
