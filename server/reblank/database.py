"""The declarative base and the engine."""

import enum
import time
from datetime import datetime
from typing import Any, ClassVar

import psycopg
import psycopg_pool
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

# At least gunicorn's `threads`, because a connection beyond the pool is closed after each use.
POOL_SIZE = 8
PING_AFTER_IDLE_SECONDS = 0.5


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
        # Stores the members' values in a varchar, so that a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        # Keeps users' content and recipients out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
    )
    event.listen(engine, "checkin", record_checkin_time)
    event.listen(engine, "checkout", ping_idle_connection)
    return engine


def record_checkin_time(_connection: object, entry: ConnectionPoolEntry) -> None:
    entry.info["checkin_time"] = time.monotonic()


def ping_idle_connection(
    connection: psycopg.Connection, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Make the pool replace a connection that a database restart closed.

    Unlike `pool_pre_ping`, this costs a busy process no round trips.
    """
    now = time.monotonic()
    if now - entry.info.get("checkin_time", now) < PING_AFTER_IDLE_SECONDS:
        return
    try:
        psycopg_pool.ConnectionPool.check_connection(connection)
    except psycopg.OperationalError as error:
        raise DisconnectionError from error
