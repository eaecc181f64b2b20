from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, field_validator

from app.schemas import ApiModel
from app.speech.pinyin import NEUTRAL_TONE, parse_pinyin
from app.speech.pitch_curve import PITCH_CURVE_POINT_COUNT
from app.speech.scoring import Score


class SpeechScoreRequest(ApiModel):
    audio: UploadFile = Field(description="One syllable as M4A, WebM, MP3 or WAV")
    expected_pinyin: str = Field(max_length=7, description="Such as ma3, lv4, or ma5 for neutral")

    @field_validator("expected_pinyin")
    @classmethod
    def validate_pinyin(cls, text: str) -> str:
        parse_pinyin(text)
        return text


class SpeechScoreResponse(ApiModel):
    score: Score
    heard_syllable: str = Field(description="Pinyin without a tone, with v for ü")
    heard_tone: int = Field(ge=1, le=NEUTRAL_TONE, description="5 when the expected tone is 5")
    pitch_curve: list[Annotated[float, Field(ge=0, le=1)]] = Field(
        description=f"{PITCH_CURVE_POINT_COUNT} evenly spaced points, low to high, centred on 0.5"
    )
