"""Reads a user's rows from every table that refers to `users`."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, Table, or_, select
from sqlmodel import Session, SQLModel

from app.database import get_table
from app.users.models import User

CREDENTIAL_TABLES = ("auth_sessions", "oauth_codes", "push_tokens")
INTERNAL_TABLES = ("first_reviews",)
OMITTED_COLUMN_SUFFIXES = ("token", "hash", "sequence")
# A row of these tables belongs to each user that it names.
SHARED_TABLES = ("friendships",)


def list_owner_columns(table: Table) -> list[Column[Any]]:
    """Return the first user column: a later one is the target of another user's action."""
    user_id_column = get_table(User).c.id
    columns = [column for column in table.columns if column.references(user_id_column)]
    return columns if table.name in SHARED_TABLES else columns[:1]


def export_records(session: Session, user_id: UUID) -> dict[str, list[dict[str, Any]]]:
    records = {}
    for table in SQLModel.metadata.sorted_tables:
        owner_columns = list_owner_columns(table)
        if not owner_columns or table.name in (*CREDENTIAL_TABLES, *INTERNAL_TABLES):
            continue
        columns = [
            column.label(to_camel(column.name))
            for column in table.columns
            if not column.name.endswith(OMITTED_COLUMN_SUFFIXES)
        ]
        statement = select(*columns).where(or_(*(column == user_id for column in owner_columns)))
        rows = session.connection().execute(statement).mappings()
        records[to_camel(table.name)] = [dict(row) for row in rows]
    return records
