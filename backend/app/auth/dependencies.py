from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.models import UserSession
from app.auth.sessions import InvalidSessionError, decode_session_id, get_active_session
from app.dependencies import DatabaseDep, SettingsDep

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def get_current_session(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    database: DatabaseDep,
    settings: SettingsDep,
) -> UserSession:
    if credentials is None:
        raise InvalidSessionError
    session_id = decode_session_id(settings.secret_key, credentials.credentials)
    return await get_active_session(database, session_id)


CurrentSession = Annotated[UserSession, Depends(get_current_session)]
