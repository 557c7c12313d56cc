from datetime import timedelta

import pytest

from app.rate_limits import RateLimitCounter
from tests.support.api import (
    OTHER_EMAIL,
    count_concurrent_statuses,
    create_client,
    get_error,
    request_code,
    verify_code,
)
from tests.support.database import advance_expiry


@pytest.fixture
async def exhausted_email_limit(client):
    for _ in range(5):
        await request_code(client)


@pytest.mark.usefixtures("exhausted_email_limit")
async def test_sixth_code_for_an_email_is_refused_from_any_address(app):
    response = await request_code(create_client(app, "192.0.2.1"), " PLAYER@example.com")

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.usefixtures("exhausted_email_limit")
async def test_refusal_reports_the_remaining_window(client, database):
    await advance_expiry(database, RateLimitCounter, timedelta(minutes=50))

    response = await request_code(client)

    assert 540 < int(response.headers["Retry-After"]) <= 600


@pytest.mark.usefixtures("exhausted_email_limit")
async def test_email_limit_does_not_affect_other_emails(client):
    response = await request_code(client, OTHER_EMAIL)

    assert response.status_code == 204


@pytest.mark.usefixtures("exhausted_email_limit")
async def test_limit_resets_after_an_hour(client, database):
    await advance_expiry(database, RateLimitCounter, timedelta(hours=1))

    status_counts = await count_concurrent_statuses(request_code(client) for _ in range(6))

    assert status_counts == {204: 5, 429: 1}


async def test_limit_holds_under_concurrent_requests(client):
    status_counts = await count_concurrent_statuses(request_code(client) for _ in range(20))

    assert status_counts == {204: 5, 429: 15}


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
    ],
)
async def test_codes_are_limited_per_client_address(
    app, settings, first_address, second_address, expected_status
):
    settings.hourly_codes_per_address = 1
    await request_code(create_client(app, first_address))

    response = await request_code(create_client(app, second_address), OTHER_EMAIL)

    assert response.status_code == expected_status


async def test_sign_in_attempts_are_limited_per_client_address(client, settings):
    settings.hourly_sign_in_attempts_per_address = 1
    await verify_code(client, "000000")

    response = await verify_code(client, "000000", OTHER_EMAIL)

    assert get_error(response) == (429, "rate_limited")


async def test_receipts_are_limited_per_user(account, settings):
    settings.hourly_receipts_per_user = 1
    await account.post_fake_receipt()

    response = await account.post_fake_receipt()

    assert get_error(response) == (429, "rate_limited")
