from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.context import AppContext
from app.purchases.verifiers import ReceiptVerifiers


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: ContextDep) -> Settings:
    return context.settings


async def get_receipt_verifiers(context: ContextDep) -> ReceiptVerifiers:
    return context.receipt_verifiers


async def get_database(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as database:
        yield database


SettingsDep = Annotated[Settings, Depends(get_settings)]
ReceiptVerifiersDep = Annotated[ReceiptVerifiers, Depends(get_receipt_verifiers)]
# The function scope returns the connection to the pool before a download is streamed.
DatabaseDep = Annotated[AsyncSession, Depends(get_database, scope="function")]
