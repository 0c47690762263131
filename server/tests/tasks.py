from sqlalchemy import text

from reblank.services import Services
from reblank.worker import create_task_app
from tests.jobs.helpers import return_fixed_result


def run_pending_tasks(services: Services, *task_names: str) -> None:
    """Defer the periodic tasks in `task_names`, then run a worker until the queue is empty."""
    app = create_task_app(services, return_fixed_result)
    with services.engine.begin() as connection:
        for name in task_names:
            deferrer = app.configure_task(name, connection=connection.connection.driver_connection)
            deferrer.defer(timestamp=0)
    app.run_worker(
        wait=False, listen_notify=False, install_signal_handlers=False, delete_jobs="successful"
    )


def run_retries(services: Services) -> None:
    """Run the tasks that are waiting to be retried, without their delay."""
    with services.engine.begin() as connection:
        connection.execute(text("UPDATE procrastinate_jobs SET scheduled_at = now()"))
    run_pending_tasks(services)
