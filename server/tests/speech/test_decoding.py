from contextlib import suppress

import numpy as np
import pytest

from app.speech.decoding import ClipTooLongError, UndecodableClipError, decode_clip
from app.speech.framing import SAMPLE_RATE
from tests.speech.signals import CLIPS_DIRECTORY, encode_wav, generate_silence, read_clip


def test_resamples_to_the_analysis_rate():
    assert len(decode_clip(encode_wav(np.zeros(48_000), sample_rate=48_000))) == SAMPLE_RATE


def test_accepts_recorder_overshoot():
    assert len(decode_clip(encode_wav(generate_silence(3.8)))) == 3.8 * SAMPLE_RATE


def test_rejects_a_small_file_with_a_long_duration():
    with pytest.raises(ClipTooLongError):
        decode_clip(encode_wav(np.zeros(10_000), sample_rate=1))


def test_rejects_a_sample_rate_above_the_limit():
    with pytest.raises(UndecodableClipError, match="got 1000003"):
        decode_clip(encode_wav(np.zeros(10_000), sample_rate=1_000_003))


@pytest.mark.parametrize(
    "clip",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"plain text" * 100, id="text"),
        pytest.param(encode_wav(np.zeros(0)), id="header only"),
        pytest.param(read_clip("ma1.m4a")[:1000], id="truncated"),
        pytest.param(read_clip("ma1.ogg"), id="unlisted container"),
        pytest.param(read_clip("ma1-ac3.mp4"), id="unlisted codec"),
        pytest.param(read_clip("video-only.webm"), id="no audio stream"),
    ],
)
def test_rejects_an_undecodable_clip(clip):
    with pytest.raises(UndecodableClipError):
        decode_clip(clip)


def test_does_not_open_a_file_named_by_a_playlist(monkeypatch):
    monkeypatch.chdir(CLIPS_DIRECTORY)
    with pytest.raises(UndecodableClipError):
        decode_clip(b"ffconcat version 1.0\nfile ma1.wav\n")


@pytest.mark.parametrize("file_name", ["ma1.m4a", "ma1.webm", "ma1.mp3", "ma1.wav"])
def test_corrupted_clip_raises_only_the_declared_errors(file_name):
    generator = np.random.default_rng(0)
    for _ in range(30):
        clip = np.frombuffer(read_clip(file_name), np.uint8).copy()
        # The containers keep their headers at the start or the end.
        clip[generator.integers(-800, 400, size=10)] = generator.integers(256, size=10)
        with suppress(UndecodableClipError, ClipTooLongError):
            assert np.abs(decode_clip(clip.tobytes())).max() <= 1
