"""Signed video addresses, which identify the user to a player that sends no bearer token."""

from uuid import UUID

import jwt

from app.auth.sessions import TOKEN_ALGORITHM, load_signing_key
from app.errors import ApiError
from app.reels.models import Reel
from app.settings import Settings


def get_token_audience(reel: Reel) -> str:
    return f"toti-video:{reel.video_name}"


def create_video_url(settings: Settings, reel: Reel, user_id: UUID) -> str:
    # The token needs no expiry, because each request is checked against the user's allowance.
    claims = {"sub": str(user_id), "aud": get_token_audience(reel)}
    token = jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)
    return f"/reels/{reel.id}/video?token={token}"


def decode_video_token(settings: Settings, reel: Reel, token: str) -> UUID:
    """Return the id of the user to whom `token` was issued for the video of `reel`."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            audience=get_token_audience(reel),
        )
    except jwt.InvalidTokenError:
        raise ApiError(403, "invalid_video_token", "token was not issued for this video") from None
    return UUID(claims["sub"])
