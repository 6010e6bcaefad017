"""Turns an outbox row into a MIME message."""

import re
from collections.abc import Callable
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime
from io import BytesIO
from uuid import UUID

from PIL import Image

from hourlay.mail.models import OutboxEmail

LOGO_CONTENT_ID = "logo@hourlay"
# Three times the size at which the layout shows the logo.
MAX_LOGO_SIZE = (540, 108)
WORD_JOINER = "\u2060"

# Returns the content of the stored file with the given key.
FileReader = Callable[[UUID], bytes]


def build_message(email: OutboxEmail, sender_address: str, read_file: FileReader) -> EmailMessage:
    message = EmailMessage()
    sender = Address(clean_header_text(email.sender_name), addr_spec=sender_address)
    message["From"] = sender
    message["To"] = email.recipient
    if email.reply_to:
        message["Reply-To"] = email.reply_to
    message["Subject"] = clean_header_text(email.subject)
    message["Date"] = format_datetime(email.created_at)
    # The same on every attempt, so that a mail client can drop a copy sent twice after a crash.
    message["Message-ID"] = f"<{email.id.hex}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"

    message.set_content(email.text_body)
    message.make_alternative()
    message.attach(build_html_part(email, read_file))
    if email.attachment_key and email.attachment_name:
        message.add_attachment(
            read_file(email.attachment_key),
            maintype="application",
            subtype="pdf",
            filename=clean_header_text(email.attachment_name),
        )
    return message


def build_html_part(email: OutboxEmail, read_file: FileReader) -> EmailMessage:
    part = EmailMessage()
    part.set_content(email.html_body, subtype="html")
    logo = load_logo(email.logo_key, read_file)
    if logo:
        part.add_related(logo, maintype="image", subtype="png", cid=f"<{LOGO_CONTENT_ID}>")
    return part


def load_logo(logo_key: UUID | None, read_file: FileReader) -> bytes | None:
    """Return the logo as a small PNG, or None if there is none or its file is unreadable."""
    if logo_key is None:
        return None
    try:
        image = Image.open(BytesIO(read_file(logo_key))).convert("RGBA")
    except OSError:
        return None
    image.thumbnail(MAX_LOGO_SIZE)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def clean_header_text(text: str) -> str:
    """Return `text` on one line, in a form that no mail software decodes as an encoded word."""
    single_line = re.sub(r"[\s\x00-\x1f\x7f]+", " ", text).strip()
    return single_line.replace("=?", f"={WORD_JOINER}?")
