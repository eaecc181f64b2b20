import pytest
from sqlmodel import select

from app.push.models import PushToken
from tests.network import get_error


def save_token(client, token):
    return client.put("/account/push-token", json={"token": token, "platform": "android"})


def list_tokens(session):
    return session.exec(select(PushToken.token, PushToken.user_id).order_by(PushToken.token)).all()


def test_new_token_replaces_the_previous_one_of_its_device(client, session):
    save_token(client, "first")
    save_token(client, "second")
    assert list_tokens(session) == [("second", client.user_id)]


def test_each_device_keeps_its_token(client, create_client, session):
    save_token(client, "first")
    save_token(create_client("learner@example.com"), "second")
    assert list_tokens(session) == [("first", client.user_id), ("second", client.user_id)]


def test_token_moves_to_the_next_account_on_the_device(client, create_client, session):
    other_client = create_client("other@example.com")
    save_token(client, "token")
    save_token(other_client, "token")
    assert list_tokens(session) == [("token", other_client.user_id)]


def test_signing_out_deletes_the_token(client, session):
    save_token(client, "token")
    client.delete("/auth/session")
    assert list_tokens(session) == []


@pytest.mark.parametrize("token", ["", "a\x00b", "a" * 2049], ids=["empty", "nul", "oversized"])
def test_invalid_token_is_refused(client, token):
    assert get_error(save_token(client, token)) == (422, "invalid_request")
