from app.friends.models import Friendship, UserBlock
from app.oauth.models import OAuthIdentity
from app.users.schemas import AccountExport
from tests.network import get_error
from tests.records import build_review_log, build_word, sync_records


def test_export_holds_the_account_and_its_records(client):
    sync_records(client, words=[build_word()], reviewLogs=[build_review_log()])
    export = client.get("/account/export").json()
    assert export["account"]["authId"] == "learner@example.com"
    assert [word["meaningMn"] for word in export["records"]["words"]] == ["алим"]
    assert [log["localDate"] for log in export["records"]["reviewLogs"]] == ["2026-03-02"]


def test_export_matches_its_schema(client):
    export = client.get("/account/export").json()
    assert AccountExport.model_validate(export).model_dump(mode="json", by_alias=True) == export


def test_export_holds_the_rows_of_every_chunk(client, monkeypatch):
    monkeypatch.setattr("app.users.export.CHUNK_ROW_COUNT", 2)
    logs = [build_review_log() for _ in range(5)]
    sync_records(client, reviewLogs=logs)
    exported_logs = client.get("/account/export").json()["records"]["reviewLogs"]
    assert sorted(log["id"] for log in exported_logs) == sorted(log["id"] for log in logs)


def test_export_omits_records_of_other_users(client, create_client):
    sync_records(create_client("other@example.com"), words=[build_word()])
    assert client.get("/account/export").json()["records"]["words"] == []


def test_export_holds_a_friendship_that_the_other_user_requested(client, create_client, session):
    other_id = create_client("other@example.com").user_id
    session.add(Friendship(user_a=other_id, user_b=client.user_id))
    session.commit()
    assert len(client.get("/account/export").json()["records"]["friendships"]) == 1


def test_export_does_not_reveal_who_blocked_the_user(client, create_client, session):
    other_id = create_client("other@example.com").user_id
    session.add(UserBlock(user_id=other_id, blocked_user_id=client.user_id))
    session.commit()
    assert client.get("/account/export").json()["records"]["userBlocks"] == []


def test_export_omits_credentials(client, session):
    session.add(
        OAuthIdentity(provider="apple", subject="1", user_id=client.user_id, refresh_token="secret")
    )
    session.commit()
    client.put("/account/push-token", json={"token": "secret", "platform": "ios"})
    response = client.get("/account/export")
    assert response.json()["records"]["oauthIdentities"][0]["provider"] == "apple"
    assert "secret" not in response.text


def test_export_is_rate_limited(client):
    for _ in range(10):
        client.get("/account/export")
    assert get_error(client.get("/account/export")) == (429, "rate_limited")
