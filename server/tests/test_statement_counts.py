"""The SQL statements of the busiest routes. Each count includes the token check."""

from collections.abc import Callable

import pytest
from flask.testing import FlaskClient
from sqlalchemy import Engine, event
from werkzeug.test import TestResponse

from tests.sync.helpers import IMAGE_HASH, create_row, put_object, put_rows

SendRequest = Callable[[FlaskClient], TestResponse]

REQUESTS: dict[str, SendRequest] = {
    "get account": lambda client: client.get("/account"),
    "get object": lambda client: client.get(f"/objects/{IMAGE_HASH}"),
    "put object": lambda client: put_object(client, b"other image"),
    "push a paper": lambda client: put_rows(client, papers=[create_row("papers")]),
    "push pages": lambda client: put_rows(client, pages=[create_row("pages") for _ in range(20)]),
}


@pytest.mark.parametrize(
    ("request_name", "expected_count"),
    [
        ("get account", 2),
        ("get object", 2),
        ("put object", 3),
        ("push a paper", 5),
        ("push pages", 6),
    ],
)
def test_request_runs_a_fixed_number_of_statements(
    user_client: FlaskClient, engine: Engine, request_name: str, expected_count: int
) -> None:
    put_object(user_client)
    statements: list[str] = []

    def record_statement(statement: str, **_details: object) -> None:
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        response = REQUESTS[request_name](user_client)
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)

    assert response.status_code < 300
    assert len(statements) == expected_count, statements
