from datetime import timedelta
from uuid import uuid4

import pytest

from app.dictionary.models import DictEntry
from app.users.models import User
from tests.records import (
    build_game_result,
    build_review_log,
    build_word,
    build_writing_attempt,
    get_noon_ms,
    sync_records,
)
from tests.social import MIDWEEK, WEEK_END, WEEK_START, sync_game_xp


@pytest.fixture(autouse=True)
def prepare_week(session, time_machine):
    time_machine.move_to(MIDWEEK)
    session.add(DictEntry(id="zh00001", lang="zh", headword="的", reading="de", senses=[]))
    session.commit()


def list_weekly_xp(client):
    return [standing["weeklyXp"] for standing in client.get("/league").json()["standings"]]


def build_full_games(game_count, local_date=WEEK_START):
    return [
        build_game_result(local_date, correct=20, total=20, xp=20, at=get_noon_ms(local_date) + ms)
        for ms in range(game_count)
    ]


def test_reviews_games_and_writing_count(client):
    sync_records(
        client,
        reviewLogs=[build_review_log("2026-03-02"), build_review_log("2026-03-03")],
        gameResults=[build_game_result()],
        writingAttempts=[build_writing_attempt()],
    )
    assert list_weekly_xp(client) == [2 + 1 + 6 + 3]


def test_records_replayed_under_new_ids_and_dates_earn_nothing(client):
    log, game = build_review_log(), build_game_result()
    for changes in ({}, {}, {"id": str(uuid4())}, {"id": str(uuid4()), "localDate": "2026-03-01"}):
        sync_records(client, reviewLogs=[log | changes], gameResults=[game | changes])
    assert list_weekly_xp(client) == [2 + 6]


def test_logs_of_unknown_or_foreign_cards_earn_nothing(client, create_client):
    foreign_word = build_word()
    sync_records(create_client("other@example.com"), words=[foreign_word])
    card_ids = ["zh99999", str(uuid4()), foreign_word["id"]]
    sync_records(client, reviewLogs=[build_review_log(cardId=card_id) for card_id in card_ids])
    assert list_weekly_xp(client) == []


def test_log_counts_once_its_word_arrives(client):
    word = build_word(deleted=True)
    sync_records(client, reviewLogs=[build_review_log(cardId=word["id"])])
    sync_records(client, words=[word])
    assert list_weekly_xp(client) == [2]


def test_future_dated_record_earns_nothing(client):
    sync_game_xp(client, 9, "2026-03-06")
    assert list_weekly_xp(client) == []


def test_new_cards_are_limited_to_the_largest_daily_goal(client):
    words = [build_word() for _ in range(80)]
    logs = [build_review_log(cardId=word["id"]) for word in words]
    sync_records(client, words=words, reviewLogs=logs)
    assert list_weekly_xp(client) == [50 * 2]


@pytest.mark.parametrize(
    ("premium_until", "expected_xp"), [(None, 60), (MIDWEEK - timedelta(days=1), 1000)]
)
def test_game_xp_is_limited_per_day(client, session, premium_until, expected_xp):
    session.get_one(User, client.user_id).premium_until = premium_until
    session.commit()
    sync_records(client, gameResults=build_full_games(2000))
    assert list_weekly_xp(client) == [expected_xp]


def test_week_of_offline_study_counts_in_full(client, time_machine):
    time_machine.move_to(WEEK_END - timedelta(minutes=5))
    games = [game for day in range(2, 9) for game in build_full_games(3, f"2026-03-0{day}")]
    sync_records(client, gameResults=games)
    assert list_weekly_xp(client) == [7 * 60]


def test_xp_that_arrives_after_the_week_counts_toward_the_total_only(client, time_machine):
    sync_game_xp(client, 5)
    time_machine.move_to(WEEK_END)
    sync_game_xp(client, 9, "2026-03-08")
    assert client.get("/account").json()["totalXp"] == 14
    assert client.get("/league").json()["unseenResult"]["weeklyXp"] == 5
    assert list_weekly_xp(client) == []


def test_undoing_the_only_review_leaves_the_group(client):
    log = build_review_log()
    sync_records(client, reviewLogs=[log])
    sync_records(client, reviewLogs=[log | {"deleted": True, "updatedAt": 2000}])
    assert list_weekly_xp(client) == []
