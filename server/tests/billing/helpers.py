from datetime import datetime, timedelta

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from reblank.clock import get_current_time
from tests.clients import get_json


def submit_receipt(client: FlaskClient, store: str, receipt: str) -> TestResponse:
    return client.post("/billing/purchases", json={"store": store, "receipt": receipt})


def get_remaining_days(client: FlaskClient) -> int | None:
    """Return the whole days until the account's vipUntil, which are negative after it."""
    vip_until = get_json(client.get("/account"))["vipUntil"]
    if vip_until is None:
        return None
    return round((datetime.fromisoformat(vip_until) - get_current_time()) / timedelta(days=1))
