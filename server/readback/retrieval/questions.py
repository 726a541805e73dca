"""Reads a question: its terms, the rule that it names, and what it inherits as a follow-up."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from readback.retrieval.analysis import TermQuery, Words, build_term_query, read_words
from readback.retrieval.contracts import Question
from readback.retrieval.facets import convert_scopes_to_facets, find_question_facets, merge_facets
from readback.retrieval.index import Index
from readback.retrieval.named_rules import NamedRule, find_named_rules, remove_references
from readback.retrieval.text import extract_terms

DEFINITION_PATTERN = re.compile(
    r"\b(defin\w+|meaning|meant by|stands? for|means?\W*$|counts? as|considered)\b"
    r"|^\W*what(?:['’]?s| is| are) (?:an? |the )?(?!(?:the|max|min)\w* )(?:[\w/-]+ ?){1,4}\W*$",
    re.IGNORECASE,
)
DURATION_QUESTION_PATTERN = re.compile(
    r"how (long|often|soon|early|old|many (hours|days|months|years))|\b(valid|validity|deadline|interval)\b",
    re.IGNORECASE,
)
QUANTITY_QUESTION_PATTERN = re.compile(
    r"how (many|much|high|low|far|close|heavy|fast)|\b(max|min)(imum|ima)?\b|\blimits?\b", re.IGNORECASE
)
CONTINUATION_PATTERN = re.compile(
    r"\W*(?:(?:ok|okay|thanks|so)\W+)*(and|but|or|also|then|even|same|what about|how about|what if)\b",
    re.IGNORECASE,
)
ANAPHORA_PATTERN = re.compile(
    r"\b(it|its|that|this|they|them|their|those|these|he|she|one|ones|instead|too|then|exceptions?)\b",
    re.IGNORECASE,
)
EXPLETIVE_PATTERN = re.compile(r"\b(is it|it is) \w+ (to|that|for)\b|\bdoes it take\b", re.IGNORECASE)
MAX_FOLLOW_UP_TERM_COUNT = 5
MAX_TERMS_BEFORE_ANAPHORA = 2
MAX_CONTEXT_QUESTION_COUNT = 3


@dataclass(frozen=True)
class AnalyzedQuestion:
    words: Words
    query: TermQuery
    named_rules: list[NamedRule]
    inherited_rules: list[NamedRule]
    facets: int
    user_facets: int
    """The user's scopes, in the dimensions that the question leaves open."""
    is_follow_up: bool
    asks_definition: bool
    asks_duration: bool
    asks_quantity: bool
    today: date


def analyze_question(index: Index, question: Question) -> AnalyzedQuestion:
    text = question.text
    named_rules = find_named_rules(index, text)
    context_texts = [] if named_rules else _select_context(text, question.previous_texts)
    context = " \n".join(context_texts)
    inherited_rules = find_named_rules(index, context)
    words = read_words(index.lexicon, remove_references(text, named_rules))
    inherited_words = read_words(index.lexicon, remove_references(context, inherited_rules))
    facets = find_question_facets(text)
    for context_text in context_texts:
        facets = merge_facets(facets, find_question_facets(context_text))
    return AnalyzedQuestion(
        words=words,
        query=build_term_query(index, words.terms, inherited_words.terms),
        named_rules=named_rules,
        inherited_rules=inherited_rules,
        facets=facets,
        user_facets=merge_facets(facets, convert_scopes_to_facets(question.scopes)) & ~facets,
        is_follow_up=bool(context_texts),
        asks_definition=bool(DEFINITION_PATTERN.search(text)) and not named_rules,
        asks_duration=bool(DURATION_QUESTION_PATTERN.search(text)),
        asks_quantity=bool(QUANTITY_QUESTION_PATTERN.search(text)),
        today=question.today,
    )


def is_follow_up(text: str) -> bool:
    if CONTINUATION_PATTERN.match(text):
        return True
    anaphora = ANAPHORA_PATTERN.search(EXPLETIVE_PATTERN.sub("", text))
    return (
        anaphora is not None
        and len(extract_terms(text)) <= MAX_FOLLOW_UP_TERM_COUNT
        and len(extract_terms(anaphora.string[: anaphora.start()])) <= MAX_TERMS_BEFORE_ANAPHORA
    )


def _select_context(text: str, previous_texts: Sequence[str]) -> list[str]:
    """Return the questions that `text` continues, newest first, back to the one that set the subject."""
    context = []
    for previous_text in reversed(previous_texts):
        if not is_follow_up(text):
            break
        context.append(previous_text)
        text = previous_text
    return context[: MAX_CONTEXT_QUESTION_COUNT - 1] + context[MAX_CONTEXT_QUESTION_COUNT - 1 :][-1:]
