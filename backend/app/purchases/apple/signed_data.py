"""Offline verification of the JWS values that the App Store signs."""

from datetime import datetime
from pathlib import Path
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from app.purchases.apple.schemas import SignedDataHeader, SignedPayload
from app.purchases.verifiers import InvalidReceiptError

# Apple's root also issues certificates to third parties. These extensions mark the App Store's.
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# ValueError includes pydantic's ValidationError and malformed DER.
VERIFICATION_ERRORS = (
    ValueError,
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)

PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def load_root_certificate(path: Path) -> x509.Certificate:
    try:
        return x509.load_der_x509_certificate(path.read_bytes())
    except ValueError as error:
        raise ValueError(f"{path} is not a DER certificate") from error


def verify_certificate_chain(
    header: SignedDataHeader, root: x509.Certificate, signed_date: datetime
) -> EllipticCurvePublicKey:
    """Return the signing key of `header`, if `root` certified it for the App Store."""
    # The sender chooses the root in the header, so only the configured one is trusted.
    leaf_der, intermediate_der, _ = header.x5c
    leaf = x509.load_der_x509_certificate(leaf_der)
    intermediate = x509.load_der_x509_certificate(intermediate_der)

    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)
    leaf.extensions.get_extension_for_oid(LEAF_MARKER_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidReceiptError("the intermediate certificate is not a certificate authority")

    # Leaf certificates rotate, and a receipt outlives the one that signed it.
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_date <= certificate.not_valid_after_utc:
            raise InvalidReceiptError("a certificate was not valid at signedDate")

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("the leaf certificate has no elliptic curve key")
    return public_key


def verify_signed_data(
    signed_data: str, payload_class: type[PayloadT], root: x509.Certificate
) -> PayloadT:
    """Return the payload of `signed_data`, or raise `InvalidReceiptError`."""
    try:
        header = SignedDataHeader.model_validate(jwt.get_unverified_header(signed_data))
        unverified_claims = jwt.decode(signed_data, options={"verify_signature": False})
        signed_date = SignedPayload.model_validate(unverified_claims).signed_date
        public_key = verify_certificate_chain(header, root, signed_date)
        claims = jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"))
        return payload_class.model_validate(claims)
    except VERIFICATION_ERRORS as error:
        # The text of these errors can quote the receipt.
        detail = f"the signed data failed verification: {type(error).__name__}"
        raise InvalidReceiptError(detail) from None
