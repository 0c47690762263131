"""Development defaults. Environment variables override each of them."""

from pathlib import Path

from pydantic import SecretStr

from reblank.config import Settings

UNLIMITED = 1_000_000


class DevSettings(Settings):
    # All interfaces, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    port: int = 8000

    database_url: str = "postgresql://postgres@127.0.0.1:5432/reblank_dev"
    object_store_url: str = str(Path(__file__).resolve().parent.parent / "var" / "objects")
    secret_key: SecretStr = SecretStr("development-only-secret-key-0000")
    library_admin_token: SecretStr | None = SecretStr("development-only-admin-token-000")
    support_email: str = "support@example.com"
    # One more than the app's three unfinished jobs, so that hanging jobs do not block the worker.
    worker_concurrency: int = 4

    # Every client of a test run shares the loopback address.
    jobs_per_address_per_hour: int = UNLIMITED
    guests_per_address_per_hour: int = UNLIMITED
    codes_per_address_per_hour: int = UNLIMITED
    verifications_per_address_per_hour: int = UNLIMITED
    codes_per_recipient_per_hour: int = 100
