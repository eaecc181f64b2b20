from sqlmodel import Session, col, delete

from app.auth.models import SignInCode
from app.auth.sessions import SESSION_LIFETIME
from app.clock import get_current_time
from app.hashing import hash_text
from app.users.models import AccountTombstone, User
from app.users.service import lock_user


def delete_user(session: Session, user: User) -> None:
    """Delete `user`. Foreign keys cascade to every row but those keyed by e-mail address."""
    lock_user(session, user)
    expires_at = get_current_time() + SESSION_LIFETIME
    session.add(AccountTombstone(key=hash_text(str(user.id)), expires_at=expires_at))
    session.exec(delete(SignInCode).where(col(SignInCode.email) == user.auth_id))
    session.exec(delete(User).where(col(User.id) == user.id))
    session.commit()
