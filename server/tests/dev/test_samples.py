from datetime import date

import pytest

from dev.samples import write_next_edition, write_sample_books
from dev.samples.books import SAMPLE_BOOKS
from dev.samples.content import EDITION_CYCLE_LENGTH, FigureBlock, TableBlock, read_part
from readback.ingestion.parsing import parse_book

PART_CODES = [code for book in SAMPLE_BOOKS for code in book.part_codes]
REGULATION_BY_CODE = {code: book.regulation for book in SAMPLE_BOOKS for code in book.part_codes}
EDITION_NUMBERS = range(1, EDITION_CYCLE_LENGTH + 1)


@pytest.fixture(scope="module")
def book_paths(tmp_path_factory):
    return write_sample_books(tmp_path_factory.mktemp("books"))


@pytest.fixture(scope="module")
def books(book_paths):
    return [parse_book(path) for path in book_paths]


@pytest.fixture(scope="module")
def parts_by_code(books):
    return {part.code: part for book in books for part in book.parts}


@pytest.fixture(scope="module")
def editions(books, tmp_path_factory):
    """The parsed Air Operations editions, indexed by edition number."""
    output_directory = tmp_path_factory.mktemp("editions")
    return [
        books[0],
        *(parse_book(write_next_edition(output_directory, number)) for number in EDITION_NUMBERS),
    ]


def get_section(part, ref):
    [section] = [section for section in part.sections if section.ref == ref]
    return section


def get_texts_by_ref(book):
    return {
        section.ref: [block.format_plain_text() for block in section.blocks]
        for section in book.parts[0].sections
    }


def describe_source_block(block):
    if isinstance(block, TableBlock):
        return ("table", block.rows, 1)
    if isinstance(block, FigureBlock):
        return ("figure",)
    if block.kind == "paragraph":
        return ("paragraph", block.marker, block.depth, block.text)
    return (block.kind, block.text)


def describe_parsed_block(block):
    if block.kind == "table":
        return ("table", block.rows, block.header_row_count)
    if block.kind == "figure":
        return ("figure",)
    if block.kind == "paragraph":
        return ("paragraph", block.marker, block.depth, block.text)
    return (block.kind, block.text)


def test_output_is_reproducible(book_paths, tmp_path):
    rewritten_paths = write_sample_books(tmp_path)

    assert [path.read_bytes() for path in rewritten_paths] == [path.read_bytes() for path in book_paths]


def test_books_are_recognised_as_samples(books):
    assert [book.is_sample for book in books] == [True] * len(SAMPLE_BOOKS)


def test_books_hold_their_parts(books):
    assert [[(part.code, part.regulation) for part in book.parts] for book in books] == [
        [(code, book.regulation.split()[-1]) for code in book.part_codes] for book in SAMPLE_BOOKS
    ]


@pytest.mark.parametrize("code", PART_CODES)
def test_part_title_is_marked_as_sample(parts_by_code, code):
    assert parts_by_code[code].title.endswith("(sample)")


@pytest.mark.parametrize("code", PART_CODES)
def test_part_has_more_than_12_pages(parts_by_code, code):
    assert parts_by_code[code].page_count > 12


@pytest.mark.parametrize("code", PART_CODES)
def test_section_headings_round_trip(parts_by_code, code):
    part = parts_by_code[code]

    assert [(section.ref, section.title, section.kind, section.source_act) for section in part.sections] == [
        (section.ref, section.title, section.kind, section.source_act or REGULATION_BY_CODE[code])
        for section in read_part(code, edition_number=0).sections
    ]


@pytest.mark.parametrize("code", PART_CODES)
def test_blocks_round_trip(parts_by_code, code):
    parsed_sections = parts_by_code[code].sections
    source_sections = read_part(code, edition_number=0).sections

    assert [describe_parsed_block(block) for section in parsed_sections for block in section.blocks] == [
        describe_source_block(block) for section in source_sections for block in section.blocks
    ]


def test_only_the_illustrations_have_dates(parts_by_code):
    dated_paragraphs = [
        (section.ref, block.marker, block.applicable_from, block.applicable_until)
        for part in parts_by_code.values()
        for section in part.sections
        for block in section.blocks
        if block.kind != "applicability" and (block.applicable_from or block.applicable_until)
    ]

    assert dated_paragraphs == [
        ("ORO.FTL.250", "(b)", None, date(2034, 12, 31)),
        ("ORO.FTL.250", "(b)", date(2035, 1, 1), None),
        ("145.A.55", "(f)", None, date(2020, 12, 31)),
        ("145.A.55", "(f)", date(2021, 1, 1), None),
    ]


def test_editions_are_dated_one_month_apart(editions):
    assert [edition.label for edition in editions] == ["Sep 2025", "Oct 2025", "Nov 2025", "Dec 2025"]


def test_edition_date_rolls_over_to_later_years(tmp_path):
    assert parse_book(write_next_edition(tmp_path, 16)).published_at == date(2027, 1, 1)


@pytest.mark.parametrize(
    ("edition_number", "added_refs", "removed_refs"),
    [
        (1, {"ORO.FC.200", "ORO.CC.145"}, {"ORO.FTL.230"}),
        (2, {"ORO.GEN.130"}, {"ORO.FC.200", "ORO.CC.145"}),
        (3, {"ORO.FTL.230"}, {"ORO.GEN.130"}),
    ],
)
def test_edition_adds_and_removes_sections(editions, edition_number, added_refs, removed_refs):
    old_refs = get_texts_by_ref(editions[edition_number - 1]).keys()
    new_refs = get_texts_by_ref(editions[edition_number]).keys()

    assert (new_refs - old_refs, old_refs - new_refs) == (added_refs, removed_refs)


@pytest.mark.parametrize("edition_number", EDITION_NUMBERS)
def test_edition_changes_one_section(editions, edition_number):
    old_texts = get_texts_by_ref(editions[edition_number - 1])
    new_texts = get_texts_by_ref(editions[edition_number])

    assert {ref for ref in old_texts.keys() & new_texts if old_texts[ref] != new_texts[ref]} == {
        "ORO.FTL.240"
    }


@pytest.mark.parametrize("edition_number", EDITION_NUMBERS)
def test_edition_moves_an_unchanged_section_to_another_page(editions, edition_number):
    old_section = get_section(editions[edition_number - 1].parts[0], "ORO.FTL.205")
    new_section = get_section(editions[edition_number].parts[0], "ORO.FTL.205")

    assert new_section.page != old_section.page


def test_edition_number_below_one_is_rejected(tmp_path):
    with pytest.raises(ValueError, match="edition_number must be 1 or more, got 0"):
        write_next_edition(tmp_path, 0)
