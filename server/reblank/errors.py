"""The one JSON shape of every error response."""

from contextlib import suppress
from enum import StrEnum

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from pydantic import Field
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import ClientDisconnected, RequestEntityTooLarge
from werkzeug.wsgi import get_input_stream

from reblank.schemas import ApiModel

MAX_DISCARDED_BODY_BYTES = 64 * 1024**2
DISCARD_CHUNK_BYTES = 64 * 1024


class ErrorCode(StrEnum):
    """Released apps map these values to text, so a value is never renamed."""

    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    REQUEST_TOO_LARGE = "request_too_large"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"

    UNAUTHORIZED = "unauthorized"
    ACCOUNT_DELETED = "account_deleted"
    ACCOUNT_REQUIRED = "account_required"
    VIP_REQUIRED = "vip_required"
    INVALID_RECIPIENT = "invalid_recipient"
    INVALID_CODE = "invalid_code"
    DELIVERY_FAILED = "delivery_failed"

    IMAGE_TOO_LARGE = "image_too_large"
    IMAGE_DIMENSIONS_TOO_LARGE = "image_dimensions_too_large"
    IMAGE_TRUNCATED = "image_truncated"
    IMAGE_UNSUPPORTED = "image_unsupported"

    HASH_MISMATCH = "hash_mismatch"
    STORAGE_LIMIT_EXCEEDED = "storage_limit_exceeded"
    ROW_LIMIT_EXCEEDED = "row_limit_exceeded"
    MISSING_OBJECTS = "missing_objects"

    INVALID_RECEIPT = "invalid_receipt"
    PURCHASE_OF_OTHER_ACCOUNT = "purchase_of_other_account"
    STORE_UNAVAILABLE = "store_unavailable"

    PDF_CORRUPT = "pdf_corrupt"
    PDF_ENCRYPTED = "pdf_encrypted"
    PDF_TOO_LARGE = "pdf_too_large"
    PDF_TOO_MANY_PAGES = "pdf_too_many_pages"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="For developers. The app shows its own text for `code`.")
    retry_after_seconds: int | None = Field(None, description="Set for `rate_limited`.")
    missing_hashes: list[str] | None = Field(None, description="Set for `missing_objects`.")


class ApiError(Exception):
    def __init__(
        self,
        status: int,
        code: ErrorCode,
        message: str,
        *,
        retry_after_seconds: int | None = None,
        missing_hashes: list[str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorResponse(
            code=code,
            message=message,
            retry_after_seconds=retry_after_seconds,
            missing_hashes=missing_hashes,
        )


FRAMEWORK_ERROR_CODES = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
    500: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, render_error)
    app.register_error_handler(OperationalError, render_database_error)
    app.error_processor(render_framework_error)


def render_error(error: ApiError) -> Response:
    discard_request_body()
    response = jsonify(error.body.model_dump(mode="json", exclude_none=True))
    response.status_code = error.status
    if error.body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.body.retry_after_seconds)
    if error.status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def render_database_error(error: OperationalError) -> Response:
    current_app.logger.error("Database operation failed: %s", error.orig)
    return render_error(
        ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    )


def render_framework_error(error: HTTPError) -> Response:
    """Render a routing error, a validation error or an unhandled exception."""
    code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = render_error(ApiError(error.status_code, code, describe_framework_error(error)))
    response.headers.extend(error.headers)
    return response


def describe_framework_error(error: HTTPError) -> str:
    if error.status_code == 413:
        return f"The request body exceeds the limit of {request.max_content_length} bytes."
    field_errors = [
        f"{field_path}: {messages[0]}"
        for errors_by_field in error.detail.values()
        for field_path, messages in errors_by_field.items()
    ]
    return "; ".join(field_errors[:10]) or str(error.message)


def discard_request_body() -> None:
    """Read the rest of the body, up to a bound.

    Otherwise a client that is still uploading gets a broken pipe instead of the response, and
    the app takes that for being offline.
    """
    request.max_content_length = MAX_DISCARDED_BODY_BYTES
    with suppress(RequestEntityTooLarge, ClientDisconnected):
        # For a chunked body, request.stream may already have ended at the route's lower limit.
        is_chunked = request.content_length is None
        stream = (
            get_input_stream(request.environ, max_content_length=MAX_DISCARDED_BODY_BYTES)
            if is_chunked
            else request.stream
        )
        while stream.read(DISCARD_CHUNK_BYTES):
            pass
