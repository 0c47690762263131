"""A purchase belongs to one account."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from flask.testing import FlaskClient

from tests.billing.fake_stores import FakeAppStore, FakePlayStore
from tests.billing.helpers import get_remaining_days, submit_receipt
from tests.clients import get_error, get_user_id

OTHER_ACCOUNT = (409, "purchase_of_other_account")


def test_guest_cannot_submit_a_purchase(guest_client: FlaskClient) -> None:
    assert get_error(submit_receipt(guest_client, "google", "token")) == (403, "account_required")


def test_receipt_of_another_account_grants_nothing(
    app_store: FakeAppStore, other_user_client: FlaskClient, user_id: UUID
) -> None:
    response = submit_receipt(other_user_client, "apple", app_store.set_subscription(user_id))

    assert get_error(response) == OTHER_ACCOUNT
    assert get_remaining_days(other_user_client) is None


def test_purchase_without_an_account_goes_to_one_of_two_concurrent_claimants(
    app_store: FakeAppStore, user_client: FlaskClient, other_user_client: FlaskClient
) -> None:
    receipt = app_store.set_subscription(account_id=None)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda client: submit_receipt(client, "apple", receipt),
            [user_client, other_user_client],
        )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_purchase_of_a_deleted_account_can_be_restored_to_a_new_one(
    play_store: FakePlayStore,
    user_client: FlaskClient,
    other_user_client: FlaskClient,
    user_id: UUID,
) -> None:
    token = play_store.set_subscription(user_id)
    submit_receipt(user_client, "google", token)
    user_client.delete("/account")

    submit_receipt(other_user_client, "google", token)

    assert get_remaining_days(other_user_client) == 30


def test_resubscribing_from_another_account_moves_the_subscription(
    app_store: FakeAppStore, user_client: FlaskClient, other_user_client: FlaskClient, user_id: UUID
) -> None:
    submit_receipt(user_client, "apple", app_store.set_subscription(user_id))
    new_receipt = app_store.set_subscription(get_user_id(other_user_client))

    submit_receipt(other_user_client, "apple", new_receipt)

    assert (get_remaining_days(user_client), get_remaining_days(other_user_client)) == (None, 30)


def test_later_of_two_subscriptions_decides_the_entitlement(
    app_store: FakeAppStore, play_store: FakePlayStore, user_client: FlaskClient, user_id: UUID
) -> None:
    submit_receipt(user_client, "google", play_store.set_subscription(user_id, remaining_days=90))
    submit_receipt(user_client, "apple", app_store.set_subscription(user_id))

    assert get_remaining_days(user_client) == 90
