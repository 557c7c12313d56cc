import asyncio

import pytest

from app.datapacks.archive import PublishError
from app.datapacks.models import find_latest_data_pack
from app.datapacks.publish import publish_data_pack
from tests.support.packs import create_pack_zip, create_zip, publish_zip, serialize_manifest
from tests.support.processes import run_python

pytestmark = pytest.mark.usefixtures("app")


def list_stored_names(settings):
    return [path.name for path in settings.data_pack_directory.iterdir()]


@pytest.mark.parametrize(
    ("zip_bytes", "expected_message"),
    [
        pytest.param(b"", "not a valid zip file", id="empty"),
        pytest.param(create_pack_zip()[:-30], "not a valid zip file", id="truncated"),
        pytest.param(
            create_pack_zip().replace(b"SheepBall", b"SheepBell"),
            "'creatures.json' is corrupt",
            id="corrupt entry",
        ),
        pytest.param(
            create_zip({"pack/manifest.json": serialize_manifest()}),
            "no manifest.json at its root",
            id="nested manifest",
        ),
        pytest.param(create_zip({"manifest.json": "{"}), "manifest.json is not", id="invalid JSON"),
        pytest.param(create_pack_zip("v2"), "manifest.json is not", id="invalid version"),
        pytest.param(create_pack_zip("1.1.0.1", "[]"), "is not newer", id="same version"),
        pytest.param(create_pack_zip("1.0.9.9"), "is not newer", id="older version"),
    ],
)
async def test_refused_pack_changes_nothing(settings, database, zip_bytes, expected_message):
    previous_pack = await publish_zip(settings, create_pack_zip("1.1.0.1"))

    with pytest.raises(PublishError, match=expected_message):
        await publish_zip(settings, zip_bytes)

    latest_pack = await find_latest_data_pack(database)
    assert latest_pack.checksum == previous_pack.checksum
    assert list_stored_names(settings) == [f"{previous_pack.checksum}.zip"]


@pytest.mark.parametrize(
    "limit_name",
    ["app.datapacks.storage.MAX_PACK_BYTES", "app.datapacks.archive.MAX_EXTRACTED_BYTES"],
)
async def test_oversized_pack_is_refused(settings, monkeypatch, limit_name):
    monkeypatch.setattr(limit_name, 10)

    with pytest.raises(PublishError, match="than 10 bytes"):
        await publish_zip(settings, create_pack_zip())


async def test_manifest_may_start_with_a_byte_order_mark(settings):
    zip_bytes = create_zip({"manifest.json": serialize_manifest("1.2").encode("utf-8-sig")})

    data_pack = await publish_zip(settings, zip_bytes)

    assert data_pack.version == "1.2"


async def test_interrupted_copy_leaves_no_file(settings, database):
    async def read_failing_chunks():
        yield b"PK"
        raise OSError("read failed")

    with pytest.raises(OSError, match="read failed"):
        await publish_data_pack(database, settings.data_pack_directory, read_failing_chunks())

    assert list_stored_names(settings) == []


async def test_concurrent_publishers_of_a_version_store_one_pack(settings):
    results = await asyncio.gather(
        publish_zip(settings, create_pack_zip(creatures_json="[1]"), "first.zip"),
        publish_zip(settings, create_pack_zip(creatures_json="[2]"), "second.zip"),
        return_exceptions=True,
    )

    assert sorted(type(result).__name__ for result in results) == ["DataPack", "PublishError"]
    assert len(list_stored_names(settings)) == 1


@pytest.fixture
def run_publish_command(database_url, tmp_path):
    arguments = ["-m", "app.datapacks.publish", "pack.zip"]
    return lambda: run_python(arguments, {"DATABASE_URL": database_url}, tmp_path)


def test_command_reports_the_published_version(run_publish_command, tmp_path):
    (tmp_path / "pack.zip").write_bytes(create_pack_zip("1.1.0.2"))

    result = run_publish_command()

    assert result.returncode == 0
    assert result.stdout.startswith("Published pack 1.1.0.2")


def test_command_names_a_missing_file_in_one_line(run_publish_command):
    result = run_publish_command()

    [message] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "pack.zip: [Errno 2] No such file" in message
