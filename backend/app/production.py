"""The production entry: settings from the environment, and the real receipt verifiers."""

import httpx
import uvicorn
from fastapi import FastAPI

from app.config import Settings, load_settings_or_exit
from app.events.router import MAX_MESSAGE_BYTES
from app.logs import configure_logging
from app.main import create_app
from app.purchases.apple.signed_data import load_root_certificate
from app.purchases.apple.verifier import AppStoreVerifier
from app.purchases.google.client import GooglePlayClient
from app.purchases.google.service_account import load_service_account
from app.purchases.google.verifier import GooglePlayVerifier
from app.purchases.verifiers import ReceiptVerifiers

SHUTDOWN_TIMEOUT_SECONDS = 20


def create_apple_verifier(settings: Settings) -> AppStoreVerifier | None:
    if settings.apple_root_certificate_file is None or settings.apple_app_id is None:
        return None
    return AppStoreVerifier(
        root_certificate=load_root_certificate(settings.apple_root_certificate_file),
        bundle_id=settings.apple_bundle_id,
        app_id=settings.apple_app_id,
    )


def create_google_verifier(settings: Settings) -> GooglePlayVerifier | None:
    if settings.google_service_account_file is None:
        return None
    client = GooglePlayClient(
        service_account=load_service_account(settings.google_service_account_file),
        package_name=settings.google_package_name,
        http_client=httpx.AsyncClient(),
    )
    return GooglePlayVerifier(client)


def create_receipt_verifiers(settings: Settings) -> ReceiptVerifiers:
    return ReceiptVerifiers(
        apple=create_apple_verifier(settings), google=create_google_verifier(settings)
    )


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings_or_exit(Settings)
    return create_app(settings, create_receipt_verifiers(settings))


def run_server() -> None:
    # Validating in the parent process turns a configuration error into one line and an exit code.
    settings = load_settings_or_exit(Settings)
    try:
        create_receipt_verifiers(settings)
    except (OSError, ValueError) as error:
        raise SystemExit(f"invalid store credentials: {error}") from None

    configure_logging()
    uvicorn.run(
        "app.production:create_production_app",
        factory=True,
        host=settings.server_host,
        port=settings.server_port,
        workers=settings.worker_count,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        ws_max_size=MAX_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        log_config=None,
    )
