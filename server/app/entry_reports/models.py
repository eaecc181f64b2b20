from datetime import datetime

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field

from app.sync.base import SyncedRow, create_sequence_index


class EntryReport(SyncedRow, table=True):
    """A learner's report of a mistake in a dictionary entry."""

    __tablename__ = "entry_reports"
    __table_args__ = (
        create_sequence_index("entry_reports"),
        Index(
            "ix_entry_reports_open",
            "created_at",
            "id",
            postgresql_where=text("resolved_at IS NULL AND NOT deleted"),
        ),
    )

    entry_id: str
    reason: str
    comment: str
    created_at: int = Field(sa_type=BigInteger)
    # Set by an editor. It is not a field of the synced record.
    resolved_at: datetime | None = None
