"""Gives each page footnote to the section that holds its mark."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence

from readback.ingestion.parsing.book import ParsedSection
from readback.ingestion.parsing.characters import SUPERSCRIPT_DIGITS
from readback.ingestion.parsing.page_layout import Footnote
from readback.library.blocks import Block


def append_footnotes(sections: Sequence[ParsedSection], footnotes: Iterable[Footnote]) -> None:
    """Append each footnote after the text of its section, so that it interrupts no sentence or list."""
    citations = [(footnote, *_find_citation(sections, footnote)) for footnote in footnotes]
    for footnote, section, citing_block in citations:
        block = Block(marker=footnote.mark, text=footnote.text, page=footnote.page)
        if citing_block:
            block.source_act = citing_block.source_act
            block.applicable_from = citing_block.applicable_from
            block.applicable_until = citing_block.applicable_until
        section.blocks.append(block)


def _find_citation(
    sections: Sequence[ParsedSection], footnote: Footnote
) -> tuple[ParsedSection, Block | None]:
    end = max(1, bisect_right(sections, footnote.page, key=lambda section: section.page))
    start = max(0, bisect_left(sections, footnote.page, key=lambda section: section.page) - 1)
    mark = re.compile(rf"(?<![{SUPERSCRIPT_DIGITS}⁻]){re.escape(footnote.mark)}(?![{SUPERSCRIPT_DIGITS}])")
    for section in sections[start:end]:
        for block in section.blocks:
            is_on_page = block.page <= footnote.page <= block.page + len(block.page_breaks)
            if is_on_page and mark.search(block.format_plain_text()):
                return section, block
    return sections[end - 1], None
