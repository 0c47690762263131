import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from pydantic import SecretStr

from reblank.config import Settings
from tests.clients import create_token_client
from tests.library.helpers import ADMIN_TOKEN


@pytest.fixture
def admin_client(app: APIFlask, settings: Settings) -> FlaskClient:
    settings.library_admin_token = SecretStr(ADMIN_TOKEN)
    return create_token_client(app, ADMIN_TOKEN)
