from dataclasses import dataclass

from cryptography import x509

from app.errors import ApiError, ErrorCode
from app.purchases.apple.schemas import Notification, NotificationData, Transaction
from app.purchases.apple.signed_data import verify_signed_data
from app.purchases.schemas import ProductId, Store
from app.purchases.verifiers import InvalidReceiptError, RevocationReport, VerifiedPurchase

# REVOKE reports the end of Family Sharing.
REVOCATION_TYPES = {"REFUND", "REVOKE"}
REVERSAL_TYPE = "REFUND_REVERSED"


def get_purchase_key(transaction: Transaction) -> str:
    # Restoring Pro can issue a new transaction id for the same purchase.
    if transaction.product_id == ProductId.PRO:
        return transaction.original_transaction_id
    return transaction.transaction_id


@dataclass(frozen=True)
class AppStoreVerifier:
    root_certificate: x509.Certificate
    bundle_id: str
    app_id: int

    async def verify_receipt(self, purchase_token: str) -> VerifiedPurchase:
        transaction = self._verify_transaction(purchase_token)
        if transaction.revocation_date is not None:
            raise ApiError(ErrorCode.RECEIPT_REVOKED, "the transaction has a revocationDate")
        return VerifiedPurchase(
            store=Store.APPLE,
            purchase_key=get_purchase_key(transaction),
            product_id=transaction.product_id,
            quantity=transaction.quantity,
            is_sandbox=transaction.environment == "Sandbox",
            needs_acknowledgement=False,
            purchased_at=transaction.purchase_date,
            buyer_id=transaction.app_account_token,
        )

    def verify_notification(self, signed_payload: str) -> RevocationReport | None:
        notification = verify_signed_data(signed_payload, Notification, self.root_certificate)
        is_revocation = notification.notification_type in REVOCATION_TYPES
        if not is_revocation and notification.notification_type != REVERSAL_TYPE:
            return None

        data = notification.data
        if data is None or data.signed_transaction_info is None:
            raise InvalidReceiptError("the notification has no signedTransactionInfo")
        self._check_notification_app(data)
        transaction = self._verify_transaction(data.signed_transaction_info)
        revoked_at = transaction.revocation_date or notification.signed_date
        return RevocationReport(
            store=Store.APPLE,
            purchase_key=get_purchase_key(transaction),
            revoked_at=revoked_at if is_revocation else None,
            reported_at=notification.signed_date,
        )

    def _verify_transaction(self, signed_transaction: str) -> Transaction:
        transaction = verify_signed_data(signed_transaction, Transaction, self.root_certificate)
        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"the transaction's bundleId is not {self.bundle_id!r}")
        return transaction

    def _check_notification_app(self, data: NotificationData) -> None:
        if data.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"the notification's bundleId is not {self.bundle_id!r}")
        # Sandbox notifications carry no appAppleId.
        if data.environment == "Production" and data.app_apple_id != self.app_id:
            raise InvalidReceiptError(f"the notification's appAppleId is not {self.app_id}")
