"""Stands in for both stores, so that purchases work without store accounts."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime

from app.purchases.schemas import Store
from app.purchases.verifiers import (
    InvalidReceiptError,
    ReceiptVerifiers,
    RevocationReport,
    VerifiedPurchase,
)

RECEIPT_PATTERN = re.compile(r"fake:(?P<product_id>[\w.]+):(?P<transaction_id>[\w-]{1,64})")
REFUND_PATTERN = re.compile(r"refund:(?P<transaction_id>[\w-]{1,64})")


@dataclass(frozen=True)
class FakeStoreVerifier:
    store: Store

    async def verify_receipt(self, purchase_token: str) -> VerifiedPurchase:
        match = RECEIPT_PATTERN.fullmatch(purchase_token)
        if match is None:
            raise InvalidReceiptError("expected purchaseToken fake:<productId>:<transactionId>")
        return VerifiedPurchase(
            store=self.store,
            purchase_key=match["transaction_id"],
            product_id=match["product_id"],
            quantity=1,
            is_sandbox=True,
            needs_acknowledgement=False,
            purchased_at=None,
            buyer_id=None,
        )

    def verify_notification(self, signed_payload: str) -> RevocationReport:
        match = REFUND_PATTERN.fullmatch(signed_payload)
        if match is None:
            raise InvalidReceiptError("expected signedPayload refund:<transactionId>")
        now = datetime.now(UTC)
        return RevocationReport(
            store=self.store, purchase_key=match["transaction_id"], revoked_at=now, reported_at=now
        )

    async def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        """Fake purchases need no acknowledgement."""

    async def list_voided_purchases(self) -> list[RevocationReport]:
        return []


FAKE_RECEIPT_VERIFIERS = ReceiptVerifiers(
    apple=FakeStoreVerifier(Store.APPLE), google=FakeStoreVerifier(Store.GOOGLE)
)
