"""Converts exceptions to the `{code, message, details}` response."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import JsonValue
from sqlalchemy.exc import IntegrityError, NoResultFound, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from berm.errors import ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return JSONResponse(body.model_dump(mode="json"), error.code.http_status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields: dict[str, JsonValue] = {}
        for failure in error.errors():
            source, *path = failure["loc"]
            fields[".".join(map(str, path)) or source] = failure["msg"]
        message = "; ".join(f"{field}: {reason}" for field, reason in fields.items())
        return build_error_response(
            ApiError(ErrorCode.VALIDATION_FAILED, message, {"fields": fields})
        )

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI answers 400 when it cannot spool an upload to disk, and clients do not retry 400.
        if isinstance(error.__cause__, OSError):
            logger.error("Cannot spool an upload: %s", error.__cause__)
            return build_error_response(
                ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The file cannot be stored; retry")
            )
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.BAD_REQUEST)
        response = build_error_response(ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", error)
        return build_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is busy or unreachable; retry")
        )

    @app.exception_handler(IntegrityError)
    @app.exception_handler(NoResultFound)
    @app.exception_handler(StaleDataError)
    async def handle_concurrent_deletion(_request: Request, error: Exception) -> JSONResponse:
        # The caller's account or organisation was deleted after authentication. The retry gets 401.
        logger.error("A row changed during a request", exc_info=error)
        return build_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "A record changed during the request; retry")
        )
