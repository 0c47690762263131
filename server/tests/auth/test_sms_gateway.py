from collections.abc import Iterator
from threading import Thread
from typing import Any

import pytest
from pydantic import HttpUrl, SecretStr
from werkzeug import Request, Response
from werkzeug.serving import make_server

from reblank.auth.senders import DeliveryError
from reblank.auth.sms_gateway import GatewaySmsSender, SmsGatewaySettings
from reblank.schemas import Language


class FakeGateway:
    def __init__(self) -> None:
        self.bodies: list[Any] = []
        self.server = make_server("127.0.0.1", 0, Request.application(self.handle_request))

    def handle_request(self, request: Request) -> Response:
        body = request.get_json()
        if request.headers["Authorization"] != "Bearer correct":
            return Response(status=401)
        self.bodies.append(body)
        return Response(status=202)


@pytest.fixture
def gateway() -> Iterator[FakeGateway]:
    gateway = FakeGateway()
    Thread(target=gateway.server.serve_forever, args=(0.01,)).start()
    yield gateway
    gateway.server.shutdown()


def send_code(gateway: FakeGateway, token: str) -> None:
    url = HttpUrl(f"http://127.0.0.1:{gateway.server.port}/messages")
    sender = GatewaySmsSender(SmsGatewaySettings(url=url, token=SecretStr(token)))
    sender.send_code("+8613800138000", "042917", Language.CHINESE)


def test_gateway_receives_the_message(gateway: FakeGateway) -> None:
    send_code(gateway, "correct")

    assert gateway.bodies == [
        {
            "to": "+8613800138000",
            "text": "你的再练卷验证码是 042917，10 分钟内有效。如非本人操作，请忽略。",
            "code": "042917",
            "language": "zh",
        }
    ]


def test_refusal_raises_a_delivery_error(gateway: FakeGateway) -> None:
    with pytest.raises(DeliveryError, match="status 401"):
        send_code(gateway, "wrong")
