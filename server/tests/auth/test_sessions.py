from datetime import timedelta

import jwt
import pytest
from sqlmodel import select

from app.auth.models import AuthSession
from app.clock import get_current_time
from app.worker import create_worker
from tests.network import get_error


def get_account(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"})


def test_missing_token_is_refused(anonymous_client):
    assert get_error(anonymous_client.get("/account")) == (401, "invalid_token")


def test_token_signed_with_another_key_is_refused(client):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    assert get_error(get_account(client, jwt.encode(claims, jwt.Key.load("x" * 32, "HS256")))) == (
        401,
        "invalid_token",
    )


def test_unused_token_expires(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=181))
    assert get_error(client.get("/account")) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("get", "/account", None),
        ("get", "/account/export", None),
        ("post", "/sync", {"cursor": 0, "changes": {}}),
    ],
)
def test_renewed_token_outlasts_the_original(client, time_machine, method, path, body):
    time_machine.move_to(get_current_time() + timedelta(days=100))
    renewed_token = client.request(method, path, json=body).headers["X-Session-Token"]
    time_machine.shift(timedelta(days=100))
    assert get_account(client, renewed_token).status_code == 200


def test_revoked_token_is_refused(client):
    client.delete("/auth/session")
    assert get_error(client.get("/account")) == (401, "invalid_token")


def test_signing_out_keeps_other_devices_signed_in(client, create_client):
    second_client = create_client("learner@example.com")
    client.delete("/auth/session")
    assert second_client.get("/account").status_code == 200


def test_purge_job_deletes_only_expired_sessions(
    app, settings, session, create_client, time_machine
):
    create_client("inactive@example.com")
    time_machine.move_to(get_current_time() + timedelta(days=181))
    active_client = create_client("active@example.com")
    create_worker(settings, app.state.services).tasks["purge_expired_rows"]()
    assert session.exec(select(AuthSession.user_id)).all() == [active_client.user_id]
