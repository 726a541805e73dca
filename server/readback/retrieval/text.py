"""Turns text into index terms. Rules, expansion queries and questions all pass through here."""

import re
import threading
import unicodedata
from functools import lru_cache

import Stemmer

# A compound such as "take off", "non-commercial" or "class 1" is one word.
# The single capture group makes `split` return separators and words alternately.
WORD_PATTERN = re.compile(
    r"""(?=\w)(
        (?:take[-\s]?offs?\b | class[-\s][123]\b
            | (?:pre|non|multi|anti|semi)[-\s][a-z]{2,} | (?:re|de|co|sub)-[a-z]{3,})
        | [^\W\d_][^\W_]*
        | \d{1,3}(?:[ ,\u00a0\u202f]\d{3})+(?!\d)
        | \d+(?:\.\d+)?
    )""",
    re.VERBOSE | re.IGNORECASE,
)
SEPARATOR_PATTERN = re.compile(r"[-\s,\u0300-\u036f]")
US_SUFFIX_PATTERN = re.compile(r"(?<=[a-z]{3}[iy])z(?=(?:e|ed|es|er|ers|ing|ation|ations)$)")
VOWELLESS_PLURAL_PATTERN = re.compile(r"[^aeiouy]{3,}s")

# Shorter words are mostly abbreviations, and stemming would turn ATS into "at".
MIN_STEMMED_LENGTH = 4
TERM_CACHE_SIZE = 65_536

BRITISH_STEMS = {
    "airfoil": "aerofoil",
    "airplan": "aeroplan",
    "aluminum": "aluminium",
    "behavior": "behaviour",
    "carburetor": "carburettor",
    "center": "centr",
    "centerlin": "centrelin",
    "color": "colour",
    "defens": "defenc",
    "fiber": "fibr",
    "gage": "gaug",
    "kilomet": "kilometr",
    "licens": "licenc",
    "liter": "litr",
    "maneuv": "manoeuvr",
    "meter": "metr",
    "program": "programm",
    "vapor": "vapour",
}

# Forms of one word that the stemmer leaves apart.
IRREGULAR_STEMS = {
    "bought": "buy",
    "carriag": "carri",
    "children": "child",
    "dri": "dry",
    "expiri": "expir",
    "failur": "fail",
    "feet": "ft",
    "flew": "fly",
    "fli": "fly",
    "flown": "fly",
    "foot": "ft",
    "gave": "give",
    "given": "give",
    "held": "hold",
    "issuanc": "issu",
    "kept": "keep",
    "lost": "lose",
    "made": "make",
    "maintain": "mainten",
    "minima": "minimum",
    "paid": "pay",
    "peopl": "person",
    "qualif": "qualifi",
    "registr": "regist",
    "sold": "sell",
    "suspens": "suspend",
    "taken": "take",
    "taught": "teach",
    "took": "take",
    "worn": "wear",
}
STEM_REPLACEMENTS = BRITISH_STEMS | IRREGULAR_STEMS

STOP_WORDS = frozenset(
    """
    a about also am an and any anybody anyone are aren as at be been being but by can cannot could couldn
    d did didn do does doesn doing don for from had has hasn have haven having he her here hi him his how i
    if in into is isn it its just ll m may me might mine must my of on or our please re really s shall she
    should shouldn so some such t than thanks that the their them then there these they this those to us ve
    very was wasn we were what whats which while whom whose why will with won would wouldn you your
    """.split()  # noqa: SIM905
)

_stemmer = Stemmer.Stemmer("english", 0)
# A Stemmer instance has internal state, and requests run in several threads.
_stemmer_lock = threading.Lock()


def normalize_word(word: str) -> str:
    """Return `word` in lower case, without accents, hyphens or digit separators."""
    return SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKD", word).lower())


@lru_cache(maxsize=TERM_CACHE_SIZE)
def convert_to_term(word: str) -> str:
    """Return the stem of `word` in British spelling. A stop word is returned unstemmed."""
    word = normalize_word(word)
    if len(word) < MIN_STEMMED_LENGTH or word in STOP_WORDS:
        return word
    if VOWELLESS_PLURAL_PATTERN.fullmatch(word):
        return word[:-1]
    with _stemmer_lock:
        stem: str = _stemmer.stemWord(US_SUFFIX_PATTERN.sub("s", word))
    return word if stem in STOP_WORDS else STEM_REPLACEMENTS.get(stem, stem)


def remove_format_characters(text: str) -> str:
    """Remove the soft hyphens and zero-width spaces that pasted text can hold inside a word."""
    if text.isprintable():
        return text
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text)


def extract_terms(text: str) -> list[str]:
    """Return the terms of `text` in order, without stop words."""
    return [term for term in map(convert_to_term, split_words(text)) if term not in STOP_WORDS]


def locate_terms(text: str) -> list[tuple[str, int, int]]:
    """Return each term of `extract_terms` with its start and end offset in `text`."""
    located = ((convert_to_term(match[0]), *match.span()) for match in WORD_PATTERN.finditer(text))
    return [(term, start, end) for term, start, end in located if term not in STOP_WORDS]
