from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import (
    EmailStr,
    Field,
    FilePath,
    PositiveInt,
    PostgresDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

APPLICATION_ID = "app.hatchlore.companion"

DatabaseUrl = Annotated[PostgresDsn, UrlConstraints(allowed_schemes=["postgresql", "postgres"])]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env",
        env_file_encoding="utf-8-sig",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    """The settings that migrations need."""

    database_url: DatabaseUrl


class DataPackSettings(DatabaseSettings):
    """The settings that the publish command needs."""

    data_pack_directory: Path = Path("data/packs")


class Settings(DataPackSettings):
    """The settings that the API needs. `.env.example` describes each one."""

    secret_key: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr

    server_host: str = "127.0.0.1"
    server_port: int = 8000
    worker_count: PositiveInt = 2
    forwarded_allow_ips: str = "127.0.0.1"

    hourly_codes_per_email: PositiveInt = 5
    hourly_codes_per_address: PositiveInt = 30
    hourly_sign_in_attempts_per_address: PositiveInt = 100
    hourly_receipts_per_user: PositiveInt = 120

    apple_root_certificate_file: FilePath | None = None
    apple_app_id: int | None = None
    apple_bundle_id: str = APPLICATION_ID
    google_service_account_file: FilePath | None = None
    google_package_name: str = APPLICATION_ID

    @model_validator(mode="after")
    def validate_paired_settings(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if (self.apple_root_certificate_file is None) != (self.apple_app_id is None):
            raise ValueError("APPLE_ROOT_CERTIFICATE_FILE and APPLE_APP_ID must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings_or_exit(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names every invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = []
        for problem in error.errors():
            variable_names = [str(field_name).upper() for field_name in problem["loc"]]
            problems.append(": ".join([*variable_names, problem["msg"]]))
        raise SystemExit(f"invalid settings (see .env.example): {'; '.join(problems)}") from None
