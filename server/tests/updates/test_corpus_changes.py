"""Measures the comparison against EASA's own record of what changed. `pytest -s` prints the figures."""

import csv
import re
from collections import Counter

from sqlalchemy import select

from readback.library.models import Document
from readback.updates.models import SectionChange

MIN_RECALL = 0.97
MIN_PRECISION = 0.95


def normalize_heading(heading):
    return re.sub(r"[\W_]", "", heading.casefold())


def test_air_operations_changes_are_found_when_editions_arrive_in_reverse_order(
    corpus_directory, ingest_path, session
):
    ingest_path(corpus_directory / "books" / "air-operations-2026-03-rebuilt.pdf")
    ingest_path(corpus_directory / "earlier-editions" / "air-operations-2025-02-rebuilt.pdf")
    with (corpus_directory / "air-operations-changes.tsv").open(encoding="utf-8") as file:
        rows = csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
        expected = Counter((row["change"], normalize_heading(row["heading"])) for row in rows)
    reported = Counter(
        (change.change_type, normalize_heading(change.section.ref + change.section.title))
        for change in session.scalars(select(SectionChange))
    )

    correct_count = (expected & reported).total()
    print(f"{correct_count} correct, {expected.total()} expected, {reported.total()} reported")
    assert correct_count / expected.total() >= MIN_RECALL
    assert correct_count / reported.total() >= MIN_PRECISION
    assert {document.current_revision.label for document in session.scalars(select(Document))} == {"Mar 2026"}
