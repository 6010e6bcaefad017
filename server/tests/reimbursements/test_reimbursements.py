from uuid import uuid4

import pytest


@pytest.fixture
def create_owed_expense(create_expense, get_lookup):
    cash_id = get_lookup("paymentType", "Cash").id
    return lambda **overrides: create_expense(
        **{"state": "approved", "payment_type_id": cash_id} | overrides
    )


@pytest.fixture
def post_payment(manager_client, member_client):
    def _post_payment(client=manager_client, **overrides):
        body = {
            "userIds": [str(member_client.user.id)],
            "expectedAmount": "50.00",
            "paidOn": "2026-04-05",
            "reference": "March payroll",
        }
        return client.post("/reimbursements", json=body | overrides)

    return _post_payment


def list_owed(client):
    people = client.get("/reimbursements/owed").json()["people"]
    return [(person["userName"], person["amount"]) for person in people]


def test_owed_amount_is_summed_per_person_in_the_base_currency(
    manager_client, create_user, create_fx_rate, create_owed_expense
):
    create_fx_rate(rate="1.10")
    create_owed_expense(amount="50.00", currency="EUR")
    create_owed_expense(amount="10.00")
    create_owed_expense(amount="7.25", user=create_user(display_name="Ana"))

    assert list_owed(manager_client) == [("Ana", "7.25"), ("Test member", "65.00")]


def test_mileage_is_owed_without_a_payment_type(manager_client, create_owed_expense):
    create_owed_expense(payment_type_id=None, is_mileage=True)

    assert list_owed(manager_client) == [("Test member", "50.00")]


def test_company_card_expense_is_not_owed(manager_client, get_lookup, create_owed_expense):
    create_owed_expense(payment_type_id=get_lookup("paymentType", "Company card").id)

    assert list_owed(manager_client) == []


def test_submitted_expense_is_not_owed_yet(manager_client, create_owed_expense):
    create_owed_expense(state="submitted")

    assert list_owed(manager_client) == []


def test_member_sees_only_what_they_are_owed(member_client, create_user, create_owed_expense):
    create_owed_expense()
    create_owed_expense(user=create_user(display_name="Ana"))

    assert list_owed(member_client) == [("Test member", "50.00")]


def test_payment_clears_only_the_chosen_people(
    manager_client, create_user, create_owed_expense, post_payment
):
    create_owed_expense()
    create_owed_expense(user=create_user(display_name="Ana"))

    post_payment()

    assert list_owed(manager_client) == [("Ana", "50.00")]


def test_payment_leaves_other_branches_owed(
    admin_client, create_branch, create_project, create_owed_expense, post_payment
):
    create_owed_expense()
    create_owed_expense(amount="9.00", project=create_project(branch=create_branch()))

    post_payment()

    assert list_owed(admin_client) == [("Test member", "9.00")]


def test_repeated_call_returns_the_same_payment(create_owed_expense, post_payment):
    create_owed_expense()
    payment_id = str(uuid4())
    first_response = post_payment(id=payment_id)

    assert post_payment(id=payment_id).json() == first_response.json()


def test_two_approvers_pay_once(
    admin_client, manager_client, create_owed_expense, post_payment, run_concurrently
):
    create_owed_expense()

    responses = run_concurrently(
        lambda: post_payment(admin_client), lambda: post_payment(manager_client)
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_payment_is_refused_when_more_became_owed(create_owed_expense, post_payment):
    create_owed_expense()
    create_owed_expense(amount="5.00")

    response = post_payment(expectedAmount="50.00")

    assert (response.status_code, response.json()["code"]) == (409, "owed_amount_changed")


def test_member_cannot_record_a_payment(member_client, create_owed_expense, post_payment):
    create_owed_expense()

    assert post_payment(member_client).status_code == 403


def test_payment_works_in_a_locked_period(lock_through, create_owed_expense, post_payment):
    create_owed_expense()
    lock_through("2026-04-30")

    assert post_payment().status_code == 201


def test_paid_expense_cannot_be_reopened(admin_client, create_owed_expense, post_payment):
    expense = create_owed_expense()
    post_payment()

    response = admin_client.post(f"/expenses/{expense.id}/reopen", json={"reason": "Wrong project"})

    assert response.json()["code"] == "already_paid"


def test_member_sees_only_their_part_of_a_payment(
    member_client, create_user, create_owed_expense, post_payment
):
    colleague = create_user()
    create_owed_expense()
    create_owed_expense(amount="20.00", user=colleague)
    post_payment(userIds=[str(member_client.user.id), str(colleague.id)], expectedAmount="70.00")

    [payment] = member_client.get("/reimbursements").json()["items"]

    assert (payment["amount"], len(payment["people"])) == ("50.00", 1)


def test_payment_to_others_is_not_found(create_client, create_owed_expense, post_payment):
    create_owed_expense()
    payment_id = post_payment().json()["id"]

    assert create_client("member").get(f"/reimbursements/{payment_id}").status_code == 404


def test_payment_is_exported_with_its_date_and_reference(
    manager_client, create_owed_expense, post_payment, export_columns
):
    create_owed_expense()
    payment_id = post_payment().json()["id"]
    create_owed_expense(amount="5.00")

    labels = ("Base amount", "Reimbursed on", "Reimbursement reference")
    assert export_columns(
        "expense", *labels, client=manager_client, reimbursementId=payment_id
    ) == [("50.00", "2026-04-05", "March payroll")]
