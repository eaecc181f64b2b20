from typing import Annotated, Literal

from pydantic import Field

from app.schemas import EntryId, EpochMs, RecordId, Text
from app.sync.base import SyncedRecord


class EntryReportRecord(SyncedRecord):
    id: RecordId
    entry_id: EntryId
    reason: Literal["meaning", "reading", "example", "audio", "other"]
    comment: Annotated[Text, Field(max_length=500)]
    created_at: EpochMs
