from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import User
from app.auth.sessions import InvalidSessionError
from app.auth.users import lock_user
from app.errors import ApiError, ErrorCode
from app.events.notifications import notify_user
from app.purchases.models import Purchase, Revocation
from app.purchases.schemas import Entitlement, ProductId, Store
from app.purchases.verifiers import RevocationReport, VerifiedPurchase

# A refund does not apply to a later purchase, should the store reuse the purchase key.
IS_REVOKED = exists().where(
    Revocation.store == Purchase.store,
    Revocation.purchase_key == Purchase.purchase_key,
    Revocation.revoked_at.is_not(None),
    or_(Purchase.purchased_at.is_(None), Purchase.purchased_at <= Revocation.revoked_at),
)

QUANTITY_BY_PRODUCT_QUERY = (
    select(Purchase.product_id, func.sum(Purchase.quantity))
    .where(Purchase.user_id == bindparam("user_id"), ~IS_REVOKED)
    .group_by(Purchase.product_id)
)


class ReceiptClaimedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.RECEIPT_CLAIMED, "the purchase belongs to another account")


def match_purchase(store: Store, purchase_key: str) -> ColumnElement[bool]:
    return and_(Purchase.store == store, Purchase.purchase_key == purchase_key)


async def compute_entitlement(database: AsyncSession, user_id: UUID) -> Entitlement:
    rows = await database.execute(QUANTITY_BY_PRODUCT_QUERY, {"user_id": user_id})
    entitlement = Entitlement(pro=False, tips_total=0, user_id=user_id)
    for product_id, quantity in rows:
        if product_id == ProductId.PRO:
            entitlement.pro = True
        else:
            entitlement.tips_total += quantity
    return entitlement


async def claim_purchase(database: AsyncSession, user_id: UUID, purchase: VerifiedPurchase) -> None:
    """Assign `purchase` to `user_id`. Repeating the call changes nothing."""
    # The account can have been deleted while the store was verifying the receipt.
    if await lock_user(database, user_id) is None:
        raise InvalidSessionError

    has_other_buyer = purchase.buyer_id not in (None, user_id)
    if has_other_buyer and await database.get(User, purchase.buyer_id) is not None:
        raise ReceiptClaimedError

    owner_id = await upsert_purchase(database, user_id, purchase)
    if owner_id != user_id:
        raise ReceiptClaimedError

    is_purchase = match_purchase(purchase.store, purchase.purchase_key)
    if await database.scalar(select(Purchase).where(is_purchase, IS_REVOKED)) is not None:
        raise ApiError(ErrorCode.RECEIPT_REVOKED, "the purchase has been refunded")

    await notify_user(database, user_id)


async def upsert_purchase(
    database: AsyncSession, user_id: UUID, purchase: VerifiedPurchase
) -> UUID | None:
    """Store `purchase`, assign it to `user_id` unless it has an owner, and return its owner."""
    result = await database.execute(
        insert(Purchase)
        .values(
            store=purchase.store,
            purchase_key=purchase.purchase_key,
            user_id=user_id,
            product_id=purchase.product_id,
            quantity=purchase.quantity,
            is_sandbox=purchase.is_sandbox,
            needs_acknowledgement=purchase.needs_acknowledgement,
            purchased_at=purchase.purchased_at,
        )
        .on_conflict_do_update(
            index_elements=[Purchase.store, Purchase.purchase_key],
            set_={
                "user_id": func.coalesce(Purchase.user_id, user_id),
                "purchased_at": func.greatest(Purchase.purchased_at, purchase.purchased_at),
            },
        )
        .returning(Purchase.user_id)
    )
    return result.scalar_one()


async def record_revocation(database: AsyncSession, report: RevocationReport) -> None:
    """Store `report`, unless it repeats or predates the stored report of its purchase."""
    values = {"revoked_at": report.revoked_at, "reported_at": report.reported_at}
    changed_key = await database.scalar(
        insert(Revocation)
        .values(store=report.store, purchase_key=report.purchase_key, **values)
        .on_conflict_do_update(
            index_elements=[Revocation.store, Revocation.purchase_key],
            set_=values,
            where=Revocation.reported_at < report.reported_at,
        )
        .returning(Revocation.purchase_key)
    )
    if changed_key is None:
        return

    owner_id = await database.scalar(
        select(Purchase.user_id).where(match_purchase(report.store, report.purchase_key))
    )
    if owner_id is not None:
        await notify_user(database, owner_id)
