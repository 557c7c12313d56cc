import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from app.purchases.google.service_account import load_service_account
from tests.support.google import SERVICE_ACCOUNT

PRIVATE_KEY_PEM = SERVICE_ACCOUNT.private_key.private_bytes(
    Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
).decode()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_key_file_is_loaded(tmp_path, encoding):
    key_path = tmp_path / "key.json"
    key_file = {"client_email": "verifier@example.com", "private_key": PRIVATE_KEY_PEM}
    key_path.write_text(json.dumps(key_file), encoding=encoding)

    assert load_service_account(key_path).client_email == "verifier@example.com"


def test_invalid_key_file_is_named_without_its_content(tmp_path):
    key_path = tmp_path / "key.json"
    key_path.write_text(json.dumps({"private_key": PRIVATE_KEY_PEM}))

    with pytest.raises(ValueError, match=r"key\.json is not a service account key file$"):
        load_service_account(key_path)
