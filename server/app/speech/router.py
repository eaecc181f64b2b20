from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, File

from app.auth.dependencies import CurrentUser
from app.concurrency import ConcurrencyLimit
from app.dependencies import SessionDep
from app.errors import ApiError
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.speech.decoding import ClipTooLongError, UndecodableClipError
from app.speech.pinyin import parse_pinyin
from app.speech.schemas import SpeechScoreRequest, SpeechScoreResponse
from app.speech.segmentation import NoSpeechError
from app.speech.service import score_clip

# Fits the longest clip as 16-bit stereo WAV at 48 kHz. Starlette would spool a larger one to disk.
MAX_SPEECH_BODY_BYTES = 1024 * 1024
SPEECH_SCORE_LIMIT = RateLimit("speech_score", 150, timedelta(minutes=10))

router = APIRouter(tags=["speech"])


@router.post(
    "/speech/score",
    max_body_size=MAX_SPEECH_BODY_BYTES,
    dependencies=[Depends(ConcurrencyLimit("speech_score", 2))],
)
def score_speech(
    body: Annotated[SpeechScoreRequest, File()], user: CurrentUser, session: SessionDep
) -> SpeechScoreResponse:
    enforce_rate_limit(session, SPEECH_SCORE_LIMIT, user.id)
    try:
        return score_clip(body.audio.file.read(), parse_pinyin(body.expected_pinyin))
    except UndecodableClipError as error:
        raise ApiError(415, "audio_undecodable", str(error)) from error
    except ClipTooLongError as error:
        raise ApiError(422, "audio_too_long", str(error)) from error
    except NoSpeechError as error:
        raise ApiError(422, "no_speech", str(error)) from error
