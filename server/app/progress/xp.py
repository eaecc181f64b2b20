"""The XP rules, as a query over a user's live records."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, Table, and_, case, func, literal, select, union_all

from app.database import get_table, match_any
from app.study.models import GameResult, ReviewLog, WritingAttempt

REVIEW_XP = 1
NEW_CARD_XP = 2
CHARACTER_XP = 3
MAX_GAME_XP = 20


def select_xp_events(user_id: UUID, local_dates: Collection[date]) -> Subquery:
    """Select `(local_date, at, xp)` for each card, game and character studied on `local_dates`."""

    def match_live_rows(table: Table) -> ColumnElement[bool]:
        return and_(
            table.c.user_id == user_id, match_any(table.c.local_date, local_dates), ~table.c.deleted
        )

    logs, games, attempts = get_table(ReviewLog), get_table(GameResult), get_table(WritingAttempt)
    card_logs = logs.alias()
    first_review_date = (
        select(func.min(card_logs.c.local_date))
        .where(
            card_logs.c.user_id == user_id,
            card_logs.c.card_id == logs.c.card_id,
            ~card_logs.c.deleted,
        )
        .scalar_subquery()
    )
    card_xp = case((first_review_date == logs.c.local_date, NEW_CARD_XP), else_=REVIEW_XP)
    return union_all(
        select(logs.c.local_date, func.min(logs.c.reviewed_at).label("at"), card_xp.label("xp"))
        .where(match_live_rows(logs))
        .group_by(logs.c.local_date, logs.c.card_id),
        select(games.c.local_date, games.c.at, games.c.xp).where(match_live_rows(games)),
        select(attempts.c.local_date, func.min(attempts.c.at), literal(CHARACTER_XP))
        .where(match_live_rows(attempts))
        .group_by(attempts.c.local_date, attempts.c.char),
    ).subquery()
