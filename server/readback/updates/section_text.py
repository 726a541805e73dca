"""Reduces a section to the words that a comparison considers.

Each word has a key without the properties that typesetting changes: whitespace, hyphenation,
ligatures, and the style of quotes and bullets. Two texts are equal when their concatenated keys are.
"""

import hashlib
import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from readback.library.blocks import CELL_SEPARATOR, Block

FIGURE_PLACEHOLDER = "[Figure]"

CHARACTER_MAP = str.maketrans(
    dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2015\u2212\u2022", "-")
    | dict.fromkeys('\u2018\u2019\u201a\u201c\u201d\u201e"', "'")
    | dict.fromkeys("\u00ad\u200b\ufeff ", "")
)
# A dash before a digit is kept: it is a minus sign or part of a range.
INSIGNIFICANT_DASH_PATTERN = re.compile(r"-(?!\n*\d)")


class Word(NamedTuple):
    text: str
    key: str
    ends_line: bool


@dataclass(frozen=True)
class Line:
    """A paragraph or a table row."""

    words: list[Word]
    page: int
    block: Block

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)


def compute_keys(word_texts: Sequence[str]) -> list[str]:
    # The words are normalised together, since the next word decides whether a dash precedes a digit.
    joined_text = unicodedata.normalize("NFKC", "\n".join(word_texts)).translate(CHARACTER_MAP)
    return INSIGNIFICANT_DASH_PATTERN.sub("", joined_text).split("\n") if word_texts else []


def split_words(*line_texts: str) -> list[Word]:
    """Return the words of consecutive lines."""
    tokens = [
        (text, index == len(texts))
        for texts in map(str.split, line_texts)
        for index, text in enumerate(texts, start=1)
    ]
    keys = compute_keys([text for text, _ in tokens])
    return [Word(text, key, ends_line) for (text, ends_line), key in zip(tokens, keys, strict=True)]


def split_lines(blocks: Sequence[Block]) -> list[Line]:
    sources = [(text, page, block) for block in blocks for text, page in _format_lines(block) if text.strip()]
    words = iter(split_words(*(text for text, _, _ in sources)))
    return [Line(list(islice(words, len(text.split()))), page, block) for text, page, block in sources]


def split_heading(ref: str, title: str) -> list[Word]:
    return split_words(f"{ref} {title}")


def join_keys(words: Sequence[Word]) -> str:
    return "".join(word.key for word in words)


def compute_content_hash(ref: str, title: str, blocks: Sequence[Block]) -> str:
    word_texts = [word for block in blocks for text, _ in _format_lines(block) for word in text.split()]
    body = "".join(compute_keys(word_texts))
    return hashlib.sha256(f"{join_keys(split_heading(ref, title))}\n{body}".encode()).hexdigest()


def _format_lines(block: Block) -> Iterator[tuple[str, int]]:
    if block.rows is not None:
        for row_index, row in enumerate(block.rows):
            yield CELL_SEPARATOR.join(row), block.find_page(row_index)
    elif block.kind == "figure":
        yield block.text or FIGURE_PLACEHOLDER, block.page
    else:
        yield block.format_plain_text(), block.page
