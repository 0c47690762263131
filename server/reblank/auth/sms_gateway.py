"""Sends sign-in codes through an HTTP SMS gateway."""

import requests
from pydantic import HttpUrl, SecretStr

from reblank.auth.senders import DeliveryError, format_message
from reblank.config import EnvironmentSettings
from reblank.schemas import Language

TIMEOUT_SECONDS = 10


class SmsGatewaySettings(EnvironmentSettings, env_prefix="SMS_GATEWAY_"):
    url: HttpUrl
    token: SecretStr


class GatewaySmsSender:
    def __init__(self, settings: SmsGatewaySettings) -> None:
        self._settings = settings

    def send_code(self, recipient: str, code: str, language: Language) -> None:
        # `code` and `language` serve gateways that only send registered templates.
        body = {
            "to": recipient,
            "text": format_message(code, language),
            "code": code,
            "language": language,
        }
        try:
            response = requests.post(
                str(self._settings.url),
                json=body,
                headers={"Authorization": f"Bearer {self._settings.token.get_secret_value()}"},
                timeout=TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            raise DeliveryError(f"SMS delivery failed with {type(error).__name__}.") from error
        if not 200 <= response.status_code < 300:
            raise DeliveryError(f"The SMS gateway returned status {response.status_code}.")
