"""Divides a book's headings into Parts, and names each Part."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import dropwhile

from readback.ingestion.parsing.catalog import (
    PART_TITLES,
    REGULATIONS_BY_CATEGORY,
    get_category_name,
    get_subject,
)
from readback.ingestion.parsing.headings import Heading
from readback.ingestion.parsing.lines import Line

FRONT_MATTER = re.compile(
    r"easa erules|easy access rules|disclaimer|copyright|list of (?:revisions|abbreviations)"
    r"|note from the editor|incorporated amendments|(?:table of )?contents|preamble",
    re.IGNORECASE,
)
CONTENTS = re.compile(r"table of contents", re.IGNORECASE)
COVER = re.compile(
    r"cover regulation|(?:commission )?(?:implementing |delegated )?regulation \(", re.IGNORECASE
)
ANNEX = re.compile(r"annex\b(?: (?P<number>[IVX]+|\d+)(?P<letter>[a-d])?\b)?", re.IGNORECASE)
PART_CODE = re.compile(r"\bPart[- ](?P<name>(?-i:[A-Z\d][A-Z\d./-]*)\b(?: Light)?)", re.IGNORECASE)
BOOK_CODE = re.compile(r"\(((?:Part-)?[A-Z][A-Z\d]+(?:[-./][A-Z\d]+)*(?:\([AH]\))?)\)(?! (?:No )?\d)")
REGULATION = re.compile(r"Regulations? \((?:EU|EC)\) (?:No )?(\d+/\d+)", re.IGNORECASE)
TITLE_SEPARATOR = re.compile(r" [–—-] |: ")
RULE_PREFIX = re.compile(r"([A-Z]+)\.")
SAMPLE_SUFFIX = " (sample)"
TITLE_LINE_COUNT = 2


@dataclass
class PartOutline:
    """`headings[0]` is the Part's own heading. Its level is -1 if it is not part of a Section's path."""

    code: str
    title: str
    regulation: str | None
    headings: list[Heading]


def split_into_parts(headings: Sequence[Heading], book_title: str) -> list[PartOutline]:
    regulation = _find_regulation(book_title)
    parts: list[PartOutline] = []
    for group in _group_by_root(_drop_front_matter(headings)):
        root = group[0]
        if COVER.match(root.title):
            regulation = _find_regulation(root.title, *_get_title_lines(root)[:1]) or regulation
        if root.title.lower().startswith("annex to"):
            regulation = _find_regulation(root.title) or regulation
        regulation = regulation or REGULATIONS_BY_CATEGORY.get(get_category_name(book_title))
        code, title = _name_part(group, book_title, regulation, {part.code for part in parts})
        if _is_root_title(root):
            group[0] = replace(root, level=-1)
        if parts and parts[-1].code == code:
            parts[-1].headings.extend(group)
            continue
        if repeat_count := sum(part.code == code or part.code.startswith(f"{code} (") for part in parts):
            code = f"{code} ({repeat_count + 1})"
        parts.append(PartOutline(code, title, regulation, group))
    return parts


def _drop_front_matter(headings: Sequence[Heading]) -> list[Heading]:
    """Drop all up to the table of contents, where the editor's note shows sample bands, and any preamble."""
    start = next((index for index, heading in enumerate(headings) if CONTENTS.fullmatch(heading.title)), 0)
    return list(dropwhile(lambda heading: FRONT_MATTER.match(heading.title), headings[start:]))


def _is_root_title(heading: Heading) -> bool:
    return not heading.band_kind and bool(COVER.match(heading.title) or ANNEX.match(heading.title))


def _group_by_root(headings: Sequence[Heading]) -> list[list[Heading]]:
    """Start a group at each cover regulation and annex. These can be children of a regulation's heading."""
    groups: list[list[Heading]] = []
    is_under_regulation = False
    for heading in headings:
        if heading.level == 0:
            is_under_regulation = bool(COVER.match(heading.title))
        is_nested_annex = heading.level == 1 and is_under_regulation and ANNEX.match(heading.title)
        if not groups or (_is_root_title(heading) and (heading.level == 0 or is_nested_annex)):
            groups.append([])
        groups[-1].append(heading)
    return groups


def _find_regulation(*texts: str) -> str | None:
    return next((match[1] for text in texts if (match := REGULATION.search(text))), None)


def _get_title_lines(root: Heading) -> list[str]:
    """Return the bold lines under a Part's heading, where some books print its name."""
    lines = root.items[:TITLE_LINE_COUNT]
    return [line.full_text for line in lines if isinstance(line, Line) and line.is_bold]


def _name_part(
    group: list[Heading], book_title: str, regulation: str | None, used_codes: set[str]
) -> tuple[str, str]:
    root = group[0]
    subject = get_subject(book_title)
    book_code = match[1] if (match := BOOK_CODE.search(book_title)) else subject
    annex = ANNEX.match(root.title) if _is_root_title(root) else None
    if annex:
        name = f"Annex {(annex['number'] or '').upper()}{(annex['letter'] or '').lower()}".rstrip()
        code = _find_part_code(group, root.title[annex.end() :], book_code)
        if not code or code in used_codes:
            code = f"{regulation or book_code} {name}"
        default_title = next(iter(_get_title_lines(root)), f"{subject}, {name}")
    elif _is_root_title(root):
        code, default_title = f"{regulation or book_code} Cover Regulation", f"{subject} Regulation"
    else:
        return book_code, subject

    own_title = _clean_title(root.title)
    if own_title.endswith(SAMPLE_SUFFIX):
        return code, own_title
    return code, PART_TITLES.get(code) or own_title or default_title


def _find_part_code(group: list[Heading], title_rest: str, book_code: str) -> str | None:
    # An amending annex names the Parts that it amends: "ANNEX VII — Annexes II (Part-145) ...".
    if re.search(r"\bannex", title_rest, re.IGNORECASE):
        return None
    matches = [PART_CODE.search(title_rest), *map(PART_CODE.fullmatch, _get_title_lines(group[0]))]
    if match := next(filter(None, matches), None):
        return f"Part-{match['name'].replace(' LIGHT', ' Light')}"
    prefixes = Counter(match[1] for heading in group if (match := RULE_PREFIX.match(heading.title)))
    return next(
        (prefix for prefix, _ in prefixes.most_common(1) if prefix in (book_code, *PART_TITLES)), None
    )


def _clean_title(root_title: str) -> str:
    """Return the descriptive words of a Part's heading, without its annex number and code."""
    title = "".join(TITLE_SEPARATOR.split(root_title, maxsplit=1)[1:])
    title = re.sub(r"\s*[(\[]Part[- ][^)\]]+[)\]]$", "", title, flags=re.IGNORECASE)
    if PART_CODE.fullmatch(title):
        return ""
    return title.capitalize() if title.isupper() else title
