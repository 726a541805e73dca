"""Whom a section binds, from `scopes.toml`."""

import re
import tomllib
from pathlib import Path

from readback.library.models import Section

ANY_AIRCRAFT = "aeroplanes and helicopters"
AIRCRAFT_PATTERNS = {
    "aeroplanes": re.compile(r"\.(?:IDE|POL|FC)\.A\.|[–—-] aeroplanes\s*$", re.IGNORECASE),
    "helicopters": re.compile(r"\.(?:IDE|POL|FC)\.H\.|\.HESLO\.|[–—-] helicopters\s*$", re.IGNORECASE),
}
SCOPE_TEXTS = {
    re.compile(entry["pattern"]): entry["text"]
    for entry in tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))["scopes"]
}


def describe_scope(section: Section) -> str | None:
    rule_ref = section.rule_refs[0] if section.rule_refs else section.ref
    location = " | ".join([section.revision.document.code, rule_ref, *section.path, ""])
    text: str | None = next((text for pattern, text in SCOPE_TEXTS.items() if pattern.search(location)), None)
    heading = f"{rule_ref} {section.title}"
    named_aircraft = (name for name, pattern in AIRCRAFT_PATTERNS.items() if pattern.search(heading))
    return text and text.format(aircraft=next(named_aircraft, ANY_AIRCRAFT))
