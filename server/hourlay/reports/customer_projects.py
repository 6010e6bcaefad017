"""What a project needs before anything is invoiced or emailed to its customer."""

from sqlalchemy.orm import Session

from hourlay.customers.models import Customer
from hourlay.errors import InvalidFieldError
from hourlay.projects.models import Project, ProjectType


def require_customer_project(project: Project) -> None:
    if project.type != ProjectType.CUSTOMER:
        raise InvalidFieldError(
            "projectId", "not_customer_project", f"Project {project.id} is internal."
        )


def find_customer(session: Session, project: Project) -> Customer | None:
    return session.get(Customer, project.customer_id) if project.customer_id else None


def find_customer_email(session: Session, project: Project) -> str | None:
    customer = find_customer(session, project)
    return customer.email if customer else None


def get_customer_email(session: Session, project: Project) -> str:
    require_customer_project(project)
    email = find_customer_email(session, project)
    if email is None:
        raise InvalidFieldError(
            "projectId",
            "customer_email_missing",
            f"Project {project.id} has no customer with an email address.",
        )
    return email
