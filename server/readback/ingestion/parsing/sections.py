"""Builds the Sections of one Part from its headings."""

from collections.abc import Sequence
from dataclasses import dataclass

from readback.ingestion.parsing.blocks import build_blocks
from readback.ingestion.parsing.book import ParsedSection
from readback.ingestion.parsing.headings import Heading
from readback.ingestion.parsing.page_layout import SourceLine
from readback.ingestion.parsing.references import HeadingText, parse_heading


@dataclass
class _Ancestor:
    heading: Heading
    section: ParsedSection | None


def build_sections(headings: Sequence[Heading]) -> list[ParsedSection]:
    """Return a Section for each rule, CS, AMC and GM, and for any other heading that has text of its own."""
    texts = [parse_heading(heading.title) for heading in headings]
    rule_refs_by_key = {_get_rule_key(text.ref): text.ref for text in texts if text.kind in (None, "cs")}
    sections = []
    ancestors: list[_Ancestor] = []
    for heading, text in zip(headings, texts, strict=True):
        while ancestors and ancestors[-1].heading.level >= heading.level:
            ancestors.pop()
        parent = next((ancestor.section for ancestor in reversed(ancestors) if ancestor.section), None)
        section = _build_section(heading, text, parent, rule_refs_by_key)
        section.path = [ancestor.heading.title for ancestor in ancestors if ancestor.heading.level >= 0]
        is_provision = bool(heading.band_kind or (text.ref and heading.level >= 0))
        ancestors.append(_Ancestor(heading, section if is_provision else None))
        if is_provision or section.blocks:
            sections.append(section)
    return sections


def _get_rule_key(ref: str) -> str:
    """Return the form by which an AMC names the rule: "CS-E 20" is "E 20" in "AMC E 20"."""
    return ref.removeprefix("CS").lstrip(" -")


def _build_section(
    heading: Heading, text: HeadingText, parent: ParsedSection | None, rule_refs_by_key: dict[str, str]
) -> ParsedSection:
    source_line = next((item for item in heading.items if isinstance(item, SourceLine)), None)
    section = ParsedSection(
        ref=text.ref or text.title,
        title=text.title if text.ref else "",
        kind=text.kind or heading.band_kind or (parent.kind if parent and not text.ref else "rule"),
        rule_refs=[],
        path=[],
        source_act=source_line.text if source_line else None,
        page=heading.page,
        blocks=build_blocks(heading.items),
    )
    if parent and not text.ref and not text.kind:
        # A subdivision such as "E. CPL modular course" is cited by the appendix that holds it.
        section.ref, section.title, section.rule_refs = parent.ref, text.title, list(parent.rule_refs)
    elif section.kind in ("rule", "cs"):
        section.rule_refs = [section.ref]
    elif text.kind:
        section.rule_refs = _resolve_rule_refs(text.named_rules, parent, rule_refs_by_key)
        if parent and not section.title:
            section.title = parent.title
    elif parent:
        section.rule_refs = list(parent.rule_refs)
    return section


def _resolve_rule_refs(
    named_rules: list[str], parent: ParsedSection | None, rule_refs_by_key: dict[str, str]
) -> list[str]:
    known_refs = [rule_refs_by_key.get(_get_rule_key(rule)) for rule in named_rules]
    if parent and not any(known_refs):
        return list(parent.rule_refs)
    return list(dict.fromkeys(ref or rule for ref, rule in zip(known_refs, named_rules, strict=True)))
