from dataclasses import replace
from typing import Any
from uuid import UUID

import jwt
import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from tests.billing.certificates import create_chain, get_milliseconds
from tests.billing.fake_stores import FakeAppStore, create_transaction
from tests.billing.helpers import get_remaining_days, submit_receipt
from tests.clients import get_error, get_json

INVALID_RECEIPT = (422, "invalid_receipt")


def send_notification(client: FlaskClient, signed_payload: str) -> TestResponse:
    return client.post("/billing/apple-notifications", json={"signedPayload": signed_payload})


def create_notification(app_store: FakeAppStore, signed_transaction: str) -> str:
    return app_store.chain.sign({"data": {"signedTransactionInfo": signed_transaction}})


def test_purchase_grants_its_plan_until_expiry(
    app_store: FakeAppStore, user_client: FlaskClient, user_id: UUID
) -> None:
    receipt = app_store.set_subscription(
        user_id, productId="app.reblank.vip.year", expiresDate=4102444800000
    )

    account = get_json(submit_receipt(user_client, "apple", receipt))

    assert (account["vipPlan"], account["vipUntil"], account["inTrial"]) == (
        "year",
        "2100-01-01T00:00:00.000Z",
        False,
    )


def test_free_trial_sets_in_trial(
    app_store: FakeAppStore, user_client: FlaskClient, user_id: UUID
) -> None:
    receipt = app_store.set_subscription(user_id, offerDiscountType="FREE_TRIAL")

    assert get_json(submit_receipt(user_client, "apple", receipt))["inTrial"] is True


@pytest.mark.parametrize(
    ("status", "days_to_expiry", "expected_days"),
    [(2, -3, -3), (3, -3, -3), (4, -3, 6), (5, 20, 0)],
    ids=["expired", "billing retry", "grace period", "revoked"],
)
def test_status_decides_when_access_ends(
    app_store: FakeAppStore,
    user_client: FlaskClient,
    user_id: UUID,
    status: int,
    days_to_expiry: int,
    expected_days: int,
) -> None:
    expires_date = get_milliseconds(days_to_expiry)
    receipt = app_store.set_subscription(user_id, status, expiresDate=expires_date)

    submit_receipt(user_client, "apple", receipt)

    assert get_remaining_days(user_client) == expected_days


def test_receipt_replayed_after_a_refund_grants_nothing(
    app_store: FakeAppStore, user_client: FlaskClient, user_id: UUID
) -> None:
    receipt_before_refund = app_store.set_subscription(user_id)
    app_store.set_subscription(user_id, status=5, revocationDate=get_milliseconds(days=-2))

    submit_receipt(user_client, "apple", receipt_before_refund)

    assert get_remaining_days(user_client) == -2


def test_purchase_with_an_empty_account_token_is_granted_to_its_claimant(
    app_store: FakeAppStore, user_client: FlaskClient
) -> None:
    receipt = app_store.set_subscription(account_id=None, appAccountToken="")

    submit_receipt(user_client, "apple", receipt)

    assert get_remaining_days(user_client) == 30


def test_sandbox_purchase_is_checked_with_the_sandbox(
    app_store: FakeAppStore, user_client: FlaskClient, user_id: UUID
) -> None:
    submit_receipt(user_client, "apple", app_store.set_subscription(user_id, environment="Sandbox"))

    assert app_store.request_paths == ["/sandbox/inApps/v1/subscriptions/2000000001"]


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "app.reblank.coins"},
        {"environment": "Xcode"},
        {"originalTransactionId": "2000000002"},
        {"originalTransactionId": "../1"},
    ],
    ids=str,
)
def test_transaction_that_is_not_a_vip_subscription_of_this_app_is_refused(
    app_store: FakeAppStore, user_client: FlaskClient, user_id: UUID, fields: dict[str, Any]
) -> None:
    receipt = app_store.set_subscription(user_id, **fields)

    assert get_error(submit_receipt(user_client, "apple", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "options",
    [{"root": None}, {"intermediate_oid": None}, {"leaf_oid": None}, {"leaf_remaining_days": -1}],
    ids=["other root", "unmarked intermediate", "unmarked leaf", "expired leaf"],
)
def test_receipt_with_an_untrusted_chain_is_refused(
    app_store: FakeAppStore, user_client: FlaskClient, user_id: UUID, options: dict[str, Any]
) -> None:
    app_store.set_subscription(user_id)
    chain = create_chain(**{"root": app_store.chain.root, **options})

    response = submit_receipt(user_client, "apple", chain.sign(create_transaction(user_id)))

    assert get_error(response) == INVALID_RECEIPT


def test_leaf_that_the_intermediate_did_not_issue_is_refused(
    app_store: FakeAppStore, user_client: FlaskClient, user_id: UUID
) -> None:
    app_store.set_subscription(user_id)
    chain = replace(app_store.chain, leaf=create_chain().leaf)

    response = submit_receipt(user_client, "apple", chain.sign(create_transaction(user_id)))

    assert get_error(response) == INVALID_RECEIPT


def test_receipt_with_a_changed_payload_is_refused(
    app_store: FakeAppStore, user_client: FlaskClient, user_id: UUID
) -> None:
    header, _, signature = app_store.set_subscription(user_id).split(".")
    other_receipt = app_store.set_subscription(user_id, productId="app.reblank.vip.year")

    response = submit_receipt(
        user_client, "apple", f"{header}.{other_receipt.split('.')[1]}.{signature}"
    )

    assert get_error(response) == INVALID_RECEIPT


def test_unsigned_receipt_is_refused(
    app_store: FakeAppStore, user_client: FlaskClient, user_id: UUID
) -> None:
    receipt = app_store.set_subscription(user_id)
    payload = jwt.decode(receipt, options={"verify_signature": False})
    headers = {"x5c": jwt.get_unverified_header(receipt)["x5c"]}

    response = submit_receipt(user_client, "apple", jwt.encode(payload, "", "none", headers))

    assert get_error(response) == INVALID_RECEIPT


@pytest.mark.parametrize("x5c", [None, [], ["AAAA"] * 3, [1, 2, 3], "abc"], ids=str)
def test_receipt_with_a_malformed_chain_is_refused(user_client: FlaskClient, x5c: object) -> None:
    receipt = jwt.encode({}, "", "none", {"x5c": x5c})

    assert get_error(submit_receipt(user_client, "apple", receipt)) == INVALID_RECEIPT


def test_renewal_notification_extends_the_entitlement(
    app_store: FakeAppStore, client: FlaskClient, user_client: FlaskClient, user_id: UUID
) -> None:
    submit_receipt(user_client, "apple", app_store.set_subscription(user_id))
    renewal = app_store.set_subscription(user_id, expiresDate=get_milliseconds(days=60))

    send_notification(client, create_notification(app_store, renewal))

    assert get_remaining_days(user_client) == 60


def test_notification_grants_a_purchase_that_the_app_never_sent(
    app_store: FakeAppStore, client: FlaskClient, user_client: FlaskClient, user_id: UUID
) -> None:
    send_notification(client, create_notification(app_store, app_store.set_subscription(user_id)))

    assert get_remaining_days(user_client) == 30


def test_late_notification_does_not_undo_a_refund(
    app_store: FakeAppStore, client: FlaskClient, user_client: FlaskClient, user_id: UUID
) -> None:
    purchase = app_store.set_subscription(user_id)
    refund = app_store.set_subscription(user_id, status=5, revocationDate=get_milliseconds(days=-1))

    send_notification(client, create_notification(app_store, refund))
    send_notification(client, create_notification(app_store, purchase))

    assert get_remaining_days(user_client) == -1


def test_notification_without_a_known_account_is_accepted(
    app_store: FakeAppStore, client: FlaskClient
) -> None:
    notification = create_notification(app_store, app_store.set_subscription(account_id=None))

    assert send_notification(client, notification).status_code == 204


def test_notification_without_a_transaction_is_accepted(
    app_store: FakeAppStore, client: FlaskClient
) -> None:
    notification = app_store.chain.sign({"notificationType": "TEST", "data": {}})

    assert send_notification(client, notification).status_code == 204


def test_notification_from_another_signer_is_refused(client: FlaskClient) -> None:
    notification = create_chain().sign({"notificationType": "TEST", "data": {}})

    assert get_error(send_notification(client, notification)) == INVALID_RECEIPT
