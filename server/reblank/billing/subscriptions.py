"""Records what a store says about a subscription, and derives the owner's entitlement."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session, aliased

from reblank.account.models import User
from reblank.billing.models import Subscription
from reblank.billing.verifier import Store, StoreVerifier, SubscriptionStatus
from reblank.clock import get_current_time

MIN_CHECK_INTERVAL = timedelta(minutes=1)
MAX_CHECK_INTERVAL = timedelta(days=1)
# Both stores retry a failed payment for at most this long.
BILLING_RETRY_PERIOD = timedelta(days=60)


def synchronize_subscription(
    session: Session,
    store: Store,
    verifier: StoreVerifier,
    subscription_id: str,
    claimant_id: UUID | None = None,
) -> UUID | None:
    """Fetch the subscription's status, commit it, and return its owner's id.

    The owner is the first that exists of: the account named at the purchase, the recorded owner,
    and `claimant_id`. Without an owner nothing is recorded.
    """
    # The lock spans the fetch, so that an older status never overwrites a newer one.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"{store}:{subscription_id}"))))
    status = verifier.fetch_status(subscription_id)
    subscription = session.get(Subscription, (store, subscription_id), populate_existing=True)
    previous_owner_id = subscription.user_id if subscription else None
    buyer = session.get(User, status.account_id) if status.account_id else None
    owner_id = buyer.id if buyer else previous_owner_id or claimant_id
    if owner_id is None:
        session.rollback()
        return None

    save_status(session, store, subscription_id, owner_id, status)
    replaced_owner_id = session.scalar(
        select(Subscription.user_id).filter_by(store=store, id=status.replaced_subscription_id)
    )
    for user_id in sorted(filter(None, {owner_id, previous_owner_id, replaced_owner_id})):
        update_entitlement(session, user_id)
    session.commit()
    if status.needs_acknowledgement:
        verifier.acknowledge_purchase(subscription_id, status.plan)
    return owner_id


def save_status(
    session: Session, store: Store, subscription_id: str, owner_id: UUID, status: SubscriptionStatus
) -> None:
    now = get_current_time()
    session.merge(
        Subscription(
            store=store,
            id=subscription_id,
            user_id=owner_id,
            plan=status.plan,
            expires_at=status.expires_at,
            in_trial=status.in_trial,
            replaced_subscription_id=status.replaced_subscription_id,
            checked_at=now,
            next_check_at=get_next_check_time(status.expires_at, now),
        )
    )


def get_next_check_time(expires_at: datetime, now: datetime) -> datetime | None:
    """Check daily and at expiry, then at doubling intervals while the store may still renew."""
    if expires_at > now:
        return min(expires_at, now + MAX_CHECK_INTERVAL)
    time_since_expiry = now - expires_at
    if time_since_expiry > BILLING_RETRY_PERIOD:
        return None
    return now + min(max(time_since_expiry, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)


def update_entitlement(session: Session, user_id: UUID) -> None:
    """Copy the user's latest-expiring subscription to the user's row, ignoring replaced ones."""
    # FOR NO KEY UPDATE does not deadlock with the lock that a subscription's insert takes.
    user = session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        return
    successor = aliased(Subscription)
    is_replaced = exists().where(
        successor.store == Subscription.store, successor.replaced_subscription_id == Subscription.id
    )
    latest = session.execute(
        select(Subscription.expires_at, Subscription.plan, Subscription.in_trial)
        .where(Subscription.user_id == user_id, ~is_replaced)
        .order_by(Subscription.expires_at.desc())
    ).first()
    user.vip_until, user.vip_plan, user.in_trial = latest or (None, None, False)
