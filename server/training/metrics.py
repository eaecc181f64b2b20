"""Acceptance rates of a set of trials."""

from collections.abc import Sequence
from functools import cache
from statistics import fmean

import numpy as np

from app.speech.pinyin import FULL_TONES, SYLLABLES, Pinyin
from app.speech.scoring import Thresholds, score_recognition
from training.phonology import split_syllable
from training.trials import Trial

# Pairs of initials or finals that learners tend to confuse.
CLOSE_CONTRASTS = (
    "b-p d-t g-k j-q z-c zh-ch z-zh c-ch s-sh l-r u-v an-ang en-eng in-ing ian-iang uan-uang"
)

Measurement = dict[str, float]


def measure_trial(trial: Trial, thresholds: Thresholds) -> Measurement:
    """Return the trial's value for each metric that applies to it."""
    is_accepted = _is_full_score(trial, trial.spoken, thresholds)
    measurement = {
        "Correct clip scores 100": is_accepted,
        f"Correct clip scores 100, tone {trial.spoken.tone}": is_accepted,
        "Correct clip scores above 0": _calculate_acceptance_rate(
            trial, [SYLLABLES.index(trial.spoken.syllable)], thresholds
        ),
        "Correct clip taken for noise": trial.recognition is None,
        "Wrong tone scores 100": calculate_wrong_tone_rate(trial, thresholds),
        "Wrong syllable scores above 0": calculate_wrong_syllable_rate(trial, thresholds),
    }
    if close_indices := _list_close_syllable_indices(trial.spoken.syllable):
        close_rate = _calculate_acceptance_rate(trial, close_indices, thresholds)
        measurement["Wrong syllable scores above 0, close pairs"] = close_rate
    return measurement


def calculate_wrong_tone_rate(trial: Trial, thresholds: Thresholds) -> float:
    return fmean(
        _is_full_score(trial, Pinyin(trial.spoken.syllable, tone), thresholds)
        for tone in FULL_TONES
        if tone != trial.spoken.tone
    )


def calculate_wrong_syllable_rate(trial: Trial, thresholds: Thresholds) -> float:
    other_indices = _list_other_syllable_indices(trial.spoken.syllable)
    return _calculate_acceptance_rate(trial, other_indices, thresholds)


def _is_full_score(trial: Trial, expected: Pinyin, thresholds: Thresholds) -> bool:
    if trial.recognition is None:
        return False
    return score_recognition(trial.recognition, expected, thresholds).score == 100


def _calculate_acceptance_rate(
    trial: Trial, syllable_indices: Sequence[int], thresholds: Thresholds
) -> float:
    if trial.recognition is None:
        return 0
    log_probabilities = trial.recognition.syllable_log_probabilities
    # The most probable syllable is accepted even below the threshold.
    threshold = min(thresholds.syllable, log_probabilities.max())
    return float(np.mean(log_probabilities[syllable_indices] >= threshold))


@cache
def _list_other_syllable_indices(syllable: str) -> list[int]:
    return [index for index, other in enumerate(SYLLABLES) if other != syllable]


@cache
def _list_close_syllable_indices(syllable: str) -> list[int]:
    contrasts = [set(contrast.split("-")) for contrast in CLOSE_CONTRASTS.split()]
    parts = set(split_syllable(syllable))
    return [
        index
        for index, other in enumerate(SYLLABLES)
        if parts.symmetric_difference(split_syllable(other)) in contrasts
    ]
