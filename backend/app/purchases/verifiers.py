"""The interface between the purchase rules and the two stores."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from app.errors import ApiError, ErrorCode
from app.purchases.schemas import Store


class InvalidReceiptError(ApiError):
    """The store does not confirm the purchase, and a retry would not change that."""

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.INVALID_RECEIPT, detail)


class StoreUnavailableError(ApiError):
    """The purchase could not be checked, so the app keeps it and retries."""

    def __init__(self, store: Store, reason: str) -> None:
        super().__init__(ErrorCode.STORE_UNAVAILABLE, f"store {store.value!r} {reason}")


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    store: Store
    # Identifies the purchase in every receipt and refund report of the store.
    purchase_key: str
    product_id: str
    quantity: int
    is_sandbox: bool
    needs_acknowledgement: bool
    purchased_at: datetime | None
    # The user id that the app passed to the store when it started the purchase.
    buyer_id: UUID | None


@dataclass(frozen=True, kw_only=True)
class RevocationReport:
    store: Store
    purchase_key: str
    # None reverses an earlier refund.
    revoked_at: datetime | None
    reported_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, purchase_token: str) -> VerifiedPurchase:
        """Return the completed purchase that `purchase_token` proves, or raise an `ApiError`."""


class AppleVerifier(ReceiptVerifier, Protocol):
    def verify_notification(self, signed_payload: str) -> RevocationReport | None:
        """Authenticate a server notification. Return None if it does not concern a refund."""


class GoogleVerifier(ReceiptVerifier, Protocol):
    async def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        """Confirm delivery. Google refunds a purchase that is unacknowledged after 3 days."""

    async def list_voided_purchases(self) -> list[RevocationReport]:
        """Return the recent refunds and chargebacks."""


@dataclass(frozen=True)
class ReceiptVerifiers:
    """None stands for a store that is not configured."""

    apple: AppleVerifier | None
    google: GoogleVerifier | None

    def get_verifier(self, store: Store) -> ReceiptVerifier:
        verifier = self.apple if store is Store.APPLE else self.google
        if verifier is None:
            raise StoreUnavailableError(store, "is not configured")
        return verifier
