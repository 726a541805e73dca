"""Reads what is typed in the search box: references, quoted phrases, typos and a half-typed last word."""

import re
from bisect import bisect_left
from dataclasses import dataclass

import numpy as np

from readback.retrieval.analysis import UNKNOWN_TERM, TermQuery, build_term_query, find_term, read_words
from readback.retrieval.index import Index
from readback.retrieval.named_rules import NamedRule, find_named_parts, find_named_rules, remove_references
from readback.retrieval.references import build_reference_key
from readback.retrieval.text import normalize_word, remove_format_characters, split_words
from readback.retrieval.tokens import STOP_TERM_COUNT

QUOTED_PHRASE_PATTERN = re.compile(r'["“”„«]([^"“”„«»]+)["“”»]|(?<!\w)[\'‘]([^\'‘’]+)[\'’](?!\w)')
PARTIAL_REFERENCE_PATTERN = re.compile(
    r"\s*(?:part[-\s]?|cs\s)?(\w+\.[\w.\s]*|[a-z\s]+\d+\s*|(?:oro|aro|cat|spa|ncc|nco|spo)\s[a-z\s]+)",
    re.IGNORECASE,
)
NUMERAL_PATTERN = re.compile(r"\d.*|[ivx]+", re.IGNORECASE)
MAX_PREFIXED_RULE_COUNT = 300
COMPLETION_WEIGHT = 0.6

Word = list[int]
"""The terms that one typed word may stand for, likeliest first. Empty for an unknown word."""


@dataclass(frozen=True)
class SearchQuery:
    words: list[Word]
    is_last_word_ambiguous: bool
    """It is a word as typed, and also the start of longer ones."""
    terms: TermQuery
    """The other completions of a half-typed last word count as its synonyms."""
    required_phrases: list[list[Word]]
    named_rules: list[NamedRule]
    prefixed_rules: list[int]
    """The rules whose reference starts with the whole text, such as `ORO.FTL.2` or `Part-145`."""

    @property
    def unknown_count(self) -> int:
        return self.words.count([])


def parse_search_query(index: Index, text: str) -> SearchQuery:
    text = remove_format_characters(text)
    named_rules = find_named_rules(index, text)
    prefixed_rules = _find_prefixed_rules(index, text) or _find_part_rules(index, text)
    free_text = "" if prefixed_rules else remove_references(text, named_rules)
    words = [_list_known(term) for term in read_words(index.lexicon, free_text).terms]
    is_last_word_ambiguous = False
    if words and free_text[-1].isalnum():
        exact, completions = _complete_word(index, split_words(free_text)[-1], len(words))
        words[-1] = exact + completions or words[-1]
        is_last_word_ambiguous = bool(exact and completions)
    terms = build_term_query(index, [word[0] if word else UNKNOWN_TERM for word in words], {})
    quoted_texts = [double or single for double, single in QUOTED_PHRASE_PATTERN.findall(free_text)]
    return SearchQuery(
        words=words,
        is_last_word_ambiguous=is_last_word_ambiguous,
        terms=_add_completions(terms, words[-1] if words else []),
        required_phrases=[
            [_list_known(find_term(index.lexicon, word)) for word in phrase]
            for phrase in map(split_words, quoted_texts)
            if phrase
        ],
        named_rules=named_rules,
        prefixed_rules=prefixed_rules[:MAX_PREFIXED_RULE_COUNT],
    )


def _list_known(term: int) -> Word:
    return [] if term == UNKNOWN_TERM else [term]


def _complete_word(index: Index, word: str, word_count: int) -> tuple[Word, Word]:
    """Return the term of the last word if it makes sense as typed, and the other terms that it may become."""
    term = find_term(index.lexicon, word)
    is_stop_word = 0 <= term < STOP_TERM_COUNT
    if NUMERAL_PATTERN.fullmatch(word) or (is_stop_word and word_count > 1):
        return _list_known(term), []
    is_in_library = term >= STOP_TERM_COUNT and index.passages.contents.count_items(term) > 0
    exact = [term] if is_in_library or (term,) in index.lexicon.synonyms else []
    return exact, [
        other for other in index.lexicon.complete_prefix(normalize_word(word)) if other not in exact
    ]


def _add_completions(query: TermQuery, last_word: Word) -> TermQuery:
    terms = query.terms.tolist()
    completions = [term for term in last_word[1:] if term not in terms]
    if not completions or last_word[0] not in terms[: query.concept_count]:
        return query
    concept = terms.index(last_word[0])
    shares = np.zeros((query.concept_count, len(completions)), np.float32)
    shares[concept] = 1
    return TermQuery(
        terms=np.array(terms + completions),
        weights=np.append(query.weights, [COMPLETION_WEIGHT * query.weights[concept]] * len(completions)),
        synonym_shares=np.hstack([query.synonym_shares, shares]),
    )


def _find_prefixed_rules(index: Index, text: str) -> list[int]:
    match = PARTIAL_REFERENCE_PATTERN.fullmatch(text)
    prefix = build_reference_key(match[1]) if match else ""
    if not prefix:
        return []
    keys = index.rules.reference_keys
    first = bisect_left(keys, prefix)
    matching_keys = [key for key in keys[first : first + MAX_PREFIXED_RULE_COUNT] if key.startswith(prefix)]
    rules = {rule for key in matching_keys for rule in index.rules.by_reference[key]}
    return sorted(rule for rule in rules if index.rules.is_loaded[rule])


def _find_part_rules(index: Index, text: str) -> list[int]:
    """Return the rules of the Part that `text` names in full. A bare code such as CAMO is a word too."""
    parts = [] if text.strip().isalpha() else find_named_parts(index, text).get(text.strip())
    if not parts:
        return []
    rules: list[int] = np.flatnonzero(np.isin(index.rules.parts, parts) & index.rules.is_loaded).tolist()
    return rules
