"""The editor's reads and writes, which include unpublished reels."""

from collections.abc import Sequence
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlmodel import Session, col, or_, select

from app.clock import get_current_time
from app.reels.models import Reel, ReelStatus
from app.reels.service import ReelNotFoundError
from app.reels.video_files import delete_video, store_video


def get_reel(session: Session, reel_id: UUID) -> Reel:
    reel = session.get(Reel, reel_id)
    if reel is None:
        raise ReelNotFoundError(reel_id)
    return reel


def search_reels(
    session: Session, status: ReelStatus | None, search_text: str, offset: int, limit: int
) -> Sequence[Reel]:
    """List drafts first, then the other reels from the latest publication time."""
    published_at = col(Reel.published_at)
    now = get_current_time()
    status_conditions = {
        "draft": published_at.is_(None),
        "scheduled": published_at > now,
        "published": published_at <= now,
    }
    # The ICU collation folds Cyrillic case whatever the database's locale is.
    text_conditions = (
        col(column).collate("und-x-icu").icontains(search_text, autoescape=True)
        for column in (Reel.title, Reel.body)
    )
    statement = select(Reel).where(or_(*text_conditions))
    if status:
        statement = statement.where(status_conditions[status])
    statement = statement.order_by(published_at.desc().nulls_first(), Reel.title, col(Reel.id))
    return session.exec(statement.offset(offset).limit(limit)).all()


def save_reel(
    session: Session,
    media_directory: Path,
    reel: Reel,
    *,
    new_video: BinaryIO | None,
    should_remove_video: bool,
) -> None:
    """Store `reel`. `new_video` has passed `validate_video`."""
    previous_video_name = reel.video_name
    if new_video:
        reel.video_name = store_video(media_directory, new_video)
    elif should_remove_video:
        reel.video_name = None
    session.add(reel)
    session.commit()
    if reel.video_name != previous_video_name:
        delete_video(media_directory, previous_video_name)


def delete_reel(session: Session, media_directory: Path, reel: Reel) -> None:
    session.delete(reel)
    session.commit()
    delete_video(media_directory, reel.video_name)
