"""Measures composed answers on the library at DATABASE_URL: `python -m evaluation.answers [--print]`."""

import re
import statistics
import time
from collections import defaultdict
from collections.abc import Iterator
from itertools import groupby
from pathlib import Path

import click
import pdfplumber

from evaluation.cases import DEVELOPMENT_QUESTIONS_PATH, Case, load_cases
from evaluation.metrics import Outcome, format_rates
from readback.assistant.citations import format_quote
from readback.assistant.composition.composer import ComposedAnswer, compose_answer
from readback.assistant.models import Citation
from readback.database import create_database_engine, create_session_factory
from readback.library.files import get_revision_path
from readback.retrieval.service import IndexProvider, retrieve_passages
from readback.settings import Settings

OPENING_LENGTH = 30
"""Characters of an answer span that must stand on the cited page."""


def normalize_text(text: str) -> str:
    return re.sub(r"[^a-z0-9]", "", text.lower())


def read_opening(citation: Citation) -> str:
    """Return the start of the highlight, or else of the cited block."""
    block = next(block for block in citation.blocks if block.index == citation.block_index)
    if block.rows:
        return max(block.rows[min(block.highlighted_rows, default=0)], key=len)[:OPENING_LENGTH]
    start = block.highlights[0].start if block.highlights else 0
    return block.text[start : start + OPENING_LENGTH]


def check_pages(citations: list[Citation], storage_directory: Path) -> Iterator[Outcome]:
    """Read each cited page with pdfminer, which shares no code with the parser's PDFium."""

    def get_path(citation: Citation) -> Path:
        return get_revision_path(storage_directory, citation.section.revision_id)

    for path, path_citations in groupby(sorted(citations, key=get_path), key=get_path):
        with pdfplumber.open(path) as pdf:
            for citation in path_citations:
                page_text = normalize_text(pdf.pages[citation.page - 1].extract_text(use_text_flow=True))
                yield "answer span on its page", normalize_text(read_opening(citation)) in page_text
                yield "book page in the footer", f"page{citation.book_page}of" in page_text


def score_answer(case: Case, answer: ComposedAnswer) -> Iterator[Outcome]:
    first = answer.citations[0]
    is_right = case.is_expected_heading(f"{first.section.ref} {first.section.title}")
    yield f"weak label on a {'right' if is_right else 'wrong'} rule", answer.is_weak_match
    yield "one quote only", len(answer.citations) == 1
    yield (
        "first quote has a highlight",
        any(block.highlights or block.highlighted_rows for block in first.blocks),
    )


def format_shown_text(citation: Citation) -> str:
    return format_quote(block for block in citation.blocks if not block.is_collapsed)


def format_answer(case: Case, answer: ComposedAnswer) -> str:
    lines = [f"\n{case.question}{' (weak match)' if answer.is_weak_match else ''}"]
    for citation in answer.citations:
        lines += [
            f"== {citation.section.ref} {citation.paragraph}: {citation.scope}",
            format_shown_text(citation),
        ]
    return "\n".join(lines)


@click.command()
@click.option("--print", "is_printed", is_flag=True, help="Also print the answers to the public questions.")
def measure_answers(is_printed: bool) -> None:
    settings = Settings()
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    index_provider = IndexProvider(settings.storage_dir)
    outcomes: list[Outcome] = []
    citations: list[Citation] = []
    measurements: dict[str, list[float]] = defaultdict(list)
    for case in load_cases(DEVELOPMENT_QUESTIONS_PATH):
        with session_factory() as session:
            retrieval = retrieve_passages(index_provider.get_index(session), case.create_question())
            start_time = time.perf_counter()
            answer = compose_answer(session, case.create_question(), retrieval)
            duration = time.perf_counter() - start_time
        if is_printed and case.origin == "public":
            click.echo(format_answer(case, answer))
        if answer.citations:
            outcomes += score_answer(case, answer)
            citations += answer.citations
            measurements["milliseconds to compose"].append(1000 * duration)
            measurements["shown words of the first quote"].append(
                len(format_shown_text(answer.citations[0]).split())
            )
    click.echo(format_rates({"answers": outcomes, "citations": check_pages(citations, settings.storage_dir)}))
    for name, values in measurements.items():
        click.echo(f"Median {name}: {statistics.median(values):.1f}")


if __name__ == "__main__":
    measure_answers()
