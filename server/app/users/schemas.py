from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import StringConstraints

from app.schemas import ApiModel

Username = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, pattern=r"^[A-Za-z0-9_]{3,20}$")
]


class Account(ApiModel):
    """The signed-in user's own view of their account."""

    id: UUID
    auth_id: str
    username: str | None
    display_language: str
    league_tier: int
    premium_until: datetime | None
    streak: int
    longest_streak: int
    last_study_date: date | None
    total_xp: int
    created_at: datetime


class AccountUpdate(ApiModel):
    username: Username


class AccountExport(ApiModel):
    exported_at: datetime
    account: Account
    # Rows by table name.
    records: dict[str, list[dict[str, Any]]]
