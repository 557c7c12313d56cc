from datetime import datetime

from sqlalchemy import Identity, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class DataPack(Base):
    """A published pack. Versions are published in ascending order."""

    __tablename__ = "data_packs"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    version: Mapped[str] = mapped_column(unique=True)
    game_patch: Mapped[str]
    checksum: Mapped[str] = mapped_column(unique=True)
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())


async def find_latest_data_pack(database: AsyncSession) -> DataPack | None:
    data_packs = await database.scalars(select(DataPack).order_by(DataPack.id.desc()).limit(1))
    return data_packs.first()
