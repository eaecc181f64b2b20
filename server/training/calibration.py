"""Chooses the most lenient margins that keep false acceptances within their limits."""

from bisect import bisect_right
from collections.abc import Callable, Sequence
from statistics import fmean

from app.speech.scoring import Margins
from training.metrics import calculate_wrong_syllable_rate, calculate_wrong_tone_rate
from training.trials import Trial

# The product allows 2% and 5%. The difference is headroom for voices outside the trials.
MAX_WRONG_SYLLABLE_RATE = 0.014
MAX_WRONG_TONE_RATE = 0.04
CANDIDATE_MARGINS = [step / 10 for step in range(100)]


def calibrate_margins(trials: Sequence[Trial]) -> Margins:
    def measure_syllable_margin(margin: float) -> float:
        margins = Margins(syllable=margin, tone=0)
        return fmean(calculate_wrong_syllable_rate(trial, margins) for trial in trials)

    syllable_margin = _find_max_margin(measure_syllable_margin, MAX_WRONG_SYLLABLE_RATE)

    def measure_tone_margin(margin: float) -> float:
        margins = Margins(syllable=syllable_margin, tone=margin)
        return fmean(calculate_wrong_tone_rate(trial, margins) for trial in trials)

    tone_margin = _find_max_margin(measure_tone_margin, MAX_WRONG_TONE_RATE)
    return Margins(syllable=syllable_margin, tone=tone_margin)


def _find_max_margin(measure_rate: Callable[[float], float], max_rate: float) -> float:
    allowed_count = bisect_right(CANDIDATE_MARGINS, max_rate, key=measure_rate)
    return CANDIDATE_MARGINS[max(allowed_count - 1, 0)]
