"""Properties of the comparison, on generated sections."""

from hypothesis import given, settings
from hypothesis import strategies as st

from readback.updates.changes import compute_changes
from readback.updates.diff import build_segments, diff_lines, truncate_segments
from readback.updates.matching import match_sections
from readback.updates.section_text import split_lines
from tests.books import build_section

VOCABULARY = ["the", "operator", "shall", "not", "take-off", "report", "crew", "(a)", "5", "-5", "-", "10-15"]

words = st.one_of(st.sampled_from(VOCABULARY), st.text(min_size=1, max_size=4))
paragraphs = st.lists(st.lists(words, max_size=15).map(" ".join), min_size=1, max_size=5)
refs = st.sampled_from(["A.1", "A.2", "A.3", "GM1 A.1", "GM2 A.1", "AMC1 A.2"])
revisions = st.lists(st.builds(lambda ref, texts: build_section(ref, *texts), refs, paragraphs), max_size=6)
without_deadline = settings(deadline=None)


def diff_paragraphs(old_texts, new_texts):
    return diff_lines(*(split_lines(build_section("A.1", *texts).blocks) for texts in (old_texts, new_texts)))


def collect_hashes(sections):
    return {section.content_hash for section in sections}


@without_deadline
@given(revisions, st.data())
def test_reordering_sections_is_not_a_change(sections, data):
    assert compute_changes(sections, data.draw(st.permutations(sections))) == []


@without_deadline
@given(st.lists(st.sampled_from(VOCABULARY), min_size=1), st.data())
def test_respacing_and_splitting_paragraphs_is_not_a_change(word_list, data):
    separators = st.sampled_from(["", "", " ", "\u00a0", "\u00ad", "\n"])
    respaced = "".join(character + data.draw(separators) for character in "".join(word_list))
    old, new = build_section("A.1", " ".join(word_list)), build_section("A.1", *respaced.split("\n"))
    assert compute_changes([old], [new]) == []


@without_deadline
@given(paragraphs, paragraphs)
def test_spans_reproduce_both_texts(old_texts, new_texts):
    spans = diff_paragraphs(old_texts, new_texts).spans
    assert [word.text for span in spans for word in span.old_words] == " ".join(old_texts).split()
    assert [word.text for span in spans for word in span.new_words] == " ".join(new_texts).split()


@without_deadline
@given(paragraphs, paragraphs)
def test_abbreviation_keeps_every_edit(old_texts, new_texts):
    spans = diff_paragraphs(old_texts, new_texts).spans
    complete, abbreviated = (
        [
            segment.text.split()
            for segment in build_segments(spans, context_word_count)
            if segment.type != "equal"
        ]
        for context_word_count in (None, 1)
    )
    assert abbreviated == complete


@without_deadline
@given(paragraphs, paragraphs, st.integers(min_value=20, max_value=200))
def test_truncated_diff_is_bounded(old_texts, new_texts, max_length):
    segments = build_segments(diff_paragraphs(old_texts, new_texts).spans, None)
    assert sum(len(segment.text) for segment in truncate_segments(segments, max_length)) <= 2 * max_length


@without_deadline
@given(revisions, revisions)
def test_no_section_is_paired_twice(old_sections, new_sections):
    paired = [section for pair in match_sections(old_sections, new_sections) for section in pair]
    assert len(paired) == len(set(paired))


@without_deadline
@given(revisions, revisions)
def test_every_new_text_is_reported(old_sections, new_sections):
    reported = [change.section for change in compute_changes(old_sections, new_sections)]
    assert collect_hashes(new_sections) - collect_hashes(old_sections) <= collect_hashes(reported)


@without_deadline
@given(revisions, revisions)
def test_changed_section_shows_an_edit(old_sections, new_sections):
    for change in compute_changes(old_sections, new_sections):
        if change.change_type == "changed":
            assert any(segment.type != "equal" for segment in change.title_diff + change.diff)
