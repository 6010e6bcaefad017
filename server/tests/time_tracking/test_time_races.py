import time
from collections import Counter
from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import update

from hourlay.clock import get_current_instant
from hourlay.time_tracking.models import TimeEntry
from tests.factories.time_tracking import MONDAY

# Each race runs several times, because one run may not interleave.
repeat_race = pytest.mark.parametrize("attempt", range(5))


def test_20_concurrent_entries_stay_within_daily_limit(member_client, entry_body, run_concurrently):
    create = partial(member_client.post, "/time-entries", json=entry_body | {"minutes": 100})

    responses = run_concurrently(*[create] * 20)

    assert Counter(response.status_code for response in responses) == {201: 14, 422: 6}


def test_concurrent_repeats_of_one_create_store_one_entry(
    member_client, entry_body, run_concurrently, list_week_states
):
    create = partial(member_client.post, "/time-entries", json=entry_body | {"id": str(uuid4())})

    responses = run_concurrently(*[create] * 5)

    assert {response.status_code for response in responses} == {201}
    assert list_week_states(member_client) == ["draft"]


@repeat_race
def test_submit_against_edit_bills_the_stored_minutes(
    create_client, create_time_entry, entry_body, submit_week, run_concurrently, attempt
):
    client = create_client("manager", hourly_rate=Decimal(60))
    url = f"/time-entries/{create_time_entry(client.user, billable=True).id}"
    edit = partial(client.put, url, json=entry_body | {"minutes": 90, "billable": True})

    edit_response, _ = run_concurrently(edit, partial(submit_week, client))

    entry = client.get(url).json()
    outcome = (edit_response.status_code, entry["state"], entry["minutes"], entry["billableAmount"])
    assert outcome in {(200, "submitted", 90, "90.00"), (403, "submitted", 60, "60.00")}


@repeat_race
def test_concurrent_submits_make_one_timesheet(
    member_client, create_time_entry, submit_week, run_concurrently, attempt
):
    create_time_entry(member_client.user)

    run_concurrently(*[partial(submit_week, member_client)] * 3)

    assert len(member_client.get(f"/weeks/{MONDAY}").json()["timesheets"]) == 1


@repeat_race
def test_one_of_two_approvers_decides(
    manager_client,
    admin_client,
    member_client,
    create_timesheet,
    list_week_states,
    run_concurrently,
    attempt,
):
    url = f"/timesheets/{create_timesheet(member_client.user).id}"

    approval, denial = run_concurrently(
        partial(manager_client.post, f"{url}/approve", json={"version": 1}),
        partial(admin_client.post, f"{url}/deny", json={"version": 1, "reason": "Too long"}),
    )

    outcome = (approval.status_code, denial.status_code, *list_week_states(member_client))
    assert outcome in {(200, 409, "approved"), (409, 200, "denied")}


@repeat_race
def test_withdraw_against_approve_has_one_winner(
    manager_client, member_client, create_timesheet, list_week_states, run_concurrently, attempt
):
    url = f"/timesheets/{create_timesheet(member_client.user).id}"

    approval, withdrawal = run_concurrently(
        partial(manager_client.post, f"{url}/approve", json={"version": 1}),
        partial(member_client.post, f"{url}/withdraw"),
    )

    outcome = (approval.status_code, withdrawal.status_code, *list_week_states(member_client))
    assert outcome in {(200, 403, "approved"), (409, 200, "draft")}


def test_reopen_waits_for_invoicing_in_progress(
    session, admin_client, create_user, create_timesheet, run_concurrently
):
    timesheet = create_timesheet(create_user(), state="approved", billable=True)
    session.execute(
        update(TimeEntry)
        .where(TimeEntry.timesheet_id == timesheet.id)
        .values(invoiced_at=get_current_instant())
    )

    def commit_invoicing():
        time.sleep(0.5)
        session.commit()

    response, _ = run_concurrently(
        partial(admin_client.post, f"/timesheets/{timesheet.id}/reopen", json={"reason": "Wrong"}),
        commit_invoicing,
    )

    assert response.json().get("code") == "already_invoiced"
