import json

import pytest

from app.clock import get_current_time, to_epoch_ms
from tests.network import get_error
from tests.records import (
    build_game_result,
    build_group,
    build_review_log,
    build_setting,
    build_word,
    build_writing_attempt,
    sync_records,
)


def post_body(client, content):
    return client.post("/sync", content=content, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize(
    ("record_type", "record"),
    [
        ("settings", build_setting("dailyGoal", 51)),
        ("settings", build_setting("totalXp", 1)),
        ("words", build_word(headword="apple")),
        ("words", build_word(lang="en", headword="a1")),
        ("words", build_word(meaningMn=" ")),
        ("words", build_word(meaningMn="а\x00б")),
        ("words", build_word(reading="\ud800")),
        ("groups", build_group(name="х" * 41)),
        ("reviewLogs", build_review_log(grade=2)),
        ("reviewLogs", build_review_log(localDate="2026-03-05")),
        ("reviewLogs", build_review_log(reviewedAt=10**30)),
        ("gameResults", build_game_result(xp=20)),
        ("gameResults", build_game_result(correct=9, xp=9)),
        ("writingAttempts", build_writing_attempt(char="a")),
    ],
)
def test_invalid_record_is_reported_by_id(client, record_type, record):
    response = post_body(client, json.dumps({"cursor": 0, "changes": {record_type: [record]}}))
    expected_rejection = {"recordType": record_type, "id": record["id"], "code": "invalid_record"}
    assert response.json()["rejected"] == [expected_rejection]


def test_invalid_record_does_not_block_the_batch(client):
    valid_log = build_review_log()
    sync_records(client, reviewLogs=[build_review_log(grade=2), valid_log])
    assert sync_records(client)["changes"]["reviewLogs"] == [valid_log]


def test_timestamp_far_in_the_future_is_rejected(client):
    group = build_group(updatedAt=to_epoch_ms(get_current_time()) + 3_600_000)
    assert sync_records(client, groups=[group])["rejected"][0]["code"] == "future_timestamp"


@pytest.mark.parametrize(
    "content",
    [
        "{",
        "[]",
        '{"cursor": -1, "changes": {}}',
        '{"cursor": 0, "changes": {"users": []}}',
        '{"cursor": 0, "changes": {"cards": [{}]}}',
    ],
)
def test_malformed_request_is_refused(client, content):
    assert get_error(post_body(client, content)) == (422, "invalid_request")


def test_batch_over_the_record_limit_is_refused(client):
    changes = {"groups": [build_group()] * 1001, "words": [build_word()] * 1000}
    response = client.post("/sync", json={"cursor": 0, "changes": changes})
    assert get_error(response) == (422, "invalid_request")


def test_oversized_body_is_refused(client):
    assert get_error(post_body(client, " " * 9_000_000)) == (413, "request_too_large")


def test_oversized_body_without_content_length_is_refused(client):
    assert get_error(post_body(client, iter([b" " * 9_000_000]))) == (413, "request_too_large")
