from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.schemas import CamelModel

# A JWS and a Google Play token both consist of printable ASCII characters.
StoreToken = Annotated[str, StringConstraints(pattern=r"^[!-~]+$")]


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class ProductId(StrEnum):
    PRO = "hatchlore.pro"
    SMALL_TIP = "hatchlore.tip.small"
    MEDIUM_TIP = "hatchlore.tip.medium"
    LARGE_TIP = "hatchlore.tip.large"


class Receipt(CamelModel):
    store: Store
    product_id: ProductId
    purchase_token: StoreToken = Field(
        max_length=16_384,
        description="The signed transaction on iOS, or the purchase token on Android.",
    )


class Entitlement(CamelModel):
    pro: bool
    tips_total: int = Field(description="The number of tips bought.")
    user_id: UUID


class AppleNotificationRequest(CamelModel):
    signed_payload: StoreToken
