"""Reads a question: its terms, the rules and Parts that it names, and what kind of answer it expects."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

import numpy as np

from readback.retrieval.analysis import UNKNOWN_TERM, TermQuery, Words, build_term_query, read_words
from readback.retrieval.arrays import BoolArray
from readback.retrieval.contracts import Question
from readback.retrieval.facets import (
    convert_scopes_to_facets,
    find_question_facets,
    merge_facets,
    remove_overridden_words,
)
from readback.retrieval.index import Index
from readback.retrieval.named_rules import NamedRule, find_named_parts, find_named_rules, remove_references
from readback.retrieval.text import remove_format_characters

INHERITED_EMPHASIS = 0.8
# The text of Part-145 hardly uses the words "Part-145"; other Parts that cite it do.
PART_NAME_EMPHASIS = 0.25
MAX_WORD_COUNT_BESIDE_GENERIC_REFERENCE = 1

DEFINITION_PATTERN = re.compile(
    r"\b(defin\w+|meaning|meant by|stands? for|means?\W*$|counts? as|considered)\b"
    r"|^\W*what(?:['’]?s| is| are) (?:an? |the )?(?!(?:the|max|min)\w* )[\w/-]+(?: [\w/-]+){0,3}\W*$",
    re.IGNORECASE,
)
DURATION_PATTERN = re.compile(
    r"how (long|often|soon|early|old|many (hours|days|months|years))|\b(valid|validity|deadline|interval)\b",
    re.IGNORECASE,
)
QUANTITY_PATTERN = re.compile(
    r"how (many|much|high|low|far|close|heavy|fast)|\b(max|min)(imum|ima)?\b|\blimits?\b", re.IGNORECASE
)
# Words of conversation, which would otherwise count as rare and telling terms.
FILLER_PATTERN = re.compile(
    r"\b(actually|anyway|anything|basically|clarify|confused|exactly|explain|guys|hello|honestly|know|simply"
    r"|something|somebody|someone|sure|surely|tell me|think|thought|understand|want(?:s|ed)? to|wondering)\b",
    re.IGNORECASE,
)
# A follow-up keeps the subject of the previous question, but not what that asked about it.
ASPECT_PATTERN = re.compile(r"\bhow \w+|\b(valid|validity|need|required|when|who|means?)\b", re.IGNORECASE)


@dataclass(frozen=True)
class AnalyzedQuestion:
    words: Words
    """The question's own words, without its references."""
    query: TermQuery
    named_rules: list[NamedRule]
    """The rules that must lead the answer."""
    hinted_rules: list[int]
    """The rules of an ambiguous reference, or of a reference in the previous question."""
    named_parts: list[int]
    is_named_part: BoolArray
    """`named_parts` as a mask over `Index.part_codes`."""
    facets: int
    user_facets: int
    """The user's scopes, in the dimensions that the question leaves open."""
    is_follow_up: bool
    asks_definition: bool
    asks_duration: bool
    asks_quantity: bool
    today: date


def analyze_question(index: Index, question: Question, context: Sequence[str] = ()) -> AnalyzedQuestion:
    """`context` holds the earlier questions whose subject `question` inherits, newest first."""
    text = remove_format_characters(question.text)
    context = [remove_format_characters(context_text) for context_text in context]
    references = find_named_rules(index, text)
    words = read_words(index.lexicon, FILLER_PATTERN.sub(" ", remove_references(text, references)))
    is_bare_reference = (
        len(words.content_terms) + words.unknown_count <= MAX_WORD_COUNT_BESIDE_GENERIC_REFERENCE
    )
    named_rules = [reference for reference in references if is_bare_reference or not reference.is_ambiguous]
    hints = [reference for reference in references if reference not in named_rules]

    facets = find_question_facets(text)
    terms = list(words.terms)
    for context_text in context:
        context_text = remove_overridden_words(ASPECT_PATTERN.sub(" ", context_text), facets)
        facets = merge_facets(facets, find_question_facets(context_text))
        inherited_references = find_named_rules(index, context_text)
        hints += inherited_references
        terms += [
            UNKNOWN_TERM,
            *read_words(index.lexicon, remove_references(context_text, inherited_references)).terms,
        ]

    named_parts = find_named_parts(index, text) or find_named_parts(index, " ".join(context))
    part_names = " ".join(name for name in named_parts if not name.isalpha())
    emphases = dict.fromkeys(set(terms).difference(words.terms), INHERITED_EMPHASIS)
    emphases |= dict.fromkeys(read_words(index.lexicon, part_names).terms, PART_NAME_EMPHASIS)
    part_numbers = [part for parts in named_parts.values() for part in parts]
    is_named_part = np.zeros(len(index.part_codes), bool)
    is_named_part[part_numbers] = True
    return AnalyzedQuestion(
        words=words,
        query=build_term_query(index, terms, emphases),
        named_rules=named_rules,
        hinted_rules=[rule for hint in hints for rule in hint.rules],
        named_parts=part_numbers,
        is_named_part=is_named_part,
        facets=facets,
        user_facets=merge_facets(facets, convert_scopes_to_facets(question.scopes)) & ~facets,
        is_follow_up=bool(context),
        asks_definition=not named_rules and bool(DEFINITION_PATTERN.search(text)),
        asks_duration=bool(DURATION_PATTERN.search(text)),
        asks_quantity=bool(QUANTITY_PATTERN.search(text)),
        today=question.today,
    )
