"""Operator commands: `python -m app.cli --help`."""

import json
from pathlib import Path

import typer
from pydantic import ValidationError
from sqlmodel import Session

from app.admin.editors import grant_editor_role, revoke_editor_role
from app.auth.schemas import CodeRequest
from app.database import create_database_engine, create_session
from app.dictionary.service import replace_dictionary
from app.main import create_api
from app.migrations import SERVER_DIRECTORY
from app.reels.starter_reels import insert_starter_reels
from app.settings import DatabaseSettings

CONTENT_DIRECTORY = SERVER_DIRECTORY.parent / "content"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def open_session() -> Session:
    return create_session(create_database_engine(DatabaseSettings().database_url))


def parse_email(email: str) -> str:
    try:
        return CodeRequest(email=email).email
    except ValidationError:
        raise typer.BadParameter(f"email must be an e-mail address; got {email!r}") from None


@cli.command()
def load_dictionary(content_directory: Path = CONTENT_DIRECTORY) -> None:
    """Replace the server's copy of the dictionary with the TSV files in content_directory."""
    with open_session() as session:
        entry_count = replace_dictionary(session, content_directory)
    typer.echo(f"Loaded {entry_count} entries")


@cli.command()
def load_reels(content_directory: Path = CONTENT_DIRECTORY) -> None:
    """Publish the starter reels in content_directory that the database lacks."""
    with open_session() as session:
        reel_count = insert_starter_reels(session, content_directory)
    typer.echo(f"Added {reel_count} reels")


@cli.command()
def grant_editor(email: str) -> None:
    """Let email sign in at /admin. Creates the account if it is missing."""
    email = parse_email(email)
    with open_session() as session:
        grant_editor_role(session, email)
    typer.echo(f"Granted the editor role to {email}")


@cli.command()
def revoke_editor(email: str) -> None:
    """Remove the editor role from email and end its sessions at /admin."""
    email = parse_email(email)
    with open_session() as session:
        if not revoke_editor_role(session, email):
            raise typer.BadParameter(f"email {email} does not have the editor role")
    typer.echo(f"Revoked the editor role from {email}")


@cli.command()
def write_openapi() -> None:
    """Write openapi.json."""
    schema = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False, sort_keys=True)
    (SERVER_DIRECTORY / "openapi.json").write_text(schema + "\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
