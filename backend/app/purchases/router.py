import asyncio

from fastapi import APIRouter, BackgroundTasks, Response

from app.auth.dependencies import CurrentSession
from app.dependencies import ContextDep, DatabaseDep, ReceiptVerifiersDep
from app.errors import ErrorCode, describe_body_errors, describe_errors
from app.purchases.entitlements import claim_purchase, compute_entitlement, record_revocation
from app.purchases.google.jobs import acknowledge_new_purchase
from app.purchases.schemas import AppleNotificationRequest, Entitlement, Receipt, Store
from app.purchases.verifiers import (
    InvalidReceiptError,
    ReceiptVerifiers,
    StoreUnavailableError,
    VerifiedPurchase,
)
from app.rate_limits import RateLimit, RateLimiterDep

# Below the app's 8 s request timeout, so that a slow store is reported as a 503.
STORE_TIMEOUT_SECONDS = 6

router = APIRouter(tags=["purchases"])


async def verify_with_store(verifiers: ReceiptVerifiers, receipt: Receipt) -> VerifiedPurchase:
    verifier = verifiers.get_verifier(receipt.store)
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SECONDS):
            purchase = await verifier.verify_receipt(receipt.purchase_token)
    except TimeoutError as error:
        reason = f"did not answer within {STORE_TIMEOUT_SECONDS} s"
        raise StoreUnavailableError(receipt.store, reason) from error
    if purchase.product_id != receipt.product_id:
        raise InvalidReceiptError(f"the receipt is not for product {receipt.product_id.value!r}")
    return purchase


@router.get("/entitlement", responses=describe_errors(ErrorCode.INVALID_SESSION))
async def get_entitlement(session: CurrentSession, database: DatabaseDep) -> Entitlement:
    """Return what the account has bought, without refunded purchases."""
    return await compute_entitlement(database, session.user_id)


@router.post(
    "/purchase/verify",
    responses=describe_body_errors(
        ErrorCode.INVALID_SESSION,
        ErrorCode.INVALID_RECEIPT,
        ErrorCode.RECEIPT_REVOKED,
        ErrorCode.RECEIPT_CLAIMED,
        ErrorCode.PURCHASE_PENDING,
        ErrorCode.RATE_LIMITED,
        ErrorCode.STORE_UNAVAILABLE,
    ),
)
async def verify_purchase(
    receipt: Receipt,
    session: CurrentSession,
    rate_limiter: RateLimiterDep,
    database: DatabaseDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
) -> Entitlement:
    """Verify a store receipt and add it to the account. Posting it again changes nothing."""
    user_limit = RateLimit(
        "receipts per user", str(session.user_id), context.settings.hourly_receipts_per_user
    )
    # This commits, so no database connection is held while the store answers.
    await rate_limiter.count_request(user_limit)

    verifiers = context.receipt_verifiers
    purchase = await verify_with_store(verifiers, receipt)
    await claim_purchase(database, session.user_id, purchase)
    entitlement = await compute_entitlement(database, session.user_id)
    await database.commit()

    if purchase.needs_acknowledgement and verifiers.google is not None:
        background_tasks.add_task(
            acknowledge_new_purchase, verifiers.google, context.session_factory, purchase
        )
    return entitlement


@router.post(
    "/purchase/apple-notification",
    response_class=Response,
    responses=describe_body_errors(ErrorCode.INVALID_RECEIPT, ErrorCode.STORE_UNAVAILABLE),
)
async def receive_apple_notification(
    body: AppleNotificationRequest, verifiers: ReceiptVerifiersDep, database: DatabaseDep
) -> None:
    """Apply an App Store Server Notification (version 2). Its signature authenticates it."""
    if verifiers.apple is None:
        raise StoreUnavailableError(Store.APPLE, "is not configured")
    report = verifiers.apple.verify_notification(body.signed_payload)
    if report is not None:
        await record_revocation(database, report)
        await database.commit()
