import pytest

from tests.network import get_error


def test_new_account_has_no_username(client):
    assert client.get("/account").json()["username"] is None


def test_username_is_trimmed_and_lower_cased(client):
    client.patch("/account", json={"username": " Toti_07 "})
    assert client.get("/account").json()["username"] == "toti_07"


@pytest.mark.parametrize("username", ["ab", "a" * 21, "тоть", "two words", "a\x00b"])
def test_invalid_username_is_refused(client, username):
    response = client.patch("/account", json={"username": username})
    assert get_error(response) == (422, "invalid_request")


def test_taken_username_is_refused(client, create_client):
    create_client("other@example.com").patch("/account", json={"username": "toti"})
    assert get_error(client.patch("/account", json={"username": "toti"})) == (409, "username_taken")


def test_client_cannot_set_server_fields(client):
    body = {"username": "toti", "premiumUntil": "2099-01-01T00:00:00Z", "leagueTier": 5}
    account = client.patch("/account", json=body).json()
    assert (account["premiumUntil"], account["leagueTier"]) == (None, 1)
