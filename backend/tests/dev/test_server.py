import socket

import pytest

from tests.support.api import EMAIL, request_code, verify_code
from tests.support.processes import run_python, run_server_process


def build_arguments(port):
    return ["-m", "dev", "--temporary", "--host", "127.0.0.1", "--port", str(port)]


@pytest.fixture
async def server(database_url, tmp_path, unused_tcp_port):
    arguments = build_arguments(unused_tcp_port)
    variables = {"DATABASE_URL": database_url, "TMPDIR": str(tmp_path)}
    async with run_server_process(arguments, variables, tmp_path, unused_tcp_port) as process:
        yield process


async def test_printed_code_signs_in(server):
    await request_code(server.client)
    _, printed_code = server.read_log().split(f"the sign-in code for {EMAIL} is ")

    response = await verify_code(server.client, printed_code)

    assert response.status_code == 200


async def test_sigterm_removes_the_temporary_storage(server, tmp_path):
    [pack_directory] = tmp_path.glob("hatchlore-packs-*")

    exit_code = await server.terminate()

    assert exit_code == 0
    assert not pack_directory.exists()


def test_unreachable_database_is_explained_in_one_line(tmp_path, unused_tcp_port):
    database_url = f"postgresql://user:password@127.0.0.1:{unused_tcp_port}/database"

    result = run_python(["-m", "dev"], {"DATABASE_URL": database_url}, tmp_path)

    assert result.returncode == 1
    assert result.stderr == (
        f"backend: PostgreSQL is unreachable at 127.0.0.1:{unused_tcp_port}; "
        "start it, or set DATABASE_URL in backend/.env\n"
    )


def test_missing_packages_are_explained_in_one_line(tmp_path):
    # -S hides the installed packages.
    result = run_python(["-S", "-m", "dev"], {}, tmp_path)

    [message] = result.stderr.splitlines()
    assert message.endswith("run `poetry -C backend install`")


def test_occupied_port_is_explained_in_one_line(database_url, tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as occupying_socket:
        _, port = occupying_socket.getsockname()

        result = run_python(build_arguments(port), {"DATABASE_URL": database_url}, tmp_path)

    [message] = result.stderr.splitlines()
    assert message.startswith(f"backend: cannot listen on port {port}")
