from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.clock import get_current_time

ReelStatus = Literal["draft", "scheduled", "published"]


class Reel(SQLModel, table=True):
    __tablename__ = "reels"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    title: str
    # Markdown.
    body: str
    # A file name in `Settings.media_directory`.
    video_name: str | None = None
    tag: str
    lang: str
    # None for a draft, and in the future for a scheduled reel.
    published_at: datetime | None = None
    likes: int = 0

    def get_status(self) -> ReelStatus:
        if self.published_at is None:
            return "draft"
        return "scheduled" if self.published_at > get_current_time() else "published"


class ReelView(SQLModel, table=True):
    """A user's latest view of a reel."""

    __tablename__ = "reel_views"
    __table_args__ = (Index("ix_reel_views_date", "user_id", "local_date"),)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    reel_id: UUID = Field(primary_key=True, foreign_key="reels.id", ondelete="CASCADE", index=True)
    viewed_at: datetime
    local_date: date


class ReelLike(SQLModel, table=True):
    __tablename__ = "reel_likes"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    reel_id: UUID = Field(primary_key=True, foreign_key="reels.id", ondelete="CASCADE", index=True)
