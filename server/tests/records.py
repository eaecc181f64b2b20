"""Builders of valid synced records in their JSON form."""

from datetime import datetime
from uuid import uuid4

from app.clock import to_epoch_ms


def get_noon_ms(local_date):
    return to_epoch_ms(datetime.fromisoformat(f"{local_date}T12:00+08:00"))


def build_record(defaults, overrides):
    return {"id": str(uuid4()), "updatedAt": 1000, "deleted": False} | defaults | overrides


def build_setting(key, value, **overrides):
    return build_record({"id": key, "value": value}, overrides)


def build_group(**overrides):
    return build_record({"name": "Хоол", "lang": "zh", "createdAt": 1000}, overrides)


def build_word(**overrides):
    defaults = {
        "lang": "zh",
        "headword": "苹果",
        "reading": "píng guǒ",
        "meaningMn": "алим",
        "examples": [{"text": "我吃苹果。", "mn": "Би алим иддэг."}],
        "sourceEntryId": None,
        "createdAt": 1000,
    }
    return build_record(defaults, overrides)


def build_review_log(local_date="2026-03-02", **overrides):
    defaults = {
        "cardId": "zh00001",
        "grade": 4,
        "reviewedAt": get_noon_ms(local_date),
        "localDate": local_date,
        "prevInterval": 0,
        "newInterval": 1,
    }
    return build_record(defaults, overrides)


def build_game_result(local_date="2026-03-02", **overrides):
    defaults = {
        "game": "match",
        "lang": "zh",
        "score": 60,
        "correct": 6,
        "total": 8,
        "xp": 6,
        "at": get_noon_ms(local_date),
        "localDate": local_date,
    }
    return build_record(defaults, overrides)


def build_writing_attempt(local_date="2026-03-02", **overrides):
    defaults = {
        "char": "人",
        "strokeErrors": 0,
        "pronunciationScore": None,
        "at": get_noon_ms(local_date),
        "localDate": local_date,
    }
    return build_record(defaults, overrides)


def build_entry_report(**overrides):
    defaults = {"entryId": "zh00001", "reason": "meaning", "comment": "", "createdAt": 1000}
    return build_record(defaults, overrides)


def sync_records(client, cursor=0, **changes):
    response = client.post("/sync", json={"cursor": cursor, "changes": changes})
    assert response.status_code == 200, response.text
    return response.json()
