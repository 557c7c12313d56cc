import asyncio
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from app.auth.codes import CODE_LIFETIME_MINUTES
from app.config import Settings
from app.errors import ApiError, ErrorCode

# Below the app's 8 s request timeout, so that a slow SMTP server is reported as a 503.
SMTP_TIMEOUT_SECONDS = 6


def get_domain(email: str) -> str:
    _, _, domain = email.rpartition("@")
    return domain


def build_sign_in_message(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr(("Hatchlore", sender))
    message["To"] = recipient
    message["Subject"] = "Your Hatchlore sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=get_domain(sender))
    message.set_content(
        f"Your Hatchlore sign-in code is {code}\n\n"
        f"Enter it in the app within {CODE_LIFETIME_MINUTES} minutes. It works once.\n"
        "If you didn't ask for a code, you can ignore this email.\n"
    )
    return message


async def send_sign_in_code(settings: Settings, email: str, code: str) -> None:
    password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                build_sign_in_message(settings.smtp_sender, email, code),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password,
                # The default, socket.getfqdn(), can block for seconds on a reverse DNS lookup.
                local_hostname=get_domain(settings.smtp_sender),
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The text of an SMTP error can quote the recipient or the message.
        detail = f"the sign-in code was not sent: {type(error).__name__}"
        raise ApiError(ErrorCode.EMAIL_UNAVAILABLE, detail) from error
