"""Which examples and features each part of the model is fitted on."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from evaluation.cases import Case, load_follow_ups
from evaluation.examples import (
    ConversationExample,
    Example,
    collect_case_examples,
    collect_conversation_examples,
    collect_held_out_examples,
    collect_unqueried_examples,
)
from evaluation.fitting import fit_logistic_regression, fit_ranker
from evaluation.libraries import Books, select_small_library
from readback.retrieval.expansion_data import ExpansionData
from readback.retrieval.follow_ups import compute_follow_up_features
from readback.retrieval.index import Index
from readback.retrieval.model import RankingModel, Weights
from readback.retrieval.ranking import rank_candidates

HELD_OUT_FOLD_COUNT = 4
HELD_OUT_QUERY_COUNT = 900
PARTIAL_LIBRARY_QUERY_COUNT = 300

# Held-out queries are many, but shorter than real questions and labelled with one rule only.
HELD_OUT_RANKER_WEIGHT = 0.05
PUBLIC_QUESTION_WEIGHT = 1.5
HELD_OUT_CALIBRATION_WEIGHT = 0.12
PARTIAL_LIBRARY_WEIGHT = 0.3
UNQUERIED_RULE_WEIGHT = 0.12
# These set the operating point: how much a wrong answer costs against a wrong refusal.
UNANSWERABLE_WEIGHT = 1.2
WHOLE_LIBRARY_ABSENT_WEIGHT = 2.8
PARTIAL_LIBRARY_ABSENT_WEIGHT = 0.15
FOLLOW_UP_WEIGHT = 2.0

MATCH_FEATURES = (
    "passage_embedding",
    "rule_embedding",
    "passage_coverage",
    "passage_or_rule_query_match",
    "rule_coverage",
    "rule_queries",
    "rarest_missing_concept",
    "rule_share",
    "log_word_count",
    "is_unqueried_rule",
    "unqueried_rule_coverage",
    "unqueried_rule_contents",
)
REGULATORY_FEATURES = (
    *MATCH_FEATURES,
    "unknown_word_share",
    "has_unknown_word",
    "corrected_word_share",
    "foreign_word_share",
    "scaled_log_odds",
    "lowest_log_odds",
    "highest_log_odds",
    "has_reference_code",
    "best_rule_embedding",
    "best_unanswerable_cosine",
    "best_query_cosine",
    "best_query_score",
)
LIBRARY_FEATURES = (
    *MATCH_FEATURES,
    "absent_rule_lead",
    "loaded_rule_lead",
    "absent_embedding_lead",
    "absent_cosine_lead",
    "absent_vote_share",
    "absent_aircraft_match",
    "names_absent_part",
    "facet_conflict",
    "facet_match",
    "log_loaded_rule_share",
)
CORRECTNESS_FEATURES = (*MATCH_FEATURES, "facet_conflict", "passage_best_query", "unknown_word_share")


@dataclass(frozen=True)
class TrainingSet:
    whole_library: list[Example]
    single_books: list[Example]
    small_library: list[Example]
    unqueried_rules: list[Example]
    conversations: list[ConversationExample]


def collect_training_set(
    index: Index, books: Books, data: ExpansionData, cases: Sequence[Case]
) -> TrainingSet:
    """`index` holds all of `books` and `data`."""
    whole_library = collect_case_examples(index, books, cases)
    for fold in range(HELD_OUT_FOLD_COUNT):
        whole_library += collect_held_out_examples(books, data, [], HELD_OUT_QUERY_COUNT, fold)
    single_books = [
        example
        for fold, name in enumerate(books)
        for example in collect_held_out_examples(
            {name: books[name]}, data, cases, PARTIAL_LIBRARY_QUERY_COUNT, fold
        )
    ]
    small_books = select_small_library(books, data.queries)
    small_library = collect_held_out_examples(small_books, data, cases, PARTIAL_LIBRARY_QUERY_COUNT, fold=0)
    unqueried_rules = collect_unqueried_examples(books, data, cases)
    conversations = collect_conversation_examples(index, [*cases, *load_follow_ups()])
    return TrainingSet(whole_library, single_books, small_library, unqueried_rules, conversations)


def fit_model(training_set: TrainingSet, excluded_questions: Collection[str] = ()) -> RankingModel:
    def is_usable(example: Example) -> bool:
        # A named rule is returned whatever the weights say.
        return example.case.question not in excluded_questions and not example.candidates.question.named_rules

    ranker_examples = [(example, _get_ranker_weight(example)) for example in training_set.whole_library]
    ranker_examples += [(example, UNQUERIED_RULE_WEIGHT) for example in training_set.unqueried_rules]
    ranker = fit_ranker(
        [(e, weight) for e, weight in ranker_examples if is_usable(e) and e.is_expected_rule.any()]
    )
    libraries = (
        (training_set.whole_library, 1.0, WHOLE_LIBRARY_ABSENT_WEIGHT),
        (training_set.single_books, PARTIAL_LIBRARY_WEIGHT, PARTIAL_LIBRARY_ABSENT_WEIGHT),
        (training_set.small_library, 1.0, PARTIAL_LIBRARY_ABSENT_WEIGHT),
        (training_set.unqueried_rules, UNQUERIED_RULE_WEIGHT, 1.0),
    )
    weighted = [
        (example, weight * (1 if example.is_in_library or not example.case.is_regulatory else absent_weight))
        for examples, weight, absent_weight in libraries
        for example in filter(is_usable, examples)
    ]
    conversations = [e for e in training_set.conversations if e.original_question not in excluded_questions]
    is_regulatory, is_in_library, is_correct = _fit_calibration(weighted, ranker)
    return RankingModel(
        ranker, is_regulatory, is_in_library, is_correct, _fit_follow_ups(conversations, ranker)
    )


def _get_ranker_weight(example: Example) -> float:
    if example.is_held_out:
        return HELD_OUT_RANKER_WEIGHT
    return PUBLIC_QUESTION_WEIGHT if example.case.origin == "public" else 1


def _fit_calibration(examples: Sequence[tuple[Example, float]], ranker: Weights) -> list[Weights]:
    """Return the weights of `is_regulatory`, `is_in_library` and `is_correct`."""
    regulatory, library, correctness = [], [], []
    for example, weight in examples:
        ranking = rank_candidates(example.candidates, ranker)
        if not example.case.is_regulatory:
            regulatory.append((ranking.evidence, False, weight * UNANSWERABLE_WEIGHT))
            continue
        weight *= HELD_OUT_CALIBRATION_WEIGHT if example.is_held_out else 1
        regulatory.append((ranking.evidence, True, weight))
        library.append((ranking.evidence, example.is_in_library, weight))
        if example.is_in_library and not example.is_held_out and len(ranking.passages):
            expected_passages = example.candidates.passages[example.is_expected_rule]
            correctness.append((ranking.evidence, ranking.passages[0] in expected_passages, weight))
    tasks = (
        (regulatory, REGULATORY_FEATURES),
        (library, LIBRARY_FEATURES),
        (correctness, CORRECTNESS_FEATURES),
    )
    return [fit_logistic_regression(observations, names) for observations, names in tasks]


def _fit_follow_ups(conversations: Sequence[ConversationExample], ranker: Weights) -> Weights:
    observations = [
        (
            compute_follow_up_features(
                example.case.question,
                rank_candidates(example.standalone, ranker),
                rank_candidates(example.in_context, ranker),
            ),
            example.is_follow_up,
            FOLLOW_UP_WEIGHT if example.is_follow_up else 1,
        )
        for example in conversations
    ]
    return fit_logistic_regression(observations, list(observations[0][0]))
