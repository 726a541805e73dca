"""Functions that commit test rows, with defaults for what a test does not name."""

import uuid
from datetime import date

from sqlalchemy import func, select

from readback.accounts.models import User
from readback.library.blocks import Block
from readback.library.files import get_revision_path
from readback.library.models import Category, Document, Edition, Revision, Section
from readback.retrieval.service import rebuild_index


def save_row(session, row):
    session.add(row)
    session.commit()
    return row


def create_user(session, email="pilot@example.org", **fields):
    return save_row(session, User(email=email, **fields))


def create_document(session, code="Part-ORO", category_name="Air Operations", **revision_fields):
    """Create a document and its first revision, `document.current_revision`."""
    category = session.scalar(select(Category).where(Category.name == category_name))
    document = Document(
        code=code,
        title=f"Title of {code}",
        category=category or Category(name=category_name, sort_order=0),
        current_revision_id=uuid.uuid4(),
    )
    create_revision(session, document, **revision_fields)
    return document


def create_revision(session, document, label="Feb 2025", published_at=date(2025, 2, 1), page_count=20):
    """Create a revision and make it the current one."""
    digest = uuid.uuid4().hex
    revision = Revision(
        id=uuid.uuid4(),
        document=document,
        edition=Edition(
            title="Easy Access Rules for Tests",
            label=label,
            published_at=published_at,
            sha256=digest,
            md5=digest,
        ),
        label=label,
        published_at=published_at,
        page_count=page_count,
        file_size=0,
        book_pages=list(range(101, 101 + page_count)),
    )
    document.current_revision_id = revision.id
    save_row(session, revision)
    session.refresh(document)
    return revision


def create_section(session, revision, ref="ORO.GEN.105", text="The operator shall comply.", page=1, **fields):
    """Append a section to `revision`."""
    defaults = {
        "position": session.scalar(select(func.count()).where(Section.revision_id == revision.id)),
        "section_key": uuid.uuid4(),
        "content_hash": uuid.uuid4().hex,
        "title": f"Title of {ref}",
        "kind": "rule",
        "rule_refs": [ref],
        "path": [],
        "blocks": [Block(text=text, page=page)],
    }
    return save_row(session, Section(revision=revision, ref=ref, page=page, **defaults | fields))


def create_indexed_document(session, storage_directory):
    """Create a searchable library of one document, with a file and with ORO.FTL.210 on page 7."""
    document = create_document(session)
    create_section(
        session,
        document.current_revision,
        ref="ORO.FTL.210",
        title="Flight times and duty periods",
        page=7,
        blocks=[
            Block(marker="(b)", text="A crew member's flight time must stay within:", page=7),
            Block(marker="(1)", depth=1, text="100 hours in any 28 consecutive days.", page=7),
        ],
    )
    path = get_revision_path(storage_directory, document.current_revision_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(b"%PDF-1.7")
    rebuild_index(session, storage_directory)
    session.commit()
    return document
