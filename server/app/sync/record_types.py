from pydantic.alias_generators import to_camel

from app.database import get_table
from app.entry_reports.models import EntryReport
from app.study.models import Card, CardPreference, GameResult, ReviewLog, Setting, WritingAttempt
from app.sync.base import SyncedRow
from app.words.models import Group, GroupWord, Word


class RecordType:
    """A synced table. Its name is also its field in `PushedChanges` and `PulledChanges`.

    `immutable_columns` keep their first value, so that a resent record cannot move its XP to
    another date. `server_columns` are neither pushed nor pulled. If `is_deletion_final`, a deletion
    wins over any edit, whatever their timestamps.
    """

    def __init__(
        self,
        model: type[SyncedRow],
        immutable_columns: tuple[str, ...] = (),
        server_columns: tuple[str, ...] = (),
        is_deletion_final: bool = False,
    ) -> None:
        self.table = get_table(model)
        self.immutable_columns = (*immutable_columns, *server_columns)
        self.is_deletion_final = is_deletion_final
        omitted_names = ("user_id", "sequence", *server_columns)
        self.columns = [column for column in self.table.c if column.name not in omitted_names]
        self.json_name = to_camel(self.table.name)
        self.json_keys = [to_camel(column.name) for column in self.columns]


RECORD_TYPES = (
    RecordType(Setting),
    RecordType(Word, is_deletion_final=True),
    RecordType(Group),
    RecordType(GroupWord),
    RecordType(Card),
    RecordType(CardPreference),
    RecordType(ReviewLog, immutable_columns=("card_id", "grade", "reviewed_at", "local_date")),
    RecordType(GameResult, immutable_columns=("game", "at", "local_date")),
    RecordType(WritingAttempt, immutable_columns=("char", "at", "local_date")),
    RecordType(EntryReport, server_columns=("resolved_at",)),
)
