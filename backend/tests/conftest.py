import pytest
from sqlalchemy import delete

from app.config import Settings
from app.main import create_app
from app.models import Base
from dev.config import DevStorageSettings
from dev.database import DatabaseSetupError, create_temporary_database
from dev.fake_store import FAKE_RECEIPT_VERIFIERS
from dev.smtp_sink import run_smtp_sink
from tests.support.api import OTHER_EMAIL, SECRET_KEY, create_client, sign_in
from tests.support.apple import create_certificate_chain


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database(str(DevStorageSettings().database_url)) as url:
            yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
async def smtp_sink():
    async with run_smtp_sink() as sink:
        yield sink


@pytest.fixture
def settings(database_url, smtp_sink, tmp_path):
    return Settings(
        _env_file=None,
        database_url=database_url,
        data_pack_directory=tmp_path / "packs",
        secret_key=SECRET_KEY,
        smtp_host="127.0.0.1",
        smtp_port=smtp_sink.port,
        smtp_security="none",
        smtp_sender="sender@example.com",
    )


@pytest.fixture
def receipt_verifiers():
    return FAKE_RECEIPT_VERIFIERS


@pytest.fixture
async def app(settings, receipt_verifiers):
    """The API on empty tables."""
    app = create_app(settings, receipt_verifiers)
    engine = app.state.context.engine
    async with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(delete(table))
    yield app
    await engine.dispose()


@pytest.fixture
def session_factory(app):
    return app.state.context.session_factory


@pytest.fixture
async def database(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
async def client(app):
    async with create_client(app) as http_client:
        yield http_client


@pytest.fixture
async def account(client, smtp_sink):
    return await sign_in(client, smtp_sink)


@pytest.fixture
async def other_account(client, smtp_sink):
    return await sign_in(client, smtp_sink, OTHER_EMAIL)


@pytest.fixture(scope="session")
def apple_chain():
    return create_certificate_chain()
