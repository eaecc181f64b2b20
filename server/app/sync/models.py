from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class PastRevision(SQLModel, table=True):
    """An earlier value of `User.revision`, which a device can still hold."""

    __tablename__ = "past_revisions"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    revision: UUID = Field(primary_key=True)
    expires_at: datetime = Field(index=True)
