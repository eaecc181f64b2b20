"""Fills and searches every table of a database, with no list of tables to maintain."""

import re
from datetime import UTC, date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, JSON, CheckConstraint, Enum, MetaData, Text, cast, select
from sqlalchemy.schema import DropConstraint

EMAIL_COLUMN_PATTERN = re.compile("email|address|recipient|auth_id")
USER_COLUMN_PATTERN = re.compile("user|owner|author|member|account")


def reflect_tables(connection):
    metadata = MetaData()
    metadata.reflect(connection)
    return [table for table in metadata.sorted_tables if table.name != "alembic_version"]


def build_value(column, column_type, user):
    """Return the user's id or address if `column` could hold one, and any valid value otherwise."""
    if isinstance(column_type, ARRAY):
        return [build_value(column, column_type.item_type, user)]
    if isinstance(column_type, Enum):
        return column_type.enums[0]
    value_type = str if isinstance(column_type, JSON) else column_type.python_type
    if value_type is UUID:
        return uuid4() if column.name == "id" else user.id
    if value_type is str and EMAIL_COLUMN_PATTERN.search(column.name):
        return user.auth_id
    if value_type is str and USER_COLUMN_PATTERN.search(column.name):
        return str(user.id)
    if value_type in (date, datetime):
        return datetime.now(UTC)
    return value_type()


def insert_user_rows(connection, user):
    """Insert one row that refers to `user` in each table. Drops the check constraints."""
    rows_by_table = {"users": user.model_dump()}
    for table in reflect_tables(connection):
        if table.name in rows_by_table:
            continue
        for constraint in table.constraints:
            if isinstance(constraint, CheckConstraint):
                connection.execute(DropConstraint(constraint))
        row = rows_by_table[table.name] = {
            column.name: build_value(column, column.type, user)
            for column in table.columns
            if column.computed is None
        }
        for key in table.foreign_keys:
            row[key.parent.name] = rows_by_table[key.column.table.name][key.column.name]
        connection.execute(table.insert().values(row))


def find_tables_with_user(connection, user):
    """Return the names of the tables in which any column holds the user's id or address."""
    pattern = f"{user.id}|{user.id.hex}|{re.escape(user.auth_id)}"
    return {
        table.name
        for table in reflect_tables(connection)
        if connection.execute(
            select(table).where(cast(table.table_valued(), Text).regexp_match(pattern))
        ).first()
    }
