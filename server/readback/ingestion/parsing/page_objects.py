"""Reads a page's text runs, ruled lines, fills and drawings from PDFium.

This is the hot path, so it calls PDFium's C API with reused output buffers: pypdfium2's object wrappers
cost several times as much.
"""

import ctypes
import math
from dataclasses import dataclass, field

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from readback.ingestion.parsing.characters import normalize_characters
from readback.ingestion.parsing.geometry import Box
from readback.ingestion.parsing.style import Color

MAX_RULING_THICKNESS = 3.2
MAX_TICK_BOX_SIZE = 16.0
MIN_BOLD_WEIGHT = 600
RECTANGLE_SEGMENT_COUNT = 5
TEXT_BUFFER_LENGTH = 4096
FONT_NAME_BUFFER_LENGTH = 256


@dataclass(slots=True)
class TextRun:
    """Text in one style on one baseline. `direction` is 0 when horizontal, 1 upwards and -1 downwards."""

    text: str
    box: Box
    x: float
    baseline: float
    size: float
    color: Color
    is_bold: bool
    direction: int = 0
    is_math: bool = False
    has_explicit_spaces: bool = False


@dataclass(slots=True)
class Shape:
    box: Box
    color: Color


@dataclass
class PageObjects:
    width: float
    height: float
    runs: list[TextRun] = field(default_factory=list)
    rulings: list[Shape] = field(default_factory=list)
    fills: list[Shape] = field(default_factory=list)
    drawings: list[Box] = field(default_factory=list)


def read_page_objects(page: pdfium.PdfPage) -> PageObjects:
    reader = _ObjectReader(page)
    for index in range(pdfium_c.FPDFPage_CountObjects(page.raw)):
        reader.read_object(pdfium_c.FPDFPage_GetObject(page.raw, index), reader.page_matrix)
    # Word keeps the space at which it wraps a line, and ends each paragraph with a blank run.
    has_explicit_spaces = any(run.text == " " for run in reader.objects.runs)
    for run in reader.objects.runs:
        run.has_explicit_spaces = has_explicit_spaces
    return reader.objects


def _get_page_matrix(page: pdfium.PdfPage) -> pdfium.PdfMatrix:
    """Return the transform from PDF user space to the coordinates of the page as displayed."""
    left, bottom, right, top = page.get_bbox()
    return {
        0: pdfium.PdfMatrix(1, 0, 0, -1, -left, top),
        90: pdfium.PdfMatrix(0, 1, 1, 0, -bottom, -left),
        180: pdfium.PdfMatrix(-1, 0, 0, 1, right, -bottom),
        270: pdfium.PdfMatrix(0, -1, -1, 0, top, right),
    }[page.get_rotation()]


class _ObjectReader:
    def __init__(self, page: pdfium.PdfPage) -> None:
        self.objects = PageObjects(*page.get_size())
        self.page_matrix = _get_page_matrix(page)
        self._text_page = page.get_textpage()
        self._bounds = [ctypes.c_float() for _ in range(4)]
        self._channels = [ctypes.c_uint() for _ in range(4)]
        self._draw_mode = ctypes.c_int(), ctypes.c_int()
        self._matrix = pdfium_c.FS_MATRIX()
        self._font_size = ctypes.c_float()
        self._text_buffer = (ctypes.c_ushort * TEXT_BUFFER_LENGTH)()
        self._colors: dict[Color, Color] = {}
        self._fonts: dict[int, tuple[str, bool]] = {}

    def read_object(self, handle: pdfium_c.FPDF_PAGEOBJECT, transform: pdfium.PdfMatrix) -> None:
        object_type = pdfium_c.FPDFPageObj_GetType(handle)
        if object_type == pdfium_c.FPDF_PAGEOBJ_PATH:
            self._read_path(handle, transform)
        elif object_type == pdfium_c.FPDF_PAGEOBJ_TEXT:
            self._read_text(handle, transform)
        elif object_type == pdfium_c.FPDF_PAGEOBJ_FORM:
            form_transform = self._get_matrix(handle).multiply(transform)
            for index in range(pdfium_c.FPDFFormObj_CountObjects(handle)):
                self.read_object(pdfium_c.FPDFFormObj_GetObject(handle, index), form_transform)
        else:
            self.objects.drawings.append(self._get_box(handle, transform))

    def _read_text(self, handle: pdfium_c.FPDF_PAGEOBJECT, transform: pdfium.PdfMatrix) -> None:
        box = self._get_box(handle, transform)
        font_name, is_bold = self._get_font(handle)
        # PDFium gives no text for an object that holds only spaces, and then may join its neighbours.
        text = normalize_characters(self._get_text(handle), font_name) if box.width else " "
        matrix = self._get_matrix(handle).multiply(transform)
        pdfium_c.FPDFTextObj_GetFontSize(handle, self._font_size)
        size = self._font_size.value * math.hypot(matrix.c, matrix.d)
        direction = 0 if abs(matrix.a) >= abs(matrix.b) else -int(math.copysign(1, matrix.b))
        if text:
            color = self._get_color(handle)
            run = TextRun(text, box, matrix.e, matrix.f, size, color, is_bold, direction, "math" in font_name)
            self.objects.runs.append(run)

    def _read_path(self, handle: pdfium_c.FPDF_PAGEOBJECT, transform: pdfium.PdfMatrix) -> None:
        box = self._get_box(handle, transform)
        if min(box.width, box.height) <= MAX_RULING_THICKNESS:
            self.objects.rulings.append(Shape(box, self._get_color(handle)))
            return
        fill_mode, is_stroked = self._draw_mode
        pdfium_c.FPDFPath_GetDrawMode(handle, fill_mode, is_stroked)
        # Shaded tables have hundreds of rectangles a page, whose points are costly to read.
        is_shading = (
            not is_stroked.value and pdfium_c.FPDFPath_CountSegments(handle) == RECTANGLE_SEGMENT_COUNT
        )
        edges = [] if is_shading else self._get_straight_edges(handle, transform)
        if edges is None:
            self.objects.drawings.append(box)
            return
        color = self._get_color(handle)
        if is_stroked.value and max(box.width, box.height) > MAX_TICK_BOX_SIZE:
            self.objects.rulings.extend(Shape(edge, color) for edge in edges)
        if fill_mode.value:
            self.objects.fills.append(Shape(box, color))

    def _get_straight_edges(
        self, handle: pdfium_c.FPDF_PAGEOBJECT, transform: pdfium.PdfMatrix
    ) -> list[Box] | None:
        """Return the path's edges, or None if one is curved or diagonal."""
        matrix = self._get_matrix(handle).multiply(transform)
        x, y = self._bounds[:2]
        edges = []
        previous = (0.0, 0.0)
        for index in range(pdfium_c.FPDFPath_CountSegments(handle)):
            segment = pdfium_c.FPDFPath_GetPathSegment(handle, index)
            segment_type = pdfium_c.FPDFPathSegment_GetType(segment)
            pdfium_c.FPDFPathSegment_GetPoint(segment, x, y)
            point = matrix.on_point(x.value, y.value)
            if segment_type != pdfium_c.FPDF_SEGMENT_MOVETO:
                edge = _create_box(*previous, *point)
                if segment_type == pdfium_c.FPDF_SEGMENT_BEZIERTO or min(edge.width, edge.height) > 1:
                    return None
                edges.append(edge)
            previous = point
        return edges

    def _get_box(self, handle: pdfium_c.FPDF_PAGEOBJECT, transform: pdfium.PdfMatrix) -> Box:
        left, bottom, right, top = self._bounds
        pdfium_c.FPDFPageObj_GetBounds(handle, left, bottom, right, top)
        return _create_box(
            *transform.on_point(left.value, top.value), *transform.on_point(right.value, bottom.value)
        )

    def _get_matrix(self, handle: pdfium_c.FPDF_PAGEOBJECT) -> pdfium.PdfMatrix:
        pdfium_c.FPDFPageObj_GetMatrix(handle, self._matrix)
        return pdfium.PdfMatrix.from_raw(self._matrix)

    def _get_color(self, handle: pdfium_c.FPDF_PAGEOBJECT) -> Color:
        red, green, blue, alpha = self._channels
        pdfium_c.FPDFPageObj_GetFillColor(handle, red, green, blue, alpha)
        color = red.value, green.value, blue.value
        # One tuple for each colour is less to pickle.
        return self._colors.setdefault(color, color)

    def _get_text(self, handle: pdfium_c.FPDF_PAGEOBJECT) -> str:
        buffer = self._text_buffer
        byte_count = pdfium_c.FPDFTextObj_GetText(handle, self._text_page.raw, buffer, ctypes.sizeof(buffer))
        if byte_count > ctypes.sizeof(buffer):
            self._text_buffer = (ctypes.c_ushort * byte_count)()
            return self._get_text(handle)
        return ctypes.string_at(buffer, byte_count).decode("utf-16-le", errors="ignore")

    def _get_font(self, handle: pdfium_c.FPDF_PAGEOBJECT) -> tuple[str, bool]:
        font = pdfium_c.FPDFTextObj_GetFont(handle)
        address = ctypes.addressof(font.contents)
        if address not in self._fonts:
            buffer = ctypes.create_string_buffer(FONT_NAME_BUFFER_LENGTH)
            pdfium_c.FPDFFont_GetBaseFontName(font, buffer, FONT_NAME_BUFFER_LENGTH)
            name = buffer.value.decode("latin-1").lower()
            # The 14 standard fonts have no descriptor, and so no weight.
            self._fonts[address] = (
                name,
                "bold" in name or pdfium_c.FPDFFont_GetWeight(font) >= MIN_BOLD_WEIGHT,
            )
        return self._fonts[address]


def _create_box(x1: float, y1: float, x2: float, y2: float) -> Box:
    if x1 > x2:
        x1, x2 = x2, x1
    if y1 > y2:
        y1, y2 = y2, y1
    return Box(x1, y1, x2, y2)
