import json
from datetime import timedelta
from uuid import uuid4

import pytest

from app.clock import get_current_time
from app.users.models import User
from tests.network import get_error
from tests.reels.builders import create_reels, list_feed_ids, list_feed_reels, view_reels
from tests.social import run_in_parallel


@pytest.fixture
def premium_client(client, session):
    session.get(User, client.user_id).premium_until = get_current_time() + timedelta(days=1)
    session.commit()
    return client


def set_like(client, reel_id, is_liked):
    return client.put(f"/reels/{reel_id}/like", json={"isLiked": is_liked})


def test_feed_filters_by_language_and_tag(client, session):
    create_reels(session, 1, lang="zh", tag="grammar")
    create_reels(session, 1, lang="en", tag="tip")
    expected_ids = create_reels(session, 2, lang="en", tag="grammar")
    assert list_feed_ids(client, lang="en", tag="grammar") == expected_ids


def test_unseen_reels_precede_the_least_recently_viewed(client, session):
    reel_ids = create_reels(session, 4)
    view_reels(client, [reel_ids[2], reel_ids[0]])
    assert list_feed_ids(client) == [reel_ids[index] for index in (1, 3, 2, 0)]


@pytest.mark.parametrize("published_at", [None, get_current_time() + timedelta(days=1)])
def test_draft_and_scheduled_reels_are_unreachable(client, session, published_at):
    [reel_id] = create_reels(session, 1, published_at=published_at)
    assert list_feed_ids(client) == []
    assert view_reels(client, [reel_id]) == [404]
    assert get_error(set_like(client, reel_id, True)) == (404, "reel_not_found")


def test_paging_while_viewing_returns_each_reel_once(premium_client, session):
    reel_ids = create_reels(session, 45, published_at=get_current_time())
    view_reels(premium_client, reel_ids[:10])
    received_ids, cursor = [], ""
    while cursor is not None:
        page = premium_client.get("/reels", params={"cursor": cursor}).json()
        page_ids = [reel["id"] for reel in page["reels"]]
        view_reels(premium_client, page_ids[-3:])
        received_ids += page_ids
        cursor = page["nextCursor"]
    assert sorted(received_ids) == sorted(reel_ids)


def test_cursor_with_a_future_start_reveals_no_scheduled_reel(premium_client, session):
    create_reels(session, 1, published_at=get_current_time() + timedelta(days=1))
    cursor = {
        "started_at": "2999-01-01T00:00:00Z",
        "viewed_at": "1970-01-01T00:00:00Z",
        "published_at": "2999-01-01T00:00:00Z",
        "reel_id": str(uuid4()),
    }
    assert list_feed_ids(premium_client, cursor=json.dumps(cursor)) == []


@pytest.mark.parametrize("params", [{"cursor": "x"}, {"cursor": "{}"}, {"tag": "news"}])
def test_invalid_query_is_rejected(client, params):
    assert get_error(client.get("/reels", params=params)) == (422, "invalid_request")


def test_premium_feed_holds_every_body(premium_client, session):
    create_reels(session, 7)
    bodies = [reel["content"]["body"] for reel in list_feed_reels(premium_client)]
    assert bodies == [f"Агуулга {index}" for index in range(7)]


def test_premium_has_no_daily_limit(premium_client, session):
    assert view_reels(premium_client, create_reels(session, 7)) == [200] * 7


def test_parallel_likes_count_once_per_user(create_client, session):
    [reel_id] = create_reels(session, 1)
    clients = [create_client(f"learner{index}@example.com") for index in range(8)]
    run_in_parallel(lambda client: set_like(client, reel_id, True), clients * 2)
    [reel] = list_feed_reels(clients[0])
    assert (reel["likes"], reel["isLiked"]) == (8, True)


def test_repeated_unlike_removes_only_the_own_like(client, create_client, session):
    [reel_id] = create_reels(session, 1)
    set_like(create_client("other@example.com"), reel_id, True)
    for is_liked in (True, False, False):
        set_like(client, reel_id, is_liked)
    [reel] = list_feed_reels(client)
    assert (reel["likes"], reel["isLiked"]) == (1, False)
