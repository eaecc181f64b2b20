"""Keeps `FirstReview` rows consistent with the review logs."""

from datetime import date
from functools import cache

from sqlalchemy import ColumnElement, Executable, Select, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from app.database import OWNER_ID, get_table
from app.dictionary.models import DictEntry
from app.progress.models import FirstReview
from app.study.models import ReviewLog
from app.sync.sequences import SequenceRange, match_sequence_range
from app.words.models import Word

first_reviews = get_table(FirstReview)
logs = get_table(ReviewLog)


def match_orphan_card(card_id: ColumnElement[str]) -> ColumnElement[bool]:
    entry_id = select(col(DictEntry.id)).where(card_id == DictEntry.id)
    # A deleted word keeps its row, and so its XP.
    word_id = select(col(Word.id)).where(card_id == Word.id, col(Word.user_id) == OWNER_ID)
    # With EXISTS, PostgreSQL can choose to hash the whole dictionary.
    return func.coalesce(entry_id.scalar_subquery(), word_id.scalar_subquery()).is_(None)


def select_orphan_card_ids() -> Select[str]:
    """Select the reviewed cards of OWNER_ID that have neither a dictionary entry nor a word."""
    return select(first_reviews.c.card_id).where(
        first_reviews.c.user_id == OWNER_ID,
        first_reviews.c.was_orphan,
        match_orphan_card(first_reviews.c.card_id),
    )


@cache
def build_first_review_upsert() -> Executable:
    """Build the statement that stores each changed date, and returns its old and new values."""
    cards = (
        select(logs.c.user_id, logs.c.card_id)
        .where(match_sequence_range(logs))
        .distinct()
        .subquery()
    )
    old_date = select(first_reviews.c.local_date).where(
        first_reviews.c.user_id == cards.c.user_id, first_reviews.c.card_id == cards.c.card_id
    )
    new_date = select(func.min(logs.c.local_date)).where(
        # For a literal id that its statistics lack, PostgreSQL scans the date index per card.
        logs.c.user_id == cards.c.user_id,
        logs.c.card_id == cards.c.card_id,
        ~logs.c.deleted,
    )
    dates = (
        select(cards, old_date.label("old_date"), new_date.label("new_date"))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    has_changed = dates.c.new_date.is_distinct_from(dates.c.old_date)
    changed_rows = select(
        dates.c.user_id, dates.c.card_id, dates.c.new_date, match_orphan_card(dates.c.card_id)
    ).where(has_changed)
    upsert = insert(first_reviews).from_select(first_reviews.c.keys(), changed_rows)
    upsert = upsert.on_conflict_do_update(
        index_elements=["user_id", "card_id"], set_={"local_date": upsert.excluded.local_date}
    )
    changed_dates = select(dates.c.old_date, dates.c.new_date).where(has_changed).distinct()
    return changed_dates.add_cte(upsert.cte())


def update_first_reviews(session: Session, written_range: SequenceRange) -> set[date]:
    """Update the cards of the logs in `written_range`. Return the dates that lost or gained one."""
    rows = session.connection().execute(build_first_review_upsert(), written_range)
    return {local_date for row in rows for local_date in row if local_date}
