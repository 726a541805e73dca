"""Decides whether a line continues the paragraph of the line before it, and how the two join."""

import re
from collections.abc import Sequence
from itertools import pairwise

from readback.ingestion.parsing.lines import PLAIN_MARKER, Line

# Ratios to the font size.
MAX_LINE_PITCH_RATIO = 1.48
CHARACTER_WIDTH_RATIO = 0.62
MAX_JUSTIFIED_GAP_RATIO = 1.0

INDENT_TOLERANCE = 4.0
FONT_SIZE_TOLERANCE = 0.7
JUSTIFICATION_TOLERANCE = 1.5
CLAUSE_END = re.compile(r"(?:[.:;!?\]][’”)]?|; (?:and|or))$")
# No-break spaces tie a number to its unit, "(2 000 ft)", but PDFium can report them as plain spaces.
UNBREAKABLE_START = re.compile(r"(?:\(?\d+ |\(E[UC]\) )*\S+")
DANGLING_WORD = re.compile(r" (?:the|an|any|of|to|in|for|with|by|than)$")
BROKEN_COMPOUND = re.compile(r"\S[-–]$")
CONJUNCTION = re.compile(r"(?:and|or)[ /]")
CUT_WORD = re.compile(r"[\w%=][a-z\d_%/.)]|[/_]\S|\.[a-z]")


def is_wrapped(previous: Line, line: Line) -> bool:
    """Return whether `line` continues the paragraph of `previous`."""
    if line.page != previous.page:
        return _is_wrapped_across_pages(previous, line)
    if line.baseline - previous.baseline > MAX_LINE_PITCH_RATIO * max(line.size, previous.size):
        return _is_stray_break(previous, line)
    if line.markers:
        return _is_false_marker(previous, line)
    if _starts_with_marker(line) and CLAUSE_END.search(previous.text):
        return False
    return _is_full(previous, line) or _is_mid_sentence(previous, line)


def get_separator(previous: Line, line: Line) -> str:
    """Return what stands between two lines of a paragraph. EASA's books add no hyphen to break a word."""
    if previous.has_trailing_space:
        return " "
    if BROKEN_COMPOUND.search(previous.text) and not CONJUNCTION.match(line.text):
        return ""
    # A URL, or a word in a narrow table cell, is cut wherever the line ends.
    is_cut = previous.has_trailing_space is False and CUT_WORD.fullmatch(previous.text[-1] + line.text[0])
    return "" if is_cut else " "


def join_lines(lines: Sequence[Line]) -> str:
    """Return the text of `lines`, with a line feed between paragraphs."""
    text = lines[0].full_text if lines else ""
    for previous, line in pairwise(lines):
        text += (get_separator(previous, line) if is_wrapped(previous, line) else "\n") + line.full_text
    return text


def _is_wrapped_across_pages(previous: Line, line: Line) -> bool:
    if line.page != previous.page + 1 or abs(line.size - previous.size) > FONT_SIZE_TOLERANCE:
        return False
    if line.markers:
        return False
    if _is_mid_sentence(previous, line):
        return True
    is_aligned = previous.x - INDENT_TOLERANCE <= line.x <= previous.text_x + INDENT_TOLERANCE
    # Only a wrapped line is justified to the margin.
    is_justified = abs(previous.right_margin - previous.box.right) < JUSTIFICATION_TOLERANCE
    is_new_clause = CLAUSE_END.search(previous.text) and (_starts_with_marker(line) or not is_justified)
    return is_aligned and line.is_bold == previous.is_bold and not is_new_clause and _is_full(previous, line)


def _is_stray_break(previous: Line, line: Line) -> bool:
    """The source text has a few paragraph breaks in mid-sentence."""
    return (
        DANGLING_WORD.search(previous.text) is not None
        and not line.markers
        and (line.text[0].islower() or line.text[0].isdigit())
        and not _starts_with_marker(line)
        and abs(line.x - previous.text_x) < INDENT_TOLERANCE
    )


def _is_false_marker(previous: Line, line: Line) -> bool:
    """A justified line can start with a reference such as "(a)" followed by a stretched space."""
    return (
        abs(line.x - previous.text_x) < INDENT_TOLERANCE
        and line.text_x - line.x < (MAX_JUSTIFIED_GAP_RATIO + 0.4 * len(line.markers[0].text)) * line.size
        and not CLAUSE_END.search(previous.text)
        and _is_full(previous, line)
    )


def _starts_with_marker(line: Line) -> bool:
    return PLAIN_MARKER.fullmatch(line.text.partition(" ")[0]) is not None


def _is_full(previous: Line, line: Line) -> bool:
    """Return whether the first word of `line` would not have fitted at the end of `previous`."""
    word = UNBREAKABLE_START.match(line.full_text)
    word_width = (len(word[0] if word else "") + 1) * CHARACTER_WIDTH_RATIO * line.size
    return previous.box.right + word_width >= previous.right_margin


def _is_mid_sentence(previous: Line, line: Line) -> bool:
    return line.text[0].islower() and not CLAUSE_END.search(previous.text)
