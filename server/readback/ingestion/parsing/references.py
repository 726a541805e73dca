"""Splits a heading into its reference and its title, and finds the rules that the reference names."""

import re
from dataclasses import dataclass

from readback.library.blocks import SectionKind

MATERIAL = r"(?:AMC|GM)(?: No\.? ?\d+|-?\d+(?:\.\d+)?[a-z]?| \d(?= ))?(?![A-Za-z\d]*[a-z]{2})"
CS_RULE = r"CS(?:-[A-Z\d]+| [A-Z]{2,4}(?= \d))?[ .](?:[A-Z\d-]+(?:\([AH]\))?\.)*[A-Z]?\d+[A-Za-z]?\b"
# EASA sometimes omits the last full stop of a rule with a lettered subpart: "ORO.FC232", "IAM.GEN.VCA 160".
DOTTED_RULE = (
    r"(?:[A-Z]?\d{2,3}[A-Z]?|[A-Z][A-Z/-]*(?:\([AH]\))?)(?:\.[A-Z][A-Za-z/-]*(?:(?<=-)\d+)?)*"
    r"(?:\.[A-Z]?\d+|(?<=\.[A-Z]{2}) ?\d{3}|(?<=\.[A-Z]{3}) ?\d{3})[A-Za-z]?(?:\.[A-Z\d]+s?\b)*"
)
ARTICLE = r"Articles? \d+[a-z]{0,2}\b"
NUMBER = r"(?:[IVX]+[a-d]?|\d+[A-Za-z]?|[A-Z])\b"
DIVISION = rf"(?:Appendix|APPENDIX|Annex|ANNEX|PART) {NUMBER}"
TECHNICAL_STANDARD_ORDER = r"ETSO-2?C\d+[a-z]?\b"
RULE = rf"{CS_RULE}|{DOTTED_RULE}|{ARTICLE}|{DIVISION}|{TECHNICAL_STANDARD_ORDER}"
POINT = r"\((?:[a-z]{1,4}\d?|[A-Z]|\*+|\d[\w.]*|\d[^()]*\d)\)"
POINTS = rf"(?:\.\d+[a-z]?)?(?: ?{POINT}(?:\d\b)?|(?<=\))\))*"
PART_NAME = r"\(?Part[- ][A-Z\d]+\b\)?"
# AMC to certification specifications omit the "CS": "AMC E 20(f)", "AMC 25-11".
BARE_CS_RULE = r"[A-Z]{1,4} \d+\b|\d+-\d+[A-Z]?\b"
TARGET = rf"(?:{RULE}|{BARE_CS_RULE}|{PART_NAME}|(?:Subpart|Section|Chapter|Paragraphs?) {NUMBER}){POINTS}"
CONNECTOR = r"(?:,? and | ?[,;&/] ?| to | of )"
ITEM = rf"(?:Appendix to )?(?:{MATERIAL}(?: to)?[ .]?)*(?:point )?{TARGET}(?: \(Part[- ]\w+\))?"
CONTINUATION = rf"{CONNECTOR}(?:{ITEM}|(?:\d+[a-z]?\b|(?=\()){POINTS}(?<![ ,;&/]))"
MATERIAL_REFERENCE = re.compile(rf"(?:{MATERIAL} to \(\w\)\(\d\) of )?{ITEM}(?:{CONTINUATION})*")
RULE_REFERENCE = re.compile(
    rf"(?P<ref>{RULE})(?:\(\w+\))*(?: to (?:{DIVISION}|{PART_NAME})(?: {PART_NAME})?)?"
)
APPENDIX_TO_POINT = re.compile(rf"{DIVISION} to (?:point )?(?P<rule>{DOTTED_RULE}){POINTS}")
NAMED_RULE = re.compile(rf"(?<![\w.(])(?:{RULE})(?!\w| to (?:AMC|GM))|(?<=AMC )(?:{BARE_CS_RULE})")
# "ORO.FC.220&230" and "Articles 3 and 4" name two rules each.
SHORTHAND_NUMBERS = re.compile(
    r"(?P<stem>Article|[A-Z\d.]+\.)s? ?\d+(?P<rest>(?:(?:[&;] ?| and | to )\d+\b(?!\.))+)"
)
# A heading can name a second rule after the title of the first.
LATER_RULE = re.compile(rf"(?: and| &) (?:{MATERIAL} )?({DOTTED_RULE})")
STRUCTURAL_REFERENCE = re.compile(r"(?:SUBPART|SECTION|CHAPTER) \w+", re.IGNORECASE)
KIND_PREFIX = re.compile(r"(?:(?:Appendix|Annex) (?:\w+ )?to )?(?P<kind>AMC|GM|CS)(?![a-z])")
MATERIAL_PREFIX = re.compile(rf"^({MATERIAL})\.?(?=[A-Z])")
APPLICABILITY_SUFFIX = re.compile(r"\s*\[applicable (?:from|until)\b.*", re.IGNORECASE)
TITLE_SEPARATORS = " -–—:.;"
KINDS: dict[str, SectionKind] = {"AMC": "amc", "GM": "gm", "CS": "cs"}


@dataclass(frozen=True)
class HeadingText:
    """`ref` is empty for a heading without a reference, and `kind` is None unless the reference states it."""

    ref: str
    title: str
    kind: SectionKind | None
    named_rules: list[str]


def parse_heading(heading: str) -> HeadingText:
    text = MATERIAL_PREFIX.sub(r"\1 ", APPLICABILITY_SUFFIX.sub("", heading)) or heading
    prefix = KIND_PREFIX.match(text)
    kind = KINDS[prefix["kind"]] if prefix else None
    if kind in ("amc", "gm") and (match := MATERIAL_REFERENCE.match(text)):
        ref = match[0]
        named_rules = _find_named_rules(ref[prefix.start("kind") :] if prefix else ref)
        named_rules += LATER_RULE.findall(text, match.end())
    elif match := APPENDIX_TO_POINT.match(text):
        ref, named_rules = match[0], [match["rule"]]
    elif match := RULE_REFERENCE.match(text):
        ref = _normalize_rule(match["ref"])
        named_rules = [ref]
    else:
        return HeadingText("", text, kind, [])
    return HeadingText(ref, _clean_title(text[match.end() :]), kind, named_rules)


def split_structural_title(title: str) -> tuple[str, str]:
    """Return the reference and title of text that stands directly under a subpart or a cover regulation."""
    if title.lower().startswith("cover regulation"):
        return "Recitals", ""
    match = STRUCTURAL_REFERENCE.match(title)
    return (match[0], _clean_title(title[match.end() :])) if match else (title, "")


def _find_named_rules(ref: str) -> list[str]:
    rules = [_normalize_rule(rule) for rule in NAMED_RULE.findall(ref)]
    for match in SHORTHAND_NUMBERS.finditer(ref):
        separator = "" if match["stem"].endswith(".") else " "
        rules.extend(f"{match['stem']}{separator}{number}" for number in re.findall(r"\d+", match["rest"]))
    return list(dict.fromkeys(rules))


def _normalize_rule(rule: str) -> str:
    rule = re.sub(r"(\.[A-Z]{2,3}) ?(\d{3})$", r"\1.\2", rule)
    return re.sub(r"^(?:APPENDIX|ANNEX|Articles)\b", lambda word: word[0].title().removesuffix("s"), rule)


def _clean_title(text: str) -> str:
    title = text.lstrip(TITLE_SEPARATORS)
    enclosed = re.fullmatch(r"‘([^‘’]+)’|\(([^()]+)\)", title)
    return (enclosed[1] or enclosed[2]) if enclosed else title
