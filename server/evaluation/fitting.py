"""Fits the ranker and the logistic regressions."""

from collections.abc import Mapping, Sequence

import numpy as np
from scipy.optimize import minimize
from sklearn.linear_model import LogisticRegression  # type: ignore[import-untyped]
from sklearn.preprocessing import StandardScaler  # type: ignore[import-untyped]

from evaluation.examples import Example
from readback.retrieval.arrays import FloatArray
from readback.retrieval.model import INTERCEPT, Weights

RANKER_REGULARIZATION = 10.0
PASSAGE_LABEL_WEIGHT = 0.6
MAX_ITERATION_COUNT = 150
MIN_LOG_SHARE = -40
INVERSE_LOGISTIC_REGULARIZATION = 0.3

Observation = tuple[Mapping[str, float], bool, float]
"""Features, label and weight."""


def fit_ranker(weighted_examples: Sequence[tuple[Example, float]]) -> Weights:
    """Maximise the softmax share of the expected rule's passages, and of the expected passages."""
    examples, example_weights = zip(*weighted_examples, strict=True)
    features = np.hstack([example.candidates.features for example in examples]).T
    scales = features.std(axis=0) + 1e-6
    features = np.ascontiguousarray(features / scales)
    lengths = np.array([len(example.candidates.passages) for example in examples])
    starts = lengths.cumsum() - lengths
    labels = [
        (np.concatenate([example.is_expected_rule for example in examples]), 1),
        (np.concatenate([example.is_expected_passage for example in examples]), PASSAGE_LABEL_WEIGHT),
    ]

    def compute_loss(weights: FloatArray) -> tuple[float, FloatArray]:
        scores = features @ weights.astype(np.float32)
        odds = np.exp(np.maximum(scores - np.maximum.reduceat(scores, starts).repeat(lengths), MIN_LOG_SHARE))
        shares = odds / np.add.reduceat(odds, starts).repeat(lengths)
        loss, gradient = RANKER_REGULARIZATION * weights @ weights, 2 * RANKER_REGULARIZATION * weights
        for is_expected, label_weight in labels:
            expected_shares = np.add.reduceat(shares * is_expected, starts)
            label_weights = label_weight * np.array(example_weights, np.float32) * (expected_shares > 0)
            expected_shares[expected_shares == 0] = 1
            loss -= label_weights.astype(float) @ np.log(expected_shares)
            errors = shares - shares * is_expected / expected_shares.repeat(lengths)
            gradient += (errors * label_weights.repeat(lengths)) @ features
        return float(loss), gradient

    options = {"maxiter": MAX_ITERATION_COUNT, "ftol": 1e-6}
    result = minimize(compute_loss, np.zeros(len(scales)), jac=True, method="L-BFGS-B", options=options)
    return dict(zip(examples[0].candidates.feature_names, (result.x / scales).tolist(), strict=True))


def fit_logistic_regression(observations: Sequence[Observation], names: Sequence[str]) -> Weights:
    rows, labels, example_weights = zip(*observations, strict=True)
    features = np.array([[row[name] for name in names] for row in rows])
    scaler = StandardScaler().fit(features)
    regression = LogisticRegression(C=INVERSE_LOGISTIC_REGULARIZATION, max_iter=MAX_ITERATION_COUNT)
    regression.fit(scaler.transform(features), labels, sample_weight=example_weights)
    weights = regression.coef_[0] / scaler.scale_
    intercept = float(regression.intercept_[0] - weights @ scaler.mean_)
    return {INTERCEPT: intercept, **dict(zip(names, weights.tolist(), strict=True))}
