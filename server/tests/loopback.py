"""Helpers for tests and benchmarks that run real servers on the loopback interface."""

import socket
import time
from collections.abc import Callable

import requests

POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def wait_until(condition: Callable[[], bool], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)


def is_healthy(base_url: str) -> bool:
    try:
        return requests.get(f"{base_url}/health", timeout=30).ok
    except requests.ConnectionError:
        return False
