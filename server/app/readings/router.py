from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUser
from app.dependencies import SessionDep
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.readings.schemas import ReadingResponse
from app.readings.service import find_ipa, find_pinyin
from app.words.schemas import HeadwordFields

READING_LIMIT = RateLimit("reading", 1000, timedelta(hours=1))

router = APIRouter(prefix="/readings", tags=["readings"])


@router.get("")
def get_reading(
    query: Annotated[HeadwordFields, Query()], user: CurrentUser, session: SessionDep
) -> ReadingResponse:
    """Return the pinyin or IPA of `headword`; `reading` is null for an unknown word."""
    enforce_rate_limit(session, READING_LIMIT, user.id)
    find_reading = find_pinyin if query.lang == "zh" else find_ipa
    return ReadingResponse(reading=find_reading(query.headword))
