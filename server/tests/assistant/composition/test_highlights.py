from tests.assistant.composition.builders import LONG_CONDITION, list_highlights

LIMITS_RULE = """
    (a) The duty periods of a crew member shall not exceed:
      (1) 60 duty hours in any 7 consecutive days; and
      (2) 190 duty hours in any 28 consecutive days.
    (b) The flight time of a crew member shall not exceed:
      (1) 100 hours of flight time in any 28 consecutive days; and
      (2) 900 hours of flight time in any calendar year.
"""


def test_figure_is_highlighted_with_its_condition(quote):
    citation = quote("How many hours can I fly in 28 days?", LIMITS_RULE, 0, 6)

    assert list_highlights(citation) == ["100 hours of flight time in any 28 consecutive days"]


def test_every_figure_is_highlighted_when_the_question_chooses_none(quote):
    citation = quote("What is the limit on duty?", LIMITS_RULE, 0, 3)

    assert list_highlights(citation) == [
        "60 duty hours in any 7 consecutive days",
        "190 duty hours in any 28 consecutive days",
    ]


def test_only_the_answering_sentence_is_highlighted(quote):
    content = "The operator plans the checks in its manual. A check is valid for 6 months. It is recorded."

    assert list_highlights(quote("How long is a check valid?", content)) == ["A check is valid for 6 months"]


def test_sentence_with_the_figure_beats_one_with_more_terms(quote):
    content = "A review certificate is issued after an airworthiness review. It is valid for 1 year."

    citation = quote("How long does an airworthiness review certificate last?", content)

    assert list_highlights(citation) == ["It is valid for 1 year"]


def test_long_sentence_is_narrowed_without_cutting_an_enumeration(quote):
    phrase = (
        "a pilot needs at least 3 take-offs, approaches and landings on the same type or class of aircraft"
    )
    content = f"To carry passengers {LONG_CONDITION}, {phrase}, as recorded {LONG_CONDITION}."

    assert list_highlights(quote("How many landings?", content)) == [phrase]


def test_long_sentence_without_a_figure_is_not_highlighted(quote):
    content = f"The manual is amended {LONG_CONDITION}, {LONG_CONDITION}, {LONG_CONDITION}."

    assert list_highlights(quote("manual amended", content)) == []


def test_lead_in_of_a_list_is_not_highlighted(quote):
    assert list_highlights(quote("documents", "(a) These documents are carried:\n  (1) the manual.")) == []


def test_definition_highlights_its_meaning(quote):
    citation = quote("What is a sector?", "‘sector’ means one flight between two stops;")

    assert list_highlights(citation) == ["one flight between two stops"]


def test_weak_match_has_no_highlight(quote):
    citation = quote("How many hours can I fly in 28 days?", LIMITS_RULE, 0, 6, confidence=0.6)

    assert list_highlights(citation) == []


def test_elliptic_follow_up_asks_for_the_same_kind_of_figure(quote):
    content = "Level 5 is the extended level of proficiency. It is valid for 6 years."

    citation = quote(
        "and level 5?", content, previous_texts=["How long is level 4 valid?"], is_follow_up=True
    )

    assert list_highlights(citation) == ["It is valid for 6 years"]


def test_one_of_two_close_alternatives_is_not_highlighted(quote):
    content = """
        (a) An aeroplane is taxied only by a person who:
          (1) is a qualified pilot; or
          (2) has been trained by the operator.
    """

    assert list_highlights(quote("Can a mechanic taxi without a pilot?", content, 1, 3)) == []
