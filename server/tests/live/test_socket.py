import json
import time
from contextlib import ExitStack, contextmanager
from uuid import uuid4

import pytest
from sqlmodel import delete, text
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from app.auth.models import AuthSession
from app.live.notifications import notify_users
from app.main import create_app
from tests.network import serve_app
from tests.social import MIDWEEK, create_named_clients, create_post, sync_game_xp

TIMEOUT_SECONDS = 20
ALL_TOPICS = ["feed", "friends", "league"]
LISTENER_ROWS = (
    "FROM pg_stat_activity"
    " WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'"
)


@pytest.fixture(scope="module")
def socket_app(app):
    """A second server, which shares only the database with the `app` that takes the requests."""
    socket_app = create_app(app.state.settings, app.state.services)
    with serve_app(socket_app) as url:
        socket_app.state.url = f"{url.replace('http', 'ws')}/live"
        wait_for_listener(app.state.engine)
        yield socket_app
    socket_app.state.engine.dispose()


@pytest.fixture
def clients(create_client, monkeypatch):
    monkeypatch.setattr("app.live.router.MIN_MESSAGE_INTERVAL_SECONDS", 0)
    return create_named_clients(create_client, "listener", "actor")


def wait_for_listener(engine):
    for _ in range(TIMEOUT_SECONDS * 20):
        with engine.connect() as connection:
            if connection.scalar(text(f"SELECT count(*) {LISTENER_ROWS}")):
                return
        time.sleep(0.05)
    raise TimeoutError(f"no LISTEN connection after {TIMEOUT_SECONDS} s")


def receive_topics(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))["topics"]


def wait_for_topics(websocket, expected_topics):
    """One transaction's topics can arrive in separate messages."""
    pending_topics = set(expected_topics)
    while pending_topics:
        pending_topics -= set(receive_topics(websocket))


@contextmanager
def open_socket(socket_app, token):
    with connect(socket_app.state.url, proxy=None) as websocket:
        websocket.send(token)
        assert receive_topics(websocket) == ALL_TOPICS
        yield websocket


def test_post_reaches_a_friend_on_another_server(socket_app, clients):
    listener, actor = clients
    with open_socket(socket_app, listener.token) as websocket:
        actor.put(f"/friends/requests/{listener.user_id}")
        wait_for_topics(websocket, ALL_TOPICS)
        listener.put(f"/friends/{actor.user_id}")
        wait_for_topics(websocket, ALL_TOPICS)
        create_post(actor)
        assert receive_topics(websocket) == ["feed"]


def test_league_member_receives_xp_changes_and_no_posts(socket_app, clients, time_machine):
    time_machine.move_to(MIDWEEK)
    listener, actor = clients
    with open_socket(socket_app, listener.token) as websocket:
        sync_game_xp(listener, 5)
        wait_for_topics(websocket, ["friends", "league"])
        create_post(actor)
        sync_game_xp(actor, 5)
        assert receive_topics(websocket) == ["league"]


def test_recipient_list_can_exceed_one_payload(socket_app, clients, session):
    with open_socket(socket_app, clients[0].token) as websocket:
        notify_users(session, "feed", [*(uuid4() for _ in range(500)), clients[0].user_id])
        session.commit()
        assert receive_topics(websocket) == ["feed"]


def test_sockets_refresh_after_the_listener_reconnects(socket_app, clients, session):
    with open_socket(socket_app, clients[0].token) as websocket:
        session.exec(text(f"SELECT pg_terminate_backend(pid) {LISTENER_ROWS}"))
        assert receive_topics(websocket) == ALL_TOPICS


def test_sockets_hold_no_pooled_connection_and_are_limited(socket_app, clients):
    with ExitStack() as stack:
        for _ in range(10):
            stack.enter_context(open_socket(socket_app, clients[0].token))
        assert socket_app.state.engine.pool.checkedout() == 0
        with pytest.raises(ConnectionClosedError, match="too_many_sockets"):
            stack.enter_context(open_socket(socket_app, clients[0].token))


def test_invalid_and_revoked_tokens_are_refused(socket_app, clients, session):
    session.exec(delete(AuthSession))
    session.commit()
    for token in ("invalid", b"binary", clients[0].token):
        with pytest.raises(ConnectionClosedError, match="invalid_token"), ExitStack() as stack:
            stack.enter_context(open_socket(socket_app, token))
