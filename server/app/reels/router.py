from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from app.auth.dependencies import CurrentUser
from app.dependencies import SessionDep, SettingsDep
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.reels.allowance import ReelLimitError, get_allowance
from app.reels.feed import get_feed_page
from app.reels.schemas import ReelLikeState, ReelLikeUpdate, ReelPage, ReelQuery, ReelViewResult
from app.reels.service import build_content, get_published_reel, record_view, set_like
from app.reels.video_files import create_video_response
from app.reels.video_urls import decode_video_token
from app.users.models import User

REEL_WRITE_LIMIT = RateLimit("reel_write", 1000, timedelta(minutes=10))

router = APIRouter(prefix="/reels", tags=["reels"])


@router.get("")
def list_reels(
    query: Annotated[ReelQuery, Query()],
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
) -> ReelPage:
    return get_feed_page(session, settings, user, query)


@router.post("/{reel_id}/view")
def view_reel(
    reel_id: UUID, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> ReelViewResult:
    """Record a view and return the content. Repeating it on the same local date is free."""
    enforce_rate_limit(session, REEL_WRITE_LIMIT, user.id)
    reel = get_published_reel(session, reel_id)
    record_view(session, user, reel)
    return ReelViewResult(
        content=build_content(settings, reel, user.id),
        remaining_count=get_allowance(session, user).remaining_count,
    )


@router.put("/{reel_id}/like")
def set_reel_like(
    reel_id: UUID, body: ReelLikeUpdate, user: CurrentUser, session: SessionDep
) -> ReelLikeState:
    enforce_rate_limit(session, REEL_WRITE_LIMIT, user.id)
    return set_like(session, user, reel_id, body.is_liked)


@router.get("/{reel_id}/video", response_class=FileResponse)
def get_reel_video(
    reel_id: UUID, token: str, session: SessionDep, settings: SettingsDep
) -> FileResponse:
    """Serve the `videoUrl` of a reel's content, with range requests."""
    reel = get_published_reel(session, reel_id)
    user = session.get(User, decode_video_token(settings, reel, token))
    if user is None or not get_allowance(session, user).is_unlocked(reel.id):
        raise ReelLimitError
    return create_video_response(settings.media_directory, reel.video_name)
