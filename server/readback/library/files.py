import uuid
from pathlib import Path

PDF_MEDIA_TYPE = "application/pdf"


def get_revision_path(storage_directory: Path, revision_id: uuid.UUID) -> Path:
    return storage_directory / "revisions" / f"{revision_id}.pdf"
