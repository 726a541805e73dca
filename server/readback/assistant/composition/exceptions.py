"""Finds the paragraphs of a section that change the meaning of a clause."""

import re
from collections.abc import Iterator

from readback.assistant.composition.outline import MarkerPath, Node, Outline

MARKERS = r"(?:\((?:[a-z]{1,4}|\d{1,2}[a-z]?)\))+"
BARE_NUMBER = rf"\d{{1,2}}[a-z]?\b(?![./]\d)(?:{MARKERS})?"
CONJUNCTION = r"(?:,| and| or| to| through) (?:points? )?"
REFERENCE_PATTERN = re.compile(
    rf"""(?P<rule>[A-Z\d][\w.]*[A-Z\d])?
    (?P<paths>{MARKERS}(?:{CONJUNCTION.replace(" ", "[ ]")}{MARKERS})*
        | (?:(?<=paragraph[ ])|(?<=paragraphs[ ])){BARE_NUMBER}(?:{CONJUNCTION.replace(" ", "[ ]")}{BARE_NUMBER})*)
    (?:[ ]of[ ](?:point[ ])?(?P<owner>Article[ ]\w+|[A-Z\d][\w.]*\w))?""",
    re.VERBOSE,
)
PATH_PATTERN = re.compile(rf"(?P<range>to |through )?(?P<path>{MARKERS}|{BARE_NUMBER})")
OVERRIDE_PATTERN = re.compile(
    r"derogation|notwithstanding|exception to|exempt|not apply|not applicable|need not|instead of|in lieu"
    r"|alternative to|may be (?:extended|increased|reduced|exceeded|replaced)"
)
RESERVATION_PATTERN = re.compile(
    r"\b(?:except|unless|subject to|without prejudice to|derogation|notwithstanding)\b[^.;:,]{0,70}$",
    re.IGNORECASE,
)
CONTRAST_PATTERN = re.compile(
    r"However|Nevertheless|Alternatively|By (?:way of )?derogation|Notwithstanding|Exception|Note\b"
    r"|Th(?:is|at|ese|ose|e above)\b"
)
CONTINUATION_PATTERN = re.compile(
    r"However|Nevertheless|Alternatively|Otherwise|In (?:that|this|such|these|those) |Such |Th(?:at|ese|ose) "
    r"|This (?!Part|Annex|Subpart|Section|Regulation|AMC|GM)|It |They "
)


def find_exceptions(outline: Outline, clause: Node, section_ref: str) -> list[Node]:
    """Return the paragraphs that override or qualify `clause`, in the section's order."""
    related = {*clause.lead_ins, *clause.list_subtree()}
    exceptions = {
        node
        for node in outline.nodes
        if node not in related
        and OVERRIDE_PATTERN.search(node.block.text.lower())
        and any(target in related for target, _ in _resolve_references(outline, node, section_ref))
    }
    for node in (*clause.lead_ins, clause):
        exceptions.update(_find_unreferenced_exceptions(outline, node, section_ref))
    return sorted(exceptions - related, key=lambda node: node.position)


def find_premises(outline: Outline, clause: Node, section_ref: str) -> list[Node]:
    """Return the paragraphs that `clause` defers to, departs from or continues."""
    premises = [
        target
        for node in (*clause.lead_ins, clause)
        for target, offset in _resolve_references(outline, node, section_ref)
        if RESERVATION_PATTERN.search(node.block.text, 0, offset)
    ]
    if not premises and CONTINUATION_PATTERN.match(clause.block.text):
        siblings = outline.list_siblings(clause)
        premises = siblings[: siblings.index(clause)][-1:]
    return [premise for premise in premises if premise not in clause.lead_ins]


def _find_unreferenced_exceptions(outline: Outline, node: Node, section_ref: str) -> list[Node]:
    """Return the next paragraph when it starts with a word such as "However" and names no other paragraph."""
    siblings = outline.list_siblings(node)
    return [
        sibling
        for sibling in siblings[siblings.index(node) + 1 :][:1]
        if CONTRAST_PATTERN.match(sibling.block.text)
        and not any(_resolve_references(outline, sibling, section_ref))
    ]


def _resolve_references(outline: Outline, node: Node, section_ref: str) -> Iterator[tuple[Node, int]]:
    """Yield each paragraph of the same section that `node` names, with the offset of the reference."""
    for reference in REFERENCE_PATTERN.finditer(node.block.text):
        if {reference["rule"], reference["owner"]} - {None, section_ref}:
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
