"""The content of a section: what ingestion writes, and what search, answers and the text view read."""

from bisect import bisect_right
from datetime import date
from typing import Literal

from readback.schemas import ApiModel

SectionKind = Literal["rule", "cs", "amc", "gm"]
BlockKind = Literal["paragraph", "heading", "table", "figure", "applicability"]

CELL_SEPARATOR = " | "


class Block(ApiModel):
    kind: BlockKind = "paragraph"
    """`heading` is a subheading or caption, `figure` stands for what only the PDF shows,
    and `applicability` is EASA's dated bracket line."""
    marker: str = ""
    depth: int = 0
    text: str = ""
    page: int
    page_breaks: list[int] = []
    """The text offsets, or for a table the row indexes, at which each following page starts."""
    rows: list[list[str]] | None = None
    header_row_count: int = 0
    source_act: str | None = None
    applicable_from: date | None = None
    applicable_until: date | None = None
    """The last day on which the block applies."""

    def is_expired(self, today: date) -> bool:
        return self.applicable_until is not None and self.applicable_until < today

    def is_future(self, today: date) -> bool:
        return self.applicable_from is not None and self.applicable_from > today

    def find_page(self, position: int) -> int:
        """Return the page of a text offset or, in a table, of a row index."""
        return self.page + bisect_right(self.page_breaks, position)

    def format_plain_text(self) -> str:
        if self.rows is not None:
            return "\n".join(CELL_SEPARATOR.join(row) for row in self.rows)
        return f"{self.marker} {self.text}".strip()
