import asyncio

from alembic import context
from sqlalchemy import Connection

from app.config import DatabaseSettings, load_settings_or_exit
from app.database import create_database_engine
from app.logs import configure_logging
from app.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=Base.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


# The dev entry and the tests pass a URL. The alembic command reads DATABASE_URL.
if "database_url" in context.config.attributes:
    asyncio.run(migrate_database(context.config.attributes["database_url"]))
else:
    configure_logging()
    asyncio.run(migrate_database(str(load_settings_or_exit(DatabaseSettings).database_url)))
