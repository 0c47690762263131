"""Production commands: `python -m reblank COMMAND`."""

from pathlib import Path

import click

from reblank.app import create_routed_app
from reblank.billing.stores import StoreSettings, create_store_verifiers
from reblank.config import DatabaseSettings, Settings
from reblank.jobs.page_processor import PageProcessor
from reblank.logs import configure_logging
from reblank.migrate import upgrade_database
from reblank.openapi import render_document
from reblank.services import create_services
from reblank.worker import run_worker

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


@click.group()
def cli() -> None:
    configure_logging()


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL."""
    upgrade_database(DatabaseSettings().database_url)


@cli.command("worker")
def start_worker() -> None:
    """Run jobs and periodic maintenance."""
    settings = Settings()
    # The subscription checks would otherwise be the first to find a wrong store setting.
    create_store_verifiers(StoreSettings())
    run_worker(create_services(settings), PageProcessor(settings.processor_thread_count))


@cli.command("openapi")
def write_openapi_file() -> None:
    """Write openapi.json. Needs no configuration."""
    OPENAPI_PATH.write_text(render_document(create_routed_app()), encoding="utf-8")


if __name__ == "__main__":
    cli()
