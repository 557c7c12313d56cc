import hashlib

import pytest

from tests.support.api import get_error
from tests.support.packs import create_pack_zip, publish_zip


async def test_latest_is_a_404_before_the_first_publication(client):
    response = await client.get("/datapack/latest")

    assert get_error(response) == (404, "not_found")


async def test_latest_describes_the_newest_pack(client, settings):
    newest_zip = create_pack_zip("1.1.0.10")
    await publish_zip(settings, create_pack_zip("1.1.0.9"))
    await publish_zip(settings, newest_zip)

    response = await client.get("/datapack/latest")

    expected_checksum = hashlib.sha256(newest_zip).hexdigest()
    assert response.json() == {
        "version": "1.1.0.10",
        "gamePatch": "1.1.0",
        "checksum": expected_checksum,
        "url": f"https://api.example.com/datapack/files/{expected_checksum}.zip",
    }


async def test_download_returns_the_file_and_its_length(client, settings):
    multi_chunk_zip = create_pack_zip(creatures_json=" " * 1_000_000)
    await publish_zip(settings, multi_chunk_zip)
    release = (await client.get("/datapack/latest")).json()

    response = await client.get(release["url"])

    assert response.content == multi_chunk_zip
    assert response.headers["Content-Length"] == str(len(multi_chunk_zip))
    assert response.headers["Content-Type"] == "application/zip"


async def test_previous_pack_stays_downloadable(client, settings):
    previous_pack = await publish_zip(settings, create_pack_zip("1.1.0.1"))
    await publish_zip(settings, create_pack_zip("1.1.0.2"))

    response = await client.get(f"/datapack/files/{previous_pack.checksum}.zip")

    assert response.status_code == 200


async def test_unpublished_file_is_not_served(client, settings):
    file_name = f"{'0' * 64}.zip"
    settings.data_pack_directory.mkdir()
    (settings.data_pack_directory / file_name).write_bytes(create_pack_zip())

    response = await client.get(f"/datapack/files/{file_name}")

    assert get_error(response) == (404, "not_found")


async def test_deleted_file_is_a_404(client, settings):
    data_pack = await publish_zip(settings, create_pack_zip())
    (settings.data_pack_directory / f"{data_pack.checksum}.zip").unlink()

    response = await client.get(f"/datapack/files/{data_pack.checksum}.zip")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("file_stem", ["pack", "..", "%00"])
async def test_file_name_must_be_a_checksum(client, file_stem):
    response = await client.get(f"/datapack/files/{file_stem}.zip")

    assert get_error(response) == (422, "invalid_request")
