"""Writes a user's rows from every table that refers to `users`, as an `AccountExport`'s JSON."""

from typing import IO, Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Column, Executable, Table, Text, Uuid, cast, or_, select
from sqlmodel import Session, SQLModel

from app.clock import get_current_time
from app.database import get_table
from app.users.models import User
from app.users.schemas import Account

CREDENTIAL_TABLES = ("auth_sessions", "oauth_codes", "push_tokens")
INTERNAL_TABLES = ("first_reviews", "past_revisions")
OMITTED_COLUMN_SUFFIXES = ("token", "hash", "sequence")
# A row of these tables belongs to each user that it names.
SHARED_TABLES = ("friendships",)
# How many rows are in memory at once.
CHUNK_ROW_COUNT = 2000


def list_owner_columns(table: Table) -> list[Column[Any]]:
    """Return the first user column: a later one is the target of another user's action."""
    user_id_column = get_table(User).c.id
    columns = [column for column in table.columns if column.references(user_id_column)]
    return columns if table.name in SHARED_TABLES else columns[:1]


def list_exported_tables() -> list[Table]:
    return [
        table
        for table in SQLModel.metadata.sorted_tables
        if list_owner_columns(table) and table.name not in (*CREDENTIAL_TABLES, *INTERNAL_TABLES)
    ]


def select_owned_rows(table: Table, user_id: UUID) -> Executable:
    columns = [
        # Skips the construction of a Python UUID for each value.
        cast(column, Text) if isinstance(column.type, Uuid) else column
        for column in table.columns
        if not column.name.endswith(OMITTED_COLUMN_SUFFIXES)
    ]
    return select(*columns).where(or_(*(column == user_id for column in list_owner_columns(table))))


def write_json_array(session: Session, statement: Executable, file: IO[bytes]) -> None:
    result = session.connection().execute(statement.execution_options(yield_per=CHUNK_ROW_COUNT))
    keys = list(map(to_camel, result.keys()))
    file.write(b"[")
    for index, rows in enumerate(result.partitions()):
        array = to_json([dict(zip(keys, row, strict=True)) for row in rows])
        file.write(b"," if index else b"")
        file.write(array.removeprefix(b"[").removesuffix(b"]"))
    file.write(b"]")


def write_export(session: Session, user: User, file: IO[bytes]) -> None:
    exported_at = to_json(get_current_time())
    account = to_json(Account.model_validate(user), by_alias=True)
    file.write(b'{"exportedAt":%b,"account":%b,"records":{' % (exported_at, account))
    for index, table in enumerate(list_exported_tables()):
        file.write(b"," if index else b"")
        file.write(to_json(to_camel(table.name)) + b":")
        write_json_array(session, select_owned_rows(table, user.id), file)
    file.write(b"}}")
