"""Derives XP and streaks from synced records, recomputing only the dates that a write touched."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import Integer, cast, delete, func, insert, select
from sqlmodel import Session

from app.database import get_table, match_any
from app.progress.models import DailyTotal
from app.progress.xp import OWNER_ID, select_xp_events
from app.study.models import GameResult, ReviewLog, WritingAttempt
from app.users.models import User

totals = get_table(DailyTotal)
logs = get_table(ReviewLog)


def list_affected_dates(
    session: Session, user_id: UUID, stored_ids: Mapping[str, list[str]]
) -> set[date]:
    """Return the local dates whose XP can differ after `stored_ids` (by table name) changed."""
    dates: set[date] = set()
    for table in (logs, get_table(GameResult), get_table(WritingAttempt)):
        if ids := stored_ids.get(table.name):
            is_stored = (table.c.user_id == user_id) & match_any(table.c.id, ids)
            dates.update(session.scalars(select(table.c.local_date).where(is_stored).distinct()))
    if log_ids := stored_ids.get(logs.name):
        dates.update(list_next_review_dates(session, user_id, log_ids))
    return dates


def list_next_review_dates(session: Session, user_id: UUID, log_ids: list[str]) -> set[date]:
    """A late or undone log moves the new-card XP from or to its card's next review date."""
    later_logs = logs.alias()
    next_date = (
        select(func.min(later_logs.c.local_date))
        .where(
            later_logs.c.user_id == logs.c.user_id,
            later_logs.c.card_id == logs.c.card_id,
            later_logs.c.local_date > logs.c.local_date,
            ~later_logs.c.deleted,
        )
        .scalar_subquery()
    )
    statement = select(next_date).where(logs.c.user_id == user_id, match_any(logs.c.id, log_ids))
    return set(filter(None, session.scalars(statement.distinct())))


def update_daily_totals(session: Session, user: User, local_dates: set[date]) -> None:
    connection = session.connection()
    previous_rows = connection.execute(
        delete(totals)
        .where(totals.c.user_id == user.id, match_any(totals.c.local_date, local_dates))
        .returning(totals)
    ).all()
    events = select_xp_events()
    xp_by_date = select(OWNER_ID, events.c.local_date, func.sum(events.c.xp)).group_by(
        events.c.local_date
    )
    current_rows = connection.execute(
        insert(totals).from_select(["user_id", "local_date", "xp"], xp_by_date).returning(totals),
        {"owner_id": user.id, "local_dates": list(local_dates)},
    ).all()

    user.total_xp += sum(row.xp for row in current_rows) - sum(row.xp for row in previous_rows)
    if {row.local_date for row in current_rows} != {row.local_date for row in previous_rows}:
        update_streak(session, user)


def update_streak(session: Session, user: User) -> None:
    # Consecutive dates share the same difference between the date and its row number.
    row_number = cast(func.row_number().over(order_by=totals.c.local_date), Integer)
    days = (
        select(totals.c.local_date, (totals.c.local_date - row_number).label("run_key"))
        .where(totals.c.user_id == user.id)
        .subquery()
    )
    last_date = func.max(days.c.local_date)
    latest_run = (
        select(last_date, func.count(), func.max(func.count()).over())
        .group_by(days.c.run_key)
        .order_by(last_date.desc())
        .limit(1)
    )
    row = session.connection().execute(latest_run).first()
    user.last_study_date, user.streak, user.longest_streak = row or (None, 0, 0)
