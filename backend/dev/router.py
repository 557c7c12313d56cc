"""Routes through which browser tests read sign-in codes and publish packs."""

from ipaddress import ip_address

import aiofiles
from fastapi import APIRouter, Depends, Request, status
from sqlalchemy import delete

from app.auth.schemas import NormalizedEmail
from app.datapacks.archive import PublishError
from app.datapacks.models import DataPack
from app.datapacks.publish import publish_data_pack
from app.datapacks.storage import MAX_PACK_BYTES, get_pack_path
from app.dependencies import DatabaseDep, SettingsDep
from app.errors import ApiError, ErrorCode
from dev.smtp_sink import SmtpSink


async def require_loopback_client(request: Request) -> None:
    """Hide these routes from the LAN, on which the dev entry listens for phones."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ApiError(ErrorCode.NOT_FOUND, "/dev routes accept only loopback clients")


router = APIRouter(
    prefix="/dev", include_in_schema=False, dependencies=[Depends(require_loopback_client)]
)


@router.get("/sign-in-code")
async def get_sign_in_code(email: NormalizedEmail, request: Request) -> dict[str, str]:
    smtp_sink: SmtpSink = request.app.state.smtp_sink
    if email not in smtp_sink.codes_by_email:
        raise ApiError(ErrorCode.NOT_FOUND, f"the SMTP sink has no message for {email}")
    return {"code": smtp_sink.codes_by_email[email]}


@router.post("/datapacks", status_code=status.HTTP_204_NO_CONTENT, max_body_size=MAX_PACK_BYTES)
async def upload_data_pack(
    request: Request, database: DatabaseDep, settings: SettingsDep, corrupt: bool = False
) -> None:
    """Publish the request body. With `corrupt`, the stored file then mismatches its checksum."""
    directory = settings.data_pack_directory
    try:
        data_pack = await publish_data_pack(database, directory, request.stream())
    except PublishError as error:
        raise ApiError(ErrorCode.MALFORMED_REQUEST, str(error)) from error
    if corrupt:
        async with aiofiles.open(get_pack_path(directory, data_pack.checksum), "r+b") as file:
            await file.write(b"corrupt")


@router.delete("/datapacks", status_code=status.HTTP_204_NO_CONTENT)
async def unpublish_data_packs(database: DatabaseDep) -> None:
    await database.execute(delete(DataPack))
    await database.commit()
