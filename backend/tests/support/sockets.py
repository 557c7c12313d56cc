import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

EVENT_TIMEOUT_SECONDS = 15


def connect_socket(port):
    return connect(f"ws://127.0.0.1:{port}/events", proxy=None)


async def send_token(websocket, token):
    await websocket.send(json.dumps({"type": "authenticate", "token": token}))


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), EVENT_TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), EVENT_TIMEOUT_SECONDS)
    return websocket.close_code


@asynccontextmanager
async def subscribe_account(port, account):
    """Yield an authenticated socket whose initial entitlement event has been read."""
    async with connect_socket(port) as websocket:
        await send_token(websocket, account.token)
        await receive_event(websocket)
        yield websocket
