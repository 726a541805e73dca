"""Resolves a paragraph's references to other paragraphs of its own section."""

import re
from collections.abc import Iterator

from readback.assistant.composition.outline import MarkerPath, Node, Outline

MARKERS = r"(?:\((?:[a-z]{1,4}|\d{1,2}[a-z]?)\))+"
BARE_NUMBER = rf"\d{{1,2}}[a-z]?\b(?![./]\d)(?:{MARKERS})?"
CONJUNCTION = r"(?:,|\ and|\ or|\ to|\ through)\ (?:points?\ )?"
# Matches "M.A.901(c)", "points (a) to (d)", "paragraphs 1 and 2" and "point (c) of point M.A.901".
REFERENCE_PATTERN = re.compile(
    rf"""(?P<rule>\b[A-Z\d]\w*(?:\.\w+)+)?
    (?P<paths>{MARKERS}(?:{CONJUNCTION}{MARKERS})*
        | paragraphs?\ {BARE_NUMBER}(?:{CONJUNCTION}{BARE_NUMBER})*)
    (?:\ of\ (?:point\ )?(?P<owner>Article\ \w+|[A-Z\d][\w.]*\w))?""",
    re.VERBOSE,
)
PATH_PATTERN = re.compile(rf"(?P<range>to |through )?(?P<path>{MARKERS}|{BARE_NUMBER})")


def resolve_references(outline: Outline, node: Node, section_ref: str) -> Iterator[tuple[Node, int]]:
    """Yield each paragraph of the same section that `node` names, with the offset of the reference."""
    text = node.block.text
    for reference in REFERENCE_PATTERN.finditer(text):
        # A marker that touches a word, as in "Article 5(2)" or "CPL(a)", is not a paragraph of this section.
        is_suffix = text[reference.start() - 1 : reference.start()].isalnum()
        if is_suffix or {reference["rule"], reference["owner"]} - {None, section_ref}:
            continue
        previous = None
        for match in PATH_PATTERN.finditer(reference["paths"]):
            # In "(b)(1) and (2)", the second path is relative to the first.
            target = _resolve_path(outline, previous or node, tuple(re.findall(r"\w+", match["path"])))
            if target is None:
                continue
            start = previous.position + 1 if previous and match["range"] else target.position
            for covered in outline.nodes[start : target.position + 1]:
                if covered.parent is target.parent:
                    yield covered, reference.start()
            previous = target


def _resolve_path(outline: Outline, origin: Node, path: MarkerPath) -> Node | None:
    """Look `path` up beside `origin` first, then beside each paragraph that encloses it."""
    prefixes = (origin.marker_path[:length] for length in range(len(origin.marker_path), -1, -1))
    targets = (outline.find_paragraph(prefix + path) for prefix in prefixes)
    return next((target for target in targets if target and target.parent is not origin), None)
