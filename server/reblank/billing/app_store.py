"""Verifies App Store subscriptions with the App Store Server API."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from cryptography import x509
from pydantic import AwareDatetime, BaseModel, Field, FilePath, HttpUrl, field_validator

from reblank.account.models import VipPlan
from reblank.billing.apple_signatures import verify_signed_data
from reblank.billing.store_api import StoreModel, call_store_api, parse_store_response
from reblank.billing.verifier import InvalidReceiptError, SubscriptionStatus, get_plan
from reblank.clock import get_current_time

ACTIVE_STATUS = 1
GRACE_PERIOD_STATUS = 4
API_TOKEN_LIFETIME = timedelta(minutes=5)


class AppStoreSettings(BaseModel):
    bundle_id: str
    root_certificate_path: FilePath
    issuer_id: str
    key_id: str
    private_key_path: FilePath
    api_url: HttpUrl
    # Without it, sandbox purchases are refused. App Review and TestFlight need it.
    sandbox_api_url: HttpUrl | None = None


class Transaction(StoreModel):
    original_transaction_id: str = Field(pattern=r"^[0-9]+$")
    bundle_id: str
    environment: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    offer_discount_type: str | None = None
    app_account_token: UUID | None = None

    @field_validator("app_account_token", mode="before")
    @classmethod
    def ignore_empty_token(cls, value: object) -> object:
        """Apple documents an empty string for a purchase that names no account."""
        return None if value == "" else value


class RenewalInfo(StoreModel):
    grace_period_expires_date: AwareDatetime


class LastTransaction(StoreModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class NotificationData(StoreModel):
    signed_transaction_info: str | None = None


class Notification(StoreModel):
    data: NotificationData | None = None


class AppStoreVerifier:
    """A subscription id is `<environment>/<originalTransactionId>`."""

    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._root = x509.load_der_x509_certificate(settings.root_certificate_path.read_bytes())
        self._private_key = jwt.Key.load(settings.private_key_path.read_text(), "ES256")

    def get_subscription_id(self, receipt: str) -> str:
        transaction = self._verify_transaction(receipt)
        return f"{transaction.environment}/{transaction.original_transaction_id}"

    def get_notified_subscription_id(self, signed_payload: str) -> str | None:
        """Verify a version 2 server notification. Returns None if it has no transaction."""
        data = verify_signed_data(Notification, signed_payload, self._root).data
        if data is None or data.signed_transaction_info is None:
            return None
        return self.get_subscription_id(data.signed_transaction_info)

    def fetch_status(self, subscription_id: str) -> SubscriptionStatus:
        last_transaction = self._fetch_last_transaction(subscription_id)
        transaction = self._verify_transaction(last_transaction.signed_transaction_info)
        return SubscriptionStatus(
            plan=get_plan(transaction.product_id),
            expires_at=self._get_expiry_time(last_transaction, transaction),
            in_trial=transaction.offer_discount_type == "FREE_TRIAL",
            account_id=transaction.app_account_token,
        )

    def acknowledge_purchase(self, subscription_id: str, plan: VipPlan) -> None:
        """Do nothing: the app finishes App Store transactions."""

    def _verify_transaction(self, signed_transaction: str) -> Transaction:
        transaction = verify_signed_data(Transaction, signed_transaction, self._root)
        if transaction.bundle_id != self._settings.bundle_id:
            raise InvalidReceiptError("bundleId belongs to another app.")
        return transaction

    def _fetch_last_transaction(self, subscription_id: str) -> LastTransaction:
        environment, _, transaction_id = subscription_id.partition("/")
        api_urls = {"Production": self._settings.api_url, "Sandbox": self._settings.sandbox_api_url}
        api_url = api_urls.get(environment)
        if api_url is None:
            raise InvalidReceiptError(f"The environment {environment} is not configured.")
        path = f"/inApps/v1/subscriptions/{transaction_id}"
        body = call_store_api("GET", api_url, path, self._create_api_token())
        for group in parse_store_response(StatusResponse, body).data:
            for last_transaction in group.last_transactions:
                if last_transaction.original_transaction_id == transaction_id:
                    return last_transaction
        raise InvalidReceiptError("The store lists no subscription for originalTransactionId.")

    def _get_expiry_time(
        self, last_transaction: LastTransaction, transaction: Transaction
    ) -> datetime:
        if transaction.revocation_date:
            return min(transaction.revocation_date, transaction.expires_date)
        if last_transaction.status == ACTIVE_STATUS:
            return transaction.expires_date
        if last_transaction.status == GRACE_PERIOD_STATUS:
            signed_info = last_transaction.signed_renewal_info
            renewal_info = verify_signed_data(RenewalInfo, signed_info, self._root)
            return renewal_info.grace_period_expires_date
        return min(transaction.expires_date, get_current_time())

    def _create_api_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._settings.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
        }
        headers = {"kid": self._settings.key_id}
        return jwt.encode(claims, self._private_key, algorithm="ES256", headers=headers)
