from uuid import uuid4

import pytest

from app.auth.sessions import InvalidSessionError
from app.purchases.entitlements import claim_purchase
from app.purchases.verifiers import ReceiptVerifiers
from tests.support.api import (
    LARGE_TIP,
    PRO,
    SMALL_TIP,
    count_concurrent_statuses,
    get_error,
    post_apple_notification,
    sign_in,
)

without_stores = pytest.mark.parametrize(
    "receipt_verifiers", [ReceiptVerifiers(apple=None, google=None)]
)


async def test_new_account_has_no_purchases(account):
    entitlement = await account.get_entitlement()

    assert entitlement == {"pro": False, "tipsTotal": 0, "userId": account.user_id}


async def test_pro_receipt_returns_the_new_entitlement(account):
    response = await account.post_fake_receipt(PRO)

    assert response.json() == {"pro": True, "tipsTotal": 0, "userId": account.user_id}


async def test_signing_in_again_restores_pro(client, smtp_sink, account):
    await account.post_fake_receipt(PRO)

    second_device = await sign_in(client, smtp_sink)

    assert await second_device.has_pro()


async def test_tips_are_counted_and_do_not_grant_pro(account):
    await account.post_fake_receipt(SMALL_TIP, "1")
    await account.post_fake_receipt(SMALL_TIP, "2")

    response = await account.post_fake_receipt(LARGE_TIP, "3")

    assert response.json() == {"pro": False, "tipsTotal": 3, "userId": account.user_id}


async def test_repeated_receipt_counts_once(account):
    await account.post_fake_receipt(SMALL_TIP)

    response = await account.post_fake_receipt(SMALL_TIP)

    assert response.json()["tipsTotal"] == 1


async def test_concurrently_posted_receipt_counts_once(account):
    requests = (account.post_fake_receipt(SMALL_TIP) for _ in range(20))

    status_counts = await count_concurrent_statuses(requests)

    entitlement = await account.get_entitlement()
    assert status_counts == {200: 20}
    assert entitlement["tipsTotal"] == 1


async def test_receipt_of_another_account_is_refused(account, other_account):
    await account.post_fake_receipt(PRO)

    response = await other_account.post_fake_receipt(PRO)

    assert get_error(response) == (409, "receipt_claimed")
    assert not await other_account.has_pro()


async def test_concurrent_accounts_cannot_share_a_receipt(account, other_account):
    requests = (buyer.post_fake_receipt(PRO) for buyer in [account, other_account] * 10)

    status_counts = await count_concurrent_statuses(requests)

    assert status_counts == {200: 10, 409: 10}
    assert await account.has_pro() != await other_account.has_pro()


async def test_receipt_can_be_restored_after_account_deletion(account, other_account):
    await account.post_fake_receipt(PRO)
    await account.send_request("DELETE", "/account")

    await other_account.post_fake_receipt(PRO)

    assert await other_account.has_pro()


async def test_account_deleted_during_verification_claims_nothing(database, receipt_verifiers):
    purchase = await receipt_verifiers.apple.verify_receipt(f"fake:{PRO}:1")

    with pytest.raises(InvalidSessionError):
        await claim_purchase(database, uuid4(), purchase)


async def test_tip_receipt_posted_as_pro_is_refused(account):
    response = await account.post_receipt("apple", f"fake:{SMALL_TIP}:1", PRO)

    assert get_error(response) == (400, "invalid_receipt")
    assert not await account.has_pro()


async def test_refund_removes_only_its_own_purchase(client, account):
    await account.post_fake_receipt(PRO, "1")
    await account.post_fake_receipt(SMALL_TIP, "2")
    await account.post_fake_receipt(SMALL_TIP, "3")

    await post_apple_notification(client, "refund:2")

    entitlement = await account.get_entitlement()
    assert entitlement == {"pro": True, "tipsTotal": 1, "userId": account.user_id}


@pytest.mark.parametrize(
    ("store", "purchase_token", "product_id"),
    [
        pytest.param("amazon", "token", PRO, id="unknown store"),
        pytest.param("apple", "token", "hatchlore.gems", id="unknown product"),
        pytest.param("apple", "", PRO, id="empty token"),
        pytest.param("apple", "to\0ken", PRO, id="control character"),
        pytest.param("apple", "a" * 16_385, PRO, id="oversized token"),
    ],
)
async def test_invalid_receipt_fields_are_rejected(account, store, purchase_token, product_id):
    response = await account.post_receipt(store, purchase_token, product_id)

    assert get_error(response) == (422, "invalid_request")


@without_stores
@pytest.mark.parametrize("store", ["apple", "google"])
async def test_unconfigured_store_is_a_503(account, store):
    response = await account.post_receipt(store, f"fake:{PRO}:1")

    assert get_error(response) == (503, "store_unavailable")
    assert not await account.has_pro()


@without_stores
async def test_notification_for_an_unconfigured_store_is_a_503(client):
    response = await post_apple_notification(client, "refund:1")

    assert get_error(response) == (503, "store_unavailable")
