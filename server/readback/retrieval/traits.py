"""Properties of a passage that do not depend on the question."""

import math
import re

from readback.retrieval.passage_texts import PassageText

AUTHORITY_REFERENCE_PATTERN = re.compile(r"^(ARO|ARA)\.|^\w+\.B\.\d")
SYLLABUS_PATTERN = re.compile(
    r"syllab|learning objectives|theoretical knowledge examinations|basic knowledge|knowledge requirements"
    r"|\bmodule \d|\bsubject \d|acronyms|abbreviations|question bank",
    re.IGNORECASE,
)
FORM_PATTERN = re.compile(r"\bform\b|template|checklist|layout|format\b", re.IGNORECASE)
APPENDIX_PATTERN = re.compile(r"Appendix|Attachment|Annex", re.IGNORECASE)
SCOPE_TITLE_PATTERN = re.compile(r"(scope|subject matter|competent authority|applicability)\b", re.IGNORECASE)
DURATION_PATTERN = re.compile(r"\b(?:\d+|one|two|three|six) (?:\w+ )?(?:hour|day|week|month|year|minute)")
QUANTITY_PATTERN = re.compile(r"\d ?(?:%|(?:kg|g|ft|m|km|NM|kt|metres|feet)\b)")

TRAIT_NAMES = (
    "is_amc",
    "is_gm",
    "is_cs",
    "is_authority_rule",
    "is_syllabus",
    "is_form",
    "is_appendix",
    "is_scope_rule",
    "is_table",
    "is_first_passage",
    "is_definition",
    "has_duration",
    "has_quantity",
    "log_length",
    "log_section_passage_count",
)


def compute_traits(passage: PassageText, rule_ref: str, defined_term: str, passage_count: int) -> list[float]:
    """Return the values of `TRAIT_NAMES`. `passage_count` is the number of passages in the section."""
    section = passage.section
    return [
        section.kind == "amc",
        section.kind == "gm",
        section.kind == "cs",
        bool(AUTHORITY_REFERENCE_PATTERN.search(rule_ref)),
        bool(SYLLABUS_PATTERN.search(section.title)),
        bool(FORM_PATTERN.search(section.title)),
        bool(APPENDIX_PATTERN.search(section.ref)),
        bool(SCOPE_TITLE_PATTERN.match(section.title)),
        any(block.kind == "table" for block in passage.blocks),
        passage.span.block_start == 0,
        bool(defined_term),
        bool(DURATION_PATTERN.search(passage.text)),
        bool(QUANTITY_PATTERN.search(passage.text)),
        math.log1p(len(passage.text) / 100),
        math.log(passage_count),
    ]
