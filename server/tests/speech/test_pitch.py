import numpy as np
import pytest

from app.speech.pitch import find_pitch_candidates, track_pitch
from tests.speech.signals import generate_glide

INNER_FRAMES = slice(5, 35)


@pytest.mark.parametrize("pitch_hz", [75, 120, 220, 400, 550])
def test_tracks_a_steady_pitch(pitch_hz):
    track = track_pitch(find_pitch_candidates(generate_glide(pitch_hz, pitch_hz)), INNER_FRAMES)
    assert track.semitones == pytest.approx(12 * np.log2(pitch_hz), abs=0.2)


def test_tracks_a_pitch_whose_fundamental_is_filtered_out():
    samples = generate_glide(110, 110) - generate_glide(110, 110, harmonic_count=1)
    track = track_pitch(find_pitch_candidates(samples), INNER_FRAMES)
    assert track.semitones == pytest.approx(12 * np.log2(110), abs=0.2)
