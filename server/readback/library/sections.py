"""Sections as the API sends them."""

import uuid
from collections.abc import Sequence

from sqlalchemy.orm import Session

from readback.library.links import LinkResolver
from readback.library.models import Section
from readback.library.schemas import LinkedBlock, SectionOut, SectionSummary


def summarize_section(section: Section) -> SectionSummary:
    return SectionSummary(
        id=section.id,
        section_key=section.section_key,
        content_hash=section.content_hash,
        section_ref=section.ref,
        section_title=section.title,
        section_kind=section.kind,
        rule_refs=section.rule_refs,
        path=section.path,
        page=section.page,
    )


def present_sections(
    session: Session, sections: Sequence[Section], document_id: uuid.UUID
) -> list[SectionOut]:
    resolver = LinkResolver(session, (block for section in sections for block in section.blocks))
    return [
        SectionOut(
            **vars(summarize_section(section)),
            source_act=section.source_act,
            blocks=[
                LinkedBlock(**vars(block), links=resolver.find_links(block, document_id))
                for block in section.blocks
            ],
        )
        for section in sections
    ]
