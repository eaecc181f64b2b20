from datetime import date
from typing import Any

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.sync.base import SyncedRow, create_sequence_index


class Setting(SyncedRow, table=True):
    __tablename__ = "settings"
    __table_args__ = (create_sequence_index("settings"),)

    value: Any = Field(sa_type=JSONB, nullable=True)


class Card(SyncedRow, table=True):
    __tablename__ = "cards"
    __table_args__ = (create_sequence_index("cards"),)

    word_id: str | None
    entry_id: str | None
    state: str
    ease: float
    interval_days: int
    reps: int
    lapses: int
    due_at: int | None = Field(sa_type=BigInteger)
    last_reviewed_at: int | None = Field(sa_type=BigInteger)


class CardPreference(SyncedRow, table=True):
    __tablename__ = "card_preferences"
    __table_args__ = (create_sequence_index("card_preferences"),)

    suspended: bool
    known: bool
    meaning_mn: str | None


class ReviewLog(SyncedRow, table=True):
    __tablename__ = "review_logs"
    __table_args__ = (
        create_sequence_index("review_logs"),
        Index("ix_review_logs_date", "user_id", "local_date"),
        Index("ix_review_logs_card", "user_id", "card_id", "local_date"),
    )

    card_id: str
    grade: int
    reviewed_at: int = Field(sa_type=BigInteger)
    local_date: date
    prev_interval: int
    new_interval: int


class GameResult(SyncedRow, table=True):
    __tablename__ = "game_results"
    __table_args__ = (
        create_sequence_index("game_results"),
        Index("ix_game_results_date", "user_id", "local_date"),
    )

    game: str
    lang: str
    score: int
    correct: int
    total: int
    xp: int
    at: int = Field(sa_type=BigInteger)
    local_date: date


class WritingAttempt(SyncedRow, table=True):
    __tablename__ = "writing_attempts"
    __table_args__ = (
        create_sequence_index("writing_attempts"),
        Index("ix_writing_attempts_date", "user_id", "local_date"),
    )

    char: str
    stroke_errors: int
    pronunciation_score: int | None
    at: int = Field(sa_type=BigInteger)
    local_date: date
