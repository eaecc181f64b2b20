"""Detects a device that has seen writes which the restore of a backup removed.

A cursor alone cannot show that, because another device's writes reuse the lost sequence numbers.
A revision is random, so a lost one never exists again.
"""

from datetime import datetime
from uuid import uuid4

from sqlmodel import Session

from app.auth.sessions import SESSION_LIFETIME
from app.errors import ApiError
from app.sync.models import PastRevision
from app.sync.schemas import SyncRequest
from app.users.models import User


def validate_cursor(session: Session, user: User, request: SyncRequest) -> None:
    """Raise 409 `cursor_ahead`, to which the device responds by sending every record again."""
    if request.cursor > user.last_sequence:
        message = f"cursor must be at most {user.last_sequence}; got {request.cursor}"
        raise ApiError(409, "cursor_ahead", message)
    revision = request.revision
    if revision not in (None, user.revision) and not session.get(PastRevision, (user.id, revision)):
        raise ApiError(409, "cursor_ahead", f"revision {revision} is unknown")


def start_revision(session: Session, user: User, now: datetime) -> None:
    expires_at = now + SESSION_LIFETIME
    session.add(PastRevision(user_id=user.id, revision=user.revision, expires_at=expires_at))
    user.revision = uuid4()
