from sqlalchemy.orm import Session

from hourlay.access.caller import Caller
from hourlay.changes import Resource, mark_changed
from hourlay.mail.content import EmailBrand
from hourlay.media.attachments import replace_attached_files
from hourlay.organizations.models import Organization
from hourlay.reports.branding_schemas import BrandingInput
from hourlay.reports.models import Branding, ReportFont


def load_branding(session: Session, organization: Organization) -> Branding:
    """Return the saved branding, or an unsaved default in the organization's theme color."""
    return session.get(Branding, organization.id) or Branding(
        organization_id=organization.id,
        font=ReportFont.INTER,
        header_text="",
        footer_text="",
        primary_color=organization.theme_color,
        logo_key=None,
    )


def save_branding(session: Session, caller: Caller, values: BrandingInput) -> Branding:
    # The lock keeps two first saves from both inserting the row.
    organization = session.get_one(Organization, caller.organization_id, with_for_update=True)
    branding = load_branding(session, organization)
    replace_attached_files(
        session, caller, "logoKey", [branding.logo_key], [values.logo_key], content="image"
    )
    branding.font = values.font
    branding.header_text = values.header_text
    branding.footer_text = values.footer_text
    branding.primary_color = values.primary_color
    branding.logo_key = values.logo_key
    session.add(branding)
    mark_changed(session, caller.organization_id, Resource.BRANDING)
    return branding


def load_email_brand(session: Session, organization: Organization) -> EmailBrand:
    branding = load_branding(session, organization)
    return EmailBrand(
        name=organization.name,
        color=branding.primary_color,
        logo_key=branding.logo_key or organization.logo_key,
        header_text=branding.header_text,
        footer_text=branding.footer_text,
    )
