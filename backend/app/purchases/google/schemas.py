"""The fields that the backend reads from the Google Play Developer API."""

from datetime import datetime
from typing import Literal

from pydantic import BaseModel, Field, PositiveInt

from app.schemas import CamelModel


class AccessTokenResponse(BaseModel):
    access_token: str
    expires_in: int


class PurchaseStateContext(CamelModel):
    purchase_state: Literal["PURCHASED", "PENDING", "CANCELLED"]


class ProductOfferDetails(CamelModel):
    quantity: PositiveInt = 1
    consumption_state: str | None = None


class ProductLineItem(CamelModel):
    product_id: str
    product_offer_details: ProductOfferDetails = ProductOfferDetails()


class ProductPurchase(CamelModel):
    purchase_state_context: PurchaseStateContext
    product_line_item: list[ProductLineItem] = Field(min_length=1)
    acknowledgement_state: str | None = None
    obfuscated_external_account_id: str | None = None
    purchase_completion_time: datetime | None = None
    test_purchase_context: dict[str, object] | None = None


class VoidedPurchase(CamelModel):
    purchase_token: str
    voided_time_millis: datetime


class TokenPagination(CamelModel):
    next_page_token: str | None = None


class VoidedPurchasePage(CamelModel):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    token_pagination: TokenPagination = TokenPagination()
