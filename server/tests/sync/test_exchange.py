from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from app.rate_limits.service import RateLimit
from app.sync.schemas import SyncResponse
from tests.records import (
    build_changes,
    build_group,
    build_review_log,
    build_setting,
    build_word,
    sync_records,
)


def test_each_record_type_reaches_another_device_unchanged(client):
    changes = build_changes()
    sync_records(client, **changes)
    assert sync_records(client)["changes"] == changes


@pytest.mark.parametrize(
    ("key", "value"), [("targets", ["zh", "en"]), ("reminderTime", "21:00"), ("zhExam", None)]
)
def test_setting_keeps_its_json_type(client, key, value):
    sync_records(client, settings=[build_setting(key, value)])
    assert sync_records(client)["changes"]["settings"] == [build_setting(key, value)]


def test_response_matches_its_schema(client):
    sync_records(client, **build_changes())
    response = sync_records(client, groups=[build_group(name="")])
    assert SyncResponse.model_validate(response).model_dump(mode="json", by_alias=True) == response


def test_pushed_records_are_not_sent_back(client):
    first_response = sync_records(client, groups=[build_group()])
    second_response = sync_records(client, cursor=first_response["cursor"])
    assert first_response["changes"]["groups"] == second_response["changes"]["groups"] == []


def test_repeated_request_changes_nothing(client):
    logs = [build_review_log()]
    first_response = sync_records(client, reviewLogs=logs)
    second_response = sync_records(client, reviewLogs=logs)
    for key in ("cursor", "revision", "user"):
        assert second_response[key] == first_response[key]


def test_later_update_wins(client):
    group = build_group()
    renamed_group = group | {"name": "Жимс", "updatedAt": 1001}
    sync_records(client, groups=[group])
    sync_records(client, groups=[renamed_group])
    assert sync_records(client)["changes"]["groups"] == [renamed_group]


@pytest.mark.parametrize("updated_at", [999, 1000])
def test_earlier_or_tied_update_gets_the_stored_record_back(client, updated_at):
    group = build_group(updatedAt=1000)
    cursor = sync_records(client, groups=[group])["cursor"]
    stale_group = group | {"name": "Жимс", "updatedAt": updated_at}
    assert sync_records(client, cursor, groups=[stale_group])["changes"]["groups"] == [group]


def test_winning_record_inside_the_page_is_sent_once(client):
    group = build_group()
    sync_records(client, groups=[group])
    assert sync_records(client, groups=[group | {"updatedAt": 1}])["changes"]["groups"] == [group]


def test_duplicate_id_in_one_batch_keeps_the_latest(client):
    latest_group = build_group(updatedAt=2000)
    sync_records(client, groups=[latest_group, latest_group | {"name": "Жимс", "updatedAt": 1}])
    assert sync_records(client)["changes"]["groups"] == [latest_group]


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_word_deletion_wins_over_a_later_edit(client, arrival_order):
    deletion = build_word(deleted=True)
    versions = [deletion, deletion | {"deleted": False, "updatedAt": 5000}]
    for index in arrival_order:
        sync_records(client, words=[versions[index]])
    assert sync_records(client)["changes"]["words"] == [deletion]


def test_pages_deliver_each_record_once(client):
    groups, words = [build_group() for _ in range(4)], [build_word() for _ in range(4)]
    sync_records(client, groups=groups, words=words)
    cursor, pages = 0, []
    for _ in range(4):
        body = {"cursor": cursor, "pageSize": 3, "changes": {}}
        response = client.post("/sync", json=body).json()
        cursor = response["cursor"]
        pages.append(response["changes"]["words"] + response["changes"]["groups"])
    assert [len(page) for page in pages] == [3, 3, 2, 0]
    assert len({record["id"] for page in pages for record in page}) == 8


def test_page_without_a_requested_size_has_2000_records(client):
    sync_records(client, groups=[build_group() for _ in range(2000)])
    sync_records(client, groups=[build_group()])
    assert len(sync_records(client)["changes"]["groups"]) == 2000


def test_parallel_requests_get_distinct_sequence_numbers(client):
    with client, ThreadPoolExecutor(8) as executor:
        responses = list(
            executor.map(lambda _: sync_records(client, groups=[build_group()]), range(8))
        )
    assert sorted(response["cursor"] for response in responses) == list(range(1, 9))


def test_sync_is_rate_limited(client, monkeypatch):
    monkeypatch.setattr("app.sync.router.SYNC_LIMIT", RateLimit("sync", 1, timedelta(minutes=1)))
    responses = [client.post("/sync", json={"cursor": 0, "changes": {}}) for _ in range(3)]
    assert [response.status_code for response in responses] == [200, 429, 429]


def test_another_user_cannot_read_a_record_by_its_id(client, create_client):
    word = build_word()
    sync_records(client, words=[word])
    stale_word = build_word(id=word["id"], updatedAt=1)
    response = sync_records(create_client("other@example.com"), words=[stale_word])
    assert response["changes"]["words"] == []


def test_another_user_cannot_change_a_record_by_its_id(client, create_client):
    word = build_word()
    sync_records(client, words=[word])
    deletion = word | {"deleted": True, "updatedAt": 5000, "userId": str(client.user_id)}
    sync_records(create_client("other@example.com"), words=[deletion])
    assert sync_records(client)["changes"]["words"] == [word]
