"""The session cookie, and the CSRF token that derives from it."""

import hmac
from typing import Annotated

from fastapi import Depends, Request, Response

from app.admin.editors import SESSION_LIFETIME, find_session_editor
from app.dependencies import SessionDep, SettingsDep
from app.errors import ApiError
from app.settings import Settings

COOKIE_NAME = "toti_editor"


class SignInRequiredError(Exception):
    pass


def get_cookie_token(request: Request) -> str:
    """Return the session token or, before sign-in, a random value that has no session."""
    return request.cookies.get(COOKIE_NAME, "")


CookieToken = Annotated[str, Depends(get_cookie_token)]


def set_cookie_token(response: Response, settings: Settings, token: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path="/admin",
        secure=settings.admin_cookie_secure,
        httponly=True,
        samesite="lax",
    )


def create_csrf_token(settings: Settings, cookie_token: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"csrf:{cookie_token}".encode(), "sha256").hexdigest()


async def verify_csrf_token(request: Request, token: CookieToken, settings: SettingsDep) -> None:
    if request.method == "GET":
        return
    submitted_token = str((await request.form()).get("csrf_token"))
    expected_token = create_csrf_token(settings, token)
    if not token or not hmac.compare_digest(submitted_token.encode(), expected_token.encode()):
        raise ApiError(403, "invalid_csrf_token", "csrf_token does not match the cookie")


def require_editor(request: Request, token: CookieToken, session: SessionDep) -> None:
    editor = find_session_editor(session, token)
    # End the transaction, which would otherwise stay open during an upload.
    session.commit()
    if editor is None:
        raise SignInRequiredError
    request.state.editor_email = editor.auth_id
