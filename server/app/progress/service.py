"""Derives XP and streaks from synced records, recomputing only the dates that a write touched."""

from datetime import date, timedelta
from functools import cache

from sqlalchemy import Executable, any_, delete, func, insert, select, union
from sqlmodel import Session

from app.database import OWNER_ID, get_table
from app.progress.first_reviews import update_first_reviews
from app.progress.models import DailyTotal
from app.progress.xp import LOCAL_DATES, select_xp_events
from app.study.models import GameResult, ReviewLog, WritingAttempt
from app.sync.sequences import SequenceRange, match_sequence_range
from app.users.models import User

totals = get_table(DailyTotal)


@cache
def select_written_dates() -> Executable:
    tables = get_table(ReviewLog), get_table(GameResult), get_table(WritingAttempt)
    return union(
        *(select(table.c.local_date).where(match_sequence_range(table)) for table in tables)
    )


@cache
def build_totals_delete() -> Executable:
    return (
        delete(totals)
        .where(totals.c.user_id == OWNER_ID, totals.c.local_date == any_(LOCAL_DATES))
        .returning(totals.c.local_date, totals.c.xp)
    )


@cache
def build_totals_insert() -> Executable:
    events = select_xp_events()
    rows = select(OWNER_ID, events.c.local_date, func.sum(events.c.xp)).group_by("local_date")
    return (
        insert(totals)
        .from_select(["user_id", "local_date", "xp"], rows)
        .returning(totals.c.local_date, totals.c.xp)
    )


def update_progress(session: Session, user: User, previous_sequence: int) -> set[date]:
    """Account for the rows written after `previous_sequence`, and return the recomputed dates."""
    written_range = SequenceRange(
        owner_id=user.id, first_sequence=previous_sequence + 1, last_sequence=user.last_sequence
    )
    local_dates = set(session.connection().scalars(select_written_dates(), written_range))
    if local_dates:
        # A late or undone log moves the new-card XP to another date.
        local_dates |= update_first_reviews(session, written_range)
        update_daily_totals(session, user, local_dates)
    return local_dates


def update_daily_totals(session: Session, user: User, local_dates: set[date]) -> None:
    parameters = {"owner_id": user.id, "local_dates": list(local_dates)}
    old_rows = session.connection().execute(build_totals_delete(), parameters).all()
    new_rows = session.connection().execute(build_totals_insert(), parameters).all()
    user.total_xp += sum(row.xp for row in new_rows) - sum(row.xp for row in old_rows)
    changed_dates = {row.local_date for row in new_rows} ^ {row.local_date for row in old_rows}
    if changed_dates:
        update_streak(session, user, min(changed_dates))


def update_streak(session: Session, user: User, first_changed_date: date) -> None:
    """Extend the streak by the new study dates. A late or undone one restarts the calculation."""
    last_date, streak, longest_streak = user.last_study_date, user.streak, user.longest_streak
    if last_date and first_changed_date <= last_date:
        last_date, streak, longest_streak = None, 0, 0
    later_dates = (
        select(totals.c.local_date)
        .where(totals.c.user_id == user.id, totals.c.local_date > (last_date or date.min))
        .order_by(totals.c.local_date)
    )
    for local_date in session.connection().scalars(later_dates).all():
        streak = streak + 1 if local_date - timedelta(days=1) == last_date else 1
        last_date, longest_streak = local_date, max(longest_streak, streak)
    user.last_study_date, user.streak, user.longest_streak = last_date, streak, longest_streak
