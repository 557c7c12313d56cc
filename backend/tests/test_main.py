import json

import pytest
from pydantic import PostgresDsn
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from app.export_openapi import OPENAPI_PATH, serialize_openapi_document
from app.main import create_app
from tests.support.api import EMAIL, create_client, get_error, verify_code

JSON_HEADERS = {"Content-Type": "application/json"}


def create_padded_body(byte_count):
    return json.dumps({"email": EMAIL}).ljust(byte_count).encode()


async def test_health_reports_ok(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_unreachable_database_is_a_503(settings, receipt_verifiers, unused_tcp_port):
    settings.database_url = PostgresDsn(f"postgresql://user@127.0.0.1:{unused_tcp_port}/database")
    client = create_client(create_app(settings, receipt_verifiers))

    response = await client.get("/health")

    assert get_error(response) == (503, "service_unavailable")


async def test_rejected_statement_is_not_reported_as_an_outage(client, monkeypatch):
    monkeypatch.setattr("app.health.select", lambda _value: text("SELECT missing_column"))

    with pytest.raises(ProgrammingError):
        await client.get("/health")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(65_536, 204), (65_537, 413)])
async def test_body_is_limited_to_64_kib(client, byte_count, expected_status):
    body = create_padded_body(byte_count)

    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_body_without_content_length_is_limited(client):
    async def stream_body():
        yield create_padded_body(65_537)

    response = await client.post("/auth/code", content=stream_body(), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param(b"{", (422, "invalid_request"), id="truncated JSON"),
        pytest.param(b'{"email": "\\ud800@example.com"}', (422, "invalid_request"), id="surrogate"),
        pytest.param(b'{"email": "\xff"}', (400, "malformed_request"), id="invalid UTF-8"),
    ],
)
async def test_unparsable_body_is_an_error_reply(client, body, expected_error):
    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert get_error(response) == expected_error


async def test_validation_error_names_the_field_without_its_value(client):
    response = await verify_code(client, "1234567")

    assert response.json()["detail"].startswith("body.code: ")
    assert "1234567" not in response.text


async def test_unknown_path_is_an_error_reply(client):
    response = await client.get("/unknown")

    assert get_error(response) == (404, "not_found")


def test_committed_openapi_document_is_current():
    committed_document = OPENAPI_PATH.read_text(encoding="utf-8")

    assert committed_document == serialize_openapi_document(), "run `npm run api:generate`"
