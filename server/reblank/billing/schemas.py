from pydantic import ConfigDict, Field

from reblank.billing.verifier import Store
from reblank.schemas import ApiModel

MAX_RECEIPT_LENGTH = 32_000


class PurchaseReceipt(ApiModel):
    store: Store
    receipt: str = Field(
        min_length=1,
        max_length=MAX_RECEIPT_LENGTH,
        description="Apple's signed transaction or Google's purchase token.",
    )


class AppStoreNotification(ApiModel):
    # Apple may add fields.
    model_config = ConfigDict(extra="ignore")

    signed_payload: str
