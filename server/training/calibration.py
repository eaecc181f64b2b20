"""Chooses the most lenient thresholds that keep false acceptances within their limits."""

from bisect import bisect_right
from collections.abc import Callable, Sequence
from statistics import fmean

from app.speech.scoring import Thresholds
from training.metrics import calculate_wrong_syllable_rate, calculate_wrong_tone_rate
from training.trials import Trial

# The product allows 2% and 5%. The difference is headroom for voices outside the trials.
MAX_WRONG_SYLLABLE_RATE = 0.014
MAX_WRONG_TONE_RATE = 0.04
CANDIDATE_THRESHOLDS = [-step / 20 for step in range(128)]


def calibrate_thresholds(trials: Sequence[Trial]) -> Thresholds:
    def measure_syllable_threshold(threshold: float) -> float:
        thresholds = Thresholds(syllable=threshold, tone=0)
        return fmean(calculate_wrong_syllable_rate(trial, thresholds) for trial in trials)

    syllable_threshold = _find_min_threshold(measure_syllable_threshold, MAX_WRONG_SYLLABLE_RATE)

    def measure_tone_threshold(threshold: float) -> float:
        thresholds = Thresholds(syllable=syllable_threshold, tone=threshold)
        return fmean(calculate_wrong_tone_rate(trial, thresholds) for trial in trials)

    tone_threshold = _find_min_threshold(measure_tone_threshold, MAX_WRONG_TONE_RATE)
    return Thresholds(syllable=syllable_threshold, tone=tone_threshold)


def _find_min_threshold(measure_rate: Callable[[float], float], max_rate: float) -> float:
    allowed_count = bisect_right(CANDIDATE_THRESHOLDS, max_rate, key=measure_rate)
    return CANDIDATE_THRESHOLDS[max(allowed_count - 1, 0)]
