from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker

from app import health
from app.auth.router import router as auth_router
from app.config import Settings
from app.context import AppContext
from app.database import create_database_engine
from app.datapacks.router import router as datapacks_router
from app.errors import add_error_handlers
from app.events.listener import ChangeListener
from app.events.router import router as events_router
from app.events.schemas import build_message_schemas
from app.jobs import run_scheduler
from app.purchases.router import router as purchases_router
from app.purchases.verifiers import ReceiptVerifiers

# The largest body is an App Store notification, which holds two certificate chains.
MAX_BODY_BYTES = 64 * 1024


class HatchloreApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the WebSocket messages, which FastAPI cannot derive from the routes."""
        document = super().openapi()
        components = document["components"]
        schemas = build_message_schemas() | components["schemas"]
        components["schemas"] = dict(sorted(schemas.items()))
        return document


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    try:
        async with context.change_listener.run_in_background(), run_scheduler(context):
            yield
    finally:
        await context.engine.dispose()


def create_api() -> FastAPI:
    """Build the routes alone, which is enough to generate the OpenAPI document."""
    app = HatchloreApi(
        title="Hatchlore API",
        version="1.0.0",
        lifespan=run_lifespan,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    for router in (auth_router, purchases_router, datapacks_router, events_router, health.router):
        app.include_router(router)
    return app


def create_app(settings: Settings, receipt_verifiers: ReceiptVerifiers) -> FastAPI:
    database_url = str(settings.database_url)
    engine = create_database_engine(database_url)
    app = create_api()
    app.state.context = AppContext(
        settings=settings,
        receipt_verifiers=receipt_verifiers,
        engine=engine,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        change_listener=ChangeListener(database_url),
    )
    return app
