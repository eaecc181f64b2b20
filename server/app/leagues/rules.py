"""The league's calendar and zones."""

import math
from datetime import date, datetime, time, timedelta, timezone

LEAGUE_TIMEZONE = timezone(timedelta(hours=8))
WEEK = timedelta(weeks=1)
MIN_TIER = 1
MAX_TIER = 5
GROUP_SIZE = 30
FULL_GROUP_PROMOTION_COUNT = 7
FULL_GROUP_DEMOTION_COUNT = 5


def get_week_start(now: datetime) -> date:
    """Return the Monday of the league week that holds `now`."""
    league_date = now.astimezone(LEAGUE_TIMEZONE).date()
    return league_date - timedelta(days=league_date.weekday())


def get_start_time(week_start: date) -> datetime:
    return datetime.combine(week_start, time.min, LEAGUE_TIMEZONE)


def count_promotions(tier: int, member_count: int) -> int:
    if tier == MAX_TIER:
        return 0
    return math.ceil(FULL_GROUP_PROMOTION_COUNT * member_count / GROUP_SIZE)


def count_demotions(tier: int, member_count: int) -> int:
    if tier == MIN_TIER:
        return 0
    return FULL_GROUP_DEMOTION_COUNT * member_count // GROUP_SIZE


def calculate_next_tier(tier: int, rank: int, member_count: int) -> int:
    if rank <= count_promotions(tier, member_count):
        return tier + 1
    if rank > member_count - count_demotions(tier, member_count):
        return tier - 1
    return tier
