import pytest
from hypothesis import given
from hypothesis import strategies as st

from readback.retrieval.references import build_reference_key, find_references
from tests.retrieval.libraries import (
    ask_question,
    build_paragraph,
    build_small_index,
    build_source_section,
    get_first_ref,
    search_index,
    search_refs,
)

RULE_REFS = [
    "ORO.FTL.105",
    "CAT.OP.MPA.110",
    "FCL.025",
    "FCL.710",
    "FCL.740",
    "FCL.740.A",
    "ML.A.803",
    "M.A.803",
    "CAO.A.090",
    "66.A.20",
    "145.A.30",
    "145.A.200A",
    "21L.A.3",
    "SERA.5005",
    "CS FTL.1.205",
]
GUIDANCE_REFS = {
    "AMC1 145.A.30(e)": "145.A.30",
    "GM1 145.A.30(b)": "145.A.30",
    "GM1 145.A.30(e)": "145.A.30",
    "GM2 145.A.30(e)": "145.A.30",
    "AMC1 FCL.025": "FCL.025",
    "GM1 FCL.025": "FCL.025",
}
KEYS = {build_reference_key(ref) for ref in RULE_REFS}
TYPED_FORMS = [
    ("ORO FTL 105 (4)", "ORO.FTL.105"),
    ("oro.ftl. 105", "ORO.FTL.105"),
    ("ftl 105", "ORO.FTL.105"),
    ("cat op mpa 110", "CAT.OP.MPA.110"),
    ("FCL710", "FCL.710"),
    ("Part-FCL 710", "FCL.710"),
    ("FCL 740A", "FCL.740.A"),
    ("FCL.740(a)", "FCL.740"),
    ("MLA.803", "ML.A.803"),
    ("M.A 803", "M.A.803"),
    ("CAO.A.90(a)", "CAO.A.090"),
    ("66.A.20(b)2", "66.A.20"),
    ("Part 66.A.20(B)", "66.A.20"),
    ("SERA 5005 C (5)", "SERA.5005"),
    ("SERA\u00a05005", "SERA.5005"),
    ("FTL.1.205", "CS FTL.1.205"),
    ("GM 1 145.A.30 (e)", "GM1 145.A.30(e)"),
    ("gm2 to 145.a.30(e)", "GM2 145.A.30(e)"),
    ("AMC 145.A.30", "AMC1 145.A.30(e)"),
    ("FCL.025 GM1", "GM1 FCL.025"),
]


@pytest.fixture(scope="module")
def index():
    blocks = [
        build_paragraph("(a)", "The first point."),
        build_paragraph("(b)", "The second point cites FCL.710 and 145.A.30.", page=2),
    ]
    rules = [build_source_section(ref, *blocks) for ref in RULE_REFS]
    guidance = [build_source_section(ref, *blocks, rule_refs=[rule]) for ref, rule in GUIDANCE_REFS.items()]
    articles = [
        build_source_section("Article 2", code=f"{regulation} Cover Regulation")
        for regulation in ("965/2012", "1321/2014")
    ]
    return build_small_index(*rules, *guidance, *articles)


@st.composite
def draw_typed_reference(draw):
    """Draw a rule's reference, and that reference in any letter case and with any separators."""
    ref = draw(st.sampled_from([ref for ref in RULE_REFS if not ref.startswith("CS")]))
    first, *others = ref.split(".")
    separators = st.sampled_from([".", " ", ". ", "", "-", "\u00a0"])
    typed = first + "".join(draw(separators) + segment for segment in others)
    return ref, draw(st.sampled_from([str.lower, str.upper]))(typed)


@pytest.mark.parametrize(("typed", "expected"), TYPED_FORMS)
def test_typed_reference_is_the_first_search_hit(index, typed, expected):
    assert search_refs(index, typed)[0] == expected


@pytest.mark.parametrize(("typed", "expected"), TYPED_FORMS)
def test_typed_reference_is_the_first_passage_of_an_answer(index, typed, expected):
    assert get_first_ref(index, f"What does {typed} say?") == expected


@given(draw_typed_reference(), st.sampled_from(["", "see ", "what is in ", "("]))
def test_reference_is_found_in_any_case_and_with_any_separators(typed_reference, prefix):
    ref, typed = typed_reference
    assert [found.key for found in find_references(prefix + typed, KEYS)] == [build_reference_key(ref)]


@given(
    st.lists(st.one_of(st.text(max_size=8), st.sampled_from([*RULE_REFS, "GM1", "(b)", " "]))).map("".join)
)
def test_references_lie_inside_the_text_and_do_not_overlap(text):
    offsets = [offset for found in find_references(text, KEYS) for offset in (found.start, found.end)]
    assert [0, *offsets, len(text)] == sorted([0, *offsets, len(text)])


@pytest.mark.parametrize(
    ("typed", "paragraph"),
    [
        ("66.A.20(b)2", ("b", "2")),
        ("SERA 5005 C (5)", ("c", "5")),
        ("FCL.710b", ("b",)),
        ("FCL.710 says", ()),
    ],
)
def test_paragraph_is_read_after_the_reference(typed, paragraph):
    assert find_references(typed, KEYS)[0].paragraph == paragraph


def test_indefinite_article_is_not_read_as_part_of_the_reference():
    assert find_references("under FCL.740 a rating lapses", KEYS)[0].key == "FCL740"


def test_longer_number_is_another_reference():
    assert find_references("145.A.300", KEYS) == []


def test_named_paragraph_is_the_first_passage(index):
    assert ask_question(index, "66.A.20(b)").passages[0].block_start == 1


def test_named_paragraph_gives_the_hit_its_page(index):
    assert search_index(index, "66.A.20(b)")[0].page == 2


def test_half_typed_reference_lists_its_rules_in_order(index):
    assert search_refs(index, "fcl.7") == ["FCL.710", "FCL.740", "FCL.740.A"]


def test_regulation_number_chooses_between_equal_articles(index):
    assert search_index(index, "Article 2 of 1321/2014")[0].document_code == "1321/2014 Cover Regulation"
