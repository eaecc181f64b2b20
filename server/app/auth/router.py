from fastapi import APIRouter, Depends

from app.auth.codes import consume_code, send_code
from app.auth.dependencies import Authentication
from app.auth.schemas import CodeRequest, CodeVerification, SignInResponse
from app.auth.sessions import start_session
from app.dependencies import ClientAddress, ServicesDep, SessionDep, SettingsDep
from app.mail import MAIL_CONCURRENCY_LIMIT
from app.schemas import EmptyResponse
from app.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", dependencies=[Depends(MAIL_CONCURRENCY_LIMIT)])
def request_sign_in_code(
    body: CodeRequest, session: SessionDep, services: ServicesDep, client_address: ClientAddress
) -> EmptyResponse:
    send_code(session, services.mailer, body.email, client_address)
    return EmptyResponse()


@router.post("/verify")
def verify_sign_in_code(
    body: CodeVerification,
    session: SessionDep,
    settings: SettingsDep,
    client_address: ClientAddress,
) -> SignInResponse:
    consume_code(session, body.email, body.code, client_address)
    return start_session(session, settings, get_or_create_user(session, body.email))


@router.delete("/session")
def revoke_session(authentication: Authentication, session: SessionDep) -> EmptyResponse:
    _, auth_session = authentication
    session.delete(auth_session)
    session.commit()
    return EmptyResponse()
