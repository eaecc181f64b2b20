from typing import Annotated

from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.models import AuthSession
from app.auth.sessions import InvalidTokenError, authenticate_token, renew_token
from app.dependencies import SessionDep, SettingsDep
from app.users.models import User

RENEWED_TOKEN_HEADER = "X-Session-Token"

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_request(
    credentials: Credentials, session: SessionDep, settings: SettingsDep, response: Response
) -> tuple[User, AuthSession]:
    if credentials is None:
        raise InvalidTokenError
    user, auth_session = authenticate_token(session, settings, credentials.credentials)
    if renewed_token := renew_token(session, settings, auth_session):
        response.headers[RENEWED_TOKEN_HEADER] = renewed_token
    return user, auth_session


Authentication = Annotated[tuple[User, AuthSession], Depends(authenticate_request)]


async def get_current_user(authentication: Authentication) -> User:
    user, _ = authentication
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
