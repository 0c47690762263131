"""The two stores' server APIs, on the loopback interface. Both check the caller's credentials."""

import json
import re
import time
from datetime import timedelta
from pathlib import Path
from threading import Thread
from typing import Any
from uuid import UUID

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding
from werkzeug import Request, Response
from werkzeug.serving import make_server

from reblank.clock import get_current_time
from tests.billing.certificates import create_chain, encode_private_key, get_milliseconds

APP_ID = "app.reblank"
TRANSACTION_ID = "2000000001"
PURCHASE_TOKEN = "token.AO-J1_a"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeStore:
    def __init__(self) -> None:
        self.is_down = False
        self.request_paths: list[str] = []
        self.server = make_server("127.0.0.1", 0, Request.application(self._handle_request))
        self.url = f"http://127.0.0.1:{self.server.port}"
        Thread(target=self.server.serve_forever, args=(0.01,)).start()

    def create_response(self, request: Request) -> dict[str, Any] | int:
        """Return a JSON body, or the status of an empty response."""
        raise NotImplementedError

    def _handle_request(self, request: Request) -> Response:
        self.request_paths.append(request.path)
        result = 503 if self.is_down else self.create_response(request)
        if isinstance(result, int):
            return Response(status=result)
        return Response(json.dumps(result), mimetype="application/json")


class FakeAppStore(FakeStore):
    def __init__(self, directory: Path) -> None:
        super().__init__()
        self.chain = create_chain()
        self._api_key = ec.generate_private_key(ec.SECP256R1())
        self._last_transaction: dict[str, Any] | None = None
        (directory / "root.cer").write_bytes(self.chain.root.certificate.public_bytes(Encoding.DER))
        (directory / "key.p8").write_text(encode_private_key(self._api_key))
        self.variables = {
            "APP_STORE__BUNDLE_ID": APP_ID,
            "APP_STORE__ROOT_CERTIFICATE_PATH": str(directory / "root.cer"),
            "APP_STORE__ISSUER_ID": "issuer",
            "APP_STORE__KEY_ID": "KEY1",
            "APP_STORE__PRIVATE_KEY_PATH": str(directory / "key.p8"),
            "APP_STORE__API_URL": f"{self.url}/production",
            "APP_STORE__SANDBOX_API_URL": f"{self.url}/sandbox",
        }

    def set_subscription(self, account_id: UUID | None, status: int = 1, **fields: Any) -> str:
        """Replace the subscription's last transaction, and return it as a receipt."""
        receipt = self.chain.sign(create_transaction(account_id, **fields))
        renewal_info = {"gracePeriodExpiresDate": get_milliseconds(days=6)} if status == 4 else {}
        self._last_transaction = {
            "originalTransactionId": TRANSACTION_ID,
            "status": status,
            "signedTransactionInfo": receipt,
            "signedRenewalInfo": self.chain.sign(renewal_info),
        }
        return receipt

    def create_response(self, request: Request) -> dict[str, Any] | int:
        token = request.headers["Authorization"].removeprefix("Bearer ")
        public_key = jwt.Key.load(self._api_key.public_key(), "ES256")
        claims = jwt.decode(token, public_key, ["ES256"], audience="appstoreconnect-v1")
        key_id = jwt.get_unverified_header(token)["kid"]
        if (claims["iss"], claims["bid"], key_id) != ("issuer", APP_ID, "KEY1"):
            return 401
        is_known = request.path.endswith(f"/inApps/v1/subscriptions/{TRANSACTION_ID}")
        if not is_known or self._last_transaction is None:
            return 404
        return {"bundleId": APP_ID, "data": [{"lastTransactions": [self._last_transaction]}]}


def create_transaction(account_id: UUID | None, **fields: Any) -> dict[str, Any]:
    return {
        "originalTransactionId": TRANSACTION_ID,
        "bundleId": APP_ID,
        "environment": "Production",
        "productId": "app.reblank.vip.month",
        "expiresDate": get_milliseconds(days=30),
        **({"appAccountToken": str(account_id)} if account_id else {}),
        **fields,
    }


class FakePlayStore(FakeStore):
    def __init__(self, directory: Path) -> None:
        super().__init__()
        self.purchases: dict[str, dict[str, Any]] = {}
        self.voided_tokens: list[str] = []
        self.refuses_acknowledgement = False
        self.token_delay_seconds = 0.0
        service_account = {
            "client_email": "billing@example.com",
            "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
            "token_uri": f"{self.url}/token",
        }
        (directory / "service-account.json").write_text(json.dumps(service_account))
        self.variables = {
            "PLAY_STORE__PACKAGE_NAME": APP_ID,
            "PLAY_STORE__SERVICE_ACCOUNT_PATH": str(directory / "service-account.json"),
            "PLAY_STORE__API_URL": self.url,
        }

    def set_subscription(
        self,
        account_id: UUID,
        state: str = "ACTIVE",
        remaining_days: int | None = 30,
        token: str = PURCHASE_TOKEN,
        linked_token: str | None = None,
        **line_item_fields: Any,
    ) -> str:
        """Add or replace a subscription, and return its purchase token."""
        line_item = {"productId": "app.reblank.vip.month", **line_item_fields}
        if remaining_days is not None:
            expiry_time = get_current_time() + timedelta(days=remaining_days)
            line_item["expiryTime"] = expiry_time.strftime("%Y-%m-%dT%H:%M:%S.%f000Z")
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(account_id)},
            "lineItems": [line_item],
            **({"linkedPurchaseToken": linked_token} if linked_token else {}),
        }
        return token

    def create_response(self, request: Request) -> dict[str, Any] | int:
        if request.path == "/token":
            time.sleep(self.token_delay_seconds)
            return self._create_access_token(request.form["assertion"])
        if request.headers["Authorization"] != "Bearer access-token":
            return 401
        path = request.path.removeprefix(f"/androidpublisher/v3/applications/{APP_ID}/purchases/")
        if match := re.fullmatch(r"subscriptionsv2/tokens/(.+)", path):
            return self.purchases.get(match[1], 400)
        if path == "voidedpurchases" and request.args["type"] == "1":
            return self._list_voided_purchases(int(request.args.get("token", 0)))
        match = re.fullmatch(r"subscriptions/app\.reblank\.vip\.\w+/tokens/(.+):acknowledge", path)
        if match and request.method == "POST":
            return self._acknowledge_purchase(match[1])
        return 404

    def _create_access_token(self, assertion: str) -> dict[str, Any] | int:
        public_key = jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256")
        claims = jwt.decode(assertion, public_key, ["RS256"], options={"verify_aud": False})
        if not claims["scope"].endswith("/auth/androidpublisher"):
            return 400
        return {"access_token": "access-token", "expires_in": 3600}

    def _acknowledge_purchase(self, token: str) -> int:
        if self.refuses_acknowledgement:
            return 503
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return 204

    def _list_voided_purchases(self, index: int) -> dict[str, Any]:
        """Return one purchase a page."""
        if index >= len(self.voided_tokens):
            return {}
        return {
            "voidedPurchases": [{"purchaseToken": self.voided_tokens[index]}],
            "tokenPagination": {"nextPageToken": str(index + 1)},
        }
