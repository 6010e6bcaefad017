"""Draws a photographed till receipt for the demo firm's recent expenses."""

import datetime as dt
from functools import cache
from io import BytesIO
from random import Random
from unicodedata import normalize

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm
from hourlay.expenses.models import Expense, ExpenseReceipt
from hourlay.lookups.models import Lookup
from hourlay.media.attachments import replace_attached_files
from hourlay.media.uploads import store_upload
from hourlay.workflow.models import ApprovalState

PHOTO_SIZE = (660, 880)
PAPER_SIZE = (470, 780)
PAPER_MARGIN = 36
TABLE_COLORS = ["#b8ad9a", "#8d7257", "#9aa3a8", "#c9b79c"]
INK_COLOR = "#2b2b30"
# Left without a receipt, so that the demo shows the "Receipt missing" flag.
NOTES_WITHOUT_RECEIPT = ["Lamps"]
# Drawing is the slowest part of the seed, so older expenses get none.
RECEIPT_DAY_COUNT = 30

load_font = cache(ImageFont.load_default)


def seed_receipts(session: Session, firm: DemoFirm) -> None:
    callers = {caller.user_id: caller for caller in firm.callers.values()}
    rows = session.execute(
        select(Expense, Lookup.name)
        .join(Lookup, Lookup.id == Expense.merchant_id)
        .where(
            Expense.organization_id == firm.organization.id,
            Expense.date >= firm.today - dt.timedelta(days=RECEIPT_DAY_COUNT),
            Expense.state != ApprovalState.DENIED,
            Expense.note.not_in(NOTES_WITHOUT_RECEIPT),
        )
        .order_by(Expense.id)
    ).all()
    random = Random(1)
    for expense, merchant_name in rows:
        caller = callers[expense.user_id]
        photo = draw_photo(draw_paper(expense, merchant_name, random), random)
        key = store_upload(session, caller, firm.media_storage, photo).key
        replace_attached_files(session, caller, "receiptKeys", [], [key])
        session.add(ExpenseReceipt(expense_id=expense.id, receipt_key=key, position=0))


def draw_paper(expense: Expense, merchant_name: str, random: Random) -> Image.Image:
    paper = Image.new("RGBA", PAPER_SIZE, "#fdfcf8")
    draw = ImageDraw.Draw(paper)
    left, center, right = PAPER_MARGIN, paper.width // 2, paper.width - PAPER_MARGIN

    def draw_text(x: int, y: int, text: str, size: int, anchor: str) -> None:
        # Pillow's built-in font has no accented letters.
        ascii_text = normalize("NFKD", text).encode("ascii", "ignore").decode()
        draw.text((x, y), ascii_text, INK_COLOR, load_font(size), anchor)

    def draw_amount(y: int, label: str, amount: str, size: int = 22) -> None:
        draw_text(left, y, label, size, "lm")
        draw_text(right, y, amount, size, "rm")

    draw_text(center, 80, merchant_name.upper(), 34, "mm")
    draw_text(center, 126, f"{random.randint(2, 180)} Market Street", 20, "mm")
    draw_amount(200, f"{expense.date:%d %b %Y}", f"No. {random.randint(10000, 99999)}", 20)
    tax_amount = expense.tax_amount or 0
    draw_amount(290, (expense.note or "Purchase")[:24], f"{expense.amount - tax_amount:,.2f}")
    draw_amount(335, "Tax", f"{tax_amount:,.2f}")
    draw_amount(445, f"TOTAL {expense.currency}", f"{expense.amount:,.2f}", 32)
    draw_text(center, 570, "Thank you!", 24, "mm")
    for y in (240, 390, 500):
        for x in range(left, right, 14):
            draw.line((x, y, x + 7, y), INK_COLOR, 2)
    for x in range(left + 40, right - 40, 8):
        draw.rectangle((x, 630, x + random.randint(1, 5), 710), INK_COLOR)
    return paper


def draw_photo(paper: Image.Image, random: Random) -> bytes:
    photo = Image.new("RGB", PHOTO_SIZE, random.choice(TABLE_COLORS))
    tilted = paper.rotate(random.uniform(-3, 3), Image.Resampling.BILINEAR, expand=True)
    position = ((photo.width - tilted.width) // 2, (photo.height - tilted.height) // 2)
    photo.paste(tilted, position, tilted)
    buffer = BytesIO()
    photo.save(buffer, "JPEG")
    return buffer.getvalue()
