"""Reads what is typed in the search box: references, quoted phrases, typos and a half-typed last word."""

import re
from bisect import bisect_left
from dataclasses import dataclass

from readback.retrieval.analysis import UNKNOWN_TERM, read_words
from readback.retrieval.index import Index
from readback.retrieval.named_rules import NamedRule, find_named_rules, remove_references
from readback.retrieval.references import build_reference_key
from readback.retrieval.text import convert_to_term, normalize_word, split_words
from readback.retrieval.tokens import STOP_TERM_COUNT

QUOTED_PHRASE_PATTERN = re.compile(r'["“”„«]([^"“”„«»]+)["“”»]|(?<!\w)[\'‘]([^\'‘’]+)[\'’](?!\w)')
PARTIAL_REFERENCE_PATTERN = re.compile(r"\s*(?:part[-\s]?)?(\w+\.[\w.]*|[a-z\s]+\d+)\s*", re.IGNORECASE)
PART_LABEL_PATTERN = re.compile(r"^\s*(?:part|cs)[-\s]*$", re.IGNORECASE)
MAX_PARTIAL_REFERENCE_COUNT = 100

Word = list[int]
"""The terms that one typed word may stand for, likeliest first. Empty for an unknown word."""


@dataclass(frozen=True)
class SearchQuery:
    words: list[Word]
    required_phrases: list[list[Word]]
    named_rules: list[NamedRule]
    prefixed_rules: list[int]
    """The rules whose reference starts with the whole text, such as `ORO.FTL.2`."""

    @property
    def content_words(self) -> list[Word]:
        return [word for word in self.words if not word or word[0] >= STOP_TERM_COUNT]


def parse_search_query(index: Index, text: str) -> SearchQuery:
    quoted_texts = [double or single for double, single in QUOTED_PHRASE_PATTERN.findall(text)]
    named_rules = find_named_rules(index, text)
    free_text = PART_LABEL_PATTERN.sub("", remove_references(text, named_rules))
    words = [_list_known([term]) for term in read_words(index.lexicon, free_text).terms]
    if words and free_text[-1].isalnum():
        words[-1] = _complete_word(index, split_words(free_text)[-1], len(words)) or words[-1]
    phrases = [
        [
            _list_known([index.lexicon.term_ids.get(convert_to_term(word), UNKNOWN_TERM)])
            for word in typed_words
        ]
        for quoted_text in quoted_texts
        if (typed_words := split_words(quoted_text))
    ]
    return SearchQuery(words, phrases, named_rules, _find_prefixed_rules(index, text))


def _list_known(terms: list[int]) -> Word:
    return [term for term in terms if term != UNKNOWN_TERM]


def _complete_word(index: Index, word: str, word_count: int) -> Word:
    """Return the terms that the last word may become. A word that is complete as typed comes first."""
    exact = _list_known([index.lexicon.term_ids.get(convert_to_term(word), UNKNOWN_TERM)])
    if exact and (word.isdigit() or (exact[0] < STOP_TERM_COUNT and word_count > 1)):
        return exact
    completions = index.lexicon.complete_prefix(normalize_word(word))
    return list(dict.fromkeys([term for term in exact if term >= STOP_TERM_COUNT] + completions))


def _find_prefixed_rules(index: Index, text: str) -> list[int]:
    match = PARTIAL_REFERENCE_PATTERN.fullmatch(text)
    prefix = build_reference_key(match[1]) if match else ""
    if not prefix:
        return []
    keys = index.rules.reference_keys
    first = bisect_left(keys, prefix)
    matching_keys = [
        key for key in keys[first : first + MAX_PARTIAL_REFERENCE_COUNT] if key.startswith(prefix)
    ]
    return sorted({rule for key in matching_keys for rule in index.rules.by_reference[key]})
