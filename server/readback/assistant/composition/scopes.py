"""Whom a section binds, from `scopes.toml`."""

import re
import tomllib
from collections.abc import Sequence
from pathlib import Path

from readback.library.models import Section

DEFAULT_AIRCRAFT = "aeroplanes and helicopters"
AIRCRAFT_PATTERNS = {
    "aeroplanes": re.compile(r"\.(?:IDE|POL|FC)\.A\.|[–—-] aeroplanes$", re.IGNORECASE | re.MULTILINE),
    "helicopters": re.compile(
        r"\.(?:IDE|POL|FC)\.H\.|\.HESLO\.|[–—-] helicopters$", re.IGNORECASE | re.MULTILINE
    ),
}
SCOPE_ENTRIES: dict[re.Pattern[str], dict[str, str]] = {
    re.compile(entry["pattern"]): entry
    for entry in tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))["scopes"]
}


def describe_scope(section: Section, subheadings: Sequence[str]) -> str | None:
    """Return whom the text below `subheadings` binds, or None when the data file has no entry."""
    rule_ref = section.rule_refs[0] if section.rule_refs else section.ref
    location = " | ".join([section.revision.document.code, rule_ref, *section.path, ""])
    entry = next((entry for pattern, entry in SCOPE_ENTRIES.items() if pattern.search(location)), None)
    if entry is None:
        return None
    headings = "\n".join([rule_ref, section.title, *subheadings])
    named_aircraft = [name for name, pattern in AIRCRAFT_PATTERNS.items() if pattern.search(headings)]
    aircraft = named_aircraft[0] if len(named_aircraft) == 1 else entry.get("aircraft", DEFAULT_AIRCRAFT)
    return entry["text"].format(aircraft=aircraft)
