import hmac
import secrets
from datetime import timedelta
from enum import Enum, auto

from pydantic import SecretStr
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import SignInCode
from app.hashing import compute_keyed_hash

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5


class CodeStatus(Enum):
    ACCEPTED = auto()
    INVALID = auto()
    LOCKED = auto()


def generate_sign_in_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_sign_in_code(secret_key: SecretStr, email: str, code: str) -> bytes:
    return compute_keyed_hash(secret_key, "sign-in-code", email, code)


async def store_sign_in_code(database: AsyncSession, email: str, code_hash: bytes) -> None:
    """Make `code_hash` the only valid code of `email`."""
    values = {
        "code_hash": code_hash,
        "failed_attempt_count": 0,
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await database.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def consume_sign_in_code(database: AsyncSession, email: str, code_hash: bytes) -> CodeStatus:
    """Delete the code of `email` if it matches `code_hash`, or else count a failed attempt."""
    # The row lock serializes concurrent attempts until the caller commits.
    stored_code = await database.scalar(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > func.now())
        .with_for_update()
    )
    if stored_code is None:
        return CodeStatus.INVALID
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        return CodeStatus.LOCKED
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.failed_attempt_count += 1
        return CodeStatus.INVALID
    await database.delete(stored_code)
    return CodeStatus.ACCEPTED
