import datetime as dt
import re

from hourlay.projects.models import Project

# At 4 bytes a character, the name still fits the 255 bytes that file systems allow.
MAX_STEM_LENGTH = 50


def build_file_name(project: Project | None, start_date: dt.date, end_date: dt.date) -> str:
    """Return a name such as `Harbor-Office_2026-03-01_2026-03-31.pdf`."""
    words = re.findall(r"\w+", project.name) if project else []
    stem = "-".join(words)[:MAX_STEM_LENGTH] or "Report"
    return f"{stem}_{start_date}_{end_date}.pdf"
