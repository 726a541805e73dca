"""The retrieved passages, grouped by the section that a quote would cite."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, undefer

from readback.assistant.citations import LOAD_SECTION_SOURCE
from readback.assistant.composition.outline import Node, Outline
from readback.library.models import Section
from readback.retrieval.contracts import RetrievedPassage

SECTIONS_STATEMENT = (
    select(Section)
    .where(Section.id.in_(bindparam("section_ids")))
    .options(undefer(Section.blocks), LOAD_SECTION_SOURCE)
)


@dataclass(eq=False)
class Candidate:
    section: Section
    passages: Sequence[RetrievedPassage]
    """Best first."""
    today: date

    @property
    def best_passage(self) -> RetrievedPassage:
        return self.passages[0]

    @property
    def share(self) -> float:
        return sum(passage.share for passage in self.passages)

    @cached_property
    def outline(self) -> Outline:
        """The text in force today or, for a passage that applies only later, on its first day."""
        blocks = self.section.blocks[self.best_passage.block_start : self.best_passage.block_end]
        first_day = min((block.applicable_from or self.today for block in blocks), default=self.today)
        return Outline(self.section.blocks, max(first_day, self.today))

    @cached_property
    def best_nodes(self) -> list[Node]:
        return self.list_nodes(self.best_passage)

    @cached_property
    def terms(self) -> frozenset[str]:
        """Of the best passage."""
        return frozenset().union(*(node.terms for node in self.best_nodes))

    def list_nodes(self, passage: RetrievedPassage) -> list[Node]:
        return self.outline.list_range(passage.block_start, passage.block_end)


def load_candidates(session: Session, passages: Sequence[RetrievedPassage], today: date) -> list[Candidate]:
    """Return one candidate for each section, in the order of their best passages."""
    passages_by_section: dict[UUID, list[RetrievedPassage]] = defaultdict(list)
    for passage in passages:
        passages_by_section[passage.section_id].append(passage)
    sections = session.scalars(SECTIONS_STATEMENT, {"section_ids": list(passages_by_section)})
    sections_by_id = {section.id: section for section in sections}
    candidates = (
        Candidate(sections_by_id[section_id], section_passages, today)
        for section_id, section_passages in passages_by_section.items()
    )
    return [candidate for candidate in candidates if candidate.section.blocks]
