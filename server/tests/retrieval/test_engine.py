import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from readback.accounts.scopes import Scope
from readback.retrieval.contracts import MAX_PASSAGE_COUNT, MIN_PASSAGE_SCORE
from readback.retrieval.index_builder import build_index
from tests.retrieval.libraries import (
    TODAY,
    TOMORROW,
    YESTERDAY,
    ask_question,
    build_paragraph,
    build_small_index,
    build_source_section,
    get_first_ref,
    list_refs,
)

FDP_QUESTION = "What is the maximum daily FDP?"
EXTINGUISHER_QUESTION = "Is a hand fire extinguisher required?"


@pytest.fixture(scope="module")
def parallel_index(expansion_data):
    sections = [
        build_source_section(
            ref,
            f"{aircraft} shall be equipped with at least one hand fire extinguisher.",
            code=f"Part-{ref[:3]}",
            title="Hand fire extinguishers",
        )
        for ref, aircraft in [
            ("CAT.IDE.A.250", "Aeroplanes"),
            ("CAT.IDE.H.250", "Helicopters"),
            ("NCO.IDE.A.160", "Aeroplanes"),
            ("NCO.IDE.H.160", "Helicopters"),
        ]
    ]
    return build_index(sections, expansion_data)


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        (FDP_QUESTION, "ORO.FTL.205"),
        ("How much rest do I get at home base?", "ORO.FTL.235"),
        ("What is the maxi\u00admum daily F\u200bDP?", "ORO.FTL.205"),
        ("how many landings to carry pasengers", "FCL.060"),
        ("Who must appoint an accountable manager under Part-145?", "145.A.30"),
    ],
)
def test_plain_question_finds_its_rule(sample_index, question, expected):
    assert get_first_ref(sample_index, question) == expected


@pytest.mark.parametrize(
    "question", ["Best pizza in Rome?", "How much does a Cessna cost?", "???", "what is it"]
)
def test_question_that_no_rule_answers_is_refused(sample_index, question):
    retrieval = ask_question(sample_index, question)
    assert (retrieval.passages, retrieval.missing_part) == ((), None)


@pytest.mark.parametrize("question", ["How long is a class 1 medical certificate valid?", "MED.A.045"])
def test_part_that_is_not_loaded_is_named(sample_index, question):
    retrieval = ask_question(sample_index, question)
    assert (retrieval.passages, retrieval.missing_part) == ((), "Part-MED")


def test_absent_rule_of_a_loaded_part_names_no_part(sample_index):
    retrieval = ask_question(sample_index, "What does ORO.SEC.100 say?")
    assert (retrieval.passages, retrieval.missing_part) == ((), None)


@settings(deadline=None)
@given(st.text())
def test_passages_are_few_ordered_and_above_the_threshold(sample_index, text):
    scores = [passage.score for passage in ask_question(sample_index, f"rest period {text}", [text]).passages]
    assert (
        scores
        == sorted((score for score in scores if score >= MIN_PASSAGE_SCORE), reverse=True)[:MAX_PASSAGE_COUNT]
    )


def test_definition_question_finds_the_one_definition(sample_index):
    retrieval = ask_question(sample_index, "What is a local night?")
    assert (list_refs(sample_index, retrieval)[0], retrieval.is_definition_question) == ("ORO.FTL.105", True)


def test_follow_up_keeps_its_subject(sample_index):
    assert get_first_ref(sample_index, "can it be extended?", previous_texts=[FDP_QUESTION]) == "ORO.FTL.205"


def test_second_follow_up_keeps_the_first_subject(sample_index):
    retrieval = ask_question(sample_index, "and how often?", [FDP_QUESTION, "can it be extended?"])
    assert "fdp" in retrieval.term_weights


@pytest.mark.parametrize(
    "question",
    ["How long is a Part-66 licence valid?", "What is a CRS?", "FCL.060", "Best pizza in Rome?", "thanks"],
)
def test_new_subject_inherits_nothing(sample_index, question):
    assert ask_question(sample_index, question, [FDP_QUESTION]) == ask_question(sample_index, question)


def test_follow_up_replaces_the_aircraft(parallel_index):
    previous_texts = ["Does a private aeroplane need a fire extinguisher?"]
    assert (
        get_first_ref(parallel_index, "and a helicopter?", previous_texts=previous_texts) == "NCO.IDE.H.160"
    )


@pytest.mark.parametrize(
    ("scopes", "expected"),
    [
        ([Scope.AIRLINE, Scope.AEROPLANE], "CAT.IDE.A.250"),
        ([Scope.PRIVATE, Scope.HELICOPTER], "NCO.IDE.H.160"),
    ],
)
def test_user_scopes_choose_between_parallel_rules(parallel_index, scopes, expected):
    assert get_first_ref(parallel_index, EXTINGUISHER_QUESTION, scopes=scopes) == expected


def test_question_outranks_user_scopes(parallel_index):
    question = "Does an airliner need a hand fire extinguisher?"
    assert (
        get_first_ref(parallel_index, question, scopes=[Scope.PRIVATE, Scope.HELICOPTER]) == "CAT.IDE.A.250"
    )


def test_scopes_that_the_question_chooses_are_reported(parallel_index):
    retrieval = ask_question(parallel_index, "Does a private helicopter need a fire extinguisher?")
    assert retrieval.chosen_scopes == {Scope.PRIVATE, Scope.HELICOPTER}


def test_rule_without_expansion_queries_is_found_by_its_text(expansion_data):
    text = "The operator shall inspect each hydrogen tank valve every 30 days."
    index = build_index([build_source_section("ORO.HYD.100", text, title="Hydrogen tanks")], expansion_data)
    assert get_first_ref(index, "How often must the operator inspect a hydrogen tank valve?") == "ORO.HYD.100"


def test_binding_text_is_retrieved_beside_its_amc():
    clauses = [
        build_paragraph(f"({letter})", "Calibrate the torque wrench yearly.") for letter in "abcdefghij"
    ]
    sections = [build_source_section("145.A.40", "Control all tools.")]
    sections += [build_source_section(f"AMC{number} 145.A.40", *clauses) for number in (1, 2, 3)]
    index = build_small_index(*sections)
    assert "145.A.40" in list_refs(index, ask_question(index, "AMC1 145.A.40 torque wrench"))


def test_only_the_version_in_force_is_retrieved():
    versions = [
        build_paragraph("(a)", "Keep records for 2 years.", applicable_until=YESTERDAY),
        build_paragraph("(a)", "Keep records for 3 years.", applicable_from=TODAY, applicable_until=TODAY),
        build_paragraph("(a)", "Keep records for 4 years.", applicable_from=TOMORROW),
    ]
    index = build_small_index(build_source_section("145.A.55", *versions))
    assert [passage.block_start for passage in ask_question(index, "145.A.55 records").passages] == [1]


def test_expired_lead_in_is_left_out():
    blocks = [
        build_paragraph("(a)", "The old lead-in:", applicable_until=YESTERDAY),
        build_paragraph("(a)", "The new lead-in:", applicable_from=TODAY),
        build_paragraph("(1)", "an item.", depth=1),
    ]
    index = build_small_index(build_source_section("145.A.55", *blocks))
    assert ask_question(index, "145.A.55(a)(1)").passages[0].lead_in_blocks == (1,)


def test_named_rule_with_only_future_text_is_retrieved():
    future = build_paragraph("", "Manage information security.", applicable_from=TOMORROW)
    assert (
        get_first_ref(build_small_index(build_source_section("145.A.200A", future)), "145.A.200A")
        == "145.A.200A"
    )


def test_ended_rule_is_not_retrieved_by_its_words(expansion_data):
    text = "The organisation shall provide a continuing airworthiness management exposition."
    sections = [
        build_source_section("M.A.704", text, code="Part-M"),
        build_source_section("CAMO.A.300", text, code="Part-CAMO"),
    ]
    index = build_index(sections, expansion_data)
    retrieval = ask_question(index, "What goes in the continuing airworthiness management exposition?")
    assert list_refs(index, retrieval) == ["CAMO.A.300"]


def test_named_ended_rule_carries_its_notice():
    index = build_small_index(build_source_section("M.A.704", code="Part-M"))
    assert "24 March 2022" in ask_question(index, "M.A.704").passages[0].ended_notice


def test_empty_library_gives_no_passage(expansion_data):
    assert ask_question(build_index([], expansion_data), FDP_QUESTION).passages == ()


def test_missing_index_gives_no_passage():
    assert ask_question(None, FDP_QUESTION).passages == ()
