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


def build_group_word(**overrides):
    group_id = str(uuid4())
    defaults = {
        "id": f"{group_id}:zh00001",
        "groupId": group_id,
        "wordId": None,
        "entryId": "zh00001",
        "createdAt": 1000,
    }
    return build_record(defaults, overrides)


def build_card(**overrides):
    word_id = str(uuid4())
    defaults = {
        "id": word_id,
        "wordId": word_id,
        "entryId": None,
        "state": "learning",
        "ease": 2.5,
        "intervalDays": 1,
        "reps": 1,
        "lapses": 0,
        "dueAt": get_noon_ms("2026-03-03"),
        "lastReviewedAt": get_noon_ms("2026-03-02"),
    }
    return build_record(defaults, overrides)


def build_card_preference(**overrides):
    defaults = {"suspended": True, "known": False, "meaningMn": "учрах"}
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


def build_changes():
    """Build one record of every type."""
    return {
        "settings": [build_setting("timezone", "Asia/Ulaanbaatar")],
        "words": [build_word()],
        "groups": [build_group()],
        "groupWords": [build_group_word()],
        "cards": [build_card()],
        "cardPreferences": [build_card_preference()],
        "reviewLogs": [build_review_log()],
        "gameResults": [build_game_result()],
        "writingAttempts": [build_writing_attempt()],
        "entryReports": [build_entry_report()],
    }


def sync_records(client, cursor=0, **changes):
    response = client.post("/sync", json={"cursor": cursor, "changes": changes})
    assert response.status_code == 200, response.text
    return response.json()
