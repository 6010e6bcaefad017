from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import AdministratorDep, CallerDep
from hourlay.dependencies import SessionDep
from hourlay.media.dependencies import MediaStorageDep
from hourlay.organizations.models import Organization
from hourlay.pagination import PageQuery
from hourlay.reports import (
    branding,
    deliveries,
    invoicing,
    progress_schedules,
    progress_updates,
    report_emails,
    service,
)
from hourlay.reports.branding_schemas import Branding, BrandingInput
from hourlay.reports.delivery_schemas import (
    Delivery,
    DeliveryCreate,
    DeliveryPage,
    ProgressSchedule,
    ProgressScheduleInput,
    ProgressUpdateCreate,
    ProgressUpdatePreview,
    ReportEmailCreate,
)
from hourlay.reports.schemas import InvoiceMarking, InvoiceStatus, Report, ReportQuery

router = APIRouter(tags=["reports"])


@router.get("/reports")
def get_report(
    session: SessionDep, caller: CallerDep, query: Annotated[ReportQuery, Query()]
) -> Report:
    # Rows and totals come from separate queries. One snapshot makes them agree while others write.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return service.build_report(session, caller, query)


@router.get("/branding")
def get_branding(session: SessionDep, caller: CallerDep) -> Branding:
    organization = session.get_one(Organization, caller.organization_id)
    return Branding.model_validate(branding.load_branding(session, organization))


@router.put("/branding")
def update_branding(
    session: SessionDep, caller: AdministratorDep, values: BrandingInput
) -> Branding:
    return Branding.model_validate(branding.save_branding(session, caller, values))


@router.post("/projects/{project_id}/mark-invoiced")
def mark_invoiced(
    session: SessionDep, caller: CallerDep, project_id: UUID, marking: InvoiceMarking
) -> InvoiceStatus:
    return invoicing.set_invoiced(session, caller, project_id, marking, invoiced=True)


@router.post("/projects/{project_id}/mark-uninvoiced")
def mark_uninvoiced(
    session: SessionDep, caller: CallerDep, project_id: UUID, marking: InvoiceMarking
) -> InvoiceStatus:
    return invoicing.set_invoiced(session, caller, project_id, marking, invoiced=False)


@router.get("/projects/{project_id}/deliveries")
def list_deliveries(
    session: SessionDep, caller: CallerDep, project_id: UUID, query: Annotated[PageQuery, Query()]
) -> DeliveryPage:
    return deliveries.list_deliveries(session, caller, project_id, query)


@router.post("/projects/{project_id}/deliveries", status_code=201)
def record_mail_app_delivery(
    session: SessionDep, caller: CallerDep, project_id: UUID, values: DeliveryCreate
) -> Delivery:
    """Record a report that the caller emailed from the phone's mail app."""
    delivery = report_emails.record_mail_app_delivery(session, caller, project_id, values)
    return deliveries.describe_delivery(session, delivery)


@router.post("/projects/{project_id}/report-emails", status_code=201)
def email_report(
    session: SessionDep, caller: CallerDep, project_id: UUID, values: ReportEmailCreate
) -> Delivery:
    delivery = report_emails.email_report(session, caller, project_id, values)
    return deliveries.describe_delivery(session, delivery)


@router.post("/projects/{project_id}/progress-updates/preview")
def preview_progress_update(
    session: SessionDep,
    caller: CallerDep,
    storage: MediaStorageDep,
    project_id: UUID,
    values: ProgressUpdateCreate,
) -> ProgressUpdatePreview:
    return progress_updates.preview_update(session, caller, project_id, values, storage.read_file)


@router.post("/projects/{project_id}/progress-updates", status_code=201)
def send_progress_update(
    session: SessionDep, caller: CallerDep, project_id: UUID, values: ProgressUpdateCreate
) -> Delivery:
    delivery = progress_updates.send_update(session, caller, project_id, values)
    return deliveries.describe_delivery(session, delivery)


@router.get("/projects/{project_id}/progress-schedule")
def get_progress_schedule(
    session: SessionDep, caller: CallerDep, project_id: UUID
) -> ProgressSchedule:
    return progress_schedules.get_schedule(session, caller, project_id)


@router.put("/projects/{project_id}/progress-schedule")
def update_progress_schedule(
    session: SessionDep, caller: CallerDep, project_id: UUID, values: ProgressScheduleInput
) -> ProgressSchedule:
    return progress_schedules.save_schedule(session, caller, project_id, values)
