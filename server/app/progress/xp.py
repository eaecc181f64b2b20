"""The XP rules, as a query over a user's live records."""

from functools import cache

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    Subquery,
    Table,
    and_,
    any_,
    bindparam,
    case,
    func,
    literal,
    select,
    tuple_,
    union_all,
)

from app.database import OWNER_ID, get_table
from app.progress.models import FirstReview
from app.study.models import GameResult, ReviewLog, WritingAttempt

REVIEW_XP = 1
NEW_CARD_XP = 2
CHARACTER_XP = 3
MAX_GAME_XP = 20

LOCAL_DATES = bindparam("local_dates", type_=ARRAY(Date()))


@cache
def select_xp_events() -> Subquery:
    """Select a row for each card, game and character that OWNER_ID studied on LOCAL_DATES.

    The columns are `local_date`, `at`, `xp`, `kind` (new_card, review, game or character) and
    `subject` (the card id, game name or character).
    """

    def match_live_rows(table: Table) -> ColumnElement[bool]:
        return and_(
            table.c.user_id == OWNER_ID, table.c.local_date == any_(LOCAL_DATES), ~table.c.deleted
        )

    logs, games, attempts = get_table(ReviewLog), get_table(GameResult), get_table(WritingAttempt)
    first_reviews = get_table(FirstReview)
    new_cards = select(first_reviews.c.local_date, first_reviews.c.card_id).where(
        first_reviews.c.user_id == OWNER_ID, first_reviews.c.local_date == any_(LOCAL_DATES)
    )
    card_days = (
        select(
            logs.c.local_date,
            logs.c.card_id,
            func.min(logs.c.reviewed_at).label("at"),
            tuple_(logs.c.local_date, logs.c.card_id).in_(new_cards).label("is_new"),
        )
        .where(match_live_rows(logs))
        .group_by(logs.c.local_date, logs.c.card_id)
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
