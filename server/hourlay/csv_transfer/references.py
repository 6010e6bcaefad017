"""Resolves the names in a row to ids. Each kind of record is loaded once, on first use."""

from collections import defaultdict
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import select

from hourlay.columns import Base, generate_id
from hourlay.csv_transfer.plan import ImportPlan, PendingRecord
from hourlay.csv_transfer.rows import Row, RowError
from hourlay.csv_transfer.schemas import MissingKind
from hourlay.customers.models import Customer
from hourlay.lookups.models import Lookup, LookupKind, TaskStatus
from hourlay.names import normalize_name
from hourlay.organizations.models import Branch
from hourlay.projects.models import Project, ProjectStatus, ProjectType
from hourlay.projects.scope import build_project_scope, get_open_project, require_open_project
from hourlay.tasks.models import Task
from hourlay.users.permissions import Action, Entity

LOOKUP_KINDS = {
    "type": LookupKind.EXPENSE_TYPE,
    "paymentType": LookupKind.PAYMENT_TYPE,
    "merchant": LookupKind.MERCHANT,
    "location": LookupKind.LOCATION,
}
MISSING_LOOKUP_KINDS = {"type": MissingKind.EXPENSE_TYPE, "paymentType": MissingKind.PAYMENT_TYPE}
REQUIRED_PERMISSIONS = {
    MissingKind.PROJECT: Entity.PROJECT,
    MissingKind.TASK: Entity.TASK,
    MissingKind.CUSTOMER: Entity.CUSTOMER,
    MissingKind.EXPENSE_TYPE: Entity.LOOKUP,
    MissingKind.PAYMENT_TYPE: Entity.LOOKUP,
    MissingKind.TASK_STATUS: Entity.LOOKUP,
}


class References:
    """A name without a record becomes a pending record of the plan, if the caller may add one."""

    def __init__(self, plan: ImportPlan) -> None:
        self.plan = plan
        self.pending_ids: dict[tuple[object, ...], UUID] = {}
        project_id = plan.options.project_id
        self.default_project = project_id and get_open_project(
            plan.session, plan.caller, project_id
        )

    def resolve_project_id(self, row: Row) -> UUID:
        if stored := row.get_stored_if_unchanged("project"):
            project_id: UUID = stored["project_id"]
            return project_id
        if row.values.get("project") is None and self.default_project:
            return self.default_project.id
        name, customer_name = row.get_required("project"), row.values.get("customer")
        project = self.find_project(name, customer_name)
        return project.id if project else self.add_pending_project(name, customer_name)

    def find_project(self, name: str, customer_name: str | None) -> Project | None:
        """Of several projects with the name, prefer that of the customer, then an active one."""
        projects = self.projects_by_key.get(normalize_name(name), [])
        if len(projects) > 1:
            customer_id = self.customer_ids.get(normalize_name(customer_name or ""))
            projects = [item for item in projects if item.customer_id == customer_id] or projects
            projects = [
                item for item in projects if item.status == ProjectStatus.ACTIVE
            ] or projects
        if len(projects) > 1:
            raise RowError("project", "ambiguous_name")
        return projects[0] if projects else None

    def add_pending_project(self, name: str, customer_name: str | None) -> UUID:
        may_name_customer = customer_name and (
            normalize_name(customer_name) in self.customer_ids
            or self.plan.caller.has_permission(Entity.CUSTOMER, Action.ADD)
        )
        customer_id = self.resolve_customer_id(customer_name if may_name_customer else None)
        return self.add_pending(
            Project,
            "project",
            MissingKind.PROJECT,
            name,
            branch_id=self.default_branch_id,
            type=ProjectType.CUSTOMER if customer_id else ProjectType.INTERNAL,
            customer_id=customer_id,
        )

    def resolve_customer_id(self, name: str | None) -> UUID | None:
        if name is None:
            return None
        customer_id = self.customer_ids.get(normalize_name(name))
        return customer_id or self.add_pending(Customer, "customer", MissingKind.CUSTOMER, name)

    def resolve_branch_id(self, name: str | None) -> UUID:
        if name is None:
            return self.default_branch_id
        if branch_id := self.branch_ids.get(normalize_name(name)):
            return branch_id
        raise RowError("branch", "unknown_name")

    def resolve_lookup_id(self, row: Row, field_key: str, column_name: str) -> UUID | None:
        if stored := row.get_stored_if_unchanged(field_key):
            lookup_id: UUID | None = stored[column_name]
            return lookup_id
        name = row.values.get(field_key)
        if name is None:
            return None
        kind = LOOKUP_KINDS[field_key]
        lookup = self.lookups_by_key.get((kind, normalize_name(name)))
        missing_kind = MISSING_LOOKUP_KINDS.get(field_key)
        if lookup is None:
            return self.add_pending(Lookup, field_key, missing_kind, name, kind=kind)
        # The expense form also matches a typed merchant or location to an inactive one.
        if not lookup.active and missing_kind:
            raise RowError(field_key, "lookup_inactive")
        return lookup.id

    def resolve_task_status_id(self, name: str | None) -> UUID:
        statuses = self.task_statuses
        if name is None:
            return min(statuses, key=lambda status: (not status.active, status.closed)).id
        name_key = normalize_name(name)
        status = next((status for status in statuses if status.name_key == name_key), None)
        if status is None:
            order = statuses[-1].order + 1
            return self.add_pending(
                TaskStatus, "status", MissingKind.TASK_STATUS, name, order=order, closed=False
            )
        if not status.active:
            raise RowError("status", "lookup_inactive")
        return status.id

    def add_pending_task(self, title: str, project_id: UUID) -> UUID:
        status_id = self.resolve_task_status_id(None)
        return self.add_pending(
            Task, "task", MissingKind.TASK, title, project_id=project_id, status_id=status_id
        )

    def add_pending(
        self,
        model: type[Base],
        field_key: str,
        missing_kind: MissingKind | None,
        name: str,
        **columns: Any,  # noqa: ANN401
    ) -> UUID:
        name_key = normalize_name(name)
        identity = (field_key, name_key, *columns.values())
        if identity in self.pending_ids:
            return self.pending_ids[identity]
        caller = self.plan.caller
        if missing_kind and not caller.has_permission(
            REQUIRED_PERMISSIONS[missing_kind], Action.ADD
        ):
            raise RowError(field_key, "unknown_name")
        record_id = self.pending_ids[identity] = generate_id()
        name_column = "title" if model is Task else "name"
        columns |= {"id": record_id, name_column: name, f"{name_column}_key": name_key}
        self.plan.pending_records[record_id] = PendingRecord(
            model, name, columns, field_key, missing_kind
        )
        return record_id

    def is_active_currency(self, code: str) -> bool:
        lookup = self.lookups_by_key.get((LookupKind.CURRENCY, code.lower()))
        return lookup is not None and lookup.active

    def get_project_branch_id(self, project_id: UUID) -> UUID:
        project = self.projects_by_id.get(project_id)
        return project.branch_id if project else self.default_branch_id

    def get_project_name(self, project_id: UUID) -> str:
        return (self.projects_by_id.get(project_id) or self.plan.pending_records[project_id]).name

    def require_active_project(self, row: Row, project_id: UUID) -> None:
        """An archived project takes no new record, and its existing ones can still be edited."""
        project = self.projects_by_id.get(project_id)
        if project and not (row.stored and row.stored["project_id"] == project_id):
            require_open_project(self.plan.caller, project)

    @cached_property
    def projects_by_id(self) -> dict[UUID, Project]:
        statement = (
            select(Project).where(build_project_scope(self.plan.caller)).order_by(Project.id)
        )
        return {project.id: project for project in self.plan.session.scalars(statement)}

    @cached_property
    def projects_by_key(self) -> dict[str, list[Project]]:
        projects_by_key = defaultdict(list)
        for project in self.projects_by_id.values():
            projects_by_key[project.name_key].append(project)
            projects_by_key[str(project.id)].append(project)
        return projects_by_key

    @cached_property
    def customer_ids(self) -> dict[str, UUID]:
        statement = select(Customer.name_key, Customer.id).where(
            Customer.organization_id == self.plan.organization.id
        )
        return dict(self.plan.session.execute(statement).all())

    @cached_property
    def branch_ids(self) -> dict[str, UUID]:
        """The branches that the caller can access, oldest first."""
        branches = self.plan.session.scalars(
            select(Branch)
            .where(Branch.organization_id == self.plan.organization.id)
            .order_by(Branch.id)
        )
        return {
            key: branch.id
            for branch in branches
            if self.plan.caller.can_access_branch(branch.id)
            for key in (branch.name_key, str(branch.id))
        }

    @cached_property
    def default_branch_id(self) -> UUID:
        branch_id = self.plan.options.branch_id or next(iter(self.branch_ids.values()), None)
        if branch_id is None or str(branch_id) not in self.branch_ids:
            raise RowError(None, "branch_denied")
        return branch_id

    @cached_property
    def lookups_by_key(self) -> dict[tuple[LookupKind, str], Lookup]:
        lookups = self.plan.session.scalars(
            select(Lookup)
            .where(Lookup.organization_id == self.plan.organization.id)
            .order_by(Lookup.id)
        )
        return {
            (lookup.kind, key): lookup
            for lookup in lookups
            for key in (lookup.name_key, str(lookup.id))
        }

    @cached_property
    def payment_type_ids_by_employee_paid(self) -> dict[bool, UUID]:
        """The oldest active payment type that the employee pays, and the oldest other one."""
        return {
            lookup.employee_paid: lookup.id
            for lookup in reversed(self.lookups_by_key.values())
            if lookup.kind == LookupKind.PAYMENT_TYPE and lookup.active
        }

    @cached_property
    def task_statuses(self) -> list[TaskStatus]:
        statement = select(TaskStatus).where(
            TaskStatus.organization_id == self.plan.organization.id
        )
        return list(self.plan.session.scalars(statement.order_by(TaskStatus.order)))
