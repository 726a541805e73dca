"""Properties of a passage that do not depend on the question."""

import math
import re
from collections.abc import Sequence

from readback.retrieval.passage_texts import PassageText

AUTHORITY_REFERENCE_PATTERN = re.compile(r"(ARO|ARA)\.|\w+\.B\.\d")
SYLLABUS_PATTERN = re.compile(
    r"syllab|learning objectives|theoretical knowledge examinations|basic knowledge|knowledge requirements"
    r"|\bmodule \d|\bsubject \d|acronyms|abbreviations|question bank"
)
FORM_PATTERN = re.compile(r"\bform\b|template|checklist|layout|format\b")
APPENDIX_PATTERN = re.compile(r"Appendix|Attachment|Annex")
SCOPE_TITLE_PATTERN = re.compile(r"(scope|subject matter|competent authority|applicability)\b")
# These two start with a literal character, which the regex engine finds much faster than a digit.
DURATION_PATTERN = re.compile(r" (?:hour|day|week|month|year|minute)s?\b")
QUANTITY_PATTERN = re.compile(r"[ \u00a0](?<=\d.)(?:%|(?:kg|g|ft|m|km|NM|kt|metres|feet)\b)")
LENGTH_UNIT = 100

TRAIT_NAMES = (
    "is_amc",
    "is_gm",
    "is_cs",
    "is_authority_rule",
    "is_syllabus",
    "is_form",
    "is_appendix",
    "is_scope_rule",
    "log_section_passage_count",
    "is_table",
    "is_first_passage",
    "is_definition",
    "is_lead_in_only",
    "has_duration",
    "has_quantity",
    "log_length",
)


def compute_traits(passages: Sequence[PassageText], rule_ref: str) -> list[list[float]]:
    """Return the values of `TRAIT_NAMES` for each passage of one section."""
    section = passages[0].section
    title = section.title.lower()
    section_traits = [
        section.kind == "amc",
        section.kind == "gm",
        section.kind == "cs",
        bool(AUTHORITY_REFERENCE_PATTERN.match(rule_ref)),
        bool(SYLLABUS_PATTERN.search(title)),
        bool(FORM_PATTERN.search(title)),
        bool(APPENDIX_PATTERN.search(section.ref)),
        bool(SCOPE_TITLE_PATTERN.match(title)),
        math.log(len(passages)),
    ]
    return [section_traits + _compute_passage_traits(passage) for passage in passages]


def _compute_passage_traits(passage: PassageText) -> list[float]:
    return [
        any(block.kind == "table" for block in passage.blocks),
        passage.span.block_start == 0,
        bool(passage.defined_term),
        passage.text.endswith(":"),
        bool(DURATION_PATTERN.search(passage.text)),
        bool(QUANTITY_PATTERN.search(passage.text)),
        math.log1p(len(passage.text) / LENGTH_UNIT),
    ]
