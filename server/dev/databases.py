"""Creates the databases of development, tests and benchmarks on the configured server."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from app.migrations import apply_migrations


def connect_to_server(database_url: str) -> psycopg.Connection[Any]:
    url = make_url(database_url).set(drivername="postgresql")
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url} ({cause}). Start it, or set DATABASE_URL."
        ) from None


def create_database(database_url: str) -> None:
    """Create the database if it is missing."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_empty_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new database beside `database_url`, and drop it afterwards."""
    name = f"toti_temporary_{secrets.token_hex(4)}"
    temporary_url = make_url(database_url).set(database=name).render_as_string(hide_password=False)
    try:
        create_database(temporary_url)
        yield temporary_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Like `create_empty_database`, with every migration applied."""
    with create_empty_database(database_url) as temporary_url:
        apply_migrations(temporary_url)
        yield temporary_url
