from email.message import EmailMessage
from typing import Literal

import aiosmtplib
from pydantic import EmailStr, SecretStr

from hourlay.config import EnvironmentSettings
from hourlay.mail.mailer import MailRefusedError

SMTP_TIMEOUT_SECONDS = 30
FIRST_PERMANENT_REPLY_CODE = 500
AUTHENTICATION_REQUIRED_REPLY_CODE = 530


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender_address: EmailStr


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings
        self.sender_address: str = settings.smtp_sender_address

    def send_message(self, message: EmailMessage) -> None:
        password = self.settings.smtp_password
        try:
            aiosmtplib.send_sync(
                message,
                sender=self.sender_address,
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=self.settings.smtp_security == "tls",
                start_tls=self.settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPException as error:
            if is_permanent_refusal(error):
                raise MailRefusedError(str(error)) from error
            raise


def is_permanent_refusal(error: aiosmtplib.SMTPException) -> bool:
    """A refused login or sender is not permanent: the operator can correct the settings."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        reply_code = error.recipients[0].code
    elif isinstance(error, aiosmtplib.SMTPDataError):
        reply_code = error.code
    else:
        return False
    return (
        reply_code >= FIRST_PERMANENT_REPLY_CODE
        and reply_code != AUTHENTICATION_REQUIRED_REPLY_CODE
    )
