"""Report branding, invoiced history and past emails to a customer."""

import datetime as dt
from io import BytesIO

from PIL import Image, ImageDraw
from sqlalchemy import update
from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm
from dev.seed.projects import load_demo_projects
from hourlay.clock import get_week_start
from hourlay.mail.content import EmailContent
from hourlay.mail.models import EmailState
from hourlay.mail.sending import finish_email
from hourlay.media.uploads import store_upload
from hourlay.projects.models import Project
from hourlay.reports.branding import save_branding
from hourlay.reports.branding_schemas import BrandingInput
from hourlay.reports.deliveries import enqueue_customer_email, record_delivery
from hourlay.reports.delivery_schemas import DeliveryCreate, ProgressScheduleInput
from hourlay.reports.models import DeliveryKind, ReportFont
from hourlay.reports.progress_schedules import save_schedule
from hourlay.reports.schemas import ReportFilter
from hourlay.reports.selection import select_entries

BRAND_COLOR = "#14594F"
DAY = dt.timedelta(days=1)
WEEK = dt.timedelta(weeks=1)


def seed_reports(session: Session, firm: DemoFirm) -> None:
    seed_branding(session, firm)
    last_month_start = (firm.today.replace(day=1) - DAY).replace(day=1)
    invoiced_until = last_month_start - DAY
    mark_invoiced(session, firm, invoiced_until)

    harbor = load_demo_projects(session, firm)["harbor"]
    add_delivery(
        session, firm, harbor, DeliveryKind.REPORT, invoiced_until.replace(day=1), invoiced_until
    )
    week_start = get_week_start(firm.today, firm.organization.week_start_day)
    for start_date in (week_start - 3 * WEEK, week_start - 2 * WEEK):
        end_date = start_date + WEEK - DAY
        add_delivery(session, firm, harbor, DeliveryKind.WEEKLY_UPDATE, start_date, end_date)
    schedule = ProgressScheduleInput(
        enabled=True, weekday=2, message="Here is where the fit-out stands after last week."
    )
    save_schedule(session, firm.callers["elena"], harbor.id, schedule)


def seed_branding(session: Session, firm: DemoFirm) -> None:
    administrator = firm.callers["maya"]
    logo = store_upload(session, administrator, firm.media_storage, draw_logo())
    branding = BrandingInput(
        font=ReportFont.INTER,
        header_text="48 Quay Street, Portland, OR 97209\nstudio@northwind.example",
        footer_text="Northwind Interiors LLC · Thank you for working with us.",
        primary_color=BRAND_COLOR,
        logo_key=logo.key,
    )
    save_branding(session, administrator, branding)


def draw_logo() -> bytes:
    """Return a PNG of a compass needle, drawn large and reduced for smooth edges."""
    image = Image.new("RGBA", (1024, 1024))
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((0, 0, 1023, 1023), radius=230, fill=BRAND_COLOR)
    canvas.polygon([(512, 190), (262, 800), (512, 660)], fill="#FFFFFF")
    canvas.polygon([(512, 190), (762, 800), (512, 660)], fill="#E9C46A")
    output = BytesIO()
    image.resize((256, 256)).save(output, "PNG")
    return output.getvalue()


def mark_invoiced(session: Session, firm: DemoFirm, end_date: dt.date) -> None:
    report_filter = ReportFilter(end_date=end_date, uninvoiced_only=True)
    invoiced_at = dt.datetime.combine(end_date + DAY, dt.time(10), dt.UTC)
    for selection in select_entries(firm.callers["maya"], report_filter):
        session.execute(
            update(selection.model).where(selection.condition).values(invoiced_at=invoiced_at)
        )


def add_delivery(
    session: Session,
    firm: DemoFirm,
    project: Project,
    kind: DeliveryKind,
    start_date: dt.date,
    end_date: dt.date,
) -> None:
    """Record an email that was sent two days after its period."""
    sender = firm.callers["elena"]
    content = EmailContent(subject=project.name, heading=project.name)
    email = enqueue_customer_email(session, sender, project, content)
    if email:
        finish_email(email, EmailState.SENT)
    period = DeliveryCreate(start_date=start_date, end_date=end_date)
    delivery = record_delivery(session, sender, project, kind, period, email)
    delivery.created_at = dt.datetime.combine(end_date + 2 * DAY, dt.time(9), dt.UTC)
