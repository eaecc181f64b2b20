from fastapi import APIRouter

from app.auth.schemas import CodeRequest, SignInResponse
from app.auth.sessions import start_session
from app.dependencies import SessionDep, SettingsDep
from app.users.service import get_or_create_user

router = APIRouter(prefix="/dev")


@router.post("/login")
def create_test_login(
    body: CodeRequest, session: SessionDep, settings: SettingsDep
) -> SignInResponse:
    """Sign in as any address without a code."""
    return start_session(session, settings, get_or_create_user(session, body.email))
