from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.clock import get_current_time


class Post(SQLModel, table=True):
    """Likes and reports are counted from their rows, which a deleted account takes with it."""

    __tablename__ = "posts"
    __table_args__ = (
        Index("ix_posts_author", "user_id", "sequence"),
        Index("ix_posts_hidden", "id", postgresql_where="hidden"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The feed's order and cursor.
    sequence: int = Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    text: str
    # Copies, in the shapes of `AttachedWord` and `AttachedResult`.
    attached_word: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    attached_result: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    hidden: bool = False
    created_at: datetime = Field(default_factory=get_current_time)


class PostLike(SQLModel, table=True):
    __tablename__ = "post_likes"

    post_id: UUID = Field(primary_key=True, foreign_key="posts.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)


class PostReport(SQLModel, table=True):
    __tablename__ = "post_reports"

    post_id: UUID = Field(primary_key=True, foreign_key="posts.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    # A `ReportReason`.
    reason: str


class PostingSuspension(SQLModel, table=True):
    __tablename__ = "posting_suspensions"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")


class BlockedWord(SQLModel, table=True):
    __tablename__ = "blocked_words"

    word: str = Field(primary_key=True)
