"""Loads the model-written search data: expansion queries, synonyms and unanswerable questions."""

import csv
import hashlib
from dataclasses import dataclass
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
QUERY_DIRECTORY_NAME = "expansion_queries"
RANKING_MODEL_PATH = DATA_DIRECTORY / "ranking_model.json"
DOCUMENT_NAMES = {"Cover": "Cover Regulation", "Part-21-Light": "Part-21 Light"}
"""The words of a document code that a query file's name spells differently."""


@dataclass(frozen=True)
class ExpansionQuery:
    """A short question that a rule answers. It is indexed beside the rule and never shown."""

    document_code: str
    section_ref: str
    paragraph: str
    """Empty, a marker path such as `(b)(2)`, or a defined term in single quotes."""
    text: str


@dataclass(frozen=True)
class ExpansionData:
    queries: list[ExpansionQuery]
    synonyms: list[tuple[str, str]]
    """Pairs of a user's phrase and the rules' words for it."""
    unanswerable_questions: list[str]


def load_expansion_data(directory: Path = DATA_DIRECTORY) -> ExpansionData:
    queries = [
        ExpansionQuery(_get_document_code(path), row["section_ref"].strip(), row["paragraph"].strip(), text)
        for path in sorted((directory / QUERY_DIRECTORY_NAME).glob("*.tsv"))
        for row in _read_rows(path)
        for text in map(str.strip, row["queries"].split("|"))
        if text
    ]
    synonyms = [(row["user_term"], row["rule_terms"]) for row in _read_rows(directory / "synonyms.tsv")]
    unanswerable_questions = (directory / "unanswerable.txt").read_text(encoding="utf-8").splitlines()
    return ExpansionData(list(dict.fromkeys(queries)), synonyms, unanswerable_questions)


def compute_data_hash(directory: Path = DATA_DIRECTORY) -> str:
    """Return a hash of the data files that an index is built from."""
    digest = hashlib.sha256()
    for path in sorted(directory.rglob("*.*")):
        # The ranking model is read at request time, so retraining needs no rebuild.
        if path.name != RANKING_MODEL_PATH.name:
            digest.update(path.name.encode() + path.read_bytes())
    return digest.hexdigest()


def _read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE, restval=""))


def _get_document_code(path: Path) -> str:
    """Return `965/2012 Annex I` for `965-2012_Annex-I.tsv`, and `Part-ORO` for `Part-ORO.tsv`."""
    regulation, _, name = path.stem.partition("_")
    if not name:
        return DOCUMENT_NAMES.get(path.stem, path.stem)
    return f"{regulation.replace('-', '/')} {DOCUMENT_NAMES.get(name, name.replace('-', ' '))}"
