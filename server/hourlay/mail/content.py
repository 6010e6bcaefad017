"""What an email says. Every string is plain text: the HTML template escapes it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

MAX_LISTED_ITEMS = 12


@dataclass(frozen=True)
class Figure:
    label: str
    value: str


@dataclass(frozen=True)
class ProgressBar:
    label: str
    percent: int


@dataclass(frozen=True)
class ListItem:
    title: str
    detail: str = ""
    value: str = ""


@dataclass(frozen=True)
class ListSection:
    title: str
    items: Sequence[ListItem]

    @property
    def listed_items(self) -> Sequence[ListItem]:
        return self.items[:MAX_LISTED_ITEMS]

    @property
    def omitted_count(self) -> int:
        return len(self.items) - len(self.listed_items)


@dataclass(frozen=True)
class Button:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    """The parts of an email, in the order in which the layout shows them."""

    subject: str
    heading: str
    subheading: str = ""
    paragraphs: Sequence[str] = ()
    figures: Sequence[Figure] = ()
    progress_bar: ProgressBar | None = None
    sections: Sequence[ListSection] = ()
    code: str = ""
    button: Button | None = None
    footnote: str = ""


@dataclass(frozen=True, kw_only=True)
class EmailBrand:
    name: str
    color: str
    logo_key: UUID | None
    header_text: str = ""
    footer_text: str = ""


@dataclass(frozen=True)
class PdfAttachment:
    key: UUID
    file_name: str
