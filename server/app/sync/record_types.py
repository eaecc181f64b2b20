from dataclasses import dataclass

from sqlalchemy import Table

from app.database import get_table
from app.entry_reports.models import EntryReport
from app.study.models import Card, CardPreference, GameResult, ReviewLog, Setting, WritingAttempt
from app.words.models import Group, GroupWord, Word


@dataclass(frozen=True)
class RecordType:
    # The table's name is also the record type's field in `PushedChanges` and `PulledChanges`.
    table: Table
    # Columns that keep their first value, so that a resent record cannot move its XP to a new day.
    immutable_columns: tuple[str, ...] = ()
    # A deletion wins over any edit, whatever their timestamps.
    is_deletion_final: bool = False


RECORD_TYPES = (
    RecordType(get_table(Setting)),
    RecordType(get_table(Word), is_deletion_final=True),
    RecordType(get_table(Group)),
    RecordType(get_table(GroupWord)),
    RecordType(get_table(Card)),
    RecordType(get_table(CardPreference)),
    RecordType(get_table(ReviewLog), ("card_id", "grade", "reviewed_at", "local_date")),
    RecordType(get_table(GameResult), ("game", "at", "local_date")),
    RecordType(get_table(WritingAttempt), ("char", "at", "local_date")),
    RecordType(get_table(EntryReport), ("resolved_at",)),
)
