from typing import Annotated, Literal, Self, TypeVar
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from app.entry_reports.schemas import EntryReportRecord
from app.schemas import ApiModel, Text
from app.study.schemas import (
    CardPreferenceRecord,
    CardRecord,
    GameResultRecord,
    ReviewLogRecord,
    WritingAttemptRecord,
)
from app.study.settings_schema import SettingRecord
from app.users.schemas import Account
from app.words.schemas import GroupRecord, GroupWordRecord, WordRecord

MAX_BATCH_RECORD_COUNT = 2000
MAX_PAGE_SIZE = 2000

RejectionCode = Literal["invalid_record", "future_timestamp"]


class InvalidRecord(ApiModel):
    """A record that failed validation. It is reported by id and does not block the batch."""

    id: Annotated[Text, Field(max_length=200)]


RecordT = TypeVar("RecordT")
PushedRecords = Annotated[
    list[Annotated[RecordT | InvalidRecord, Field(union_mode="left_to_right")]],
    Field(max_length=MAX_BATCH_RECORD_COUNT),
]


class PushedChanges(ApiModel):
    # An ignored record type would be acknowledged without being stored.
    model_config = ConfigDict(extra="forbid")

    settings: PushedRecords[SettingRecord] = Field(default_factory=list)
    words: PushedRecords[WordRecord] = Field(default_factory=list)
    groups: PushedRecords[GroupRecord] = Field(default_factory=list)
    group_words: PushedRecords[GroupWordRecord] = Field(default_factory=list)
    cards: PushedRecords[CardRecord] = Field(default_factory=list)
    card_preferences: PushedRecords[CardPreferenceRecord] = Field(default_factory=list)
    review_logs: PushedRecords[ReviewLogRecord] = Field(default_factory=list)
    game_results: PushedRecords[GameResultRecord] = Field(default_factory=list)
    writing_attempts: PushedRecords[WritingAttemptRecord] = Field(default_factory=list)
    entry_reports: PushedRecords[EntryReportRecord] = Field(default_factory=list)

    @model_validator(mode="after")
    def validate_record_count(self) -> Self:
        record_count = sum(len(records) for _, records in self)
        if record_count > MAX_BATCH_RECORD_COUNT:
            raise ValueError(f"at most {MAX_BATCH_RECORD_COUNT} records; got {record_count}")
        return self


class PulledChanges(ApiModel):
    settings: list[SettingRecord]
    words: list[WordRecord]
    groups: list[GroupRecord]
    group_words: list[GroupWordRecord]
    cards: list[CardRecord]
    card_preferences: list[CardPreferenceRecord]
    review_logs: list[ReviewLogRecord]
    game_results: list[GameResultRecord]
    writing_attempts: list[WritingAttemptRecord]
    entry_reports: list[EntryReportRecord]


class SyncRequest(ApiModel):
    cursor: Annotated[int, Field(ge=0, lt=2**53)]
    revision: UUID | None = Field(default=None, description="The value received with `cursor`.")
    page_size: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE
    changes: PushedChanges


class RejectedRecord(ApiModel):
    record_type: str
    id: str
    code: RejectionCode


class SyncResponse(ApiModel):
    changes: PulledChanges
    rejected: list[RejectedRecord]
    cursor: int
    revision: UUID
    last_sequence: int = Field(description="The pull is complete when `cursor` reaches this value.")
    server_time: int
    user: Account
