import email
import email.policy
from collections.abc import Iterator
from email.message import EmailMessage
from typing import Literal

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session
from pydantic import SecretStr

from reblank.auth.senders import DeliveryError
from reblank.auth.smtp import SmtpMailSender, SmtpSettings
from reblank.schemas import Language
from tests.loopback import find_free_port


class Inbox:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if not session.authenticated:
            return "530 Authentication required"
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"


def check_login(
    server: SMTP, session: Session, envelope: Envelope, mechanism: str, login: object
) -> AuthResult:
    return AuthResult(success=login == LoginPassword(b"reblank", b"correct"), handled=False)


@pytest.fixture
def inbox() -> Iterator[Inbox]:
    inbox = Inbox()
    controller = Controller(
        inbox,
        hostname="127.0.0.1",
        port=inbox.port,
        ready_timeout=30,
        authenticator=check_login,
        auth_require_tls=False,
    )
    controller.start()
    yield inbox
    controller.stop()


def create_sender(
    inbox: Inbox, password: str = "correct", security: Literal["starttls", "tls", "none"] = "none"
) -> SmtpMailSender:
    return SmtpMailSender(
        SmtpSettings(
            host="127.0.0.1",
            port=inbox.port,
            security=security,
            username="reblank",
            password=SecretStr(password),
            from_address="codes@example.com",
        )
    )


def test_code_is_delivered_to_the_recipient(inbox: Inbox) -> None:
    create_sender(inbox).send_code("lin@example.com", "042917", Language.ENGLISH)

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("Reblank <codes@example.com>", "lin@example.com")
    assert "Your Reblank code is 042917. It is valid for 10 minutes." in message.get_content()


def test_chinese_message_survives_transport(inbox: Inbox) -> None:
    create_sender(inbox).send_code("lin@example.com", "042917", Language.CHINESE)

    assert "验证码是 042917，10 分钟内有效" in inbox.messages[0].get_content()


def test_wrong_password_raises_a_delivery_error(inbox: Inbox) -> None:
    with pytest.raises(DeliveryError, match="SMTPAuthenticationError"):
        create_sender(inbox, "wrong").send_code("lin@example.com", "042917", Language.ENGLISH)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_nothing_is_sent_to_a_server_without_tls(
    inbox: Inbox, security: Literal["starttls", "tls"]
) -> None:
    sender = create_sender(inbox, security=security)

    with pytest.raises(DeliveryError):
        sender.send_code("lin@example.com", "042917", Language.ENGLISH)

    assert inbox.messages == []
