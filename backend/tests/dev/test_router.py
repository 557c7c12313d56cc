import hashlib

import pytest

from dev.server import create_dev_app
from tests.support.api import EMAIL, create_client, get_error, receive_code
from tests.support.packs import create_pack_zip


@pytest.fixture
async def app(app, settings, smtp_sink):
    """The dev app, on the tables that the overridden fixture has emptied."""
    dev_app = create_dev_app(settings, smtp_sink)
    yield dev_app
    await dev_app.state.context.engine.dispose()


async def test_emailed_code_is_readable_on_loopback(client, smtp_sink):
    code = await receive_code(client, smtp_sink)

    response = await client.get("/dev/sign-in-code", params={"email": EMAIL})

    assert response.json() == {"code": code}


async def test_emailed_code_is_hidden_from_the_lan(app, client, smtp_sink):
    await receive_code(client, smtp_sink)
    lan_client = create_client(app, "192.168.1.20")

    response = await lan_client.get("/dev/sign-in-code", params={"email": EMAIL})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("corrupt", "expected_match"), [(False, True), (True, False)])
async def test_upload_matches_its_checksum_unless_corrupted(client, corrupt, expected_match):
    zip_bytes = create_pack_zip(creatures_json=" " * 100_000)
    await client.post("/dev/datapacks", params={"corrupt": corrupt}, content=zip_bytes)
    release = (await client.get("/datapack/latest")).json()

    response = await client.get(release["url"])

    is_match = hashlib.sha256(response.content).hexdigest() == release["checksum"]
    assert is_match is expected_match


async def test_packs_can_be_unpublished(client):
    await client.post("/dev/datapacks", content=create_pack_zip())
    await client.delete("/dev/datapacks")

    response = await client.get("/datapack/latest")

    assert get_error(response) == (404, "not_found")


async def test_browser_preview_may_read_error_replies(client):
    response = await client.get("/entitlement", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"
