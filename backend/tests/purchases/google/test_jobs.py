import time

import pytest

from app.jobs import list_jobs, run_job_exclusively
from tests.support.api import PRO, get_error
from tests.support.google import PURCHASE_TOKEN, PURCHASES_URL

ACKNOWLEDGE_URL = f"{PURCHASES_URL}/products/hatchlore.pro/tokens/{PURCHASE_TOKEN}:acknowledge"


@pytest.fixture
def run_job(session_factory, receipt_verifiers):
    jobs_by_name = {job.name: job for job in list_jobs(receipt_verifiers)}
    return lambda name: run_job_exclusively(session_factory, jobs_by_name[name])


async def test_recorded_purchase_is_acknowledged_at_once(account, google_play):
    google_play.add_purchase()

    await account.post_receipt("google", PURCHASE_TOKEN)

    assert google_play.list_acknowledge_urls() == [ACKNOWLEDGE_URL]


@pytest.mark.parametrize(
    "purchase_fields",
    [{"state": "PENDING"}, {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"}],
    ids=["pending", "already acknowledged"],
)
async def test_purchase_is_not_acknowledged(account, google_play, purchase_fields):
    google_play.add_purchase(**purchase_fields)

    await account.post_receipt("google", PURCHASE_TOKEN)

    assert google_play.list_acknowledge_urls() == []


async def test_successful_acknowledgement_is_not_repeated(account, google_play, run_job):
    google_play.add_purchase()
    await account.post_receipt("google", PURCHASE_TOKEN)

    await run_job("retry_acknowledgements")

    assert google_play.list_acknowledge_urls() == [ACKNOWLEDGE_URL]


async def test_failed_acknowledgement_still_grants_pro(account, google_play):
    google_play.add_purchase()
    google_play.acknowledge_status = 503

    response = await account.post_receipt("google", PURCHASE_TOKEN)

    assert response.json()["pro"] is True


async def test_failed_acknowledgement_is_retried_until_it_succeeds(account, google_play, run_job):
    google_play.add_purchase()
    google_play.acknowledge_status = 503
    await account.post_receipt("google", PURCHASE_TOKEN)
    await run_job("retry_acknowledgements")
    google_play.acknowledge_status = 204

    await run_job("retry_acknowledgements")
    await run_job("retry_acknowledgements")

    assert google_play.list_acknowledge_urls() == [ACKNOWLEDGE_URL] * 3


async def test_acknowledgement_of_a_cancelled_purchase_is_abandoned(account, google_play, run_job):
    google_play.add_purchase()
    google_play.acknowledge_status = 400
    await account.post_receipt("google", PURCHASE_TOKEN)
    google_play.add_purchase("CANCELLED")

    await run_job("retry_acknowledgements")
    await run_job("retry_acknowledgements")

    assert google_play.list_acknowledge_urls() == [ACKNOWLEDGE_URL] * 2


async def test_refusal_is_no_error_if_the_app_acknowledged_first(receipt_verifiers, google_play):
    google_play.add_purchase(acknowledgementState="ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED")
    google_play.acknowledge_status = 400

    await receipt_verifiers.google.acknowledge_purchase(PRO, PURCHASE_TOKEN)

    assert [request.method for request in google_play.api_requests] == ["POST", "GET"]


@pytest.mark.parametrize(
    ("voided_token_pages", "expected_pro"),
    [
        pytest.param([[]], True, id="empty list"),
        pytest.param([["other-token"]], True, id="other purchase"),
        pytest.param([[PURCHASE_TOKEN]], False, id="first page"),
        pytest.param([["other-token"], [PURCHASE_TOKEN]], False, id="second page"),
    ],
)
async def test_voided_list_removes_the_listed_purchases(
    account, google_play, run_job, voided_token_pages, expected_pro
):
    google_play.add_purchase()
    await account.post_receipt("google", PURCHASE_TOKEN)
    google_play.voided_token_pages = voided_token_pages

    await run_job("import_voided_purchases")

    assert await account.has_pro() is expected_pro


async def test_voided_purchase_cannot_be_posted(account, google_play, run_job):
    google_play.add_purchase()
    google_play.voided_token_pages = [[PURCHASE_TOKEN]]
    await run_job("import_voided_purchases")

    response = await account.post_receipt("google", PURCHASE_TOKEN)

    assert get_error(response) == (400, "receipt_revoked")


async def test_voided_list_reaches_back_29_days(google_play, run_job):
    await run_job("import_voided_purchases")

    start_time_ms = int(google_play.api_requests[0].url.params["startTime"])
    assert round((time.time() - start_time_ms / 1000) / 86_400) == 29
