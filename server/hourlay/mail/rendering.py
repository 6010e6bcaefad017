from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from PIL import ImageColor

from hourlay.mail.content import EmailBrand, EmailContent

# Above this relative luminance, black has more contrast with a color than white has.
LIGHT_COLOR_LUMINANCE = 0.179

templates = Environment(
    loader=PackageLoader("hourlay.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_html(brand: EmailBrand, content: EmailContent, logo_url: str | None) -> str:
    return templates.get_template("email.html").render(
        brand=brand, content=content, logo_url=logo_url, button_color=choose_text_color(brand.color)
    )


def render_text(brand: EmailBrand, content: EmailContent) -> str:
    return templates.get_template("email.txt").render(brand=brand, content=content)


def choose_text_color(background_color: str) -> str:
    """Return white or black, whichever has more WCAG contrast with `background_color`."""
    red, green, blue = (
        linearize_channel(channel / 255) for channel in ImageColor.getrgb(background_color)
    )
    luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return "#000000" if luminance > LIGHT_COLOR_LUMINANCE else "#FFFFFF"


def linearize_channel(value: float) -> float:
    return value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
