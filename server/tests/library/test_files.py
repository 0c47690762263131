from datetime import timedelta
from io import BytesIO
from typing import Any

import pytest
from flask.testing import FlaskClient
from PIL import Image
from sqlalchemy.orm import Session

from tests.clients import get_error, grant_vip
from tests.library.helpers import NARROW_PAGE, add_paper, create_pdf

PDF = create_pdf(NARROW_PAGE)


@pytest.fixture
def paper(admin_client: FlaskClient) -> Any:
    return add_paper(admin_client, PDF)


@pytest.mark.parametrize(
    ("field", "expected_size"), [("thumbnailUrl", (60, 600)), ("previewUrl", (120, 1200))]
)
def test_previews_need_no_token(
    client: FlaskClient, paper: Any, field: str, expected_size: tuple[int, int]
) -> None:
    assert Image.open(BytesIO(client.get(paper[field]).data)).size == expected_size


def test_vip_downloads_a_page_at_full_size(vip_client: FlaskClient, paper: Any) -> None:
    image = Image.open(BytesIO(vip_client.get(f"/library/{paper['id']}/pages/0").data))

    assert (image.format, image.size) == ("JPEG", (280, 2800))


def test_vip_downloads_the_pdf_by_its_key(vip_client: FlaskClient, paper: Any) -> None:
    assert vip_client.get(f"/{paper['fileKey']}").data == PDF


def test_page_past_the_last_is_not_found(vip_client: FlaskClient, paper: Any) -> None:
    assert get_error(vip_client.get(f"/library/{paper['id']}/pages/1")) == (404, "not_found")


@pytest.mark.parametrize("file_name", ["paper.pdf", "pages/0"])
def test_free_user_cannot_download(user_client: FlaskClient, paper: Any, file_name: str) -> None:
    response = user_client.get(f"/library/{paper['id']}/{file_name}")

    assert get_error(response) == (403, "vip_required")


def test_expired_member_cannot_download(
    session: Session, user_client: FlaskClient, paper: Any
) -> None:
    grant_vip(session, user_client, duration=timedelta(seconds=-1))

    assert get_error(user_client.get(f"/{paper['fileKey']}")) == (403, "vip_required")


def test_object_route_does_not_serve_a_library_key(user_client: FlaskClient, paper: Any) -> None:
    assert get_error(user_client.get(f"/objects/{paper['fileKey']}")) == (404, "not_found")
