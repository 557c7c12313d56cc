from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import UserSession
from app.errors import ApiError, ErrorCode
from app.events.notifications import notify_user
from app.hashing import compute_keyed_hash

SESSION_LIFETIME = timedelta(days=90)

# Built once, because every authenticated request runs it.
ACTIVE_SESSION_QUERY = select(UserSession).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > func.now()
)


class InvalidSessionError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.INVALID_SESSION,
            "the session token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


def derive_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(compute_keyed_hash(secret_key, "session-token"), "HS256")


def encode_session_token(secret_key: SecretStr, session: UserSession) -> str:
    claims = {"sub": str(session.user_id), "sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, derive_signing_key(secret_key))


def decode_session_id(secret_key: SecretStr, token: str) -> UUID:
    signing_key = derive_signing_key(secret_key)
    try:
        claims = jwt.decode(token, signing_key, options={"require": ["sid", "exp"]})
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    return UUID(claims["sid"])


async def create_session(database: AsyncSession, user_id: UUID) -> UserSession:
    session = UserSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    database.add(session)
    await database.flush()
    return session


async def get_active_session(database: AsyncSession, session_id: UUID) -> UserSession:
    session = await database.scalar(ACTIVE_SESSION_QUERY, {"session_id": session_id})
    if session is None:
        raise InvalidSessionError
    return session


async def revoke_session(database: AsyncSession, session: UserSession) -> None:
    await database.execute(delete(UserSession).where(UserSession.id == session.id))
    await notify_user(database, session.user_id)
