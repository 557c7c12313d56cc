"""Announces changes to all workers. PostgreSQL delivers a notification when its sender commits.

A notification names only the affected user. Subscribers read the current state themselves, so a
repeated or reordered notification is harmless.
"""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "hatchlore_changes"
ALL_USERS_PAYLOAD = "*"


async def notify_user(database: AsyncSession, user_id: UUID) -> None:
    await database.execute(select(func.pg_notify(CHANNEL, str(user_id))))


async def notify_all_users(database: AsyncSession) -> None:
    await database.execute(select(func.pg_notify(CHANNEL, ALL_USERS_PAYLOAD)))
