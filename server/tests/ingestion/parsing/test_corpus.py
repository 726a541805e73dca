"""Checks on EASA's books in CORPUS_DIR. pdfplumber and pikepdf are the independent readers."""

import re
import unicodedata
from datetime import date
from functools import cache

import pdfplumber
import pikepdf
import pytest

from readback.ingestion.parsing import BookError, parse_book, write_part_files

BOOK_PATTERNS = {
    "air-operations": "books/air-operations-*.pdf",
    "continuing-airworthiness": "books/continuing-airworthiness-*.pdf",
    "initial-airworthiness": "books/initial-airworthiness-*.pdf",
    "part-fcl": "books/part-fcl-*.pdf",
    "sera": "books/sera-*.pdf",
    "uas": "books/uas-*.pdf",
}
PROVISION_TITLE = re.compile(r"AMC|GM|CS |Article \d|Appendix |\w+\.[\w.-]*\d")
CHECKED_PAGE_COUNT = 25
COMPARED_LETTER_COUNT = 30
MIN_SHARE_ON_PAGE = 0.99

parse_cached_book = cache(parse_book)


@pytest.fixture
def find_path(corpus_directory):
    return lambda name: next(corpus_directory.glob(BOOK_PATTERNS[name]))


@pytest.fixture
def find_part(find_path):
    return lambda name, code: next(
        part for part in parse_cached_book(find_path(name)).parts if part.code == code
    )


def find_section(part, ref):
    return next(section for section in part.sections if section.ref == ref)


def extract_letters(text):
    return re.sub("[^a-z]", "", unicodedata.normalize("NFKC", text).lower())


def list_outline_entries(items):
    return [entry for item in items for entry in (item, *list_outline_entries(item.children))]


@pytest.mark.parametrize(
    ("name", "expected_codes"),
    [
        (
            "air-operations",
            {"965/2012 Cover Regulation", "965/2012 Annex I", "Part-ORO", "Part-CAT", "Part-NCO"},
        ),
        ("continuing-airworthiness", {"Part-M", "Part-145", "Part-66", "Part-ML", "Part-CAMO", "Part-CAO"}),
        ("initial-airworthiness", {"748/2012 Cover Regulation", "Part-21", "Part-21 Light"}),
        ("part-fcl", {"1178/2011 Cover Regulation", "Part-FCL"}),
        ("sera", {"923/2012 Cover Regulation", "SERA"}),
        (
            "uas",
            {"2019/947 Cover Regulation", "2019/947 Annex", "2019/945 Cover Regulation", "2019/945 Annex"},
        ),
    ],
)
def test_book_splits_into_its_parts(find_path, name, expected_codes):
    assert {part.code for part in parse_cached_book(find_path(name)).parts} >= expected_codes


@pytest.mark.parametrize("name", BOOK_PATTERNS)
def test_every_provision_in_the_outline_is_a_section(find_path, name):
    sections = [
        (part.first_page + section.page - 1, extract_letters(section.ref), extract_letters(section.title))
        for part in parse_cached_book(find_path(name)).parts
        for section in part.sections
    ]
    with pikepdf.open(find_path(name)) as pdf:
        pages = {page.obj.objgen: number for number, page in enumerate(pdf.pages, start=1)}
        entries = [
            (pages[(item.destination or item.action.D)[0].objgen], extract_letters(item.title))
            for item in list_outline_entries(pdf.open_outline().root)
            if PROVISION_TITLE.match(item.title)
        ]

    missing_entries = [
        (page, text)
        for page, text in entries
        if not any(
            page == start and (text.startswith(ref) or text == title) for start, ref, title in sections
        )
    ]

    assert entries
    assert missing_entries == []


@pytest.mark.parametrize("name", BOOK_PATTERNS)
def test_paragraphs_start_on_their_stated_page(find_path, name):
    starts = [
        (
            part.first_page + block.page - 1,
            extract_letters(block.text[: min(block.page_breaks, default=None)]),
        )
        for part in parse_cached_book(find_path(name)).parts
        for section in part.sections
        for block in section.blocks
        if block.text
    ]
    pages = sorted({page for page, _ in starts})
    with pdfplumber.open(find_path(name), pages=pages[:: len(pages) // CHECKED_PAGE_COUNT]) as pdf:
        letters = {
            page.page_number: extract_letters("".join(char["text"] for char in page.chars))
            for page in pdf.pages
        }

    results = [text[:COMPARED_LETTER_COUNT] in letters[page] for page, text in starts if page in letters]

    assert sum(results) / len(results) >= MIN_SHARE_ON_PAGE


@pytest.mark.parametrize("name", BOOK_PATTERNS)
def test_no_footer_enters_the_text(find_path, name):
    parts = parse_cached_book(find_path(name)).parts
    texts = [
        block.format_plain_text() for part in parts for section in part.sections for block in section.blocks
    ]

    assert [text for text in texts if "Powered by EASA" in text] == []


def test_part_145_file_has_its_rule_on_the_stated_page(find_path, find_part, tmp_path):
    part = find_part("continuing-airworthiness", "Part-145")

    write_part_files(find_path("continuing-airworthiness"), [part], [tmp_path / "part.pdf"])

    with pdfplumber.open(tmp_path / "part.pdf") as pdf:
        assert (len(pdf.pages), find_section(part, "145.A.30").page) == (169, 10)
        assert "145.A.30 Personnel requirements" in pdf.pages[9].extract_text()


def test_book_pages_follow_a_footer_that_drifts(find_part):
    part = find_part("initial-airworthiness", "Part-21 Light")

    assert (part.first_page, part.book_pages[0]) == (690, 692)


def test_flight_duty_table_is_joined_across_its_pages(find_part):
    blocks = find_section(find_part("air-operations", "Part-ORO"), "ORO.FTL.205").blocks

    table = next(block for block in blocks if block.rows)

    assert [row[:2] for row in (table.rows[1], table.rows[-1])] == [
        ["0600–1329", "13:00"],
        ["0545–0559", "12:45"],
    ]


def test_only_the_purple_point_of_a_rule_is_future(find_part):
    blocks = find_section(find_part("continuing-airworthiness", "Part-145"), "145.B.205").blocks

    dates = {block.marker: block.applicable_from for block in blocks if block.marker and block.depth == 0}

    assert dates == {"(a)": None, "(b)": None, "(c)": date(2026, 2, 22)}


def test_deleted_rule_is_expired(find_part):
    blocks = find_section(find_part("part-fcl", "Part-FCL"), "FCL.825").blocks

    assert {block.applicable_until for block in blocks} == {date(2021, 9, 7)}


def test_space_in_a_tightly_justified_line_is_kept(find_part):
    blocks = find_section(find_part("continuing-airworthiness", "Part-66"), "GM1 66.A.5").blocks

    assert any("summarises the" in block.text for block in blocks)


def test_book_without_an_outline_is_parsed(corpus_directory):
    book = parse_book(corpus_directory / "other" / "cs-e-2020-02-no-outline.pdf")

    (part,) = book.parts
    assert (part.code, book.amendment_number) == ("CS-E", 5)
    assert find_section(part, "AMC E 20(f)").rule_refs == ["CS-E 20"]


def test_decision_annex_is_refused(corpus_directory):
    with pytest.raises(BookError, match="not an Easy Access Rules book"):
        parse_book(corpus_directory / "other" / "not-an-easy-access-book.pdf")
