from datetime import UTC, datetime, timedelta

import pytest

from tests.network import get_error
from tests.records import build_setting, sync_records
from tests.reels.builders import create_reels, list_feed_reels, view_reels
from tests.social import run_in_parallel

# 22:30 in Ulaanbaatar and 23:30 in Seoul.
START_TIME = datetime(2026, 3, 2, 14, 30, tzinfo=UTC)


@pytest.fixture(autouse=True)
def set_start_time(time_machine):
    time_machine.move_to(START_TIME)


@pytest.fixture
def reel_ids(session):
    return create_reels(session, 12)


def set_timezone(client, timezone_name, **overrides):
    sync_records(client, settings=[build_setting("timezone", timezone_name, **overrides)])


def test_free_feed_holds_no_content_before_a_view(client, reel_ids):
    assert [reel["content"] for reel in list_feed_reels(client)] == [None] * len(reel_ids)


def test_view_returns_the_content_and_the_remaining_count(client, reel_ids):
    assert client.post(f"/reels/{reel_ids[0]}/view").json() == {
        "content": {"body": "Агуулга 0", "videoUrl": None},
        "remainingCount": 4,
    }


def test_sixth_reel_is_refused(client, reel_ids):
    assert view_reels(client, reel_ids[:5]) == [200] * 5
    assert get_error(client.post(f"/reels/{reel_ids[5]}/view")) == (403, "reel_limit_reached")


def test_repeated_view_on_the_same_day_is_free(client, reel_ids):
    assert view_reels(client, reel_ids[:1] + reel_ids[:5] * 2) == [200] * 11


def test_reels_of_today_lead_the_feed_at_the_limit(client, reel_ids):
    view_reels(client, reel_ids[3:8])
    unlocked_ids = [reel["content"] and reel["id"] for reel in list_feed_reels(client)]
    assert unlocked_ids == reel_ids[3:8] + [None] * 7


def test_reel_of_yesterday_counts_again(client, reel_ids, time_machine):
    view_reels(client, reel_ids[:5])
    time_machine.shift(timedelta(days=1))
    assert view_reels(client, reel_ids[:6]) == [200] * 5 + [403]


def test_parallel_views_stay_within_the_limit(client, reel_ids):
    results = run_in_parallel(lambda reel_id: view_reels(client, [reel_id]), reel_ids)
    assert sorted(results) == [[200]] * 5 + [[403]] * 7


@pytest.mark.parametrize(
    ("timezone_name", "minutes_to_midnight"),
    [("Asia/Seoul", 30), (None, 90), ("Asia/Unknown", 90), ("Asia", 90), ("GMT+08:00", 90)],
)
def test_limit_resets_at_local_midnight(
    client, reel_ids, time_machine, timezone_name, minutes_to_midnight
):
    if timezone_name:
        set_timezone(client, timezone_name)
    view_reels(client, reel_ids[:5])
    time_machine.move_to(START_TIME + timedelta(minutes=minutes_to_midnight - 1))
    assert view_reels(client, reel_ids[5:6]) == [403]
    time_machine.move_to(START_TIME + timedelta(minutes=minutes_to_midnight))
    assert view_reels(client, reel_ids[5:6]) == [200]


def test_moving_the_timezone_back_a_day_grants_nothing(client, reel_ids):
    set_timezone(client, "Pacific/Auckland")
    view_reels(client, reel_ids[:5])
    set_timezone(client, "Europe/London", updatedAt=2000)
    assert view_reels(client, reel_ids[5:6]) == [403]
