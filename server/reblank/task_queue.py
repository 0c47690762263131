"""Defers tasks to the worker, which registers a function for each `TaskName`."""

from enum import StrEnum

import procrastinate
from procrastinate.types import JSONValue
from sqlalchemy.orm import Session

# This app is never opened: every task is inserted through the caller's connection.
_deferring_app = procrastinate.App(connector=procrastinate.SyncPsycopgConnector())


class TaskName(StrEnum):
    RUN_JOB = "run_job"
    DELETE_PREFIXES = "delete_prefixes"
    DELETE_OBJECT_FILES = "delete_object_files"


def defer_task(session: Session, name: TaskName, **arguments: JSONValue) -> None:
    """Insert a task in the transaction of `session`, so that a rollback leaves no task."""
    connection = session.connection().connection.driver_connection
    _deferring_app.configure_task(name, connection=connection).defer(**arguments)
