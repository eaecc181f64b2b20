import re
from datetime import timedelta

import pytest

from app.admin.strings import ERRORS
from app.clock import get_current_time
from app.reels.video_files import MAX_VIDEO_BYTES
from tests.admin.forms import submit_form, submit_reel
from tests.network import get_error
from tests.reels.builders import encode_video, list_feed_ids

VIDEO = encode_video()


@pytest.fixture
def reel_id(editor, client):
    submit_reel(editor, video=VIDEO, body="")
    return list_feed_ids(client)[0]


@pytest.fixture
def video_url(client, reel_id):
    return client.post(f"/reels/{reel_id}/view").json()["content"]["videoUrl"]


def test_uploaded_video_is_served_without_a_bearer_token(anonymous_client, video_url):
    response = anonymous_client.get(video_url)
    assert (response.headers["content-type"], response.content) == ("video/mp4", VIDEO)


def test_range_request_returns_the_range(anonymous_client, video_url):
    response = anonymous_client.get(video_url, headers={"Range": "bytes=100-999"})
    assert (response.status_code, response.content) == (206, VIDEO[100:1000])


def test_token_does_not_open_another_video(editor, client, reel_id, video_url):
    submit_reel(editor, video=VIDEO)
    other_url = video_url.replace(reel_id, list_feed_ids(client)[0])
    assert get_error(client.get(other_url)) == (403, "invalid_video_token")


def test_free_video_url_needs_a_view_on_the_same_day(client, video_url, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=1))
    assert get_error(client.get(video_url)) == (403, "reel_limit_reached")


def test_unpublished_video_is_served_to_the_editor_only(editor, client, reel_id, video_url):
    submit_form(editor, f"/reels/{reel_id}/unpublish")
    assert get_error(client.get(video_url)) == (404, "reel_not_found")
    assert editor.get(f"/admin/reels/{reel_id}/video").content == VIDEO


@pytest.mark.parametrize(
    ("create_video", "error_code"),
    [
        (lambda: b"", "video_unsupported"),
        (lambda: b"plain text with an .mp4 name", "video_unsupported"),
        (lambda: VIDEO[:200], "video_unsupported"),
        (lambda: encode_video("mpeg4"), "video_unsupported"),
        (lambda: VIDEO[:-1], "video_truncated"),
        (lambda: encode_video(duration_seconds=185), "video_too_long"),
        (lambda: VIDEO + bytes(MAX_VIDEO_BYTES), "video_too_large"),
    ],
)
def test_invalid_video_is_refused(editor, media_directory, create_video, error_code):
    assert ERRORS[error_code] in submit_reel(editor, video=create_video()).text
    assert list(media_directory.iterdir()) == []


def test_editing_the_text_keeps_the_video(editor, client, reel_id, video_url):
    submit_reel(editor, reel_id, body="").raise_for_status()
    assert client.get(video_url).content == VIDEO


def test_replaced_video_file_is_deleted(editor, reel_id, media_directory):
    new_video = encode_video(duration_seconds=3)
    submit_reel(editor, reel_id, video=new_video)
    assert [path.read_bytes() for path in media_directory.iterdir()] == [new_video]


def test_removed_video_file_is_deleted(editor, reel_id, media_directory):
    submit_reel(editor, reel_id, remove_video="on")
    assert list(media_directory.iterdir()) == []


def test_invalid_form_keeps_the_removal_checked(editor, reel_id):
    response = submit_reel(editor, reel_id, remove_video="on", title="")
    assert re.search(r'name="remove_video"\s+checked', response.text)


def test_deleting_a_viewed_reel_deletes_its_file(editor, reel_id, video_url, media_directory):
    submit_form(editor, f"/reels/{reel_id}/delete")
    assert list(media_directory.iterdir()) == []
