"""Delivery of sign-in codes."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

import aiosmtplib
import structlog
from pydantic import SecretStr

from readback.accounts.codes import CODE_LIFETIME
from readback.errors import InvalidRequestError, UnavailableError
from readback.settings import EnvironmentSettings

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_FAILURE_CODE = 500

logger = structlog.get_logger()


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


class Mailer(Protocol):
    async def send_code(self, email: str, code: str) -> None:
        """Raise `MailUnavailableError` for an outage, and `InvalidRequestError` for a refused address."""


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str


def build_code_message(sender: str, email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email
    message["Subject"] = f"{code} is your Readback code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Your Readback sign-in code is {code}.\n\n"
        f"It works once, within {CODE_LIFETIME.seconds // 60} minutes. "
        "If you did not ask for it, you can ignore this message.\n"
    )
    return message


def is_recipient_refused(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and any(
        refusal.code >= MIN_PERMANENT_FAILURE_CODE for refusal in error.recipients
    )


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send_code(self, email: str, code: str) -> None:
        settings = self.settings
        try:
            await aiosmtplib.send(
                build_code_message(settings.smtp_sender, email, code),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("mail_not_sent", error_type=type(error).__name__)
            if is_recipient_refused(error):
                raise InvalidRequestError("The mail server refused the address in email.") from error
            raise MailUnavailableError("The mail server did not accept the message.") from error
