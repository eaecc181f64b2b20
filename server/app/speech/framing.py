"""The 10 ms frame grid that every analysis of a clip shares."""

from typing import Any

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

FloatArray = NDArray[np.floating[Any]]

SAMPLE_RATE = 16_000
FRAMES_PER_SECOND = 100
HOP_LENGTH = SAMPLE_RATE // FRAMES_PER_SECOND
MIN_POWER = 1e-12


def compute_power_spectra(samples: FloatArray, window_length: int, fft_length: int) -> FloatArray:
    """Return one Hann-windowed spectrum per frame; frame i is centred on sample i * HOP_LENGTH."""
    window = np.hanning(window_length).astype(np.float32)
    padded_samples = np.pad(samples, window_length // 2)
    frames = sliding_window_view(padded_samples, window_length)[::HOP_LENGTH]
    centred_frames = frames - frames.mean(axis=1, keepdims=True)
    spectra: FloatArray = np.abs(np.fft.rfft(centred_frames * (window / window.sum()), fft_length))
    return spectra**2


def convert_to_decibels(power: FloatArray) -> FloatArray:
    decibels: FloatArray = 10 * np.log10(np.maximum(power, MIN_POWER))
    return decibels


def resample_curve(values: FloatArray, point_count: int) -> FloatArray:
    """Interpolate `values` linearly at `point_count` evenly spaced positions."""
    positions = np.linspace(0, len(values) - 1, point_count)
    return np.interp(positions, np.arange(len(values)), values)
