import secrets
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response
from pydantic import ValidationError

from app.admin.dependencies import CookieToken, create_csrf_token, set_cookie_token
from app.admin.editors import end_editor_session, start_editor_session
from app.admin.rendering import create_redirect, render_page
from app.auth.codes import consume_code, send_code
from app.auth.schemas import CodeRequest, CodeVerification
from app.dependencies import ClientAddress, ServicesDep, SessionDep, SettingsDep
from app.errors import ApiError
from app.mail import MAIL_CONCURRENCY_LIMIT

router = APIRouter()


@router.get("/sign-in")
def show_sign_in(request: Request, token: CookieToken, settings: SettingsDep) -> Response:
    token = token or secrets.token_urlsafe()
    response = render_page(request, "sign_in.html", csrf_token=create_csrf_token(settings, token))
    set_cookie_token(response, settings, token)
    return response


@router.post("/sign-in", dependencies=[Depends(MAIL_CONCURRENCY_LIMIT)])
def request_code(
    request: Request,
    session: SessionDep,
    services: ServicesDep,
    client_address: ClientAddress,
    email: Annotated[str, Form()] = "",
) -> Response:
    """Mail a code to any address, so that the response does not reveal who is an editor."""
    try:
        email = CodeRequest(email=email).email
        send_code(session, services.mailer, email, client_address)
    except ValidationError:
        return render_page(request, "sign_in.html", 422, email=email, error_code="invalid_email")
    except ApiError as error:
        return render_page(
            request, "sign_in.html", error.status_code, email=email, error_code=error.code
        )
    return render_page(request, "sign_in_code.html", email=email)


@router.post("/sign-in/code")
def verify_code(
    request: Request,
    session: SessionDep,
    settings: SettingsDep,
    client_address: ClientAddress,
    email: Annotated[str, Form()],
    code: Annotated[str, Form()] = "",
) -> Response:
    try:
        verification = CodeVerification(email=email, code="".join(code.split()))
        consume_code(session, verification.email, verification.code, client_address)
        token = start_editor_session(session, verification.email)
    except ValidationError:
        return render_page(
            request, "sign_in_code.html", 422, email=email, error_code="invalid_code"
        )
    except ApiError as error:
        return render_page(
            request, "sign_in_code.html", error.status_code, email=email, error_code=error.code
        )
    response = create_redirect("/reels")
    set_cookie_token(response, settings, token)
    return response


@router.post("/sign-out")
def sign_out(token: CookieToken, session: SessionDep) -> Response:
    end_editor_session(session, token)
    return create_redirect("/sign-in")
