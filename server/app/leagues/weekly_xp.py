"""The XP that counts in a league: a week's XP events, less those that study cannot produce."""

from datetime import date, datetime, timedelta
from functools import cache

from sqlalchemy import Executable, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import Session

from app.clock import to_epoch_ms
from app.leagues.rules import WEEK, get_start_time, get_week_start
from app.progress.first_reviews import select_orphan_card_ids
from app.progress.xp import CHARACTER_XP, MAX_GAME_XP, NEW_CARD_XP, REVIEW_XP, select_xp_events
from app.users.models import User

# Covers a phone whose clock was set for a neighbouring timezone.
MAX_CLOCK_LEAD = timedelta(hours=2)

# By event kind, for each local date of study, so that a week offline loses nothing.
# The app itself allows 50 new cards a day, and 3 games without premium.
FREE_DAILY_XP_LIMITS = {
    "new_card": 50 * NEW_CARD_XP,
    "review": 1000 * REVIEW_XP,
    "character": 200 * CHARACTER_XP,
    "game": 3 * MAX_GAME_XP,
}
PREMIUM_DAILY_XP_LIMITS = FREE_DAILY_XP_LIMITS | {"game": 50 * MAX_GAME_XP}


def list_local_dates(week_start: date) -> list[date]:
    """List the dates that overlap the league week in some timezone."""
    return [week_start + timedelta(days=offset) for offset in range(-1, WEEK.days + 1)]


def overlaps_week(local_dates: set[date], now: datetime) -> bool:
    return not local_dates.isdisjoint(list_local_dates(get_week_start(now)))


@cache
def select_daily_xp() -> Executable:
    """Select the XP by date and kind, of the events from the parameter `start_ms` to `end_ms`."""
    all_events = select_xp_events()
    # A record replayed under a new id or local date has the same subject and time.
    events = (
        select(all_events)
        .where(all_events.c.at >= bindparam("start_ms"), all_events.c.at < bindparam("end_ms"))
        .ext(distinct_on(all_events.c.at, all_events.c.subject))
        .order_by(all_events.c.at, all_events.c.subject, all_events.c.local_date, all_events.c.xp)
        .subquery()
    )
    return (
        select(events.c.kind, func.sum(events.c.xp))
        .where(events.c.subject.not_in(select_orphan_card_ids()))
        .group_by(events.c.local_date, events.c.kind)
    )


def calculate_weekly_xp(session: Session, user: User, now: datetime) -> int:
    week_start = get_week_start(now)
    start_time = get_start_time(week_start)
    parameters = {
        "owner_id": user.id,
        "local_dates": list_local_dates(week_start),
        "start_ms": to_epoch_ms(start_time),
        "end_ms": to_epoch_ms(min(start_time + WEEK, now + MAX_CLOCK_LEAD)),
    }
    daily_totals = session.connection().execute(select_daily_xp(), parameters)
    had_premium = user.premium_until is not None and user.premium_until > start_time
    limits = PREMIUM_DAILY_XP_LIMITS if had_premium else FREE_DAILY_XP_LIMITS
    return sum(min(int(xp), limits[kind]) for kind, xp in daily_totals)
