import numpy as np
import pytest

from app.speech.pitch import find_pitch_candidates
from app.speech.segmentation import find_voiced_segment
from tests.speech.signals import generate_glide, generate_noise, generate_silence, pad_with_silence

VOWEL = generate_glide(200, 200)


def find_frame_range(*parts):
    segment = find_voiced_segment(find_pitch_candidates(pad_with_silence(np.concatenate(parts))))
    return segment.start, segment.stop


def test_excludes_the_pauses():
    assert find_frame_range(VOWEL) == pytest.approx((50, 90), abs=3)


def test_spans_a_glottal_stop():
    assert find_frame_range(VOWEL, generate_silence(0.1), VOWEL) == pytest.approx((50, 140), abs=3)


def test_selects_the_louder_of_two_syllables():
    frame_range = find_frame_range(VOWEL / 3, generate_silence(0.5), VOWEL)
    assert frame_range == pytest.approx((140, 180), abs=3)


def test_ignores_a_louder_click():
    frame_range = find_frame_range(generate_noise(160, level=2), generate_silence(0.29), VOWEL)
    assert frame_range == pytest.approx((80, 120), abs=3)
