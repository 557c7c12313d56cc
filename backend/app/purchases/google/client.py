import asyncio
import time
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from app.purchases.google.schemas import AccessTokenResponse
from app.purchases.google.service_account import TOKEN_URL, ServiceAccount
from app.purchases.schemas import Store
from app.purchases.verifiers import StoreUnavailableError

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
JWT_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
TOKEN_REFRESH_MARGIN_SECONDS = 60

ModelT = TypeVar("ModelT", bound=BaseModel)


def check_status(response: httpx.Response) -> None:
    # The message of `raise_for_status` holds the URL, and so the purchase token.
    if not response.is_success:
        raise StoreUnavailableError(Store.GOOGLE, f"answered with status {response.status_code}")


def parse_response(response: httpx.Response, model_class: type[ModelT]) -> ModelT:
    check_status(response)
    try:
        return model_class.model_validate_json(response.content)
    except ValidationError:
        # A validation error would quote tokens.
        reason = f"sent an invalid {model_class.__name__}"
        raise StoreUnavailableError(Store.GOOGLE, reason) from None


class GooglePlayClient:
    """Sends authenticated requests to the purchases API of one package."""

    def __init__(
        self, service_account: ServiceAccount, package_name: str, http_client: httpx.AsyncClient
    ) -> None:
        self._service_account = service_account
        self._base_url = f"{APPLICATIONS_URL}/{package_name}/purchases"
        self._http_client = http_client
        self._access_token: str | None = None
        self._refresh_time = 0.0
        self._refresh_lock = asyncio.Lock()

    async def send_request(
        self, method: str, path: str, params: dict[str, str] | None = None
    ) -> httpx.Response:
        headers = {"Authorization": f"Bearer {await self._get_access_token()}"}
        request = self._http_client.build_request(
            method, self._base_url + path, params=params, headers=headers
        )
        response = await self._fetch_response(request)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._access_token = None
        return response

    async def _get_access_token(self) -> str:
        async with self._refresh_lock:
            if self._access_token is None or time.monotonic() >= self._refresh_time:
                token_response = await self._fetch_access_token()
                usable_seconds = token_response.expires_in - TOKEN_REFRESH_MARGIN_SECONDS
                self._access_token = token_response.access_token
                self._refresh_time = time.monotonic() + usable_seconds
            return self._access_token

    async def _fetch_access_token(self) -> AccessTokenResponse:
        form = {"grant_type": JWT_GRANT_TYPE, "assertion": self._service_account.sign_assertion()}
        request = self._http_client.build_request("POST", TOKEN_URL, data=form)
        return parse_response(await self._fetch_response(request), AccessTokenResponse)

    async def _fetch_response(self, request: httpx.Request) -> httpx.Response:
        try:
            return await self._http_client.send(request)
        except httpx.RequestError as error:
            reason = f"is unreachable: {type(error).__name__}"
            raise StoreUnavailableError(Store.GOOGLE, reason) from None
