"""Selects a user's synced rows by their sequence numbers."""

from typing import TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, Table, and_, bindparam

from app.database import OWNER_ID


class SequenceRange(TypedDict):
    """The parameters of `match_sequence_range`. Both ends are inclusive."""

    owner_id: UUID
    first_sequence: int
    last_sequence: int


def match_sequence_range(table: Table) -> ColumnElement[bool]:
    return and_(
        table.c.user_id == OWNER_ID,
        table.c.sequence.between(bindparam("first_sequence"), bindparam("last_sequence")),
    )
