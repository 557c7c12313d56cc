"""The dev entry: `python -m dev`."""

try:
    from dev.server import run_dev_server
except ModuleNotFoundError as error:
    raise SystemExit(
        f"backend: package {error.name!r} is missing; run `poetry -C backend install`"
    ) from None

run_dev_server()
