import asyncio

import pytest
from alembic import command
from sqlalchemy import inspect

from app.database import create_database_engine
from dev.database import create_alembic_config, create_temporary_database


@pytest.fixture
def migrated_url(database_url):
    with create_temporary_database(database_url) as url:
        yield url


async def list_table_names(database_url):
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        table_names = await connection.run_sync(lambda bind: inspect(bind).get_table_names())
    await engine.dispose()
    return table_names


def test_migrations_match_the_models(migrated_url):
    # Raises if autogenerate would write a new revision.
    command.check(create_alembic_config(migrated_url))


def test_downgrade_removes_every_table(migrated_url):
    command.downgrade(create_alembic_config(migrated_url), "base")

    assert asyncio.run(list_table_names(migrated_url)) == ["alembic_version"]


def test_upgrade_works_after_a_downgrade(migrated_url):
    config = create_alembic_config(migrated_url)
    command.downgrade(config, "base")

    command.upgrade(config, "head")

    assert "purchases" in asyncio.run(list_table_names(migrated_url))
