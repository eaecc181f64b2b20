"""Restores each released format's dump, and migrates it to the latest revision."""

from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, select

from app.auth.sessions import start_session
from app.database import create_session
from app.main import create_app
from app.migrations import apply_migrations
from app.progress.xp import NEW_CARD_XP
from app.users.service import get_or_create_user
from dev.databases import create_empty_database
from tests.records import build_review_log, sync_records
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


@pytest.fixture
def migrated_client(restored_app):
    settings = restored_app.state.settings
    apply_migrations(settings.database_url)
    with create_session(restored_app.state.engine) as session:
        user = get_or_create_user(session, "learner@example.com")
        token = start_session(session, settings, user).token
    return TestClient(restored_app, headers={"Authorization": f"Bearer {token}"})


def test_api_reads_the_migrated_account(migrated_client):
    response = sync_records(migrated_client)
    assert sum(map(len, response["changes"].values())) == response["lastSequence"] > 0
    assert len(list_posts(migrated_client)) == 4
    assert migrated_client.get("/subscription").json()["subscription"]["status"] == "active"


def test_recomputed_date_keeps_the_xp_of_its_migrated_new_card(migrated_client):
    expected_xp = migrated_client.get("/account").json()["totalXp"] + NEW_CARD_XP
    log = build_review_log("2026-03-02", cardId="zh00002")
    assert sync_records(migrated_client, reviewLogs=[log])["user"]["totalXp"] == expected_xp
