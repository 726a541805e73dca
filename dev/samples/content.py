"""Reads the text files in `parts/`. README.md describes their syntax."""

import re
from dataclasses import dataclass, field
from pathlib import Path
from typing import Literal

PARTS_DIRECTORY = Path(__file__).parent / "parts"
EDITION_CYCLE_LENGTH = 3
SPACES_PER_DEPTH = 2
MARKER_PATTERN = re.compile(r"(\(\w{1,4}\)|\d+[a-z]?\.(?:\d+\.)?|–) (.+)")

SectionKind = Literal["rule", "cs", "amc", "gm"]
KIND_BY_REF_PREFIX: dict[str, SectionKind] = {"AMC": "amc", "GM": "gm", "CS": "cs"}


@dataclass(frozen=True)
class TextBlock:
    kind: Literal["paragraph", "heading", "applicability"]
    text: str
    marker: str = ""
    depth: int = 0
    is_amendment: bool = False


@dataclass(frozen=True)
class TableBlock:
    """The first of `rows` is the header."""

    rows: list[list[str]]


@dataclass(frozen=True)
class FigureBlock:
    name: str


SampleBlock = TextBlock | TableBlock | FigureBlock


@dataclass(frozen=True)
class Division:
    """A Subpart, Section or Chapter title. `level` is its outline level; the annex has level 0."""

    title: str
    level: int


@dataclass
class SampleSection:
    ref: str
    title: str
    source_act: str | None = None
    cycle_indexes: tuple[int, ...] = tuple(range(EDITION_CYCLE_LENGTH))
    blocks: list[SampleBlock] = field(default_factory=list)

    @property
    def kind(self) -> SectionKind:
        kinds = (kind for prefix, kind in KIND_BY_REF_PREFIX.items() if self.ref.startswith(prefix))
        return next(kinds, "rule")

    @property
    def heading(self) -> str:
        separator = " — " if self.ref.startswith("Appendix") else " "
        return f"{self.ref}{separator}{self.title}"


@dataclass(frozen=True)
class SamplePart:
    code: str
    title: str
    entries: list[Division | SampleSection]

    @property
    def sections(self) -> list[SampleSection]:
        return [entry for entry in self.entries if isinstance(entry, SampleSection)]


@dataclass(frozen=True)
class SampleBook:
    slug: str
    subject: str
    regulation: str
    part_codes: tuple[str, ...]

    @property
    def title_lines(self) -> tuple[str, str]:
        return f"Easy Access Rules for {self.subject}", f"({self.regulation}) (Sample)"


def read_part(code: str, edition_number: int) -> SamplePart:
    """Returns the Part `code` with the sections that `edition_number` prints."""
    text = (PARTS_DIRECTORY / f"{code}.txt").read_text(encoding="utf-8")
    title_line, *entry_texts = text.strip().split("\n\n")
    cycle_index = edition_number % EDITION_CYCLE_LENGTH
    entries = [
        entry
        for entry in map(_parse_entry, entry_texts)
        if isinstance(entry, Division) or cycle_index in entry.cycle_indexes
    ]
    return SamplePart(code, title_line.removeprefix("# "), entries)


def _parse_entry(text: str) -> Division | SampleSection:
    first_line, *lines = text.splitlines()
    prefix, heading = first_line.split(" ", 1)
    if prefix.startswith("#"):
        return Division(heading, level=len(prefix) - 1)
    ref, title = heading.split(" | ")
    section = SampleSection(ref, title)
    for line in lines:
        _add_line(section, line)
    return section


def _add_line(section: SampleSection, line: str) -> None:
    prefix, _, value = line.partition(" ")
    match prefix:
        case "@source":
            section.source_act = value
        case "@cycle":
            section.cycle_indexes = tuple(int(index) for index in value.split())
        case "@figure":
            section.blocks.append(FigureBlock(value))
        case "!":
            section.blocks.append(TextBlock("heading", value))
        case "|":
            _add_table_row(section.blocks, [cell.strip() for cell in value.split("|")])
        case "+":
            section.blocks.append(_parse_paragraph(value, is_amendment=True))
        case _:
            section.blocks.append(_parse_paragraph(line, is_amendment=False))


def _add_table_row(blocks: list[SampleBlock], row: list[str]) -> None:
    if blocks and isinstance(blocks[-1], TableBlock):
        blocks[-1].rows.append(row)
    else:
        blocks.append(TableBlock([row]))


def _parse_paragraph(line: str, *, is_amendment: bool) -> TextBlock:
    text = line.lstrip()
    if text.startswith("[applicable"):
        return TextBlock("applicability", text, is_amendment=is_amendment)
    depth = (len(line) - len(text)) // SPACES_PER_DEPTH
    marker = ""
    if marker_match := MARKER_PATTERN.fullmatch(text):
        marker, text = marker_match.groups()
    return TextBlock("paragraph", text, marker, depth, is_amendment)
