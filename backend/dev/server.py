"""Runs the API with a fake store, a local SMTP sink and a database that it prepares itself."""

import argparse
import asyncio
import signal
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from tempfile import TemporaryDirectory

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.config import DataPackSettings, load_settings_or_exit
from app.events.router import MAX_MESSAGE_BYTES
from app.main import create_app
from dev.config import DevStorageSettings, create_dev_settings
from dev.database import DatabaseSetupError, create_temporary_database, prepare_database
from dev.fake_store import FAKE_RECEIPT_VERIFIERS
from dev.router import router
from dev.smtp_sink import SmtpSink, run_smtp_sink

SHUTDOWN_TIMEOUT_SECONDS = 2


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="default: all interfaces, for phones")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and pack directory, and remove both on exit",
    )
    return parser.parse_args()


def create_dev_app(storage: DataPackSettings, smtp_sink: SmtpSink) -> FastAPI:
    app = create_app(create_dev_settings(storage, smtp_sink.port), FAKE_RECEIPT_VERIFIERS)
    app.state.smtp_sink = smtp_sink
    app.include_router(router)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


@contextmanager
def prepare_storage(is_temporary: bool) -> Iterator[DataPackSettings]:
    storage = load_settings_or_exit(DevStorageSettings)
    if is_temporary:
        with (
            create_temporary_database(str(storage.database_url)) as database_url,
            TemporaryDirectory(prefix="hatchlore-packs-") as pack_directory,
        ):
            yield DataPackSettings(database_url=database_url, data_pack_directory=pack_directory)
    else:
        prepare_database(str(storage.database_url))
        yield storage


def bind_socket(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(f"backend: cannot listen on port {port}: {error.strerror}") from None


async def serve_app(storage: DataPackSettings, server_socket: socket.socket) -> None:
    async with run_smtp_sink() as smtp_sink:
        config = uvicorn.Config(
            create_dev_app(storage, smtp_sink),
            # Expo shares the terminal, and an access log would scroll its QR code away.
            log_level="warning",
            proxy_headers=False,
            ws_max_size=MAX_MESSAGE_BYTES,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        host, port = server_socket.getsockname()
        print(f"backend: listening on http://{host}:{port}; sign-in codes appear here", flush=True)
        await uvicorn.Server(config).serve(sockets=[server_socket])


def run_dev_server() -> None:
    arguments = parse_arguments()
    # By default SIGTERM ends the process at once, which would leave a temporary database behind.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        with (
            suppress(KeyboardInterrupt),
            prepare_storage(arguments.temporary) as storage,
            bind_socket(arguments.host, arguments.port) as server_socket,
        ):
            asyncio.run(serve_app(storage, server_socket))
    except DatabaseSetupError as error:
        raise SystemExit(f"backend: {error}") from None
