"""Conversion of exceptions to the `{code, detail}` body, for HTTP and Socket.IO alike."""

import decimal
import errno

import redis
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from rabiang.core.errors import (
    ApiError,
    ConflictError,
    CoreErrorCode,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
    StorageFullError,
)

logger = structlog.get_logger()

SQLSTATE_DATA_EXCEPTION_CLASS = "22"
SQLSTATE_UNIQUE_VIOLATION = "23505"
SQLSTATE_DISK_FULL = "53100"
# Connection exception, deadlock, insufficient resources, and shutdown or start-up.
SQLSTATE_TRANSIENT_CLASSES = ("08", "40", "53", "57")
DISK_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT)
REQUEST_LOCATIONS = ("body", "query", "path", "header")
# Raised by arithmetic on a date such as 9999-12-31, and by rounding a number such as 1e200.
OUT_OF_RANGE_ERRORS = (OverflowError, decimal.InvalidOperation)
TRANSIENT_ERRORS = (ConnectionError, PoolTimeoutError, redis.ConnectionError, redis.TimeoutError)
CONVERTIBLE_ERRORS = (
    ApiError,
    RequestValidationError,
    DBAPIError,
    HTTPException,
    OSError,
    *OUT_OF_RANGE_ERRORS,
    *TRANSIENT_ERRORS,
)


def convert_validation_error(error: RequestValidationError | ValidationError) -> ApiError:
    first_error = error.errors()[0]
    field = ".".join(str(part) for part in first_error["loc"] if part not in REQUEST_LOCATIONS)
    is_link_error = first_error["type"] == CoreErrorCode.INVALID_LINK
    code = CoreErrorCode.INVALID_LINK if is_link_error else CoreErrorCode.INVALID_INPUT
    return InvalidInputError(code, f"{field}: {first_error['msg']}", field=field or None)


def convert_database_error(error: DBAPIError) -> ApiError:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if sqlstate.startswith(SQLSTATE_DATA_EXCEPTION_CLASS):
        return InvalidInputError(
            CoreErrorCode.INVALID_INPUT, f"a value cannot be stored: sqlstate={sqlstate}"
        )
    if sqlstate == SQLSTATE_UNIQUE_VIOLATION:
        return ConflictError(CoreErrorCode.CONFLICT, "a record with the same key exists")
    if sqlstate == SQLSTATE_DISK_FULL:
        return StorageFullError("the database's disk is full")
    if error.connection_invalidated or sqlstate.startswith(SQLSTATE_TRANSIENT_CLASSES):
        return ServiceUnavailableError(f"the database is unavailable: sqlstate={sqlstate}")
    raise error


def convert_to_api_error(error: Exception) -> ApiError:
    """Return the response that `error` stands for, or re-raise it when it is a bug."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, HTTPException):
        # FastAPI wraps whatever is raised while it reads the request body.
        if isinstance(error.__cause__, ApiError | OSError):
            return convert_to_api_error(error.__cause__)
        if error.status_code in (404, 405):
            return NotFoundError(error.detail)
        return InvalidInputError(CoreErrorCode.INVALID_INPUT, error.detail)
    if isinstance(error, DBAPIError):
        return convert_database_error(error)
    if isinstance(error, OUT_OF_RANGE_ERRORS):
        return InvalidInputError(CoreErrorCode.INVALID_INPUT, f"a value is out of range: {error}")
    if isinstance(error, OSError) and error.errno in DISK_FULL_ERRNOS:
        return StorageFullError("the server's disk is full")
    if isinstance(error, TRANSIENT_ERRORS):
        error_name = f"{type(error).__module__}.{type(error).__name__}"
        return ServiceUnavailableError(f"a service is unavailable: {error_name}")
    raise error


def build_error_response(error: ApiError) -> JSONResponse:
    if error.status_code >= 500:
        logger.error(error.body.code, detail=error.body.detail)
    return JSONResponse(error.body.model_dump(mode="json"), error.status_code)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    return build_error_response(convert_to_api_error(error))


def register_error_handlers(app: FastAPI) -> None:
    for error_class in CONVERTIBLE_ERRORS:
        app.add_exception_handler(error_class, handle_error)
