"""The interfaces through which sign-in codes are delivered."""

from typing import Protocol

from reblank.auth.codes import CODE_LIFETIME
from reblank.schemas import Language

MESSAGE_TEMPLATES = {
    Language.ENGLISH: (
        "Your Reblank code is {code}. It is valid for {minutes} minutes. "
        "If you did not ask for it, ignore this message."
    ),
    Language.CHINESE: "你的再练卷验证码是 {code}，{minutes} 分钟内有效。如非本人操作，请忽略。",
}


class DeliveryError(Exception):
    """A code was not delivered. The message names neither the code nor the recipient."""


class SmsSender(Protocol):
    def send_code(self, recipient: str, code: str, language: Language) -> None:
        """Send `code` to an E.164 number, or raise DeliveryError."""


class MailSender(Protocol):
    def send_code(self, recipient: str, code: str, language: Language) -> None:
        """Send `code` to an e-mail address, or raise DeliveryError."""


def format_message(code: str, language: Language) -> str:
    return MESSAGE_TEMPLATES[language].format(code=code, minutes=CODE_LIFETIME.seconds // 60)
