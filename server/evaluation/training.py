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
HELD_OUT_CALIBRATION_WEIGHT = 0.3
PARTIAL_LIBRARY_WEIGHT = 0.3
# These set the operating point: how much a wrong answer costs against a wrong refusal.
UNANSWERABLE_WEIGHT = 1.5
OUT_OF_LIBRARY_WEIGHT = 0.6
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
)
REGULATORY_FEATURES = (
    *MATCH_FEATURES,
    "unknown_word_share",
    "has_unknown_word",
    "corrected_word_share",
    "foreign_word_share",
    "scaled_log_odds",
    "lowest_log_odds",
    "best_unanswerable_cosine",
    "best_query_cosine",
    "best_query_score",
)
LIBRARY_FEATURES = (
    *MATCH_FEATURES,
    "absent_rule_lead",
    "loaded_rule_lead",
    "absent_vote_share",
    "names_absent_part",
    "facet_conflict",
    "facet_match",
)
CORRECTNESS_FEATURES = (*MATCH_FEATURES, "facet_conflict", "passage_best_query", "unknown_word_share")


@dataclass(frozen=True)
class TrainingSet:
    whole_library: list[Example]
    partial_libraries: dict[str, list[Example]]
    """Each book alone, and a library as small as the samples."""
    conversations: list[ConversationExample]


def collect_training_set(
    index: Index, books: Books, data: ExpansionData, cases: Sequence[Case]
) -> TrainingSet:
    """`index` holds all of `books` and `data`."""
    whole_library = collect_case_examples(index, books, cases)
    for fold in range(HELD_OUT_FOLD_COUNT):
        whole_library += collect_held_out_examples(books, data, [], HELD_OUT_QUERY_COUNT, fold)
    libraries = {name: {name: sections} for name, sections in books.items()}
    libraries["80 rules"] = select_small_library(books, data.queries)
    partial_libraries = {
        name: collect_held_out_examples(library, data, cases, PARTIAL_LIBRARY_QUERY_COUNT, fold)
        for fold, (name, library) in enumerate(libraries.items())
    }
    conversations = collect_conversation_examples(index, [*cases, *load_follow_ups()])
    return TrainingSet(whole_library, partial_libraries, conversations)


def fit_model(training_set: TrainingSet, excluded_questions: Collection[str] = ()) -> RankingModel:
    def is_usable(example: Example) -> bool:
        # A named rule is returned whatever the weights say.
        return example.case.question not in excluded_questions and not example.candidates.question.named_rules

    whole_library = list(filter(is_usable, training_set.whole_library))
    partial = [e for examples in training_set.partial_libraries.values() for e in examples if is_usable(e)]
    ranked = [example for example in whole_library if example.is_expected_rule.any()]
    ranker = fit_ranker(ranked, [_get_ranker_weight(example) for example in ranked])
    weighted = [(example, 1.0) for example in whole_library] + [(e, PARTIAL_LIBRARY_WEIGHT) for e in partial]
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
        library_weight = weight * (1 if example.is_in_library else OUT_OF_LIBRARY_WEIGHT)
        library.append((ranking.evidence, example.is_in_library, library_weight))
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
