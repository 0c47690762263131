"""Fixed-window rate limits. The counters live in PostgreSQL, so they hold across processes."""

import ipaddress
import math
from datetime import datetime, timedelta

from flask import request
from sqlalchemy import Executable, bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from reblank.clock import get_current_time
from reblank.database import Base
from reblank.errors import ApiError, ErrorCode
from reblank.hashing import compute_keyed_hash
from reblank.services import Services, get_services, get_session


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    # The clients of one address queue for one row, so an update must not wait for the disk.
    # A crash of PostgreSQL resets the counters.
    __table_args__ = {"prefixes": ["UNLOGGED"]}

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    resets_at: Mapped[datetime]


def build_count_statement() -> Executable:
    """Build the upsert that counts a request. Its parameters are `key`, `now` and `window_end`."""
    is_expired = RateLimitCounter.resets_at <= bindparam("now")
    window_end = bindparam("window_end", type_=RateLimitCounter.resets_at.type)
    return (
        insert(RateLimitCounter)
        .values(key_hash=bindparam("key"), request_count=1, resets_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "resets_at": case((is_expired, window_end), else_=RateLimitCounter.resets_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.resets_at)
    )


COUNT_STATEMENT = build_count_statement()


def enforce_rate_limit(key: str, limit: int, window: timedelta = timedelta(hours=1)) -> None:
    """Count one request for `key`, and raise 429 if that exceeds `limit` within `window`.

    The count is not part of the request's transaction, so a failed request counts too.
    """
    now = get_current_time()
    parameters = {"key": compute_keyed_hash(key), "now": now, "window_end": now + window}
    with get_services().connect_with_autocommit() as connection:
        request_count, resets_at = connection.execute(COUNT_STATEMENT, parameters).one()
    if request_count > limit:
        raise ApiError(
            429,
            ErrorCode.RATE_LIMITED,
            f"The limit is {limit} per {window.total_seconds():.0f} seconds.",
            retry_after_seconds=math.ceil((resets_at - now).total_seconds()),
        )


def reset_rate_limit(key: str) -> None:
    """Delete the counter of `key` in the request's transaction."""
    get_session().execute(
        delete(RateLimitCounter).where(RateLimitCounter.key_hash == compute_keyed_hash(key))
    )


def get_client_address() -> str:
    """Return the client's IPv4 address or its IPv6 /64 network, which one subscriber controls."""
    address = request.remote_addr or ""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ipaddress.AddressValueError:
        return address
    return str(ipv6_address.ipv4_mapped or ipaddress.IPv6Network((ipv6_address, 64), strict=False))


def purge_expired_counters(services: Services) -> None:
    with services.engine.begin() as connection:
        connection.execute(
            delete(RateLimitCounter).where(RateLimitCounter.resets_at <= get_current_time())
        )
