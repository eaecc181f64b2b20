from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from app.errors import ApiError
from app.users.models import User


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "the token's account no longer exists")


def get_or_create_user(session: Session, auth_id: str) -> User:
    new_user = User(auth_id=auth_id)
    session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    return session.exec(select(User).where(User.auth_id == auth_id)).one()


def lock_user(session: Session, user: User) -> None:
    """Reload `user` and hold its row lock until the transaction ends."""
    # FOR NO KEY UPDATE lets other transactions insert rows that reference the user.
    lock_options = {"key_share": True}
    if not session.get(User, user.id, with_for_update=lock_options, populate_existing=True):
        raise AccountDeletedError


def set_username(session: Session, user: User, username: str) -> None:
    user.username = username
    try:
        session.commit()
    except IntegrityError:
        raise ApiError(409, "username_taken", f"username {username!r} is taken") from None
