"""Fixed-window rate limits. The counters are in PostgreSQL, so all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from pydantic import SecretStr
from sqlalchemy import case, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base
from app.dependencies import DatabaseDep, SettingsDep
from app.errors import ApiError, ErrorCode
from app.hashing import compute_keyed_hash

WINDOW_DURATION = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_request_count: int


@dataclass(frozen=True)
class RateLimiter:
    database: AsyncSession
    secret_key: SecretStr

    async def count_request(self, limit: RateLimit) -> None:
        """Commit one request to the counter of `limit`, and raise a 429 if it is exceeded."""
        window_end = func.now() + WINDOW_DURATION
        is_expired = RateLimitCounter.expires_at <= func.now()
        result = await self.database.execute(
            insert(RateLimitCounter)
            .values(key_hash=self._hash_key(limit), request_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "request_count": case(
                        (is_expired, 1), else_=RateLimitCounter.request_count + 1
                    ),
                    "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
        )
        request_count, expires_at, now = result.one()
        await self.database.commit()

        if request_count > limit.max_request_count:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"exceeded the hourly limit of {limit.max_request_count} {limit.name}",
                headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
            )

    async def discount_request(self, limit: RateLimit) -> None:
        """Undo `count_request` for a request that failed through no fault of the client."""
        await self.database.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key_hash == self._hash_key(limit))
            .values(request_count=RateLimitCounter.request_count - 1)
        )
        await self.database.commit()

    def _hash_key(self, limit: RateLimit) -> bytes:
        return compute_keyed_hash(self.secret_key, "rate-limit", limit.name, limit.subject)


async def get_rate_limiter(database: DatabaseDep, settings: SettingsDep) -> RateLimiter:
    return RateLimiter(database, settings.secret_key)


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address, or the IPv6 prefix within which a client can choose addresses."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]
