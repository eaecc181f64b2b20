from dataclasses import replace
from unittest.mock import ANY

import pytest

from app.speech import router
from app.speech.pitch_curve import PITCH_CURVE_POINT_COUNT
from tests.network import get_error
from tests.speech.signals import encode_wav, generate_silence, read_clip

FIRST_TONE_CLIP = read_clip("ma1.m4a")


def post_clip(client, clip=FIRST_TONE_CLIP, expected_pinyin="ma1"):
    return client.post(
        "/speech/score", files={"audio": ("clip", clip)}, data={"expectedPinyin": expected_pinyin}
    )


@pytest.mark.parametrize("file_name", ["ma1.m4a", "ma1.webm", "ma1.mp3", "ma1.wav"])
def test_scores_each_listed_container(client, file_name):
    assert post_clip(client, read_clip(file_name)).json()["score"] == 100


@pytest.mark.parametrize(
    ("expected_pinyin", "expected_score"), [("ma1", 100), ("ma4", 50), ("shu1", 0)]
)
def test_reports_the_score_and_what_was_heard(client, expected_pinyin, expected_score):
    assert post_clip(client, expected_pinyin=expected_pinyin).json() == {
        "score": expected_score,
        "heardSyllable": "ma",
        "heardTone": 1,
        "pitchCurve": [ANY] * PITCH_CURVE_POINT_COUNT,
    }


def test_silence_is_not_scored(client):
    assert get_error(post_clip(client, encode_wav(generate_silence(3)))) == (422, "no_speech")


def test_rejects_a_long_clip(client):
    response = post_clip(client, encode_wav(generate_silence(4.1)))
    assert get_error(response) == (422, "audio_too_long")


def test_rejects_a_large_clip(client):
    response = post_clip(client, bytes(router.MAX_SPEECH_BODY_BYTES))
    assert get_error(response) == (413, "request_too_large")


def test_rejects_an_undecodable_clip(client):
    assert get_error(post_clip(client, b"plain text")) == (415, "audio_undecodable")


def test_rejects_an_unknown_syllable(client):
    assert get_error(post_clip(client, expected_pinyin="xyz1")) == (422, "invalid_request")


def test_requires_the_audio_field(client):
    response = client.post("/speech/score", data={"expectedPinyin": "ma1"})
    assert get_error(response) == (422, "invalid_request")


def test_limits_the_request_rate_per_user(client, create_client, monkeypatch):
    limit = replace(router.SPEECH_SCORE_LIMIT, max_request_count=1)
    monkeypatch.setattr(router, "SPEECH_SCORE_LIMIT", limit)
    clients = [client, client, create_client("other@example.com")]
    assert [post_clip(sender).status_code for sender in clients] == [200, 429, 200]
