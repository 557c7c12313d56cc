"""The Google Play calls that run outside a request."""

import logging

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import SessionFactory
from app.errors import ApiError
from app.purchases.entitlements import match_purchase, record_revocation
from app.purchases.models import Purchase
from app.purchases.verifiers import GoogleVerifier, StoreUnavailableError, VerifiedPurchase

logger = logging.getLogger(__name__)


async def try_acknowledgement(
    verifier: GoogleVerifier, purchase: Purchase | VerifiedPurchase
) -> bool:
    """Acknowledge `purchase`. Return False if the attempt has to be repeated."""
    try:
        await verifier.acknowledge_purchase(purchase.product_id, purchase.purchase_key)
    except StoreUnavailableError as error:
        logger.warning("acknowledgement of %s will be retried: %s", purchase.product_id, error)
        return False
    except ApiError as error:
        logger.warning("acknowledgement of %s was abandoned: %s", purchase.product_id, error)
    return True


async def acknowledge_new_purchase(
    verifier: GoogleVerifier, session_factory: SessionFactory, purchase: VerifiedPurchase
) -> None:
    if not await try_acknowledgement(verifier, purchase):
        return
    async with session_factory.begin() as database:
        await database.execute(
            update(Purchase)
            .where(match_purchase(purchase.store, purchase.purchase_key))
            .values(needs_acknowledgement=False)
        )


async def retry_acknowledgements(verifier: GoogleVerifier, database: AsyncSession) -> None:
    for purchase in await database.scalars(select(Purchase).where(Purchase.needs_acknowledgement)):
        if await try_acknowledgement(verifier, purchase):
            purchase.needs_acknowledgement = False


async def import_voided_purchases(verifier: GoogleVerifier, database: AsyncSession) -> None:
    for report in await verifier.list_voided_purchases():
        await record_revocation(database, report)
