"""Term embeddings, fitted on the library itself each time that the index is built.

A text's embedding is the weighted sum of its terms' vectors. The vectors start as noise. Contrastive
training moves each expansion query towards its rule and away from the other rules of its batch, which
teaches that "booze" goes with "alcohol" and "how often" with "intervals".
"""

from dataclasses import dataclass

import numpy as np
from scipy import sparse
from threadpoolctl import threadpool_limits

from readback.retrieval.arrays import FloatArray, IntArray, SparseMatrix
from readback.retrieval.corpus import Corpus
from readback.retrieval.weighting import compute_unit_vectors, keep_largest, normalize_rows

DIMENSION_COUNT = 256
EPOCH_COUNT = 3
BATCH_SIZE = 512
INITIAL_NORM = 0.3
LEARNING_RATE = 0.15
INITIAL_SQUARED_GRADIENT = 0.02
INVERSE_TEMPERATURE = 12
MAX_TARGET_TERM_COUNT = 40
RULE_TEXT_WEIGHT = 0.6
QUERY_TEXT_WEIGHT = 0.8
EPSILON = 1e-6
QUANTIZATION_SCALE = 127
PASSAGE_BATCH_SIZE = 2_048


@dataclass(frozen=True)
class Embeddings:
    terms: FloatArray
    rules: FloatArray
    """Rows of length 1."""
    passages: IntArray
    """Rows of length `QUANTIZATION_SCALE`, one byte for each dimension."""

    def embed_query(self, terms: IntArray, weights: FloatArray) -> FloatArray:
        return _normalize(weights.astype(np.float32) @ self.terms.take(terms, axis=0))

    def compare_passages(self, passages: IntArray, embedding: FloatArray) -> FloatArray:
        return self.passages.take(passages, axis=0).astype(np.float32) @ embedding / QUANTIZATION_SCALE


def fit_embeddings(corpus: Corpus, term_weights: FloatArray) -> Embeddings:
    counts = corpus.counts

    def vectorize(term_counts: SparseMatrix) -> SparseMatrix:
        return compute_unit_vectors(term_counts, term_weights)

    def summarize(term_counts: SparseMatrix) -> SparseMatrix:
        return normalize_rows(keep_largest(vectorize(term_counts), MAX_TARGET_TERM_COUNT))

    rule_texts = RULE_TEXT_WEIGHT * summarize(counts.rule_contents)
    queries = _select_training_queries(corpus)
    rules = corpus.links.query_rules[queries]
    query_texts = counts.query_texts[queries]
    # The query is taken out of its own target, or training would only memorise it.
    siblings = summarize(counts.rule_queries[rules] - query_texts)
    targets = summarize(counts.query_targets[queries]) + rule_texts[rules] + QUERY_TEXT_WEIGHT * siblings
    # The batches are too small for a second BLAS thread to pay, and the API needs the other cores.
    with threadpool_limits(1):
        terms = _train_terms(vectorize(query_texts), targets, rules)
    passages = np.empty((counts.passage_contents.shape[0], DIMENSION_COUNT), np.int8)
    # Batches limit the peak memory: as floats, all passages take several times the size of the result.
    for start in range(0, len(passages), PASSAGE_BATCH_SIZE):
        batch = slice(start, start + PASSAGE_BATCH_SIZE)
        contents, linked_queries = counts.passage_contents[batch], counts.passage_queries[batch]
        texts = vectorize(contents) + QUERY_TEXT_WEIGHT * vectorize(linked_queries)
        passages[batch] = np.rint(QUANTIZATION_SCALE * _normalize(texts @ terms))
    return Embeddings(
        terms=terms,
        rules=_normalize((rule_texts + QUERY_TEXT_WEIGHT * vectorize(counts.rule_queries)) @ terms),
        passages=passages,
    )


def _select_training_queries(corpus: Corpus) -> IntArray:
    """Return the queries of loaded rules, and at most as many others, so that a small library builds fast."""
    is_loaded = np.isin(corpus.links.query_rules, corpus.links.section_rules)
    others = np.random.default_rng(0).permutation(np.flatnonzero(~is_loaded))
    return np.concatenate([np.flatnonzero(is_loaded), others[: is_loaded.sum()]])


def _train_terms(queries: SparseMatrix, targets: SparseMatrix, rules: IntArray) -> FloatArray:
    """Minimise the cross-entropy of picking each query's target from its batch, by AdaGrad."""
    random = np.random.default_rng(0)
    query_count, term_count = queries.shape
    vectors = random.standard_normal((term_count, DIMENSION_COUNT), np.float32)
    vectors *= INITIAL_NORM / np.sqrt(DIMENSION_COUNT)
    squared_gradients = np.full(term_count, INITIAL_SQUARED_GRADIENT, np.float32)
    texts = sparse.vstack([queries, targets], format="csr")
    for _ in range(EPOCH_COUNT):
        order = random.permutation(query_count)
        for start in range(0, query_count, BATCH_SIZE):
            batch = order[start : start + BATCH_SIZE]
            batch_texts = texts[np.concatenate([batch, batch + query_count])]
            text_gradients = _compute_gradients(batch_texts @ vectors, rules[batch])
            terms = np.flatnonzero(np.bincount(batch_texts.indices))
            gradients = batch_texts.T.tocsr()[terms] @ text_gradients
            squared_gradients[terms] += np.einsum("ij,ij->i", gradients, gradients)
            gradients *= (LEARNING_RATE / np.sqrt(squared_gradients[terms]))[:, None]
            vectors[terms] -= gradients
    return vectors


def _compute_gradients(embeddings: FloatArray, rules: IntArray) -> FloatArray:
    """Return the loss gradient for `embeddings`: a batch's queries, followed by their targets."""
    norms = np.linalg.norm(embeddings, axis=1, keepdims=True) + EPSILON
    units = embeddings / norms
    queries, targets = np.split(units, 2)
    errors = np.exp(INVERSE_TEMPERATURE * (queries @ targets.T - 1))
    is_own_target = np.eye(len(rules), dtype=bool)
    # Another query's target in the same rule is no counterexample.
    errors *= (rules[:, None] != rules) | is_own_target
    errors /= errors.sum(axis=1, keepdims=True)
    errors -= is_own_target
    gradients = np.vstack([errors @ targets, errors.T @ queries])
    gradients -= units * np.einsum("ij,ij->i", gradients, units)[:, None]
    gradients /= norms
    return gradients


def _normalize(vectors: FloatArray) -> FloatArray:
    vectors /= np.linalg.norm(vectors, axis=-1, keepdims=True) + EPSILON
    return vectors
