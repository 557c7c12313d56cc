from uuid import uuid4

import asyncpg
import pytest
from alembic import command

from dev.database import (
    DatabaseSetupError,
    create_alembic_config,
    create_temporary_database,
    drop_database,
    execute_statement,
    explain_setup_errors,
    prepare_database,
    replace_database_name,
)


@pytest.fixture
def missing_database_url(database_url):
    url = replace_database_name(database_url, f"hatchlore-missing-{uuid4().hex}")
    yield url
    drop_database(url)


def test_missing_database_is_created_and_migrated(missing_database_url):
    prepare_database(missing_database_url)

    # Raises unless the database is at the latest revision.
    command.check(create_alembic_config(missing_database_url))


def test_temporary_database_is_dropped(database_url):
    with create_temporary_database(database_url) as temporary_url:
        execute_statement(temporary_url, "SELECT FROM users")

    with pytest.raises(asyncpg.InvalidCatalogNameError):
        execute_statement(temporary_url, "SELECT FROM users")


def test_refused_role_names_the_statement_that_creates_it():
    expected_statement = "CREATE ROLE hatchlore LOGIN CREATEDB PASSWORD 'hatchlore'"

    with (
        pytest.raises(DatabaseSetupError, match=expected_statement),
        explain_setup_errors("postgresql://localhost/database"),
    ):
        raise asyncpg.InvalidPasswordError("password authentication failed")
