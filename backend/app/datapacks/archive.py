"""Checks a pack's zip file. The pack builder and the app validate the tables inside it."""

import zlib
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from pydantic import Field, PositiveInt, ValidationError

from app.schemas import CamelModel

MANIFEST_NAME = "manifest.json"
MAX_EXTRACTED_BYTES = 128 * 1024 * 1024


class PublishError(Exception):
    """A pack cannot be published. The message is for the operator."""


class Manifest(CamelModel):
    schema_version: PositiveInt
    version: str = Field(pattern=r"^[0-9]+(\.[0-9]+)*$", max_length=64)
    game_patch: str = Field(min_length=1, max_length=64)


def read_manifest_text(archive: ZipFile) -> str:
    extracted_size = sum(entry.file_size for entry in archive.infolist())
    if extracted_size > MAX_EXTRACTED_BYTES:
        raise PublishError(f"the entries total more than {MAX_EXTRACTED_BYTES} bytes")
    if MANIFEST_NAME not in archive.namelist():
        raise PublishError(f"the zip file has no {MANIFEST_NAME} at its root")
    if corrupt_entry_name := archive.testzip():
        raise PublishError(f"entry {corrupt_entry_name!r} is corrupt")
    return archive.read(MANIFEST_NAME).decode("utf-8-sig")


def validate_archive(path: Path) -> Manifest:
    """Return the manifest of the zip file at `path`, if every entry is intact."""
    try:
        with ZipFile(path) as archive:
            return Manifest.model_validate_json(read_manifest_text(archive))
    except (BadZipFile, EOFError, zlib.error) as error:
        raise PublishError(f"not a valid zip file ({error})") from error
    except (UnicodeDecodeError, ValidationError) as error:
        expectation = "UTF-8 JSON with a valid schemaVersion, version and gamePatch"
        raise PublishError(f"{MANIFEST_NAME} is not {expectation}") from error
