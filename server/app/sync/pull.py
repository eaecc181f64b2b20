"""Reads the records that a device has not seen."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Table, select, union_all
from sqlmodel import Session

from app.database import match_any
from app.sync.record_types import RECORD_TYPES

PAGE_RECORD_COUNT = 2000


def find_page_end(session: Session, user_id: UUID, cursor: int, last_sequence: int) -> int:
    """Return the sequence number at which the page after `cursor` ends."""
    if last_sequence - cursor <= PAGE_RECORD_COUNT:
        return last_sequence
    tables = [record_type.table for record_type in RECORD_TYPES]
    sequences = union_all(
        *(
            select(table.c.sequence)
            .where(table.c.user_id == user_id, table.c.sequence.between(cursor + 1, last_sequence))
            .order_by(table.c.sequence)
            .limit(PAGE_RECORD_COUNT)
            for table in tables
        )
    )
    page_end = session.scalar(sequences.order_by("sequence").offset(PAGE_RECORD_COUNT - 1).limit(1))
    return page_end or last_sequence


def list_page_rows(
    session: Session, table: Table, user_id: UUID, cursor: int, page_end: int
) -> Sequence[Any]:
    if cursor == page_end:
        return []
    statement = select(table).where(
        table.c.user_id == user_id, table.c.sequence.between(cursor + 1, page_end)
    )
    return session.connection().execute(statement).mappings().all()


def list_rows_by_id(session: Session, table: Table, user_id: UUID, ids: list[str]) -> Sequence[Any]:
    if not ids:
        return []
    statement = select(table).where(table.c.user_id == user_id, match_any(table.c.id, ids))
    return session.connection().execute(statement).mappings().all()
