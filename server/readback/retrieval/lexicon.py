"""The index's words: term ids, synonyms, abbreviations, completions and spelling corrections."""

import re
from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from readback.retrieval.arrays import IntArray
from readback.retrieval.text import STOP_WORDS, normalize_word, split_words
from readback.retrieval.tokens import STOP_TERM_COUNT, Tokenizer

ABBREVIATION_PATTERN = re.compile(r" \(([A-Z][A-Za-z]{0,4}[A-Z])s?\)")
# "SUBPART DG: TRANSPORT OF DANGEROUS GOODS", or a row "AOC | air operator certificate" of a glossary.
GLOSSARY_PATTERN = re.compile(
    r"^(?:SUBPART )?([A-Z][A-Za-z]{0,4}[A-Z])(?: \| |: | )([A-Za-z -]{6,70})$", re.MULTILINE
)
# The books define these as abbreviations, but someone who types one means the word.
ORDINARY_WORDS = frozenset(
    """
    aim air ban cap case cast cop cot dot ear era fan far fast hot led log map pin rat rod sat set star wing
    """.split()  # noqa: SIM905
)
LONG_FORM_WINDOW = 100
MAX_SYNONYM_WORD_COUNT = 5
MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8
MAX_COMPLETION_COUNT = 6

Phrase = tuple[int, ...]


@dataclass(frozen=True)
class Lexicon:
    term_ids: dict[str, int]
    terms: list[str]
    term_frequencies: IntArray
    words: list[str]
    """Every normalised word of the library and the search data, sorted."""
    word_terms: list[int]
    synonyms: dict[Phrase, list[Phrase]]
    """Maps a phrase with its stop words to the content terms of each equivalent phrase."""

    def complete_prefix(self, prefix: str) -> list[int]:
        """Return the most frequent content terms that have a word which starts with `prefix`."""
        terms = {term for term in self.word_terms[self._find_prefix_range(prefix)] if term >= STOP_TERM_COUNT}
        return sorted(terms, key=lambda term: (-self.term_frequencies[term], term))[:MAX_COMPLETION_COUNT]

    def correct_spelling(self, word: str) -> int | None:
        """Return the term of the nearest known word with the same first letter."""
        if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha():
            return None
        word_range = self._find_prefix_range(word[0])
        max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
        matches = process.extract(
            word, self.words[word_range], scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        terms = [
            (distance, self.word_terms[word_range.start + position]) for _, distance, position in matches
        ]
        return (
            min(terms, key=lambda match: (match[0], -self.term_frequencies[match[1]]))[1] if terms else None
        )

    def find_synonyms(self, terms: Sequence[int]) -> list[tuple[Phrase, Phrase]]:
        """Return each run of `terms` that has a synonym, paired with each of its synonyms."""
        sequence = tuple(terms)
        return [
            (phrase, equivalent)
            for start in range(len(sequence))
            for end in range(start + 1, min(start + MAX_SYNONYM_WORD_COUNT, len(sequence)) + 1)
            if (phrase := sequence[start:end]) in self.synonyms
            for equivalent in self.synonyms[phrase]
        ]

    def _find_prefix_range(self, prefix: str) -> slice:
        return slice(bisect_left(self.words, prefix), bisect_left(self.words, prefix + "\uffff"))


def tokenize_synonyms(tokenizer: Tokenizer, pairs: Iterable[tuple[str, str]]) -> dict[Phrase, list[Phrase]]:
    """Return `Lexicon.synonyms` for pairs of a phrase and its equivalents, separated by semicolons."""
    texts = [text for phrase, others in pairs for other in others.split(";") for text in (phrase, other)]
    rows = tokenizer.tokenize_texts(texts).terms
    synonyms: dict[Phrase, list[Phrase]] = defaultdict(list)
    for row in range(0, len(texts), 2):
        phrase = tuple(rows[row].tolist())
        equivalent = tuple(term for term in rows[row + 1].tolist() if term >= STOP_TERM_COUNT)
        if equivalent and equivalent != phrase and equivalent not in synonyms[phrase]:
            synonyms[phrase].append(equivalent)
    return dict(synonyms)


def build_lexicon(
    tokenizer: Tokenizer, term_frequencies: IntArray, synonyms: dict[Phrase, list[Phrase]]
) -> Lexicon:
    word_terms = dict(sorted((normalize_word(word), term) for word, term in tokenizer.word_terms.items()))
    return Lexicon(
        term_ids=dict(tokenizer.term_ids),
        terms=list(tokenizer.term_ids),
        term_frequencies=term_frequencies,
        words=list(word_terms),
        word_terms=list(word_terms.values()),
        synonyms=synonyms,
    )


def mine_abbreviations(texts: Iterable[str]) -> list[tuple[str, str]]:
    """Return both directions of each "flight duty period (FDP)", with the most frequent long form."""
    long_forms: dict[str, Counter[str]] = defaultdict(Counter)
    for text in texts:
        for match in ABBREVIATION_PATTERN.finditer(text):
            preceding_text = text[max(0, match.start() - LONG_FORM_WINDOW) : match.start()]
            if long_form := _find_long_form(match[1].lower(), preceding_text.lower()):
                long_forms[match[1].lower()][long_form] += 1
        for match in GLOSSARY_PATTERN.finditer(text):
            if long_form := _find_long_form(match[1].lower(), match[2].lower()):
                long_forms[match[1].lower()][long_form] += 1
    pairs = [
        (abbreviation, counts.most_common(1)[0][0])
        for abbreviation, counts in long_forms.items()
        if abbreviation not in STOP_WORDS and abbreviation not in ORDINARY_WORDS
    ]
    return pairs + [(long_form, abbreviation) for abbreviation, long_form in pairs]


def _find_long_form(abbreviation: str, preceding_text: str) -> str | None:
    """Return the last words of `preceding_text` whose initials spell `abbreviation`."""
    words = split_words(preceding_text)
    remaining = abbreviation
    for position in reversed(range(len(words))):
        initials = "".join(part[0] for part in re.split(r"[-\s]", words[position]))
        if remaining.endswith(initials):
            remaining = remaining.removesuffix(initials)
        elif remaining.endswith(initials[0]):
            remaining = remaining[:-1]
        elif words[position] not in STOP_WORDS:
            return None
        if not remaining:
            return " ".join(words[position:])
    return None
