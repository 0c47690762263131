from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from flask.testing import FlaskClient
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from reblank.app import Adapters, create_app
from reblank.config import Settings
from reblank.rate_limits import RateLimitCounter, purge_expired_counters
from reblank.services import Services


@pytest.fixture(autouse=True)
def allow_one_guest(settings: Settings) -> None:
    settings.guests_per_address_per_hour = 1


def create_guest(client: FlaskClient, address: str = "192.0.2.1", forwarded_for: str = "") -> int:
    response = client.post(
        "/auth/guest",
        environ_overrides={"REMOTE_ADDR": address},
        headers={"X-Forwarded-For": forwarded_for},
    )
    return response.status_code


def end_windows(session: Session) -> None:
    earlier_reset = RateLimitCounter.resets_at - timedelta(hours=1)
    session.execute(update(RateLimitCounter).values(resets_at=earlier_reset))
    session.commit()


def test_limit_holds_under_concurrency(client: FlaskClient) -> None:
    with ThreadPoolExecutor(4) as executor:
        statuses = executor.map(lambda _: create_guest(client), range(4))

    assert sorted(statuses) == [201, 429, 429, 429]


def test_limit_resets_after_its_window(client: FlaskClient, session: Session) -> None:
    create_guest(client)
    end_windows(session)

    assert [create_guest(client), create_guest(client)] == [201, 429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 201),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_counter_covers_an_ipv4_address_or_ipv6_network(
    client: FlaskClient, first_address: str, second_address: str, expected_status: int
) -> None:
    create_guest(client, first_address)

    assert create_guest(client, second_address) == expected_status


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 201)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    services: Services, adapters: Adapters, proxy_count: int, expected_status: int
) -> None:
    services.settings.trusted_proxy_count = proxy_count
    client = create_app(services, adapters).test_client()
    create_guest(client, forwarded_for="198.51.100.1")

    assert create_guest(client, forwarded_for="198.51.100.2") == expected_status


def test_purge_deletes_only_expired_counters(
    client: FlaskClient, session: Session, services: Services
) -> None:
    create_guest(client, "192.0.2.1")
    end_windows(session)
    create_guest(client, "192.0.2.2")
    create_guest(client, "192.0.2.2")

    purge_expired_counters(services)

    assert session.scalars(select(RateLimitCounter.request_count)).all() == [2]
