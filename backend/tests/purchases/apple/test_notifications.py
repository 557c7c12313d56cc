import pytest

from tests.support.api import get_error, post_apple_notification
from tests.support.apple import DAY_MS, PURCHASE_TIME_MS, create_certificate_chain


@pytest.fixture
async def pro_account(account, apple_chain):
    response = await account.post_receipt("apple", apple_chain.sign_transaction())
    response.raise_for_status()
    return account


@pytest.fixture
def send_notification(client, apple_chain):
    async def sign_and_post(notification_type, **options):
        signed_payload = apple_chain.sign_notification(notification_type, **options)
        return await post_apple_notification(client, signed_payload)

    return sign_and_post


@pytest.mark.parametrize("notification_type", ["REFUND", "REVOKE"])
async def test_refund_removes_pro(pro_account, send_notification, notification_type):
    response = await send_notification(notification_type)

    assert response.status_code == 200
    assert not await pro_account.has_pro()


async def test_sandbox_refund_needs_no_app_id(pro_account, send_notification):
    await send_notification("REFUND", environment="Sandbox", appAppleId=None)

    assert not await pro_account.has_pro()


async def test_reversed_refund_reinstates_pro(pro_account, send_notification):
    await send_notification("REFUND", day=1)

    await send_notification("REFUND_REVERSED", day=2)

    assert await pro_account.has_pro()


async def test_delayed_refund_does_not_override_its_reversal(pro_account, send_notification):
    await send_notification("REFUND_REVERSED", day=2)

    await send_notification("REFUND", day=1)

    assert await pro_account.has_pro()


async def test_refund_applies_to_a_receipt_posted_later(account, apple_chain, send_notification):
    await send_notification("REFUND")

    response = await account.post_receipt("apple", apple_chain.sign_transaction())

    assert get_error(response) == (400, "receipt_revoked")


async def test_refund_outlasts_account_deletion(
    pro_account, other_account, apple_chain, send_notification
):
    await send_notification("REFUND")
    await pro_account.send_request("DELETE", "/account")

    response = await other_account.post_receipt("apple", apple_chain.sign_transaction())

    assert get_error(response) == (400, "receipt_revoked")


async def test_pro_can_be_bought_again_after_a_refund(pro_account, apple_chain, send_notification):
    await send_notification("REFUND", day=1)
    purchase_date = PURCHASE_TIME_MS + 2 * DAY_MS
    receipt = apple_chain.sign_transaction(transactionId="1002", purchaseDate=purchase_date)

    await pro_account.post_receipt("apple", receipt)

    assert await pro_account.has_pro()


@pytest.mark.parametrize("notification_type", ["TEST", "REFUND_DECLINED", "FUTURE_TYPE"])
async def test_other_notification_is_ignored(pro_account, send_notification, notification_type):
    response = await send_notification(notification_type)

    assert response.status_code == 200
    assert await pro_account.has_pro()


async def test_notification_from_an_untrusted_chain_is_refused(client, pro_account, apple_chain):
    signed_payload = create_certificate_chain().sign_notification(
        "REFUND", signedTransactionInfo=apple_chain.sign_transaction()
    )

    response = await post_apple_notification(client, signed_payload)

    assert get_error(response) == (400, "invalid_receipt")
    assert await pro_account.has_pro()


@pytest.mark.parametrize(
    "data_overrides",
    [
        pytest.param({"bundleId": "com.example.other"}, id="other bundle id"),
        pytest.param({"appAppleId": 1}, id="other app id"),
        pytest.param({"signedTransactionInfo": None}, id="no transaction"),
        pytest.param(
            {"signedTransactionInfo": create_certificate_chain().sign_transaction()},
            id="untrusted transaction",
        ),
    ],
)
async def test_refund_with_invalid_data_is_refused(pro_account, send_notification, data_overrides):
    response = await send_notification("REFUND", **data_overrides)

    assert get_error(response) == (400, "invalid_receipt")
    assert await pro_account.has_pro()
