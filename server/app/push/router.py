from datetime import timedelta

from fastapi import APIRouter

from app.auth.dependencies import Authentication
from app.dependencies import SessionDep
from app.push.schemas import PushTokenUpdate
from app.push.service import replace_push_token
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.schemas import EmptyResponse
from app.users.service import lock_user

PUSH_TOKEN_LIMIT = RateLimit("push_token", 120, timedelta(hours=1))

router = APIRouter(tags=["account"])


@router.put("/account/push-token")
def save_push_token(
    body: PushTokenUpdate, authentication: Authentication, session: SessionDep
) -> EmptyResponse:
    user, auth_session = authentication
    enforce_rate_limit(session, PUSH_TOKEN_LIMIT, user.id)
    # Raises account_deleted, which clears the phone, if a deletion overtakes this request.
    lock_user(session, user)
    replace_push_token(session, auth_session, body)
    return EmptyResponse()
