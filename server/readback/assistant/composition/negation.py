"""Finds the terms that a text negates, which term matching alone reads as present."""

import re

from readback.retrieval.text import extract_terms

# "non-" needs no entry, because "non-commercial" and "commercial" are different terms.
NEGATED_WORD_PATTERN = re.compile(
    r"\b(?:without|no|other than|excluding|(?:not|don['’]?t) (?:have|having|hold|holding|use|using))"
    r" (?:(?:the use of|using|holding|having|any|an?|the) )*([\w-]+)",
    re.IGNORECASE,
)


def find_negated_terms(text: str) -> frozenset[str]:
    """Return the term of "extensions" for "without the use of extensions"."""
    return frozenset(term for word in NEGATED_WORD_PATTERN.findall(text) for term in extract_terms(word))
