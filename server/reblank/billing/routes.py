from collections.abc import Mapping

from apiflask import APIBlueprint
from flask import Response, current_app

from reblank.account.description import load_account
from reblank.account.schemas import Account
from reblank.auth.guards import require_user_id, token_auth
from reblank.billing.app_store import AppStoreVerifier
from reblank.billing.refresh import refresh_user_subscriptions
from reblank.billing.schemas import AppStoreNotification, PurchaseReceipt
from reblank.billing.subscriptions import synchronize_subscription
from reblank.billing.verifier import (
    InvalidReceiptError,
    Store,
    StoreUnavailableError,
    StoreVerifier,
)
from reblank.errors import ApiError, ErrorCode, render_error
from reblank.rate_limits import enforce_rate_limit
from reblank.services import get_session

# Each receipt costs a call from the store's quota.
RECEIPTS_PER_USER_PER_HOUR = 60

blueprint = APIBlueprint("billing", __name__, url_prefix="/billing")


@blueprint.post("/purchases")
@blueprint.auth_required(token_auth)
@blueprint.input(PurchaseReceipt, arg_name="purchase")
@blueprint.output(Account)
def submit_purchase(purchase: PurchaseReceipt) -> Account:
    """Verify a purchase with its store and update the entitlement.

    Repeating a receipt is safe. An expired or refunded purchase succeeds and grants nothing.
    """
    user_id = require_user_id()
    enforce_rate_limit(f"receipts:{user_id}", RECEIPTS_PER_USER_PER_HOUR)
    verifier = get_store_verifiers().get(purchase.store)
    if verifier is None:
        raise StoreUnavailableError(f"The store {purchase.store} is not configured.")
    subscription_id = verifier.get_subscription_id(purchase.receipt)
    owner_id = synchronize_subscription(
        get_session(), purchase.store, verifier, subscription_id, claimant_id=user_id
    )
    if owner_id != user_id:
        raise ApiError(
            409, ErrorCode.PURCHASE_OF_OTHER_ACCOUNT, "The purchase belongs to another account."
        )
    return load_account(user_id)


@blueprint.post("/refresh")
@blueprint.auth_required(token_auth)
@blueprint.output(Account)
def refresh_entitlement() -> Account:
    """Check the account's subscriptions with their stores, unless that happened recently.

    If a store is unavailable, the last known entitlement is returned.
    """
    refresh_user_subscriptions(get_session(), get_store_verifiers(), require_user_id())
    return load_account(require_user_id())


@blueprint.post("/apple-notifications")
@blueprint.input(AppStoreNotification, arg_name="notification")
@blueprint.output({}, status_code=204)
def receive_app_store_notification(notification: AppStoreNotification) -> str:
    """Receive an App Store Server Notification, version 2.

    It only triggers a status request, so duplicates and their order have no effect.
    """
    verifier = get_store_verifiers().get(Store.APPLE)
    if not isinstance(verifier, AppStoreVerifier):
        raise ApiError(404, ErrorCode.NOT_FOUND, "The App Store is not configured.")
    if subscription_id := verifier.get_notified_subscription_id(notification.signed_payload):
        synchronize_subscription(get_session(), Store.APPLE, verifier, subscription_id)
    return ""


@blueprint.errorhandler(InvalidReceiptError)
def render_invalid_receipt(error: InvalidReceiptError) -> Response:
    return render_error(ApiError(422, ErrorCode.INVALID_RECEIPT, str(error)))


@blueprint.errorhandler(StoreUnavailableError)
def render_unavailable_store(error: StoreUnavailableError) -> Response:
    current_app.logger.warning("A store is unavailable: %s", error)
    return render_error(ApiError(502, ErrorCode.STORE_UNAVAILABLE, str(error)))


def get_store_verifiers() -> Mapping[Store, StoreVerifier]:
    verifiers: Mapping[Store, StoreVerifier] = current_app.extensions["store_verifiers"]
    return verifiers
