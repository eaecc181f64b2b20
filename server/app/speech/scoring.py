"""Turns a recognition into a score of 100, 50 or 0."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from app.speech.pinyin import FULL_TONES, NEUTRAL_TONE, SYLLABLES, Pinyin
from app.speech.recognition import Recognition

THRESHOLDS_FILE_NAME = "thresholds.json"

Score = Literal[0, 50, 100]


class Thresholds(BaseModel):
    """The minimum log-probability of the expected class. Lower values are more lenient."""

    syllable: float
    tone: float


@dataclass(frozen=True)
class ScoredTranscription:
    score: Score
    heard: Pinyin


def load_thresholds(weights_directory: Path) -> Thresholds:
    return Thresholds.model_validate_json((weights_directory / THRESHOLDS_FILE_NAME).read_bytes())


def score_recognition(
    recognition: Recognition, expected: Pinyin, thresholds: Thresholds
) -> ScoredTranscription:
    heard = Pinyin(
        _transcribe_syllable(recognition, expected.syllable, thresholds.syllable),
        _transcribe_tone(recognition, expected.tone, thresholds.tone),
    )
    if heard.syllable != expected.syllable:
        return ScoredTranscription(0, heard)
    return ScoredTranscription(100 if heard.tone == expected.tone else 50, heard)


def _transcribe_syllable(recognition: Recognition, expected_syllable: str, threshold: float) -> str:
    log_probabilities = recognition.syllable_log_probabilities
    if log_probabilities[SYLLABLES.index(expected_syllable)] >= threshold:
        return expected_syllable
    return SYLLABLES[log_probabilities.argmax()]


def _transcribe_tone(recognition: Recognition, expected_tone: int, threshold: float) -> int:
    # The neutral tone has no contour of its own, so every contour matches it.
    if expected_tone == NEUTRAL_TONE:
        return expected_tone
    log_probabilities = recognition.tone_log_probabilities
    if log_probabilities[FULL_TONES.index(expected_tone)] >= threshold:
        return expected_tone
    return FULL_TONES[log_probabilities.argmax()]
