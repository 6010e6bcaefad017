from email.message import EmailMessage
from typing import Protocol


class MailRefusedError(Exception):
    """The recipient or the message was refused permanently, so a retry cannot succeed."""


class Mailer(Protocol):
    @property
    def sender_address(self) -> str: ...

    def send_message(self, message: EmailMessage) -> None:
        """Raise `MailRefusedError` for a permanent refusal. Any other exception is retried."""
