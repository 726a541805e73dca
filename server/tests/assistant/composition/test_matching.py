"""Which paragraph of the right section an answer cites, shows and highlights."""

from tests.assistant.composition.builders import (
    LONG_CONDITION,
    build_passage,
    list_highlights,
    list_shown_markers,
)

CODE_RULE = """
    (a) The pilot shall:
      (1) select code 7700 in an emergency, unless the controller has assigned another code;
      (2) select code 7500 in a hijack.
"""
EXTENSION_RULE = """
    (a) The duty with the use of extensions and without rest is at most 14 hours.
    (b) The duty without the use of extensions is at most 13 hours.
"""
LONG_TEXT = ", ".join([LONG_CONDITION] * 9)


def ask_follow_up(quote, text, term_weights):
    return quote(
        text,
        CODE_RULE,
        0,
        3,
        previous_texts=["What is the code for an emergency?"],
        is_follow_up=True,
        term_weights=term_weights,
    )


def test_follow_up_highlights_the_item_with_its_own_terms(quote):
    citation = ask_follow_up(quote, "And for a hijack?", {"hijack": 0.2, "code": 0.3, "emergenc": 0.5})

    assert list_highlights(citation) == ["select code 7500 in a hijack"]


def test_follow_up_does_not_highlight_the_previous_answer(quote):
    citation = ask_follow_up(quote, "And for a hijack?", {"hijack": 0.01, "code": 0.3, "emergenc": 0.69})

    assert list_highlights(citation) == []


def test_negated_term_selects_the_paragraph_that_negates_it(quote):
    citation = quote("What is the maximum duty without extensions?", EXTENSION_RULE, 0, 2)

    assert citation.paragraph == "(b)"


def test_negated_term_is_matched_normally_when_no_paragraph_negates_it(quote):
    content = "(a) The pilot keeps a logbook.\n(b) The pilot holds a medical certificate."

    assert quote("Can a pilot fly without a medical?", content, 0, 2).paragraph == "(b)"


def test_designator_selects_its_paragraph(quote):
    content = """
        (a) A category C licence covers the release after base work.
        (b) A category A licence covers the release after line work.
    """

    assert quote("What does category A cover?", content, 0, 2).paragraph == "(b)"


def test_question_about_a_due_date_asks_for_a_duration(quote):
    content = "The test is taken at an approved school. The test is repeated every 4 years."

    citation = quote("When do I have to take the test?", content)

    assert list_highlights(citation) == ["The test is repeated every 4 years"]


def test_alternative_with_another_threshold_cites_the_list_without_a_highlight(quote):
    content = """
        (a) An operator registers for any of the following aircraft:
          (1) one with a take-off mass of 250 g or more, including its battery;
          (2) one with a sensor for personal data.
    """

    citation = quote("Must I register a 249 g aircraft with a camera?", content, 1, 3)

    assert (citation.paragraph, list_highlights(citation)) == ("(a)", [])


def test_incidental_term_does_not_replace_a_much_likelier_paragraph(quote):
    content = f"""
        (a) Passengers are carried after three landings, {LONG_CONDITION}.
        (b) At night, passengers are carried after one landing as pilot flying.
    """

    citation = quote("fly passengers", content, 0, 2, term_weights={"passeng": 0.95, "fly": 0.05})

    assert citation.paragraph == "(a)"


def test_rival_paragraph_is_shown_beyond_the_word_limit(quote):
    content = f"(a) Exams are passed in time, {LONG_TEXT}.\n(b) Exams stay valid, {LONG_TEXT}."

    assert list_shown_markers(quote("exams", content, 0, 2)) == ["(a)", "(b)"]


def test_answer_is_weak_when_many_paragraphs_match_equally(add_section, compose):
    section = add_section("\n".join(f"({number}) Time is logged, {LONG_TEXT}." for number in range(1, 13)))

    assert compose("time logged", build_passage(section, 0, 12)).is_weak_match
