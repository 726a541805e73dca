"""Whom and what situation a text is specific to, as a bit mask. `data/facets.toml` defines the facets."""

import re
import tomllib
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np

from readback.accounts.scopes import Scope
from readback.retrieval.arrays import BoolArray, FloatArray, IntArray
from readback.retrieval.expansion_data import DATA_DIRECTORY

NEVER_MATCHING_PATTERN = r"^\b\B"


@dataclass(frozen=True)
class Facet:
    name: str
    dimension: str
    bit: int
    question_pattern: re.Pattern[str]
    reference_pattern: re.Pattern[str]
    heading_pattern: re.Pattern[str]


def _load_facets() -> list[Facet]:
    dimensions = tomllib.loads((DATA_DIRECTORY / "facets.toml").read_text(encoding="utf-8"))
    entries = [(dimension, name, facets[name]) for dimension, facets in dimensions.items() for name in facets]
    return [
        Facet(
            name,
            dimension,
            1 << position,
            re.compile(patterns["question"]),
            re.compile(patterns.get("reference", NEVER_MATCHING_PATTERN)),
            re.compile(patterns.get("heading", NEVER_MATCHING_PATTERN)),
        )
        for position, (dimension, name, patterns) in enumerate(entries)
    ]


FACETS = _load_facets()
DIMENSION_MASKS = {
    facet.dimension: sum(other.bit for other in FACETS if other.dimension == facet.dimension)
    for facet in FACETS
}
SCOPE_BITS = {scope.value: facet.bit for scope in Scope for facet in FACETS if facet.name == scope}
SCOPE_MASK = sum(SCOPE_BITS.values())


def find_question_facets(question: str) -> int:
    question = question.lower()
    return sum(facet.bit for facet in FACETS if facet.question_pattern.search(question))


def find_reference_facets(document_code: str, rule_ref: str) -> int:
    return sum(facet.bit for facet in FACETS if facet.reference_pattern.search(f"{document_code} {rule_ref}"))


def find_heading_facets(heading: str) -> int:
    heading = heading.lower()
    return sum(facet.bit for facet in FACETS if facet.heading_pattern.search(heading))


def merge_facets(preferred: int, fallback: int) -> int:
    """Return `preferred`, with the bits of `fallback` in each dimension that `preferred` leaves open."""
    return preferred | sum(fallback & mask for mask in DIMENSION_MASKS.values() if not preferred & mask)


def remove_overridden_words(question: str, overriding: int) -> str:
    """Remove the words that choose another facet than `overriding`: "aeroplane", given "helicopter"."""
    question = question.lower()
    for facet in FACETS:
        if overriding & DIMENSION_MASKS[facet.dimension] and not overriding & facet.bit:
            question = facet.question_pattern.sub(" ", question)
    return question


def convert_scopes_to_facets(scopes: Iterable[str]) -> int:
    return sum(SCOPE_BITS[scope] for scope in set(scopes))


def convert_facets_to_scopes(facets: int) -> frozenset[str]:
    return frozenset(scope for scope, bit in SCOPE_BITS.items() if facets & bit)


def find_conflicts(chosen: int, item_facets: IntArray) -> dict[str, BoolArray]:
    """Return, for each dimension in which `chosen` has a facet, the items that have only other facets."""
    return {
        dimension: (item_facets & mask > 0) & (item_facets & (chosen & mask) == 0)
        for dimension, mask in DIMENSION_MASKS.items()
        if chosen & mask
    }


def score_facets(chosen: int, item_facets: IntArray) -> FloatArray:
    """Return 1 for each facet that an item shares with `chosen`, less 1 for each conflicting dimension."""
    scores: FloatArray = np.bitwise_count(item_facets & chosen).astype(float)
    for has_conflict in find_conflicts(chosen, item_facets).values():
        scores -= has_conflict
    return scores


def check_special_aircraft(item_facets: IntArray) -> BoolArray:
    """Return which items are for helicopters, drones or the like, and not for aeroplanes."""
    has_aircraft = item_facets & DIMENSION_MASKS["aircraft"] > 0
    is_special: BoolArray = has_aircraft & (item_facets & SCOPE_BITS[Scope.AEROPLANE] == 0)
    return is_special
