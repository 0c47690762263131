"""Accepts the receipts of the app's FakeBilling, in place of both stores."""

from uuid import UUID

from pydantic import ValidationError

from reblank.account.models import VipPlan
from reblank.billing.verifier import InvalidReceiptError, SubscriptionStatus
from reblank.schemas import ApiModel, Timestamp


class FakeReceipt(ApiModel):
    plan: VipPlan
    account_id: UUID
    expires_at: Timestamp
    in_trial: bool


class FakeStoreVerifier:
    """A receipt is the JSON of a FakeReceipt, and is its own subscription id."""

    def get_subscription_id(self, receipt: str) -> str:
        return receipt

    def fetch_status(self, subscription_id: str) -> SubscriptionStatus:
        try:
            receipt = FakeReceipt.model_validate_json(subscription_id)
        except ValidationError as error:
            raise InvalidReceiptError("receipt is not a FakeReceipt.") from error
        return SubscriptionStatus(
            plan=receipt.plan,
            expires_at=receipt.expires_at,
            in_trial=receipt.in_trial,
            account_id=receipt.account_id,
        )

    def acknowledge_purchase(self, subscription_id: str, plan: VipPlan) -> None:
        """Do nothing: a fake purchase needs no acknowledgement."""
