import datetime as dt

from hourlay.custom_attributes.models import AttributeEntity, AttributeType, CustomAttribute
from hourlay.time_tracking.models import TimeKind


def list_titles(client, url="/tasks", **params):
    return [task["title"] for task in client.get(url, params=params).json()["items"]]


def test_pages_follow_due_date_with_undated_tasks_last(member_client, create_task):
    create_task("Undated")
    create_task("Later", due_date=dt.date(2026, 3, 9))
    create_task("Sooner", due_date=dt.date(2026, 3, 2))
    create_task("Also undated")

    first_page = member_client.get("/tasks", params={"limit": 3}).json()

    assert [task["title"] for task in first_page["items"]] == ["Sooner", "Later", "Undated"]
    assert list_titles(member_client, cursor=first_page["nextCursor"]) == ["Also undated"]


def test_filters_by_assignee(member_client, create_task):
    create_task("Mine", assignee=member_client.user)
    create_task("Unassigned")

    assert list_titles(member_client, assigneeId=str(member_client.user.id)) == ["Mine"]


def test_filters_by_open_status(member_client, create_task):
    create_task("Open", status="In progress")
    create_task("Finished", status="Done")

    assert list_titles(member_client, closed=False) == ["Open"]


def test_search_ignores_case(member_client, create_task):
    create_task("Lighting plan")
    create_task("Cable routing")

    assert list_titles(member_client, search="LIGHT") == ["Lighting plan"]


def test_filters_by_attribute(member_client, save, organization, create_task):
    attribute = save(
        CustomAttribute(
            organization_id=organization.id,
            entity=AttributeEntity.TASK,
            name="Room",
            name_key="room",
            type=AttributeType.TEXT,
        )
    )
    create_task("Lobby lights", attributes={str(attribute.id): "Lobby"})
    create_task("Other")

    assert list_titles(member_client, attribute=f"{attribute.id}:lobby") == ["Lobby lights"]


def test_other_branch_is_not_listed(member_client, create_task, create_project, create_branch):
    create_task(project=create_project(branch=create_branch()))

    assert list_titles(member_client) == []


def test_archived_project_is_listed_only_by_id(member_client, create_task, create_project):
    project = create_project(status="archived")
    create_task("Old", project=project)

    assert list_titles(member_client) == []
    assert list_titles(member_client, projectId=str(project.id)) == ["Old"]


def test_options_list_own_open_tasks_first(member_client, create_task):
    create_task("Mine", assignee=member_client.user)
    create_task("Unassigned")
    create_task("Finished", status="Done")

    assert list_titles(member_client, "/tasks/options") == ["Mine", "Unassigned"]


def test_logged_minutes_leave_out_personal_time_and_drafts_of_others(
    manager_client, create_user, create_task, create_time_entry, create_timesheet
):
    task, colleague = create_task(), create_user()
    create_time_entry(manager_client.user, task=task, minutes=10)
    create_timesheet(colleague, task=task, minutes=20)
    create_time_entry(colleague, task=task, minutes=100)
    create_time_entry(manager_client.user, task=task, minutes=200, kind=TimeKind.PERSONAL)

    assert manager_client.get(f"/tasks/{task.id}").json()["loggedMinutes"] == 30


def test_list_runs_four_queries_for_many_tasks(
    member_client, create_task, create_user, record_queries
):
    for _ in range(5):
        create_task(assignee=create_user())

    with record_queries() as statements:
        member_client.get("/tasks")

    assert len(statements) == 4
