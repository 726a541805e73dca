"""Queries for revision events and their changes."""

import uuid
from collections import Counter
from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, contains_eager, joinedload

from readback.accounts.models import User
from readback.errors import NotFoundError
from readback.library.models import Document, Edition, Follow, Revision, Section
from readback.library.service import get_revision
from readback.updates.diff import truncate_segments
from readback.updates.models import Comparison, SectionChange
from readback.updates.schemas import (
    ChangeFilter,
    ChangeOut,
    ChangeQuery,
    ComparisonOut,
    RevisionLabel,
    SubpartCount,
    UpdateOut,
    UpdateQuery,
)

MAX_LISTED_DIFF_LENGTH = 400


class NoEarlierRevisionError(NotFoundError):
    code = "no_earlier_revision"


def list_updates(session: Session, user: User, query: UpdateQuery) -> list[UpdateOut]:
    """Return the newest book first; within a book, documents with changes come first."""
    followed_ids = _list_followed_ids(session, user)
    has_changes = Comparison.added_count + Comparison.changed_count + Comparison.removed_count > 0
    statement = (
        select(Comparison)
        .join(Comparison.revision)
        .join(Revision.document)
        .join(Revision.edition)
        .options(
            contains_eager(Comparison.revision).contains_eager(Revision.document),
            joinedload(Comparison.previous_revision),
        )
        .order_by(Edition.ingested_at.desc(), has_changes.desc(), Document.sort_order, Revision.id)
        .limit(query.limit)
        .offset(query.offset)
    )
    if query.followed:
        statement = statement.where(Document.id.in_(followed_ids))
    if not query.include_earlier:
        statement = statement.where(Revision.ingested_at >= user.created_at)
    return [_describe_update(comparison, followed_ids) for comparison in session.scalars(statement)]


def describe_comparison(session: Session, user: User, revision_id: uuid.UUID) -> ComparisonOut:
    revision = get_revision(session, revision_id)
    comparison = session.get(Comparison, revision.id)
    if comparison is None:
        raise NoEarlierRevisionError(f"Revision {revision.id} is the earliest of its document.")
    rows = session.execute(
        select(Section.section_key, Section.kind, SectionChange.subpart)
        .join_from(SectionChange, Section)
        .where(SectionChange.comparison_id == revision.id)
        .order_by(SectionChange.position)
    ).all()
    subpart_counts = Counter(row.subpart for row in rows if row.subpart is not None)
    return ComparisonOut(
        **dict(_describe_update(comparison, _list_followed_ids(session, user))),
        binding_count=sum(row.kind == "rule" for row in rows),
        subparts=[SubpartCount(title=title, change_count=count) for title, count in subpart_counts.items()],
        section_keys=[row.section_key for row in rows],
    )


def list_change_page(session: Session, revision: Revision, query: ChangeQuery) -> list[ChangeOut]:
    changes = session.scalars(_select_changes(revision, query).limit(query.limit).offset(query.offset))
    return [_describe_change(change, MAX_LISTED_DIFF_LENGTH) for change in changes]


def list_changes(session: Session, revision: Revision, filters: ChangeFilter) -> Sequence[SectionChange]:
    return session.scalars(_select_changes(revision, filters)).all()


def get_change(session: Session, change_id: uuid.UUID) -> ChangeOut:
    change = session.get(SectionChange, change_id)
    if change is None:
        raise NotFoundError(f"Change {change_id} does not exist.")
    return _describe_change(change, max_diff_length=None)


def _select_changes(revision: Revision, filters: ChangeFilter) -> Select[SectionChange]:
    statement = (
        select(SectionChange)
        .join(SectionChange.section)
        .options(contains_eager(SectionChange.section))
        .where(SectionChange.comparison_id == revision.id)
        .order_by(SectionChange.position)
    )
    if filters.binding:
        statement = statement.where(Section.kind == "rule")
    if filters.subpart is not None:
        statement = statement.where(SectionChange.subpart == filters.subpart)
    if filters.section_key:
        statement = statement.where(Section.section_key.in_(filters.section_key))
    return statement


def _list_followed_ids(session: Session, user: User) -> set[uuid.UUID]:
    return set(session.scalars(select(Follow.document_id).where(Follow.user_id == user.id)))


def _describe_update(comparison: Comparison, followed_ids: set[uuid.UUID]) -> UpdateOut:
    revision = comparison.revision
    return UpdateOut(
        document_id=revision.document_id,
        document_code=revision.document.code,
        document_title=revision.document.title,
        is_followed=revision.document_id in followed_ids,
        revision=RevisionLabel.model_validate(revision),
        previous_revision=RevisionLabel.model_validate(comparison.previous_revision),
        ingested_at=revision.ingested_at,
        summary=revision.summary,
        added_count=comparison.added_count,
        changed_count=comparison.changed_count,
        removed_count=comparison.removed_count,
    )


def _describe_change(change: SectionChange, max_diff_length: int | None) -> ChangeOut:
    section = change.section
    diff = change.diff if max_diff_length is None else truncate_segments(change.diff, max_diff_length)
    return ChangeOut(
        id=change.id,
        change_type=change.change_type,
        section_id=section.id,
        section_key=section.section_key,
        section_ref=section.ref,
        section_title=section.title,
        section_kind=section.kind,
        subpart=change.subpart,
        revision_id=section.revision_id,
        page=section.page,
        change_page=change.change_page,
        source_act=change.source_act,
        applicable_from=change.applicable_from,
        applicable_until=change.applicable_until,
        title_diff=change.title_diff,
        diff=diff,
        is_diff_truncated=diff != change.diff,
    )
