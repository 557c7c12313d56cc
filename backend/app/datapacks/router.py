from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Path, Request
from fastapi.requests import HTTPConnection
from fastapi.responses import StreamingResponse
from sqlalchemy import exists, select

from app.datapacks.models import DataPack, find_latest_data_pack
from app.datapacks.schemas import DataPackRelease
from app.datapacks.storage import get_pack_path, read_chunks
from app.dependencies import DatabaseDep, SettingsDep
from app.errors import ApiError, ErrorCode, describe_errors

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(prefix="/datapack", tags=["datapacks"])


def build_release(connection: HTTPConnection, data_pack: DataPack) -> DataPackRelease:
    """Describe `data_pack` with a URL on the host that `connection` was made to."""
    return DataPackRelease(
        version=data_pack.version,
        game_patch=data_pack.game_patch,
        checksum=data_pack.checksum,
        url=str(connection.url_for("download_data_pack", checksum=data_pack.checksum)),
    )


@router.get("/latest", responses=describe_errors(ErrorCode.NOT_FOUND))
async def get_latest_data_pack(request: Request, database: DatabaseDep) -> DataPackRelease:
    """Describe the newest published pack."""
    data_pack = await find_latest_data_pack(database)
    if data_pack is None:
        raise ApiError(ErrorCode.NOT_FOUND, "no data pack has been published")
    return build_release(request, data_pack)


@router.get(
    "/files/{checksum}.zip",
    response_class=StreamingResponse,
    responses={
        200: {"content": {ZIP_MEDIA_TYPE: {}}},
        **describe_errors(ErrorCode.NOT_FOUND, ErrorCode.INVALID_REQUEST),
    },
)
async def download_data_pack(
    checksum: Annotated[str, Path(pattern=r"^[0-9a-f]{64}$")],
    database: DatabaseDep,
    settings: SettingsDep,
) -> StreamingResponse:
    """Stream the zip file of a published pack."""
    path = get_pack_path(settings.data_pack_directory, checksum)
    is_published = await database.scalar(select(exists().where(DataPack.checksum == checksum)))
    if not is_published or not await aiofiles.os.path.isfile(path):
        raise ApiError(ErrorCode.NOT_FOUND, f"no data pack file has checksum {checksum}")
    headers = {
        "Content-Length": str(await aiofiles.os.path.getsize(path)),
        "Cache-Control": "public, max-age=31536000, immutable",
    }
    return StreamingResponse(read_chunks(path), media_type=ZIP_MEDIA_TYPE, headers=headers)
