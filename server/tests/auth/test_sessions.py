import hashlib
import json
import re
from datetime import timedelta
from uuid import uuid4

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from reblank.__main__ import OPENAPI_PATH
from reblank.auth.models import AuthSession
from reblank.auth.sessions import purge_expired_credentials
from reblank.services import Services
from tests.clients import create_token_client, create_user_client, get_error, get_json

PROTECTED_OPERATIONS = [
    (method.upper(), path)
    for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, operation in operations.items()
    if "security" in operation
]


def age_sessions(session: Session, days: int) -> None:
    earlier_expiry = AuthSession.expires_at - timedelta(days=days)
    session.execute(update(AuthSession).values(expires_at=earlier_expiry))
    session.commit()


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_signed_out_request_is_refused(client: FlaskClient, method: str, path: str) -> None:
    url = re.sub(r"\{\w*[iI]d\}|\{key\}", str(uuid4()), path)

    response = client.open(re.sub(r"\{\w+\}", "1", url), method=method)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/account"),
        ("DELETE", "/account"),
        ("GET", "/sync"),
        ("PUT", "/sync"),
        ("PUT", "/objects/key"),
    ],
)
def test_guest_cannot_use_account_routes(guest_client: FlaskClient, method: str, path: str) -> None:
    response = guest_client.open(path, method=method, json={"rows": {}})

    assert get_error(response) == (403, "account_required")


@pytest.mark.parametrize(("method", "path"), [("PUT", "/sync"), ("POST", "/word/export")])
def test_guest_is_refused_before_a_large_body_is_parsed(
    guest_client: FlaskClient, method: str, path: str
) -> None:
    assert guest_client.open(path, method=method, data="{").status_code == 403


def test_unknown_token_is_refused(app: APIFlask) -> None:
    assert get_error(create_token_client(app, "unknown").get("/account")) == (401, "unauthorized")


def test_token_is_stored_as_its_hash(client: FlaskClient, session: Session) -> None:
    token = get_json(client.post("/auth/guest"))["token"]

    stored_hash = session.scalar(select(AuthSession.token_hash))

    assert stored_hash == hashlib.sha256(token.encode()).hexdigest()


def test_sign_out_revokes_the_token(user_client: FlaskClient) -> None:
    assert user_client.post("/auth/sign-out").status_code == 204

    assert get_error(user_client.get("/account")) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(app: APIFlask, user_client: FlaskClient) -> None:
    other_device = create_user_client(app, "user@example.com")

    user_client.post("/auth/sign-out")

    assert other_device.get("/account").status_code == 200


def test_idle_session_expires(user_client: FlaskClient, session: Session) -> None:
    age_sessions(session, days=180)

    assert get_error(user_client.get("/account")) == (401, "unauthorized")


def test_use_extends_a_session(user_client: FlaskClient, session: Session) -> None:
    age_sessions(session, days=170)
    user_client.get("/account")
    age_sessions(session, days=170)

    assert user_client.get("/account").status_code == 200


@pytest.mark.usefixtures("guest_client", "user_client")
def test_purge_deletes_expired_guests_before_expired_users(
    services: Services, session: Session
) -> None:
    age_sessions(session, days=181)

    purge_expired_credentials(services)

    assert session.scalars(select(AuthSession.user_id.is_not(None))).all() == [True]
