"""Scheduled jobs. Every worker schedules all of them, so each job is idempotent."""

import zlib
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import BigInteger, delete, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import SignInCode, UserSession
from app.context import AppContext
from app.database import SessionFactory
from app.purchases.google.jobs import import_voided_purchases, retry_acknowledgements
from app.purchases.verifiers import ReceiptVerifiers
from app.rate_limits import RateLimitCounter


@dataclass(frozen=True)
class Job:
    name: str
    # Unlike an interval, a cron schedule is not postponed by a restart.
    cron_expression: str
    execute: Callable[[AsyncSession], Awaitable[None]]


async def delete_expired_rows(database: AsyncSession) -> None:
    for model in (SignInCode, UserSession, RateLimitCounter):
        await database.execute(delete(model).where(model.expires_at <= func.now()))


def list_jobs(receipt_verifiers: ReceiptVerifiers) -> list[Job]:
    jobs = [Job("delete_expired_rows", "*/10 * * * *", delete_expired_rows)]
    if google := receipt_verifiers.google:
        jobs += [
            Job("retry_acknowledgements", "*/10 * * * *", partial(retry_acknowledgements, google)),
            Job("import_voided_purchases", "5 * * * *", partial(import_voided_purchases, google)),
        ]
    return jobs


async def run_job_exclusively(session_factory: SessionFactory, job: Job) -> None:
    """Run `job` in one transaction, or skip it if another worker is running it."""
    lock_id = literal(zlib.crc32(job.name.encode()), BigInteger)
    async with session_factory.begin() as database:
        if await database.scalar(select(func.pg_try_advisory_xact_lock(lock_id))):
            await job.execute(database)


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[AsyncIOScheduler]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in list_jobs(context.receipt_verifiers):
        scheduler.add_job(
            run_job_exclusively,
            CronTrigger.from_crontab(job.cron_expression, timezone=UTC),
            args=[context.session_factory, job],
            id=job.name,
            name=job.name,
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
