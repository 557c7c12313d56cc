from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from app.config import Settings
from app.database import SessionFactory
from app.events.listener import ChangeListener
from app.purchases.verifiers import ReceiptVerifiers


@dataclass(frozen=True)
class AppContext:
    """The objects that all requests and jobs of one worker process share."""

    settings: Settings
    receipt_verifiers: ReceiptVerifiers
    engine: AsyncEngine
    session_factory: SessionFactory
    change_listener: ChangeListener
