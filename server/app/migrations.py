from pathlib import Path

from alembic import command
from alembic.config import Config

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def apply_migrations(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
