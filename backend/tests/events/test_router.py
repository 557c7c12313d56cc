from datetime import timedelta

import pytest
from sqlalchemy import text

from app.auth.models import UserSession
from tests.support.api import SMALL_TIP, post_apple_notification, sign_in
from tests.support.database import advance_expiry
from tests.support.packs import create_pack_zip, publish_zip
from tests.support.sockets import (
    connect_socket,
    receive_event,
    send_token,
    subscribe_account,
    wait_for_close_code,
)

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


@pytest.fixture
async def new_socket(port):
    async with connect_socket(port) as websocket:
        yield websocket


@pytest.fixture
async def account_socket(port, account):
    async with subscribe_account(port, account) as websocket:
        yield websocket


async def test_authentication_returns_the_current_entitlement(account, new_socket):
    await account.post_fake_receipt()

    await send_token(new_socket, account.token)

    assert await receive_event(new_socket) == {
        "type": "entitlement",
        "entitlement": {"pro": True, "tipsTotal": 0, "userId": account.user_id},
    }


async def test_authentication_returns_the_latest_pack(port, account, settings):
    await publish_zip(settings, create_pack_zip("1.1.0.2"))

    async with subscribe_account(port, account) as websocket:
        event = await receive_event(websocket)

    assert event["dataPack"]["version"] == "1.1.0.2"


async def test_purchase_is_pushed(account, account_socket):
    await account.post_fake_receipt()

    event = await receive_event(account_socket)
    assert event["entitlement"]["pro"] is True


async def test_refund_is_pushed(client, account, account_socket):
    await account.post_fake_receipt(transaction_id="1")
    await receive_event(account_socket)

    await post_apple_notification(client, "refund:1")

    event = await receive_event(account_socket)
    assert event["entitlement"]["pro"] is False


async def test_publication_is_pushed(port, settings, account_socket):
    data_pack = await publish_zip(settings, create_pack_zip("1.1.0.2"))

    assert await receive_event(account_socket) == {
        "type": "dataPack",
        "dataPack": {
            "version": "1.1.0.2",
            "gamePatch": "1.1.0",
            "checksum": data_pack.checksum,
            "url": f"http://127.0.0.1:{port}/datapack/files/{data_pack.checksum}.zip",
        },
    }


async def test_purchase_of_another_account_is_not_pushed(account, other_account, account_socket):
    await other_account.post_fake_receipt(transaction_id="1")
    await account.post_fake_receipt(SMALL_TIP, "2")

    first_event = await receive_event(account_socket)

    assert first_event["entitlement"] == {"pro": False, "tipsTotal": 1, "userId": account.user_id}


async def test_events_resume_after_the_database_drops_all_connections(
    account, account_socket, database
):
    await database.execute(TERMINATE_OTHER_CONNECTIONS)

    await account.post_fake_receipt()

    event = await receive_event(account_socket)
    assert event["entitlement"]["pro"] is True


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
async def test_revoked_session_is_disconnected(account, account_socket, method, path):
    await account.send_request(method, path)

    assert await wait_for_close_code(account_socket) == 4401


async def test_sign_out_keeps_other_devices_connected(client, smtp_sink, account, account_socket):
    second_device = await sign_in(client, smtp_sink)
    await second_device.send_request("POST", "/auth/sign-out")

    await account.post_fake_receipt()

    event = await receive_event(account_socket)
    assert event["entitlement"]["pro"] is True


async def test_session_is_disconnected_when_it_expires(account, new_socket, database):
    await advance_expiry(database, UserSession, timedelta(days=90, seconds=-1))

    await send_token(new_socket, account.token)

    assert await wait_for_close_code(new_socket) == 4401


async def test_invalid_token_is_disconnected(new_socket):
    await send_token(new_socket, "not-a-jwt")

    assert await wait_for_close_code(new_socket) == 4401


@pytest.mark.parametrize("message", ["text", '{"type": "subscribe"}', b"binary"])
async def test_other_first_message_is_a_policy_violation(new_socket, message):
    await new_socket.send(message)

    assert await wait_for_close_code(new_socket) == 1008


async def test_unauthenticated_socket_times_out(port, monkeypatch):
    monkeypatch.setattr("app.events.router.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async with connect_socket(port) as websocket:
        assert await wait_for_close_code(websocket) == 1008
