from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from app.schemas import CamelModel


def strip_whitespace(value: object) -> object:
    return value.strip() if isinstance(value, str) else value


def normalize_email(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, which would change the recipient.
    if "=?" in email:
        raise ValueError("an email address must not contain an encoded word")
    return email.lower()


NormalizedEmail = Annotated[
    EmailStr, BeforeValidator(strip_whitespace), AfterValidator(normalize_email)
]


class SignInCodeRequest(CamelModel):
    email: NormalizedEmail


class SignInRequest(CamelModel):
    email: NormalizedEmail
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInResponse(CamelModel):
    token: str
    user_id: UUID
