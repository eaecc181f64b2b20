from datetime import UTC, datetime

import pytest
from sqlmodel import select

from app.admin.strings import ERRORS
from app.reels.models import Reel
from tests.admin.forms import SCRIPT_TEXT, is_script_escaped, submit_form, submit_reel
from tests.reels.builders import create_reels, list_feed_ids, list_feed_reels


def test_published_reel_reaches_the_feed_with_clean_whitespace(editor, client):
    submit_reel(editor, title="  Дөрвөн   хөг ", body="нэг\r\nхоёр\r\n")
    [reel] = list_feed_reels(client)
    content = client.post(f"/reels/{reel['id']}/view").json()["content"]
    assert (reel["title"], content["body"]) == ("Дөрвөн хөг", "нэг\nхоёр")


def test_draft_is_listed_for_the_editor_only(editor, client):
    assert "Шинэ санаа" in submit_reel(editor, title="Шинэ санаа", status="draft").text
    assert list_feed_ids(client) == []


def test_scheduled_reel_appears_at_its_ulaanbaatar_time(editor, client, time_machine):
    time_machine.move_to(datetime(2026, 3, 2, 0, 59, tzinfo=UTC))
    submit_reel(editor, status="scheduled", scheduled_at="2026-03-02T09:00")
    assert list_feed_ids(client) == []
    time_machine.move_to(datetime(2026, 3, 2, 1, 0, tzinfo=UTC))
    assert len(list_feed_ids(client)) == 1


def test_editing_keeps_the_publication_time(editor, client, session):
    [reel_id] = create_reels(session, 1)
    [original_reel] = list_feed_reels(client)
    submit_reel(editor, reel_id, title="Зассан")
    assert list_feed_reels(client) == [original_reel | {"title": "Зассан"}]


def test_unpublished_reel_leaves_the_feed(editor, client, session):
    reel_ids = create_reels(session, 2)
    submit_form(editor, f"/reels/{reel_ids[0]}/unpublish")
    assert list_feed_ids(client) == reel_ids[1:]


@pytest.mark.parametrize(
    ("overrides", "error_code"),
    [
        ({"title": " "}, "invalid_title"),
        ({"title": "а" * 61}, "invalid_title"),
        ({"body": "а" * 1001}, "invalid_body"),
        ({"body": ""}, "empty_reel"),
        ({"tag": "news"}, "invalid_tag"),
        ({"status": "scheduled"}, "invalid_scheduled_at"),
        ({"status": "scheduled", "scheduled_at": "2020-01-01T09:00"}, "invalid_scheduled_at"),
        ({"status": "scheduled", "scheduled_at": "0001-01-01T00:00"}, "invalid_scheduled_at"),
    ],
)
def test_invalid_form_returns_with_its_text_and_the_cause(editor, session, overrides, error_code):
    response = submit_reel(editor, **{"title": "Бичсэн", "body": "Бичсэн"} | overrides)
    assert ERRORS[error_code] in response.text
    assert "Бичсэн" in response.text
    assert session.exec(select(Reel)).all() == []


def test_preview_renders_markdown(editor):
    response = submit_reel(editor, "preview", body="> 我**喝**茶。")
    assert "<blockquote>\n<p>我<strong>喝</strong>茶。</p>" in response.text


def test_script_in_a_reel_stays_text(editor, session):
    [reel_id] = create_reels(session, 1, title=SCRIPT_TEXT, body=SCRIPT_TEXT)
    assert is_script_escaped(editor.get("/admin/reels", params={"search": SCRIPT_TEXT}))
    assert is_script_escaped(editor.get(f"/admin/reels/{reel_id}"))
    assert is_script_escaped(submit_reel(editor, "preview", body=SCRIPT_TEXT))


@pytest.mark.parametrize(
    ("params", "is_listed"),
    [
        ({"search": " ӨРГӨЛТ "}, True),
        ({"search": "%"}, False),
        ({"status": "published"}, True),
        ({"status": "draft"}, False),
        ({"page": 1}, False),
    ],
)
def test_list_filters(editor, session, params, is_listed):
    [reel_id] = create_reels(session, 1, title="Үгийн өргөлт")
    response = editor.get("/admin/reels", params=params).raise_for_status()
    assert (reel_id in response.text) == is_listed
