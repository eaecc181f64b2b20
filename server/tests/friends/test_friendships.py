from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from app.friends.models import Friendship
from tests.network import get_error
from tests.social import MIDWEEK, add_friends, create_named_clients, run_in_parallel, sync_game_xp


@pytest.fixture
def clients(create_client):
    return create_named_clients(create_client, "sender", "recipient")


def list_usernames(client, section):
    return [profile["username"] for profile in client.get("/friends").json()[section]]


def search_usernames(client, query):
    response = client.get("/friends/search", params={"query": query})
    return [profile["username"] for profile in response.json()["users"]]


def test_request_appears_on_both_sides(clients):
    sender, recipient = clients
    sender.put(f"/friends/requests/{recipient.user_id}")
    assert list_usernames(sender, "sentRequests") == ["recipient"]
    assert list_usernames(recipient, "receivedRequests") == ["sender"]
    assert list_usernames(sender, "ranking") == ["sender"]


def test_sender_cannot_accept_own_request(clients):
    sender, recipient = clients
    for _ in range(2):
        sender.put(f"/friends/requests/{recipient.user_id}")
    response = sender.put(f"/friends/{recipient.user_id}")
    assert get_error(response) == (404, "friend_request_not_found")
    assert list_usernames(sender, "ranking") == ["sender"]


@pytest.mark.parametrize("deleter_index", [0, 1])
def test_either_side_deletes_a_request(clients, deleter_index):
    sender, recipient = clients
    sender.put(f"/friends/requests/{recipient.user_id}")
    clients[deleter_index].delete(f"/friends/requests/{clients[1 - deleter_index].user_id}")
    assert list_usernames(recipient, "receivedRequests") == []


def test_late_cancellation_keeps_the_friendship(clients):
    sender, recipient = clients
    add_friends(sender, recipient)
    sender.delete(f"/friends/requests/{recipient.user_id}")
    assert list_usernames(sender, "ranking") == ["recipient", "sender"]


def test_parallel_crossed_requests_become_one_friendship(clients, session):
    run_in_parallel(
        lambda pair: pair[0].put(f"/friends/requests/{pair[1].user_id}").raise_for_status(),
        [clients, clients[::-1]] * 3,
    )
    assert session.exec(select(Friendship.status)).all() == ["accepted"]


def test_unfriending_applies_to_both_sides(clients):
    sender, recipient = clients
    add_friends(sender, recipient)
    recipient.delete(f"/friends/{sender.user_id}")
    assert list_usernames(sender, "ranking") == ["sender"]


def test_blocking_ends_the_friendship(clients):
    sender, recipient = clients
    add_friends(sender, recipient)
    recipient.put(f"/blocks/{sender.user_id}")
    assert list_usernames(recipient, "ranking") == ["recipient"]
    assert list_usernames(sender, "ranking") == ["sender"]


def test_blocked_user_cannot_find_the_blocker(clients):
    sender, recipient = clients
    recipient.put(f"/blocks/{sender.user_id}")
    assert search_usernames(sender, "recipient") == []


def test_search_marks_a_blocked_user(clients):
    sender, recipient = clients
    recipient.put(f"/blocks/{sender.user_id}")
    [profile] = recipient.get("/friends/search", params={"query": "sender"}).json()["users"]
    assert profile["relationship"] == "blocked"


def test_blocked_user_cannot_send_a_request(clients):
    sender, recipient = clients
    recipient.put(f"/blocks/{sender.user_id}")
    response = sender.put(f"/friends/requests/{recipient.user_id}")
    assert get_error(response) == (404, "user_not_found")


def test_blocked_user_cannot_delete_the_block(clients):
    sender, recipient = clients
    recipient.put(f"/blocks/{sender.user_id}")
    sender.delete(f"/blocks/{recipient.user_id}")
    assert list_usernames(recipient, "blockedUsers") == ["sender"]


def test_mutual_blocks_stay_listed(clients):
    sender, recipient = clients
    recipient.put(f"/blocks/{sender.user_id}")
    sender.put(f"/blocks/{recipient.user_id}")
    assert list_usernames(recipient, "blockedUsers") == ["sender"]


def test_unblocking_allows_requests(clients):
    sender, recipient = clients
    recipient.put(f"/blocks/{sender.user_id}")
    recipient.delete(f"/blocks/{sender.user_id}")
    sender.put(f"/friends/requests/{recipient.user_id}")
    assert list_usernames(recipient, "receivedRequests") == ["sender"]


@pytest.mark.parametrize("path", ["/friends/requests", "/blocks"])
def test_own_and_unknown_ids_are_refused(clients, path):
    sender, _ = clients
    for user_id in (sender.user_id, uuid4()):
        assert get_error(sender.put(f"{path}/{user_id}")) == (404, "user_not_found")


def test_friend_count_is_limited(clients, monkeypatch):
    monkeypatch.setattr("app.friends.service.MAX_FRIEND_COUNT", 0)
    sender, recipient = clients
    sender.put(f"/friends/requests/{recipient.user_id}")
    assert get_error(recipient.put(f"/friends/{sender.user_id}")) == (409, "friend_limit")


def test_parallel_requests_stay_within_the_limit(create_client, monkeypatch):
    monkeypatch.setattr("app.friends.service.MAX_SENT_REQUEST_COUNT", 1)
    sender, *others = create_named_clients(create_client, *(f"user{index}" for index in range(13)))
    run_in_parallel(lambda other: sender.put(f"/friends/requests/{other.user_id}"), others)
    assert len(list_usernames(sender, "sentRequests")) == 1


@pytest.mark.parametrize("query", ["rec", " @RECipient ", "ｒｅｃ"])
def test_search_normalizes_the_query(clients, query):
    assert search_usernames(clients[0], query) == ["recipient"]


@pytest.mark.parametrize("query", ["", "@", "%", "_", "өдөр", "recipient@example.com"])
def test_search_matches_only_a_username_prefix(clients, query):
    assert search_usernames(clients[0], query) == []


def test_search_omits_the_viewer(clients):
    assert search_usernames(clients[0], "sender") == []


def test_ranking_holds_public_fields_by_weekly_xp(clients, time_machine):
    time_machine.move_to(MIDWEEK)
    sender, recipient = clients
    add_friends(sender, recipient)
    sync_game_xp(sender, 9, "2026-03-04")
    assert recipient.get("/friends").json()["ranking"][0] == {
        "id": str(sender.user_id),
        "username": "sender",
        "weeklyXp": 9,
        "streak": 1,
        "leagueTier": 1,
        "relationship": "friend",
    }


def test_weekly_xp_and_streak_lapse(clients, time_machine):
    time_machine.move_to(MIDWEEK)
    sync_game_xp(clients[0], 9, "2026-03-04")
    time_machine.shift(timedelta(weeks=1))
    [profile] = clients[0].get("/friends").json()["ranking"]
    assert (profile["weeklyXp"], profile["streak"]) == (0, 0)
