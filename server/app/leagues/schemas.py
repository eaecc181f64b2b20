from datetime import date

from pydantic import Field

from app.friends.schemas import PublicProfile
from app.schemas import ApiModel


class LeagueStanding(ApiModel):
    rank: int
    weekly_xp: int
    profile: PublicProfile | None = Field(description="Null for a member who blocked the user.")


class LeagueResult(ApiModel):
    week_start: date
    final_rank: int
    weekly_xp: int
    tier: int
    next_tier: int


class League(ApiModel):
    tier: int
    remaining_ms: int = Field(description="The time until the week ends.")
    standings: list[LeagueStanding] = Field(description="Empty before the week's first XP.")
    promotion_count: int
    demotion_count: int
    unseen_result: LeagueResult | None
