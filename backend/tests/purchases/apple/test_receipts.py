import pytest
from sqlalchemy import select

from app.purchases.models import Purchase
from tests.support.api import SMALL_TIP, get_error
from tests.support.apple import PURCHASE_TIME_MS


async def test_signed_transaction_grants_pro(account, apple_chain):
    receipt = apple_chain.sign_transaction(appAccountToken=account.user_id.upper())

    response = await account.post_receipt("apple", receipt)

    assert response.json() == {"pro": True, "tipsTotal": 0, "userId": account.user_id}


async def test_tip_counts_its_quantity(account, apple_chain):
    receipt = apple_chain.sign_transaction(productId=SMALL_TIP, quantity=3)

    response = await account.post_receipt("apple", receipt, SMALL_TIP)

    assert response.json()["tipsTotal"] == 3


async def test_sandbox_transaction_is_accepted_and_marked(account, apple_chain, database):
    await account.post_receipt("apple", apple_chain.sign_transaction(environment="Sandbox"))

    assert await account.has_pro()
    assert await database.scalar(select(Purchase.is_sandbox)) is True


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"productId": "hatchlore.gems"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"signedDate": None},
    ],
    ids=str,
)
async def test_transaction_with_an_unexpected_field_is_refused(account, apple_chain, overrides):
    response = await account.post_receipt("apple", apple_chain.sign_transaction(**overrides))

    assert get_error(response) == (400, "invalid_receipt")


async def test_transaction_with_a_revocation_date_is_refused(account, apple_chain):
    receipt = apple_chain.sign_transaction(revocationDate=PURCHASE_TIME_MS)

    response = await account.post_receipt("apple", receipt)

    assert get_error(response) == (400, "receipt_revoked")


async def test_transaction_of_another_buyer_is_refused(account, other_account, apple_chain):
    receipt = apple_chain.sign_transaction(appAccountToken=other_account.user_id)

    response = await account.post_receipt("apple", receipt)

    assert get_error(response) == (409, "receipt_claimed")


async def test_transaction_of_a_deleted_buyer_is_accepted(account, other_account, apple_chain):
    receipt = apple_chain.sign_transaction(appAccountToken=other_account.user_id)
    await other_account.send_request("DELETE", "/account")

    await account.post_receipt("apple", receipt)

    assert await account.has_pro()


async def test_restored_pro_transaction_is_the_same_purchase(account, other_account, apple_chain):
    await account.post_receipt("apple", apple_chain.sign_transaction())
    restored_receipt = apple_chain.sign_transaction(transactionId="1002")

    response = await other_account.post_receipt("apple", restored_receipt)

    assert get_error(response) == (409, "receipt_claimed")
