"""Rules that a book still prints although they have ended. `data/ended_rules.toml` lists them."""

import re
import tomllib
from dataclasses import dataclass

from readback.retrieval.expansion_data import DATA_DIRECTORY
from readback.retrieval.rule_catalog import Rule


@dataclass(frozen=True)
class EndedRules:
    document: str
    heading: str
    notice: str
    source: str


ENDED_RULES = [
    EndedRules(**entry)
    for entry in tomllib.loads((DATA_DIRECTORY / "ended_rules.toml").read_text(encoding="utf-8"))["ended"]
]


def find_ended_notice(rule: Rule, title: str) -> str | None:
    """Return the sentence that tells a user that the rule has ended, or None for a rule in force."""
    for ended in ENDED_RULES:
        if ended.document == rule.document_code and re.search(ended.heading, f"{rule.ref} {title}"):
            return f"{ended.notice} Source: {ended.source}."
    return None
