from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import SignInCode, User
from app.events.notifications import notify_user


async def get_or_create_user_id(database: AsyncSession, email: str) -> UUID:
    # DO NOTHING would return no row for an existing user.
    result = await database.execute(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    return result.scalar_one()


async def lock_user(database: AsyncSession, user_id: UUID) -> User | None:
    """Return the user, if it exists, and block its deletion until the transaction ends."""
    return await database.get(User, user_id, with_for_update={"read": True, "key_share": True})


async def delete_user(database: AsyncSession, user_id: UUID) -> None:
    """Delete the email address and sessions of `user_id`. Its purchases remain, with no owner."""
    # Sign-in locks the code before the user. The same order here prevents a deadlock.
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    await database.execute(delete(SignInCode).where(SignInCode.email == email))
    await database.execute(delete(User).where(User.id == user_id))
    await notify_user(database, user_id)
