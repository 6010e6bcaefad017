"""Images, PDFs and uploads."""

from io import BytesIO
from uuid import UUID

import pytest
from PIL import Image

from hourlay.clock import get_current_instant
from hourlay.expenses.models import ExpenseReceipt
from hourlay.media.models import StoredFile

PDF_CONTENT = b"%PDF-1.7\n1 0 obj <<>> endobj\n%%EOF\n"


def build_image(size=(60, 40), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def post_file(user_client, content, key=None):
    return user_client.post(
        "/receipts",
        files={"file": ("receipt.jpg", content, "image/jpeg")},
        data={} if key is None else {"key": str(key)},
    )


@pytest.fixture
def upload_file():
    """`upload_file(user_client)` uploads a small JPEG, or `content`, and returns its key."""

    def _upload_file(user_client, content=None):
        response = post_file(user_client, content or build_image())
        assert response.status_code == 201, response.text
        return response.json()["key"]

    return _upload_file


@pytest.fixture
def attach_receipts(app):
    """`attach_receipts(expense, keys)` makes uploads the receipts of an expense in any state."""

    def _attach_receipts(expense, keys):
        with app.state.session_factory.begin() as session:
            for position, key in enumerate(map(UUID, keys)):
                session.get_one(StoredFile, key).attached_at = get_current_instant()
                session.add(
                    ExpenseReceipt(expense_id=expense.id, receipt_key=key, position=position)
                )

    return _attach_receipts
