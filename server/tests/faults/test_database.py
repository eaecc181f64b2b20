"""A lost connection ends its transaction as a killed process or a PostgreSQL restart does."""

from contextlib import contextmanager
from itertools import count

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, delete, func, select

from app.admin import strings
from app.database import create_session
from app.leagues.closing import close_finished_weeks
from app.main import create_app
from app.users.models import User
from app.users.service import lock_users
from tests.network import find_free_port, get_error
from tests.records import build_review_log, sync_records
from tests.social import MIDWEEK, WEEK_END, create_named_clients, sync_game_xp


@contextmanager
def disconnect_before_commit(commit_number):
    commit_numbers = count(1)

    def terminate_connection(session):
        if next(commit_numbers) == commit_number:
            session.exec(select(func.pg_terminate_backend(func.pg_backend_pid())))

    event.listen(Session, "before_commit", terminate_connection)
    try:
        yield
    finally:
        event.remove(Session, "before_commit", terminate_connection)


@pytest.fixture
def client_without_database(app, settings):
    database_url = f"postgresql+psycopg://127.0.0.1:{find_free_port()}/toti"
    unreachable_settings = settings.model_copy(update={"database_url": database_url})
    with TestClient(create_app(unreachable_settings, app.state.services)) as client:
        yield client


def test_interrupted_sync_is_not_acknowledged_and_its_retry_counts_once(client):
    changes = {"reviewLogs": [build_review_log()]}
    with disconnect_before_commit(1):
        response = client.post("/sync", json={"cursor": 0, "changes": changes})
    assert get_error(response) == (503, "database_unavailable")
    assert client.get("/account").json()["totalXp"] == 0
    assert sync_records(client, **changes)["user"]["totalXp"] == 2


def test_sync_of_a_locked_account_times_out(client, session, monkeypatch):
    monkeypatch.setattr("app.database.LOCK_TIMEOUT_MS", 50)
    lock_users(session, [client.user_id])
    response = client.post("/sync", json={"cursor": 0, "changes": {}})
    assert get_error(response) == (503, "database_unavailable")


def test_next_run_completes_an_interrupted_league_closing(
    app, create_client, session, time_machine
):
    def close_weeks():
        with create_session(app.state.engine) as job_session:
            close_finished_weeks(job_session)

    time_machine.move_to(MIDWEEK)
    clients = create_named_clients(create_client, "tier_1", "tier_3")
    session.get(User, clients[1].user_id).league_tier = 3
    session.commit()
    for client in clients:
        sync_game_xp(client, 5)
    time_machine.move_to(WEEK_END)
    with disconnect_before_commit(2), pytest.raises(OperationalError):
        close_weeks()
    close_weeks()
    assert [client.get("/account").json()["leagueTier"] for client in clients] == [2, 4]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("post", "/posts", {"text": "Сайн уу"}), ("patch", "/account", {"username": "renamed"})],
)
def test_account_deletion_during_a_write_is_a_conflict(
    client, session, monkeypatch, method, path, body
):
    def delete_account(*_arguments):
        session.exec(delete(User))
        session.commit()

    monkeypatch.setattr("app.posts.service.find_blocked_word", delete_account)
    assert get_error(client.request(method, path, json=body)) == (409, "concurrent_deletion")


def test_health_check_fails_without_a_database(client_without_database):
    assert get_error(client_without_database.get("/health")) == (503, "database_unavailable")


def test_editor_site_shows_an_error_page_without_a_database(client_without_database):
    response = client_without_database.get("/admin/reels")
    assert response.status_code == 503
    assert strings.UNKNOWN_ERROR in response.text


def test_socket_closes_without_a_database(client_without_database, client):
    with client_without_database.websocket_connect("/live") as websocket:
        websocket.send_text(client.token)
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()
    assert disconnect.value.reason == "database_unavailable"
