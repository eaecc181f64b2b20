import numpy as np
import pytest

from app.speech.framing import SAMPLE_RATE
from app.speech.pinyin import parse_pinyin
from app.speech.segmentation import NoSpeechError
from app.speech.service import score_clip
from tests.speech.signals import (
    encode_wav,
    generate_glide,
    generate_noise,
    generate_silence,
    pad_with_silence,
    read_clip,
    read_samples,
)


def score_samples(samples, pinyin):
    return score_clip(encode_wav(samples), parse_pinyin(pinyin)).score


@pytest.mark.parametrize("pinyin", ["ma1", "ma2", "ma3", "ma4", "lv4"])
def test_correct_pronunciation_scores_100(pinyin):
    assert score_clip(read_clip(f"{pinyin}.m4a"), parse_pinyin(pinyin)).score == 100


@pytest.mark.parametrize("gain", [pytest.param(0.05, id="quiet"), pytest.param(8, id="clipped")])
def test_score_does_not_depend_on_the_recording_level(gain):
    assert score_samples(read_samples("ma1.m4a") * gain, "ma1") == 100


def test_scores_a_syllable_within_three_seconds_of_noise():
    samples = pad_with_silence(read_samples("ma1.m4a"), seconds=1.1)
    noise = generate_noise(len(samples), level=np.abs(samples).max() / 40)
    assert score_samples(samples + noise, "ma1") == 100


def test_pitch_curve_of_a_fourth_tone_falls():
    curve = score_clip(read_clip("ma4.m4a"), parse_pinyin("ma4")).pitch_curve
    assert curve[0] - curve[-1] > 0.3


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(generate_silence(2), id="silence"),
        pytest.param(np.ones(1), id="one sample"),
        pytest.param(generate_noise(2 * SAMPLE_RATE, level=0.2), id="steady noise"),
        pytest.param(pad_with_silence(generate_noise(6000, level=0.2)), id="noise burst"),
        pytest.param(np.tile(generate_glide(100, 100), 5), id="steady hum"),
        pytest.param(pad_with_silence(generate_glide(440, 440, harmonic_count=1)), id="beep"),
    ],
)
def test_non_speech_is_not_scored(samples):
    with pytest.raises(NoSpeechError):
        score_samples(samples, "ma1")
