import numpy as np

from app.speech.features import build_contour
from app.speech.pitch import PitchTrack


def test_keeps_a_one_octave_fall_across_weakly_periodic_frames():
    periodicities = np.repeat([0.9, 0.4, 0.9], [12, 12, 6])
    track = PitchTrack(np.zeros(30), np.linspace(100, 70, 30), periodicities)
    pitch_channel = build_contour(track)[0]
    assert (np.diff(pitch_channel) <= 0).all()


def test_removes_an_octave_jump_between_adjacent_frames():
    track = PitchTrack(np.zeros(30), np.repeat([90.0, 78.0], 15), np.ones(30))
    pitch_channel = build_contour(track)[0]
    assert (pitch_channel == 0).all()
