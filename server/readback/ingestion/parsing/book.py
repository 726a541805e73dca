"""The result of parsing one Easy Access Rules book."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date

from readback.library.blocks import Block, SectionKind

# Called with (completed_page_count, page_count).
ProgressCallback = Callable[[int, int], None]


class BookError(Exception):
    """The file cannot be ingested. The message names the cause and is shown to the operator."""


@dataclass
class ParsedSection:
    """One heading and its text. `page` and the pages of `blocks` are 1-based pages of the Part's PDF."""

    ref: str
    title: str
    kind: SectionKind
    rule_refs: list[str]
    path: list[str]
    source_act: str | None
    page: int
    blocks: list[Block]


@dataclass
class ParsedPart:
    """One future Document. `first_page` and `last_page` are 1-based, inclusive pages of the book's PDF.

    `book_pages[page - 1]` is the number that the footer prints on `page` of the Part's PDF.
    """

    code: str
    title: str
    regulation: str | None
    first_page: int
    last_page: int
    book_pages: list[int]
    sections: list[ParsedSection]

    @property
    def page_count(self) -> int:
        return self.last_page - self.first_page + 1


@dataclass
class ParsedBook:
    """One edition. `published_at` is the first day of the month that `label` names."""

    title: str
    label: str
    published_at: date
    amendment_number: int | None
    issue_number: int | None
    category_name: str
    is_sample: bool
    parts: list[ParsedPart]
