import asyncio
import logging

import httpx
import pytest
from sqlalchemy import select

from app.logs import configure_logging
from app.purchases.models import Purchase
from tests.support.api import SMALL_TIP, get_error
from tests.support.google import ACCESS_TOKEN, PURCHASE_TOKEN, PURCHASES_URL


async def test_completed_purchase_grants_pro(account, google_play):
    google_play.add_purchase(obfuscatedExternalAccountId=account.user_id)

    response = await account.post_receipt("google", PURCHASE_TOKEN)

    assert response.json() == {"pro": True, "tipsTotal": 0, "userId": account.user_id}


async def test_tip_counts_its_quantity(account, google_play):
    google_play.add_purchase(product_id=SMALL_TIP, quantity=2)

    response = await account.post_receipt("google", PURCHASE_TOKEN, SMALL_TIP)

    assert response.json()["tipsTotal"] == 2


async def test_license_tester_purchase_is_marked(account, google_play, database):
    google_play.add_purchase(testPurchaseContext={"fopType": "TEST"})

    await account.post_receipt("google", PURCHASE_TOKEN)

    assert await database.scalar(select(Purchase.is_sandbox)) is True


@pytest.mark.parametrize(
    ("state", "expected_error"),
    [
        ("PENDING", (409, "purchase_pending")),
        ("CANCELLED", (400, "receipt_revoked")),
        ("PURCHASE_STATE_UNSPECIFIED", (503, "store_unavailable")),
    ],
)
async def test_incomplete_purchase_grants_nothing(account, google_play, state, expected_error):
    google_play.add_purchase(state)

    response = await account.post_receipt("google", PURCHASE_TOKEN)

    assert get_error(response) == expected_error
    assert not await account.has_pro()


async def test_purchase_of_another_buyer_is_refused(account, other_account, google_play):
    google_play.add_purchase(obfuscatedExternalAccountId=other_account.user_id)

    response = await account.post_receipt("google", PURCHASE_TOKEN)

    assert get_error(response) == (409, "receipt_claimed")


@pytest.mark.parametrize("status", [400, 404, 410])
async def test_token_that_google_refuses_is_an_invalid_receipt(account, google_play, status):
    google_play.queued_statuses = [status]

    response = await account.post_receipt("google", PURCHASE_TOKEN)

    assert get_error(response) == (400, "invalid_receipt")


async def test_new_token_is_retried_after_a_404(account, google_play):
    google_play.add_purchase()
    google_play.queued_statuses = [404]

    await account.post_receipt("google", PURCHASE_TOKEN)

    assert await account.has_pro()


@pytest.mark.parametrize("status", [401, 403, 409, 429, 500, 503])
async def test_api_failure_is_a_503(account, google_play, status):
    google_play.add_purchase()
    google_play.queued_statuses = [status]

    response = await account.post_receipt("google", PURCHASE_TOKEN)

    assert get_error(response) == (503, "store_unavailable")
    assert not await account.has_pro()


def refuse_connection(_request):
    raise httpx.ConnectError("connection refused")


def refuse_credentials(_request):
    return httpx.Response(400, json={"error": "invalid_grant"})


def send_html(_request):
    return httpx.Response(200, text="<html></html>")


async def block_forever(_request):
    await asyncio.Event().wait()


@pytest.mark.parametrize("handle_request", [refuse_connection, refuse_credentials, send_html])
async def test_unusable_token_endpoint_is_a_503(account):
    response = await account.post_receipt("google", PURCHASE_TOKEN)

    assert get_error(response) == (503, "store_unavailable")


@pytest.mark.parametrize("handle_request", [block_forever])
async def test_unresponsive_store_is_a_503(account, monkeypatch):
    monkeypatch.setattr("app.purchases.router.STORE_TIMEOUT_SECONDS", 0.05)

    response = await account.post_receipt("google", PURCHASE_TOKEN)

    assert get_error(response) == (503, "store_unavailable")


async def test_purchase_token_is_percent_encoded(account, google_play):
    await account.post_receipt("google", "../a?b#c")

    expected_url = f"{PURCHASES_URL}/productsv2/tokens/..%2Fa%3Fb%23c"
    assert str(google_play.api_requests[0].url) == expected_url


async def test_assertion_names_the_service_account_and_scope(account, google_play):
    await account.post_receipt("google", PURCHASE_TOKEN)

    [assertion] = google_play.assertions
    assert assertion["iss"] == "verifier@example.com"
    assert assertion["scope"] == "https://www.googleapis.com/auth/androidpublisher"


async def test_access_token_is_reused(account, google_play):
    await account.post_receipt("google", PURCHASE_TOKEN)

    await account.post_receipt("google", PURCHASE_TOKEN)

    assert len(google_play.assertions) == 1


async def test_access_token_is_renewed_before_it_expires(
    receipt_verifiers, google_play, monkeypatch
):
    monkeypatch.setattr("app.purchases.google.client.TOKEN_REFRESH_MARGIN_SECONDS", 3600)
    await receipt_verifiers.google.list_voided_purchases()

    await receipt_verifiers.google.list_voided_purchases()

    assert len(google_play.assertions) == 2


async def test_access_token_is_renewed_after_a_401(account, google_play):
    google_play.queued_statuses = [401]
    await account.post_receipt("google", PURCHASE_TOKEN)

    await account.post_receipt("google", PURCHASE_TOKEN)

    assert len(google_play.assertions) == 2


async def test_log_holds_no_google_token(account, google_play, caplog):
    configure_logging()
    caplog.set_level(logging.INFO)
    google_play.add_purchase()
    google_play.acknowledge_status = 500

    await account.post_receipt("google", PURCHASE_TOKEN)

    assert "answered with status 500" in caplog.text
    assert PURCHASE_TOKEN not in caplog.text
    assert ACCESS_TOKEN not in caplog.text
