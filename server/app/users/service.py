from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.errors import ApiError
from app.users.models import User


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "the token's account no longer exists")


def get_or_create_user(session: Session, auth_id: str) -> User:
    new_user = User(auth_id=auth_id)
    session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    return session.exec(select(User).where(User.auth_id == auth_id)).one()


@cache
def select_users_for_update() -> SelectOfScalar[User]:
    return (
        select(User)
        .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
        # A fixed order avoids deadlocks.
        .order_by(col(User.id))
        # FOR NO KEY UPDATE lets other transactions insert rows that reference a user.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def lock_users(session: Session, user_ids: Collection[UUID]) -> Sequence[User]:
    """Reload those of `user_ids` that exist, and lock their rows until the transaction ends."""
    return session.exec(select_users_for_update(), params={"user_ids": list(user_ids)}).all()


def lock_user(session: Session, user: User) -> None:
    if not lock_users(session, [user.id]):
        raise AccountDeletedError


def set_username(session: Session, user: User, username: str) -> None:
    user.username = username
    try:
        session.commit()
    except IntegrityError:
        raise ApiError(409, "username_taken", f"username {username!r} is taken") from None
