import pytest

from tests.records import build_setting, sync_records


@pytest.mark.parametrize("exam", [{"date": "2027-03-20", "level": 4}, None])
def test_exam_is_stored_unchanged(client, exam):
    setting = build_setting("zhExam", exam)
    sync_records(client, settings=[setting])
    assert sync_records(client)["changes"]["settings"] == [setting]


@pytest.mark.parametrize(
    "exam",
    [
        "2027-03-20",
        {"date": "2027-02-30", "level": 4},
        {"date": "20270320", "level": 4},
        {"date": "2027-03-20", "level": 7},
        {"date": "2027-03-20", "level": 4, "note": "a"},
    ],
)
def test_invalid_exam_is_rejected(client, exam):
    response = sync_records(client, settings=[build_setting("enExam", exam)])
    assert [record["code"] for record in response["rejected"]] == ["invalid_record"]
