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
    """Select a row for each card, game and character studied on `local_dates`.

    The columns are `local_date`, `at`, `xp`, `kind` (new_card, review, game or character) and
    `subject` (the card id, game name or character).
    """

    def match_live_rows(table: Table) -> ColumnElement[bool]:
        return and_(
            table.c.user_id == user_id, match_any(table.c.local_date, local_dates), ~table.c.deleted
        )

    logs, games, attempts = get_table(ReviewLog), get_table(GameResult), get_table(WritingAttempt)
    card_logs = logs.alias()
    first_review_date = (
        select(func.min(card_logs.c.local_date))
        .where(
            # For a literal id that its statistics lack, PostgreSQL scans the date index per card.
            card_logs.c.user_id == logs.c.user_id,
            card_logs.c.card_id == logs.c.card_id,
            ~card_logs.c.deleted,
        )
        .scalar_subquery()
    )
    card_days = (
        select(
            logs.c.local_date,
            logs.c.card_id,
            func.min(logs.c.reviewed_at).label("at"),
            (first_review_date == logs.c.local_date).label("is_new"),
        )
        .where(match_live_rows(logs))
        .group_by(logs.c.user_id, logs.c.local_date, logs.c.card_id)
        .subquery()
    )
    card_events = select(
        card_days.c.local_date,
        card_days.c.at,
        case((card_days.c.is_new, NEW_CARD_XP), else_=REVIEW_XP).label("xp"),
        case((card_days.c.is_new, "new_card"), else_="review").label("kind"),
        card_days.c.card_id.label("subject"),
    )
    game_events = select(
        games.c.local_date, games.c.at, games.c.xp, literal("game"), games.c.game
    ).where(match_live_rows(games))
    character_events = (
        select(
            attempts.c.local_date,
            func.min(attempts.c.at),
            literal(CHARACTER_XP),
            literal("character"),
            attempts.c.char,
        )
        .where(match_live_rows(attempts))
        .group_by(attempts.c.local_date, attempts.c.char)
    )
    return union_all(card_events, game_events, character_events).subquery()
