"""The production entry point: its configuration, and its behaviour through a real socket."""

import subprocess
import sys
from collections.abc import Iterable, Iterator
from contextlib import closing
from http.client import HTTPConnection
from pathlib import Path
from unittest.mock import Mock

import pytest
import requests
from flask.testing import FlaskClient
from pydantic import ValidationError

from reblank.__main__ import cli
from reblank.wsgi import create_production_app
from tests.deployment import SERVER_DIRECTORY, create_production_environment, serve_api

LARGE_BODY = bytes(20 * 1024**2)


@pytest.fixture(scope="module")
def base_url(database_url: str, tmp_path_factory: pytest.TempPathFactory) -> Iterator[str]:
    object_store_url = str(tmp_path_factory.mktemp("objects"))
    with serve_api(create_production_environment(database_url, object_store_url)) as base_url:
        yield base_url


@pytest.fixture
def environment(
    monkeypatch: pytest.MonkeyPatch, database_url: str, tmp_path: Path
) -> pytest.MonkeyPatch:
    for name, value in create_production_environment(database_url, str(tmp_path)).items():
        monkeypatch.setenv(name, value)
    return monkeypatch


def upload_object(base_url: str, authorization: str, body: bytes | Iterable[bytes]) -> int:
    """Unlike requests, http.client raises on a broken pipe, as a phone's HTTP client does."""
    with closing(HTTPConnection(base_url.removeprefix("http://"), timeout=60)) as connection:
        connection.request("PUT", "/objects/key", body, {"Authorization": authorization})
        return connection.getresponse().status


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "OBJECT_STORE_URL", "SECRET_KEY", "SMTP_HOST", "SMS_GATEWAY_URL"]
)
def test_start_fails_without_a_required_setting(environment: pytest.MonkeyPatch, name: str) -> None:
    environment.delenv(name)

    with pytest.raises(ValidationError, match="Field required"):
        create_production_app()


def test_short_secret_key_is_refused_without_being_shown(environment: pytest.MonkeyPatch) -> None:
    environment.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(ValidationError, match="secret_key") as error:
        create_production_app()

    assert "hunter2" not in str(error.value)


def test_worker_does_not_start_with_a_partly_configured_store(
    environment: pytest.MonkeyPatch,
) -> None:
    environment.setenv("PLAY_STORE__PACKAGE_NAME", "app.reblank")
    environment.setattr("reblank.__main__.run_worker", Mock())

    with pytest.raises(ValidationError, match="play_store"):
        cli(["worker"])


def test_api_imports_neither_dev_code_nor_model_libraries() -> None:
    script = (
        "import sys, reblank.wsgi; print({'dev', 'onnxruntime', 'rapidocr'} & set(sys.modules))"
    )

    output = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY)

    assert output == b"set()\n"


def test_early_401_reaches_a_client_that_is_uploading(base_url: str) -> None:
    assert upload_object(base_url, "Bearer unknown", LARGE_BODY) == 401


@pytest.mark.parametrize("body", [LARGE_BODY, [LARGE_BODY]], ids=["content-length", "chunked"])
def test_early_413_reaches_a_client_that_is_uploading(
    base_url: str, user_client: FlaskClient, body: bytes | Iterable[bytes]
) -> None:
    assert upload_object(base_url, user_client.environ_base["HTTP_AUTHORIZATION"], body) == 413


@pytest.mark.usefixtures("services")
@pytest.mark.parametrize(
    ("channel", "recipient"), [("email", "lin@example.com"), ("phone", "13800138000")]
)
def test_unreachable_sender_is_reported(base_url: str, channel: str, recipient: str) -> None:
    body = {"channel": channel, "recipient": recipient}

    response = requests.post(f"{base_url}/auth/request", json=body, timeout=60)

    assert (response.status_code, response.json()["code"]) == (503, "delivery_failed")
