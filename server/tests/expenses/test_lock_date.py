import pytest

LOCK_DATE = "2026-03-10"
DAY_AFTER_LOCK = "2026-03-11"


@pytest.fixture(autouse=True)
def lock_period(lock_through):
    lock_through(LOCK_DATE)


def test_create_on_lock_date_is_refused(post_expense):
    assert post_expense(date=LOCK_DATE).json()["code"] == "period_locked"


def test_create_after_lock_date_succeeds(post_expense):
    assert post_expense(date=DAY_AFTER_LOCK).status_code == 201


@pytest.mark.parametrize(
    ("stored_date", "new_date"), [(LOCK_DATE, DAY_AFTER_LOCK), (DAY_AFTER_LOCK, LOCK_DATE)]
)
def test_edit_cannot_cross_lock_date(
    member_client, create_expense, build_expense_body, stored_date, new_date
):
    expense = create_expense(date=stored_date)

    response = member_client.put(f"/expenses/{expense.id}", json=build_expense_body(date=new_date))

    assert response.json()["code"] == "period_locked"


@pytest.mark.parametrize(
    ("state", "action"), [("draft", "submit"), ("submitted", "withdraw"), ("approved", "reopen")]
)
def test_transition_in_locked_period_is_refused(admin_client, create_expense, state, action):
    expense = create_expense(user=admin_client.user, date=LOCK_DATE, state=state)

    response = admin_client.post(f"/expenses/{expense.id}/{action}", json={"reason": "Mistake"})

    assert response.json()["code"] == "period_locked"
    assert admin_client.get(f"/expenses/{expense.id}").json()["state"] == state


def test_locked_expense_can_be_decided(manager_client, create_expense):
    expense = create_expense(date=LOCK_DATE, state="submitted")

    response = manager_client.post(f"/expenses/{expense.id}/approve", json={"version": 1})

    assert response.json()["state"] == "approved"


def test_locked_draft_can_be_deleted(member_client, create_expense):
    draft = create_expense(date=LOCK_DATE)

    assert member_client.delete(f"/expenses/{draft.id}").status_code == 204
