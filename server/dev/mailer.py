from email.message import EmailMessage
from pathlib import Path

from hourlay.columns import generate_id


class FileMailer:
    """Writes each email to an `.eml` file and prints its text, so that codes can be read."""

    sender_address = "hourlay@example.com"

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def send_message(self, message: EmailMessage) -> None:
        # Ids sort by creation time, and so do the file names.
        path = self.directory / f"{generate_id()}.eml"
        path.write_bytes(message.as_bytes())
        text_part = message.get_body(preferencelist=("plain",))
        text = text_part.get_content() if text_part else ""
        print(f"Email to {message['To']}: {message['Subject']}\n{path}\n\n{text}", flush=True)
