from datetime import date
from uuid import UUID

from sqlmodel import Field, SQLModel


class DailyTotal(SQLModel, table=True):
    """One row per local date on which the user studied."""

    __tablename__ = "daily_totals"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    local_date: date = Field(primary_key=True)
    xp: int
