"""The sample books and their editions."""

from datetime import date
from pathlib import Path

from dev.samples.content import SampleBook, read_part
from dev.samples.pages import render_book

FIRST_EDITION_DATE = date(2025, 9, 1)
MONTHS_PER_YEAR = 12

AIR_OPERATIONS = SampleBook("air-operations", "Air Operations", "Regulation (EU) No 965/2012", ("Part-ORO",))
SAMPLE_BOOKS = (
    AIR_OPERATIONS,
    SampleBook("aircrew", "Aircrew", "Regulation (EU) No 1178/2011", ("Part-FCL",)),
    SampleBook(
        "continuing-airworthiness",
        "Continuing Airworthiness",
        "Regulation (EU) No 1321/2014",
        ("Part-145", "Part-66"),
    ),
    SampleBook(
        "sera", "Standardised European Rules of the Air (SERA)", "Regulation (EU) No 923/2012", ("SERA",)
    ),
)


def write_sample_books(output_directory: Path) -> list[Path]:
    """Writes the first edition of each of SAMPLE_BOOKS and returns the paths in the same order."""
    return [_write_edition(book, output_directory, edition_number=0) for book in SAMPLE_BOOKS]


def write_next_edition(output_directory: Path, edition_number: int) -> Path:
    """Writes the Air Operations book dated `edition_number` months after its first edition.

    Each edition changes, adds and removes at least one section of the edition before it.
    """
    if edition_number < 1:
        raise ValueError(f"edition_number must be 1 or more, got {edition_number}")
    return _write_edition(AIR_OPERATIONS, output_directory, edition_number)


def _write_edition(book: SampleBook, output_directory: Path, edition_number: int) -> Path:
    published_at = _get_edition_date(edition_number)
    parts = [read_part(code, edition_number) for code in book.part_codes]
    output_directory.mkdir(parents=True, exist_ok=True)
    path = output_directory / f"sample-{book.slug}-{published_at:%Y-%m}.pdf"
    path.write_bytes(render_book(book, parts, label=f"{published_at:%b %Y}"))
    return path


def _get_edition_date(edition_number: int) -> date:
    year_count, month_index = divmod(FIRST_EDITION_DATE.month - 1 + edition_number, MONTHS_PER_YEAR)
    return date(FIRST_EDITION_DATE.year + year_count, month_index + 1, 1)
