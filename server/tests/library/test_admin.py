from io import BytesIO

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from PIL import Image

from reblank.services import Services
from tests.clients import create_token_client, get_error, get_json
from tests.library.helpers import (
    ADMIN_TOKEN,
    NARROW_PAGE,
    add_paper,
    create_encrypted_pdf,
    create_pdf,
    list_titles,
    upload_paper,
)
from tests.tasks import run_pending_tasks


def test_upload_returns_the_paper(admin_client: FlaskClient) -> None:
    paper = add_paper(admin_client, create_pdf((70, 700), (700, 140)), title="期末试卷")

    assert paper == {
        "id": paper["id"],
        "title": "期末试卷",
        "subject": "math",
        "edition": "PEP",
        "grade": 7,
        "term": "final",
        "pageCount": 2,
        "pageSizes": [{"width": 280, "height": 2800}, {"width": 2800, "height": 560}],
        "thumbnailUrl": f"/library/{paper['id']}/thumbnail.jpg",
        "previewUrl": f"/library/{paper['id']}/preview.jpg",
        "fileKey": f"library/{paper['id']}/paper.pdf",
    }


def test_page_keeps_its_colors(admin_client: FlaskClient, vip_client: FlaskClient) -> None:
    pdf = BytesIO()
    Image.new("RGB", NARROW_PAGE, "red").save(pdf, "PDF")
    paper = add_paper(admin_client, pdf.getvalue())

    page = Image.open(BytesIO(vip_client.get(f"/library/{paper['id']}/pages/0").data))

    assert page.getpixel((100, 100)) == pytest.approx((255, 0, 0), abs=8)


def test_white_space_does_not_create_another_edition(admin_client: FlaskClient) -> None:
    add_paper(admin_client, edition="Beijing Normal")
    add_paper(admin_client, edition=" Beijing  Normal\n")

    assert get_json(admin_client.get("/library/editions")) == {"editions": ["Beijing Normal"]}


@pytest.mark.parametrize(
    ("pdf", "expected_error"),
    [
        pytest.param(b"", (422, "pdf_corrupt"), id="empty"),
        pytest.param(b"\xff\xd8\xff not a PDF", (422, "pdf_corrupt"), id="other format"),
        pytest.param(create_pdf(NARROW_PAGE)[:120], (422, "pdf_corrupt"), id="truncated"),
        pytest.param(create_pdf(), (422, "pdf_corrupt"), id="no pages"),
        pytest.param(create_encrypted_pdf(b"secret"), (422, "pdf_encrypted"), id="user password"),
        pytest.param(create_encrypted_pdf(b""), (422, "pdf_encrypted"), id="owner password"),
        pytest.param(create_pdf(*[NARROW_PAGE] * 41), (422, "pdf_too_many_pages"), id="41 pages"),
    ],
)
def test_bad_pdf_is_refused_with_its_cause_and_leaves_nothing(
    services: Services, admin_client: FlaskClient, pdf: bytes, expected_error: tuple[int, str]
) -> None:
    assert get_error(upload_paper(admin_client, pdf)) == expected_error
    assert (list_titles(admin_client), services.object_store.list_keys("library")) == ([], [])


def test_pdf_over_50_megabytes_is_refused_with_the_limit(admin_client: FlaskClient) -> None:
    response = upload_paper(admin_client, bytes(50 * 1024**2 + 1))

    assert response.get_json() == {
        "code": "pdf_too_large",
        "message": "The upload exceeds the limit of 50 MB.",
    }


def test_failed_write_leaves_nothing(
    services: Services, admin_client: FlaskClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    write = services.object_store.write

    def write_all_but_pages(key: str, content: bytes) -> None:
        if "/pages/" in key:
            raise OSError("No space left on device")
        write(key, content)

    monkeypatch.setattr(services.object_store, "write", write_all_but_pages)

    assert get_error(upload_paper(admin_client)) == (500, "internal_error")
    assert (list_titles(admin_client), services.object_store.list_keys("library")) == ([], [])


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("title", " "),
        ("title", "x" * 81),
        ("edition", "a\0b"),
        ("grade", 13),
        ("subject", "art"),
        ("term", "weekly"),
    ],
)
def test_invalid_metadata_is_refused_by_field(
    admin_client: FlaskClient, name: str, value: object
) -> None:
    response = upload_paper(admin_client, None, **{name: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.get_json()["message"].startswith(f"{name}: ")


@pytest.mark.usefixtures("admin_client")
def test_session_token_is_not_an_admin_token(vip_client: FlaskClient) -> None:
    assert get_error(upload_paper(vip_client)) == (401, "unauthorized")


def test_admin_routes_are_closed_without_a_configured_token(app: APIFlask) -> None:
    assert get_error(upload_paper(create_token_client(app, ADMIN_TOKEN))) == (401, "unauthorized")


def test_removed_paper_is_not_served(admin_client: FlaskClient) -> None:
    paper = add_paper(admin_client)

    admin_client.delete(f"/admin/library/{paper['id']}")

    assert list_titles(admin_client) == []
    assert get_error(admin_client.get(paper["previewUrl"])) == (404, "not_found")


def test_worker_deletes_the_files_of_a_removed_paper(
    services: Services, admin_client: FlaskClient
) -> None:
    admin_client.delete(f"/admin/library/{add_paper(admin_client)['id']}")

    run_pending_tasks(services)

    assert services.object_store.list_keys("library") == []
