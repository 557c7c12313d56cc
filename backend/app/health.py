from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import select

from app.database import DatabaseSession

router = APIRouter(tags=["health"])


class HealthResponse(BaseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(database: DatabaseSession) -> HealthResponse:
    await database.execute(select(1))
    return HealthResponse(status="ok")
