from flask.testing import FlaskClient

from dev.library_seed import seed_library
from reblank.services import Services
from tests.clients import get_json


def test_seeding_twice_adds_each_sample_paper_once(services: Services, client: FlaskClient) -> None:
    seed_library(services)
    seed_library(services)

    assert get_json(client.get("/library"))["totalCount"] == 13
