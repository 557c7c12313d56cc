"""A mock transport that answers as Google's token endpoint and purchases API do."""

from urllib.parse import parse_qsl

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from app.purchases.google.client import GooglePlayClient
from app.purchases.google.service_account import ServiceAccount
from app.purchases.google.verifier import GooglePlayVerifier
from tests.support.api import PRO

TOKEN_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/app.hatchlore.companion/purchases"
)
ACCESS_TOKEN = "google-access-token"
PURCHASE_TOKEN = "google-purchase-token"
VOIDED_TIME_MILLIS = "1717286400000"  # 2024-06-02
SERVICE_ACCOUNT = ServiceAccount(
    "verifier@example.com", rsa.generate_private_key(public_exponent=65537, key_size=2048)
)


class MockGooglePlay:
    def __init__(self):
        self.purchases_by_token = {}
        self.voided_token_pages = [[]]
        self.assertions = []
        self.api_requests = []
        # Statuses that the next API requests receive in place of their normal response.
        self.queued_statuses = []
        self.acknowledge_status = 204

    def add_purchase(self, state="PURCHASED", product_id=PRO, quantity=1, **overrides):
        self.purchases_by_token[PURCHASE_TOKEN] = {
            "purchaseStateContext": {"purchaseState": state},
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "purchaseCompletionTime": "2024-06-01T00:00:00.123456789Z",
            "productLineItem": [
                {"productId": product_id, "productOfferDetails": {"quantity": quantity}}
            ],
            **overrides,
        }

    def list_acknowledge_urls(self):
        return [str(request.url) for request in self.api_requests if request.method == "POST"]

    def handle_request(self, request):
        if request.url == TOKEN_URL:
            return self._issue_access_token(dict(parse_qsl(request.content.decode())))

        assert request.headers["Authorization"] == f"Bearer {ACCESS_TOKEN}"
        self.api_requests.append(request)
        if self.queued_statuses:
            return httpx.Response(self.queued_statuses.pop(0))

        path = str(request.url).removeprefix(PURCHASES_URL)
        if path.startswith("/voidedpurchases"):
            return self._list_voided_purchases(int(request.url.params.get("token", 0)))
        if path.endswith(":acknowledge"):
            return httpx.Response(self.acknowledge_status)
        purchase = self.purchases_by_token.get(path.removeprefix("/productsv2/tokens/"))
        return httpx.Response(200, json=purchase) if purchase else httpx.Response(404)

    def _issue_access_token(self, form):
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        public_key = jwt.Key.load(SERVICE_ACCOUNT.private_key.public_key(), "RS256")
        claims = jwt.decode(form["assertion"], public_key, audience=TOKEN_URL)
        self.assertions.append(claims)
        return httpx.Response(200, json={"access_token": ACCESS_TOKEN, "expires_in": 3600})

    def _list_voided_purchases(self, page_index):
        page = {}
        if tokens := self.voided_token_pages[page_index]:
            page["voidedPurchases"] = [
                {"purchaseToken": token, "voidedTimeMillis": VOIDED_TIME_MILLIS} for token in tokens
            ]
        if page_index + 1 < len(self.voided_token_pages):
            page["tokenPagination"] = {"nextPageToken": str(page_index + 1)}
        return httpx.Response(200, json=page)


def create_google_verifier(handle_request):
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    return GooglePlayVerifier(
        GooglePlayClient(SERVICE_ACCOUNT, "app.hatchlore.companion", http_client)
    )
