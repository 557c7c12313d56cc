"""A local SMTP server that delivers nothing and keeps the sign-in codes that it receives."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.smtp import SMTP

CODE_PATTERN = re.compile(r"\b\d{6}\b")


class SmtpSink(handlers.Message):
    def __init__(self) -> None:
        super().__init__()
        self.port = 0
        self.codes_by_email: dict[str, str] = {}

    def handle_message(self, message: Message) -> None:
        recipient = str(message["X-RcptTo"])
        if match := CODE_PATTERN.search(str(message.get_payload())):
            self.codes_by_email[recipient] = match.group()
            print(f"backend: the sign-in code for {recipient} is {match.group()}", flush=True)


@asynccontextmanager
async def run_smtp_sink() -> AsyncIterator[SmtpSink]:
    """Listen on a free loopback port, which the yielded sink reports as `port`."""
    sink = SmtpSink()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost", enable_SMTPUTF8=True), host="127.0.0.1", port=0
    )
    _, sink.port = server.sockets[0].getsockname()
    try:
        yield sink
    finally:
        server.close()
