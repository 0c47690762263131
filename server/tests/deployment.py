"""Runs the production entry points as processes on the loopback interface."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from tests.loopback import find_free_port, is_healthy, wait_until

SERVER_DIRECTORY = Path(__file__).parent.parent


def create_production_environment(database_url: str, object_store_url: str) -> dict[str, str]:
    """Return every required setting. Nothing listens on the SMTP and SMS gateway ports."""
    return {
        "DATABASE_URL": database_url,
        "OBJECT_STORE_URL": object_store_url,
        "SECRET_KEY": "test-secret-key-test-secret-key-",
        "SUPPORT_EMAIL": "support@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_FROM_ADDRESS": "codes@example.com",
        "SMS_GATEWAY_URL": f"http://127.0.0.1:{find_free_port()}/messages",
        "SMS_GATEWAY_TOKEN": "test-token",
    }


class ServerProcess:
    """`python -m ARGUMENTS`, run in the server's directory."""

    def __init__(self, arguments: list[str], environment: dict[str, str]) -> None:
        self._command = [sys.executable, "-m", *arguments]
        self._environment = os.environ | environment
        self._process = self._start()

    def restart_if_exited(self) -> None:
        if self._process.poll() is not None:
            self._process = self._start()

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    def close(self) -> None:
        self._process.terminate()
        self._process.wait()

    def _start(self) -> subprocess.Popen[bytes]:
        return subprocess.Popen(self._command, cwd=SERVER_DIRECTORY, env=self._environment)


def start_gunicorn(environment: dict[str, str], port: int, process_count: int) -> ServerProcess:
    """Start the API with the options of docs/deployment.md."""
    options = [f"--bind=127.0.0.1:{port}", "--reuse-port", f"--workers={process_count}"]
    return ServerProcess(["gunicorn", *options, "--log-level=warning"], environment)


@contextmanager
def serve_api(environment: dict[str, str], process_count: int = 1) -> Iterator[str]:
    """Run gunicorn on a free port, and yield its base URL."""
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    process = start_gunicorn(environment, port, process_count)
    try:
        wait_until(lambda: is_healthy(base_url))
        yield base_url
    finally:
        process.close()
