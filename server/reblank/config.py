"""Settings that the API and the worker share, read from environment variables."""

from pydantic import Field, NonNegativeInt, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Base of every settings class. Validation errors omit the values, which may be secrets."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    object_store_url: str = Field(pattern=r"^(/|file://|s3://)")
    secret_key: SecretStr = Field(min_length=32)
    support_email: str = Field(pattern=r"^\S+@\S+$")
    trusted_proxy_count: NonNegativeInt = 0
    library_admin_token: SecretStr | None = Field(None, min_length=32)

    worker_concurrency: PositiveInt = 1
    processor_thread_count: PositiveInt = 2
    job_timeout_seconds: PositiveFloat = 60
    storage_limit_bytes: PositiveInt = 5 * 1024**3
    row_limit_bytes: PositiveInt = 1024**3

    jobs_per_owner_per_hour: PositiveInt = 200
    jobs_per_address_per_hour: PositiveInt = 2000
    word_exports_per_user_per_hour: PositiveInt = 300
    guests_per_address_per_hour: PositiveInt = 200
    codes_per_recipient_per_hour: PositiveInt = 5
    codes_per_address_per_hour: PositiveInt = 60
    verifications_per_address_per_hour: PositiveInt = 300
