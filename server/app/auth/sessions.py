"""Session tokens: signed JWTs that refer to a revocable `AuthSession` row."""

from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlmodel import Session, and_, bindparam, select
from sqlmodel.sql.expression import Select

from app.auth.models import AuthSession
from app.auth.schemas import SignInResponse
from app.clock import get_current_time
from app.errors import ApiError
from app.hashing import hash_text
from app.settings import Settings
from app.users.models import AccountTombstone, User
from app.users.schemas import Account
from app.users.service import AccountDeletedError

SESSION_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "toti-app"


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        message = "bearer token is missing, invalid, expired or revoked"
        super().__init__(401, "invalid_token", message, {"WWW-Authenticate": "Bearer"})


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "aud": TOKEN_AUDIENCE,
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


def start_session(session: Session, settings: Settings, user: User) -> SignInResponse:
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    session.commit()
    token = encode_token(settings, auth_session)
    return SignInResponse(token=token, user=Account.model_validate(user))


@cache
def select_user_with_session() -> Select[User, AuthSession]:
    is_token_session = and_(
        AuthSession.user_id == User.id, AuthSession.id == bindparam("session_id")
    )
    return (
        select(User, AuthSession)
        .outerjoin(AuthSession, is_token_session)
        .where(User.id == bindparam("user_id"))
    )


def authenticate_token(
    session: Session, settings: Settings, token: str
) -> tuple[User, AuthSession]:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    parameters = {"user_id": UUID(claims["sub"]), "session_id": UUID(claims["sid"])}
    row = session.exec(select_user_with_session(), params=parameters).first()
    if row is None:
        # account_deleted erases the phone's copy, so it needs proof of a deletion.
        tombstone = session.get(AccountTombstone, hash_text(claims["sub"]))
        raise AccountDeletedError if tombstone else InvalidTokenError
    user, auth_session = row
    if auth_session is None:
        raise InvalidTokenError
    return user, auth_session


def renew_token(session: Session, settings: Settings, auth_session: AuthSession) -> str | None:
    """Extend `auth_session` and return its new token, at most once per RENEWAL_INTERVAL."""
    expires_at = get_current_time() + SESSION_LIFETIME
    if expires_at - auth_session.expires_at < RENEWAL_INTERVAL:
        return None
    auth_session.expires_at = expires_at
    session.commit()
    return encode_token(settings, auth_session)
