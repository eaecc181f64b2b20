from datetime import timedelta

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import SessionDep
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.sync.schemas import SyncRequest, SyncResponse
from app.sync.service import exchange_changes

MAX_SYNC_BODY_BYTES = 8 * 1024 * 1024
SYNC_LIMIT = RateLimit("sync", 3000, timedelta(minutes=10))

router = APIRouter(tags=["sync"])


@router.post("/sync", max_body_size=MAX_SYNC_BODY_BYTES)
def sync_changes(body: SyncRequest, user: CurrentUser, session: SessionDep) -> SyncResponse:
    enforce_rate_limit(session, SYNC_LIMIT, user.id)
    return exchange_changes(session, user, body)
