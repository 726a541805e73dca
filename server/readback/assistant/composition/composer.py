"""Composes an answer of one to three verbatim quotes from the retrieved passages."""

from collections.abc import Callable
from dataclasses import dataclass, field

from sqlalchemy.orm import Session

from readback.assistant.composition.candidates import load_candidates
from readback.assistant.composition.confidence import is_weak_match
from readback.assistant.composition.presentation import create_citations
from readback.assistant.composition.question_terms import read_question_terms
from readback.assistant.composition.quotes import build_quotes
from readback.assistant.composition.selection import select_quotes, shortlist_passages
from readback.assistant.models import Citation
from readback.retrieval.contracts import Question, Retrieval
from readback.retrieval.service import IndexProvider, retrieve_passages


@dataclass(frozen=True)
class ComposedAnswer:
    citations: list[Citation] = field(default_factory=list)
    is_weak_match: bool = False
    missing_part: str | None = None


AnswerComposer = Callable[[Session, Question], ComposedAnswer]


@dataclass(frozen=True)
class QuoteComposer:
    index_provider: IndexProvider

    def __call__(self, session: Session, question: Question) -> ComposedAnswer:
        retrieval = retrieve_passages(self.index_provider.get_index(session), question)
        return compose_answer(session, question, retrieval)


def compose_answer(session: Session, question: Question, retrieval: Retrieval) -> ComposedAnswer:
    terms = read_question_terms(question, retrieval)
    candidates = load_candidates(session, shortlist_passages(retrieval.passages, terms), question.today)
    if not candidates:
        return ComposedAnswer(missing_part=retrieval.missing_part)
    selections = select_quotes(candidates, retrieval, terms, set(question.scopes))
    quotes = build_quotes(selections, retrieval, terms)
    is_weak = is_weak_match(quotes, retrieval)
    return ComposedAnswer(create_citations(session, quotes, question, terms, is_weak_match=is_weak), is_weak)
