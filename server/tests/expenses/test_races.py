"""Each race runs several times, so that both orders are likely to occur."""

from uuid import uuid4

import pytest

pytestmark = pytest.mark.parametrize("repetition", range(5))


def test_one_of_two_approvers_decides(
    manager_client, admin_client, create_expense, run_concurrently, repetition
):
    url = f"/expenses/{create_expense(state='submitted').id}"

    responses = run_concurrently(
        lambda: manager_client.post(f"{url}/approve", json={"version": 1}),
        lambda: admin_client.post(f"{url}/deny", json={"version": 1, "reason": "No receipt"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(admin_client.get(url).json()["history"]) == 1


def test_edit_during_submit_is_either_submitted_or_refused(
    member_client, create_expense, build_expense_body, run_concurrently, repetition
):
    url = f"/expenses/{create_expense(amount='50.00').id}"
    body = build_expense_body(amount="80.00")

    submission, edit = run_concurrently(
        lambda: member_client.post(f"{url}/submit"), lambda: member_client.put(url, json=body)
    )

    stored_amount = member_client.get(url).json()["baseAmount"]
    assert (edit.status_code, stored_amount) in [(200, "80.00"), (403, "50.00")]
    assert submission.json()["baseAmount"] == stored_amount


def test_either_withdrawal_or_approval_succeeds(
    member_client, manager_client, create_expense, run_concurrently, repetition
):
    url = f"/expenses/{create_expense(state='submitted').id}"

    withdrawal, approval = run_concurrently(
        lambda: member_client.post(f"{url}/withdraw"),
        lambda: manager_client.post(f"{url}/approve", json={"version": 1}),
    )

    outcome = (withdrawal.status_code, approval.status_code, member_client.get(url).json()["state"])
    assert outcome in [(200, 409, "draft"), (403, 200, "approved")]


def test_concurrent_repeats_of_create_store_one_expense(
    member_client, build_expense_body, run_concurrently, repetition
):
    body = build_expense_body(id=str(uuid4()))

    responses = run_concurrently(*[lambda: member_client.post("/expenses", json=body)] * 2)

    assert [response.status_code for response in responses] == [201, 201]
    assert len(member_client.get("/expenses").json()["items"]) == 1


def test_two_people_adding_one_merchant_share_it(
    member_client, manager_client, build_expense_body, run_concurrently, repetition
):
    body = build_expense_body(merchantName="City Rail")

    first, second = run_concurrently(
        lambda: member_client.post("/expenses", json=body),
        lambda: manager_client.post("/expenses", json=body),
    )

    assert first.json()["merchantId"] == second.json()["merchantId"]
