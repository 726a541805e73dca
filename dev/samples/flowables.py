"""Turns a Part's content into reportlab flowables."""

import re
from collections.abc import Iterator, Set
from io import BytesIO
from xml.sax.saxutils import escape

from reportlab.lib.colors import white
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import CondPageBreak, Flowable, Image, Paragraph, Table

from dev.samples import styles
from dev.samples.content import (
    Division,
    FigureBlock,
    SampleBlock,
    SamplePart,
    SampleSection,
    TableBlock,
    TextBlock,
)
from dev.samples.figures import FIGURES

# A rule starts on a new page unless this height is free. That spreads a short Part over more than 12 pages.
MIN_FREE_HEIGHT_FOR_RULE = 0.75 * styles.TEXT_HEIGHT
MIN_COLUMN_WEIGHT = 9
MAX_COLUMN_WEIGHT = 30
REF_PATTERN = re.compile(r"\b(?:ORO\.[A-Z]+|FCL|SERA|(?:145|66)\.[AB])\.\d+(?:\.A\b)?")


class OutlineEntry(Flowable):
    """An invisible flowable that adds an outline entry and the link destination `key` at its position."""

    def __init__(self, title: str, level: int, key: str) -> None:
        super().__init__()
        self.title = title
        self.level = level
        self.key = key
        self.keepWithNext = True

    def draw(self) -> None:
        self.canv.bookmarkHorizontal(self.key, 0, 0)
        self.canv.addOutlineEntry(self.title, self.key, self.level, closed=True)


def build_part(part: SamplePart, regulation: str, book_refs: Set[str]) -> Iterator[Flowable]:
    """`regulation` is the default source act. A mention of one of `book_refs` becomes a link."""
    yield OutlineEntry(part.title, 0, part.code)
    yield Paragraph(escape(part.title), styles.ANNEX_TITLE)
    division_level = 0
    follows_title = True
    for index, entry in enumerate(part.entries):
        is_guidance = isinstance(entry, SampleSection) and entry.kind in ("amc", "gm")
        if not follows_title and not is_guidance:
            yield CondPageBreak(MIN_FREE_HEIGHT_FOR_RULE)
        if isinstance(entry, Division):
            division_level = entry.level
            yield OutlineEntry(entry.title, entry.level, f"{part.code}-{index}")
            yield Paragraph(escape(entry.title), styles.DIVISION_TITLE)
        else:
            yield OutlineEntry(entry.heading, division_level + (2 if is_guidance else 1), entry.ref)
            yield from _build_section(entry, regulation, book_refs)
        follows_title = isinstance(entry, Division)


def _build_section(section: SampleSection, regulation: str, book_refs: Set[str]) -> Iterator[Flowable]:
    band_style = ParagraphStyle("band", styles.SECTION_HEADING, backColor=styles.BAND_COLORS[section.kind])
    yield Paragraph(escape(section.heading), band_style)
    yield Paragraph(escape(section.source_act or regulation), styles.SOURCE_ACT)
    for block in section.blocks:
        yield _build_block(block, book_refs)


def _build_block(block: SampleBlock, book_refs: Set[str]) -> Flowable:
    match block:
        case TableBlock():
            return _build_table(block.rows)
        case FigureBlock():
            return _build_figure(block.name)
        case TextBlock(kind="heading"):
            return Paragraph(escape(block.text), styles.SUBHEADING)
        case TextBlock():
            return _build_paragraph(block, book_refs)


def _build_paragraph(block: TextBlock, book_refs: Set[str]) -> Paragraph:
    indent = block.depth * styles.INDENT_PER_DEPTH
    style = ParagraphStyle(
        "paragraph",
        styles.APPLICABILITY if block.kind == "applicability" else styles.BODY,
        bulletIndent=indent,
        leftIndent=indent + styles.INDENT_PER_DEPTH if block.marker else indent,
    )
    if block.is_amendment:
        style.textColor = style.bulletColor = styles.AMENDMENT_COLOR
    return Paragraph(_add_links(escape(block.text), book_refs), style, bulletText=block.marker or None)


def _add_links(markup: str, book_refs: Set[str]) -> str:
    def format_link(match: re.Match[str]) -> str:
        ref = match.group()
        return f'<a href="#{ref}" color="blue"><u>{ref}</u></a>' if ref in book_refs else ref

    return REF_PATTERN.sub(format_link, markup)


def _build_table(rows: list[list[str]]) -> Table:
    header, *body = rows
    weights = [
        min(max(MIN_COLUMN_WEIGHT, *(len(cell) + 2 for cell in column)), MAX_COLUMN_WEIGHT)
        for column in zip(*body, strict=True)
    ]
    return Table(
        [
            [Paragraph(escape(cell), styles.TABLE_HEADER_CELL) for cell in header],
            *([Paragraph(escape(cell), styles.TABLE_CELL) for cell in row] for row in body),
        ],
        colWidths=[styles.TEXT_WIDTH * weight / sum(weights) for weight in weights],
        style=[
            ("BACKGROUND", (0, 0), (-1, 0), styles.TABLE_HEADER_COLOR),
            ("BACKGROUND", (0, 1), (-1, -1), styles.TABLE_BODY_COLOR),
            ("GRID", (0, 0), (-1, -1), 1.5, white),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 4),
            ("RIGHTPADDING", (0, 0), (-1, -1), 4),
        ],
        repeatRows=1,
        spaceAfter=10,
    )


def _build_figure(name: str) -> Image:
    figure = FIGURES[name]()
    image_file = BytesIO()
    figure.save(image_file, "PNG")
    return Image(image_file, styles.TEXT_WIDTH, styles.TEXT_WIDTH * figure.height / figure.width)
