"""Imports every table, so that `Base.metadata` is complete for Alembic."""

from app.auth.models import SignInCode, User, UserSession
from app.database import Base
from app.datapacks.models import DataPack
from app.purchases.models import Purchase, Revocation
from app.rate_limits import RateLimitCounter

__all__ = [
    "Base",
    "DataPack",
    "Purchase",
    "RateLimitCounter",
    "Revocation",
    "SignInCode",
    "User",
    "UserSession",
]
