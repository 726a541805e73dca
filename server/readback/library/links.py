"""Turn the rule references that a text prints into links to sections of the current library."""

import re
import uuid
from collections import defaultdict
from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from readback.library.blocks import Block
from readback.library.models import Document, Section
from readback.library.schemas import SectionLink

# Articles and appendices are not matched: their numbers repeat in every regulation.
REFERENCE_PATTERN = re.compile(
    r"""(?<![\w.])
    (?P<prefix>(?:AMC|GM|CS)\d*\ )?
    (?P<rule>(?:[A-Z]+|\d+L?)(?:\.[A-Z]+)*(?:\.\d+[A-Za-z]?)+(?:\.[A-Z]{1,2}\b)? | CS-[A-Z]+\ \d+)
    (?P<paragraph>(?:\(\w{1,4}\))*)""",
    re.VERBOSE,
)


def list_candidate_refs(match: re.Match[str]) -> list[tuple[str, int]]:
    """Return the section references that a match may mean, most specific first, with their start offsets."""
    prefixed_rule = (match["prefix"] or "") + match["rule"]
    markers = re.findall(r"\(\w+\)", match["paragraph"])
    candidates = [
        (prefixed_rule + "".join(markers[:marker_count]), match.start())
        for marker_count in range(len(markers), -1, -1)
    ]
    return [*candidates, (match["rule"], match.start("rule"))]


class LinkResolver:
    """Resolves the references in `blocks` with one query."""

    def __init__(self, session: Session, blocks: Iterable[Block]) -> None:
        refs = {
            ref
            for block in blocks
            for match in REFERENCE_PATTERN.finditer(block.text)
            for ref, _ in list_candidate_refs(match)
        }
        self.document_ids_by_ref: dict[str, set[uuid.UUID]] = defaultdict(set)
        if not refs:
            return
        statement = (
            select(Section.ref, Document.id)
            .join(Document, Document.current_revision_id == Section.revision_id)
            .where(Section.ref.in_(refs))
        )
        for ref, document_id in session.execute(statement):
            self.document_ids_by_ref[ref].add(document_id)

    def find_links(self, block: Block, document_id: uuid.UUID) -> list[SectionLink]:
        """Return the links of a block that stands in document `document_id`."""
        links = (self._resolve_match(match, document_id) for match in REFERENCE_PATTERN.finditer(block.text))
        return [link for link in links if link is not None]

    def _resolve_match(self, match: re.Match[str], own_document_id: uuid.UUID) -> SectionLink | None:
        for ref, start in list_candidate_refs(match):
            document_ids = self.document_ids_by_ref.get(ref, set())
            if own_document_id in document_ids:
                document_ids = {own_document_id}
            if len(document_ids) == 1:
                (document_id,) = document_ids
                return SectionLink(start=start, end=match.end(), document_id=document_id, section_ref=ref)
        return None
