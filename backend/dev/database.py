"""Creates, migrates and drops databases on the server that DATABASE_URL names."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config

from app.database import DATABASE_TIMEOUT_SECONDS

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"
MAINTENANCE_DATABASE_NAME = "postgres"
CREATE_ROLE_STATEMENT = "CREATE ROLE hatchlore LOGIN CREATEDB PASSWORD 'hatchlore'"


class DatabaseSetupError(Exception):
    """PostgreSQL is not usable. The message is one line that names the fix."""


def replace_database_name(database_url: str, database_name: str) -> str:
    return urlsplit(database_url)._replace(path=f"/{database_name}").geturl()


def quote_database_name(database_url: str) -> str:
    database_name = unquote(urlsplit(database_url).path.removeprefix("/"))
    escaped_name = database_name.replace('"', '""')
    return f'"{escaped_name}"'


@contextmanager
def explain_setup_errors(database_url: str) -> Iterator[None]:
    _, _, address = urlsplit(database_url).netloc.rpartition("@")
    try:
        yield
    except (OSError, asyncpg.CannotConnectNowError) as error:
        raise DatabaseSetupError(
            f"PostgreSQL is unreachable at {address}; start it, or set DATABASE_URL in backend/.env"
        ) from error
    except (
        asyncpg.InvalidAuthorizationSpecificationError,
        asyncpg.InsufficientPrivilegeError,
    ) as error:
        raise DatabaseSetupError(
            f"PostgreSQL at {address} refused the role ({error}); as a superuser run "
            f'"{CREATE_ROLE_STATEMENT}", or set DATABASE_URL in backend/.env'
        ) from error


def execute_statement(database_url: str, statement: str) -> None:
    async def connect_and_execute() -> None:
        connection = await asyncpg.connect(database_url, timeout=DATABASE_TIMEOUT_SECONDS)
        try:
            await connection.execute(statement)
        finally:
            await connection.close()

    with explain_setup_errors(database_url):
        asyncio.run(connect_and_execute())


def create_database(database_url: str) -> None:
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    execute_statement(maintenance_url, f"CREATE DATABASE {quote_database_name(database_url)}")


def drop_database(database_url: str) -> None:
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    execute_statement(maintenance_url, f"DROP DATABASE {quote_database_name(database_url)}")


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and apply all migrations."""
    try:
        execute_statement(database_url, "SELECT 1")
    except asyncpg.InvalidCatalogNameError:
        create_database(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`, then drop it."""
    database_url = replace_database_name(server_url, f"hatchlore_temporary_{uuid4().hex}")
    create_database(database_url)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
