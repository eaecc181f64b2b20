from datetime import date
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel


class DailyTotal(SQLModel, table=True):
    """One row per local date on which the user studied."""

    __tablename__ = "daily_totals"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    local_date: date = Field(primary_key=True)
    xp: int


class FirstReview(SQLModel, table=True):
    """One row per reviewed card, derived from its logs. It saves XP queries a lookup per log."""

    __tablename__ = "first_reviews"
    __table_args__ = (
        Index("ix_first_reviews_date", "user_id", "local_date"),
        Index("ix_first_reviews_orphans", "user_id", postgresql_where=text("was_orphan")),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    card_id: str = Field(primary_key=True)
    # The date of the earliest live log. None if every log is undone.
    local_date: date | None
    # Whether the card had neither a dictionary entry nor a word when this row was inserted.
    was_orphan: bool
