"""Gives every error response the shape `{code, message}`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, OperationalError, SQLAlchemyError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(HTTPException):
    """An error with a stable `code`, which the app maps to Mongolian text."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code


def get_error_code(error: HTTPException) -> str:
    return error.code if isinstance(error, ApiError) else HTTPStatus(error.status_code).name.lower()


def create_error_response(error: HTTPException) -> JSONResponse:
    code = get_error_code(error)
    return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)


def convert_database_error(error: SQLAlchemyError) -> ApiError:
    """Map an outage to 503 and a lost race with a deletion to 409. Raise any other `error`."""
    match error:
        case OperationalError():
            logger.error("database operation failed: %s", error.orig)
            return ApiError(503, "database_unavailable", "database is unavailable")
        case StaleDataError() | IntegrityError(orig=ForeignKeyViolation()):
            return ApiError(409, "concurrent_deletion", "a row was deleted during the request")
    raise error


class OversizedRequestMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_oversized = False

        async def forward_message(message: Message) -> None:
            nonlocal is_oversized
            is_oversized = is_oversized or message.get("status") == 413
            if not is_oversized:
                await send(message)

        await self.app(scope, receive, forward_message)
        if is_oversized:
            error = ApiError(413, "request_too_large", "request body exceeds the size limit")
            await create_error_response(error)(scope, receive, send)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        message = f"{location!a}: {first_error['msg']}"
        return create_error_response(ApiError(422, "invalid_request", message))

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(_request: Request, error: SQLAlchemyError) -> JSONResponse:
        return create_error_response(convert_database_error(error))
