"""Reads the records that a device has not seen."""

from functools import cache
from typing import Any

from sqlalchemy import ARRAY, Executable, Integer, Row, String, any_, bindparam, select, union_all
from sqlmodel import Session

from app.database import OWNER_ID
from app.sync.record_types import RECORD_TYPES, RecordType
from app.sync.sequences import SequenceRange, match_sequence_range

# A record in its JSON form. It was validated when it was pushed.
PulledRecord = dict[str, Any]


@cache
def select_page_end() -> Executable:
    record_count = bindparam("record_count", type_=Integer)
    sequences = union_all(
        *(
            select(table.c.sequence)
            .where(match_sequence_range(table))
            .order_by(table.c.sequence)
            .limit(record_count)
            for table in (record_type.table for record_type in RECORD_TYPES)
        )
    )
    return sequences.order_by("sequence").offset(record_count - 1).limit(1)


@cache
def select_records_in_range(record_type: RecordType) -> Executable:
    return select(*record_type.columns).where(match_sequence_range(record_type.table))


@cache
def select_records_by_id(record_type: RecordType) -> Executable:
    table = record_type.table
    return select(*record_type.columns).where(
        table.c.user_id == OWNER_ID, table.c.id == any_(bindparam("ids", type_=ARRAY(String)))
    )


def find_page(session: Session, unseen_range: SequenceRange, page_size: int) -> SequenceRange:
    """Return the start of `unseen_range` that holds at most `page_size` rows."""
    if unseen_range["last_sequence"] - unseen_range["first_sequence"] < page_size:
        return unseen_range
    parameters = {**unseen_range, "record_count": page_size}
    page_end = session.connection().scalar(select_page_end(), parameters)
    return {**unseen_range, "last_sequence": page_end} if page_end else unseen_range


def list_pulled_records(
    session: Session, record_type: RecordType, page: SequenceRange, superseded_ids: list[str]
) -> list[PulledRecord]:
    """List the records in `page`, and those that won over the device's `superseded_ids`."""
    connection = session.connection()
    rows: list[Row[Any]] = []
    if page["first_sequence"] <= page["last_sequence"]:
        rows += connection.execute(select_records_in_range(record_type), page).all()
    if remaining_ids := set(superseded_ids).difference(row.id for row in rows):
        parameters = {"owner_id": page["owner_id"], "ids": list(remaining_ids)}
        rows += connection.execute(select_records_by_id(record_type), parameters).all()
    return [dict(zip(record_type.json_keys, row, strict=True)) for row in rows]
