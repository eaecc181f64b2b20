"""The editor role and editors' browser sessions."""

import secrets
from datetime import timedelta

from sqlmodel import Session, col, delete, select

from app.admin.models import EditorRole, EditorSession
from app.clock import get_current_time
from app.errors import ApiError
from app.hashing import hash_text
from app.users.models import User
from app.users.service import get_or_create_user

SESSION_LIFETIME = timedelta(days=7)


def find_editor_role(session: Session, email: str) -> EditorRole | None:
    return session.exec(select(EditorRole).join(User).where(User.auth_id == email)).first()


def grant_editor_role(session: Session, email: str) -> None:
    session.merge(EditorRole(user_id=get_or_create_user(session, email).id))
    session.commit()


def revoke_editor_role(session: Session, email: str) -> bool:
    """Remove the role and its sessions. Return False if `email` had no role."""
    role = find_editor_role(session, email)
    if role is None:
        return False
    session.delete(role)
    session.exec(delete(EditorSession).where(col(EditorSession.user_id) == role.user_id))
    session.commit()
    return True


def start_editor_session(session: Session, email: str) -> str:
    """Return the token of a new session for `email`, which the caller has verified."""
    role = find_editor_role(session, email)
    if role is None:
        raise ApiError(403, "not_editor", "account lacks the editor role")
    token = secrets.token_urlsafe()
    expires_at = get_current_time() + SESSION_LIFETIME
    session.add(
        EditorSession(token_hash=hash_text(token), user_id=role.user_id, expires_at=expires_at)
    )
    session.commit()
    return token


def find_session_editor(session: Session, token: str) -> User | None:
    return session.exec(
        select(User)
        .join(EditorRole)
        .join(EditorSession)
        .where(
            EditorSession.token_hash == hash_text(token),
            EditorSession.expires_at > get_current_time(),
        )
    ).first()


def end_editor_session(session: Session, token: str) -> None:
    session.exec(delete(EditorSession).where(col(EditorSession.token_hash) == hash_text(token)))
    session.commit()
