from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from app.auth.models import User
from app.database import Base


class Purchase(Base):
    """A verified receipt. The primary key makes it count once."""

    __tablename__ = "purchases"

    store: Mapped[str] = mapped_column(primary_key=True)
    purchase_key: Mapped[str] = mapped_column(primary_key=True)
    # Null after account deletion, until another account restores the purchase.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    product_id: Mapped[str]
    quantity: Mapped[int]
    is_sandbox: Mapped[bool]
    needs_acknowledgement: Mapped[bool]
    purchased_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Revocation(Base):
    """The latest refund report about a purchase, whose receipt may not have been posted yet."""

    __tablename__ = "revocations"

    store: Mapped[str] = mapped_column(primary_key=True)
    purchase_key: Mapped[str] = mapped_column(primary_key=True)
    # Null after the store has reversed the refund.
    revoked_at: Mapped[datetime | None]
    reported_at: Mapped[datetime]
