from uuid import UUID

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from pydantic import ValidationError

from dev.fake_store import FakeReceipt
from reblank.billing.stores import StoreSettings, create_store_verifiers
from tests.billing.fake_stores import FakeAppStore
from tests.billing.helpers import submit_receipt
from tests.clients import get_error


@pytest.mark.parametrize("store", ["apple", "google"])
def test_production_verifiers_refuse_a_receipt_of_the_fake_store(
    user_client: FlaskClient, user_id: UUID, store: str
) -> None:
    receipt = FakeReceipt.model_validate(
        {
            "plan": "year",
            "accountId": user_id,
            "expiresAt": "2100-01-01T00:00:00Z",
            "inTrial": False,
        }
    ).model_dump_json()

    assert get_error(submit_receipt(user_client, store, receipt)) == (422, "invalid_receipt")


def test_no_store_is_configured_by_default() -> None:
    assert create_store_verifiers(StoreSettings()) == {}


def test_partly_configured_store_is_refused(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("PLAY_STORE__PACKAGE_NAME", "app.reblank")

    with pytest.raises(ValidationError, match=r"play_store\.api_url"):
        StoreSettings()


def test_purchase_in_an_unconfigured_store_can_be_retried(
    app: APIFlask, user_client: FlaskClient
) -> None:
    app.extensions["store_verifiers"] = {}

    assert get_error(submit_receipt(user_client, "google", "token")) == (502, "store_unavailable")


def test_sandbox_purchase_is_refused_without_a_sandbox_url(
    app: APIFlask,
    app_store: FakeAppStore,
    user_client: FlaskClient,
    user_id: UUID,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.delenv("APP_STORE__SANDBOX_API_URL")
    app.extensions["store_verifiers"] = create_store_verifiers(StoreSettings())
    receipt = app_store.set_subscription(user_id, environment="Sandbox")

    assert get_error(submit_receipt(user_client, "apple", receipt)) == (422, "invalid_receipt")
