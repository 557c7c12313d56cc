"""Runs the production entry as a child process."""

import pytest

from tests.support.api import EMAIL, SECRET_KEY, get_error, sign_in
from tests.support.apple import APP_ID
from tests.support.packs import create_pack_zip, publish_zip
from tests.support.processes import run_python, run_server_process
from tests.support.sockets import receive_event, subscribe_account

ARGUMENTS = ["-m", "app"]


@pytest.fixture
def worker_count():
    return 1


@pytest.fixture
def variables(worker_count, database_url, smtp_sink, apple_chain, tmp_path, unused_tcp_port):
    (tmp_path / "root.cer").write_bytes(apple_chain.root.encode_der())
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_sink.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "sender@example.com",
        "SERVER_PORT": str(unused_tcp_port),
        "WORKER_COUNT": str(worker_count),
        "APPLE_ROOT_CERTIFICATE_FILE": "root.cer",
        "APPLE_APP_ID": str(APP_ID),
    }


@pytest.fixture
async def server(app, variables, tmp_path, unused_tcp_port):
    """A production server on the database of the in-process `app`."""
    async with run_server_process(ARGUMENTS, variables, tmp_path, unused_tcp_port) as process:
        yield process


def test_start_is_refused_without_the_required_settings(tmp_path):
    result = run_python(ARGUMENTS, {}, tmp_path)

    assert result.returncode == 1
    assert result.stderr == (
        "invalid settings (see .env.example): DATABASE_URL: Field required; "
        "SECRET_KEY: Field required; SMTP_HOST: Field required; SMTP_SENDER: Field required\n"
    )


def test_start_is_refused_with_an_invalid_root_certificate(variables, tmp_path):
    (tmp_path / "root.cer").write_text("not a certificate")

    result = run_python(ARGUMENTS, variables, tmp_path)

    assert result.returncode == 1
    assert result.stderr == "invalid store credentials: root.cer is not a DER certificate\n"


@pytest.mark.parametrize("worker_count", [2])
async def test_player_signs_in_and_buys_pro(server, smtp_sink, apple_chain):
    account = await sign_in(server.client, smtp_sink)

    await account.post_receipt("apple", apple_chain.sign_transaction())

    assert await account.has_pro()


async def test_dev_stand_ins_are_absent(server, smtp_sink):
    account = await sign_in(server.client, smtp_sink)

    receipt_response = await account.post_fake_receipt()
    code_response = await server.client.get("/dev/sign-in-code", params={"email": EMAIL})

    assert get_error(receipt_response) == (400, "invalid_receipt")
    assert get_error(code_response) == (404, "not_found")


@pytest.mark.usefixtures("server")
async def test_purchase_in_another_process_is_pushed(account, unused_tcp_port):
    async with subscribe_account(unused_tcp_port, account) as websocket:
        await account.post_fake_receipt()

        event = await receive_event(websocket)

    assert event["entitlement"]["pro"] is True


async def test_pack_url_uses_the_public_address_behind_a_proxy(server, settings):
    await publish_zip(settings, create_pack_zip())
    proxy_headers = {"Host": "api.example.com", "X-Forwarded-Proto": "https"}

    response = await server.client.get("/datapack/latest", headers=proxy_headers)

    assert response.json()["url"].startswith("https://api.example.com/datapack/files/")


async def test_log_holds_no_email_code_token_or_receipt(
    server, smtp_sink, apple_chain, unused_tcp_port
):
    account = await sign_in(server.client, smtp_sink)
    receipt = apple_chain.sign_transaction()
    async with subscribe_account(unused_tcp_port, account):
        await account.post_receipt("apple", receipt)
        await account.post_receipt("google", receipt)
    await server.terminate()

    log_text = server.read_log()

    assert "POST /purchase/verify" in log_text
    for secret in (EMAIL, smtp_sink.codes_by_email[EMAIL], account.token, receipt):
        assert secret not in log_text
