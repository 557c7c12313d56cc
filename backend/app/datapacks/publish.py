"""Publishes a pack's zip file as the latest data pack."""

import argparse
import asyncio
from collections.abc import AsyncIterable
from pathlib import Path

import aiofiles.os
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import DataPackSettings, load_settings_or_exit
from app.database import create_database_engine
from app.datapacks.archive import PublishError, validate_archive
from app.datapacks.models import DataPack, find_latest_data_pack
from app.datapacks.storage import get_pack_path, read_chunks, stage_file
from app.events.notifications import notify_all_users


def parse_version(version: str) -> tuple[int, ...]:
    return tuple(int(part) for part in version.split("."))


async def publish_data_pack(
    database: AsyncSession, directory: Path, chunks: AsyncIterable[bytes]
) -> DataPack:
    """Store the zip file `chunks` in `directory`. Clients see it only after the final commit."""
    async with stage_file(directory, chunks) as staged_file:
        manifest = await asyncio.to_thread(validate_archive, staged_file.path)

        # This lock mode serializes publishers and does not block readers.
        await database.execute(text("LOCK TABLE data_packs IN EXCLUSIVE MODE"))
        latest = await find_latest_data_pack(database)
        if latest and parse_version(manifest.version) <= parse_version(latest.version):
            raise PublishError(
                f"pack version {manifest.version!r} is not newer than the published "
                f"{latest.version!r}; build it with a higher --revision"
            )
        await aiofiles.os.replace(staged_file.path, get_pack_path(directory, staged_file.checksum))

    data_pack = DataPack(
        version=manifest.version, game_patch=manifest.game_patch, checksum=staged_file.checksum
    )
    database.add(data_pack)
    await notify_all_users(database)
    await database.commit()
    return data_pack


async def publish_file(settings: DataPackSettings, zip_path: Path) -> DataPack:
    engine = create_database_engine(str(settings.database_url))
    try:
        async with AsyncSession(engine, expire_on_commit=False) as database:
            chunks = read_chunks(zip_path)
            return await publish_data_pack(database, settings.data_pack_directory, chunks)
    finally:
        await engine.dispose()


def parse_zip_path() -> Path:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("zip_path", help="the zip file that `npm run pack:build` wrote")
    return Path(parser.parse_args().zip_path).resolve()


def publish_or_exit(zip_path: Path, settings: DataPackSettings) -> None:
    try:
        data_pack = asyncio.run(publish_file(settings, zip_path))
    except (PublishError, OSError) as error:
        raise SystemExit(f"cannot publish {zip_path}: {error}") from None
    except DBAPIError as error:
        raise SystemExit(f"cannot publish {zip_path}: database error: {error.orig}") from None
    print(f"Published pack {data_pack.version} with SHA-256 {data_pack.checksum}")


if __name__ == "__main__":
    publish_or_exit(parse_zip_path(), load_settings_or_exit(DataPackSettings))
