from typing import Any

from flask.testing import FlaskClient
from sqlalchemy.orm import Session
from werkzeug.test import TestResponse

from dev.fake_layout import create_fake_layout
from reblank.config import Settings
from tests.clients import get_error, grant_vip
from tests.processing.word.documents import create_layout, create_paragraph, list_docx_texts


def create_page(text: str = "Text") -> dict[str, Any]:
    return create_layout([create_paragraph(text)]).model_dump()


def export_pages(client: FlaskClient, *pages: dict[str, Any]) -> TestResponse:
    return client.post("/word/export", json={"pages": pages})


def find_block(page: dict[str, Any], kind: str) -> Any:
    blocks = page["sections"][0]["columns"][0]["blocks"]
    return next(block for block in blocks if block["kind"] == kind)


def test_pages_become_one_document(vip_client: FlaskClient) -> None:
    response = export_pages(vip_client, create_page("First"), create_page("第二页"))
    assert list_docx_texts(response.data) == ["First", "第二页"]


def test_free_user_is_refused(user_client: FlaskClient) -> None:
    assert get_error(export_pages(user_client, create_page())) == (403, "vip_required")


def test_request_without_a_token_is_refused(client: FlaskClient) -> None:
    assert get_error(export_pages(client, create_page())) == (401, "unauthorized")


def test_export_past_the_hourly_limit_is_refused(
    vip_client: FlaskClient, settings: Settings
) -> None:
    settings.word_exports_per_user_per_hour = 1
    assert export_pages(vip_client, create_page()).status_code == 200
    assert get_error(export_pages(vip_client, create_page())) == (429, "rate_limited")


def test_hourly_limit_applies_before_the_body_is_validated(
    vip_client: FlaskClient, settings: Settings
) -> None:
    settings.word_exports_per_user_per_hour = 1
    assert [export_pages(vip_client).status_code for _ in range(2)] == [422, 429]


def test_each_account_has_its_own_hourly_limit(
    vip_client: FlaskClient, user_client: FlaskClient, session: Session, settings: Settings
) -> None:
    settings.word_exports_per_user_per_hour = 1
    grant_vip(session, user_client)
    export_pages(vip_client, create_page())
    assert export_pages(user_client, create_page()).status_code == 200


def test_more_than_40_pages_are_refused(vip_client: FlaskClient) -> None:
    response = export_pages(vip_client, *[create_page()] * 41)
    assert "at most 40 items" in response.get_json()["message"]


def test_picture_that_is_not_a_jpeg_is_refused(vip_client: FlaskClient) -> None:
    page = create_fake_layout().model_dump()
    find_block(page, "figure")["picture"]["jpegBase64"] = "bm90IGFuIGltYWdl"
    assert get_error(export_pages(vip_client, page))[1] == "invalid_request"


def test_table_with_overlapping_cells_is_refused(vip_client: FlaskClient) -> None:
    page = create_fake_layout().model_dump()
    find_block(page, "table")["cells"][0]["columnSpan"] = 2
    assert get_error(export_pages(vip_client, page))[1] == "invalid_request"
