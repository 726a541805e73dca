"""Builds the Sections of one Part from its headings."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from readback.ingestion.parsing.applicability import apply_source_act_dates, expire_replaced_section
from readback.ingestion.parsing.blocks import build_blocks
from readback.ingestion.parsing.book import ParsedSection
from readback.ingestion.parsing.headings import Heading
from readback.ingestion.parsing.page_layout import SourceLine
from readback.ingestion.parsing.references import HeadingText, parse_heading, split_structural_title

# Without a band, these head a group of rules.
STRUCTURAL_REFS = ("Annex", "PART")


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
        if parent and section.rule_refs == [parent.ref]:
            # The AMC and GM to a deleted rule expire with it.
            for block in section.blocks:
                apply_source_act_dates(block, parent.source_act)
        is_provision = _is_provision(heading, text)
        ancestors.append(_Ancestor(heading, section if is_provision else None))
        if is_provision or any(block.kind != "heading" for block in section.blocks):
            sections.append(section)
    for section, next_section in pairwise(sections):
        if section.ref == next_section.ref:
            expire_replaced_section(section.blocks, next_section.blocks)
    return sections


def _is_provision(heading: Heading, text: HeadingText) -> bool:
    is_structural = not text.ref or (text.kind is None and text.ref.startswith(STRUCTURAL_REFS))
    return heading.band_kind is not None or not is_structural


def _get_rule_key(ref: str) -> str:
    """Return the form by which an AMC names the rule: "CS-E 20" is "E 20" in "AMC E 20"."""
    return ref.removeprefix("CS").lstrip(" -")


def _build_section(
    heading: Heading, text: HeadingText, parent: ParsedSection | None, rule_refs_by_key: dict[str, str]
) -> ParsedSection:
    source_line = next((item for item in heading.items if isinstance(item, SourceLine)), None)
    ref, title = (text.ref, text.title) if text.ref else split_structural_title(text.title)
    section = ParsedSection(
        ref=ref,
        title=title,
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
        if not section.title and ref.startswith(("Appendix", "Annex")) and section.blocks:
            section.title = section.blocks[0].text if section.blocks[0].kind == "heading" else ""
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
    """Return the rules that a heading names. If they are none, or mistyped, add the rule above it."""
    rule_refs = [rule_refs_by_key.get(_get_rule_key(rule), rule) for rule in named_rules]
    if parent and all("." in ref and _get_rule_key(ref) not in rule_refs_by_key for ref in rule_refs):
        rule_refs += parent.rule_refs
    return list(dict.fromkeys(rule_refs))
