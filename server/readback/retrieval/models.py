import uuid

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from readback.database import Base

POINTER_ID = 1


class IndexPointer(Base):
    """The single row that names the current index. It moves in the transaction that publishes a book."""

    __tablename__ = "index_pointer"
    __table_args__ = (CheckConstraint(f"id = {POINTER_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    index_id: Mapped[uuid.UUID]
    """Also the name of the index's directory."""
    format_version: Mapped[int]
    data_hash: Mapped[str]
    """Of the expansion data that the index was built from."""
