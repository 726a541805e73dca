"""Turns a parsed book into documents, revisions, sections, comparisons and notifications."""

import uuid
from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime
from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from readback.ingestion.parsing import BookError, ParsedBook, ParsedPart
from readback.ingestion.revision_files import validate_storage_directory, write_revision_files
from readback.library.models import Category, Document, Edition, Revision, Section
from readback.library.service import list_sections
from readback.live import notify_library_changed
from readback.retrieval.service import rebuild_index
from readback.updates.comparisons import record_comparison
from readback.updates.matching import match_sections
from readback.updates.notifications import queue_notifications
from readback.updates.section_text import compute_content_hash

ID_NAMESPACE = uuid.UUID("f61b467f-3a2e-410c-ab4c-abafdf4cfded")


def publish_book(
    session: Session, book: ParsedBook, edition: Edition, book_path: Path, storage_directory: Path
) -> None:
    """Requires the publishing lock. Raises BookError when the library cannot accept the book."""
    _validate_book(session, book)
    validate_storage_directory(session, storage_directory)
    revision_ids = [
        _derive_id(edition.sha256, part.code, part.first_page, part.last_page) for part in book.parts
    ]
    file_sizes = write_revision_files(book_path, book.parts, revision_ids, storage_directory)
    session.add(edition)

    has_new_current_revision = False
    announced_comparisons = []
    for part, revision_id, file_size in zip(book.parts, revision_ids, file_sizes, strict=True):
        document = _find_document(session, part.code) or _create_document(session, book, part, revision_id)
        previous_revision, next_revision = _find_adjacent_revisions(session, document, edition)
        revision = Revision(
            id=revision_id,
            document=document,
            edition=edition,
            label=edition.label,
            published_at=edition.published_at,
            page_count=part.page_count,
            file_size=file_size,
            book_pages=part.book_pages,
        )
        session.add(revision)
        _add_sections(session, revision, part, list(filter(None, [previous_revision, next_revision])))

        comparison = record_comparison(session, previous_revision, revision) if previous_revision else None
        if next_revision is not None:
            record_comparison(session, revision, next_revision)
            continue
        document.current_revision_id = revision.id
        document.title = part.title
        has_new_current_revision = True
        if comparison is not None:
            announced_comparisons.append(comparison)

    session.flush()
    if has_new_current_revision:
        rebuild_index(session, storage_directory)
    queue_notifications(session, announced_comparisons)
    notify_library_changed(session)


def _derive_id(*identity: object) -> uuid.UUID:
    """A book that is ingested again after a restore gets the ids that the notes on devices refer to."""
    return uuid.uuid5(ID_NAMESPACE, "/".join(map(str, identity)))


def _validate_book(session: Session, book: ParsedBook) -> None:
    if session.scalar(select(Edition.id).where(Edition.is_sample != book.is_sample).limit(1)):
        book_kind, library_kind = ("sample", "real") if book.is_sample else ("real", "sample")
        raise BookError(
            f"This is a {book_kind} book, and the library holds {library_kind} books. "
            "Use another DATABASE_URL and STORAGE_DIR."
        )
    for code, part_count in Counter(part.code for part in book.parts).items():
        if part_count > 1:
            raise BookError(f"{part_count} Parts of this book have the code {code}.")
    for part in book.parts:
        document = _find_document(session, part.code)
        if document and document.regulation and part.regulation not in (None, document.regulation):
            raise BookError(
                f"The code {part.code} belongs to regulation {document.regulation}; "
                f"this book uses it for regulation {part.regulation}."
            )


def _find_document(session: Session, code: str) -> Document | None:
    return session.scalar(select(Document).where(Document.code == code))


def _create_document(
    session: Session, book: ParsedBook, part: ParsedPart, revision_id: uuid.UUID
) -> Document:
    document = Document(
        id=_derive_id(part.code),
        code=part.code,
        title=part.title,
        regulation=part.regulation,
        category=_get_or_create_category(session, book),
        sort_order=session.scalar(select(func.count(Document.id))),
        current_revision_id=revision_id,
    )
    session.add(document)
    session.flush()
    return document


def _get_or_create_category(session: Session, book: ParsedBook) -> Category:
    """A new Part of a known book joins the book's other Parts, whatever EASA now calls the domain."""
    book_codes = [part.code for part in book.parts]
    if category := session.scalar(
        select(Category).join(Document).where(Document.code.in_(book_codes)).limit(1)
    ):
        return category
    categories = session.scalars(select(Category).order_by(Category.sort_order)).all()
    return next(
        (category for category in categories if _is_same_domain(category.name, book.category_name)),
        Category(name=book.category_name, sort_order=len(categories)),
    )


def _is_same_domain(first_name: str, second_name: str) -> bool:
    """EASA's history extends some names: "Initial Airworthiness and Environmental Protection"."""
    short_name, long_name = sorted([first_name.casefold(), second_name.casefold()], key=len)
    return long_name == short_name or long_name.startswith(f"{short_name} and ")


def _find_adjacent_revisions(
    session: Session, document: Document, edition: Edition
) -> tuple[Revision | None, Revision | None]:
    """Return the document's revisions directly before and after `edition`."""
    statement = select(Revision).where(Revision.document == document).options(joinedload(Revision.edition))
    revisions = sorted(session.scalars(statement), key=lambda revision: _get_edition_order(revision.edition))
    order = _get_edition_order(edition)
    earlier = [revision for revision in revisions if _get_edition_order(revision.edition) < order]
    later = revisions[len(earlier) :]
    return earlier[-1] if earlier else None, later[0] if later else None


def _get_edition_order(edition: Edition) -> tuple[int, int, date, datetime]:
    """EASA reissues old amendments with new dates, and replaces files under an unchanged label."""
    return edition.amendment_number or 0, edition.issue_number or 0, edition.published_at, edition.ingested_at


def _add_sections(
    session: Session, revision: Revision, part: ParsedPart, adjacent_revisions: Sequence[Revision]
) -> None:
    """Stored keys never change, because notes refer to them: a new section takes a neighbour's key."""
    sections = [
        Section(
            id=_derive_id(revision.id, position, parsed.ref),
            revision_id=revision.id,
            position=position,
            content_hash=compute_content_hash(parsed.ref, parsed.title, parsed.blocks),
            ref=parsed.ref,
            title=parsed.title,
            kind=parsed.kind,
            rule_refs=parsed.rule_refs,
            path=parsed.path,
            source_act=parsed.source_act,
            page=parsed.page,
            blocks=parsed.blocks,
        )
        for position, parsed in enumerate(part.sections)
    ]
    key_by_section: dict[Section, uuid.UUID] = {}
    for adjacent_revision in adjacent_revisions:
        used_keys = set(key_by_section.values())
        adjacent_sections = list_sections(session, adjacent_revision, with_blocks=True)
        for adjacent_section, section in match_sections(adjacent_sections, sections):
            if adjacent_section.section_key not in used_keys:
                key_by_section.setdefault(section, adjacent_section.section_key)
    for section in sections:
        section.section_key = key_by_section.get(section, section.id)
    session.add_all(sections)
    session.flush()
