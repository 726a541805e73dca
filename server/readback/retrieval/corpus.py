"""The index builder's input: the library as passages and rules, and its texts as term counts."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field

import numpy as np

from readback.retrieval.arrays import IntArray, RaggedArray, SparseMatrix
from readback.retrieval.expansion_data import ExpansionData
from readback.retrieval.lexicon import Lexicon, build_lexicon, mine_abbreviations, tokenize_synonyms
from readback.retrieval.passage_texts import PassageText, build_passage_texts
from readback.retrieval.references import split_section_ref
from readback.retrieval.rule_catalog import RuleCatalog
from readback.retrieval.sources import SourceSection
from readback.retrieval.tokens import TokenizedTexts, Tokenizer
from readback.retrieval.weighting import count_items_per_term, sum_rows

TITLE_WEIGHT = 2
SUBDIVISION_PATTERN = re.compile(r"(?:SUBPART|SECTION|CHAPTER) \w+(.*)", re.IGNORECASE)


@dataclass
class Library:
    catalog: RuleCatalog = field(default_factory=RuleCatalog)
    sections: list[SourceSection] = field(default_factory=list)
    section_rules: list[int] = field(default_factory=list)
    passage_counts: list[int] = field(default_factory=list)
    passages: list[PassageText] = field(default_factory=list)


@dataclass(frozen=True)
class Links:
    """Which rule, section or passages each item belongs to."""

    section_rules: IntArray
    passage_sections: IntArray
    passage_rules: IntArray
    query_rules: IntArray
    query_passages: RaggedArray


@dataclass(frozen=True)
class TermCounts:
    """Each matrix has one column for each term, and one row for each item that its name starts with."""

    passage_contents: SparseMatrix
    passage_headings: SparseMatrix
    passage_queries: SparseMatrix
    section_titles: SparseMatrix
    rule_contents: SparseMatrix
    rule_queries: SparseMatrix
    query_texts: SparseMatrix
    query_targets: SparseMatrix
    """The contents of the passages that each query was written for."""
    unanswerable_texts: SparseMatrix


@dataclass(frozen=True)
class Corpus:
    library: Library
    links: Links
    lexicon: Lexicon
    passage_tokens: TokenizedTexts
    title_tokens: TokenizedTexts
    counts: TermCounts


def split_library(sections: Sequence[SourceSection]) -> Library:
    """Split `sections` into passages and group them into rules. A reprint of a section is left out."""
    library = Library()
    fingerprints = set()
    for section in sections:
        passages = build_passage_texts(section)
        fingerprint = (section.document.id, section.ref, *((p.text, p.applicability) for p in passages))
        if fingerprint not in fingerprints:
            fingerprints.add(fingerprint)
            rule = library.catalog.add_section(section, dict(enumerate(passages, len(library.passages))))
            library.sections.append(section)
            library.section_rules.append(rule)
            library.passage_counts.append(len(passages))
            library.passages += passages
    return library


def build_corpus(sections: Sequence[SourceSection], data: ExpansionData) -> Corpus:
    library = split_library(sections)
    links = _link_items(library, data)
    passages, sections = library.passages, library.sections
    tokenizer = Tokenizer()
    synonyms = tokenize_synonyms(tokenizer, data.synonyms + _find_abbreviations(library))
    passage_tokens = tokenizer.tokenize_texts([passage.indexed_text for passage in passages])
    title_tokens = tokenizer.tokenize_texts([section.title for section in sections])
    other_fields = [
        _tokenize_distinct(tokenizer, texts)
        for texts in (
            [passage.lead_in_text for passage in passages],
            [passage.defined_term or passage.subheading for passage in passages],
            [_describe_subdivisions(section) for section in sections],
            [query.text for query in data.queries],
            data.unanswerable_questions,
        )
    ]
    term_count = len(tokenizer.term_ids)
    texts, titles = passage_tokens.count_terms(term_count), title_tokens.count_terms(term_count)
    lead_ins, headings, subdivisions, queries, unanswerable = (
        tokens.count_terms(term_count)[rows] for tokens, rows in other_fields
    )
    section_contexts = TITLE_WEIGHT * titles + subdivisions.minimum(1)
    contents = texts + lead_ins + section_contexts[links.passage_sections]
    rule_count = len(library.catalog.rules)
    linked_passages, linking_queries = links.query_passages.gather_rows(np.arange(len(data.queries)))
    counts = TermCounts(
        passage_contents=contents,
        passage_headings=headings,
        passage_queries=sum_rows(queries[linking_queries], linked_passages, len(passages)),
        section_titles=titles,
        rule_contents=sum_rows(texts, links.passage_rules, rule_count)
        + sum_rows(section_contexts, links.section_rules, rule_count),
        rule_queries=sum_rows(queries, links.query_rules, rule_count),
        query_texts=queries,
        query_targets=sum_rows(contents[linked_passages], linking_queries, len(data.queries)),
        unanswerable_texts=unanswerable,
    )
    lexicon = build_lexicon(
        tokenizer, count_items_per_term(contents) + count_items_per_term(queries), synonyms
    )
    return Corpus(library, links, lexicon, passage_tokens, title_tokens, counts)


def _tokenize_distinct(tokenizer: Tokenizer, texts: Sequence[str]) -> tuple[TokenizedTexts, IntArray]:
    """Tokenise a repeated text once. Return the tokens, and the row that each of `texts` has in them."""
    rows = {text: row for row, text in enumerate(dict.fromkeys(texts))}
    return tokenizer.tokenize_texts(list(rows)), np.array([rows[text] for text in texts], np.intp)


def _link_items(library: Library, data: ExpansionData) -> Links:
    targets = [library.catalog.add_query(query) for query in data.queries]
    section_rules = np.array(library.section_rules, np.int32)
    passage_sections = np.arange(len(library.sections), dtype=np.int32).repeat(library.passage_counts)
    return Links(
        section_rules=section_rules,
        passage_sections=passage_sections,
        passage_rules=section_rules[passage_sections],
        query_rules=np.array([rule for rule, _ in targets], np.int32),
        query_passages=RaggedArray.from_rows([passages for _, passages in targets]),
    )


def _find_abbreviations(library: Library) -> list[tuple[str, str]]:
    titles = sorted({title for section in library.sections for title in (section.title, *section.path)})
    return mine_abbreviations([passage.text for passage in library.passages] + titles)


def _describe_subdivisions(section: SourceSection) -> str:
    """Return the names of the enclosing subparts and chapters, and the codes in the reference (FTL, HEMS)."""
    names = [match[1] for match in map(SUBDIVISION_PATTERN.match, section.path) if match]
    _, rule_ref, _ = split_section_ref(section.ref)
    return " ".join(names + re.findall(r"[A-Z]{2,}", rule_ref))
