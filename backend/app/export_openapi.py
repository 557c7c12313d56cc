"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from app.main import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def serialize_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(serialize_openapi_document(), encoding="utf-8", newline="\n")
