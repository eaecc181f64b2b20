import numpy as np
import pytest

from app.speech.pitch_curve import PITCH_CURVE_POINT_COUNT, build_pitch_curve


@pytest.mark.parametrize(
    ("rise_semitones", "expected_ends"), [(0, (0.5, 0.5)), (5, (0.25, 0.75)), (-18, (1, 0))]
)
def test_height_follows_the_pitch_range_up_to_the_bounds(rise_semitones, expected_ends):
    curve = build_pitch_curve(np.linspace(0, rise_semitones, 40))
    assert (curve[0], curve[-1]) == expected_ends


def test_removes_a_single_frame_outlier():
    semitones = np.zeros(PITCH_CURVE_POINT_COUNT)
    semitones[7] = 8
    assert build_pitch_curve(semitones) == [0.5] * PITCH_CURVE_POINT_COUNT
