"""Messages and their citations as the API sends them."""

from collections.abc import Iterable

from sqlalchemy.orm import joinedload
from sqlalchemy.orm.interfaces import LoaderOption

from readback.assistant.models import Citation, Message
from readback.assistant.schemas import CitationOut, MessageOut
from readback.library.blocks import Block
from readback.library.models import Document, Revision, Section

QUOTE_SEPARATOR = "\n\n"

LOAD_SECTION_SOURCE = joinedload(Section.revision).options(
    joinedload(Revision.edition), joinedload(Revision.document).joinedload(Document.current_revision)
)
"""Loads what `present_citation` reads from a section."""
LOAD_CITATIONS: LoaderOption = (
    joinedload(Message.citations).joinedload(Citation.section).options(LOAD_SECTION_SOURCE)
)


def format_quote(blocks: Iterable[Block]) -> str:
    return "\n".join(block.format_plain_text() for block in blocks)


def present_citation(citation: Citation) -> CitationOut:
    section = citation.section
    revision = section.revision
    document = revision.document
    return CitationOut(
        id=citation.id,
        document_id=document.id,
        document_code=document.code,
        revision_id=revision.id,
        revision_label=revision.label,
        book_title=revision.book_title,
        section_id=section.id,
        section_ref=section.ref,
        section_title=section.title,
        section_kind=section.kind,
        paragraph=citation.paragraph,
        page=citation.page,
        book_page=citation.book_page,
        block_index=citation.block_index,
        blocks=citation.blocks,
        quote=format_quote(citation.blocks),
        applicable_from=citation.applicable_from,
        scope=citation.scope,
        is_parallel=citation.is_parallel,
        superseded_by=None
        if document.current_revision_id == revision.id
        else document.current_revision.label,
    )


def present_message(message: Message) -> MessageOut:
    return MessageOut(
        id=message.id,
        request_id=message.request_id,
        role=message.role,
        text=message.text,
        status=message.status,
        is_weak_match=message.is_weak_match,
        missing_part=message.missing_part,
        created_at=message.created_at,
        citations=[present_citation(citation) for citation in message.citations],
    )
