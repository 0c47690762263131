import pytest
from flask.testing import FlaskClient

from tests.clients import get_error, get_json
from tests.library.helpers import add_paper, list_titles


@pytest.fixture
def client(client: FlaskClient, admin_client: FlaskClient) -> FlaskClient:
    """A client without a token, and five papers that each differ from A in one field."""
    add_paper(admin_client, title="A")
    add_paper(admin_client, title="B", subject="physics")
    add_paper(admin_client, title="C", edition="北师大版")
    add_paper(admin_client, title="D", grade=8)
    add_paper(admin_client, title="E", term="unit")
    return client


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({}, ["E", "D", "C", "B", "A"]),
        ({"subject": "physics"}, ["B"]),
        ({"edition": "北师大版"}, ["C"]),
        ({"grade": 8}, ["D"]),
        ({"term": "unit"}, ["E"]),
        ({"subject": "math", "edition": "PEP", "grade": 7, "term": "final"}, ["A"]),
        ({"subject": "physics", "grade": 8}, []),
        ({"subject": "", "edition": "", "grade": 8, "term": ""}, ["D"]),
    ],
    ids=str,
)
def test_filters_select_papers_newest_first(
    client: FlaskClient, query: dict[str, object], expected_titles: list[str]
) -> None:
    assert list_titles(client, **query) == expected_titles


def test_total_count_covers_every_page_of_the_matches(client: FlaskClient) -> None:
    assert get_json(client.get("/library?subject=math&limit=1"))["totalCount"] == 4


def test_paper_added_between_pages_repeats_no_paper(
    client: FlaskClient, admin_client: FlaskClient
) -> None:
    cursor = get_json(client.get("/library?limit=2"))["nextCursor"]
    add_paper(admin_client, title="F")

    assert list_titles(client, limit=2, cursor=cursor) == ["C", "B"]


def test_full_last_page_has_no_cursor(client: FlaskClient) -> None:
    assert get_json(client.get("/library?limit=5"))["nextCursor"] is None


def test_editions_come_from_the_papers_most_common_first(client: FlaskClient) -> None:
    assert get_json(client.get("/library/editions")) == {"editions": ["PEP", "北师大版"]}


@pytest.mark.parametrize(
    "query", ["grade=0", "subject=art", "limit=101", "cursor=abc", "edition=%00"]
)
def test_invalid_query_is_refused(guest_client: FlaskClient, query: str) -> None:
    assert get_error(guest_client.get(f"/library?{query}")) == (422, "invalid_request")
