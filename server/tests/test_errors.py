import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.databases import drop_database
from reblank import database
from reblank.app import Adapters, create_app
from reblank.config import Settings
from reblank.services import create_services, get_session
from tests.clients import get_error


def test_unknown_route_has_the_error_shape(client: FlaskClient) -> None:
    assert client.get("/unknown").get_json() == {"code": "not_found", "message": "Not Found"}


def test_wrong_method_is_refused(client: FlaskClient) -> None:
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")


def test_malformed_json_is_refused(client: FlaskClient) -> None:
    assert get_error(client.post("/auth/request", data="{")) == (400, "invalid_request")


def test_deeply_nested_json_is_refused(client: FlaskClient) -> None:
    assert get_error(client.post("/auth/request", data="[" * 100_000)) == (400, "invalid_request")


def test_oversized_body_names_the_default_limit(client: FlaskClient) -> None:
    assert client.post("/auth/request", data=bytes(2 * 1024**2)).get_json() == {
        "code": "request_too_large",
        "message": "The request body exceeds the limit of 1048576 bytes.",
    }


def test_unhandled_exception_is_not_revealed(app: APIFlask) -> None:
    @app.get("/broken")
    def raise_exception() -> str:
        raise RuntimeError("Internal detail.")

    assert app.test_client().get("/broken").get_json() == {
        "code": "internal_error",
        "message": "Internal Server Error",
    }


def test_response_survives_a_connection_lost_after_the_last_query(
    app: APIFlask, session: Session
) -> None:
    @app.get("/read")
    def read_and_lose_connection() -> str:
        backend_pid = get_session().scalar(select(func.pg_backend_pid()))
        session.execute(select(func.pg_terminate_backend(backend_pid, 30_000)))
        return "result"

    assert app.test_client().get("/read").text == "result"


def test_idle_connection_that_the_database_closed_is_replaced(
    settings: Settings, session: Session, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(database, "PING_AFTER_IDLE_SECONDS", 0)
    engine = database.create_database_engine(settings.database_url)
    with engine.connect() as connection:
        backend_pid = connection.scalar(select(func.pg_backend_pid()))
    session.execute(select(func.pg_terminate_backend(backend_pid, 30_000)))

    with engine.connect() as connection:
        assert connection.scalar(select(func.pg_backend_pid())) != backend_pid
    engine.dispose()


def test_health_succeeds_with_a_database(client: FlaskClient) -> None:
    assert client.get("/health").get_json() == {"status": "ok"}


def test_health_fails_without_a_database(
    settings: Settings, adapters: Adapters, empty_database_url: str
) -> None:
    drop_database(empty_database_url)
    settings.database_url = empty_database_url
    client = create_app(create_services(settings), adapters).test_client()

    assert get_error(client.get("/health")) == (503, "service_unavailable")
