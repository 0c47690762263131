import pytest
from flask.testing import FlaskClient

from reblank.config import Settings


@pytest.mark.parametrize(
    ("url", "expected_heading"),
    [
        ("/help?lang=en", "Help"),
        ("/privacy?lang=en", "Privacy Policy"),
        ("/terms?lang=en", "Terms"),
        ("/help?lang=zh", "使用帮助"),
        ("/privacy?lang=zh", "隐私政策"),
        ("/terms?lang=zh-Hans", "用户协议"),
        ("/help?lang=../fr", "Help"),
    ],
)
def test_page_is_public_in_each_language(
    client: FlaskClient, url: str, expected_heading: str
) -> None:
    assert f"<h1>{expected_heading}</h1>" in client.get(url).text


def test_language_defaults_to_the_browsers(client: FlaskClient) -> None:
    assert "<h1>使用帮助</h1>" in client.get("/help", headers={"Accept-Language": "zh-CN"}).text


def test_page_links_to_the_support_address(client: FlaskClient) -> None:
    assert 'href="mailto:support@example.com"' in client.get("/privacy").text


@pytest.mark.parametrize(
    "url", ["/help?lang=en", "/help?lang=zh", "/terms?lang=en", "/terms?lang=zh"]
)
@pytest.mark.parametrize("setting_name", ["storage_limit_bytes", "row_limit_bytes"])
def test_page_states_the_configured_storage_limit(
    client: FlaskClient, settings: Settings, url: str, setting_name: str
) -> None:
    setattr(settings, setting_name, 2 * 1024**3)

    assert "2&nbsp;GB" in client.get(url).text
