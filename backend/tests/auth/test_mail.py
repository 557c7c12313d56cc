import socket

import pytest
from pydantic import SecretStr

from app.auth.mail import build_sign_in_message
from tests.support.api import EMAIL, get_error, receive_code, request_code, verify_code
from tests.support.smtp import SMTP_PASSWORD, SMTP_USERNAME, run_starttls_server


def test_message_states_the_code_and_its_lifetime():
    message = build_sign_in_message("sender@example.com", EMAIL, "012345")

    assert "code is 012345" in message.get_content()
    assert "within 10 minutes" in message.get_content()


async def test_unreachable_smtp_server_is_a_503(client, settings, unused_tcp_port):
    settings.smtp_port = unused_tcp_port

    response = await request_code(client)

    assert get_error(response) == (503, "email_unavailable")


async def test_unresponsive_smtp_server_is_a_503(client, settings, monkeypatch):
    monkeypatch.setattr("app.auth.mail.SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        _, settings.smtp_port = unresponsive_server.getsockname()

        response = await request_code(client)

    assert get_error(response) == (503, "email_unavailable")


async def test_code_is_not_sent_unencrypted_when_starttls_is_missing(client, settings, smtp_sink):
    settings.smtp_security = "starttls"

    response = await request_code(client)

    assert get_error(response) == (503, "email_unavailable")
    assert smtp_sink.codes_by_email == {}


async def test_smtp_failure_keeps_the_previous_code(client, settings, smtp_sink, unused_tcp_port):
    code = await receive_code(client, smtp_sink)
    settings.smtp_port = unused_tcp_port
    await request_code(client)

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_smtp_failure_is_not_rate_limited(client, settings, smtp_sink, unused_tcp_port):
    settings.hourly_codes_per_email = 1
    settings.smtp_port = unused_tcp_port
    await request_code(client)
    settings.smtp_port = smtp_sink.port

    response = await request_code(client)

    assert response.status_code == 204


@pytest.fixture
async def starttls_settings(settings, smtp_sink, tmp_path, monkeypatch):
    certificate_path = tmp_path / "smtp.pem"
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    async with run_starttls_server(smtp_sink, certificate_path) as port:
        settings.smtp_port = port
        settings.smtp_security = "starttls"
        settings.smtp_username = SMTP_USERNAME
        settings.smtp_password = SecretStr(SMTP_PASSWORD)
        yield settings


@pytest.mark.usefixtures("starttls_settings")
async def test_code_is_sent_with_starttls_and_credentials(client, smtp_sink):
    await request_code(client)

    assert EMAIL in smtp_sink.codes_by_email


async def test_wrong_smtp_password_is_a_503(client, starttls_settings):
    starttls_settings.smtp_password = SecretStr("wrong-password")

    response = await request_code(client)

    assert get_error(response) == (503, "email_unavailable")


@pytest.mark.usefixtures("starttls_settings")
async def test_untrusted_smtp_certificate_is_a_503(client, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    response = await request_code(client)

    assert get_error(response) == (503, "email_unavailable")
