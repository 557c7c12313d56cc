import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, purpose: str, *values: str) -> bytes:
    """Return the HMAC-SHA-256 of `values`. `purpose` separates the uses of `secret_key`."""
    message = "\0".join([purpose, *values])
    return hmac.digest(secret_key.get_secret_value().encode(), message.encode(), "sha256")
