import logging
from collections import defaultdict
from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.database import DATABASE_OUTAGE_ERRORS
from app.schemas import CamelModel

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = auto()
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INVALID_CODE = auto()
    CODE_LOCKED = auto()
    INVALID_SESSION = auto()
    EMAIL_UNAVAILABLE = auto()
    INVALID_RECEIPT = auto()
    RECEIPT_REVOKED = auto()
    RECEIPT_CLAIMED = auto()
    PURCHASE_PENDING = auto()
    STORE_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.MALFORMED_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INVALID_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.CODE_LOCKED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_SESSION: HTTPStatus.UNAUTHORIZED,
    ErrorCode.EMAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INVALID_RECEIPT: HTTPStatus.BAD_REQUEST,
    ErrorCode.RECEIPT_REVOKED: HTTPStatus.BAD_REQUEST,
    ErrorCode.RECEIPT_CLAIMED: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.STORE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ErrorResponse(CamelModel):
    """Clients branch on `code`. `detail` is for developers."""

    code: ErrorCode
    detail: str


class ApiError(Exception):
    """An error reply. `detail` may be logged, so it never holds a code, token or receipt."""

    def __init__(
        self, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers


OpenApiResponses = dict[int | str, dict[str, Any]]


def describe_errors(*codes: ErrorCode) -> OpenApiResponses:
    """Build the OpenAPI replies of a route that raises `codes` and uses the database."""
    codes_by_status = defaultdict(list)
    for code in (*codes, ErrorCode.SERVICE_UNAVAILABLE):
        codes_by_status[STATUS_BY_ERROR_CODE[code]].append(code)
    return {
        status.value: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in sorted(codes_by_status.items())
    }


def describe_body_errors(*codes: ErrorCode) -> OpenApiResponses:
    """Like `describe_errors`, for a route that also parses a request body."""
    return {
        **describe_errors(ErrorCode.MALFORMED_REQUEST, ErrorCode.INVALID_REQUEST, *codes),
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE.value: {"description": "The body exceeds the limit."},
    }


def create_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    return JSONResponse(
        ErrorResponse(code=error.code, detail=error.detail).model_dump(),
        status_code=status_code or STATUS_BY_ERROR_CODE[error.code],
        headers=error.headers,
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        if STATUS_BY_ERROR_CODE[error.code] is HTTPStatus.SERVICE_UNAVAILABLE:
            logger.error("%s: %s", error.code, error.detail)
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default reply echoes the input, which may be a code or a receipt.
        problems = []
        for problem in error.errors():
            location = ".".join(str(part) for part in problem["loc"])
            problems.append(f"{location}: {problem['msg']}")
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, "; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        is_not_found = error.status_code == HTTPStatus.NOT_FOUND
        code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.MALFORMED_REQUEST
        return create_error_response(ApiError(code, error.detail, error.headers), error.status_code)

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("%s %s failed: %r", request.method, request.url.path, error)
        return create_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable")
        )

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
