import multiprocessing
from collections.abc import Iterator
from contextlib import closing
from uuid import uuid4

import pytest

from reblank.jobs.isolation import IsolatedProcessor
from reblank.jobs.processor import JobKind, ProcessingError, ProcessingRequest
from tests.jobs.scripted_processor import run_command


@pytest.fixture(scope="module")
def processor() -> Iterator[IsolatedProcessor]:
    with closing(IsolatedProcessor(run_command, timeout_seconds=60)) as processor:
        yield processor


def send_command(processor: IsolatedProcessor, command: bytes) -> bytes:
    request = ProcessingRequest(uuid4(), uuid4(), JobKind.ERASE, command, erase_handwriting=False)
    return processor(request).content


def test_child_process_is_reused(processor: IsolatedProcessor) -> None:
    assert send_command(processor, b"pid") == send_command(processor, b"pid")


@pytest.mark.parametrize(
    ("command", "expected_code"),
    [(b"no_text", "no_text"), (b"raise", "processing_failed"), (b"crash", "processing_failed")],
)
def test_failure_is_reported_and_the_next_request_succeeds(
    processor: IsolatedProcessor, command: bytes, expected_code: str
) -> None:
    with pytest.raises(ProcessingError, match=expected_code):
        send_command(processor, command)

    assert send_command(processor, b"pid").isdigit()


def test_child_that_died_while_idle_is_replaced(processor: IsolatedProcessor) -> None:
    pid = int(send_command(processor, b"pid"))
    [child] = [child for child in multiprocessing.active_children() if child.pid == pid]
    child.kill()
    child.join()

    assert int(send_command(processor, b"pid")) != pid


def test_hanging_child_is_killed_at_the_timeout() -> None:
    children_before = multiprocessing.active_children()

    with pytest.raises(ProcessingError, match="timeout"):
        send_command(IsolatedProcessor(run_command, timeout_seconds=0.5), b"hang")

    assert multiprocessing.active_children() == children_before
