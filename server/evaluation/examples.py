"""Runs labelled questions and held-out search data through the engine, until the weights would apply."""

import dataclasses
import random
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from evaluation.cases import Case, describe_passage
from evaluation.libraries import Books, join_books
from readback.retrieval.arrays import BoolArray
from readback.retrieval.candidates import Candidates, collect_candidates
from readback.retrieval.corpus import split_library
from readback.retrieval.expansion_data import ExpansionData
from readback.retrieval.index import Index
from readback.retrieval.index_builder import build_index
from readback.retrieval.questions import analyze_question

UNANSWERABLE_FOLD_COUNT = 4
NEW_SUBJECT_PREFIXES = ("",) * 14 + ("and ", "what about ")


@dataclass(frozen=True)
class Example:
    case: Case
    is_held_out: bool
    """True for an expansion query or an unanswerable question that was left out of the index."""
    candidates: Candidates
    is_in_library: bool
    is_expected_rule: BoolArray
    is_expected_passage: BoolArray
    """All false when the label names only a rule."""


@dataclass(frozen=True)
class ConversationExample:
    case: Case
    original_question: str
    """`case.question` before a misleading "and" was put in front of it."""
    is_follow_up: bool
    standalone: Candidates
    in_context: Candidates


def collect_case_examples(index: Index, books: Books, cases: Sequence[Case]) -> list[Example]:
    examples = []
    for case in cases:
        candidates = _collect_candidates(index, case, is_follow_up=case.previous_question is not None)
        sections = [index.sections.rows[section] for section in index.passages.sections[candidates.passages]]
        is_expected = np.array([case.is_expected_heading(f"{s.ref} {s.title}") for s in sections], bool)
        book_sections = [
            section for name in books if name.startswith(case.book or "?") for section in books[name]
        ]
        is_in_library = any(case.is_expected_heading(f"{s.ref} {s.title}") for s in book_sections)
        labels = [describe_passage(index, passage) for passage in candidates.passages]
        is_expected_passage = np.array([label in case.expected_paragraphs for label in labels], bool)
        examples.append(Example(case, False, candidates, is_in_library, is_expected, is_expected_passage))
    return examples


def collect_held_out_examples(
    books: Books, data: ExpansionData, cases: Sequence[Case], query_count: int, fold: int
) -> list[Example]:
    """Build an index without a part of the search data, and ask it that part and `cases`."""
    sections = join_books(books)
    catalog = split_library(sections).catalog
    loaded_rule_count = len(catalog.rules)
    generator = random.Random(fold)
    shuffled = generator.sample(data.queries, len(data.queries))
    loaded = [query for query in shuffled if catalog.add_query(query)[0] < loaded_rule_count]
    absent = [query for query in shuffled if catalog.add_query(query)[0] >= loaded_rule_count]
    # At most a tenth is held out, so that the index stays like the real one.
    queries = (
        loaded[: min(query_count, len(loaded) // 10)] + absent[: min(query_count // 3, len(absent) // 10)]
    )
    unanswerable = data.unanswerable_questions[fold % UNANSWERABLE_FOLD_COUNT :: UNANSWERABLE_FOLD_COUNT]
    held_out = {*queries, *unanswerable}
    index = build_index(
        sections,
        dataclasses.replace(
            data,
            queries=[query for query in data.queries if query not in held_out],
            unanswerable_questions=[text for text in data.unanswerable_questions if text not in held_out],
        ),
    )
    examples = collect_case_examples(index, books, cases)
    labels = [(Case(query.text), *catalog.add_query(query)) for query in queries]
    labels += [(Case(text, negative_type="near_domain"), loaded_rule_count, []) for text in unanswerable]
    for case, rule, passages in labels:
        candidates = _collect_candidates(index, case, is_follow_up=False)
        is_expected_passage = np.isin(candidates.passages, passages)
        examples.append(
            Example(
                case,
                True,
                candidates,
                rule < loaded_rule_count,
                candidates.rules == rule,
                is_expected_passage,
            )
        )
    return examples


def collect_unqueried_examples(books: Books, data: ExpansionData, cases: Sequence[Case]) -> list[Example]:
    """Ask `cases` of an index in which every second document has no expansion queries, like a new book."""
    sections = join_books(books)
    codes = sorted({section.document.code for section in sections})
    examples = []
    for unqueried_codes in (set(codes[0::2]), set(codes[1::2])):
        queries = [query for query in data.queries if query.document_code not in unqueried_codes]
        index = build_index(sections, dataclasses.replace(data, queries=queries))
        examples += [
            example
            for example in collect_case_examples(index, books, cases)
            if not index.rules.query_counts[example.candidates.rules[example.is_expected_rule]].any()
        ]
    return examples


def collect_conversation_examples(index: Index, cases: Sequence[Case]) -> list[ConversationExample]:
    """Return the follow-ups among `cases`, and each other case as a new subject after a random question."""
    generator = random.Random(0)
    openings = [case for case in cases if not case.previous_question and not case.negative_type]
    conversations = [(case, case.question, True) for case in cases if case.previous_question]
    for case in cases:
        if not case.previous_question:
            same_book = [other for other in openings if other.book == case.book and other is not case]
            previous = generator.choice(generator.choice([openings, same_book or openings]))
            question = generator.choice(NEW_SUBJECT_PREFIXES) + case.question
            conversations.append(
                (
                    dataclasses.replace(case, question=question, previous_question=previous.question),
                    case.question,
                    False,
                )
            )
    return [
        ConversationExample(
            case,
            original_question,
            is_follow_up,
            standalone=_collect_candidates(index, case, is_follow_up=False),
            in_context=_collect_candidates(index, case, is_follow_up=True),
        )
        for case, original_question, is_follow_up in conversations
    ]


def _collect_candidates(index: Index, case: Case, *, is_follow_up: bool) -> Candidates:
    question = case.create_question()
    return collect_candidates(
        index, analyze_question(index, question, question.previous_texts if is_follow_up else [])
    )
