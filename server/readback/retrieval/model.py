"""The learned weights in `data/ranking_model.json`. `python -m evaluation.train` writes the file."""

import json
from collections.abc import Mapping
from dataclasses import asdict, dataclass
from functools import cache
from pathlib import Path

from readback.retrieval.expansion_data import RANKING_MODEL_PATH

INTERCEPT = "intercept"
WEIGHT_DECIMAL_COUNT = 3

Weights = dict[str, float]


@dataclass(frozen=True)
class RankingModel:
    """One linear ranker and four logistic regressions, each as a weight for every feature name."""

    ranker: Weights
    is_regulatory: Weights
    """Whether any of EASA's rules answers the question."""
    is_in_library: Weights
    """Whether that rule is loaded."""
    is_correct: Weights
    """Whether the first passage belongs to that rule."""
    is_follow_up: Weights


def compute_logit(weights: Weights, features: Mapping[str, float]) -> float:
    return sum(weight * (1 if name == INTERCEPT else features[name]) for name, weight in weights.items())


@cache
def load_ranking_model() -> RankingModel:
    return RankingModel(**json.loads(RANKING_MODEL_PATH.read_text(encoding="utf-8")))


def write_ranking_model(model: RankingModel, path: Path = RANKING_MODEL_PATH) -> None:
    rounded = {
        name: {feature: round(weight, WEIGHT_DECIMAL_COUNT) for feature, weight in weights.items()}
        for name, weights in asdict(model).items()
    }
    path.write_text(json.dumps(rounded, indent=2) + "\n", encoding="utf-8")
