from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app import health
from app.config import Settings
from app.database import create_database_engine


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        engine = create_database_engine(str(settings.database_url))
        yield {"engine": engine}
        await engine.dispose()

    app = FastAPI(title="Hatchlore API", version="1.0.0", lifespan=run_lifespan)
    app.include_router(health.router)
    return app
