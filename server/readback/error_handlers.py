"""Give every failure the same `{code, message}` body."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from readback.errors import (
    ApiError,
    BodyTooLargeError,
    ErrorBody,
    InternalError,
    InvalidRequestError,
    UnavailableError,
)

# The names of these statuses differ between Python versions.
CODES_BY_STATUS = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: BodyTooLargeError.code,
    HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE: "range_not_satisfiable",
}

logger = structlog.get_logger()


def render_error_body(status_code: int, body: ErrorBody) -> Response:
    return Response(body.model_dump_json(by_alias=True), status_code, media_type="application/json")


def render_error(error: ApiError) -> Response:
    return render_error_body(error.status_code, error.body)


def render_http_status(status_code: int, message: str, headers: Mapping[str, str]) -> Response:
    """Render an error that the framework raised or sent."""
    status = HTTPStatus(status_code)
    body = ErrorBody(code=CODES_BY_STATUS.get(status, status.name.lower()), message=message)
    response = render_error_body(status, body)
    response.headers.update({name: value for name, value in headers.items() if name not in response.headers})
    return response


class ErrorBodyMiddleware:
    """Covers what no exception handler reaches: uncaught exceptions, and the plain-text replies
    that Starlette sends for an oversized body or an invalid Range header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        has_started = False
        replacement: Response | None = None

        async def send_unless_replaced(message: Message) -> None:
            nonlocal has_started, replacement
            if message["type"] == "http.response.start":
                has_started = True
                replacement = replace_plain_text_error(message["status"], Headers(raw=message["headers"]))
            if replacement is None:
                await send(message)

        try:
            await self.app(scope, receive, send_unless_replaced)
        except Exception:
            # Not raised again, since uvicorn would log the exception's message.
            logger.exception("request_failed")
            if not has_started:
                replacement = render_error(InternalError("The request failed. The server logged why."))
        if replacement is not None:
            await replacement(scope, receive, send)


def replace_plain_text_error(status_code: int, headers: Headers) -> Response | None:
    is_plain_text = headers.get("Content-Type", "").startswith("text/plain")
    if status_code >= HTTPStatus.BAD_REQUEST and is_plain_text:
        return render_http_status(status_code, f"{HTTPStatus(status_code).description}.", headers)
    return None


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        causes = [f"{'.'.join(map(str, cause['loc']))}: {cause['msg']}" for cause in error.errors()]
        return render_error(InvalidRequestError("; ".join(causes)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        return render_http_status(error.status_code, error.detail, error.headers or {})

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return render_error(UnavailableError("The database is unavailable."))
