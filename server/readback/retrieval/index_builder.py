"""Builds the index from the library's sections and the expansion data."""

import re
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from itertools import pairwise, zip_longest

import numpy as np

from readback.retrieval.arrays import FloatArray, IntArray, Postings, RaggedArray, compute_offsets
from readback.retrieval.corpus import Corpus, Library, build_corpus
from readback.retrieval.embeddings import fit_embeddings
from readback.retrieval.ended_rules import find_ended_notice
from readback.retrieval.expansion_data import ExpansionData
from readback.retrieval.facets import find_heading_facets, find_reference_facets, merge_facets
from readback.retrieval.index import Index, IndexedSection, PassageTable, QueryTable, RuleTable, SectionTable
from readback.retrieval.passage_texts import PassageText, get_applicability
from readback.retrieval.sources import BINDING_KINDS, SourceDocument, SourceSection
from readback.retrieval.term_weights import compute_term_log_odds, compute_term_weights
from readback.retrieval.tokens import PhraseIndex
from readback.retrieval.traits import TRAIT_NAMES, compute_traits
from readback.retrieval.weighting import compute_bm25, compute_unit_vectors

# BM25's length normalisation, and a typical length in terms, for each field.
PASSAGE_CONTENTS_BM25 = (0.6, 60)
PASSAGE_QUERIES_BM25 = (0.5, 25)
RULE_CONTENTS_BM25 = (0.6, 400)
RULE_QUERIES_BM25 = (0.4, 40)


def build_index(sections: Sequence[SourceSection], data: ExpansionData) -> Index:
    corpus = build_corpus(sections, data)
    term_weights = compute_term_weights(corpus)
    documents = list(dict.fromkeys(section.document for section in corpus.library.sections))
    # The catalog lists loaded rules first, so the codes of `documents` come first too.
    part_codes = list(dict.fromkeys(rule.document_code for rule in corpus.library.catalog.rules))
    rules = _build_rule_table(corpus, part_codes)
    query_vectors = compute_unit_vectors(corpus.counts.query_texts, term_weights)
    unanswerable_vectors = compute_unit_vectors(corpus.counts.unanswerable_texts, term_weights)
    return Index(
        lexicon=corpus.lexicon,
        documents=documents,
        part_codes=part_codes,
        parts_by_name=_group_parts_by_name(part_codes, documents),
        sections=_build_section_table(corpus, term_weights),
        passages=_build_passage_table(corpus, rules, term_weights),
        rules=rules,
        queries=QueryTable(
            corpus.links.query_rules, corpus.links.query_passages, Postings.from_matrix(query_vectors)
        ),
        unanswerable_vectors=Postings.from_matrix(unanswerable_vectors),
        embeddings=fit_embeddings(corpus, term_weights),
        term_weights=term_weights,
        term_log_odds=compute_term_log_odds(corpus),
    )


def _group_parts_by_name(part_codes: list[str], documents: list[SourceDocument]) -> dict[str, list[int]]:
    regulations = [document.regulation or "" for document in documents]
    parts_by_name = defaultdict(list)
    for part, (code, regulation) in enumerate(zip_longest(part_codes, regulations, fillvalue="")):
        for name in {code.removeprefix("Part-").split()[0].upper(), *re.findall(r"\d+/\d+", regulation)}:
            parts_by_name[name].append(part)
    return dict(parts_by_name)


def _build_rule_table(corpus: Corpus, part_codes: list[str]) -> RuleTable:
    rules = corpus.library.catalog.rules
    by_reference = corpus.library.catalog.build_reference_table()
    part_numbers = {code: number for number, code in enumerate(part_codes)}
    passage_counts = np.bincount(corpus.links.passage_rules, minlength=len(rules))
    parts = np.array([part_numbers[rule.document_code] for rule in rules], np.int32)
    query_counts = np.bincount(corpus.links.query_rules, minlength=len(rules))
    return RuleTable(
        rows=rules,
        by_reference=by_reference,
        reference_keys=sorted(by_reference),
        parts=parts,
        passages=RaggedArray(
            compute_offsets(passage_counts), np.argsort(corpus.links.passage_rules, kind="stable")
        ),
        is_loaded=passage_counts > 0,
        facets=np.array([find_reference_facets(*rule) for rule in rules], np.int64),
        query_counts=query_counts,
        unqueried_shares=np.bincount(parts, query_counts == 0)[parts] / np.bincount(parts)[parts],
        contents=Postings.from_matrix(compute_bm25(corpus.counts.rule_contents, *RULE_CONTENTS_BM25)),
        queries=Postings.from_matrix(compute_bm25(corpus.counts.rule_queries, *RULE_QUERIES_BM25)),
    )


def _build_section_table(corpus: Corpus, term_weights: FloatArray) -> SectionTable:
    return SectionTable(
        rows=[
            IndexedSection(section.id, section.document, section.ref, section.title, section.kind)
            for section in corpus.library.sections
        ],
        passage_offsets=compute_offsets(corpus.library.passage_counts),
        titles=Postings.from_matrix(compute_unit_vectors(corpus.counts.section_titles, term_weights)),
        title_phrases=PhraseIndex.from_tokens(corpus.title_tokens, len(term_weights)),
    )


def _build_passage_table(corpus: Corpus, rules: RuleTable, term_weights: FloatArray) -> PassageTable:
    library, links, counts = corpus.library, corpus.links, corpus.counts
    passages = library.passages
    encoded_texts = [passage.text.encode() for passage in passages]
    is_ended_section = [
        find_ended_notice(rules.rows[rule], section.title) is not None
        for section, rule in zip(library.sections, library.section_rules, strict=True)
    ]
    return PassageTable(
        documents=rules.parts[links.passage_rules],
        sections=links.passage_sections,
        rules=links.passage_rules,
        block_ranges=_stack_pairs(
            [(passage.span.block_start, passage.span.block_end) for passage in passages]
        ),
        row_ranges=_stack_pairs([passage.span.row_range or (0, 0) for passage in passages]),
        applicability=_stack_pairs([passage.applicability for passage in passages]).T.copy(),
        lead_ins=RaggedArray.from_rows([_list_lead_ins(passage) for passage in passages]),
        anchors=RaggedArray.from_rows([passage.anchors for passage in passages]),
        marker_paths=[passage.marker_paths for passage in passages],
        facets=_find_passage_facets(passages, rules.facets[links.passage_rules]),
        traits=_compute_library_traits(library),
        is_quotable=np.array([_has_quotable_block(passage) for passage in passages], bool),
        is_binding=np.array([passage.section.kind in BINDING_KINDS for passage in passages], bool),
        is_ended=np.array(is_ended_section, bool)[links.passage_sections],
        query_counts=np.bincount(links.query_passages.values, minlength=len(passages)),
        text_offsets=compute_offsets([len(text) for text in encoded_texts]),
        text_bytes=np.frombuffer(b"".join(encoded_texts), np.uint8),
        phrases=PhraseIndex.from_tokens(corpus.passage_tokens, len(term_weights)),
        contents=Postings.from_matrix(compute_bm25(counts.passage_contents, *PASSAGE_CONTENTS_BM25)),
        headings=Postings.from_matrix(compute_unit_vectors(counts.passage_headings, term_weights)),
        queries=Postings.from_matrix(compute_bm25(counts.passage_queries, *PASSAGE_QUERIES_BM25)),
    )


def _stack_pairs(pairs: list[tuple[int, int]]) -> IntArray:
    return np.array(pairs, np.int32).reshape(-1, 2)


def _list_lead_ins(passage: PassageText) -> list[tuple[int, int, int]]:
    return [
        (index, *get_applicability(passage.section.blocks[index])) for index in passage.span.lead_in_blocks
    ]


def _has_quotable_block(passage: PassageText) -> bool:
    return any(block.kind in ("paragraph", "table") for block in passage.blocks)


def _find_passage_facets(passages: Sequence[PassageText], reference_facets: IntArray) -> IntArray:
    """In each dimension, the reference outranks the subheading, and the subheading the title."""
    find_facets, merge = cache(find_heading_facets), cache(merge_facets)
    facets = [
        merge(facets, merge(find_facets(passage.subheading), find_facets(passage.section.title)))
        for passage, facets in zip(passages, reference_facets.tolist(), strict=True)
    ]
    return np.array(facets, np.int64)


def _compute_library_traits(library: Library) -> FloatArray:
    ranges = pairwise(compute_offsets(library.passage_counts).tolist())
    rows = [
        row
        for rule, (start, end) in zip(library.section_rules, ranges, strict=True)
        for row in compute_traits(library.passages[start:end], library.catalog.rules[rule].ref)
    ]
    return np.array(rows, np.float32).reshape(-1, len(TRAIT_NAMES))
