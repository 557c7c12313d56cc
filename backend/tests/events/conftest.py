import asyncio
import socket

import pytest
import uvicorn


@pytest.fixture
async def port(app):
    """Serve `app`, with its lifespan, on a loopback port."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        task = asyncio.create_task(server.serve(sockets=[server_socket]))
        yield server_socket.getsockname()[1]
        server.should_exit = True
        await task
