"""What a question looks for in a clause: its weighted terms, and the kind of figure that it asks for."""

import math
import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from readback.assistant.composition.negation import find_negated_terms
from readback.retrieval import questions
from readback.retrieval.contracts import Question, Retrieval
from readback.retrieval.text import extract_terms

NUMBER = r"(?<![\w.(/-])(?:\d+(?:[ \u00a0,.:]\d+)*|one|two|three|four|five|six|seven|eight|nine|ten|twelve)"
TIME_UNIT = r"(?:[a-z]+ )?(?:second|minute|hour|day|night|week|month|year)s?\b"
DURATION_PATTERN = re.compile(
    rf"{NUMBER}[- \u00a0]{TIME_UNIT}|\b(?:annually|unlimited duration|every year)\b", re.IGNORECASE
)
COUNT_PATTERN = re.compile(rf"{NUMBER} (?!{TIME_UNIT}|(?:of|to|and|or|in|for)\b)[a-z]+", re.IGNORECASE)
QUANTITY_PATTERN = re.compile(
    rf"{DURATION_PATTERN.pattern}|\bFL ?\d+"
    rf"|{NUMBER}[ \u00a0]?(?:%|°|(?:kg|g|lbs?|ft|m|km|NM|kts?|knots|metres?|feet|litres?)\b)"
    rf"|(?:at least|more than|less than|up to|maximum of|minimum of|exceed) {NUMBER}",
    re.IGNORECASE,
)
MEASUREMENT_PATTERN = re.compile(rf"({NUMBER})[ \u00a0]?(kg|g|lb|ft|m|km|nm|kt)s?\b")
FIGURE_PATTERNS_BY_QUESTION = {
    questions.DURATION_PATTERN: DURATION_PATTERN,
    re.compile(
        r"\b(?:longest|shortest|when (?:do|must) \w+ (?:have|need) to)\b", re.IGNORECASE
    ): DURATION_PATTERN,
    re.compile(r"how many\b", re.IGNORECASE): COUNT_PATTERN,
    questions.QUANTITY_PATTERN: QUANTITY_PATTERN,
}
# "And at night?" asks for the same kind of figure as the question before it.
ELLIPSIS_PATTERN = re.compile(r"\W*(?:and|or|what about|how about)\b", re.IGNORECASE)
# People ask with the verb where rules use the noun, and the stemmer does not relate the two.
NOUNS_BY_VERB = {"fly": "flight", "instruct": "instructor"}
# As separate terms, the "A" of "category A" is a stop word and the "5" of "level 5" matches any 5.
DESIGNATOR_PATTERN = re.compile(r"\b(?i:category|class|level|group|type) (?:[A-H]|\d)\d?\b(?!\.\d)")
INHERITED_TERM_FACTOR = 0.3
"""The previous question's terms found the section. Within it, they point to the previous answer."""


@dataclass(frozen=True)
class QuestionTerms:
    text: str
    weights: Mapping[str, float]
    """The weights of the question's own terms sum to 1; synonyms add to that."""
    figure_pattern: re.Pattern[str] | None
    inherited_terms: frozenset[str]
    """In a follow-up, the terms that only the previous questions have."""
    negated_terms: frozenset[str]
    designators: frozenset[str]

    def sum_weights(self, terms: Iterable[str]) -> float:
        # Unlike sum, fsum does not depend on the set's order, which differs between processes.
        return math.fsum(self.weights[term] for term in self.weights.keys() & terms)

    def has_figure(self, text: str) -> bool:
        """Whether `text` states a figure of the kind that the question asks for."""
        return self.figure_pattern is not None and self.figure_pattern.search(text) is not None

    def has_other_measurement(self, text: str) -> bool:
        """Whether `text` and the question use one unit but share no value: "250 g" and "249 g"."""
        asked, stated = (set(MEASUREMENT_PATTERN.findall(source.lower())) for source in (self.text, text))
        has_common_unit = bool({unit for _, unit in asked} & {unit for _, unit in stated})
        return has_common_unit and asked.isdisjoint(stated)


def read_question_terms(question: Question, retrieval: Retrieval) -> QuestionTerms:
    previous_text = " ".join(question.previous_texts) if retrieval.is_follow_up else ""
    inherited_terms = frozenset(extract_terms(previous_text)).difference(extract_terms(question.text))
    weights = _discount_terms(retrieval.term_weights, inherited_terms)
    noun_weights = {
        noun: max(weights[verb], weights.get(noun, 0))
        for verb, noun in NOUNS_BY_VERB.items()
        if verb in weights
    }
    figure_pattern = _select_figure_pattern(question.text)
    if figure_pattern is None and retrieval.is_follow_up and ELLIPSIS_PATTERN.match(question.text):
        figure_pattern = _select_figure_pattern(question.previous_texts[-1])
    return QuestionTerms(
        text=question.text,
        weights=weights | noun_weights,
        figure_pattern=figure_pattern,
        inherited_terms=inherited_terms,
        negated_terms=find_negated_terms(question.text),
        designators=find_designators(question.text),
    )


def find_designators(text: str) -> frozenset[str]:
    """Return phrases such as "category a" and "level 5", in lower case."""
    return frozenset(designator.lower() for designator in DESIGNATOR_PATTERN.findall(text))


def _discount_terms(weights: Mapping[str, float], inherited_terms: frozenset[str]) -> dict[str, float]:
    """Shift weight from `inherited_terms` to the other terms, keeping the total."""
    discounted = {
        term: weight * (INHERITED_TERM_FACTOR if term in inherited_terms else 1)
        for term, weight in weights.items()
    }
    scale = math.fsum(weights.values()) / (math.fsum(discounted.values()) or 1)
    return {term: weight * scale for term, weight in discounted.items()}


def _select_figure_pattern(question_text: str) -> re.Pattern[str] | None:
    patterns = FIGURE_PATTERNS_BY_QUESTION.items()
    return next((figure for wording, figure in patterns if wording.search(question_text)), None)
