from uuid import UUID

import pytest
from flask.testing import FlaskClient

from tests.billing.fake_stores import FakePlayStore
from tests.billing.helpers import get_remaining_days, submit_receipt
from tests.clients import get_error, get_json


def test_purchase_grants_its_plan_until_expiry(
    play_store: FakePlayStore, user_client: FlaskClient, user_id: UUID
) -> None:
    token = play_store.set_subscription(
        user_id,
        remaining_days=None,
        productId="app.reblank.vip.quarter",
        expiryTime="2100-01-01T00:00:00.045123456Z",
        offerPhase={"basePrice": {}},
    )

    account = get_json(submit_receipt(user_client, "google", token))

    assert (account["vipPlan"], account["vipUntil"], account["inTrial"]) == (
        "quarter",
        "2100-01-01T00:00:00.045Z",
        False,
    )


def test_free_trial_sets_in_trial(
    play_store: FakePlayStore, user_client: FlaskClient, user_id: UUID
) -> None:
    token = play_store.set_subscription(user_id, offerPhase={"freeTrial": {}})

    assert get_json(submit_receipt(user_client, "google", token))["inTrial"] is True


@pytest.mark.parametrize(
    ("state", "expected_days"),
    [
        ("ACTIVE", 30),
        ("IN_GRACE_PERIOD", 30),
        ("CANCELED", 30),
        ("ON_HOLD", 0),
        ("PAUSED", 0),
        ("EXPIRED", 0),
    ],
)
def test_state_decides_when_access_ends(
    play_store: FakePlayStore,
    user_client: FlaskClient,
    user_id: UUID,
    state: str,
    expected_days: int,
) -> None:
    submit_receipt(user_client, "google", play_store.set_subscription(user_id, state))

    assert get_remaining_days(user_client) == expected_days


def test_purchase_is_acknowledged_once(
    play_store: FakePlayStore, user_client: FlaskClient, user_id: UUID
) -> None:
    token = play_store.set_subscription(user_id)

    submit_receipt(user_client, "google", token)
    submit_receipt(user_client, "google", token)

    assert sum(path.endswith(":acknowledge") for path in play_store.request_paths) == 1


def test_failed_acknowledgement_keeps_the_grant_and_asks_for_a_retry(
    play_store: FakePlayStore, user_client: FlaskClient, user_id: UUID
) -> None:
    play_store.refuses_acknowledgement = True

    response = submit_receipt(user_client, "google", play_store.set_subscription(user_id))

    assert get_error(response) == (502, "store_unavailable")
    assert get_remaining_days(user_client) == 30


def test_slow_oauth_token_request_times_out(
    play_store: FakePlayStore, user_client: FlaskClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("reblank.billing.play_store.TIMEOUT_SECONDS", 0.05)
    play_store.token_delay_seconds = 1

    assert get_error(submit_receipt(user_client, "google", "token")) == (502, "store_unavailable")


def test_pending_payment_is_refused(
    play_store: FakePlayStore, user_client: FlaskClient, user_id: UUID
) -> None:
    token = play_store.set_subscription(user_id, "PENDING", remaining_days=None)

    assert get_error(submit_receipt(user_client, "google", token)) == (422, "invalid_receipt")


def test_token_that_the_store_does_not_know_is_refused(user_client: FlaskClient) -> None:
    assert get_error(submit_receipt(user_client, "google", "unknown")) == (422, "invalid_receipt")


@pytest.mark.parametrize("receipt", ["..", "a/b", "a?b=c", "a\0", "票据", "a" * 2001])
def test_malformed_token_never_reaches_the_store(
    play_store: FakePlayStore, user_client: FlaskClient, receipt: str
) -> None:
    assert get_error(submit_receipt(user_client, "google", receipt)) == (422, "invalid_receipt")
    assert play_store.request_paths == []


def test_replaced_subscription_stops_granting(
    play_store: FakePlayStore, user_client: FlaskClient, user_id: UUID
) -> None:
    old_token = play_store.set_subscription(user_id, remaining_days=300, token="old")
    new_token = play_store.set_subscription(user_id, token="new", linked_token=old_token)

    submit_receipt(user_client, "google", new_token)
    submit_receipt(user_client, "google", old_token)

    assert get_remaining_days(user_client) == 30
