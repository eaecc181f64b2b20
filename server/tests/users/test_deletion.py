import pytest
from fastapi.testclient import TestClient
from sqlmodel import select, text

from app.auth.sessions import start_session
from app.database import create_session
from app.main import create_app
from app.users.models import User
from app.users.service import get_or_create_user
from app.words.models import Word
from dev.databases import create_temporary_database
from tests.network import get_error
from tests.records import build_word, sync_records
from tests.users.schema_rows import find_tables_with_user, insert_user_rows


@pytest.fixture
def isolated_app(app, settings):
    """An app with its own database, whose schema a test may alter."""
    with create_temporary_database(settings.database_url) as database_url:
        isolated_settings = settings.model_copy(update={"database_url": database_url})
        isolated_app = create_app(isolated_settings, app.state.services)
        yield isolated_app
        isolated_app.state.engine.dispose()


def delete_populated_account(app):
    """Return the tables that hold the user before and after `DELETE /account`."""
    with create_session(app.state.engine) as session:
        user = get_or_create_user(session, "learner@example.com")
        token = start_session(session, app.state.settings, user).token
        insert_user_rows(session.connection(), user)
        tables_before = find_tables_with_user(session.connection(), user)
        session.commit()
        TestClient(app).delete("/account", headers={"Authorization": f"Bearer {token}"})
        return tables_before, find_tables_with_user(session.connection(), user)


def test_no_table_holds_the_id_or_address_of_a_deleted_user(isolated_app):
    tables_before, tables_after = delete_populated_account(isolated_app)
    assert tables_before >= {"users", "sign_in_codes", "review_logs", "push_tokens"}
    assert tables_after == set()


def test_schema_walk_finds_new_tables_that_deletion_misses(isolated_app):
    with isolated_app.state.engine.begin() as connection:
        connection.execute(text("CREATE TABLE invitations (email text)"))
        connection.execute(text("CREATE TABLE teams (player_ids uuid[])"))
    _, tables_after = delete_populated_account(isolated_app)
    assert tables_after == {"invitations", "teams"}


def test_deletion_keeps_other_accounts(client, create_client):
    other_client = create_client("other@example.com")
    sync_records(other_client, words=[build_word()])
    client.delete("/account")
    assert len(sync_records(other_client)["changes"]["words"]) == 1


def test_late_sync_from_another_device_recreates_nothing(client, create_client, session):
    second_client = create_client("learner@example.com")
    client.delete("/account")
    response = second_client.post("/sync", json={"cursor": 0, "changes": {"words": [build_word()]}})
    assert get_error(response) == (401, "account_deleted")
    assert [*session.exec(select(User)), *session.exec(select(Word))] == []


def test_old_token_does_not_open_a_new_account_with_the_same_address(client, create_client):
    client.delete("/account")
    create_client("learner@example.com")
    assert get_error(client.get("/account")) == (401, "account_deleted")


def test_account_missing_after_a_restore_is_not_reported_as_deleted(client, session):
    session.delete(session.get(User, client.user_id))
    session.commit()
    assert get_error(client.get("/account")) == (401, "invalid_token")
