"""Turns a recognition into a score of 100, 50 or 0."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from app.speech.framing import FloatArray
from app.speech.pinyin import FULL_TONES, NEUTRAL_TONE, SYLLABLES, Pinyin
from app.speech.recognition import Recognition

MARGINS_FILE_NAME = "margins.json"

Score = Literal[0, 50, 100]


class Margins(BaseModel):
    """How far the expected class may trail the best one. Higher values are more lenient."""

    syllable: float
    tone: float


@dataclass(frozen=True)
class ScoredTranscription:
    score: Score
    heard: Pinyin


def load_margins(weights_directory: Path) -> Margins:
    return Margins.model_validate_json((weights_directory / MARGINS_FILE_NAME).read_bytes())


def score_recognition(
    recognition: Recognition, expected: Pinyin, margins: Margins
) -> ScoredTranscription:
    heard = Pinyin(
        _transcribe_syllable(recognition.syllable_distances, expected.syllable, margins.syllable),
        _transcribe_tone(recognition.tone_distances, expected.tone, margins.tone),
    )
    if heard.syllable != expected.syllable:
        return ScoredTranscription(0, heard)
    return ScoredTranscription(100 if heard.tone == expected.tone else 50, heard)


def _transcribe_syllable(distances: FloatArray, expected_syllable: str, margin: float) -> str:
    if distances[SYLLABLES.index(expected_syllable)] <= margin:
        return expected_syllable
    return SYLLABLES[distances.argmin()]


def _transcribe_tone(distances: FloatArray, expected_tone: int, margin: float) -> int:
    # The neutral tone has no contour of its own, so every contour matches it.
    if expected_tone == NEUTRAL_TONE or distances[FULL_TONES.index(expected_tone)] <= margin:
        return expected_tone
    return FULL_TONES[distances.argmin()]
