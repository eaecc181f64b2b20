from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, String
from sqlmodel import Field, SQLModel

from app.clock import get_current_time


class User(SQLModel, table=True):
    """The account. Targets, levels, goal, reminder and timezone are `Setting` records."""

    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The lower-case e-mail address, or `<provider>:<subject>` when a provider verified none.
    auth_id: str = Field(unique=True)
    # None until onboarding is complete. Byte order lets the unique index serve prefix search.
    username: str | None = Field(default=None, sa_column=Column(String(collation="C"), unique=True))
    display_language: str = "mn"
    league_tier: int = 1
    premium_until: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)

    # Derived from daily totals. `streak` is the run of days that ends on `last_study_date`.
    streak: int = 0
    longest_streak: int = 0
    last_study_date: date | None = None
    total_xp: int = 0

    # The highest sequence number given to one of this user's synced records.
    last_sequence: int = Field(default=0, sa_type=BigInteger)
    # Replaced by each sync that writes a record.
    revision: UUID = Field(default_factory=uuid4)

    def has_premium(self) -> bool:
        return self.premium_until is not None and self.premium_until > get_current_time()


class AccountTombstone(SQLModel, table=True):
    """Tells a deleted account from one that is missing because a backup was restored."""

    __tablename__ = "account_tombstones"

    # A digest, so that the table holds no user id.
    key: str = Field(primary_key=True)
    # When the account's last token expires.
    expires_at: datetime
