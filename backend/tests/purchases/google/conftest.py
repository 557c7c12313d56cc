import pytest

from app.purchases.verifiers import ReceiptVerifiers
from tests.support.google import MockGooglePlay, create_google_verifier


@pytest.fixture
def google_play():
    return MockGooglePlay()


@pytest.fixture
def handle_request(google_play):
    return google_play.handle_request


@pytest.fixture
def receipt_verifiers(handle_request, monkeypatch):
    monkeypatch.setattr("app.purchases.google.verifier.NOT_FOUND_RETRY_DELAY_SECONDS", 0)
    return ReceiptVerifiers(apple=None, google=create_google_verifier(handle_request))
