from functools import partial

from hourlay.csv_transfer.importers.checks import (
    build_attributes,
    filter_permitted_records,
    require_matching_symbol,
)
from hourlay.csv_transfer.plan import ImportPlan, PlannedRecord
from hourlay.csv_transfer.references import References
from hourlay.csv_transfer.rows import Row
from hourlay.csv_transfer.stored_records import assign_ids_by_key, select_changed_rows
from hourlay.names import normalize_name
from hourlay.projects.models import Project, ProjectStatus, ProjectType
from hourlay.projects.rules import require_budget_change_allowed, require_customer_matches_type


def plan_projects(plan: ImportPlan, rows: list[Row]) -> list[PlannedRecord]:
    references = References(plan)
    # Projects of different branches may share a name.
    has_branches = all(row.values.get("branch") for row in rows)
    keyed_ids = [
        ((project.name_key, project.branch_id if has_branches else None), project.id)
        for project in references.projects_by_id.values()
    ]

    def build_key(row: Row) -> tuple[object, ...]:
        name_key = normalize_name(row.values.get("projectName") or "")
        if not has_branches:
            return name_key, None
        return name_key, references.branch_ids.get(normalize_name(row.values["branch"]))

    assign_ids_by_key(rows, keyed_ids, build_key, ["projectName"])
    rows = select_changed_rows(plan, Project, rows)
    records = plan.build_records(rows, partial(build_project, plan, references))
    return filter_permitted_records(plan, records)


def build_project(plan: ImportPlan, references: References, row: Row) -> PlannedRecord:
    name, customer_name = row.get_required("projectName"), row.values.get("customer")
    customer_id = references.resolve_customer_id(customer_name)
    implied_type = ProjectType.CUSTOMER if customer_id else ProjectType.INTERNAL
    keeps_old_type = "customer" in row.changed_keys and "projectType" not in row.changed_keys
    project_type = (
        not keeps_old_type and row.get_choice("projectType", ProjectType)
    ) or implied_type
    require_customer_matches_type(project_type, customer_id)

    budget, includes_time = row.values.get("budget"), bool(row.values.get("budgetIncludesTime"))
    require_matching_symbol(row, "budget", plan.organization.base_currency)
    project = (
        references.projects_by_id[row.stored["id"]]
        if row.stored
        else Project(budget_includes_time=False)
    )
    require_budget_change_allowed(plan.caller, project, budget, includes_time)

    columns = {
        "name": name,
        "name_key": normalize_name(name),
        "branch_id": references.resolve_branch_id(row.values.get("branch")),
        "type": project_type,
        "customer_id": customer_id,
        "status": row.get_choice("status", ProjectStatus) or ProjectStatus.ACTIVE,
        "budget": budget,
        "budget_includes_time": includes_time,
        "budget_minutes": row.values.get("budgetMinutes"),
        "attributes": build_attributes(plan, row),
    }
    return PlannedRecord(row, columns, name, customer_name or "Internal")
