"""Applies the learned weights: orders the candidates, and estimates how good the best one is."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from scipy.special import expit

from readback.retrieval.arrays import FloatArray, IntArray
from readback.retrieval.candidates import Candidates
from readback.retrieval.contracts import MAX_PASSAGE_COUNT
from readback.retrieval.model import RankingModel, Weights, compute_logit

NAMED_RULE_PROBABILITY = 0.99
MAX_PASSAGES_PER_SECTION = 4
MIN_COUNTERPART_PRIORITY = 0.06


@dataclass(frozen=True)
class Ranking:
    candidates: Candidates
    passages: IntArray
    """The best `MAX_PASSAGE_COUNT`, best first."""
    shares: FloatArray
    priorities: FloatArray
    """A passage's share, or for the best passage of a rule, the share of the whole rule."""
    evidence: dict[str, float]
    """The question's evidence and the first passage's features."""


@dataclass(frozen=True)
class Probabilities:
    is_regulatory: float
    is_in_library: float
    is_correct: float

    @property
    def is_answerable(self) -> float:
        return self.is_regulatory * self.is_in_library


def rank_candidates(candidates: Candidates, ranker: Weights) -> Ranking:
    """Put first the best passage of the rule whose passages are likeliest in sum."""
    names = candidates.feature_names
    if not len(candidates.passages):
        evidence = candidates.evidence | dict.fromkeys([*names, "rule_share"], 0)
        return Ranking(candidates, candidates.passages, np.zeros(0), np.zeros(0), evidence)
    scores = np.array([ranker[name] for name in names], np.float32) @ candidates.features + candidates.bonuses
    shares = np.exp(scores - scores.max())
    shares /= shares.sum()
    priorities = _compute_priorities(candidates, shares)
    order = _select_passages(candidates, priorities)
    evidence = candidates.evidence | dict(zip(names, candidates.features[:, order[0]].tolist(), strict=True))
    evidence["rule_share"] = float(priorities[order[0]])
    return Ranking(candidates, candidates.passages[order], shares[order], priorities[order], evidence)


def _compute_priorities(candidates: Candidates, shares: FloatArray) -> FloatArray:
    by_share = (-shares).argsort(kind="stable")
    # In ascending order of share, a rule's best passage is the last one to be stored.
    best_passages = dict(zip(candidates.rules[by_share[::-1]].tolist(), by_share[::-1].tolist(), strict=True))
    priorities = shares.copy()
    priorities[list(best_passages.values())] = np.bincount(candidates.rules, shares)[list(best_passages)]
    # An answer from an AMC needs the binding text beside it, and the other way round.
    first = priorities.argmax()
    is_counterpart = (candidates.rules == candidates.rules[first]) & (
        candidates.is_binding != candidates.is_binding[first]
    )
    counterpart = by_share[is_counterpart[by_share]][:1]
    priorities[counterpart] = np.maximum(
        priorities[counterpart], MIN_COUNTERPART_PRIORITY * priorities[first]
    )
    return priorities


def _select_passages(candidates: Candidates, priorities: FloatArray) -> IntArray:
    selected: list[int] = []
    section_counts: Counter[int] = Counter()
    order = (-priorities).argsort(kind="stable")
    for position, section in zip(order.tolist(), candidates.sections[order].tolist(), strict=True):
        section_counts[section] += 1
        if section_counts[section] <= MAX_PASSAGES_PER_SECTION:
            selected.append(position)
        if len(selected) == MAX_PASSAGE_COUNT:
            break
    return np.array(selected)


def estimate_probabilities(ranking: Ranking, model: RankingModel) -> Probabilities:
    candidates = ranking.candidates
    if named_rules := candidates.question.named_rules:
        is_loaded = any(rule in candidates.rules for named_rule in named_rules for rule in named_rule.rules)
        return Probabilities(NAMED_RULE_PROBABILITY, float(is_loaded), NAMED_RULE_PROBABILITY)
    is_regulatory, is_in_library, is_correct = (
        float(expit(compute_logit(weights, ranking.evidence)))
        for weights in (model.is_regulatory, model.is_in_library, model.is_correct)
    )
    return Probabilities(is_regulatory, is_in_library if len(ranking.passages) else 0, is_correct)
