import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient

from dev.app import create_dev_app
from dev.fake_processor import SwitchableProcessor
from reblank.app import Adapters, create_app
from reblank.jobs.execution import start_attempt
from reblank.services import Services
from tests.clients import get_error, get_json, verify_code
from tests.jobs.helpers import complete_job, create_image, create_job, get_job, return_fixed_result


@pytest.fixture
def app(services: Services) -> APIFlask:
    return create_dev_app(services)


@pytest.fixture
def processor(services: Services) -> SwitchableProcessor:
    return SwitchableProcessor(return_fixed_result, services.settings.object_store_url)


def process_page(services: Services, client: FlaskClient, processor: SwitchableProcessor) -> bytes:
    job = complete_job(services, client, processor)
    return client.get(f"/objects/{job['resultKey']}").get_data()


def test_production_app_has_no_dev_route(services: Services, adapters: Adapters) -> None:
    rules = create_app(services, adapters).url_map.iter_rules()

    assert [rule for rule in rules if rule.rule.startswith("/dev")] == []


def test_last_code_signs_in(app: APIFlask, client: FlaskClient) -> None:
    client.post("/auth/request", json={"channel": "phone", "recipient": "13800138000"})

    code = get_json(client.get("/dev/code?recipient=138-0013-8000"))["code"]

    assert verify_code(app, "13800138000", code, "phone").status_code == 200


def test_fake_processor_serves_only_the_owner_that_enabled_it(
    services: Services,
    processor: SwitchableProcessor,
    guest_client: FlaskClient,
    user_client: FlaskClient,
) -> None:
    guest_client.put("/dev/processor", json={"delaySeconds": 0})

    assert process_page(services, guest_client, processor) == create_image()
    assert process_page(services, user_client, processor) == b"blank page"


def test_fake_processor_can_be_disabled(
    services: Services, processor: SwitchableProcessor, guest_client: FlaskClient
) -> None:
    guest_client.put("/dev/processor", json={})

    guest_client.delete("/dev/processor")

    assert process_page(services, guest_client, processor) == b"blank page"


def test_fake_processor_can_fail(
    services: Services, processor: SwitchableProcessor, guest_client: FlaskClient
) -> None:
    guest_client.put("/dev/processor", json={"behavior": "fail", "delaySeconds": 0})

    assert complete_job(services, guest_client, processor)["errorCode"] == "processing_failed"


def test_advancing_time_times_out_a_running_job(
    services: Services, guest_client: FlaskClient
) -> None:
    job_id = create_job(guest_client)
    start_attempt(services, job_id)

    guest_client.post("/dev/advance-time", json={"seconds": 61})

    assert get_job(guest_client, job_id)["errorCode"] == "timeout"


def test_advancing_time_affects_only_the_caller(
    guest_client: FlaskClient, user_client: FlaskClient
) -> None:
    user_client.post("/dev/advance-time", json={"seconds": 181 * 86400})

    assert get_error(user_client.get("/account")) == (401, "unauthorized")
    assert get_error(guest_client.get("/account")) == (403, "account_required")
