"""Turns the character codes of a PDF into the Unicode text that a reader sees."""

import re
import unicodedata

# Word writes a symbol font's character as its 8-bit code plus this offset, in the private use area.
SYMBOL_CODE_OFFSET = 0xF000
SYMBOL_FONT_CHARACTERS = {
    **{code: chr(code) for code in range(0x20, 0x41)},
    **dict(enumerate("ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}~", start=0x41)),
    **dict(enumerate("′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…|—", start=0xA2)),
    0x2D: "−",
    0xD6: "√",
    0xD7: "·",
    0xDE: "⇒",
    0xE5: "∑",
}
DINGBAT_CHARACTERS = {0x20: " ", 0xE0: "→", 0xE8: "→", 0xFB: "✗", 0xFC: "✓", 0xFD: "☒", 0xFE: "☑"}
DINGBAT_CHARACTERS |= dict.fromkeys((0x63, 0x6F, 0x70, 0x71, 0x72, 0xA3, 0xA8), "☐")
DEFAULT_DINGBAT = "•"

# PDFium replaces a hyphen at the end of a line with U+0002 or U+FFFE.
REPLACEMENTS = str.maketrans(
    {
        **dict.fromkeys(map(chr, range(0x20)), ""),
        **dict.fromkeys("\u200b\u200c\u200d\u2060\ufeff", ""),
        **dict.fromkeys("\t\u00a0\u2002\u2003\u2007\u2009\u202f", " "),
        **dict.fromkeys("\x02\ufffe\u00ad\u2010\u2011", "-"),
    }
)
SYMBOL_CODE = re.compile("[\uf020-\uf0ff]")
LIGATURE_OR_MATH_LETTER = re.compile("[\ufb00-\ufb06\u210e\U0001d400-\U0001d7ff]")

SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹"
SUPERSCRIPTS = str.maketrans("0123456789+-−–()", f"{SUPERSCRIPT_DIGITS}⁺⁻⁻⁻⁽⁾")
NUMERIC_SUPERSCRIPT = re.compile(r"[\d+\-−–(), ]*\d[\d+\-−–(), ]*")
INLINE_SUPERSCRIPT = re.compile(r"st|nd|rd|th|TM|\W+", re.IGNORECASE)


def normalize_characters(text: str, font_name: str) -> str:
    text = text.translate(REPLACEMENTS)
    if text.isascii():
        return text
    characters = DINGBAT_CHARACTERS if "dings" in font_name else SYMBOL_FONT_CHARACTERS
    text = SYMBOL_CODE.sub(
        lambda code: characters.get(ord(code[0]) - SYMBOL_CODE_OFFSET, DEFAULT_DINGBAT), text
    )
    return LIGATURE_OR_MATH_LETTER.sub(lambda letter: unicodedata.normalize("NFKC", letter[0]), text)


def format_superscript(text: str) -> str:
    """Write raised text so that it cannot be read as part of the number before it: 10⁻⁹, m², 2^0.5."""
    content = text.strip()
    if NUMERIC_SUPERSCRIPT.fullmatch(content):
        return text.translate(SUPERSCRIPTS)
    if content == "o":
        return text.replace("o", "°")
    if INLINE_SUPERSCRIPT.fullmatch(content):
        return text
    return text.replace(content, f"^{content}")
