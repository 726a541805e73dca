"""Recognises rule references however they are typed: `cat op mpa 110`, `FCL710`, `GM 1 145.A.30 (e)`."""

import re
from collections.abc import Container, Sequence
from dataclasses import dataclass
from functools import lru_cache

ATOM_PATTERN = re.compile(r"[A-Za-z]+|[0-9]+")
ATOM_SEPARATOR_PATTERN = re.compile(r"[\s._\-‐‑–]{0,3}")
KIND_PREFIX_PATTERN = re.compile(
    r"(?<![a-z])(AMC|GM)\s?([0-9]{0,2})[\s.\-]*(?:(?:to|for|of|on)\s+)?(?:(?:part|cs)[\s\-]*)?$",
    re.IGNORECASE,
)
KIND_SUFFIX_PATTERN = re.compile(r"[\s,]*(AMC|GM)\s?([0-9]{0,2})(?![\w.])", re.IGNORECASE)
SECTION_PREFIX_PATTERN = re.compile(r"^(AMC|GM)\s?(?:No\.? ?)?([0-9]{0,2})[a-z]?\s+(?:to\s+)?")
# A bracketed marker; a bare one that touches the text before it; or a lone letter before a bracket.
MARKER_PATTERN = re.compile(
    r"\s?\(\s?([a-z]{1,4}|[0-9]{1,3}[a-z]?)\s?\)|\.?([a-z]|[0-9]{1,2})(?![a-z])|\s([a-z])(?=\s?\(|\s*$)",
    re.IGNORECASE,
)
REFERENCE_HINT_PATTERN = re.compile(r"[0-9]|appendix|annex", re.IGNORECASE)
GENERIC_KEY_PATTERN = re.compile(r"ARTICLE|APPENDIX|ANNEX")

MarkerPath = tuple[str, ...]
"""The markers that lead to a paragraph, in lower case without brackets: ("b", "2")."""

MAX_ATOM_COUNT = 8
KIND_PREFIX_WINDOW = 24
MARKER_CACHE_SIZE = 4_096


@dataclass(frozen=True)
class TypedReference:
    key: str
    start: int
    end: int
    """Offsets of the whole reference in the text, with its AMC or GM label and its paragraph."""
    kind: str | None
    """`amc` or `gm` when the text names one."""
    number: str
    paragraph: MarkerPath

    @property
    def is_generic(self) -> bool:
        """Whether many regulations have a rule of this name, such as "Article 2"."""
        return GENERIC_KEY_PATTERN.match(self.key) is not None


def build_reference_key(reference: str) -> str:
    """Return a key that ignores case, separators and leading zeros: CAO.A.090 gives CAOA90."""
    return _join_atoms(ATOM_PATTERN.findall(reference))


def split_section_ref(section_ref: str) -> tuple[str, str, MarkerPath]:
    """Split a heading's reference into AMC or GM number, rule and paragraph markers.

    `AMC1 145.A.30(e)` gives `("1", "145.A.30", ("e",))`.
    """
    prefix = SECTION_PREFIX_PATTERN.match(section_ref)
    rest = section_ref[prefix.end() :] if prefix else section_ref
    rule_ref = re.split(r"[(;,&]| and ", rest)[0].strip()
    return prefix[2] if prefix else "", rule_ref, split_markers(rest[len(rule_ref) :])


@lru_cache(maxsize=MARKER_CACHE_SIZE)
def split_markers(marker_path: str) -> MarkerPath:
    """Return `("b", "2")` for `(b)(2)`."""
    return tuple(re.findall(r"[a-z0-9]+", marker_path.lower()))


def find_references(text: str, known_keys: Container[str]) -> list[TypedReference]:
    """Return the references in `text` whose key is in `known_keys`, in order."""
    if not REFERENCE_HINT_PATTERN.search(text):
        return []
    atoms = list(ATOM_PATTERN.finditer(text))
    references: list[TypedReference] = []
    for index, atom in enumerate(atoms):
        if references and atom.start() < references[-1].end:
            continue
        match = _match_longest_key(text, atoms[index : index + MAX_ATOM_COUNT], known_keys)
        if match:
            references.append(_read_qualifiers(text, match[0], atom.start(), match[1]))
    return references


def _join_atoms(atoms: Sequence[str]) -> str:
    key = ""
    for atom in atoms:
        key = _append_atom(key, atom)
    return key


def _append_atom(key: str, atom: str) -> str:
    if not atom.isdigit():
        return key + atom.upper()
    return key + ("." if key[-1:].isdigit() else "") + (atom.lstrip("0") or "0")


def _match_longest_key(
    text: str, atoms: Sequence[re.Match[str]], known_keys: Container[str]
) -> tuple[str, int] | None:
    longest = None
    key = ""
    for index, atom in enumerate(atoms):
        separator = text[atoms[index - 1].end() : atom.start()] if index else ""
        if not ATOM_SEPARATOR_PATTERN.fullmatch(separator):
            break
        key = _append_atom(key, atom[0])
        # In "FCL.740 a rating...", the article does not make the reference FCL.740.A.
        is_article = atom[0] == "a" and separator[-1:].isspace() and bool(text[atom.end() :].strip(" ?"))
        if key in known_keys and not is_article:
            longest = key, atom.end()
    return longest


def _read_qualifiers(text: str, key: str, start: int, end: int) -> TypedReference:
    markers = []
    while marker := MARKER_PATTERN.match(text, end):
        markers.append((marker[1] or marker[2] or marker[3]).lower())
        end = marker.end()
    label = KIND_PREFIX_PATTERN.search(text, max(0, start - KIND_PREFIX_WINDOW), start)
    if label:
        start = label.start()
    elif label := KIND_SUFFIX_PATTERN.match(text, end):
        end = label.end()
    kind, number = (label[1].lower(), label[2]) if label else (None, "")
    return TypedReference(key, start, end, kind, number, tuple(markers))
