import logging

from reblank.schemas import Language

logger = logging.getLogger(__name__)


class FakeCodeSender:
    """An SmsSender and MailSender that logs each code and keeps each recipient's last one."""

    def __init__(self) -> None:
        self.last_codes: dict[str, str] = {}

    def send_code(self, recipient: str, code: str, language: Language) -> None:
        self.last_codes[recipient] = code
        logger.info("Sign-in code for %s: %s", recipient, code)
