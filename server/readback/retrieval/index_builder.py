"""Builds the index from the library's sections and the expansion data."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cache

import numpy as np
from scipy import sparse

from readback.retrieval.arrays import (
    FloatArray,
    IntArray,
    Postings,
    RaggedArray,
    SparseMatrix,
    compute_offsets,
)
from readback.retrieval.expansion_data import ExpansionData
from readback.retrieval.facets import find_heading_facets, find_reference_facets, merge_facets
from readback.retrieval.index import (
    FIRST_DAY,
    LAST_DAY,
    Index,
    IndexedSection,
    PassageTable,
    QueryTable,
    RuleTable,
    SectionTable,
)
from readback.retrieval.lexicon import build_lexicon, mine_abbreviations, tokenize_synonyms
from readback.retrieval.passage_texts import (
    PassageText,
    build_passage_texts,
    find_defined_term,
    get_applicability,
    get_lead_in_text,
    get_subheading,
    list_marker_paths,
)
from readback.retrieval.rule_catalog import PassageLabel, RuleCatalog
from readback.retrieval.sources import SourceSection
from readback.retrieval.tokens import PhraseIndex, Tokenizer
from readback.retrieval.traits import TRAIT_NAMES, compute_traits
from readback.retrieval.weighting import (
    compute_bm25,
    compute_idf,
    compute_unit_vectors,
    count_items_per_term,
    sum_rows,
)


@dataclass
class Library:
    """The library as passages and rules, with each expansion query attached."""

    catalog: RuleCatalog = field(default_factory=RuleCatalog)
    sections: list[SourceSection] = field(default_factory=list)
    section_rules: list[int] = field(default_factory=list)
    passage_counts: list[int] = field(default_factory=list)
    passages: list[PassageText] = field(default_factory=list)
    labels: list[PassageLabel] = field(default_factory=list)


def split_library(sections: Sequence[SourceSection]) -> Library:
    library = Library()
    fingerprints = set()
    for section in sections:
        passages = build_passage_texts(section)
        # A reprint is the same heading with the same text, elsewhere in its document.
        fingerprint = (section.document.id, section.ref, *(passage.text for passage in passages))
        if fingerprint in fingerprints:
            continue
        fingerprints.add(fingerprint)
        labels = [
            PassageLabel(number, list_marker_paths(passage), find_defined_term(passage))
            for number, passage in enumerate(passages, len(library.passages))
        ]
        library.sections.append(section)
        library.section_rules.append(library.catalog.add_section(section, labels))
        library.passage_counts.append(len(passages))
        library.passages += passages
        library.labels += labels
    return library


def build_index(sections: Sequence[SourceSection], data: ExpansionData) -> Index:
    library = split_library(sections)
    passages, catalog = library.passages, library.catalog
    targets = [catalog.add_query(query) for query in data.queries]
    query_rules = np.array([rule for rule, _ in targets], np.int32)
    query_passages = RaggedArray.from_rows([numbers for _, numbers in targets])
    section_rules = np.array(library.section_rules, np.int32)
    passage_sections = np.arange(len(library.sections), dtype=np.int32).repeat(library.passage_counts)
    passage_rules = section_rules[passage_sections]
    rule_count = len(catalog.rules)

    tokenizer = Tokenizer()
    subheadings = [get_subheading(passage) for passage in passages]
    tokens = {
        "text": [passage.indexed_text for passage in passages],
        "lead_in": [get_lead_in_text(passage) for passage in passages],
        "heading": [label.defined_term or h for label, h in zip(library.labels, subheadings, strict=True)],
        "title": [section.title for section in library.sections],
        "query": [query.text for query in data.queries],
        "unanswerable": data.unanswerable_questions,
    }
    tokens = {name: tokenizer.tokenize_texts(texts) for name, texts in tokens.items()}
    abbreviations = mine_abbreviations([p.text for p in passages] + [s.title for s in library.sections])
    synonyms = tokenize_synonyms(tokenizer, data.synonyms + abbreviations)
    term_count = len(tokenizer.term_ids)
    counts = {name: tokenized.count_terms(term_count) for name, tokenized in tokens.items()}

    contents = counts["text"] + counts["lead_in"] + 2 * counts["title"][passage_sections]
    rule_contents = sum_rows(counts["text"], np.arange(len(passages)), passage_rules, rule_count)
    rule_contents += 2 * sum_rows(counts["title"], np.arange(len(section_rules)), section_rules, rule_count)
    rule_queries = sum_rows(counts["query"], np.arange(len(query_rules)), query_rules, rule_count)
    linked_passages, linking_queries = query_passages.gather_rows(np.arange(len(query_rules)))
    passage_queries = sum_rows(counts["query"], linking_queries, linked_passages, len(passages))
    term_weights = compute_idf(rule_contents + rule_queries)

    documents = list(dict.fromkeys(section.document for section in library.sections))
    codes = [document.code for document in documents] + [rule.document_code for rule in catalog.rules]
    part_numbers = {code: number for number, code in enumerate(dict.fromkeys(codes))}
    rule_facets = np.array([find_reference_facets(*rule) for rule in catalog.rules], np.int64)
    by_reference = catalog.build_reference_table()
    rule_passage_counts = np.bincount(passage_rules, minlength=rule_count)
    find_facets = cache(find_heading_facets)
    encoded = [passage.text.encode() for passage in passages]
    frequencies = count_items_per_term(contents) + count_items_per_term(counts["query"])
    query_frequencies = count_items_per_term(counts["query"])
    unanswerable_frequencies = count_items_per_term(counts["unanswerable"])
    background = (query_frequencies + unanswerable_frequencies + 1) / (len(query_rules) + 1)
    term_log_odds = np.log((query_frequencies + 0.5) / (len(query_rules) + 1)) - np.log(
        (unanswerable_frequencies + 100 * background) / (len(data.unanswerable_questions) + 100)
    )
    return Index(
        lexicon=build_lexicon(tokenizer, frequencies, synonyms),
        documents=documents,
        sections=SectionTable(
            rows=[IndexedSection(s.id, s.document, s.ref, s.title, s.kind) for s in library.sections],
            documents=np.array([part_numbers[s.document.code] for s in library.sections], np.int32),
            rules=section_rules,
            passage_offsets=compute_offsets(library.passage_counts),
            titles=Postings.from_matrix(compute_unit_vectors(counts["title"], term_weights)),
            title_phrases=PhraseIndex.from_tokens(tokens["title"], term_count),
        ),
        passages=PassageTable(
            sections=passage_sections,
            rules=passage_rules,
            block_ranges=np.array([(p.span.block_start, p.span.block_end) for p in passages], np.int32),
            row_ranges=np.array([p.span.row_range or (0, 0) for p in passages], np.int32),
            applicability=np.array(
                [get_applicability(p.blocks[0]) if p.blocks else (FIRST_DAY, LAST_DAY) for p in passages],
                np.int32,
            )
            .reshape(-1, 2)
            .T.copy(),
            lead_ins=RaggedArray.from_rows(
                [
                    [(i, *get_applicability(p.section.blocks[i])) for i in p.span.lead_in_blocks]
                    for p in passages
                ]
            ),
            anchors=RaggedArray.from_rows([p.anchors for p in passages]),
            marker_paths=[label.marker_paths for label in library.labels],
            facets=np.array(
                [
                    merge_facets(facets, merge_facets(find_facets(h), find_facets(p.section.title)))
                    for p, h, facets in zip(
                        passages, subheadings, rule_facets[passage_rules].tolist(), strict=True
                    )
                ],
                np.int64,
            ),
            traits=np.array(
                [
                    compute_traits(
                        p, catalog.rules[rule].ref, label.defined_term, library.passage_counts[section]
                    )
                    for p, label, rule, section in zip(
                        passages, library.labels, passage_rules, passage_sections
                    )
                ],
                np.float32,
            ).reshape(-1, len(TRAIT_NAMES)),
            is_quotable=np.array(
                [any(b.kind in ("paragraph", "table") for b in p.blocks) for p in passages], bool
            ),
            text_offsets=compute_offsets([len(text) for text in encoded]),
            text_bytes=np.frombuffer(b"".join(encoded), np.uint8),
            phrases=PhraseIndex.from_tokens(tokens["text"], term_count),
            contents=Postings.from_matrix(compute_bm25(contents, 0.6, 60)),
            headings=Postings.from_matrix(compute_unit_vectors(counts["heading"], term_weights)),
            queries=Postings.from_matrix(compute_bm25(passage_queries, 0.5, 25)),
        ),
        rules=RuleTable(
            rows=catalog.rules,
            by_reference=by_reference,
            reference_keys=sorted(by_reference),
            parts=np.array([part_numbers[rule.document_code] for rule in catalog.rules], np.int32),
            passages=RaggedArray(
                compute_offsets(rule_passage_counts), np.argsort(passage_rules, kind="stable")
            ),
            is_loaded=rule_passage_counts > 0,
            facets=rule_facets,
            query_counts=np.bincount(query_rules, minlength=rule_count),
            contents=Postings.from_matrix(compute_bm25(rule_contents, 0.6, 400)),
            queries=Postings.from_matrix(compute_bm25(rule_queries, 0.4, 40)),
        ),
        queries=QueryTable(
            rules=query_rules,
            passages=query_passages,
            vectors=Postings.from_matrix(compute_unit_vectors(counts["query"], term_weights)),
        ),
        term_weights=term_weights,
        term_log_odds=term_log_odds,
    )
