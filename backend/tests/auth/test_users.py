from app.auth.models import SignInCode, User
from tests.support.api import get_error, request_code, sign_in
from tests.support.database import count_rows


async def test_deletion_removes_the_email_address(client, account, database):
    await request_code(client)

    response = await account.send_request("DELETE", "/account")

    assert response.status_code == 204
    assert await count_rows(database, User) == 0
    assert await count_rows(database, SignInCode) == 0


async def test_deletion_signs_out_every_device(client, smtp_sink, account):
    second_device = await sign_in(client, smtp_sink)
    await account.send_request("DELETE", "/account")

    response = await second_device.send_request("GET", "/entitlement")

    assert get_error(response) == (401, "invalid_session")


async def test_deletion_keeps_other_accounts(account, other_account):
    await other_account.post_fake_receipt()

    await account.send_request("DELETE", "/account")

    assert await other_account.has_pro()


async def test_sign_in_after_deletion_creates_an_empty_account(client, smtp_sink, account):
    await account.post_fake_receipt()
    await account.send_request("DELETE", "/account")

    new_account = await sign_in(client, smtp_sink)

    assert new_account.user_id != account.user_id
    assert not await new_account.has_pro()
