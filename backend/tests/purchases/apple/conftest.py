import pytest

from app.purchases.apple.verifier import AppStoreVerifier
from app.purchases.verifiers import ReceiptVerifiers
from tests.support.apple import APP_ID, BUNDLE_ID


@pytest.fixture
def receipt_verifiers(apple_chain):
    verifier = AppStoreVerifier(apple_chain.root.certificate, BUNDLE_ID, APP_ID)
    return ReceiptVerifiers(apple=verifier, google=None)
