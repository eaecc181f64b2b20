"""Operator commands: `python -m app.cli --help`."""

import json
from pathlib import Path

import typer
from sqlmodel import Session

from app.database import create_database_engine, create_session
from app.dictionary.service import replace_dictionary
from app.main import create_api
from app.migrations import SERVER_DIRECTORY
from app.settings import DatabaseSettings

CONTENT_DIRECTORY = SERVER_DIRECTORY.parent / "content"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def open_session() -> Session:
    return create_session(create_database_engine(DatabaseSettings().database_url))


@cli.command()
def load_dictionary(content_directory: Path = CONTENT_DIRECTORY) -> None:
    """Replace the server's copy of the dictionary with the TSV files in content_directory."""
    with open_session() as session:
        entry_count = replace_dictionary(session, content_directory)
    typer.echo(f"Loaded {entry_count} entries")


@cli.command()
def write_openapi() -> None:
    """Write openapi.json."""
    schema = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False, sort_keys=True)
    (SERVER_DIRECTORY / "openapi.json").write_text(schema + "\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
