from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.clock import get_current_time

PENDING = "pending"
ACCEPTED = "accepted"


class Friendship(SQLModel, table=True):
    """One row per pair of users. `user_a` sent the request."""

    __tablename__ = "friendships"

    user_a: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    user_b: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    status: str = PENDING
    created_at: datetime = Field(default_factory=get_current_time)


class UserBlock(SQLModel, table=True):
    __tablename__ = "user_blocks"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    blocked_user_id: UUID = Field(
        primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True
    )
