from functools import partial
from uuid import uuid4

import pytest

from hourlay.custom_attributes.models import AttributeEntity, AttributeType, CustomAttribute


@pytest.fixture
def task_body(project):
    return {"projectId": str(project.id), "title": "Lighting plan"}


def test_new_task_starts_in_first_open_status(manager_client, task_body):
    response = manager_client.post("/tasks", json=task_body)

    assert (response.status_code, response.json()["statusName"]) == (201, "To do")


def test_repeated_create_changes_nothing(manager_client, task_body):
    body = task_body | {"id": str(uuid4())}
    manager_client.post("/tasks", json=body)

    response = manager_client.post("/tasks", json=body | {"title": "Changed"})

    assert response.json()["title"] == "Lighting plan"


def test_concurrent_repeats_of_one_create_all_succeed(manager_client, task_body, run_concurrently):
    post_task = partial(manager_client.post, "/tasks", json=task_body | {"id": str(uuid4())})

    responses = run_concurrently(*[post_task] * 5)

    assert {response.status_code for response in responses} == {201}


def test_member_cannot_create_task(member_client, task_body):
    assert member_client.post("/tasks", json=task_body).status_code == 403


def test_archived_project_takes_no_task(manager_client, create_project, task_body):
    body = task_body | {"projectId": str(create_project(status="archived").id)}

    assert manager_client.post("/tasks", json=body).json()["code"] == "project_archived"


def test_assignee_must_be_in_project_branch(manager_client, create_user, create_branch, task_body):
    outsider = create_user(branches=[create_branch()])

    response = manager_client.post("/tasks", json=task_body | {"assigneeId": str(outsider.id)})

    assert response.json()["code"] == "assignee_outside_branch"


def test_deactivated_person_cannot_be_assigned(manager_client, create_user, task_body):
    body = task_body | {"assigneeId": str(create_user(active=False).id)}

    assert manager_client.post("/tasks", json=body).json()["fields"][0]["field"] == "assigneeId"


def test_edit_keeps_deactivated_assignee(manager_client, create_user, create_task, task_body):
    assignee = create_user(active=False)
    task = create_task(assignee=assignee)

    body = task_body | {"assigneeId": str(assignee.id)}

    assert manager_client.put(f"/tasks/{task.id}", json=body).status_code == 200


def test_status_of_another_organization_is_refused(
    manager_client, create_organization, get_task_status, task_body
):
    status = get_task_status("Done", create_organization())

    response = manager_client.post("/tasks", json=task_body | {"statusId": str(status.id)})

    assert response.json()["fields"][0]["field"] == "statusId"


def test_attribute_value_is_validated(manager_client, save, organization, task_body):
    attribute = save(
        CustomAttribute(
            organization_id=organization.id,
            entity=AttributeEntity.TASK,
            name="Points",
            name_key="points",
            type=AttributeType.NUMBER,
        )
    )

    body = task_body | {"attributes": {str(attribute.id): "many"}}

    assert manager_client.post("/tasks", json=body).json()["code"] == "invalid_number"


def test_assignment_emails_the_assignee(manager_client, create_user, read_outbox, task_body):
    assignee = create_user()

    manager_client.post("/tasks", json=task_body | {"assigneeId": str(assignee.id)})

    assert [(email.recipient, email.subject) for email in read_outbox()] == [
        (assignee.email, "New task: Lighting plan")
    ]


def test_self_assignment_sends_no_email(manager_client, read_outbox, task_body):
    manager_client.post("/tasks", json=task_body | {"assigneeId": str(manager_client.user.id)})

    assert read_outbox() == []


def test_reassignment_emails_the_new_assignee(
    manager_client, create_user, create_task, read_outbox, task_body
):
    task, assignee = create_task(assignee=create_user()), create_user()

    manager_client.put(f"/tasks/{task.id}", json=task_body | {"assigneeId": str(assignee.id)})

    assert [email.recipient for email in read_outbox()] == [assignee.email]


def test_edit_with_same_assignee_sends_no_email(
    manager_client, create_user, create_task, read_outbox, task_body
):
    assignee = create_user()
    task = create_task(assignee=assignee)

    manager_client.put(f"/tasks/{task.id}", json=task_body | {"assigneeId": str(assignee.id)})

    assert read_outbox() == []


def test_assignee_changes_status(member_client, create_task, get_task_status):
    task = create_task(assignee=member_client.user)

    body = {"statusId": str(get_task_status("Done").id)}

    assert member_client.put(f"/tasks/{task.id}/status", json=body).json()["closed"] is True


def test_closing_selects_first_closed_status(manager_client, create_task):
    response = manager_client.put(f"/tasks/{create_task().id}/status", json={"closed": True})

    assert response.json()["statusName"] == "Done"


def test_other_member_cannot_change_status(member_client, create_task, get_task_status):
    body = {"statusId": str(get_task_status("Done").id)}

    assert member_client.put(f"/tasks/{create_task().id}/status", json=body).status_code == 403


def test_task_with_entries_cannot_be_deleted(manager_client, create_task, create_time_entry):
    task = create_task()
    create_time_entry(manager_client.user, task=task)

    response = manager_client.delete(f"/tasks/{task.id}")

    assert (response.status_code, response.json()["code"]) == (409, "task_has_entries")


def test_task_with_entries_cannot_move_to_another_project(
    manager_client, create_task, create_project, create_time_entry, task_body
):
    task = create_task()
    create_time_entry(manager_client.user, task=task)

    body = task_body | {"projectId": str(create_project("Alder").id)}

    assert manager_client.put(f"/tasks/{task.id}", json=body).json()["code"] == "task_not_movable"


def test_repeated_delete_succeeds(manager_client, create_task):
    url = f"/tasks/{create_task().id}"

    assert [manager_client.delete(url).status_code for _ in range(2)] == [204, 204]
