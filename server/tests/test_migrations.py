"""Restores each released format's dump, and migrates it to the latest revision."""

from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, select

from app.auth.sessions import start_session
from app.database import create_session
from app.main import create_app
from app.migrations import apply_migrations
from app.users.service import get_or_create_user
from dev.databases import create_empty_database
from tests.records import sync_records
from tests.social import list_posts
from tests.users.schema_rows import reflect_tables

DUMP_PATHS = sorted((Path(__file__).parent / "fixtures").glob("database_*.sql"))


def read_rows(engine, tables):
    with engine.connect() as connection:
        return {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for table in tables
        }


@pytest.fixture(params=DUMP_PATHS, ids=lambda path: path.stem)
def restored_app(request, app, settings):
    with create_empty_database(settings.database_url) as database_url:
        # The dump clears search_path, so its connection must not enter a pool.
        with create_engine(database_url, poolclass=NullPool).begin() as connection:
            connection.exec_driver_sql(request.param.read_text(encoding="utf-8"))
        restored_settings = settings.model_copy(update={"database_url": database_url})
        restored_app = create_app(restored_settings, app.state.services)
        yield restored_app
        restored_app.state.engine.dispose()


def test_migrations_keep_every_row_and_column(restored_app):
    engine = restored_app.state.engine
    tables = reflect_tables(engine)
    expected_rows = read_rows(engine, tables)
    assert [name for name, rows in expected_rows.items() if not rows] == []
    apply_migrations(restored_app.state.settings.database_url)
    assert read_rows(engine, tables) == expected_rows


def test_api_reads_the_migrated_account(restored_app):
    settings = restored_app.state.settings
    apply_migrations(settings.database_url)
    with create_session(restored_app.state.engine) as session:
        user = get_or_create_user(session, "learner@example.com")
        token = start_session(session, settings, user).token
    client = TestClient(restored_app, headers={"Authorization": f"Bearer {token}"})
    pulled_records = sync_records(client)["changes"].values()
    assert sum(map(len, pulled_records)) == user.last_sequence > 0
    assert len(list_posts(client)) == 4
    assert client.get("/subscription").json()["subscription"]["status"] == "active"
