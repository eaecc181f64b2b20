from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from anyio.from_thread import start_blocking_portal
from sqlmodel import select

from app.database import create_session
from app.leagues.closing import close_finished_weeks
from app.leagues.models import LeagueMember
from app.leagues.rules import calculate_next_tier
from app.worker import create_worker
from tests.social import MIDWEEK, WEEK_END, create_named_clients, run_in_parallel, sync_game_xp


@pytest.fixture(autouse=True)
def move_to_midweek(time_machine):
    time_machine.move_to(MIDWEEK)


@pytest.fixture
def members(create_client):
    """Three members in ranking order. The first two are tied."""
    clients = create_named_clients(create_client, "first", "second", "third")
    for client, xp in zip(clients, (9, 9, 4), strict=True):
        sync_game_xp(client, xp)
    return clients


def list_tiers(clients):
    return [client.get("/account").json()["leagueTier"] for client in clients]


@pytest.mark.parametrize(
    ("tier", "expected_tiers"),
    [
        (3, [4] * 7 + [3] * 18 + [2] * 5),
        (3, [4] * 3 + [3] * 7 + [2]),
        (3, [4] * 2 + [3] * 3),
        (3, [4]),
        (1, [2] * 7 + [1] * 23),
        (5, [5] * 25 + [4] * 5),
    ],
)
def test_zones_scale_with_the_group_within_the_tiers(tier, expected_tiers):
    member_count = len(expected_tiers)
    ranks = range(1, member_count + 1)
    assert [calculate_next_tier(tier, rank, member_count) for rank in ranks] == expected_tiers


def test_league_before_the_first_xp(client, time_machine):
    time_machine.move_to(WEEK_END - timedelta(seconds=1), tick=False)
    assert client.get("/league").json() == {
        "tier": 1,
        "remainingMs": 1000,
        "standings": [],
        "promotionCount": 0,
        "demotionCount": 0,
        "unseenResult": None,
    }


def test_tie_goes_to_the_member_who_reached_the_score_first(members):
    sync_game_xp(members[2], 8)
    sync_game_xp(members[0], 3)
    standings = members[0].get("/league").json()["standings"]
    assert [row["profile"]["username"] for row in standings] == ["third", "first", "second"]


def test_blocked_member_sees_only_the_rank_and_xp_of_the_blocker(members):
    members[0].put(f"/blocks/{members[1].user_id}")
    standing = members[1].get("/league").json()["standings"][0]
    assert standing == {"rank": 1, "weeklyXp": 9, "profile": None}


def test_100_parallel_first_syncs_never_overfill_a_group(create_client, session):
    clients = [create_client(f"member{index}@example.com") for index in range(100)]
    # The app's connection semaphore needs every request on one event loop.
    with start_blocking_portal() as portal:
        for client in clients:
            client.portal = portal
        run_in_parallel(lambda client: sync_game_xp(client, 5), clients)
    group_sizes = Counter(session.exec(select(LeagueMember.group_id)).all())
    assert sorted(group_sizes.values()) == [10, 30, 30, 30]


def test_week_stays_open_until_its_end(members, session, time_machine):
    time_machine.move_to(WEEK_END - timedelta(seconds=1), tick=False)
    close_finished_weeks(session)
    assert list_tiers(members) == [1, 1, 1]


@pytest.mark.parametrize("delay", [timedelta(0), timedelta(weeks=3)])
def test_job_gives_one_result_when_repeated_or_late(members, app, time_machine, delay):
    time_machine.move_to(WEEK_END + delay)
    worker = create_worker(app.state.settings, app.state.services)
    for _ in range(2):
        worker.tasks["close_league_weeks"]()
        assert list_tiers(members) == [2, 1, 1]


def test_member_who_studies_before_a_late_close_joins_the_new_tier(members, session, time_machine):
    time_machine.shift(timedelta(weeks=1))
    sync_game_xp(members[0], 5, "2026-03-10")
    time_machine.shift(timedelta(weeks=1))
    close_finished_weeks(session)
    assert list_tiers(members) == [3, 1, 1]


def test_closing_in_parallel_with_syncs(members, app, time_machine):
    def close_weeks():
        with create_session(app.state.engine) as session:
            close_finished_weeks(session)

    time_machine.shift(timedelta(weeks=1))
    syncs = [partial(sync_game_xp, client, 5, "2026-03-10") for client in members]
    run_in_parallel(lambda function: function(), [*syncs, close_weeks, close_weeks])
    assert list_tiers(members) == [2, 1, 1]
    assert [len(client.get("/league").json()["standings"]) for client in members] == [1, 2, 2]


def test_result_is_returned_until_acknowledged(members, time_machine):
    time_machine.move_to(WEEK_END)
    league = members[0].get("/league").json()
    assert (league["tier"], league["unseenResult"]) == (
        2,
        {"weekStart": "2026-03-02", "finalRank": 1, "weeklyXp": 9, "tier": 1, "nextTier": 2},
    )
    members[0].put("/league/results/2026-03-02/seen")
    assert members[0].get("/league").json()["unseenResult"] is None
