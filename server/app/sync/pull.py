"""Reads the records that a device has not seen."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Integer, Row, String, any_, bindparam, select, union_all
from sqlmodel import Session

from app.database import OWNER_ID
from app.sync.record_types import RECORD_TYPES, RecordType
from app.sync.sequences import SequenceRange, match_sequence_range

PAGE_RECORD_COUNT = 2000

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


def find_page(session: Session, user_id: UUID, cursor: int, last_sequence: int) -> SequenceRange:
    """Return the range of at most PAGE_RECORD_COUNT rows after `cursor`, up to `last_sequence`."""
    page = SequenceRange(owner_id=user_id, first=cursor + 1, last=last_sequence)
    if last_sequence - cursor > PAGE_RECORD_COUNT:
        parameters = {**page, "record_count": PAGE_RECORD_COUNT}
        page["last"] = session.connection().scalar(select_page_end(), parameters) or last_sequence
    return page


def list_pulled_records(
    session: Session, record_type: RecordType, page: SequenceRange, superseded_ids: list[str]
) -> list[PulledRecord]:
    """List the records in `page`, and those that won over the device's `superseded_ids`."""
    connection = session.connection()
    rows: list[Row[Any]] = []
    if page["first"] <= page["last"]:
        rows += connection.execute(select_records_in_range(record_type), page).all()
    if remaining_ids := set(superseded_ids).difference(row.id for row in rows):
        parameters = {"owner_id": page["owner_id"], "ids": list(remaining_ids)}
        rows += connection.execute(select_records_by_id(record_type), parameters).all()
    return [dict(zip(record_type.json_keys, row, strict=True)) for row in rows]
