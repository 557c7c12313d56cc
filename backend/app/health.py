from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import select

from app.dependencies import DatabaseDep
from app.errors import describe_errors

router = APIRouter(tags=["health"])


class HealthResponse(BaseModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(database: DatabaseDep) -> HealthResponse:
    """Report whether this worker can query the database."""
    await database.execute(select(1))
    return HealthResponse(status="ok")
