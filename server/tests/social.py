"""Helpers of the friend, league, post and live update tests."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

from tests.records import build_game_result, get_noon_ms, sync_records

WEEK_START = "2026-03-02"
MIDWEEK = datetime(2026, 3, 4, 12, tzinfo=UTC)
WEEK_END = datetime(2026, 3, 8, 16, tzinfo=UTC)


def create_named_clients(create_client, *usernames):
    clients = [create_client(f"{username}@example.com") for username in usernames]
    for client, username in zip(clients, usernames, strict=True):
        client.patch("/account", json={"username": username}).raise_for_status()
    return clients


def add_friends(client, *others):
    for other in others:
        client.put(f"/friends/requests/{other.user_id}").raise_for_status()
        other.put(f"/friends/{client.user_id}").raise_for_status()


def sync_game_xp(client, xp, local_date=WEEK_START):
    at = get_noon_ms(local_date) + xp
    result = build_game_result(local_date, correct=xp, total=xp, xp=xp, at=at)
    sync_records(client, gameResults=[result])
    return result


def create_post(client, text="Сайн уу", **fields):
    return client.post("/posts", json={"text": text, **fields}).raise_for_status().json()["id"]


def list_posts(client):
    return client.get("/posts").json()["posts"]


def run_in_parallel(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
