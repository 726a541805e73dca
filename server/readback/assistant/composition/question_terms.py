"""What a question looks for in a clause: its weighted terms, and the kind of figure that it asks for."""

import math
import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from readback.retrieval import questions
from readback.retrieval.contracts import Question, Retrieval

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
FIGURE_PATTERNS_BY_QUESTION = {
    questions.DURATION_PATTERN: DURATION_PATTERN,
    re.compile(r"how many\b", re.IGNORECASE): COUNT_PATTERN,
    questions.QUANTITY_PATTERN: QUANTITY_PATTERN,
}
# "And at night?" asks for the same kind of figure as the question before it.
ELLIPSIS_PATTERN = re.compile(r"\W*(?:and|or|what about|how about)\b", re.IGNORECASE)
# People ask with the verb where rules use the noun, and the stemmer does not relate the two.
NOUNS_BY_VERB = {"fly": "flight"}


@dataclass(frozen=True)
class QuestionTerms:
    text: str
    weights: Mapping[str, float]
    """The weights of the question's own terms sum to 1; synonyms add to that."""
    figure_pattern: re.Pattern[str] | None

    def sum_weights(self, terms: Iterable[str]) -> float:
        # Unlike sum, fsum does not depend on the set's order, which differs between processes.
        return math.fsum(self.weights[term] for term in self.weights.keys() & terms)

    def has_figure(self, text: str) -> bool:
        """Whether `text` states a figure of the kind that the question asks for."""
        return self.figure_pattern is not None and self.figure_pattern.search(text) is not None


def read_question_terms(question: Question, retrieval: Retrieval) -> QuestionTerms:
    weights = dict(retrieval.term_weights)
    noun_weights = {noun: weights[verb] for verb, noun in NOUNS_BY_VERB.items() if verb in weights}
    figure_pattern = _select_figure_pattern(question.text)
    if figure_pattern is None and retrieval.is_follow_up and ELLIPSIS_PATTERN.match(question.text):
        figure_pattern = _select_figure_pattern(question.previous_texts[-1])
    return QuestionTerms(question.text, noun_weights | weights, figure_pattern)


def _select_figure_pattern(question_text: str) -> re.Pattern[str] | None:
    patterns = FIGURE_PATTERNS_BY_QUESTION.items()
    return next((figure for wording, figure in patterns if wording.search(question_text)), None)
