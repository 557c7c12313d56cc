import asyncio
from collections import Counter
from datetime import timedelta
from uuid import UUID

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from app.auth.codes import generate_sign_in_code
from app.auth.models import SignInCode, User
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    count_concurrent_statuses,
    get_error,
    receive_code,
    request_code,
    sign_in,
    verify_code,
)
from tests.support.database import advance_expiry, count_rows


@pytest.fixture
async def code(client, smtp_sink):
    return await receive_code(client, smtp_sink)


@pytest.fixture
def wrong_code(code):
    return "111111" if code == "000000" else "000000"


@pytest.fixture
async def locked_code(client, code, wrong_code):
    for _ in range(5):
        await verify_code(client, wrong_code)
    return code


def test_code_keeps_its_leading_zeros(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _upper_bound: 42)

    assert generate_sign_in_code() == "000042"


async def test_emailed_code_returns_token_and_user_id(client, code):
    response = await verify_code(client, code)

    assert response.status_code == 200
    assert response.json().keys() == {"token", "userId"}
    assert UUID(response.json()["userId"]).version == 4


async def test_requesting_a_code_creates_no_account(client, database):
    await request_code(client)

    assert await count_rows(database, User) == 0


async def test_second_sign_in_returns_the_same_account(client, smtp_sink, account):
    second_device = await sign_in(client, smtp_sink)

    assert second_device.user_id == account.user_id


async def test_email_case_and_surrounding_spaces_are_ignored(client, smtp_sink, account):
    await request_code(client, "  Player@Example.COM ")

    response = await verify_code(client, smtp_sink.codes_by_email[EMAIL], "PLAYER@example.com\n")

    assert response.json()["userId"] == account.user_id


@pytest.mark.parametrize(
    "email",
    [
        "",
        "player",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
        "=?utf-8?q?other?=@example.com",
    ],
)
async def test_invalid_email_is_rejected(client, email):
    response = await request_code(client, email)

    assert get_error(response) == (422, "invalid_request")


async def test_wrong_code_is_rejected(client, wrong_code):
    response = await verify_code(client, wrong_code)

    assert get_error(response) == (401, "invalid_code")


async def test_code_is_rejected_for_another_email(client, code):
    response = await verify_code(client, code, OTHER_EMAIL)

    assert get_error(response) == (401, "invalid_code")


async def test_code_is_valid_after_9_minutes(client, database, code):
    await advance_expiry(database, SignInCode, timedelta(minutes=9))

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_code_expires_after_10_minutes(client, database, code):
    await advance_expiry(database, SignInCode, timedelta(minutes=10))

    response = await verify_code(client, code)

    assert get_error(response) == (401, "invalid_code")


async def test_code_works_once(client, code):
    await verify_code(client, code)

    response = await verify_code(client, code)

    assert get_error(response) == (401, "invalid_code")


async def test_code_works_once_under_concurrent_requests(client, code):
    status_counts = await count_concurrent_statuses(verify_code(client, code) for _ in range(20))

    assert status_counts == {200: 1, 401: 19}


async def test_new_code_replaces_the_previous_code(client, monkeypatch):
    random_values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _upper_bound: next(random_values))
    await request_code(client)
    await request_code(client)

    response = await verify_code(client, "111111")

    assert get_error(response) == (401, "invalid_code")


async def test_code_is_valid_after_4_wrong_attempts(client, code, wrong_code):
    for _ in range(4):
        await verify_code(client, wrong_code)

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_code_locks_after_5_wrong_attempts(client, locked_code):
    response = await verify_code(client, locked_code)

    assert get_error(response) == (401, "code_locked")


async def test_only_5_concurrent_wrong_attempts_are_compared(client, wrong_code):
    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(30)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"invalid_code": 5, "code_locked": 25}


@pytest.mark.usefixtures("locked_code")
async def test_new_code_works_after_a_lock(client, smtp_sink):
    response = await verify_code(client, await receive_code(client, smtp_sink))

    assert response.status_code == 200


async def test_code_is_not_stored_in_plain_text(database, code):
    code_hash = await database.scalar(select(SignInCode.code_hash))

    assert code.encode() not in code_hash


async def test_stored_hash_depends_on_the_secret_key(client, settings, code):
    settings.secret_key = SecretStr("another-secret-key")

    response = await verify_code(client, code)

    assert get_error(response) == (401, "invalid_code")


@pytest.mark.usefixtures("account")
@pytest.mark.parametrize("path", ["/auth/code", "/auth/verify"])
async def test_reply_does_not_reveal_whether_the_account_exists(client, path):
    existing = await client.post(path, json={"email": EMAIL, "code": "000000"})
    unknown = await client.post(path, json={"email": OTHER_EMAIL, "code": "000000"})

    assert existing.status_code == unknown.status_code
    assert existing.headers == unknown.headers
    assert existing.content == unknown.content
