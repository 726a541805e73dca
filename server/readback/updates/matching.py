"""Pairs the sections of two revisions: by reference, then parent rule, then text similarity."""

from collections import defaultdict, deque
from collections.abc import Callable, Hashable, Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise

from readback.library.models import Section
from readback.updates.section_text import join_keys, split_lines, split_words

# Sections with the same reference and this similarity are paired without looking further.
CERTAIN_SIMILARITY = 0.9
# Sections with different references need this similarity, and enough text for it to be meaningful.
MIN_RENUMBERED_SIMILARITY = 0.6
MIN_RENUMBERED_BIGRAM_COUNT = 8

# A rule's reference always identifies it. AMC and GM are renumbered when one is inserted, so
# there a much more similar text outweighs the reference.
RULE_REF_BONUS = 2.0
GUIDANCE_REF_BONUS = 0.4
PARENT_RULE_BONUS = 0.2

SectionPair = tuple[Section, Section]


@dataclass(eq=False)
class _Candidate:
    section: Section

    @cached_property
    def ref_key(self) -> str:
        return join_keys(split_words(self.section.ref)).casefold()

    @cached_property
    def bigrams(self) -> set[tuple[str, str]]:
        words = split_words(self.section.title)
        words += [word for line in split_lines(self.section.blocks) for word in line.words]
        return set(pairwise(["", *(word.key.casefold() for word in words if word.key)]))


_CandidatePair = tuple[_Candidate, _Candidate]


def match_sections(old_sections: Sequence[Section], new_sections: Sequence[Section]) -> list[SectionPair]:
    """Return (old, new) pairs. A section is in at most one pair."""
    unpaired_old = list(map(_Candidate, old_sections))
    unpaired_new = list(map(_Candidate, new_sections))
    pairs: list[SectionPair] = []
    for propose_pairs in (_propose_same_location, _propose_same_content, _propose_same_ref, _propose_similar):
        paired: set[_Candidate] = set()
        for old, new in propose_pairs(unpaired_old, unpaired_new):
            if old not in paired and new not in paired:
                paired |= {old, new}
                pairs.append((old.section, new.section))
        unpaired_old = [candidate for candidate in unpaired_old if candidate not in paired]
        unpaired_new = [candidate for candidate in unpaired_new if candidate not in paired]
    return pairs


def _propose_same_location(old: list[_Candidate], new: list[_Candidate]) -> Iterator[_CandidatePair]:
    """Keep each reprint of a section with the copy at the same position in the outline."""
    return _pair_in_order(old, new, lambda section: (section.content_hash, *section.path))


def _propose_same_content(old: list[_Candidate], new: list[_Candidate]) -> Iterator[_CandidatePair]:
    return _pair_in_order(old, new, lambda section: section.content_hash)


def _propose_same_ref(old: list[_Candidate], new: list[_Candidate]) -> Iterator[_CandidatePair]:
    """Settle the lightly edited sections, so that few remain for the quadratic last pass."""
    old_by_ref = defaultdict(list)
    for candidate in old:
        old_by_ref[candidate.ref_key].append(candidate)
    pairs = [(first, second) for second in new for first in old_by_ref[second.ref_key]]
    return _sort_by_score([pair for pair in pairs if _compute_similarity(pair) >= CERTAIN_SIMILARITY])


def _propose_similar(old: list[_Candidate], new: list[_Candidate]) -> Iterator[_CandidatePair]:
    return _sort_by_score(
        [
            (first, second)
            for first in old
            for second in new
            if first.ref_key == second.ref_key or _is_renumbered(first, second)
        ]
    )


def _pair_in_order(
    old: list[_Candidate], new: list[_Candidate], get_key: Callable[[Section], Hashable]
) -> Iterator[_CandidatePair]:
    old_by_key: dict[Hashable, deque[_Candidate]] = defaultdict(deque)
    for candidate in old:
        old_by_key[get_key(candidate.section)].append(candidate)
    for candidate in new:
        if queue := old_by_key[get_key(candidate.section)]:
            yield queue.popleft(), candidate


def _is_renumbered(old: _Candidate, new: _Candidate) -> bool:
    return (
        old.section.kind == new.section.kind
        and min(len(old.bigrams), len(new.bigrams)) >= MIN_RENUMBERED_BIGRAM_COUNT
        and _compute_similarity((old, new)) >= MIN_RENUMBERED_SIMILARITY
    )


def _sort_by_score(pairs: list[_CandidatePair]) -> Iterator[_CandidatePair]:
    return iter(sorted(pairs, key=_compute_score, reverse=True))


def _compute_score(pair: _CandidatePair) -> float:
    old, new = pair
    score = _compute_similarity(pair)
    if old.ref_key == new.ref_key:
        score += RULE_REF_BONUS if new.section.kind == "rule" else GUIDANCE_REF_BONUS
    if old.section.rule_refs == new.section.rule_refs:
        score += PARENT_RULE_BONUS
    return score


def _compute_similarity(pair: _CandidatePair) -> float:
    """Return the Dice coefficient of the word bigrams, from 0 to 1."""
    old, new = pair
    return 2 * len(old.bigrams & new.bigrams) / max(len(old.bigrams) + len(new.bigrams), 1)
