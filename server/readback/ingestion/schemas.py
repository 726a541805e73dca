import uuid
from datetime import datetime

from pydantic import Field

from readback.ingestion.models import RunStatus
from readback.schemas import ApiModel


class RunOut(ApiModel):
    id: uuid.UUID
    name: str
    status: RunStatus
    error: str | None
    created_at: datetime
    finished_at: datetime | None


class LibraryStatus(ApiModel):
    last_checked_at: datetime | None = Field(description="When EASA's list of books was last processed.")
    failed_book_count: int = Field(description="New editions that this check could not ingest.")
