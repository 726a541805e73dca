"""Give every failure the same `{code, message}` body."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from readback.errors import ApiError, ErrorBody, InvalidRequestError, UnavailableError

logger = structlog.get_logger()


def render_error_body(status_code: int, body: ErrorBody) -> Response:
    return Response(body.model_dump_json(by_alias=True), status_code, media_type="application/json")


def render_error(error: ApiError) -> Response:
    return render_error_body(error.status_code, error.body)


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
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        response = render_error_body(error.status_code, body)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return render_error(UnavailableError("The database is unavailable."))
