import logging
import secrets
from datetime import timedelta

from sqlmodel import Session, col, delete

from app.clock import get_current_time
from app.errors import ApiError
from app.hashing import hash_text
from app.oauth.identities import link_identity
from app.oauth.models import OAuthCode, OAuthRequest
from app.oauth.provider import PROVIDER_FAILURES, OAuthProvider
from app.oauth.schemas import OAuthCallback
from app.users.models import User

REQUEST_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)
# Apple sends the second value.
CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")

logger = logging.getLogger(__name__)


def create_request(
    session: Session, provider_id: str, redirect_url: str
) -> tuple[OAuthRequest, str]:
    """Store a new request, and return it with the verifier that the app must keep."""
    app_verifier = secrets.token_urlsafe()
    request = OAuthRequest(
        state=secrets.token_urlsafe(),
        provider=provider_id,
        nonce=secrets.token_urlsafe(),
        code_verifier=secrets.token_urlsafe(48),
        redirect_url=redirect_url,
        app_verifier_hash=hash_text(app_verifier),
        expires_at=get_current_time() + REQUEST_LIFETIME,
    )
    session.add(request)
    session.commit()
    return request, app_verifier


def consume_request(session: Session, provider_id: str, state: str) -> OAuthRequest | None:
    request = session.get(OAuthRequest, state, with_for_update=True)
    if not request or request.provider != provider_id or request.expires_at <= get_current_time():
        return None
    session.delete(request)
    session.commit()
    return request


def complete_request(
    session: Session, provider: OAuthProvider, request: OAuthRequest, callback: OAuthCallback
) -> dict[str, str]:
    """Return the query parameters for the app: a one-time `code` or an `error`."""
    if callback.error in CANCELLATION_ERRORS:
        return {"error": "oauth_cancelled"}
    if not callback.code:
        logger.warning("%s returned no code: %a", provider.name, callback.error[:100])
        return {"error": "oauth_failed"}
    try:
        identity = provider.fetch_identity(request, callback.code)
    except PROVIDER_FAILURES as error:
        # The exception text can hold a token or an address. `error.error` is OAuth's error code.
        cause = getattr(error, "error", type(error).__name__)
        logger.error("%s sign-in failed: %s", provider.name, cause)
        return {"error": "oauth_failed"}
    code = secrets.token_urlsafe()
    session.add(
        OAuthCode(
            code_hash=hash_text(code),
            app_verifier_hash=request.app_verifier_hash,
            user_id=link_identity(session, request.provider, identity),
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    session.commit()
    return {"code": code}


def redeem_code(session: Session, code: str, app_verifier: str) -> User:
    user_id = session.scalar(
        delete(OAuthCode)
        .where(
            col(OAuthCode.code_hash) == hash_text(code),
            col(OAuthCode.app_verifier_hash) == hash_text(app_verifier),
            col(OAuthCode.expires_at) > get_current_time(),
        )
        .returning(col(OAuthCode.user_id))
    )
    if user_id is None:
        raise ApiError(400, "oauth_expired", "code is unknown, used, expired or not for verifier")
    return session.get_one(User, user_id)
