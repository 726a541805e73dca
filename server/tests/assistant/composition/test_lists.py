from tests.assistant.composition.builders import (
    LONG_CONDITION,
    build_passage,
    list_collapsed_indexes,
    list_shown_indexes,
    list_shown_markers,
)

REST_RULE = """
    (a) Before a night duty a crew member needs:
      (1) a briefing;
      (2) a meal; and
      (3) a bed.
    (b) The operator keeps the roster.
"""


def build_list(item_count):
    items = "".join(f"  ({number}) item{number}, {LONG_CONDITION};\n" for number in range(1, item_count + 1))
    return f"(a) The manual contains:\n{items}"


def test_item_is_quoted_with_its_lead_in(quote):
    citation = quote("briefing", REST_RULE, 1)

    assert citation.blocks[0].text == "Before a night duty a crew member needs:"


def test_list_is_shown_to_its_end(quote):
    citation = quote("meal", REST_RULE, 2)

    assert list_shown_markers(citation) == ["(a)", "(1)", "(2)", "(3)"]


def test_lead_in_is_quoted_with_its_items(quote):
    citation = quote("night duty", REST_RULE, 0)

    assert list_shown_markers(citation) == ["(a)", "(1)", "(2)", "(3)"]


def test_rest_of_a_short_rule_is_collapsed(quote):
    citation = quote("meal", REST_RULE, 2)

    assert list_collapsed_indexes(citation) == [4]


def test_long_list_shows_its_first_items_and_collapses_the_rest(quote):
    citation = quote("manual", build_list(20))

    assert list_shown_indexes(citation) == list(range(9))
    assert list_collapsed_indexes(citation) == list(range(9, 21))


def test_answering_item_of_a_long_list_is_shown(quote):
    citation = quote("item14", build_list(20), 14)

    assert 14 in list_shown_indexes(citation)


def test_list_too_long_to_quote_keeps_its_last_item_after_a_gap(quote):
    citation = quote("manual", build_list(100))

    *_, before_gap, last = citation.blocks
    assert (last.index, before_gap.index < 99) == (100, True)


def test_quote_does_not_stop_at_an_open_conjunction(quote):
    content = "(a) The pilot holds a licence; and\n(b) The pilot holds a rating.\n" + build_list(40)

    citation = quote("licence", content)

    assert [block.marker for block in citation.blocks] == ["(a)", "(b)"]


def test_definition_is_quoted_without_its_neighbours(quote):
    content = """
        These definitions apply:
        (1) ‘break’ means a pause within a duty;
        (2) ‘sector’ means one flight;
        (3) ‘standby’ means waiting for a duty.
    """

    citation = quote("What is a sector?", content, 2)

    assert [block.index for block in citation.blocks] == [0, 2]


def test_passages_of_one_section_merge_into_one_quote(add_section, compose):
    section = add_section("(a) Oxygen is carried.\n(b) Oxygen is checked daily.\n" + build_list(40))

    answer = compose("oxygen", build_passage(section, 0, share=0.5), build_passage(section, 1, share=0.4))

    assert [list_shown_markers(citation) for citation in answer.citations] == [["(a)", "(b)"]]


def test_cases_that_the_question_leaves_open_are_shown_from_the_first(quote):
    content = f"""
        (a) An applicant needs this experience:
          (1) for category B1.2, three years on aircraft, {LONG_CONDITION};
          (2) for category B1.1, five years on aircraft, {LONG_CONDITION}.
    """

    citation = quote("B1 experience", content, 2)

    assert (citation.paragraph, list_shown_markers(citation)) == ("(a)", ["(a)", "(1)", "(2)"])


def test_question_about_the_subject_gets_the_general_case(add_section, compose):
    section = add_section("""
        (a) The standby limit is half a day.
        (b) At an airport the standby limit is shorter than at home.
        (c) The commander may raise the standby limit.
        (d) For cabin crew the standby limit is set by the operator.
    """)
    passages = [build_passage(section, index, share=0.3) for index in (1, 2, 3)]

    assert compose("standby limit", *passages).citations[0].paragraph == "(a)"


def test_alternative_is_shown_however_long_the_clause(quote):
    content = f"""
        (a) To revalidate, the pilot shall:
          (1) pass a check, {LONG_CONDITION}, {LONG_CONDITION}; or
          (2) fly 12 hours{f", {LONG_CONDITION}" * 10}.
    """

    assert list_shown_markers(quote("12 hours", content, 2)) == ["(a)", "(1)", "(2)"]


def test_two_close_definitions_are_quoted_without_the_others(quote):
    content = """
        These definitions apply:
        (1) ‘break’ means a pause within a duty;
        (2) ‘cruise’ for aeroplanes means level flight;
        (3) ‘cruise’ for helicopters means forward flight;
        (4) ‘cruise’ for airships means any flight.
    """

    assert [block.index for block in quote("cruise", content, 2, 5).blocks] == [0, 2, 3, 4]


def test_short_remainder_of_a_list_is_shown(quote):
    assert list_collapsed_indexes(quote("manual", build_list(11))) == []


def test_shown_text_does_not_stop_at_or(quote):
    long_text = ", ".join([LONG_CONDITION] * 8)
    content = f"""
        (a) An authorisation is issued:
          (1) to an employee, {long_text}; or
          (2) to another person, {long_text}.
    """

    assert list_shown_markers(quote("authorisation", content)) == ["(a)", "(1)", "(2)"]


UNINDENTED_RULE = """
    (A) The fuel is enough to fly to an alternate:
    (a) at low level; or
    (b) at the ceiling, with oxygen.
"""


def test_unindented_item_is_shown_with_its_lead_in(quote):
    assert list_shown_markers(quote("oxygen", UNINDENTED_RULE, 2)) == ["(A)", "(a)", "(b)"]


def test_unindented_item_is_cited_without_a_paragraph(quote):
    assert quote("oxygen", UNINDENTED_RULE, 2).paragraph == ""
