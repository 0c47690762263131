from pydantic import Field

from reblank.account.schemas import Account
from reblank.auth.recipients import Channel
from reblank.schemas import ApiModel, Language


class GuestSession(ApiModel):
    token: str


class RecipientInput(ApiModel):
    channel: Channel
    recipient: str = Field(
        max_length=320, description="As typed. A number without a country code is taken as +86."
    )


class CodeRequest(RecipientInput):
    language: Language = Language.ENGLISH


class CodeDelivery(ApiModel):
    recipient: str = Field(description="The normalised number or address.")
    expires_in_seconds: int
    resend_after_seconds: int


class CodeVerification(RecipientInput):
    code: str = Field(max_length=32)


class UserSession(ApiModel):
    token: str
    account: Account
