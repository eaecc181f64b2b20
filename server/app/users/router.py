from datetime import timedelta

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import SessionDep
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.users.schemas import Account, AccountUpdate
from app.users.service import set_username

ACCOUNT_UPDATE_LIMIT = RateLimit("account_update", 60, timedelta(hours=1))

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("")
def update_account(body: AccountUpdate, user: CurrentUser, session: SessionDep) -> Account:
    enforce_rate_limit(session, ACCOUNT_UPDATE_LIMIT, user.id)
    set_username(session, user, body.username)
    return Account.model_validate(user)
