import numpy as np
import pytest

from app.speech.pinyin import SYLLABLES, parse_pinyin
from app.speech.recognition import Recognition
from app.speech.scoring import ScoredTranscription, Thresholds, score_recognition

THRESHOLDS = Thresholds(syllable=-2, tone=-1.2)
SYLLABLE_LOG_PROBABILITIES = {"ma": -0.4, "na": -2, "la": -2.1}
RECOGNITION = Recognition(
    syllable_log_probabilities=np.array(
        [SYLLABLE_LOG_PROBABILITIES.get(syllable, -9) for syllable in SYLLABLES]
    ),
    tone_log_probabilities=np.array([-5, -1.2, -0.9, -1.3]),
)


@pytest.mark.parametrize(
    ("expected_pinyin", "expected_score", "expected_transcription"),
    [
        pytest.param("ma3", 100, "ma3", id="best syllable and tone"),
        pytest.param("na3", 100, "na3", id="syllable at the threshold"),
        pytest.param("ma2", 100, "ma2", id="tone at the threshold"),
        pytest.param("ma4", 50, "ma3", id="tone below the threshold"),
        pytest.param("la3", 0, "ma3", id="syllable below the threshold"),
        pytest.param("ma5", 100, "ma5", id="neutral tone with the right syllable"),
        pytest.param("la5", 0, "ma5", id="neutral tone with a wrong syllable"),
    ],
)
def test_scores_a_recognition(expected_pinyin, expected_score, expected_transcription):
    transcription = score_recognition(RECOGNITION, parse_pinyin(expected_pinyin), THRESHOLDS)
    assert transcription == ScoredTranscription(
        expected_score, parse_pinyin(expected_transcription)
    )


def test_most_probable_pinyin_scores_100_below_the_thresholds():
    thresholds = Thresholds(syllable=0, tone=0)
    assert score_recognition(RECOGNITION, parse_pinyin("ma3"), thresholds).score == 100
