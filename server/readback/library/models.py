import uuid
from datetime import date, datetime

from sqlalchemy import ARRAY, ForeignKey, Integer, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from readback.database import Base, CreationTime, ModelList, UuidPrimaryKey
from readback.library.blocks import Block, SectionKind


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    sort_order: Mapped[int]


class Edition(Base):
    """One ingested book file."""

    __tablename__ = "editions"

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    label: Mapped[str]
    published_at: Mapped[date]
    amendment_number: Mapped[int | None]
    issue_number: Mapped[int | None]
    sha256: Mapped[str] = mapped_column(unique=True)
    md5: Mapped[str] = mapped_column(index=True)
    is_sample: Mapped[bool] = mapped_column(default=False)
    ingested_at: Mapped[CreationTime]


class Document(Base):
    """One Part. `code` is its identity across books and editions."""

    __tablename__ = "documents"

    id: Mapped[UuidPrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    regulation: Mapped[str | None]
    category_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("categories.id"))
    sort_order: Mapped[int] = mapped_column(default=0)
    current_revision_id: Mapped[uuid.UUID]
    """Has no foreign key, which would form a cycle with `Revision.document_id`. It is not unique either:
    updating a unique column blocks every insert that refers to the row, until the book is published."""

    category: Mapped[Category] = relationship()
    current_revision: Mapped["Revision"] = relationship(
        primaryjoin="foreign(Document.current_revision_id) == Revision.id", viewonly=True
    )


class Revision(Base):
    """One Part as one edition prints it. Its PDF and its sections never change."""

    __tablename__ = "revisions"
    __table_args__ = (UniqueConstraint("document_id", "edition_id"),)

    id: Mapped[UuidPrimaryKey]
    document_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("documents.id"))
    edition_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("editions.id"))
    label: Mapped[str]
    published_at: Mapped[date]
    page_count: Mapped[int]
    file_size: Mapped[int]
    book_pages: Mapped[list[int | None]] = mapped_column(ARRAY(Integer), deferred=True)
    """The number in EASA's footer, for each physical page."""
    summary: Mapped[str | None]
    ingested_at: Mapped[CreationTime]

    document: Mapped[Document] = relationship()
    edition: Mapped[Edition] = relationship()

    @property
    def file_url(self) -> str:
        return f"/revisions/{self.id}/file"

    @property
    def book_title(self) -> str:
        return self.edition.title


class Section(Base):
    """One heading and its content."""

    __tablename__ = "sections"
    __table_args__ = (UniqueConstraint("revision_id", "position"),)

    id: Mapped[UuidPrimaryKey]
    revision_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("revisions.id"))
    position: Mapped[int]
    section_key: Mapped[uuid.UUID]
    """Equal for the same section in every revision."""
    content_hash: Mapped[str]
    """Differs between two revisions exactly when the section counts as changed."""
    ref: Mapped[str] = mapped_column(index=True)
    title: Mapped[str]
    kind: Mapped[SectionKind] = mapped_column(Text)
    rule_refs: Mapped[list[str]] = mapped_column(ARRAY(Text))
    path: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """The enclosing outline titles, outermost first."""
    source_act: Mapped[str | None]
    page: Mapped[int]
    blocks: Mapped[list[Block]] = mapped_column(ModelList(list[Block]), deferred=True)
    """Deferred: a query that needs it says `undefer(Section.blocks)`."""

    revision: Mapped[Revision] = relationship()


class UserDocumentKey:
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    document_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("documents.id"), primary_key=True)


class Follow(UserDocumentKey, Base):
    __tablename__ = "follows"

    revision_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("revisions.id"))
    """The revision that was current when the user followed."""


class DocumentView(UserDocumentKey, Base):
    """A user's last position in a document."""

    __tablename__ = "document_views"

    revision_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("revisions.id"))
    page: Mapped[int]
    section_ref: Mapped[str | None]
    viewed_at: Mapped[datetime]


class Bookmark(Base):
    __tablename__ = "bookmarks"
    __table_args__ = (UniqueConstraint("user_id", "revision_id", "page"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    document_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("documents.id"))
    revision_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("revisions.id"))
    page: Mapped[int]
    section_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("sections.id"))
    created_at: Mapped[CreationTime]

    section: Mapped[Section | None] = relationship(lazy="joined")
