from datetime import timedelta

from fastapi import APIRouter, Depends, Response
from pydantic_core import to_json

from app.auth.dependencies import CurrentUser
from app.concurrency import ConcurrencyLimit
from app.database import set_lock_timeout
from app.dependencies import SessionDep
from app.rate_limits.service import RateLimit, count_request
from app.sync.schemas import SyncRequest, SyncResponse
from app.sync.service import exchange_changes

MAX_SYNC_BODY_BYTES = 8 * 1024 * 1024
SYNC_LIMIT = RateLimit("sync", 3000, timedelta(minutes=10))
# More threads would only contend for the GIL, each while it holds database locks.
SYNC_CONCURRENCY_LIMIT = ConcurrencyLimit("sync", 3)

router = APIRouter(tags=["sync"])


@router.post(
    "/sync",
    response_model=SyncResponse,
    max_body_size=MAX_SYNC_BODY_BYTES,
    dependencies=[Depends(SYNC_CONCURRENCY_LIMIT, scope="function")],
)
def sync_changes(
    body: SyncRequest, user: CurrentUser, session: SessionDep, response: Response
) -> Response:
    # Retries for one locked account must not fill SYNC_CONCURRENCY_LIMIT.
    set_lock_timeout(session)
    count_request(session, SYNC_LIMIT, user.id)
    # Returning a Response skips the validation of each pulled record.
    content = to_json(exchange_changes(session, user, body), by_alias=True)
    return Response(content, headers=response.headers, media_type="application/json")
