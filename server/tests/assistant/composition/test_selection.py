from dataclasses import replace

import pytest

from tests.assistant.composition.builders import build_passage, list_highlights, list_refs

AIRLINE = frozenset({"airline"})
PRIVATE = frozenset({"private"})


@pytest.fixture
def rule(add_section):
    return add_section("The operator publishes rosters in advance.", "ORO.FTL.110")


@pytest.fixture
def other_rule(add_section):
    return add_section("Standby is notified beforehand.", "ORO.FTL.225")


@pytest.fixture
def parallel_passages(add_section):
    airline_rule = add_section(
        "Oxygen is used above 10 000 ft.", "CAT.OP.MPA.285", "Part-CAT", title="Oxygen"
    )
    private_rule = add_section("The pilot decides on oxygen.", "NCO.OP.190", "Part-NCO", title="Oxygen")
    return build_passage(airline_rule, scopes=AIRLINE), build_passage(
        private_rule, share=0.02, scopes=PRIVATE
    )


def test_no_passage_gives_no_citation_and_names_the_missing_part(compose):
    answer = compose("class 1 medical", missing_part="Part-MED")

    assert (answer.citations, answer.missing_part) == ([], "Part-MED")


def test_unlikely_section_is_not_quoted(compose, rule, other_rule):
    answer = compose("rosters", build_passage(rule), build_passage(other_rule, share=0.02))

    assert list_refs(answer) == ["ORO.FTL.110"]


def test_competing_section_is_quoted_second(compose, rule, other_rule):
    answer = compose("rosters", build_passage(rule, share=0.5), build_passage(other_rule, share=0.3))

    assert list_refs(answer) == ["ORO.FTL.110", "ORO.FTL.225"]


def test_section_that_only_may_be_relevant_has_no_highlight(compose, rule, other_rule):
    answer = compose("rosters", build_passage(rule), build_passage(other_rule, share=0.1))

    assert list_highlights(answer.citations[1]) == []


def test_answer_has_at_most_three_quotes(compose, add_section):
    sections = [add_section(f"Text{number}.", f"ORO.GEN.{number}") for number in range(5)]

    assert len(compose("text", *(build_passage(section, share=0.2) for section in sections)).citations) == 3


def test_amc_is_added_when_it_has_the_figure_that_the_rule_lacks(compose, rule, add_section):
    amc = add_section("Rosters come 14 days ahead.", "AMC1 ORO.FTL.110", kind="amc", rule_refs=[rule.ref])

    answer = compose("How early are rosters published?", build_passage(rule), build_passage(amc, share=0.02))

    assert list_refs(answer) == ["ORO.FTL.110", "AMC1 ORO.FTL.110"]


def test_reprint_is_not_quoted(compose, rule, add_section):
    reprint = add_section(rule.blocks, "GM1 ORO.FTL.110")

    answer = compose("rosters", build_passage(rule, share=0.5), build_passage(reprint, share=0.5))

    assert list_refs(answer) == ["ORO.FTL.110"]


def test_parallel_rule_follows_when_the_question_chooses_no_scope(compose, parallel_passages):
    answer = compose("oxygen", *parallel_passages)

    assert [citation.is_parallel for citation in answer.citations] == [False, True]


def test_parallel_rule_is_left_out_when_the_question_chooses(compose, parallel_passages):
    assert list_refs(compose("oxygen", *parallel_passages, chosen_scopes=AIRLINE)) == ["CAT.OP.MPA.285"]


def test_parallel_rule_is_left_out_when_the_settings_choose(compose, parallel_passages):
    assert list_refs(compose("oxygen", *parallel_passages, scopes=["airline"])) == ["CAT.OP.MPA.285"]


def test_definition_question_gets_one_quote(compose, add_section, other_rule):
    definitions = add_section("‘standby’ means waiting for a duty;", "ORO.FTL.105")
    passages = build_passage(definitions, share=0.7), build_passage(other_rule, share=0.2)

    assert list_refs(compose("What is standby?", *passages, is_definition_question=True)) == ["ORO.FTL.105"]


@pytest.mark.parametrize(("confidence", "is_weak_match"), [(0.6, True), (0.9, False)])
def test_low_confidence_is_labelled_as_a_weak_match(compose, rule, confidence, is_weak_match):
    assert compose("rosters", build_passage(rule), confidence=confidence).is_weak_match == is_weak_match


def test_close_rival_rule_makes_the_match_weak(compose, rule, other_rule):
    assert compose(
        "rosters", build_passage(rule, share=0.5), build_passage(other_rule, share=0.3)
    ).is_weak_match


def test_close_parallel_rule_leaves_the_match_firm(compose, parallel_passages):
    first, parallel = parallel_passages

    assert not compose("oxygen", first, replace(parallel, share=first.share)).is_weak_match


def test_possible_rule_of_another_category_makes_the_match_weak(compose, rule, add_section):
    maintenance_rule = add_section("Shifts are planned.", "145.A.47", "Part-145", "Continuing Airworthiness")

    assert compose(
        "rosters", build_passage(rule, share=0.8), build_passage(maintenance_rule, share=0.15)
    ).is_weak_match
