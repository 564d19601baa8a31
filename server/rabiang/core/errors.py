from enum import StrEnum
from typing import ClassVar

from rabiang.core.schemas import ApiModel


class CoreErrorCode(StrEnum):
    UNAUTHENTICATED = "unauthenticated"
    ACCESS_LOST = "access_lost"
    NOT_FOUND = "not_found"
    INVALID_INPUT = "invalid_input"
    INVALID_LINK = "invalid_link"
    CONFLICT = "conflict"
    REQUEST_TOO_LARGE = "request_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    STORAGE_FULL = "storage_full"


class ErrorResponse(ApiModel):
    code: str
    detail: str
    field: str | None = None
    params: dict[str, str] = {}


class ApiError(Exception):
    """A refusal. The app translates `code`, fills in `params`, and shows it beside `field`."""

    status_code: ClassVar[int]

    def __init__(
        self,
        code: StrEnum,
        detail: str,
        *,
        field: str | None = None,
        params: dict[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.body = ErrorResponse(code=code, detail=detail, field=field, params=params or {})


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    """The caller lost the membership or role. The app leaves the screen and returns to Home."""

    status_code = 403

    def __init__(self, detail: str) -> None:
        super().__init__(CoreErrorCode.ACCESS_LOST, detail)


class NotFoundError(ApiError):
    """The record is missing, or is not the caller's to see."""

    status_code = 404

    def __init__(self, detail: str) -> None:
        super().__init__(CoreErrorCode.NOT_FOUND, detail)


class ConflictError(ApiError):
    """A business rule refused the request."""

    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    """A service that the server depends on failed. The app treats it as a lost connection."""

    status_code = 503

    def __init__(self, detail: str) -> None:
        super().__init__(CoreErrorCode.SERVICE_UNAVAILABLE, detail)


class StorageFullError(ApiError):
    status_code = 507

    def __init__(self, detail: str) -> None:
        super().__init__(CoreErrorCode.STORAGE_FULL, detail)
