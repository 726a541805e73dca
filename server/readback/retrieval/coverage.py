"""Compares the expansion queries with the library."""

from collections.abc import Sequence
from typing import Literal, NamedTuple

from readback.retrieval.corpus import split_library
from readback.retrieval.expansion_data import ExpansionQuery
from readback.retrieval.sources import SourceSection


class CoverageGap(NamedTuple):
    kind: Literal["no queries", "rule is gone", "paragraph is gone"]
    document_code: str
    reference: str


def measure_coverage(
    sections: Sequence[SourceSection], queries: Sequence[ExpansionQuery]
) -> list[CoverageGap]:
    """Return the gaps in the loaded documents. Queries for a Part that is not loaded are no gap."""
    catalog = split_library(sections).catalog
    uncovered_rules = dict(enumerate(catalog.rules))
    loaded_codes = {section.document.code for section in sections}
    gaps = []
    for query in queries:
        rule, passages = catalog.add_query(query)
        uncovered_rules.pop(rule, None)
        if query.document_code in loaded_codes and not catalog.has_section(query):
            gaps.append(CoverageGap("rule is gone", query.document_code, query.section_ref))
        elif query.document_code in loaded_codes and query.paragraph and not passages:
            gaps.append(
                CoverageGap(
                    "paragraph is gone", query.document_code, f"{query.section_ref} {query.paragraph}"
                )
            )
    return [CoverageGap("no queries", *rule) for rule in uncovered_rules.values()] + list(dict.fromkeys(gaps))
