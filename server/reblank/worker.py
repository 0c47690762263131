"""The worker: runs jobs, deferred deletions and periodic maintenance."""

import logging
from collections.abc import Callable
from contextlib import closing
from uuid import UUID

import procrastinate

from reblank.auth.sessions import purge_expired_credentials
from reblank.billing.refresh import mark_voided_subscriptions_due, refresh_due_subscriptions
from reblank.jobs.execution import MAX_ATTEMPT_COUNT, run_job
from reblank.jobs.isolation import IsolatedProcessor
from reblank.jobs.lifecycle import purge_expired_jobs, purge_orphaned_job_files
from reblank.jobs.processor import Processor
from reblank.rate_limits import purge_expired_counters
from reblank.services import Services
from reblank.sync.purge import delete_object_files, purge_deleted_rows, purge_unreferenced_objects
from reblank.task_queue import TaskName

HEARTBEAT_INTERVAL_SECONDS = 2
STALL_TIMEOUT_SECONDS = 10
# The sixth cron field is seconds.
STALL_CHECK_CRON = "* * * * * */5"
# Maintenance runs ahead of queued pages, so that a backlog does not delay recovery or expiry.
MAINTENANCE_PRIORITY = 1
RETRY_UNTIL_SUCCESS = procrastinate.RetryStrategy(wait=60)

# Cron expressions are in UTC. 19:00 UTC is 03:00 in China.
PERIODIC_TASKS: list[tuple[str, Callable[[Services], None]]] = [
    ("* * * * *", refresh_due_subscriptions),
    ("40 * * * *", mark_voided_subscriptions_due),
    ("*/5 * * * *", purge_expired_jobs),
    ("*/30 * * * *", purge_orphaned_job_files),
    ("10 * * * *", purge_expired_counters),
    ("20 * * * *", purge_expired_credentials),
    ("0 19 * * *", purge_deleted_rows),
    ("30 19 * * *", purge_unreferenced_objects),
]

logger = logging.getLogger(__name__)


def run_worker(services: Services, processor: Processor) -> None:
    """Run until SIGTERM, SIGINT or the loss of the database. A supervisor must restart it."""
    settings = services.settings
    with closing(IsolatedProcessor(processor, settings.job_timeout_seconds)) as isolated_processor:
        logger.info("Starting the worker with concurrency %d.", settings.worker_concurrency)
        create_task_app(services, isolated_processor).run_worker(
            concurrency=settings.worker_concurrency,
            update_heartbeat_interval=HEARTBEAT_INTERVAL_SECONDS,
            fetch_job_polling_interval=1,
            delete_jobs="always",
        )


def create_task_app(services: Services, processor: Processor) -> procrastinate.App:
    connector = procrastinate.PsycopgConnector(
        conninfo=services.settings.database_url, min_size=1, max_size=4
    )
    app = procrastinate.App(connector=connector)

    # These retries cover database and object store errors. A processor's error fails the job.
    @app.task(
        name=TaskName.RUN_JOB,
        retry=procrastinate.RetryStrategy(max_attempts=MAX_ATTEMPT_COUNT + 1, wait=2),
    )
    def run_job_task(job_id: str) -> None:
        run_job(services, processor, UUID(job_id))

    @app.task(name=TaskName.DELETE_OBJECT_FILES, retry=RETRY_UNTIL_SUCCESS)
    def delete_object_files_task(user_id: str, hashes: list[str]) -> None:
        delete_object_files(services, UUID(user_id), hashes)

    @app.task(name=TaskName.DELETE_PREFIXES, retry=RETRY_UNTIL_SUCCESS)
    def delete_prefixes(prefixes: list[str]) -> None:
        for prefix in prefixes:
            services.object_store.delete_prefix(prefix)

    @app.periodic(cron=STALL_CHECK_CRON)
    @app.task(
        name="retry_stalled_tasks",
        queueing_lock="retry_stalled_tasks",
        priority=MAINTENANCE_PRIORITY,
    )
    async def retry_stalled_tasks(timestamp: int) -> None:
        manager = app.job_manager
        for task in await manager.get_stalled_jobs(seconds_since_heartbeat=STALL_TIMEOUT_SECONDS):
            logger.warning("Retrying task %s, whose worker stopped.", task.call_string)
            await manager.retry_job(task)

    for cron, function in PERIODIC_TASKS:
        register_periodic_task(app, services, cron, function)
    return app


def register_periodic_task(
    app: procrastinate.App, services: Services, cron: str, function: Callable[[Services], None]
) -> None:
    name = function.__name__

    @app.periodic(cron=cron)
    @app.task(name=name, queueing_lock=name, priority=MAINTENANCE_PRIORITY)
    def run_periodic_task(timestamp: int) -> None:
        function(services)
