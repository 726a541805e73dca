"""Errors that become HTTP replies with a `{code, message}` body."""

from datetime import datetime
from http import HTTPStatus
from typing import Any, ClassVar

from readback.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    message: str


class LimitErrorBody(ErrorBody):
    reset_at: datetime


class ApiError(Exception):
    """Subclasses set the class variables; `details` fills the extra fields of `body_model`."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    body_model: ClassVar[type[ErrorBody]] = ErrorBody

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.body = self.body_model.model_validate({"code": self.code, "message": message, **details})


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class InvalidRequestError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class BodyTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "body_too_large"


class InternalError(ApiError):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"


class LimitError(ApiError):
    """A limit that lifts by itself. Takes `reset_at`."""

    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limit"
    body_model = LimitErrorBody


class UnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route, so that the OpenAPI file lists its errors."""
    return {
        int(error_type.status_code): {"model": error_type.body_model, "description": error_type.code}
        for error_type in error_types
    }
