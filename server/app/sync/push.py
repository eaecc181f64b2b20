"""Stores a device's changes: one upsert per table, the later `updatedAt` winning."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cache
from operator import attrgetter

from pydantic_core import to_json
from sqlalchemy import JSON, BigInteger, Executable, Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, tuple_

from app.database import OWNER_ID
from app.sync.base import SyncedRecord
from app.sync.record_types import RECORD_TYPES, RecordType
from app.sync.schemas import InvalidRecord, PushedChanges, RejectedRecord, RejectionCode
from app.users.models import User

MAX_CLOCK_SKEW_MS = 5 * 60 * 1000


@dataclass
class PushResult:
    # The ids of the pushed records that lost to the stored ones.
    superseded_ids: dict[RecordType, list[str]] = field(default_factory=dict)
    rejected: list[RejectedRecord] = field(default_factory=list)


@cache
def build_upsert(record_type: RecordType) -> Executable:
    """Build the statement that upserts the JSON array `records` and returns the written ids."""
    table = record_type.table
    record_columns = [column(source.name, source.type) for source in record_type.columns]
    records = (
        func.json_to_recordset(cast(bindparam("records", type_=Text), JSON))
        .table_valued(*record_columns)
        .render_derived(with_types=True)
    )
    sequence = bindparam("last_sequence", type_=BigInteger) + func.row_number().over()
    statement = insert(table).from_select(
        ["user_id", "sequence", *records.c.keys()],
        select(OWNER_ID, sequence, *records.c),
    )
    incoming = statement.excluded
    precedence = ("deleted", "updated_at") if record_type.is_deletion_final else ("updated_at",)
    kept_columns = ("user_id", "id", *record_type.immutable_columns)
    return statement.on_conflict_do_update(
        index_elements=["user_id", "id"],
        set_={name: value for name, value in incoming.items() if name not in kept_columns},
        where=tuple_(*incoming[precedence]) > tuple_(*table.c[precedence]),
    ).returning(table.c.id)


def upsert_records(
    session: Session, user: User, record_type: RecordType, records: Sequence[SyncedRecord]
) -> list[str]:
    """Write `records`, and return the ids of those that lost to the stored ones."""
    # PostgreSQL refuses to upsert one id twice in a statement, so only its latest record is sent.
    latest_records = {record.id: record for record in sorted(records, key=attrgetter("updated_at"))}
    parameters = {
        "owner_id": user.id,
        "last_sequence": user.last_sequence,
        "records": to_json(list(latest_records.values()), by_alias=False).decode(),
    }
    stored_ids = set(session.connection().scalars(build_upsert(record_type), parameters).all())
    if stored_ids:
        user.last_sequence += len(latest_records)
    return list(latest_records.keys() - stored_ids)


def store_changes(session: Session, user: User, changes: PushedChanges, now_ms: int) -> PushResult:
    """Write `changes` for `user`, whose row the caller has locked."""
    result = PushResult()
    for record_type in RECORD_TYPES:
        valid_records = []
        for record in getattr(changes, record_type.table.name):
            if code := get_rejection_code(record, now_ms):
                result.rejected.append(
                    RejectedRecord(record_type=record_type.json_name, id=record.id, code=code)
                )
            else:
                valid_records.append(record)
        if valid_records:
            superseded_ids = upsert_records(session, user, record_type, valid_records)
            result.superseded_ids[record_type] = superseded_ids
    return result


def get_rejection_code(record: SyncedRecord | InvalidRecord, now_ms: int) -> RejectionCode | None:
    if isinstance(record, InvalidRecord):
        return "invalid_record"
    if record.updated_at > now_ms + MAX_CLOCK_SKEW_MS:
        return "future_timestamp"
    return None
