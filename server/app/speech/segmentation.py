"""Locates the voiced part of the loudest syllable in a clip."""

import numpy as np
from numpy.typing import NDArray

from app.speech.pitch import PitchCandidates

# A clip needs all of these to count as speech. Lower values are more lenient.
MIN_PEAK_LEVEL_DB = -66
MIN_PEAK_TO_NOISE_DB = 8
MIN_VOICED_PERIODICITY = 0.5
MIN_VOICED_FRAME_COUNT = 6

NOISE_FLOOR_PERCENTILE = 10
# A frame belongs to the syllable when it is NOISE_MARGIN_DB above the noise floor. That threshold
# stays within these distances of the peak, since a clip may have no noise or no pause at all.
NOISE_MARGIN_DB = 7
MIN_SYLLABLE_RANGE_DB = 6
MAX_SYLLABLE_RANGE_DB = 32
# A third tone can break into creak or a glottal stop for this many frames.
MAX_GAP_FRAME_COUNT = 20


class NoSpeechError(Exception):
    """The clip holds silence or noise."""


def find_voiced_segment(candidates: PitchCandidates) -> slice:
    """Return the frames from the onset of voicing to the end of the syllable."""
    levels_db = candidates.levels_db
    is_periodic = candidates.periodicities.max(axis=1) >= MIN_VOICED_PERIODICITY
    voiced_runs = [
        run
        for run in _find_runs(is_periodic, max_gap_length=0)
        if run.stop - run.start >= MIN_VOICED_FRAME_COUNT
    ]
    if not voiced_runs:
        raise NoSpeechError(f"clip has no {MIN_VOICED_FRAME_COUNT} consecutive voiced frames")

    loudest_run = max(voiced_runs, key=lambda run: float(np.sum(10 ** (levels_db[run] / 10))))
    peak_index = loudest_run.start + int(levels_db[loudest_run].argmax())
    peak_db = levels_db[peak_index]
    min_peak_db = max(MIN_PEAK_LEVEL_DB, levels_db.min() + MIN_PEAK_TO_NOISE_DB)
    if peak_db < min_peak_db:
        raise NoSpeechError(f"peak must be at least {min_peak_db:.0f} dB; got {peak_db:.0f}")

    noise_floor_db = np.percentile(levels_db, NOISE_FLOOR_PERCENTILE)
    noise_threshold_db = min(noise_floor_db + NOISE_MARGIN_DB, peak_db - MIN_SYLLABLE_RANGE_DB)
    is_above_noise = levels_db >= noise_threshold_db
    is_above_noise[loudest_run] |= levels_db[loudest_run] >= noise_floor_db + NOISE_MARGIN_DB / 2
    is_active = is_above_noise & (levels_db >= peak_db - MAX_SYLLABLE_RANGE_DB)

    voiced_span = _find_run_at(is_active & is_periodic, peak_index, MAX_GAP_FRAME_COUNT)
    # A falling tone can end in creak, which is audible but not periodic.
    last_active_run = _find_run_at(is_active, voiced_span.stop - 1, max_gap_length=0)
    if last_active_run.stop - voiced_span.start < MIN_VOICED_FRAME_COUNT:
        raise NoSpeechError(f"voiced segment is shorter than {MIN_VOICED_FRAME_COUNT} frames")
    return slice(voiced_span.start, last_active_run.stop)


def _find_run_at(mask: NDArray[np.bool_], index: int, max_gap_length: int) -> slice:
    return next(run for run in _find_runs(mask, max_gap_length) if run.start <= index < run.stop)


def _find_runs(mask: NDArray[np.bool_], max_gap_length: int) -> list[slice]:
    """Return the runs of True in `mask`, joined across up to `max_gap_length` False values."""
    indices = np.flatnonzero(mask)
    groups = np.split(indices, np.flatnonzero(np.diff(indices) > max_gap_length + 1) + 1)
    return [slice(int(group[0]), int(group[-1]) + 1) for group in groups if len(group)]
