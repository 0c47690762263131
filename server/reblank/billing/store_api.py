"""HTTP calls to a store's server API."""

from collections.abc import Mapping
from typing import TypeVar

import requests
from pydantic import BaseModel, ConfigDict, HttpUrl, ValidationError
from pydantic.alias_generators import to_camel

from reblank.billing.verifier import InvalidReceiptError, StoreUnavailableError

TIMEOUT_SECONDS = 15
# Both stores answer a malformed, unknown or long-expired id with one of these.
INVALID_RECEIPT_STATUSES = {400, 404, 410}


class StoreModel(BaseModel):
    """The fields of a store's JSON that the server reads. Other fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


Model = TypeVar("Model", bound=StoreModel)


def call_store_api(
    method: str, base_url: HttpUrl, path: str, token: str, params: Mapping[str, str] | None = None
) -> bytes:
    try:
        response = requests.request(
            method,
            str(base_url).rstrip("/") + path,
            params=params,
            json={} if method == "POST" else None,
            headers={"Authorization": f"Bearer {token}"},
            timeout=TIMEOUT_SECONDS,
            allow_redirects=False,
        )
    except requests.RequestException as error:
        # The exception's own text has the URL, which contains the purchase token.
        raise StoreUnavailableError(f"The request failed with {type(error).__name__}.") from None
    if response.status_code in INVALID_RECEIPT_STATUSES:
        raise InvalidReceiptError(f"The store returned status {response.status_code}.")
    if not 200 <= response.status_code < 300:
        raise StoreUnavailableError(f"The store returned status {response.status_code}.")
    return response.content


def parse_store_response(model: type[Model], body: bytes) -> Model:
    try:
        return model.model_validate_json(body)
    except ValidationError as error:
        raise StoreUnavailableError(f"The response is not a {model.__name__}.") from error
