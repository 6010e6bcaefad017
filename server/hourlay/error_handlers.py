"""Answers every failure with an `ErrorResponse`."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from starlette.exceptions import HTTPException

from hourlay.errors import ApiError, ErrorResponse, FieldError

logger = structlog.get_logger()

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    status_code: {"model": ErrorResponse, "description": description}
    for status_code, description in {
        400: "The body cannot be parsed.",
        401: "The credentials or the token are invalid.",
        403: "The device, a permission, a branch or the approval state forbids the call.",
        404: "The record does not exist or is not visible to the caller.",
        409: "The version is stale, or the call conflicts with another record.",
        413: "The body exceeds its size limit.",
        422: "A field is invalid. `fields` lists each one.",
        429: "A rate limit is reached.",
        503: "The database or the media directory is unavailable.",
    }.items()
}


def build_error_response(
    status_code: int, code: str, message: str, fields: list[FieldError] | None = None
) -> Response:
    body = ErrorResponse(code=code, message=message, fields=fields or [])
    return Response(body.model_dump_json(), status_code, media_type="application/json")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(error.status_code, error.code, error.message, error.fields)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        fields = [
            # The first part of a location is "body", "query" or "path".
            FieldError(
                field=".".join(str(part) for part in detail["loc"][1:]),
                code=detail["type"],
                message=detail["msg"],
            )
            for detail in error.errors()
        ]
        return build_error_response(422, "validation_failed", "The request is invalid.", fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = (
            "too_large" if error.status_code == 413 else HTTPStatus(error.status_code).name.lower()
        )
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(request: Request, error: IntegrityError) -> Response:
        logger.warning("constraint_violated", exc_info=error)
        return build_error_response(409, "conflict", "A concurrent request changed the record.")

    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(503, "database_unavailable", "The database call failed.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        return build_error_response(500, "internal_error", "The server failed.")
