"""Sends sign-in codes by SMTP."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

from pydantic import EmailStr, SecretStr

from reblank.auth.senders import DeliveryError, format_message
from reblank.config import EnvironmentSettings
from reblank.schemas import Language

TIMEOUT_SECONDS = 10
SUBJECTS = {Language.ENGLISH: "Your Reblank sign-in code", Language.CHINESE: "再练卷登录验证码"}


class SmtpSettings(EnvironmentSettings, env_prefix="SMTP_"):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    from_address: EmailStr


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_code(self, recipient: str, code: str, language: Language) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = f"Reblank <{settings.from_address}>"
        message["To"] = recipient
        message["Subject"] = SUBJECTS[language]
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=settings.from_address.partition("@")[2])
        message.set_content(format_message(code, language), cte="quoted-printable")
        try:
            with self._connect() as connection:
                if settings.security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if settings.username:
                    connection.login(settings.username, settings.password.get_secret_value())
                connection.send_message(message)
        except OSError as error:
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}.") from error

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)
