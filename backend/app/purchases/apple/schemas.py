"""The fields that the backend reads from App Store payloads. Dates are epoch milliseconds."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Base64Bytes, BaseModel, PositiveInt

from app.schemas import CamelModel

# App Review buys in the sandbox against the production server. The App Store does not sign
# the other two environments, Xcode and LocalTesting.
Environment = Literal["Production", "Sandbox"]


class SignedDataHeader(BaseModel):
    alg: Literal["ES256"]
    # The leaf, intermediate and root certificates in DER form.
    x5c: tuple[Base64Bytes, Base64Bytes, Base64Bytes]


class SignedPayload(CamelModel):
    signed_date: AwareDatetime


class Transaction(SignedPayload):
    transaction_id: str
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: Environment
    purchase_date: datetime
    quantity: PositiveInt = 1
    app_account_token: UUID | None = None
    revocation_date: datetime | None = None


class NotificationData(CamelModel):
    bundle_id: str
    environment: Environment
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None


class Notification(SignedPayload):
    notification_type: str
    data: NotificationData | None = None
