from datetime import timedelta

from fastapi import APIRouter

from app.admin.editors import grant_editor_role
from app.auth.dependencies import CurrentUser
from app.auth.schemas import CodeRequest, SignInResponse
from app.auth.sessions import start_session
from app.clock import get_current_time
from app.dependencies import SessionDep, SettingsDep
from app.schemas import EmptyResponse
from app.users.schemas import Account
from app.users.service import get_or_create_user

router = APIRouter(prefix="/dev")


@router.post("/login")
def create_test_login(
    body: CodeRequest, session: SessionDep, settings: SettingsDep
) -> SignInResponse:
    """Sign in as any address without a code."""
    return start_session(session, settings, get_or_create_user(session, body.email))


@router.post("/editor")
def grant_test_editor(body: CodeRequest, session: SessionDep) -> EmptyResponse:
    """Give any address the editor role."""
    grant_editor_role(session, body.email)
    return EmptyResponse()


@router.post("/premium")
def grant_test_premium(user: CurrentUser, session: SessionDep) -> Account:
    """Give the signed-in user 30 days of premium without a purchase."""
    user.premium_until = get_current_time() + timedelta(days=30)
    session.commit()
    return Account.model_validate(user)
