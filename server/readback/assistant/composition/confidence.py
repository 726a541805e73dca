"""Decides whether an answer is labelled as only the closest rule found."""

from collections.abc import Sequence

from readback.assistant.composition.question_terms import QuestionTerms
from readback.assistant.composition.quotes import Quote
from readback.retrieval.contracts import Retrieval


def is_weak_match(quotes: Sequence[Quote], retrieval: Retrieval, question: QuestionTerms) -> bool:
    return quotes[0].candidate.best_passage.score < 0.7
