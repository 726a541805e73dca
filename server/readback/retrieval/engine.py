"""Answers `retrieve_passages`: analysis, candidates, ranking and calibration."""

import numpy as np

from readback.retrieval.arrays import IntArray
from readback.retrieval.candidates import match_query, select_candidates
from readback.retrieval.contracts import (
    MAX_PASSAGE_COUNT,
    MIN_PASSAGE_SCORE,
    Question,
    Retrieval,
    RetrievedPassage,
)
from readback.retrieval.facets import compare_facets, convert_facets_to_scopes
from readback.retrieval.features import compute_features
from readback.retrieval.index import Index
from readback.retrieval.named_rules import find_named_paragraph, rank_named_sections
from readback.retrieval.questions import analyze_question

WEIGHTS = {
    "rule_contents": 3,
    "rule_queries": 6,
    "rule_best_query": 4,
    "passage_contents": 8,
    "passage_best_query": 2,
    "facet_match": 0.5,
    "facet_conflict": -1.5,
    "log_query_count": 0.5,
    "is_amc": -0.6,
    "is_gm": -0.9,
    "is_authority_rule": -1,
    "is_syllabus": -1.5,
}


def retrieve_passages(index: Index | None, question: Question) -> Retrieval:
    if index is None:
        return Retrieval()
    analyzed = analyze_question(index, question)
    matches = match_query(index, analyzed.query)
    named = next((rule for rule in analyzed.named_rules if not rule.is_ambiguous), None)
    passages = select_candidates(index, matches, named.rules if named else [], question.today)
    query_scores = matches.rule_queries + matches.rule_best_queries
    best_rule = named.rules[0] if named else int(query_scores.argmax())
    part = index.rules.parts[best_rule]
    margin = query_scores[best_rule] - (query_scores * index.rules.is_loaded).max()
    if part >= len(index.documents) and (named or (query_scores[best_rule] > 0.9 and margin > 0.3)):
        return Retrieval(missing_part=index.rules.rows[best_rule].document_code)
    if not len(passages):
        return Retrieval()
    features = compute_features(index, analyzed, matches, passages)
    scores = sum(weight * features[name] for name, weight in WEIGHTS.items())
    is_match, is_conflict = compare_facets(analyzed.user_facets, index.passages.facets[passages])
    scores = scores + 0.5 * is_match - is_conflict
    if named:
        fits = rank_named_sections(index, named)
        scores += [10 + fits[s] if s in fits else 0 for s in index.passages.sections[passages].tolist()]
        paragraph = (
            find_named_paragraph(index, max(fits, key=fits.__getitem__), named.reference.paragraph)
            if fits
            else []
        )
        scores += 10 * np.isin(passages, paragraph)
    order = np.argsort(-scores)[:MAX_PASSAGE_COUNT]
    shares = np.exp(scores - scores.max()) / np.exp(scores - scores.max()).sum()
    odds = index.term_log_odds[analyzed.words.content_terms].sum()
    logit = 4.0 if named else 0.6 * (scores.max() - 7) + 0.5 * odds - analyzed.words.unknown_count
    calibrated = 1 / (1 + np.exp(-(logit + 0.5 * (scores - scores.max()))))
    query = analyzed.query
    return Retrieval(
        passages=tuple(
            _describe_passage(index, int(passages[i]), float(calibrated[i]), float(shares[i]), question)
            for i in order
            if calibrated[i] >= MIN_PASSAGE_SCORE
        ),
        term_weights={
            index.lexicon.terms[t]: float(w) for t, w in zip(query.terms, query.weights, strict=True)
        },
        named_reference=index.rules.rows[named.rules[0]].ref if named else None,
        named_paragraph=named.reference.paragraph if named else (),
        is_definition_question=analyzed.asks_definition,
        is_follow_up=analyzed.is_follow_up,
        chosen_scopes=convert_facets_to_scopes(analyzed.facets),
    )


def _describe_passage(
    index: Index, passage: int, score: float, share: float, question: Question
) -> RetrievedPassage:
    table = index.passages
    block_start, block_end = table.block_ranges[passage].tolist()
    first_row, end_row = table.row_ranges[passage].tolist()
    today = question.today.toordinal()
    return RetrievedPassage(
        section_id=index.sections.rows[table.sections[passage]].id,
        rule_key=" ".join(index.rules.rows[table.rules[passage]]),
        block_start=block_start,
        block_end=block_end,
        lead_in_blocks=tuple(
            block
            for block, first_day, last_day in table.lead_ins[passage].tolist()
            if first_day <= today <= last_day
        ),
        row_range=(first_row, end_row) if end_row else None,
        score=score,
        share=share,
        scopes=convert_facets_to_scopes(int(table.facets[passage])),
    )
