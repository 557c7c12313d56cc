from fastapi import APIRouter, status

from app.auth.codes import (
    MAX_FAILED_ATTEMPT_COUNT,
    CodeStatus,
    consume_sign_in_code,
    generate_sign_in_code,
    hash_sign_in_code,
    store_sign_in_code,
)
from app.auth.dependencies import CurrentSession
from app.auth.mail import send_sign_in_code
from app.auth.schemas import SignInCodeRequest, SignInRequest, SignInResponse
from app.auth.sessions import create_session, encode_session_token, revoke_session
from app.auth.users import delete_user, get_or_create_user_id
from app.dependencies import DatabaseDep, SettingsDep
from app.errors import ApiError, ErrorCode, describe_body_errors, describe_errors
from app.rate_limits import ClientAddress, RateLimit, RateLimiterDep

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/code",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_body_errors(ErrorCode.RATE_LIMITED, ErrorCode.EMAIL_UNAVAILABLE),
)
async def request_sign_in_code(
    body: SignInCodeRequest,
    client_address: ClientAddress,
    rate_limiter: RateLimiterDep,
    database: DatabaseDep,
    settings: SettingsDep,
) -> None:
    """Email a one-time code. The reply does not depend on whether the account exists."""
    address_limit = RateLimit(
        "codes per client address", client_address, settings.hourly_codes_per_address
    )
    email_limit = RateLimit("codes per email", body.email, settings.hourly_codes_per_email)
    await rate_limiter.count_request(address_limit)
    await rate_limiter.count_request(email_limit)

    # Sending comes first, so that an SMTP failure leaves the previous code valid.
    code = generate_sign_in_code()
    try:
        await send_sign_in_code(settings, body.email, code)
    except ApiError:
        await rate_limiter.discount_request(email_limit)
        raise

    code_hash = hash_sign_in_code(settings.secret_key, body.email, code)
    await store_sign_in_code(database, body.email, code_hash)
    await database.commit()


@router.post(
    "/auth/verify",
    responses=describe_body_errors(
        ErrorCode.INVALID_CODE, ErrorCode.CODE_LOCKED, ErrorCode.RATE_LIMITED
    ),
)
async def verify_sign_in_code(
    body: SignInRequest,
    client_address: ClientAddress,
    rate_limiter: RateLimiterDep,
    database: DatabaseDep,
    settings: SettingsDep,
) -> SignInResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    address_limit = RateLimit(
        "attempts per client address", client_address, settings.hourly_sign_in_attempts_per_address
    )
    await rate_limiter.count_request(address_limit)

    code_hash = hash_sign_in_code(settings.secret_key, body.email, body.code)
    code_status = await consume_sign_in_code(database, body.email, code_hash)
    if code_status is CodeStatus.LOCKED:
        detail = f"the code is locked after {MAX_FAILED_ATTEMPT_COUNT} wrong attempts"
        raise ApiError(ErrorCode.CODE_LOCKED, detail)
    if code_status is CodeStatus.INVALID:
        await database.commit()  # Persists the failed attempt.
        raise ApiError(ErrorCode.INVALID_CODE, "the code is wrong, expired or already used")

    user_id = await get_or_create_user_id(database, body.email)
    session = await create_session(database, user_id)
    await database.commit()
    return SignInResponse(token=encode_session_token(settings.secret_key, session), user_id=user_id)


@router.post(
    "/auth/sign-out",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.INVALID_SESSION),
)
async def sign_out(session: CurrentSession, database: DatabaseDep) -> None:
    """Revoke the calling session. Other devices stay signed in."""
    await revoke_session(database, session)
    await database.commit()


@router.delete(
    "/account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.INVALID_SESSION),
)
async def delete_account(session: CurrentSession, database: DatabaseDep) -> None:
    """Delete the account and all its sessions. Another account can then restore its purchases."""
    await delete_user(database, session.user_id)
    await database.commit()
