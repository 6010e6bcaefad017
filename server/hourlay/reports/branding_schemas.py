from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from hourlay.reports.models import MAX_BRANDING_TEXT_LENGTH, ReportFont
from hourlay.schemas import ApiModel, HexColor

BrandingText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_BRANDING_TEXT_LENGTH)
]


class Branding(ApiModel):
    font: ReportFont
    header_text: str
    footer_text: str
    primary_color: str
    # When null, documents show the organization's logo.
    logo_key: UUID | None


class BrandingInput(ApiModel):
    font: ReportFont
    header_text: BrandingText = ""
    footer_text: BrandingText = ""
    primary_color: HexColor
    logo_key: UUID | None = None
