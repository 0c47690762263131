from flask.testing import FlaskClient
from sqlalchemy import text
from sqlalchemy.orm import Session

from reblank.services import Services
from reblank.worker import PERIODIC_TASKS
from tests.jobs.helpers import create_job, get_job
from tests.tasks import run_pending_tasks


def assign_tasks_to_dead_worker(session: Session) -> None:
    worker_id = session.scalar(
        text(
            "INSERT INTO procrastinate_workers (last_heartbeat) "
            "VALUES (now() - interval '15 seconds') RETURNING id"
        )
    )
    session.execute(
        text("UPDATE procrastinate_jobs SET status = 'doing', worker_id = :worker_id"),
        {"worker_id": worker_id},
    )
    session.commit()


def test_worker_runs_a_submitted_job(services: Services, guest_client: FlaskClient) -> None:
    job_id = create_job(guest_client)

    run_pending_tasks(services)

    assert get_job(guest_client, job_id)["state"] == "done"


def test_job_of_a_dead_worker_is_retried(
    services: Services, session: Session, guest_client: FlaskClient
) -> None:
    job_id = create_job(guest_client)
    assign_tasks_to_dead_worker(session)

    run_pending_tasks(services, "retry_stalled_tasks")

    assert get_job(guest_client, job_id)["state"] == "done"


def test_every_periodic_task_succeeds(services: Services, session: Session) -> None:
    run_pending_tasks(services, *(function.__name__ for _, function in PERIODIC_TASKS))

    query = text("SELECT task_name FROM procrastinate_jobs WHERE status = 'failed'")
    assert session.scalars(query).all() == []
