import time
from dataclasses import dataclass
from pathlib import Path

import jwt
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel

TOKEN_URL = "https://oauth2.googleapis.com/token"
PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME_SECONDS = 3600


class KeyFile(BaseModel):
    client_email: str
    private_key: bytes


@dataclass(frozen=True)
class ServiceAccount:
    client_email: str
    private_key: RSAPrivateKey

    def sign_assertion(self) -> str:
        """Return the JWT that `TOKEN_URL` exchanges for an access token."""
        issued_at = int(time.time())
        claims = {
            "iss": self.client_email,
            "scope": PUBLISHER_SCOPE,
            "aud": TOKEN_URL,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, jwt.Key.load(self.private_key, "RS256"))


def load_service_account(path: Path) -> ServiceAccount:
    try:
        key_file = KeyFile.model_validate_json(path.read_text(encoding="utf-8-sig"))
        private_key = load_pem_private_key(key_file.private_key, password=None)
    except ValueError:
        # A validation error would quote the private key.
        raise ValueError(f"{path} is not a service account key file") from None
    if not isinstance(private_key, RSAPrivateKey):
        raise ValueError(f"private_key in {path} is not an RSA key")
    return ServiceAccount(key_file.client_email, private_key)
