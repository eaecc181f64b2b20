from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends

from app.ai.schemas import AiStatus, ExplanationRequest, ExplanationResponse
from app.ai.service import get_source, read_explanation, start_generation
from app.auth.dependencies import CurrentUser
from app.dependencies import ServicesDep, SessionDep
from app.errors import ApiError
from app.rate_limits.service import RateLimit, decrement_request_count, enforce_rate_limit
from app.schemas import CardId
from app.users.models import User

# A cached explanation and a job that could not be enqueued are not counted.
GENERATION_LIMIT = RateLimit("explanation_generation", 60, timedelta(hours=1))

router = APIRouter(prefix="/ai", tags=["ai"])


async def authorize_explanations(user: CurrentUser, services: ServicesDep) -> User:
    if services.language_model is None:
        raise ApiError(404, "ai_unavailable", "no language model is configured")
    if not user.has_premium():
        raise ApiError(403, "premium_required", "explanations require a premium account")
    return user


AuthorizedUser = Annotated[User, Depends(authorize_explanations)]


@router.get("/status")
async def get_ai_status(_user: CurrentUser, services: ServicesDep) -> AiStatus:
    return AiStatus(is_available=services.language_model is not None)


@router.post("/explain")
def request_explanation(
    body: ExplanationRequest, user: AuthorizedUser, session: SessionDep, services: ServicesDep
) -> ExplanationResponse:
    """Return the cached explanation, or start its job and return `pending`."""
    source = get_source(session, user.id, body.card_id)
    response = read_explanation(session, source)
    if response.status != "failed":
        return response
    enforce_rate_limit(session, GENERATION_LIMIT, user.id)
    try:
        start_generation(session, services.job_queue, source)
    except ApiError:
        decrement_request_count(session, GENERATION_LIMIT, user.id)
        raise
    return ExplanationResponse(status="pending")


@router.get("/explanations/{card_id}")
def get_explanation(
    card_id: CardId, user: AuthorizedUser, session: SessionDep
) -> ExplanationResponse:
    """Return the state of a requested explanation. Starts no job."""
    return read_explanation(session, get_source(session, user.id, card_id))
