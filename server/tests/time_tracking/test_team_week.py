from hourlay.workflow.models import ApprovalState
from tests.factories.time_tracking import MONDAY


def find_member(client, user):
    members = client.get(f"/team-weeks/{MONDAY}").json()["members"]
    return next((member for member in members if member["userId"] == str(user.id)), None)


def post_reminder(client, *users):
    user_ids = [str(user.id) for user in users]
    return client.post(f"/team-weeks/{MONDAY}/remind", json={"userIds": user_ids})


def test_person_without_time_is_listed_as_empty(manager_client, create_user):
    assert find_member(manager_client, create_user())["status"] == "empty"


def test_late_draft_marks_approved_week_unsubmitted(
    manager_client, create_user, create_timesheet, create_time_entry
):
    user = create_user()
    create_timesheet(user, state="approved", minutes=480)
    create_time_entry(user, minutes=30)

    member = find_member(manager_client, user)

    assert (member["status"], member["totalMinutes"], member["unsubmittedMinutes"]) == (
        "unsubmitted",
        510,
        30,
    )


def test_imported_history_counts_as_approved(manager_client, create_user, create_time_entry):
    user = create_user()
    create_time_entry(user, state=ApprovalState.APPROVED, imported=True)

    assert find_member(manager_client, user)["status"] == "approved"


def test_person_of_another_branch_is_not_listed(manager_client, create_user, create_branch):
    assert find_member(manager_client, create_user(branches=[create_branch()])) is None


def test_time_of_another_branch_is_not_counted(
    manager_client, create_user, create_time_entry, create_project, create_branch
):
    user = create_user()
    create_time_entry(user, project=create_project(branch=create_branch()))

    assert find_member(manager_client, user)["totalMinutes"] == 0


def test_viewer_is_not_expected_to_submit(manager_client, create_user):
    assert find_member(manager_client, create_user("viewer")) is None


def test_member_cannot_see_team_week(member_client):
    assert member_client.get(f"/team-weeks/{MONDAY}").status_code == 403


def test_reminder_goes_only_to_people_who_have_not_submitted(
    manager_client, create_user, create_timesheet, read_outbox
):
    late_user, punctual_user = create_user(), create_user()
    create_timesheet(punctual_user)

    post_reminder(manager_client, late_user, punctual_user)

    assert [email.recipient for email in read_outbox()] == [late_user.email]


def test_repeated_reminder_sends_nothing(manager_client, create_user):
    user = create_user()

    assert [post_reminder(manager_client, user).json()["sentCount"] for _ in range(2)] == [1, 0]


def test_locked_week_sends_no_reminder(manager_client, create_user, lock_through):
    lock_through("2026-03-08")

    assert post_reminder(manager_client, create_user()).json()["sentCount"] == 0


def test_future_week_sends_no_reminder(manager_client, create_user):
    body = {"userIds": [str(create_user().id)]}

    assert manager_client.post("/team-weeks/2099-01-05/remind", json=body).json()["sentCount"] == 0


def test_viewer_cannot_remind(viewer_client, create_user):
    assert post_reminder(viewer_client, create_user()).status_code == 403


def test_query_count_does_not_grow_with_team(
    manager_client, create_user, create_timesheet, record_queries
):
    for _ in range(5):
        create_timesheet(create_user())

    with record_queries() as statements:
        manager_client.get(f"/team-weeks/{MONDAY}")

    assert len(statements) == 6
