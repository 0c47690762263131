"""Test clients that authenticate through the real routes, and readers for their responses."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy.orm import Session
from werkzeug.test import TestResponse

from dev.fake_senders import FakeCodeSender
from reblank.account.models import User, VipPlan
from reblank.clock import get_current_time


def get_json(response: TestResponse) -> Any:
    """Return the body of a successful response."""
    assert response.status_code < 300, response.text
    return response.get_json()


def get_error(response: TestResponse) -> tuple[int, str]:
    """Return the status and code of an error response."""
    assert response.status_code >= 400, response.status_code
    return response.status_code, response.get_json()["code"]


def create_token_client(app: Flask, token: str) -> FlaskClient:
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_guest_client(app: Flask) -> FlaskClient:
    return create_token_client(app, get_json(app.test_client().post("/auth/guest"))["token"])


def request_code(app: Flask, recipient: str, channel: str = "email") -> str:
    """Request a code and return the one that the fake sender received."""
    body = {"channel": channel, "recipient": recipient}
    delivery = get_json(app.test_client().post("/auth/request", json=body))
    sender: FakeCodeSender = app.extensions["code_senders"][channel]
    return sender.last_codes[delivery["recipient"]]


def verify_code(app: Flask, recipient: str, code: str, channel: str = "email") -> TestResponse:
    body = {"channel": channel, "recipient": recipient, "code": code}
    return app.test_client().post("/auth/verify", json=body)


def create_user_client(app: Flask, recipient: str, channel: str = "email") -> FlaskClient:
    response = verify_code(app, recipient, request_code(app, recipient, channel), channel)
    return create_token_client(app, get_json(response)["token"])


def get_user_id(client: FlaskClient) -> UUID:
    return UUID(get_json(client.get("/account"))["id"])


def grant_vip(
    session: Session, client: FlaskClient, duration: timedelta = timedelta(days=30)
) -> None:
    user = session.get_one(User, get_user_id(client))
    user.vip_until = get_current_time() + duration
    user.vip_plan = VipPlan.MONTH
    session.commit()
