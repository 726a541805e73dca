"""The retrieved passages, grouped by the section that a quote would cite."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session, joinedload, undefer

from readback.assistant.citations import LOAD_SECTION_SOURCE
from readback.assistant.composition.outline import Node, Outline, collect_terms
from readback.library.models import Revision, Section
from readback.retrieval.contracts import RetrievedPassage

# Unlike IN, ANY gives one statement for any number of ids, so PostgreSQL plans it once.
SECTIONS_STATEMENT = (
    select(Section)
    .where(Section.id == any_(bindparam("section_ids", type_=ARRAY(Uuid))))
    .options(
        undefer(Section.blocks),
        LOAD_SECTION_SOURCE,
        joinedload(Section.revision).undefer(Revision.book_pages),
    )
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
    def rule_key(self) -> str:
        return self.best_passage.rule_key

    @property
    def scopes(self) -> frozenset[str]:
        return self.best_passage.scopes

    @property
    def share(self) -> float:
        return sum(passage.share for passage in self.passages)

    @cached_property
    def outline(self) -> Outline:
        """The text in force today or, for a future passage that replaces none, on its first day."""
        blocks = self.section.blocks
        passage_blocks = blocks[self.best_passage.block_start : self.best_passage.block_end]
        first_day = min((block.applicable_from or self.today for block in passage_blocks), default=self.today)
        has_ending_text = any(block.applicable_until and not block.is_expired(self.today) for block in blocks)
        return Outline(blocks, self.today if has_ending_text else max(first_day, self.today))

    @cached_property
    def best_nodes(self) -> list[Node]:
        return self.list_nodes(self.best_passage)

    @cached_property
    def terms(self) -> frozenset[str]:
        """Of the best passage."""
        return collect_terms(self.best_nodes)

    def list_nodes(self, passage: RetrievedPassage) -> list[Node]:
        return self.outline.list_range(passage.block_start, passage.block_end)


def load_candidates(session: Session, passages: Sequence[RetrievedPassage], today: date) -> list[Candidate]:
    """Return one candidate for each section with text to quote, in the order of their best passages."""
    passages_by_section: dict[UUID, list[RetrievedPassage]] = defaultdict(list)
    for passage in passages:
        passages_by_section[passage.section_id].append(passage)
    if not passages_by_section:
        return []
    sections = session.scalars(SECTIONS_STATEMENT, {"section_ids": list(passages_by_section)})
    sections_by_id = {section.id: section for section in sections}
    candidates = (
        Candidate(sections_by_id[section_id], section_passages, today)
        for section_id, section_passages in passages_by_section.items()
    )
    return [candidate for candidate in candidates if candidate.outline.nodes]
