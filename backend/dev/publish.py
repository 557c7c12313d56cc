"""Publishes a pack to the dev entry: `python -m dev.publish ZIP_PATH`."""

from app.config import load_settings_or_exit
from app.datapacks.publish import parse_zip_path, publish_or_exit
from dev.config import DevStorageSettings
from dev.database import DatabaseSetupError, prepare_database


def publish_dev_pack() -> None:
    zip_path = parse_zip_path()
    storage = load_settings_or_exit(DevStorageSettings)
    try:
        prepare_database(str(storage.database_url))
    except DatabaseSetupError as error:
        raise SystemExit(f"backend: {error}") from None
    publish_or_exit(zip_path, storage)


if __name__ == "__main__":
    publish_dev_pack()
