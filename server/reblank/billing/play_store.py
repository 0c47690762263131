"""Verifies Google Play subscriptions with the Google Play Developer API."""

import re
from collections.abc import Iterator, Mapping
from datetime import datetime
from functools import partial
from threading import Lock
from uuid import UUID

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AwareDatetime, BaseModel, Field, FilePath, HttpUrl

from reblank.account.models import VipPlan
from reblank.billing.store_api import (
    TIMEOUT_SECONDS,
    StoreModel,
    call_store_api,
    parse_store_response,
)
from reblank.billing.verifier import (
    PRODUCT_IDS_BY_PLAN,
    InvalidReceiptError,
    StoreUnavailableError,
    SubscriptionStatus,
    get_plan,
)
from reblank.clock import get_current_time

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# A token becomes one segment of a URL path and a database key.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
# A cancelled subscription stays paid until its expiry time.
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class PlayStoreSettings(BaseModel):
    package_name: str
    service_account_path: FilePath
    api_url: HttpUrl


class LineItem(StoreModel):
    product_id: str
    # Absent while the payment is pending.
    expiry_time: AwareDatetime | None = None
    # Has one key, which names the current phase.
    offer_phase: dict[str, object] = {}


class AccountIdentifiers(StoreModel):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class VoidedPurchase(StoreModel):
    purchase_token: str


class TokenPagination(StoreModel):
    next_page_token: str | None = None


class VoidedPurchasePage(StoreModel):
    voided_purchases: list[VoidedPurchase] = []
    token_pagination: TokenPagination = TokenPagination()


class PlayStoreVerifier:
    """A subscription id is the purchase token."""

    def __init__(self, settings: PlayStoreSettings) -> None:
        self._settings = settings
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.service_account_path, scopes=[OAUTH_SCOPE]
        )
        self._credentials_lock = Lock()

    def get_subscription_id(self, receipt: str) -> str:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a purchase token.")
        return receipt

    def fetch_status(self, subscription_id: str) -> SubscriptionStatus:
        body = self._call_api("GET", f"subscriptionsv2/tokens/{subscription_id}")
        purchase = parse_store_response(SubscriptionPurchase, body)
        line_item = purchase.line_items[0]
        if line_item.expiry_time is None:
            raise InvalidReceiptError("The purchase has not been paid.")
        is_entitled = purchase.subscription_state in ENTITLED_STATES
        expires_at = line_item.expiry_time
        is_acknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return SubscriptionStatus(
            plan=get_plan(line_item.product_id),
            expires_at=expires_at if is_entitled else min(expires_at, get_current_time()),
            in_trial="freeTrial" in line_item.offer_phase,
            account_id=purchase.external_account_identifiers.obfuscated_external_account_id,
            replaced_subscription_id=purchase.linked_purchase_token,
            needs_acknowledgement=is_entitled and not is_acknowledged,
        )

    def acknowledge_purchase(self, subscription_id: str, plan: VipPlan) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        product_id = PRODUCT_IDS_BY_PLAN[plan]
        self._call_api("POST", f"subscriptions/{product_id}/tokens/{subscription_id}:acknowledge")

    def list_voided_subscription_ids(self, start_time: datetime) -> Iterator[str]:
        """Yield the subscriptions with a refund or a chargeback since `start_time`."""
        # Type 1 includes subscriptions.
        params = {"type": "1", "startTime": str(int(start_time.timestamp() * 1000))}
        while True:
            body = self._call_api("GET", "voidedpurchases", params)
            page = parse_store_response(VoidedPurchasePage, body)
            yield from (purchase.purchase_token for purchase in page.voided_purchases)
            if not page.token_pagination.next_page_token:
                return
            params["token"] = page.token_pagination.next_page_token

    def _call_api(self, method: str, path: str, params: Mapping[str, str] | None = None) -> bytes:
        prefix = f"/androidpublisher/v3/applications/{self._settings.package_name}/purchases/"
        token = self._get_access_token()
        return call_store_api(method, self._settings.api_url, prefix + path, token, params)

    def _get_access_token(self) -> str:
        # AuthorizedSession is avoided because it also contacts hosts that no setting names.
        with self._credentials_lock:
            if not self._credentials.valid:
                try:
                    self._credentials.refresh(partial(Request(), timeout=TIMEOUT_SECONDS))
                except GoogleAuthError as error:
                    message = f"The OAuth token request failed with {type(error).__name__}."
                    raise StoreUnavailableError(message) from error
            return str(self._credentials.token)
