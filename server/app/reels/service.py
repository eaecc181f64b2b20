from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, func

from app.clock import get_current_time
from app.errors import ApiError
from app.reels.allowance import ReelLimitError, get_allowance
from app.reels.models import Reel, ReelLike, ReelView
from app.reels.schemas import ReelContent, ReelLikeState
from app.reels.video_urls import create_video_url
from app.settings import Settings
from app.users.models import User
from app.users.service import lock_user


class ReelNotFoundError(ApiError):
    def __init__(self, reel_id: UUID) -> None:
        super().__init__(404, "reel_not_found", f"reel {reel_id} is unavailable")


def get_published_reel(session: Session, reel_id: UUID, *, for_update: bool = False) -> Reel:
    reel = session.get(Reel, reel_id, with_for_update=for_update)
    if reel is None or reel.get_status() != "published":
        raise ReelNotFoundError(reel_id)
    return reel


def build_content(settings: Settings, reel: Reel, user_id: UUID) -> ReelContent:
    video_url = create_video_url(settings, reel, user_id) if reel.video_name else None
    return ReelContent(body=reel.body, video_url=video_url)


def record_view(session: Session, user: User, reel: Reel) -> None:
    """Count `reel` toward today's limit, or raise 403 if that would exceed it."""
    lock_user(session, user)
    allowance = get_allowance(session, user)
    if allowance.remaining_count == 0 and not allowance.is_unlocked(reel.id):
        raise ReelLimitError
    now = get_current_time()
    session.exec(
        insert(ReelView)
        .values(user_id=user.id, reel_id=reel.id, viewed_at=now, local_date=allowance.local_date)
        .on_conflict_do_update(
            index_elements=["user_id", "reel_id"],
            set_={
                "viewed_at": now,
                "local_date": func.greatest(ReelView.local_date, allowance.local_date),
            },
        )
    )
    session.commit()


def set_like(session: Session, user: User, reel_id: UUID, is_liked: bool) -> ReelLikeState:
    reel = get_published_reel(session, reel_id, for_update=True)
    like = session.get(ReelLike, {"user_id": user.id, "reel_id": reel_id})
    if is_liked and not like:
        session.add(ReelLike(user_id=user.id, reel_id=reel_id))
        reel.likes += 1
    elif like and not is_liked:
        session.delete(like)
        reel.likes -= 1
    session.commit()
    return ReelLikeState(likes=reel.likes, is_liked=is_liked)
