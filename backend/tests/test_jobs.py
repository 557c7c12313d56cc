import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
from apscheduler.events import EVENT_JOB_EXECUTED

from app.auth.models import SignInCode, UserSession
from app.jobs import Job, delete_expired_rows, list_jobs, run_job_exclusively, run_scheduler
from app.purchases.verifiers import ReceiptVerifiers
from app.rate_limits import RateLimitCounter
from tests.support.api import request_code
from tests.support.database import advance_expiry, count_rows


@pytest.fixture
async def populated_tables(client, account):
    await request_code(client)


@pytest.mark.usefixtures("populated_tables")
@pytest.mark.parametrize("model", [SignInCode, UserSession, RateLimitCounter])
async def test_scheduler_deletes_expired_rows(app, database, model):
    await advance_expiry(database, model, timedelta(days=90))
    job_signal = asyncio.Event()

    async with run_scheduler(app.state.context) as scheduler:
        scheduler.add_listener(lambda _event: job_signal.set(), EVENT_JOB_EXECUTED)
        scheduler.modify_job("delete_expired_rows", next_run_time=datetime.now(UTC))
        await asyncio.wait_for(job_signal.wait(), timeout=15)

    assert await count_rows(database, model) == 0


@pytest.mark.usefixtures("populated_tables")
@pytest.mark.parametrize(
    ("model", "expected_count"), [(SignInCode, 1), (UserSession, 1), (RateLimitCounter, 3)]
)
async def test_cleanup_keeps_unexpired_rows(database, model, expected_count):
    await delete_expired_rows(database)

    assert await count_rows(database, model) == expected_count


async def test_job_is_skipped_while_another_worker_runs_it(session_factory):
    execute_in_second_worker = AsyncMock()

    async def execute_in_first_worker(_database):
        await run_job_exclusively(session_factory, Job("job", "", execute_in_second_worker))

    await run_job_exclusively(session_factory, Job("job", "", execute_in_first_worker))

    execute_in_second_worker.assert_not_awaited()


async def test_job_runs_again_after_a_failure(session_factory):
    job = Job("job", "", AsyncMock(side_effect=[RuntimeError, None]))
    with pytest.raises(RuntimeError):
        await run_job_exclusively(session_factory, job)

    await run_job_exclusively(session_factory, job)

    assert job.execute.await_count == 2


def test_google_jobs_need_a_configured_store():
    jobs = list_jobs(ReceiptVerifiers(apple=None, google=None))

    assert [job.name for job in jobs] == ["delete_expired_rows"]
