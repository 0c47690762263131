"""Request size limits for routes that take more than the default."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from reblank.errors import ApiError, ErrorCode

MEGABYTE = 1024**2
MULTIPART_OVERHEAD_BYTES = 64 * 1024

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def limit_request_size(
    max_megabytes: int, code: ErrorCode = ErrorCode.REQUEST_TOO_LARGE
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Refuse a larger body with 413 and `code`. Apply it above `blueprint.input`.

    The limit leaves room for multipart framing, so a route that needs an exact limit also calls
    `check_content_size`.
    """

    def decorate(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            request.max_content_length = max_megabytes * MEGABYTE + MULTIPART_OVERHEAD_BYTES
            try:
                return view(*args, **kwargs)
            except RequestEntityTooLarge as error:
                raise create_size_error(max_megabytes, code) from error

        return call_view

    return decorate


def check_content_size(
    content: bytes, max_megabytes: int, code: ErrorCode = ErrorCode.REQUEST_TOO_LARGE
) -> None:
    if len(content) > max_megabytes * MEGABYTE:
        raise create_size_error(max_megabytes, code)


def create_size_error(max_megabytes: int, code: ErrorCode) -> ApiError:
    return ApiError(413, code, f"The upload exceeds the limit of {max_megabytes} MB.")
