import asyncio
from collections import Counter
from dataclasses import dataclass

from httpx import ASGITransport, AsyncClient

EMAIL = "player@example.com"
OTHER_EMAIL = "other@example.com"
SECRET_KEY = "test-secret-key-of-at-least-32-characters"
PRO = "hatchlore.pro"
SMALL_TIP = "hatchlore.tip.small"
LARGE_TIP = "hatchlore.tip.large"


@dataclass(frozen=True)
class Account:
    """Sends requests as one signed-in device."""

    client: AsyncClient
    token: str
    user_id: str

    async def send_request(self, method, path, json=None):
        headers = {"Authorization": f"Bearer {self.token}"}
        return await self.client.request(method, path, json=json, headers=headers)

    async def get_entitlement(self):
        response = await self.send_request("GET", "/entitlement")
        return response.raise_for_status().json()

    async def has_pro(self):
        entitlement = await self.get_entitlement()
        return entitlement["pro"]

    async def post_receipt(self, store, purchase_token, product_id=PRO):
        receipt = {"store": store, "productId": product_id, "purchaseToken": purchase_token}
        return await self.send_request("POST", "/purchase/verify", receipt)

    async def post_fake_receipt(self, product_id=PRO, transaction_id="1"):
        return await self.post_receipt("apple", f"fake:{product_id}:{transaction_id}", product_id)


def create_client(app, client_address="127.0.0.1"):
    """Return a client that calls `app` in-process, as if from `client_address`."""
    transport = ASGITransport(app, client=(client_address, 50000))
    return AsyncClient(transport=transport, base_url="https://api.example.com")


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def receive_code(client, smtp_sink, email=EMAIL):
    response = await request_code(client, email)
    response.raise_for_status()
    return smtp_sink.codes_by_email[email]


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def sign_in(client, smtp_sink, email=EMAIL):
    code = await receive_code(client, smtp_sink, email)
    response = await verify_code(client, code, email)
    body = response.raise_for_status().json()
    return Account(client, body["token"], body["userId"])


async def post_apple_notification(client, signed_payload):
    return await client.post("/purchase/apple-notification", json={"signedPayload": signed_payload})


async def count_concurrent_statuses(requests):
    responses = await asyncio.gather(*requests)
    return Counter(response.status_code for response in responses)


def get_error(response):
    return response.status_code, response.json().get("code")
