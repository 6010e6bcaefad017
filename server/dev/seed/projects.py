from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm
from hourlay.custom_attributes.models import AttributeEntity, AttributeType, CustomAttribute
from hourlay.customers.models import Customer
from hourlay.names import normalize_name
from hourlay.organizations.models import Branch
from hourlay.projects.models import Project, ProjectRate, ProjectStatus, ProjectType

PROJECT_NAMES = {
    "harbor": "Harbor Office Fit-out",
    "alder": "Alder Street Clinic",
    "studio": "Studio operations",
    "lakeside": "Lakeside Hotel Lobby",
    "showroom": "Showroom refresh",
    "bakery": "Corner Bakery",
}
PHASES = ["Concept", "Design", "Build", "Handover"]


def seed_projects(session: Session, firm: DemoFirm) -> None:
    phase = CustomAttribute(
        organization_id=firm.organization.id,
        entity=AttributeEntity.PROJECT,
        name="Phase",
        name_key="phase",
        type=AttributeType.CHOICE,
        choices=PHASES,
    )
    session.add(phase)

    def add_customer_project(
        key: str, branch: Branch, customer_name: str, email: str, phase_name: str
    ) -> Project:
        customer = Customer(
            organization_id=firm.organization.id,
            name=customer_name,
            name_key=normalize_name(customer_name),
            email=email,
        )
        session.add(customer)
        session.flush()
        project = add_project(session, key, branch)
        project.type = ProjectType.CUSTOMER
        project.customer_id = customer.id
        project.attributes = {str(phase.id): phase_name}
        return project

    harbor = add_customer_project(
        "harbor", firm.downtown, "Meridian Shipping", "facilities@meridian.example", "Build"
    )
    harbor.budget = Decimal("12000")
    alder = add_customer_project(
        "alder", firm.downtown, "Alder Health", "office@alderhealth.example", "Design"
    )
    add_customer_project(
        "lakeside", firm.riverside, "Lakeside Hotels", "projects@lakeside.example", "Concept"
    )
    bakery = add_customer_project(
        "bakery", firm.riverside, "Bloom & Rye", "hello@bloomandrye.example", "Handover"
    )
    bakery.status = ProjectStatus.ARCHIVED
    add_project(session, "studio", firm.downtown)
    add_project(session, "showroom", firm.riverside)
    session.add(
        ProjectRate(project_id=alder.id, user_id=firm.users["priya"].id, hourly_rate=Decimal("95"))
    )


def add_project(session: Session, key: str, branch: Branch) -> Project:
    project = Project(
        organization_id=branch.organization_id,
        branch_id=branch.id,
        name=PROJECT_NAMES[key],
        name_key=normalize_name(PROJECT_NAMES[key]),
        type=ProjectType.INTERNAL,
    )
    session.add(project)
    session.flush()
    return project


def load_demo_projects(session: Session, firm: DemoFirm) -> dict[str, Project]:
    """Return the demo projects under the keys of `PROJECT_NAMES`."""
    projects = session.scalars(select(Project).filter_by(organization_id=firm.organization.id))
    projects_by_name = {project.name: project for project in projects}
    return {key: projects_by_name[name] for key, name in PROJECT_NAMES.items()}
