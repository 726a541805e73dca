import uuid
from datetime import timedelta

from sqlalchemy import select

from readback.accounts.models import UserSession
from readback.assistant.models import Conversation
from readback.database import get_current_time
from readback.ingestion.models import IngestionRun
from readback.jobs import Job
from readback.notes.models import Note
from tests.factories import create_document, create_user, save_row

LAST_YEAR = get_current_time() - timedelta(days=365)


def test_purge_erases_a_note_that_was_deleted_long_ago(app, client, session):
    document = create_document(session)
    note_id = uuid.uuid4()
    location = {"documentId": str(document.id), "revisionId": str(document.current_revision_id), "page": 1}
    client.post("/notes", json={"id": str(note_id), "text": "Check with QA", **location})
    session.scalars(select(Note)).one().deleted_at = LAST_YEAR
    session.commit()
    app.state.job_queue.enqueue(Job.PURGE_RECORDS)
    assert not session.scalar(select(Note.text))


def test_purge_deletes_expired_sessions(app, session):
    save_row(session, UserSession(user=create_user(session), expires_at=LAST_YEAR))
    app.state.job_queue.enqueue(Job.PURGE_RECORDS)
    assert session.scalars(select(UserSession)).all() == []


def test_purge_deletes_only_old_runs(app, session):
    save_row(session, IngestionRun(source="command", name="old.pdf", created_at=LAST_YEAR))
    save_row(session, IngestionRun(source="command", name="new.pdf"))
    app.state.job_queue.enqueue(Job.PURGE_RECORDS)
    assert session.scalars(select(IngestionRun.name)).all() == ["new.pdf"]


def test_purge_deletes_only_old_conversations_without_a_question(app, session):
    fields = {"user_id": create_user(session).id, "scopes": []}
    save_row(session, Conversation(**fields, created_at=LAST_YEAR))
    asked = save_row(session, Conversation(**fields, created_at=LAST_YEAR, title="What is an FDP?"))
    new = save_row(session, Conversation(**fields))
    app.state.job_queue.enqueue(Job.PURGE_RECORDS)
    assert set(session.scalars(select(Conversation.id))) == {asked.id, new.id}
