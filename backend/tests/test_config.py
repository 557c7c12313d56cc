import re

import pytest
from pydantic import ValidationError

from app.config import DataPackSettings, Settings
from tests.support.processes import BACKEND_DIRECTORY


def test_env_example_lists_every_setting():
    example_text = (BACKEND_DIRECTORY / ".env.example").read_text(encoding="utf-8")

    listed_names = set(re.findall(r"^#?(\w+)=", example_text, re.MULTILINE))

    assert listed_names == {field_name.upper() for field_name in Settings.model_fields}


def test_env_file_may_have_a_byte_order_mark_and_crlf(tmp_path, monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)
    env_path = tmp_path / ".env"
    env_path.write_bytes("DATABASE_URL=postgresql://localhost/name \r\n".encode("utf-8-sig"))

    settings = DataPackSettings(_env_file=env_path)

    assert str(settings.database_url) == "postgresql://localhost/name"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"secret_key": "k" * 31}, "at least 32"),
        ({"database_url": "mysql://localhost/name"}, "URL scheme"),
        ({"smtp_username": "user"}, "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
        ({"apple_app_id": 1}, "APPLE_ROOT_CERTIFICATE_FILE and APPLE_APP_ID must be set together"),
        ({"google_service_account_file": "missing.json"}, "does not point to a file"),
    ],
)
def test_invalid_setting_is_rejected(settings, overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        Settings(**(dict(settings) | overrides))
