from functools import cache

from app.speech.decoding import decode_clip
from app.speech.features import extract_features
from app.speech.pinyin import Pinyin
from app.speech.pitch_curve import build_pitch_curve
from app.speech.recognition import WEIGHTS_DIRECTORY, Recognizer
from app.speech.schemas import SpeechScoreResponse
from app.speech.scoring import Thresholds, load_thresholds, score_recognition


def score_clip(clip: bytes, expected: Pinyin) -> SpeechScoreResponse:
    """Score `clip`, or raise UndecodableClipError, ClipTooLongError or NoSpeechError."""
    features = extract_features(decode_clip(clip))
    recognizer, thresholds = _load_model()
    transcription = score_recognition(recognizer.classify_features(features), expected, thresholds)
    return SpeechScoreResponse(
        score=transcription.score,
        heard_syllable=transcription.heard.syllable,
        heard_tone=transcription.heard.tone,
        pitch_curve=build_pitch_curve(features.relative_semitones),
    )


@cache
def _load_model() -> tuple[Recognizer, Thresholds]:
    return Recognizer(WEIGHTS_DIRECTORY), load_thresholds(WEIGHTS_DIRECTORY)
