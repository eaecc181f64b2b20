"""Scales a pitch track for drawing."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from app.speech.framing import FloatArray, resample_curve

PITCH_CURVE_POINT_COUNT = 20
# A narrower movement is not stretched to the full height, so a level tone is drawn level.
MIN_SPAN_SEMITONES = 10
MEDIAN_FILTER_LENGTH = 5


def build_pitch_curve(semitones: FloatArray) -> list[float]:
    """Return evenly spaced points from 0 (low) to 1 (high), with their range centred on 0.5."""
    padded = np.pad(semitones, MEDIAN_FILTER_LENGTH // 2, mode="edge")
    smoothed = np.median(sliding_window_view(padded, MEDIAN_FILTER_LENGTH), axis=1)
    points = resample_curve(smoothed, PITCH_CURVE_POINT_COUNT)
    centre = (points.max() + points.min()) / 2
    span = max(points.max() - points.min(), MIN_SPAN_SEMITONES)
    return [round(float(0.5 + (point - centre) / span), 3) for point in points]
