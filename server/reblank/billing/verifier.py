"""What the server needs from a store."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from reblank.account.models import VipPlan

# src/platform/billing.ts has the same product ids.
PRODUCT_IDS_BY_PLAN = {plan: f"app.reblank.vip.{plan}" for plan in VipPlan}
PLANS_BY_PRODUCT_ID = {product_id: plan for plan, product_id in PRODUCT_IDS_BY_PLAN.items()}


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class InvalidReceiptError(Exception):
    """The receipt is not a store's proof of a VIP purchase in this app. The message omits it."""


class StoreUnavailableError(Exception):
    """The store gave no usable response. A later attempt can succeed."""


@dataclass(frozen=True)
class SubscriptionStatus:
    plan: VipPlan
    # When access ends or ended, allowing for a grace period and for a refund.
    expires_at: datetime
    in_trial: bool
    # The account that the app named at the purchase.
    account_id: UUID | None
    # The earlier subscription that a plan change or a resubscription replaced.
    replaced_subscription_id: str | None = None
    needs_acknowledgement: bool = False


class StoreVerifier(Protocol):
    """Each method can raise InvalidReceiptError or StoreUnavailableError."""

    def get_subscription_id(self, receipt: str) -> str:
        """Return the id that all receipts of the same subscription share."""

    def fetch_status(self, subscription_id: str) -> SubscriptionStatus:
        """Ask the store for the current status, because a receipt can predate a refund."""

    def acknowledge_purchase(self, subscription_id: str, plan: VipPlan) -> None:
        """Tell the store that the purchase was granted."""


def get_plan(product_id: str) -> VipPlan:
    if product_id not in PLANS_BY_PRODUCT_ID:
        raise InvalidReceiptError("The product is not a VIP plan.")
    return PLANS_BY_PRODUCT_ID[product_id]
