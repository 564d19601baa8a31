"""Conversion of exceptions to the `{code, detail}` body, for HTTP and Socket.IO alike."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from rabiang.core.errors import (
    ApiError,
    ConflictError,
    CoreErrorCode,
    InvalidInputError,
    NotFoundError,
)

SQLSTATE_DATA_EXCEPTION_CLASS = "22"
SQLSTATE_UNIQUE_VIOLATION = "23505"
REQUEST_LOCATIONS = ("body", "query", "path", "header")
CONVERTIBLE_ERRORS = (ApiError, RequestValidationError, DBAPIError, HTTPException)


def convert_validation_error(error: RequestValidationError | ValidationError) -> ApiError:
    first_error = error.errors()[0]
    field = ".".join(str(part) for part in first_error["loc"] if part not in REQUEST_LOCATIONS)
    is_link_error = first_error["type"] == CoreErrorCode.INVALID_LINK
    code = CoreErrorCode.INVALID_LINK if is_link_error else CoreErrorCode.INVALID_INPUT
    return InvalidInputError(code, f"{field}: {first_error['msg']}", field=field or None)


def convert_to_api_error(error: Exception) -> ApiError:
    """Return the refusal that `error` stands for, or re-raise it when it is a server fault."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, HTTPException):
        # FastAPI wraps whatever is raised while it reads the request body.
        if isinstance(error.__cause__, ApiError):
            return error.__cause__
        if error.status_code in (404, 405):
            return NotFoundError(error.detail)
        return InvalidInputError(CoreErrorCode.INVALID_INPUT, error.detail)
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if sqlstate.startswith(SQLSTATE_DATA_EXCEPTION_CLASS):
            return InvalidInputError(
                CoreErrorCode.INVALID_INPUT, f"a value cannot be stored: sqlstate={sqlstate}"
            )
        if sqlstate == SQLSTATE_UNIQUE_VIOLATION:
            return ConflictError(CoreErrorCode.CONFLICT, "a record with the same key exists")
    raise error


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(mode="json"), error.status_code)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    return build_error_response(convert_to_api_error(error))


def register_error_handlers(app: FastAPI) -> None:
    for error_class in CONVERTIBLE_ERRORS:
        app.add_exception_handler(error_class, handle_error)
