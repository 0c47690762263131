"""Follows renewals, refunds and expiry by asking the stores again."""

import logging
from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from reblank.billing.models import Subscription
from reblank.billing.play_store import PlayStoreVerifier
from reblank.billing.stores import StoreSettings, create_store_verifiers
from reblank.billing.subscriptions import get_next_check_time, synchronize_subscription
from reblank.billing.verifier import (
    InvalidReceiptError,
    Store,
    StoreUnavailableError,
    StoreVerifier,
)
from reblank.clock import get_current_time
from reblank.services import Services

# Bounds how long one run occupies the worker.
MAX_CHECKS_PER_RUN = 100
# A launch checks a subscription that is not due at most this often.
LAUNCH_CHECK_INTERVAL = timedelta(hours=1)
# Longer than the task's period, so that a failed run loses nothing.
VOIDED_PURCHASE_WINDOW = timedelta(hours=6)

logger = logging.getLogger(__name__)


def refresh_due_subscriptions(services: Services) -> None:
    verifiers = create_store_verifiers(StoreSettings())
    with services.create_session() as session:
        refresh_subscriptions(session, verifiers, Subscription.next_check_at <= get_current_time())


def mark_voided_subscriptions_due(services: Services) -> None:
    """Poll Google Play for refunds. Its notifications would need Google Cloud Pub/Sub."""
    settings = StoreSettings().play_store
    if settings is None:
        return
    now = get_current_time()
    verifier = PlayStoreVerifier(settings)
    voided_ids = list(verifier.list_voided_subscription_ids(now - VOIDED_PURCHASE_WINDOW))
    with services.engine.begin() as connection:
        connection.execute(
            update(Subscription)
            .filter_by(store=Store.GOOGLE)
            .where(Subscription.id.in_(voided_ids), Subscription.expires_at > now)
            .values(next_check_at=now)
        )


def refresh_user_subscriptions(
    session: Session, verifiers: Mapping[Store, StoreVerifier], user_id: UUID
) -> None:
    now = get_current_time()
    is_due = Subscription.next_check_at <= now
    is_stale = Subscription.checked_at <= now - LAUNCH_CHECK_INTERVAL
    is_renewable = Subscription.next_check_at.is_not(None)
    condition = (Subscription.user_id == user_id) & is_renewable & (is_due | is_stale)
    refresh_subscriptions(session, verifiers, condition)


def refresh_subscriptions(
    session: Session, verifiers: Mapping[Store, StoreVerifier], condition: ColumnElement[bool]
) -> None:
    """Synchronize the matching subscriptions. After a store's error, the last status is kept."""
    rows = session.execute(
        select(Subscription.store, Subscription.id, Subscription.expires_at)
        .where(condition, Subscription.store.in_(list(verifiers)))
        .order_by(Subscription.next_check_at)
        .limit(MAX_CHECKS_PER_RUN)
    ).all()
    unavailable_stores = set()
    for store, subscription_id, expires_at in rows:
        if store in unavailable_stores:
            continue
        try:
            synchronize_subscription(session, store, verifiers[store], subscription_id)
        except (InvalidReceiptError, StoreUnavailableError) as error:
            logger.warning("A subscription of the store %s was not refreshed: %s", store, error)
            if isinstance(error, StoreUnavailableError):
                unavailable_stores.add(store)
            session.execute(
                update(Subscription)
                .filter_by(store=store, id=subscription_id)
                .values(next_check_at=get_next_check_time(expires_at, get_current_time()))
            )
            session.commit()
