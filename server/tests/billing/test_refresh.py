from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from flask.testing import FlaskClient
from sqlalchemy import update
from sqlalchemy.orm import Session

from reblank.billing.models import Subscription
from reblank.billing.refresh import mark_voided_subscriptions_due, refresh_due_subscriptions
from reblank.billing.subscriptions import get_next_check_time
from reblank.services import Services
from tests.billing.fake_stores import PURCHASE_TOKEN, FakePlayStore
from tests.billing.helpers import get_remaining_days, submit_receipt
from tests.clients import get_json


@pytest.fixture
def subscriber(play_store: FakePlayStore, user_client: FlaskClient, user_id: UUID) -> FlaskClient:
    """A client whose Google Play subscription has 30 days left."""
    submit_receipt(user_client, "google", play_store.set_subscription(user_id))
    return user_client


def age_last_check(session: Session, age: timedelta) -> None:
    session.execute(
        update(Subscription).values(
            checked_at=Subscription.checked_at - age, next_check_at=Subscription.next_check_at - age
        )
    )
    session.commit()


def test_periodic_check_follows_a_renewal(
    services: Services,
    session: Session,
    play_store: FakePlayStore,
    subscriber: FlaskClient,
    user_id: UUID,
) -> None:
    play_store.set_subscription(user_id, remaining_days=60)
    age_last_check(session, timedelta(days=1))

    refresh_due_subscriptions(services)

    assert get_remaining_days(subscriber) == 60


@pytest.mark.usefixtures("subscriber")
def test_periodic_check_skips_a_subscription_that_is_not_due(
    services: Services, play_store: FakePlayStore
) -> None:
    play_store.request_paths.clear()

    refresh_due_subscriptions(services)

    assert play_store.request_paths == []


def test_voided_purchase_ends_the_entitlement(
    services: Services, play_store: FakePlayStore, subscriber: FlaskClient, user_id: UUID
) -> None:
    play_store.set_subscription(user_id, "EXPIRED", remaining_days=-1)
    play_store.voided_tokens = ["token-of-the-first-page", PURCHASE_TOKEN]

    mark_voided_subscriptions_due(services)
    refresh_due_subscriptions(services)

    assert get_remaining_days(subscriber) == -1


def test_launch_check_follows_a_plan_change(
    session: Session, play_store: FakePlayStore, subscriber: FlaskClient, user_id: UUID
) -> None:
    play_store.set_subscription(user_id, productId="app.reblank.vip.year")
    age_last_check(session, timedelta(hours=2))

    assert get_json(subscriber.post("/billing/refresh"))["vipPlan"] == "year"


def test_launch_check_soon_after_another_does_not_call_the_store(
    play_store: FakePlayStore, subscriber: FlaskClient
) -> None:
    play_store.request_paths.clear()

    subscriber.post("/billing/refresh")

    assert play_store.request_paths == []


def test_unavailable_store_keeps_the_last_entitlement(
    session: Session, play_store: FakePlayStore, subscriber: FlaskClient
) -> None:
    play_store.is_down = True
    age_last_check(session, timedelta(days=1))

    assert subscriber.post("/billing/refresh").status_code == 200
    assert get_remaining_days(subscriber) == 30


@pytest.mark.parametrize(
    ("time_to_expiry", "expected_delay"),
    [
        (timedelta(days=30), timedelta(days=1)),
        (timedelta(hours=3), timedelta(hours=3)),
        (timedelta(seconds=-5), timedelta(minutes=1)),
        (timedelta(hours=-2), timedelta(hours=2)),
        (timedelta(days=-20), timedelta(days=1)),
        (timedelta(days=-61), None),
    ],
)
def test_next_check_time_depends_on_the_time_to_expiry(
    time_to_expiry: timedelta, expected_delay: timedelta | None
) -> None:
    now = datetime(2026, 1, 1, tzinfo=UTC)

    next_check_time = get_next_check_time(now + time_to_expiry, now)

    assert (next_check_time and next_check_time - now) == expected_delay
