import datetime as dt
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.firm import HISTORY_DAY_COUNT, DemoFirm
from dev.seed.projects import load_demo_projects
from hourlay.clock import get_current_instant
from hourlay.lookups.models import TaskStatus
from hourlay.names import normalize_name
from hourlay.projects.models import ProjectType
from hourlay.tasks.models import Task


class OpenTask(NamedTuple):
    project: str
    title: str
    assignee: str | None
    status: str
    days_until_due: int | None


OPEN_TASKS = [
    OpenTask("harbor", "Order floor samples", "maya", "To do", -1),
    OpenTask("harbor", "Lighting plan", "maya", "In progress", 4),
    OpenTask("harbor", "Cable routing", "jonas", "To do", 6),
    OpenTask("harbor", "Client walkthrough", "priya", "In progress", 9),
    OpenTask("harbor", "Snag list and handover", None, "To do", 21),
    OpenTask("alder", "Site survey write-up", "maya", "In progress", 2),
    OpenTask("alder", "Waiting room layout", "priya", "In progress", 5),
    OpenTask("alder", "Accessibility review", "jonas", "To do", 12),
    OpenTask("studio", "Update price list", "maya", "To do", None),
    OpenTask("studio", "Team planning", "elena", "In progress", None),
    OpenTask("lakeside", "Reception joinery", "leo", "In progress", -2),
    OpenTask("lakeside", "Fabric selection", "elena", "To do", 8),
    OpenTask("showroom", "Spring window display", "leo", "To do", 15),
]
# In the order in which they were finished.
FINISHED_TITLES = {
    "harbor": [
        "Kickoff workshop",
        "Measured survey",
        "Space plan",
        "Mood boards",
        "Cost estimate",
        "Landlord approval",
        "Partition drawings",
        "Acoustic panels",
        "Reception desk design",
        "Furniture schedule",
        "Contractor tender",
        "Kitchenette layout",
        "Paint specification",
        "Signage concept",
    ],
    "alder": ["Client brief", "Hygiene requirements", "Concept sketches"],
    "studio": ["Portfolio photography", "Supplier review"],
    "lakeside": ["First visit", "Color scheme", "Floor tiles"],
    "showroom": ["Stock count", "Winter window display"],
    "bakery": ["Counter design", "Shopfront lettering"],
}
FINISHED_ASSIGNEES = ["maya", "priya", "elena"]


def seed_tasks(session: Session, firm: DemoFirm) -> None:
    projects = load_demo_projects(session, firm)
    statuses = session.scalars(select(TaskStatus).filter_by(organization_id=firm.organization.id))
    status_ids = {status.name: status.id for status in statuses}

    def add_task(project_key: str, title: str, assignee: str | None, status: str) -> Task:
        task = Task(
            organization_id=firm.organization.id,
            project_id=projects[project_key].id,
            title=title,
            title_key=normalize_name(title),
            assignee_id=firm.users[assignee].id if assignee else None,
            status_id=status_ids[status],
            billable=projects[project_key].type == ProjectType.CUSTOMER,
        )
        session.add(task)
        return task

    for project_key, titles in FINISHED_TITLES.items():
        for index, title in enumerate(titles):
            age = dt.timedelta(days=HISTORY_DAY_COUNT * (len(titles) - index) // (len(titles) + 1))
            assignee = FINISHED_ASSIGNEES[index % len(FINISHED_ASSIGNEES)]
            task = add_task(project_key, title, assignee, "Done")
            task.due_date = firm.today - age
            task.status_changed_at = get_current_instant() - age
    for open_task in OPEN_TASKS:
        task = add_task(open_task.project, open_task.title, open_task.assignee, open_task.status)
        if open_task.days_until_due is not None:
            task.due_date = firm.today + dt.timedelta(days=open_task.days_until_due)
    session.flush()
