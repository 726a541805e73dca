"""The colours and measures of EASA's page layout."""

from functools import cache

from readback.library.blocks import SectionKind

Color = tuple[int, int, int]

WHITE: Color = (0xFF, 0xFF, 0xFF)
EASA_BLUE: Color = (0x00, 0x7F, 0xC2)
ARTICLE_BLUE: Color = (0x00, 0x56, 0x91)
LINK_BLUE: Color = (0x00, 0x00, 0xFF)
FUTURE_PURPLE: Color = (0xA2, 0x5E, 0xAB)
BAND_COLORS: dict[SectionKind, Color] = {
    "rule": EASA_BLUE,
    "amc": (0xFB, 0xBC, 0x39),
    "gm": (0x16, 0xCC, 0x7F),
    "cs": (0x22, 0x2F, 0x64),
}
COLOR_CHANNEL_TOLERANCE = 24

PAGE_MARGIN = 72.0
BODY_FONT_SIZE = 11.0
MIN_HEADING_FONT_SIZE = 12.5


@cache
def is_same_color(color: Color, other: Color) -> bool:
    return all(abs(a - b) <= COLOR_CHANNEL_TOLERANCE for a, b in zip(color, other, strict=True))


def is_title_color(color: Color) -> bool:
    return is_same_color(color, ARTICLE_BLUE) or get_band_kind(color) is not None


def get_band_kind(color: Color) -> SectionKind | None:
    return next((kind for kind, band in BAND_COLORS.items() if is_same_color(color, band)), None)
