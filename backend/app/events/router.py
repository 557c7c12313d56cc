import asyncio
from contextlib import suppress
from datetime import UTC, datetime
from typing import NoReturn

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.auth.models import UserSession
from app.auth.sessions import InvalidSessionError, decode_session_id, get_active_session
from app.context import AppContext
from app.database import DATABASE_OUTAGE_ERRORS
from app.datapacks.models import find_latest_data_pack
from app.datapacks.router import build_release
from app.dependencies import ContextDep
from app.events.schemas import AuthenticateMessage, DataPackEvent, EntitlementEvent, ServerEvent
from app.purchases.entitlements import compute_entitlement

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_BYTES = 4096
INVALID_SESSION_CLOSE_CODE = 4401

router = APIRouter()


class ProtocolError(Exception):
    """The client did not follow the message protocol."""


@router.websocket("/events")
async def serve_events(websocket: WebSocket, context: ContextDep) -> None:
    """Push the entitlement and the latest pack to a signed-in app.

    The token is sent as the first message, because URLs end up in access logs.
    """
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            session = await authenticate_socket(websocket, context)
            await push_until_disconnected(websocket, context, session)
        except ProtocolError as error:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, str(error))
        except InvalidSessionError as error:
            await websocket.close(INVALID_SESSION_CLOSE_CODE, error.detail)
        except DATABASE_OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "the database is unavailable")


async def receive_text(websocket: WebSocket) -> str:
    # `WebSocket.receive_text` raises KeyError for a binary frame.
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    text = message.get("text")
    if not isinstance(text, str):
        raise ProtocolError("expected a text frame")
    return text


async def authenticate_socket(websocket: WebSocket, context: AppContext) -> UserSession:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = AuthenticateMessage.model_validate_json(await receive_text(websocket))
    except (TimeoutError, ValidationError):
        reason = f"expected an authenticate message within {AUTHENTICATION_TIMEOUT_SECONDS} s"
        raise ProtocolError(reason) from None

    session_id = decode_session_id(context.settings.secret_key, message.token)
    async with context.session_factory() as database:
        return await get_active_session(database, session_id)


async def push_until_disconnected(
    websocket: WebSocket, context: AppContext, session: UserSession
) -> None:
    """Raise the first error of either direction of `websocket`."""
    try:
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(discard_messages(websocket))
            task_group.create_task(push_changes(websocket, context, session))
    except ExceptionGroup as error_group:
        raise error_group.exceptions[0] from None


async def discard_messages(websocket: WebSocket) -> NoReturn:
    """Keep receiving, which is the only way to detect a disconnect on an idle socket."""
    while True:
        await receive_text(websocket)


async def push_changes(websocket: WebSocket, context: AppContext, session: UserSession) -> NoReturn:
    previous_events: list[ServerEvent] = []
    with context.change_listener.subscribe_user(session.user_id) as change_signal:
        while True:
            change_signal.clear()
            events = await read_current_events(websocket, context, session)
            for event in events:
                if event not in previous_events:
                    await websocket.send_text(event.model_dump_json())
            previous_events = events
            await wait_for_change(change_signal, session)


async def read_current_events(
    websocket: WebSocket, context: AppContext, session: UserSession
) -> list[ServerEvent]:
    """Return the current state as events, or raise if `session` is no longer active."""
    async with context.change_listener.refresh_semaphore, context.session_factory() as database:
        await get_active_session(database, session.id)
        entitlement = await compute_entitlement(database, session.user_id)
        data_pack = await find_latest_data_pack(database)

    events: list[ServerEvent] = [EntitlementEvent(type="entitlement", entitlement=entitlement)]
    if data_pack is not None:
        events.append(DataPackEvent(type="dataPack", data_pack=build_release(websocket, data_pack)))
    return events


async def wait_for_change(change_signal: asyncio.Event, session: UserSession) -> None:
    """Return once `change_signal` is set, or raise if `session` expires first."""
    remaining_lifetime = session.expires_at - datetime.now(UTC)
    try:
        async with asyncio.timeout(remaining_lifetime.total_seconds()):
            await change_signal.wait()
    except TimeoutError:
        raise InvalidSessionError from None
