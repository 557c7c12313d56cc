"""Signs App Store payloads with a generated certificate chain."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.api import PRO

BUNDLE_ID = "app.hatchlore.companion"
APP_ID = 1234567890
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
ASN1_NULL = b"\x05\x00"
PURCHASE_TIME_MS = 1_717_200_000_000  # 2024-06-01
DAY_MS = 86_400_000


@dataclass(frozen=True)
class Identity:
    private_key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    def encode_der(self):
        return self.certificate.public_bytes(Encoding.DER)


def create_identity(common_name, issuer=None, *, is_ca, marker_oid=None, expiry_year=2039):
    private_key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={common_name}")
    builder = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(issuer.certificate.subject if issuer else name)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(expiry_year, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    signing_key = issuer.private_key if issuer else private_key
    return Identity(private_key, builder.sign(signing_key, SHA256()))


@dataclass(frozen=True)
class CertificateChain:
    leaf: Identity
    intermediate: Identity
    root: Identity

    def encode_x5c(self):
        identities = (self.leaf, self.intermediate, self.root)
        return [b64encode(identity.encode_der()).decode() for identity in identities]

    def sign_payload(self, payload, **header_overrides):
        headers = {"x5c": self.encode_x5c(), **header_overrides}
        return jwt.encode(payload, jwt.Key.load(self.leaf.private_key, "ES256"), headers=headers)

    def sign_transaction(self, **overrides):
        return self.sign_payload(create_transaction(**overrides))

    def sign_notification(self, notification_type, day=1, **data_overrides):
        """Sign a notification about the default transaction, `day` days after its purchase."""
        data = {
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_ID,
            "environment": "Production",
            "signedTransactionInfo": self.sign_transaction(),
            **data_overrides,
        }
        signed_date = PURCHASE_TIME_MS + day * DAY_MS
        return self.sign_payload(
            {"notificationType": notification_type, "signedDate": signed_date, "data": data}
        )


def create_certificate_chain(
    leaf_oid=LEAF_OID,
    leaf_expiry_year=2039,
    intermediate_oid=INTERMEDIATE_OID,
    is_intermediate_ca=True,
):
    root = create_identity("Root", is_ca=True)
    intermediate = create_identity(
        "Intermediate", root, is_ca=is_intermediate_ca, marker_oid=intermediate_oid
    )
    leaf = create_identity(
        "Leaf", intermediate, is_ca=False, marker_oid=leaf_oid, expiry_year=leaf_expiry_year
    )
    return CertificateChain(leaf, intermediate, root)


def create_transaction(**overrides):
    return {
        "transactionId": "1001",
        "originalTransactionId": "1001",
        "bundleId": BUNDLE_ID,
        "productId": PRO,
        "environment": "Production",
        "inAppOwnershipType": "PURCHASED",
        "quantity": 1,
        "purchaseDate": PURCHASE_TIME_MS,
        "signedDate": PURCHASE_TIME_MS,
        **overrides,
    }
