from dataclasses import replace

import jwt
import pytest

from app.purchases.apple.schemas import Transaction
from app.purchases.apple.signed_data import verify_signed_data
from app.purchases.verifiers import InvalidReceiptError
from tests.support.apple import create_certificate_chain, create_transaction


def verify_transaction(signed_transaction, trusted_chain):
    return verify_signed_data(signed_transaction, Transaction, trusted_chain.root.certificate)


def test_valid_signature_returns_the_payload(apple_chain):
    transaction = verify_transaction(apple_chain.sign_transaction(), apple_chain)

    assert transaction.transaction_id == "1001"
    assert transaction.purchase_date.isoformat() == "2024-06-01T00:00:00+00:00"


def test_leaf_that_expired_after_signing_is_accepted():
    chain = create_certificate_chain(leaf_expiry_year=2025)

    assert verify_transaction(chain.sign_transaction(), chain).transaction_id == "1001"


@pytest.mark.parametrize(
    "chain_options",
    [
        pytest.param({"leaf_expiry_year": 2024}, id="leaf expired before signing"),
        pytest.param({"leaf_oid": None}, id="leaf without marker"),
        pytest.param({"intermediate_oid": None}, id="intermediate without marker"),
        pytest.param({"is_intermediate_ca": False}, id="intermediate is no CA"),
    ],
)
def test_defective_chain_is_rejected(chain_options):
    chain = create_certificate_chain(**chain_options)

    with pytest.raises(InvalidReceiptError):
        verify_transaction(chain.sign_transaction(), chain)


def test_chain_of_another_root_is_rejected(apple_chain):
    signed_transaction = create_certificate_chain().sign_transaction()

    with pytest.raises(InvalidReceiptError):
        verify_transaction(signed_transaction, apple_chain)


def test_leaf_of_another_intermediate_is_rejected(apple_chain):
    mixed_chain = replace(apple_chain, leaf=create_certificate_chain().leaf)

    with pytest.raises(InvalidReceiptError):
        verify_transaction(mixed_chain.sign_transaction(), apple_chain)


def test_modified_payload_is_rejected(apple_chain):
    header, _, signature = apple_chain.sign_transaction().split(".")
    _, other_payload, _ = apple_chain.sign_transaction(quantity=9).split(".")

    with pytest.raises(InvalidReceiptError):
        verify_transaction(f"{header}.{other_payload}.{signature}", apple_chain)


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32), "HS256"), (None, "none")]
)
def test_other_algorithm_is_rejected(apple_chain, key, algorithm):
    headers = {"x5c": apple_chain.encode_x5c()}
    signed_transaction = jwt.encode(create_transaction(), key, algorithm, headers)

    with pytest.raises(InvalidReceiptError):
        verify_transaction(signed_transaction, apple_chain)


@pytest.mark.parametrize("x5c", [None, [], ["AAAA", "AAAA", "AAAA"], [1, 2, 3]])
def test_malformed_certificate_list_is_rejected(apple_chain, x5c):
    signed_transaction = apple_chain.sign_payload(create_transaction(), x5c=x5c)

    with pytest.raises(InvalidReceiptError):
        verify_transaction(signed_transaction, apple_chain)


@pytest.mark.parametrize("signed_transaction", ["receipt", "a.b.c", "e30.e30.", "W10.W10.W10"])
def test_malformed_jws_is_rejected(apple_chain, signed_transaction):
    with pytest.raises(InvalidReceiptError):
        verify_transaction(signed_transaction, apple_chain)
