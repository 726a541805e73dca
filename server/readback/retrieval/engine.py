"""Retrieves the passages that answer a question."""

from collections.abc import Sequence
from datetime import date

import numpy as np
from scipy.special import expit, logit

from readback.retrieval.candidates import collect_candidates
from readback.retrieval.contracts import MIN_PASSAGE_SCORE, Question, Retrieval, RetrievedPassage
from readback.retrieval.ended_rules import find_ended_notice
from readback.retrieval.facets import convert_facets_to_scopes
from readback.retrieval.follow_ups import is_follow_up, select_context
from readback.retrieval.index import Index
from readback.retrieval.model import RankingModel, Weights, load_ranking_model
from readback.retrieval.questions import analyze_question
from readback.retrieval.ranking import Ranking, estimate_probabilities, rank_candidates

# A passage that the ranker finds e times less likely than the first loses this much of its log odds.
SCORE_DECAY = 0.5


def retrieve_passages(
    index: Index | None, question: Question, model: RankingModel | None = None
) -> Retrieval:
    """Return the passages that answer `question`. `model` replaces the shipped weights, for evaluation."""
    if index is None:
        return Retrieval()
    model = model or load_ranking_model()
    ranking = _choose_reading(index, question, model)
    probabilities = estimate_probabilities(ranking, model)
    if probabilities.is_answerable < MIN_PASSAGE_SCORE:
        is_part_missing = probabilities.is_in_library < MIN_PASSAGE_SCORE <= probabilities.is_regulatory
        return Retrieval(missing_part=ranking.candidates.missing_part if is_part_missing else None)

    analyzed = ranking.candidates.question
    log_ratios = np.log(np.maximum(ranking.priorities / ranking.priorities[0], np.finfo(float).tiny))
    scores = expit(logit(probabilities.is_answerable) + SCORE_DECAY * log_ratios)
    results = zip(ranking.passages.tolist(), scores.tolist(), ranking.shares.tolist(), strict=True)
    first_rule = int(index.passages.rules[ranking.passages[0]])
    reference = next((named.reference for named in analyzed.named_rules if first_rule in named.rules), None)
    terms = [index.lexicon.terms[term] for term in analyzed.query.terms.tolist()]
    return Retrieval(
        passages=tuple(
            _describe_passage(index, passage, score, share, question.today)
            for passage, score, share in results
            if score >= MIN_PASSAGE_SCORE
        ),
        confidence=probabilities.is_answerable * probabilities.is_correct,
        term_weights=dict(zip(terms, analyzed.query.weights.tolist(), strict=True)),
        named_reference=index.rules.rows[first_rule].ref if reference else None,
        named_paragraph=reference.paragraph if reference else (),
        is_definition_question=analyzed.asks_definition,
        is_follow_up=analyzed.is_follow_up,
        chosen_scopes=convert_facets_to_scopes(analyzed.facets),
    )


def _rank_question(index: Index, question: Question, context: Sequence[str], ranker: Weights) -> Ranking:
    return rank_candidates(collect_candidates(index, analyze_question(index, question, context)), ranker)


def _choose_reading(index: Index, question: Question, model: RankingModel) -> Ranking:
    """Rank the question alone and with the previous subject, and keep the likelier reading."""
    standalone = _rank_question(index, question, [], model.ranker)
    context = select_context(question.text, question.previous_texts)
    if not context or standalone.candidates.question.named_rules:
        return standalone
    in_context = _rank_question(index, question, context, model.ranker)
    return (
        in_context if is_follow_up(question.text, standalone, in_context, model.is_follow_up) else standalone
    )


def _describe_passage(
    index: Index, passage: int, score: float, share: float, today: date
) -> RetrievedPassage:
    table = index.passages
    section = index.sections.rows[table.sections[passage]]
    rule = index.rules.rows[table.rules[passage]]
    block_start, block_end = table.block_ranges[passage].tolist()
    first_row, end_row = table.row_ranges[passage].tolist()
    # Future text takes the lead-in of its own first day.
    day = max(today.toordinal(), table.applicability[0, passage])
    lead_ins = table.lead_ins[passage].tolist()
    return RetrievedPassage(
        section_id=section.id,
        rule_key=" ".join(rule),
        block_start=block_start,
        block_end=block_end,
        lead_in_blocks=tuple(
            block for block, first_day, last_day in lead_ins if first_day <= day <= last_day
        ),
        row_range=(first_row, end_row) if end_row else None,
        score=score,
        share=share,
        scopes=convert_facets_to_scopes(int(table.facets[passage])),
        ended_notice=find_ended_notice(rule, section.title),
    )
