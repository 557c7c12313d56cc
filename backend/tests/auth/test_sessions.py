from dataclasses import replace
from datetime import timedelta

import jwt
import pytest

from app.auth.models import UserSession
from tests.support.api import get_error, sign_in
from tests.support.database import advance_expiry


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/entitlement"),
        ("POST", "/purchase/verify"),
        ("POST", "/auth/sign-out"),
        ("DELETE", "/account"),
    ],
)
async def test_route_requires_a_bearer_token(client, method, path):
    response = await client.request(method, path)

    assert get_error(response) == (401, "invalid_session")
    assert response.headers["WWW-Authenticate"] == "Bearer"


async def test_malformed_token_is_rejected(client):
    response = await client.get("/entitlement", headers={"Authorization": "Bearer not-a-jwt"})

    assert get_error(response) == (401, "invalid_session")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32), "HS256"), (None, "none")]
)
async def test_token_without_our_signature_is_rejected(account, key, algorithm):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    forged_account = replace(account, token=jwt.encode(claims, key, algorithm))

    response = await forged_account.send_request("GET", "/entitlement")

    assert get_error(response) == (401, "invalid_session")


async def test_session_expires_after_90_days(account, database):
    await advance_expiry(database, UserSession, timedelta(days=90))

    response = await account.send_request("GET", "/entitlement")

    assert get_error(response) == (401, "invalid_session")


async def test_sign_out_revokes_the_token(account):
    await account.send_request("POST", "/auth/sign-out")

    response = await account.send_request("GET", "/entitlement")

    assert get_error(response) == (401, "invalid_session")


async def test_sign_out_keeps_other_devices_signed_in(client, smtp_sink, account):
    second_device = await sign_in(client, smtp_sink)
    await account.send_request("POST", "/auth/sign-out")

    response = await second_device.send_request("GET", "/entitlement")

    assert response.status_code == 200
