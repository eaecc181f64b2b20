from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel, col


class LeagueGroup(SQLModel, table=True):
    __tablename__ = "league_groups"
    __table_args__ = (
        Index("ix_league_groups_capacity", "week_start", "tier", "member_count"),
        Index("ix_league_groups_closing", "is_closed", "week_start"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    week_start: date
    tier: int
    # How many users have joined. A member who leaves is not replaced.
    member_count: int = 0
    is_closed: bool = False


class LeagueMember(SQLModel, table=True):
    __tablename__ = "league_members"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    week_start: date = Field(primary_key=True)
    group_id: UUID = Field(foreign_key="league_groups.id", ondelete="CASCADE", index=True)
    weekly_xp: int
    # Server time, since a device can backdate its records.
    xp_reached_at: datetime

    # None until the week's result is stored.
    final_rank: int | None = None
    next_tier: int | None = None
    is_result_seen: bool = False


RANKING_ORDER = (
    col(LeagueMember.weekly_xp).desc().nulls_last(),
    col(LeagueMember.xp_reached_at).asc(),
    col(LeagueMember.user_id).asc(),
)
