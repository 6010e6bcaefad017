from decimal import Decimal

import pytest

from hourlay.lookups.references import get_or_create_lookup


@pytest.fixture
def get_flags(member_client):
    return lambda expense: member_client.get(f"/expenses/{expense.id}").json()["flags"]


@pytest.fixture
def merchant_id(session, organization):
    return get_or_create_lookup(session, organization.id, "merchant", "Hardware Depot")


@pytest.fixture
def threshold_of_75(save, organization):
    organization.receipt_threshold = Decimal("75")
    save(organization)


def test_ordinary_expense_has_no_flags(create_expense, get_flags):
    assert get_flags(create_expense()) == []


@pytest.mark.parametrize("other_state", ["draft", "submitted", "approved"])
def test_same_amount_and_date_is_possible_duplicate(create_expense, get_flags, other_state):
    create_expense(state=other_state)

    assert get_flags(create_expense()) == ["possibleDuplicate"]


@pytest.mark.parametrize(
    "difference", [{"amount": "50.01"}, {"date": "2026-03-11"}, {"currency": "EUR"}]
)
def test_different_expense_is_no_duplicate(create_expense, get_flags, difference):
    create_expense(**difference)

    assert get_flags(create_expense()) == []


def test_bill_claimed_by_colleague_is_possible_duplicate(
    create_expense, create_user, get_flags, merchant_id
):
    create_expense(user=create_user(), merchant_id=merchant_id, state="submitted")

    assert get_flags(create_expense(merchant_id=merchant_id)) == ["possibleDuplicate"]


def test_draft_of_colleague_is_not_compared(create_expense, create_user, get_flags, merchant_id):
    create_expense(user=create_user(), merchant_id=merchant_id)

    assert get_flags(create_expense(merchant_id=merchant_id)) == []


def test_submitted_expense_is_not_compared_with_drafts(create_expense, get_flags):
    create_expense()

    assert get_flags(create_expense(state="submitted")) == []


@pytest.mark.usefixtures("threshold_of_75")
@pytest.mark.parametrize(("amount", "expected"), [("75.00", []), ("75.01", ["receiptMissing"])])
def test_receipt_is_expected_above_threshold(create_expense, get_flags, amount, expected):
    assert get_flags(create_expense(amount=amount)) == expected


@pytest.mark.usefixtures("threshold_of_75")
def test_attached_receipt_clears_flag(
    create_expense, member_client, upload_file, attach_receipts, get_flags
):
    expense = create_expense(amount="100")
    attach_receipts(expense, [upload_file(member_client)])

    assert get_flags(expense) == []


@pytest.mark.usefixtures("threshold_of_75")
def test_mileage_needs_no_receipt(post_expense):
    assert post_expense(isMileage=True, distance="400").json()["flags"] == []


@pytest.mark.parametrize(("limit", "expected"), [("55.00", []), ("54.99", ["overLimit"])])
def test_limit_of_type_applies_to_base_amount(
    save, get_lookup, create_fx_rate, create_expense, get_flags, limit, expected
):
    meals = get_lookup("expenseType", "Meals")
    meals.limit_amount = Decimal(limit)
    save(meals)
    create_fx_rate(rate="1.10")

    assert get_flags(create_expense(amount="50.00", currency="EUR")) == expected


def test_typed_rate_is_flagged(post_expense):
    assert post_expense(currency="EUR", fxRate="1.2").json()["flags"] == ["typedRate"]


@pytest.mark.parametrize(
    ("rate_date", "expected"), [("2026-02-08", []), ("2026-02-07", ["staleRate"])]
)
def test_rate_over_30_days_old_is_flagged(post_expense, create_fx_rate, rate_date, expected):
    create_fx_rate(date=rate_date)

    assert post_expense(currency="EUR", date="2026-03-10").json()["flags"] == expected


@pytest.mark.parametrize(("rate", "expected"), [("0.50", []), ("0.60", ["changedMileageRate"])])
def test_changed_mileage_rate_is_flagged(post_expense, rate, expected):
    assert post_expense(isMileage=True, distance="10", rate=rate).json()["flags"] == expected


def test_approved_expense_has_no_flags(create_expense, get_flags):
    assert get_flags(create_expense(state="approved", fx_rate_typed=True)) == []
