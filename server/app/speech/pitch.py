"""Pitch tracking: autocorrelation peaks per frame, then the best path through them."""

from dataclasses import dataclass

import numpy as np

from app.speech.framing import (
    MIN_POWER,
    SAMPLE_RATE,
    FloatArray,
    compute_power_spectra,
    convert_to_decibels,
)

MIN_PITCH_HZ = 63
MAX_PITCH_HZ = 600
WINDOW_LENGTH = 768
FFT_LENGTH = 1024
CANDIDATE_COUNT = 6

# The passband keeps the first harmonics and drops rumble and fricatives.
HIGH_PASS_HZ = 90
LOW_PASS_HZ = 500

# Every multiple of the period is a peak too. A higher bonus favours the shortest period more.
CANDIDATE_OCTAVE_BONUS = 0.03
PATH_OCTAVE_BONUS = 0.1
# The cost of a one-octave step between frames. A higher cost gives a smoother track.
OCTAVE_JUMP_COST = 2.0

_FREQUENCIES = np.fft.rfftfreq(FFT_LENGTH, 1 / SAMPLE_RATE).astype(np.float32)
_HIGH_PASS_GAINS = 1 - 1 / (1 + (_FREQUENCIES / HIGH_PASS_HZ) ** 6)
_PASSBAND_GAINS = _HIGH_PASS_GAINS / (1 + (_FREQUENCIES / LOW_PASS_HZ) ** 4)
_WINDOW_CORRELATION = np.fft.irfft(np.abs(np.fft.rfft(np.hanning(WINDOW_LENGTH), FFT_LENGTH)) ** 2)
_LAGS = np.arange(SAMPLE_RATE // MAX_PITCH_HZ - 1, SAMPLE_RATE // MIN_PITCH_HZ + 2)


@dataclass(frozen=True)
class PitchCandidates:
    """Per frame: the passband level, and CANDIDATE_COUNT pitches with their periodicity (0-1)."""

    levels_db: FloatArray
    frequencies_hz: FloatArray
    periodicities: FloatArray


@dataclass(frozen=True)
class PitchTrack:
    """Per frame: the passband level, the pitch in semitones above 1 Hz, and its periodicity."""

    levels_db: FloatArray
    semitones: FloatArray
    periodicities: FloatArray


def find_pitch_candidates(samples: FloatArray) -> PitchCandidates:
    spectra = compute_power_spectra(samples, WINDOW_LENGTH, FFT_LENGTH) * _PASSBAND_GAINS
    correlations = np.fft.irfft(spectra)
    window_taper = _WINDOW_CORRELATION[_LAGS] / _WINDOW_CORRELATION[0]
    normalized = correlations[:, _LAGS] / (correlations[:, :1] + MIN_POWER**2) / window_taper

    left, centre, right = normalized[:, :-2], normalized[:, 1:-1], normalized[:, 2:]
    lags = _LAGS[1:-1]
    peak_heights = np.where((centre > left) & (centre >= right), np.clip(centre, 0, 1), 0)
    ranking = np.argsort(CANDIDATE_OCTAVE_BONUS * np.log2(lags) - peak_heights, axis=1)
    lag_indices = ranking[:, :CANDIDATE_COUNT]
    peaks = (np.arange(len(spectra))[:, None], lag_indices)

    # A parabola through a peak and its neighbours locates the period between two samples.
    curvatures = np.minimum(left[peaks] - 2 * centre[peaks] + right[peaks], -MIN_POWER)
    lag_offsets = np.clip((left[peaks] - right[peaks]) / (2 * curvatures), -0.5, 0.5)
    return PitchCandidates(
        levels_db=convert_to_decibels(spectra.sum(axis=1)),
        frequencies_hz=SAMPLE_RATE / (lags[lag_indices] + lag_offsets),
        periodicities=peak_heights[peaks],
    )


def track_pitch(candidates: PitchCandidates, frames: slice) -> PitchTrack:
    """Choose one candidate for each of `frames` with the Viterbi algorithm."""
    octaves = np.log2(candidates.frequencies_hz[frames])
    periodicities = candidates.periodicities[frames]
    levels_db = candidates.levels_db[frames]
    # Quiet frames count less, so that reverberation cannot pull the vowel to another octave.
    frame_weights = 10 ** ((levels_db - levels_db.max()) / 40)
    rewards = (periodicities + PATH_OCTAVE_BONUS * octaves) * frame_weights[:, None]
    jump_costs = OCTAVE_JUMP_COST * np.abs(octaves[1:, :, None] - octaves[:-1, None, :])

    path_scores = rewards[0]
    backpointers = []
    for frame_rewards, frame_jump_costs in zip(rewards[1:], jump_costs, strict=True):
        transition_scores = path_scores - frame_jump_costs
        backpointers.append(transition_scores.argmax(axis=1))
        path_scores = transition_scores.max(axis=1) + frame_rewards

    reversed_path = [path_scores.argmax()]
    for previous_indices in reversed(backpointers):
        reversed_path.append(previous_indices[reversed_path[-1]])
    path = (np.arange(len(octaves)), np.array(reversed_path[::-1]))
    return PitchTrack(
        levels_db=levels_db,
        semitones=12 * octaves[path],
        periodicities=periodicities[path],
    )
