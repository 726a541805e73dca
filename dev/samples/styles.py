"""Geometry (in points), colours and type sizes, as measured in EASA's books."""

from reportlab.lib.colors import Color, HexColor, white
from reportlab.lib.enums import TA_CENTER, TA_JUSTIFY, TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle

from dev.samples.content import SectionKind

PAGE_WIDTH, PAGE_HEIGHT = A4
TEXT_LEFT = 72
TEXT_RIGHT = 523
TEXT_TOP = 749
TEXT_BOTTOM = 72
TEXT_WIDTH = TEXT_RIGHT - TEXT_LEFT
TEXT_HEIGHT = TEXT_TOP - TEXT_BOTTOM
INDENT_PER_DEPTH = 28.35

REGULAR_FONT = "Helvetica"
BOLD_FONT = "Helvetica-Bold"
ITALIC_FONT = "Helvetica-Oblique"
BOLD_ITALIC_FONT = "Helvetica-BoldOblique"

BLUE = HexColor("#007FC2")
NAVY = HexColor("#222F64")
AMENDMENT_COLOR = HexColor("#A25EAB")
TABLE_HEADER_COLOR = HexColor("#808080")
TABLE_BODY_COLOR = HexColor("#D9D9D9")
BAND_COLORS: dict[SectionKind, Color] = {
    "rule": BLUE,
    "cs": NAVY,
    "amc": HexColor("#FBBC39"),
    "gm": HexColor("#16CC7F"),
}

BODY = ParagraphStyle(
    "body",
    fontName=REGULAR_FONT,
    fontSize=11,
    leading=13.4,
    spaceAfter=6,
    alignment=TA_JUSTIFY,
    allowWidows=False,
    bulletFontName=REGULAR_FONT,
    bulletFontSize=11,
)
APPLICABILITY = ParagraphStyle("applicability", BODY, fontName=ITALIC_FONT)
SUBHEADING = ParagraphStyle("subheading", fontName=BOLD_FONT, fontSize=10, spaceAfter=6, keepWithNext=True)
SOURCE_ACT = ParagraphStyle(
    "source_act",
    fontName=ITALIC_FONT,
    fontSize=7,
    leading=9,
    alignment=TA_RIGHT,
    spaceAfter=6,
    keepWithNext=True,
)
SECTION_HEADING = ParagraphStyle(
    "section_heading",
    fontName=BOLD_FONT,
    fontSize=16,
    leading=19.6,
    textColor=white,
    borderPadding=1,
    spaceAfter=1,
    spaceBefore=12,
    keepWithNext=True,
)
DIVISION_TITLE = ParagraphStyle(
    "division_title",
    fontName=BOLD_FONT,
    fontSize=18,
    leading=22,
    textColor=BLUE,
    alignment=TA_CENTER,
    spaceBefore=6,
    spaceAfter=6,
    keepWithNext=True,
)
ANNEX_TITLE = ParagraphStyle("annex_title", DIVISION_TITLE, fontSize=20, leading=24, textColor=NAVY)
COVER_TITLE = ParagraphStyle("cover_title", DIVISION_TITLE, fontSize=26, leading=32, keepWithNext=False)
TABLE_CELL = ParagraphStyle("table_cell", fontName=REGULAR_FONT, fontSize=9, leading=11)
TABLE_HEADER_CELL = ParagraphStyle("table_header_cell", TABLE_CELL, fontName=BOLD_FONT, textColor=white)
