"""An SMTP server that requires STARTTLS and a login, as mail providers do."""

import asyncio
import ssl
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from ipaddress import IPv4Address

from aiosmtpd.smtp import SMTP, AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

SMTP_USERNAME = "smtp-user"
SMTP_PASSWORD = "smtp-password"


def create_tls_context(certificate_path):
    """Write a self-signed certificate for 127.0.0.1, and return a context that serves it."""
    private_key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=SMTP")
    address = x509.SubjectAlternativeName([x509.IPAddress(IPv4Address("127.0.0.1"))])
    builder = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=private_key.public_key(),
        serial_number=1,
        not_valid_before=datetime.now(UTC) - timedelta(days=1),
        not_valid_after=datetime.now(UTC) + timedelta(days=1),
    )
    certificate = builder.add_extension(address, critical=False).sign(private_key, SHA256())
    certificate_path.write_bytes(
        private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        + certificate.public_bytes(Encoding.PEM)
    )
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    return tls_context


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    is_valid = credentials == (SMTP_USERNAME.encode(), SMTP_PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@asynccontextmanager
async def run_starttls_server(handler, certificate_path):
    """Yield the loopback port of a server that passes its messages to `handler`."""
    tls_context = create_tls_context(certificate_path)

    def create_protocol():
        return SMTP(
            handler,
            hostname="localhost",
            tls_context=tls_context,
            require_starttls=True,
            auth_required=True,
            authenticator=authenticate_login,
        )

    server = await asyncio.get_running_loop().create_server(create_protocol, "127.0.0.1", 0)
    try:
        yield server.sockets[0].getsockname()[1]
    finally:
        server.close()
