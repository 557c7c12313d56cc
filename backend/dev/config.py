from pathlib import Path

from pydantic import PostgresDsn

from app.config import DatabaseUrl, DataPackSettings, Settings

DEV_DATABASE_URL = "postgresql://hatchlore:hatchlore@127.0.0.1:5432/hatchlore_dev"
DEV_SECRET_KEY = "development-only-secret-key-0123456789"
# All browser tests share one client address.
DEV_HOURLY_REQUESTS_PER_ADDRESS = 10_000


class DevStorageSettings(DataPackSettings):
    """Defaults to a local PostgreSQL server. The environment and `.env` take precedence."""

    database_url: DatabaseUrl = PostgresDsn(DEV_DATABASE_URL)
    data_pack_directory: Path = Path("data/dev-packs")


def create_dev_settings(storage: DataPackSettings, smtp_port: int) -> Settings:
    return Settings(
        database_url=storage.database_url,
        data_pack_directory=storage.data_pack_directory,
        secret_key=DEV_SECRET_KEY,
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_sender="hatchlore@example.com",
        hourly_codes_per_address=DEV_HOURLY_REQUESTS_PER_ADDRESS,
        hourly_sign_in_attempts_per_address=DEV_HOURLY_REQUESTS_PER_ADDRESS,
    )
