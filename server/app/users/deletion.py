from sqlmodel import Session, col, delete

from app.auth.models import SignInCode
from app.users.models import User


def delete_user(session: Session, user: User) -> None:
    """Delete `user`. Foreign keys cascade to every row but those keyed by e-mail address."""
    session.exec(delete(SignInCode).where(col(SignInCode.email) == user.auth_id))
    session.exec(delete(User).where(col(User.id) == user.id))
    session.commit()
