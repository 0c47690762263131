"""Development commands: `python -m dev COMMAND`."""

import logging

import click
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.databases import create_database_if_absent, drop_database
from dev.fake_processor import SwitchableProcessor
from dev.library_seed import seed_library
from dev.settings import DevSettings
from reblank.jobs.page_processor import PageProcessor
from reblank.logs import configure_logging
from reblank.migrate import upgrade_database
from reblank.services import create_services
from reblank.worker import run_worker

logger = logging.getLogger("dev")


@click.group()
def cli() -> None:
    configure_logging()


@cli.command("prepare")
@click.option("--seed/--no-seed", default=True, help="Add the sample papers to an empty library.")
def prepare_database(seed: bool) -> None:
    """Create the database if it is absent, migrate it and seed it."""
    settings = DevSettings()
    create_database_if_absent(settings.database_url)
    upgrade_database(settings.database_url)
    if seed:
        seed_library(create_services(settings))


@cli.command("drop")
def remove_database() -> None:
    """Drop the database."""
    drop_database(DevSettings().database_url)


@cli.command("api")
def start_api() -> None:
    """Serve the API with the fakes and the /dev routes."""
    settings = DevSettings()
    # A log line for each poll would hide the sign-in codes.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = create_dev_app(create_services(settings))
    server = make_server(settings.host, settings.port, app, threaded=True)
    logger.info("The API is listening on port %d.", server.port)
    server.serve_forever()


@cli.command("worker")
def start_worker() -> None:
    """Run jobs with the real processor, or with the fake for owners that enabled it."""
    settings = DevSettings()
    real_processor = PageProcessor(settings.processor_thread_count)
    processor = SwitchableProcessor(real_processor, settings.object_store_url)
    run_worker(create_services(settings), processor)


if __name__ == "__main__":
    cli()
