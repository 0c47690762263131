import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from pydantic import SecretStr
from sqlalchemy import select, update
from sqlalchemy.orm import Session
from werkzeug.test import TestResponse

from reblank.auth.models import SignInCode
from reblank.auth.senders import DeliveryError
from reblank.config import Settings
from reblank.schemas import Language
from tests.clients import (
    create_user_client,
    get_error,
    get_json,
    get_user_id,
    request_code,
    verify_code,
)

EMAIL = "lin@example.com"


class FailingSender:
    def send_code(self, recipient: str, code: str, language: Language) -> None:
        raise DeliveryError("The gateway is down.")


def post_code_request(client: FlaskClient, recipient: str, channel: str = "email") -> TestResponse:
    return client.post("/auth/request", json={"channel": channel, "recipient": recipient})


def test_code_has_six_digits(app: APIFlask) -> None:
    assert re.fullmatch(r"\d{6}", request_code(app, EMAIL))


def test_first_sign_in_creates_a_free_account(app: APIFlask) -> None:
    account = get_json(verify_code(app, EMAIL, request_code(app, EMAIL)))["account"]

    assert account | {"id": "ID", "createdAt": "TIME"} == {
        "id": "ID",
        "phone": None,
        "email": "lin@example.com",
        "createdAt": "TIME",
        "vipUntil": None,
        "vipPlan": None,
        "inTrial": False,
        "storageUsedBytes": 0,
        "storageLimitBytes": 5_368_709_120,
        "rowLimitBytes": 1_073_741_824,
    }


@pytest.mark.parametrize(
    "spelling",
    [
        "138 0013 8000",
        "138-0013-8000",
        "+86 13800138000",
        "008613800138000",
        "１３８００１３８０００",
    ],
)
def test_phone_spellings_reach_one_account(app: APIFlask, spelling: str) -> None:
    user_id = get_user_id(create_user_client(app, "13800138000", "phone"))

    assert get_user_id(create_user_client(app, spelling, "phone")) == user_id


@pytest.mark.parametrize(
    "spelling", [" Lin@Example.COM ", "ｌｉｎ＠example.com", "lin@example。com"]
)
def test_email_spellings_reach_one_account(app: APIFlask, spelling: str) -> None:
    user_id = get_user_id(create_user_client(app, EMAIL))

    assert get_user_id(create_user_client(app, spelling)) == user_id


@pytest.mark.parametrize(
    ("channel", "recipient"),
    [
        ("phone", "12345"),
        ("phone", "010-65529988"),
        ("phone", EMAIL),
        ("email", "lin"),
        ("email", ""),
        ("email", "lin@example.com\r\nBcc: wu@example.com"),
    ],
)
def test_invalid_recipient_is_refused(client: FlaskClient, channel: str, recipient: str) -> None:
    assert get_error(post_code_request(client, recipient, channel)) == (422, "invalid_recipient")


def test_pasted_code_with_spaces_is_accepted(app: APIFlask) -> None:
    code = request_code(app, EMAIL)

    assert verify_code(app, EMAIL, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_wrong_code_is_refused(app: APIFlask) -> None:
    request_code(app, EMAIL)

    assert get_error(verify_code(app, EMAIL, "wrong")) == (401, "invalid_code")


def test_code_of_another_recipient_is_refused(app: APIFlask) -> None:
    code = request_code(app, EMAIL)

    assert get_error(verify_code(app, "wu@example.com", code)) == (401, "invalid_code")


def test_code_works_once_under_concurrency(app: APIFlask) -> None:
    code = request_code(app, EMAIL)

    with ThreadPoolExecutor(4) as executor:
        statuses = executor.map(lambda _: verify_code(app, EMAIL, code).status_code, range(4))

    assert sorted(statuses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(
    app: APIFlask, session: Session, minutes: int, expected_status: int
) -> None:
    code = request_code(app, EMAIL)
    earlier_expiry = SignInCode.expires_at - timedelta(minutes=minutes)
    session.execute(update(SignInCode).values(expires_at=earlier_expiry))
    session.commit()

    assert verify_code(app, EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(app: APIFlask, failure_count: int, expected_status: int) -> None:
    code = request_code(app, EMAIL)
    for _ in range(failure_count):
        verify_code(app, EMAIL, "wrong")

    assert verify_code(app, EMAIL, code).status_code == expected_status


def test_stored_hashes_depend_on_the_secret_key(app: APIFlask, settings: Settings) -> None:
    code = request_code(app, EMAIL)
    settings.secret_key = SecretStr("another-key")

    assert get_error(verify_code(app, EMAIL, code)) == (401, "invalid_code")


def test_code_and_recipient_are_not_stored_as_text(app: APIFlask, session: Session) -> None:
    request_code(app, EMAIL)

    stored = session.scalars(select(SignInCode)).one()

    assert re.fullmatch("[0-9a-f]{128}", stored.recipient_hash + stored.code_hash)


def test_response_does_not_reveal_an_account(app: APIFlask, client: FlaskClient) -> None:
    create_user_client(app, EMAIL)

    known_response = post_code_request(client, EMAIL)
    unknown_response = post_code_request(client, "new@example.com")

    assert known_response.text.replace("lin@", "new@") == unknown_response.text


def test_immediate_resend_is_refused_with_retry_after(client: FlaskClient) -> None:
    post_code_request(client, EMAIL)

    response = post_code_request(client, EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == str(response.get_json()["retryAfterSeconds"])


def test_recipient_gets_five_codes_an_hour(app: APIFlask, client: FlaskClient) -> None:
    for _ in range(5):
        create_user_client(app, EMAIL)

    assert get_error(post_code_request(client, EMAIL)) == (429, "rate_limited")


def test_address_limit_spans_recipients(client: FlaskClient, settings: Settings) -> None:
    settings.codes_per_address_per_hour = 1
    post_code_request(client, EMAIL)

    assert get_error(post_code_request(client, "wu@example.com")) == (429, "rate_limited")


def test_verifications_are_limited_by_address(app: APIFlask, settings: Settings) -> None:
    settings.verifications_per_address_per_hour = 1
    verify_code(app, EMAIL, "wrong")

    assert get_error(verify_code(app, "wu@example.com", "wrong")) == (429, "rate_limited")


def test_failed_delivery_can_be_retried_at_once(app: APIFlask, client: FlaskClient) -> None:
    app.extensions["code_senders"]["email"] = FailingSender()

    errors = [get_error(post_code_request(client, EMAIL)) for _ in range(2)]

    assert errors == [(503, "delivery_failed"), (503, "delivery_failed")]
