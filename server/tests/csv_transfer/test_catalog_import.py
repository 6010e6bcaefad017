"""Projects, tasks, customers and exchange rates."""

from functools import partial

import pytest

FILES = {
    "project": 'Name,Client,Budget,Budget hours\nPier 9,Meridian,"12,000.00",300\nStudio,,,',
    "task": "Task,Project,Status,Due\nSurvey,Harbor,in progress,2026-03-20\nSurvey,Harbor,,",
    "customer": "Company,Email address\nMeridian,AP@Meridian.example\nAlder,",
    "fxRate": "Date,From,To,Rate\n2026-03-09,EUR,USD,1.10\n2026-03-09,gbp,usd,1.27",
}


@pytest.fixture
def import_as_manager(manager_client, project, run_import):
    return partial(run_import, client=manager_client, createMissing=True)


@pytest.fixture
def export_as_manager(manager_client, export_columns):
    return partial(export_columns, client=manager_client)


def test_projects_are_imported_with_their_customers(import_as_manager, export_as_manager):
    import_as_manager("project", FILES["project"])

    labels = ("Project", "Branch", "Type", "Customer", "Budget", "Budget hours")
    assert export_as_manager("project", *labels)[1:] == [
        ("Pier 9", "Main", "customer", "Meridian", "12000.00", "300.00"),
        ("Studio", "Main", "internal", "", "", ""),
    ]


def test_tasks_are_imported(import_as_manager, export_as_manager):
    import_as_manager("task", FILES["task"])

    assert export_as_manager("task", "Title", "Status", "Due date") == [
        ("Survey", "In progress", "2026-03-20"),
        ("Survey", "To do", ""),
    ]


def test_customers_are_imported(import_as_manager, export_as_manager):
    import_as_manager("customer", FILES["customer"])

    assert export_as_manager("customer", "Name", "Email") == [
        ("Alder", ""),
        ("Meridian", "ap@meridian.example"),
    ]


def test_rates_are_imported_as_manual(import_as_manager, export_as_manager):
    import_as_manager("fxRate", FILES["fxRate"])

    assert export_as_manager("fxRate", "Base", "Quote", "Rate", "Source") == [
        ("EUR", "USD", "1.10", "manual"),
        ("GBP", "USD", "1.27", "manual"),
    ]


@pytest.mark.parametrize("entity", FILES)
def test_same_file_imported_again_changes_nothing(entity, import_as_manager):
    import_as_manager(entity, FILES[entity])

    result = import_as_manager(entity, FILES[entity])

    assert (result["createdCount"], result["updatedCount"], result["unchangedCount"]) == (0, 0, 2)


@pytest.mark.parametrize(
    ("entity", "label", "cell"),
    [
        ("project", "Project", "Annex"),
        ("task", "Due date", "2026-04-01"),
        ("customer", "Email", "office@alder.example"),
        ("fxRate", "Rate", "1.15"),
    ],
)
def test_edited_export_updates_the_record(
    entity, label, cell, manager_client, import_as_manager, export_with_edits, export_as_manager
):
    import_as_manager(entity, FILES[entity])

    import_as_manager(entity, export_with_edits(entity, {label: cell}, client=manager_client))

    assert export_as_manager(entity, label)[0] == (cell,)


def test_row_without_an_id_updates_the_project_of_that_name(import_as_manager, export_as_manager):
    import_as_manager("project", "Project,Budget\nharbor,500")

    assert export_as_manager("project", "Project", "Budget") == [("Harbor", "500.00")]


def test_empty_cell_in_a_row_without_an_id_clears_nothing(import_as_manager, export_as_manager):
    import_as_manager("project", "Project,Budget\nHarbor,500")

    import_as_manager("project", "Project,Budget\nHarbor,")

    assert export_as_manager("project", "Budget") == [("500.00",)]


def test_task_is_assigned_by_email(member_client, import_as_manager, export_as_manager):
    import_as_manager("task", f"Title,Project,Assignee\nSurvey,Harbor,{member_client.user.email}")

    assert export_as_manager("task", "Assignee") == [("Test member",)]


def test_missing_task_status_is_created(import_as_manager, export_as_manager):
    import_as_manager("task", "Title,Project,Status\nSurvey,Harbor,Blocked")

    assert export_as_manager("task", "Status") == [("Blocked",)]


@pytest.mark.parametrize(
    ("entity", "file", "expected_error"),
    [
        ("project", "Project,Branch\nPier 9,Elsewhere", (1, "branch", "unknown_name")),
        ("project", "Project,Status\nPier 9,Paused", (1, "status", "invalid_choice")),
        ("project", "Project,Budget\nPier 9,€500", (1, "budget", "currency_mismatch")),
        ("task", "Title,Project,Assignee\nSurvey,Harbor,Nobody", (1, "assignee", "unknown_person")),
        ("customer", "Name,Email\nAlder,alder.example", (1, "email", "value_error")),
        ("customer", "Name\nAlder\nALDER", (2, "name", "name_taken")),
        ("fxRate", "Date,Base,Quote,Rate\n2026-03-09,EUR,EUR,1", (1, "quote", "same_currency")),
        ("fxRate", "Date,Base,Quote,Rate\n2026-03-09,XQZ,USD,1", (1, "base", "unknown_currency")),
        (
            "fxRate",
            "Date,Base,Quote,Rate\n2026-03-09,EUR,USD,1.1\n2026-03-09,EUR,USD,1.2",
            (2, None, "duplicate_rate"),
        ),
    ],
)
def test_invalid_row_is_reported(
    entity, file, expected_error, project, manager_client, list_import_errors
):
    assert list_import_errors(entity, file, client=manager_client) == [expected_error]


def test_project_is_not_created_in_a_branch_of_others(
    manager_client, create_branch, list_import_errors
):
    branch_id = str(create_branch().id)

    errors = list_import_errors(
        "project", "Name\nPier 9", client=manager_client, branchId=branch_id
    )

    assert errors == [(1, None, "branch_denied")]
