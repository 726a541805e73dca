import pytest

from readback.library.blocks import Block
from tests.assistant.composition.builders import build_passage, list_shown_markers

NAMED_RULE = (
    "(a) Rosters are published.\n(b) Records\n  (1) are kept.\n  (2) are shown.\n(c) Staff are trained."
)


@pytest.mark.parametrize(
    ("content", "expected_paragraph"),
    [
        ("(b) Rest\n  (1) Home\n    (ii) A bed is provided.", "(b)(1)(ii)"),
        ("(b) Rest\n  1. Home\n    A bed is provided.", "(b)(1)"),
        ("(b) Rest\n  — Home\n    (i) A bed is provided.", "(b)"),
        ("2. Rest\n  Home\n    (a) A bed is provided.", "2(a)"),
        ("3. Rest\n  3.1. Home\n    (a) A bed is provided.", "3.1(a)"),
        ("# REST\nHome\nA bed is provided.", ""),
    ],
)
def test_paragraph_is_the_marker_path(quote, content, expected_paragraph):
    assert quote("bed", content, 2).paragraph == expected_paragraph


def test_page_is_where_the_answer_span_stands(quote):
    first_sentence = "The operator plans the checks in its manual. "
    block = Block(
        text=f"{first_sentence}A check is valid for 6 months.", page=4, page_breaks=[len(first_sentence)]
    )

    citation = quote("How long is a check valid?", [block])

    assert (citation.page, citation.book_page) == (5, 105)


def test_reference_comes_from_the_heading_and_a_mentioned_rule_is_a_link(add_section, quote):
    add_section("Rest is provided.", "ORO.FTL.235")

    citation = quote("reserve", "Reserve is not rest under ORO.FTL.235.")

    assert citation.section.ref == "ORO.GEN.105"
    assert [link.section_ref for link in citation.blocks[0].links] == ["ORO.FTL.235"]


@pytest.mark.parametrize(("path", "expected_paragraph"), [(("b", "2"), "(b)(2)"), (("b", "9"), "(b)")])
def test_named_paragraph_or_its_nearest_parent_is_quoted(quote, path, expected_paragraph):
    citation = quote("", NAMED_RULE, named_reference="ORO.GEN.105", named_paragraph=path)

    assert citation.paragraph == expected_paragraph


def test_rule_that_is_only_named_is_quoted_whole(quote):
    citation = quote("", NAMED_RULE, named_reference="ORO.GEN.105")

    assert (citation.paragraph, list_shown_markers(citation)) == ("", ["(a)", "(b)", "(1)", "(2)", "(c)"])


def test_paragraph_in_the_reference_of_a_gm_is_not_looked_up_inside_it(add_section, compose):
    passage = build_passage(add_section(NAMED_RULE, "GM1 ORO.GEN.105(c)"))

    answer = compose("", passage, named_reference="ORO.GEN.105", named_paragraph=("c",))

    assert answer.citations[0].block_index == 0


@pytest.mark.parametrize(
    ("code", "ref", "expected_words"),
    [
        ("Part-CAT", "CAT.OP.MPA.170", "(airline, charter) with aeroplanes and helicopters"),
        ("Part-CAT", "CAT.IDE.H.280", "(airline, charter) with helicopters"),
        ("Part-NCO", "NCO.IDE.A.170", "non-commercial flights with non-complex aeroplanes"),
        ("Part-ORO", "ORO.FTL.205", "by aeroplane, except air taxi"),
        ("Part-ML", "ML.A.901", "Light non-complex aircraft"),
        ("Part-145", "145.B.300", "Aviation authorities"),
        ("Part-FCL", "FCL.140.A", "LAPL(A)"),
    ],
)
def test_scope_says_whom_the_rule_binds(add_section, compose, code, ref, expected_words):
    answer = compose("text", build_passage(add_section("Text.", ref, code)))

    assert expected_words in answer.citations[0].scope


def test_subheading_narrows_the_scope(add_section, compose):
    section = add_section("# TAKE-OFF — HELICOPTERS\nText.", "CAT.OP.MPA.110", "Part-CAT")

    assert compose("text", build_passage(section, 1)).citations[0].scope.endswith("with helicopters")


def test_unknown_part_has_no_scope(add_section, compose):
    assert compose("text", build_passage(add_section("Text.", "X.100", "Part-X"))).citations[0].scope is None


def test_ended_rule_binds_nobody(add_section, compose):
    passage = build_passage(add_section("Text.", "M.A.606", "Part-M"), ended_notice="It ended in 2022.")

    assert compose("text", passage).citations[0].scope == "Nobody today. It ended in 2022."
