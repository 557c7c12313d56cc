"""Pack files are immutable and named after their SHA-256."""

import asyncio
import hashlib
import os
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import aiofiles
import aiofiles.os
import aiofiles.tempfile

from app.datapacks.archive import PublishError

CHUNK_BYTES = 256 * 1024
MAX_PACK_BYTES = 64 * 1024 * 1024


@dataclass(frozen=True)
class StagedFile:
    path: Path
    checksum: str


def get_pack_path(directory: Path, checksum: str) -> Path:
    return directory / f"{checksum}.zip"


async def read_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(CHUNK_BYTES):
            yield chunk


async def write_chunks(path: Path, chunks: AsyncIterable[bytes]) -> str:
    """Write `chunks` durably to `path`, and return their SHA-256."""
    digest = hashlib.sha256()
    byte_count = 0
    async with aiofiles.open(path, "wb") as file:
        async for chunk in chunks:
            byte_count += len(chunk)
            if byte_count > MAX_PACK_BYTES:
                raise PublishError(f"the file is larger than {MAX_PACK_BYTES} bytes")
            digest.update(chunk)
            await file.write(chunk)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
    return digest.hexdigest()


@asynccontextmanager
async def stage_file(directory: Path, chunks: AsyncIterable[bytes]) -> AsyncIterator[StagedFile]:
    """Write `chunks` to a temporary file that can be renamed into `directory` atomically."""
    await aiofiles.os.makedirs(directory, exist_ok=True)
    async with aiofiles.tempfile.TemporaryDirectory(prefix=".staging-", dir=directory) as staging:
        path = Path(staging) / "pack.zip"
        yield StagedFile(path, checksum=await write_chunks(path, chunks))
