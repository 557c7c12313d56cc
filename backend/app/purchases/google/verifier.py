import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

from app.errors import ApiError, ErrorCode
from app.purchases.google.client import GooglePlayClient, check_status, parse_response
from app.purchases.google.schemas import ProductPurchase, VoidedPurchase, VoidedPurchasePage
from app.purchases.schemas import Store
from app.purchases.verifiers import InvalidReceiptError, RevocationReport, VerifiedPurchase

INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
NOT_FOUND_RETRY_DELAY_SECONDS = 1.0
# The API refuses a start time that is more than 30 days old.
VOIDED_PURCHASE_LOOKBACK = timedelta(days=29)


def parse_buyer_id(obfuscated_account_id: str | None) -> UUID | None:
    try:
        return UUID(obfuscated_account_id or "")
    except ValueError:
        return None


def build_verified_purchase(purchase_token: str, purchase: ProductPurchase) -> VerifiedPurchase:
    # The app buys one product at a time.
    line_item = purchase.product_line_item[0]
    offer = line_item.product_offer_details
    is_acknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    is_consumed = offer.consumption_state == "CONSUMPTION_STATE_CONSUMED"
    return VerifiedPurchase(
        store=Store.GOOGLE,
        purchase_key=purchase_token,
        product_id=line_item.product_id,
        quantity=offer.quantity,
        is_sandbox=purchase.test_purchase_context is not None,
        needs_acknowledgement=not (is_acknowledged or is_consumed),
        purchased_at=purchase.purchase_completion_time,
        buyer_id=parse_buyer_id(purchase.obfuscated_external_account_id),
    )


def build_revocation_report(voided_purchase: VoidedPurchase) -> RevocationReport:
    return RevocationReport(
        store=Store.GOOGLE,
        purchase_key=voided_purchase.purchase_token,
        revoked_at=voided_purchase.voided_time_millis,
        reported_at=voided_purchase.voided_time_millis,
    )


@dataclass(frozen=True)
class GooglePlayVerifier:
    client: GooglePlayClient

    async def verify_receipt(self, purchase_token: str) -> VerifiedPurchase:
        purchase = await self._fetch_purchase(purchase_token)
        match purchase.purchase_state_context.purchase_state:
            case "PENDING":
                raise ApiError(ErrorCode.PURCHASE_PENDING, "purchaseState is PENDING")
            case "CANCELLED":
                raise ApiError(ErrorCode.RECEIPT_REVOKED, "purchaseState is CANCELLED")
            case "PURCHASED":
                return build_verified_purchase(purchase_token, purchase)

    async def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        path = f"/products/{product_id}/tokens/{quote(purchase_token, safe='')}:acknowledge"
        response = await self.client.send_request("POST", path)
        if response.is_success:
            return
        # The request also fails if the app has finished the transaction first.
        purchase = await self.verify_receipt(purchase_token)
        if purchase.needs_acknowledgement:
            check_status(response)

    async def list_voided_purchases(self) -> list[RevocationReport]:
        start_time = datetime.now(UTC) - VOIDED_PURCHASE_LOOKBACK
        params = {"startTime": str(int(start_time.timestamp() * 1000))}
        reports: list[RevocationReport] = []
        while True:
            response = await self.client.send_request("GET", "/voidedpurchases", params)
            page = parse_response(response, VoidedPurchasePage)
            reports += [build_revocation_report(purchase) for purchase in page.voided_purchases]
            if not page.token_pagination.next_page_token:
                return reports
            params["token"] = page.token_pagination.next_page_token

    async def _fetch_purchase(self, purchase_token: str) -> ProductPurchase:
        path = f"/productsv2/tokens/{quote(purchase_token, safe='')}"
        response = await self.client.send_request("GET", path)
        if response.status_code == HTTPStatus.NOT_FOUND:
            # A new token can be unknown to the API for a fraction of a second.
            await asyncio.sleep(NOT_FOUND_RETRY_DELAY_SECONDS)
            response = await self.client.send_request("GET", path)
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play answered with status {response.status_code}")
        return parse_response(response, ProductPurchase)
