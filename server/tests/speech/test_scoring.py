import numpy as np
import pytest

from app.speech.pinyin import SYLLABLES, parse_pinyin
from app.speech.recognition import Recognition
from app.speech.scoring import Margins, ScoredTranscription, score_recognition

MARGINS = Margins(syllable=2, tone=1)
SYLLABLE_DISTANCES = {"ma": 0, "na": 2, "la": 2.1}
RECOGNITION = Recognition(
    syllable_distances=np.array([SYLLABLE_DISTANCES.get(syllable, 9) for syllable in SYLLABLES]),
    tone_distances=np.array([5, 1, 0, 1.1]),
)


@pytest.mark.parametrize(
    ("expected_pinyin", "expected_score", "expected_transcription"),
    [
        pytest.param("ma3", 100, "ma3", id="best syllable and tone"),
        pytest.param("na3", 100, "na3", id="syllable at the margin"),
        pytest.param("ma2", 100, "ma2", id="tone at the margin"),
        pytest.param("ma4", 50, "ma3", id="tone past the margin"),
        pytest.param("la3", 0, "ma3", id="syllable past the margin"),
        pytest.param("ma5", 100, "ma5", id="neutral tone with the right syllable"),
        pytest.param("la5", 0, "ma5", id="neutral tone with a wrong syllable"),
    ],
)
def test_scores_a_recognition(expected_pinyin, expected_score, expected_transcription):
    transcription = score_recognition(RECOGNITION, parse_pinyin(expected_pinyin), MARGINS)
    assert transcription == ScoredTranscription(
        expected_score, parse_pinyin(expected_transcription)
    )
