"""Fixed-window rate limits. The counters live in PostgreSQL, so they hold across processes."""

import ipaddress
import math
from datetime import datetime, timedelta

from flask import request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from reblank.clock import get_current_time
from reblank.database import Base
from reblank.errors import ApiError, ErrorCode
from reblank.hashing import compute_keyed_hash
from reblank.services import Services, get_session


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    resets_at: Mapped[datetime]


def enforce_rate_limit(key: str, limit: int, window: timedelta = timedelta(hours=1)) -> None:
    """Count one request for `key`, and raise 429 if that exceeds `limit` within `window`.

    Commits the request's session so that a failed request counts too: call it before any write.
    """
    now = get_current_time()
    is_expired = RateLimitCounter.resets_at <= now
    session = get_session()
    request_count, resets_at = session.execute(
        insert(RateLimitCounter)
        .values(key_hash=compute_keyed_hash(key), request_count=1, resets_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "resets_at": case((is_expired, now + window), else_=RateLimitCounter.resets_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.resets_at)
    ).one()
    session.commit()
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
