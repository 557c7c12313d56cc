"""Runs the backend's entry points as child processes."""

import asyncio
import os
import subprocess
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from app.config import Settings

BACKEND_DIRECTORY = Path(__file__).parents[2]
PROCESS_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def build_environment(variables):
    """Return this process's environment, with `variables` as the only backend settings."""
    inherited_variables = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return {**inherited_variables, "PYTHONPATH": str(BACKEND_DIRECTORY), **variables}


def run_python(arguments, variables, directory):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=directory,
        env=build_environment(variables),
        capture_output=True,
        text=True,
        timeout=PROCESS_TIMEOUT_SECONDS,
    )


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    log_path: Path

    def read_log(self):
        return self.log_path.read_text(encoding="utf-8")

    async def wait_until_healthy(self):
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
            while True:
                assert self.process.returncode is None, self.read_log()
                with suppress(httpx.TransportError):
                    response = await self.client.get("/health")
                    if response.is_success:
                        return
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def terminate(self):
        if self.process.returncode is None:
            self.process.terminate()
        return await asyncio.wait_for(self.process.wait(), PROCESS_TIMEOUT_SECONDS)


@asynccontextmanager
async def run_server_process(arguments, variables, directory, port):
    log_path = directory / "server.log"
    with log_path.open("wb") as log_file:
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            *arguments,
            cwd=directory,
            env=build_environment(variables),
            stdout=log_file,
            stderr=log_file,
        )
    async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client:
        server = ServerProcess(process, client, log_path)
        try:
            await server.wait_until_healthy()
            yield server
        finally:
            await server.terminate()
