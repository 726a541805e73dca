"""Draws small books in EASA's layout. Each call places text exactly, so that a test states its own layout."""

from itertools import accumulate

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4, landscape
from reportlab.pdfgen.canvas import Canvas

from readback.ingestion.parsing.assembly import assemble_book
from readback.ingestion.parsing.pdf_reader import read_book_info, read_pages

TITLE = "Easy Access Rules for Air Operations (Regulation (EU) No 965/2012)"
BLACK, WHITE, PURPLE, NAVY, GREY = "#000000", "#FFFFFF", "#A25EAB", "#222F64", "#808080"
BAND_COLORS = {"rule": "#007FC2", "amc": "#FBBC39", "gm": "#16CC7F", "cs": NAVY}
MARGIN = 72
INDENT = 28.35
BODY_TOP = 95
LINE_PITCH = 13.4
PARAGRAPH_SPACING = 6
COLUMN_WIDTH = 140
# Fills the text width, so that the next line counts as wrapped.
FULL_LINE = "The operator shall establish and maintain a system that covers each of the aircraft which are"


class PdfBuilder:
    def __init__(
        self, path, title=TITLE, has_outline=True, page_total=1, first_book_page=1, **canvas_options
    ):
        self.path = path
        self.canvas = Canvas(str(path), pagesize=A4, **canvas_options)
        self.canvas.setTitle(title)
        self._title = title
        self._has_outline = has_outline
        self._page_total = page_total
        self._book_page = first_book_page - 1
        self._entry_count = 0
        self._start_page(A4)

    def add_page(self, is_landscape=False):
        self.canvas.showPage()
        self._start_page(landscape(A4) if is_landscape else A4)

    def add_title(self, text, level=0):
        self._add_outline_entry(text, level)
        self.y -= 20
        self.draw_text(text, MARGIN, size=16, color=NAVY, font="Helvetica-Bold")
        self.y -= 12

    def add_heading(self, text, kind="rule", level=1, is_in_outline=True):
        if is_in_outline:
            self._add_outline_entry(text, level)
        self.y -= 26
        self.canvas.setFillColor(HexColor(BAND_COLORS[kind]))
        self.canvas.rect(MARGIN, self.y - 4, self.width - 2 * MARGIN, 20, stroke=0, fill=1)
        self.draw_text(text, MARGIN, size=13, color=WHITE, font="Helvetica-Bold")
        self.y -= 10

    def add_source_line(self, text):
        self.y -= 8
        left = self.width - MARGIN - self.canvas.stringWidth(text, "Helvetica-Oblique", 7)
        self.draw_text(text, left, size=7, font="Helvetica-Oblique")

    def add_paragraph(self, *lines, marker="", depth=0, **style):
        """Each item of `lines` is one printed line. Text between two "^" is raised."""
        self.y -= PARAGRAPH_SPACING
        for index, line in enumerate(lines):
            self.y -= LINE_PITCH
            if marker and index == 0:
                self.draw_text(marker, MARGIN + depth * INDENT, **style)
            self.draw_text(line, MARGIN + (depth + bool(marker)) * INDENT, **style)

    def add_table(self, rows, has_header=True):
        """A cell "<" is merged with its left neighbour, and a cell "|" with the one above."""
        heights = [6 + 12 * max(len(cell.split("\n")) for cell in row) for row in rows]
        tops = [self.y - PARAGRAPH_SPACING - offset for offset in accumulate(heights, initial=0)]
        right = MARGIN + len(rows[0]) * COLUMN_WIDTH
        for row_index, row in enumerate(rows):
            top, bottom = tops[row_index : row_index + 2]
            is_header = has_header and row_index == 0
            if is_header:
                self.canvas.setFillColor(HexColor(GREY))
                self.canvas.rect(MARGIN, bottom, right - MARGIN, top - bottom, stroke=0, fill=1)
            for column_index, cell in enumerate(row):
                self._draw_cell(cell, MARGIN + column_index * COLUMN_WIDTH, top, bottom, is_header)
        self.canvas.line(right, tops[0], right, tops[-1])
        self.canvas.line(MARGIN, tops[-1], right, tops[-1])
        self.y = tops[-1]

    def add_footnote(self, text):
        self.canvas.setFillColor(HexColor(BLACK))
        self.canvas.rect(MARGIN, 100, 144, 0.7, stroke=0, fill=1)
        self.draw_text(text, MARGIN, y=85, size=8)

    def draw_text(self, text, x, y=None, size=11, color=BLACK, font="Helvetica"):
        self.canvas.setFillColor(HexColor(color))
        for index, piece in enumerate(text.split("^")):
            piece_size, rise = (0.64 * size, 0.35 * size) if index % 2 else (size, 0)
            self.canvas.setFont(font, piece_size)
            self.canvas.drawString(x, (y or self.y) + rise, piece)
            x += self.canvas.stringWidth(piece, font, piece_size)

    def save(self):
        self.canvas.save()
        return self.path

    def parse(self):
        """Parse in this process, which saves each test the start of the worker processes."""
        info = read_book_info(self.save())
        return assemble_book(info, read_pages(self.path, range(1, info.page_count + 1)))

    def parse_sections(self):
        return [section for part in self.parse().parts for section in part.sections]

    def parse_blocks(self):
        return [block for section in self.parse_sections() for block in section.blocks]

    def _start_page(self, size):
        self.canvas.setPageSize(size)
        self.width, height = size
        self._book_page += 1
        self.draw_text(self._title, MARGIN, y=height - 45, size=9)
        self.draw_text("Powered by EASA eRules", MARGIN, y=52)
        self.draw_text(f"Page {self._book_page} of {self._page_total}| Sep 2025", self.width - 200, y=52)
        self.y = height - BODY_TOP

    def _add_outline_entry(self, title, level):
        if self._has_outline:
            self._entry_count += 1
            self.canvas.bookmarkPage(f"entry-{self._entry_count}", fit="XYZ", left=MARGIN, top=self.y)
            self.canvas.addOutlineEntry(title, f"entry-{self._entry_count}", level)

    def _draw_cell(self, cell, left, top, bottom, is_header):
        if cell != "<":
            self.canvas.line(left, top, left, bottom)
        if cell != "|":
            self.canvas.line(left, top, left + COLUMN_WIDTH, top)
        for index, line in enumerate([] if cell in ("<", "|") else cell.split("\n")):
            self.draw_text(
                line, left + 5, y=top - 12 * (index + 1), size=9, color=WHITE if is_header else BLACK
            )
