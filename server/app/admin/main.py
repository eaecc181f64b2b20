"""The editor's site: an app of its own, because its errors are pages and not JSON."""

from pathlib import Path

from fastapi import APIRouter, Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from sqlalchemy.exc import SQLAlchemyError
from starlette.datastructures import State
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.admin import entry_report_pages, post_pages, reel_pages, sign_in_pages
from app.admin.dependencies import SignInRequiredError, require_editor, verify_csrf_token
from app.admin.rendering import create_redirect, render_page
from app.errors import convert_database_error, get_error_code


def register_error_pages(app: FastAPI) -> None:
    @app.exception_handler(SignInRequiredError)
    async def redirect_to_sign_in(_request: Request, _error: SignInRequiredError) -> Response:
        return create_redirect("/sign-in")

    @app.exception_handler(ClientDisconnect)
    async def ignore_aborted_upload(_request: Request, _error: ClientDisconnect) -> Response:
        return Response(status_code=400)

    @app.exception_handler(HTTPException)
    async def show_http_error(request: Request, error: HTTPException) -> Response:
        error_code = get_error_code(error)
        return render_page(request, "error.html", error.status_code, error_code=error_code)

    @app.exception_handler(SQLAlchemyError)
    async def show_database_error(request: Request, error: SQLAlchemyError) -> Response:
        return await show_http_error(request, convert_database_error(error))

    @app.exception_handler(RequestValidationError)
    async def show_validation_error(request: Request, _error: RequestValidationError) -> Response:
        return render_page(request, "error.html", 422, error_code="invalid_request")


def create_admin_app(state: State) -> FastAPI:
    """`state` is the API's, so that both apps share the settings and the connection pool."""
    # The session is checked first, so that only an editor's upload is ever read.
    editor_router = APIRouter(dependencies=[Depends(require_editor), Depends(verify_csrf_token)])
    editor_router.include_router(reel_pages.router)
    editor_router.include_router(post_pages.router)
    editor_router.include_router(entry_report_pages.router)

    app = FastAPI(openapi_url=None)
    app.state = state
    app.include_router(sign_in_pages.router, dependencies=[Depends(verify_csrf_token)])
    app.include_router(editor_router)
    app.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))
    register_error_pages(app)
    return app
