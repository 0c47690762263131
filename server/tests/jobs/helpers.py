from io import BytesIO
from typing import Any
from uuid import UUID, uuid4

from flask.testing import FlaskClient
from PIL import Image
from werkzeug.test import TestResponse

from reblank.jobs.execution import run_job
from reblank.jobs.processor import ProcessingRequest, ProcessingResult, Processor
from reblank.services import Services
from tests.clients import get_json


def create_image(size: tuple[int, int] = (60, 80), image_format: str = "JPEG") -> bytes:
    output = BytesIO()
    Image.linear_gradient("L").resize(size).save(output, image_format)
    return output.getvalue()


def submit_page(
    client: FlaskClient, image: bytes | None = None, key: str | None = None, **fields: str
) -> TestResponse:
    content = create_image() if image is None else image
    return client.post(
        "/jobs",
        data={"kind": "erase", "image": (BytesIO(content), "page.jpg"), **fields},
        headers={"Idempotency-Key": key or str(uuid4())},
    )


def create_job(client: FlaskClient, **fields: str) -> UUID:
    return UUID(get_json(submit_page(client, None, None, **fields))["id"])


def get_job(client: FlaskClient, job_id: UUID) -> Any:
    return get_json(client.get(f"/jobs/{job_id}"))


def return_fixed_result(_request: ProcessingRequest) -> ProcessingResult:
    return ProcessingResult(content=b"blank page")


def complete_job(
    services: Services, client: FlaskClient, processor: Processor = return_fixed_result
) -> Any:
    """Submit a page, run its job in this process and return the job."""
    job_id = create_job(client)
    run_job(services, processor, job_id)
    return get_job(client, job_id)
