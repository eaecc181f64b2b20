from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from app.progress.xp import MAX_GAME_XP
from app.schemas import CardId, EntryId, EpochMs, Language, RecordId
from app.sync.base import SyncedRecord
from app.words.schemas import Meaning, get_card_id

MAX_INTERVAL_DAYS = 36_500
MS_PER_HOUR = 3_600_000
MIN_UTC_OFFSET_HOURS = -12
MAX_UTC_OFFSET_HOURS = 14
EPOCH_DATE = date(1970, 1, 1)

Count = Annotated[int, Field(ge=0, le=1_000_000)]
IntervalDays = Annotated[int, Field(ge=0, le=MAX_INTERVAL_DAYS)]


def validate_local_date(local_date: date, time_ms: int) -> None:
    """Raise unless `time_ms` falls on `local_date` in some timezone."""
    hours_since_utc_midnight = time_ms / MS_PER_HOUR - (local_date - EPOCH_DATE).days * 24
    if not -MAX_UTC_OFFSET_HOURS <= hours_since_utc_midnight < 24 - MIN_UTC_OFFSET_HOURS:
        raise ValueError(f"localDate {local_date} does not match time {time_ms} in any timezone")


class CardRecord(SyncedRecord):
    word_id: RecordId | None
    entry_id: EntryId | None
    # Suspension is in CardPreferenceRecord.
    state: Literal["new", "learning", "review"]
    ease: Annotated[float, Field(ge=1.3, le=10_000)]
    interval_days: IntervalDays
    reps: Count
    lapses: Count
    due_at: EpochMs | None
    last_reviewed_at: EpochMs | None

    @model_validator(mode="after")
    def validate_id(self) -> Self:
        if self.id != get_card_id(self.word_id, self.entry_id):
            raise ValueError("id must equal wordId or entryId")
        return self


class CardPreferenceRecord(SyncedRecord):
    id: CardId
    suspended: bool
    known: bool
    meaning_mn: Meaning | None


class ReviewLogRecord(SyncedRecord):
    id: RecordId
    card_id: CardId
    grade: Literal[1, 3, 4, 5]
    reviewed_at: EpochMs
    local_date: date
    prev_interval: IntervalDays
    new_interval: IntervalDays

    @model_validator(mode="after")
    def validate_date(self) -> Self:
        validate_local_date(self.local_date, self.reviewed_at)
        return self


class PracticeRecord(SyncedRecord):
    id: RecordId
    at: EpochMs
    local_date: date

    @model_validator(mode="after")
    def validate_date(self) -> Self:
        validate_local_date(self.local_date, self.at)
        return self


class GameResultRecord(PracticeRecord):
    game: Literal["match", "falling", "tone", "memory", "sentence"]
    lang: Language
    score: Count
    correct: Count
    total: Count
    xp: Count

    @model_validator(mode="after")
    def validate_xp(self) -> Self:
        if self.correct > self.total:
            raise ValueError(f"correct must be at most total {self.total}; got {self.correct}")
        if self.xp != min(self.correct, MAX_GAME_XP):
            raise ValueError(f"xp must be min(correct, {MAX_GAME_XP}); got {self.xp}")
        return self


class WritingAttemptRecord(PracticeRecord):
    char: Annotated[str, StringConstraints(pattern=r"^\p{Script=Han}$")]
    stroke_errors: Count
    pronunciation_score: Annotated[int, Field(ge=0, le=100)] | None
