"""Lays a book out as a PDF: cover, page header, page footer and one annex per Part."""

from collections.abc import Iterator, Sequence
from functools import partial
from io import BytesIO

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    Frame,
    NextPageTemplate,
    PageBreak,
    PageTemplate,
    Paragraph,
    Spacer,
)

from dev.samples import styles
from dev.samples.content import SampleBook, SamplePart
from dev.samples.flowables import build_part

HEADER_BASELINES = (797, 786)
HEADER_RULE_Y = 760
FOOTER_RULE_Y = 64
FOOTER_BASELINE = 52
COVER_GAP = 60
# The parser refuses a PDF whose footer lacks EASA's phrase.
FOOTER_NOTICE = "Powered by EASA eRules (imitated for this sample)"
COVER_NOTICE = (
    "This is a sample for developing and testing Readback. It is not an EASA publication. It retells a "
    "selection of rules in other words and leaves out many points, conditions and exceptions. Text marked "
    "as a sample illustration, and the differences between editions, are invented. Never use it for an "
    "operational decision."
)


def render_book(book: SampleBook, parts: Sequence[SamplePart], label: str) -> bytes:
    """Returns the PDF. The same arguments give the same bytes."""
    # The footer prints the page count, which only a completed layout pass gives.
    _, page_count = _render_pass(book, parts, label, page_count=0)
    content, _ = _render_pass(book, parts, label, page_count)
    return content


def _render_pass(
    book: SampleBook, parts: Sequence[SamplePart], label: str, page_count: int
) -> tuple[bytes, int]:
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=(styles.PAGE_WIDTH, styles.PAGE_HEIGHT),
        title=" ".join(book.title_lines),
        author="Readback",
        invariant=True,
    )
    draw_footer = partial(_draw_footer, label=label, page_count=page_count)
    document.addPageTemplates(PageTemplate("cover", _create_frame(), onPageEnd=draw_footer))
    for part in parts:
        draw_header = partial(_draw_header, book=book, part_code=part.code)
        document.addPageTemplates(PageTemplate(part.code, _create_frame(), draw_header, draw_footer))
    document.build(list(_build_story(book, parts)))
    return output.getvalue(), document.page


def _create_frame() -> Frame:
    return Frame(
        styles.TEXT_LEFT,
        styles.TEXT_BOTTOM,
        styles.TEXT_WIDTH,
        styles.TEXT_HEIGHT,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
    )


def _build_story(book: SampleBook, parts: Sequence[SamplePart]) -> Iterator[Flowable]:
    yield Spacer(0, COVER_GAP)
    yield Paragraph("<br/>".join(book.title_lines), styles.COVER_TITLE)
    yield Spacer(0, COVER_GAP)
    yield Paragraph(COVER_NOTICE, styles.BODY)
    book_refs = {section.ref for part in parts for section in part.sections}
    for part in parts:
        yield NextPageTemplate(part.code)
        yield PageBreak()
        yield from build_part(part, book.regulation, book_refs)


def _draw_header(canvas: Canvas, _document: BaseDocTemplate, *, book: SampleBook, part_code: str) -> None:
    first_baseline, last_baseline = HEADER_BASELINES
    canvas.saveState()
    canvas.setFont(styles.BOLD_ITALIC_FONT, 9)
    for baseline, line in zip(HEADER_BASELINES, book.title_lines, strict=True):
        canvas.drawCentredString(styles.PAGE_WIDTH / 2, baseline, line)
    canvas.setFont(styles.ITALIC_FONT, 9)
    canvas.drawRightString(styles.TEXT_RIGHT, first_baseline, part_code)
    canvas.setFont(styles.BOLD_FONT, 14)
    canvas.setFillColor(styles.BLUE)
    canvas.drawString(styles.TEXT_LEFT, last_baseline, "SAMPLE")
    _draw_rule(canvas, HEADER_RULE_Y)
    canvas.restoreState()


def _draw_footer(canvas: Canvas, document: BaseDocTemplate, *, label: str, page_count: int) -> None:
    canvas.saveState()
    canvas.setFont(styles.ITALIC_FONT, 11)
    canvas.drawString(styles.TEXT_LEFT, FOOTER_BASELINE, FOOTER_NOTICE)
    canvas.setFont(styles.REGULAR_FONT, 11)
    canvas.drawRightString(
        styles.TEXT_RIGHT, FOOTER_BASELINE, f"Page {document.page} of {page_count}| {label}"
    )
    _draw_rule(canvas, FOOTER_RULE_Y)
    canvas.restoreState()


def _draw_rule(canvas: Canvas, y: float) -> None:
    canvas.setFillColor(styles.BLUE)
    canvas.rect(styles.TEXT_LEFT, y, styles.TEXT_WIDTH, 1, stroke=0, fill=1)
