from datetime import datetime

from sqlalchemy import DateTime, MetaData, Text, exc
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

POOL_SIZE = 10
# Below the app's 8 s request timeout, so that an outage is reported as a 503.
DATABASE_TIMEOUT_SECONDS = 5

# The errors of an outage. IntegrityError, DataError and ProgrammingError would be bugs.
DATABASE_OUTAGE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.InternalError,
    exc.TimeoutError,
    OSError,
)

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg accepts libpq options such as sslmode only inside a DSN.
        connect_args={"dsn": database_url, "timeout": DATABASE_TIMEOUT_SECONDS},
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Statement parameters include email addresses and purchase tokens.
        hide_parameters=True,
    )
