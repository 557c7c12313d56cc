from typing import Any, Literal

from pydantic import TypeAdapter

from app.datapacks.schemas import DataPackRelease
from app.purchases.schemas import Entitlement
from app.schemas import CamelModel


class AuthenticateMessage(CamelModel):
    """The only message that a client sends on the /events WebSocket."""

    type: Literal["authenticate"]
    token: str


class EntitlementEvent(CamelModel):
    """Sent on the /events WebSocket after authentication and after each change."""

    type: Literal["entitlement"]
    entitlement: Entitlement


class DataPackEvent(CamelModel):
    """Sent on the /events WebSocket after authentication and after each publication."""

    type: Literal["dataPack"]
    data_pack: DataPackRelease


ServerEvent = EntitlementEvent | DataPackEvent


def build_message_schemas() -> dict[str, Any]:
    """Return the OpenAPI component schemas of the WebSocket messages, by model name."""
    adapter: TypeAdapter[object] = TypeAdapter(AuthenticateMessage | ServerEvent)
    return dict(adapter.json_schema(ref_template="#/components/schemas/{model}")["$defs"])
