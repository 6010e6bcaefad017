from uuid import uuid4

import pytest

from hourlay.custom_attributes.models import CustomAttribute


def list_notes(client, **query):
    return [item["note"] for item in client.get("/expenses", params=query).json()["items"]]


def test_member_sees_only_own_expenses(member_client, create_user, create_expense):
    create_expense(note="own")
    create_expense(note="colleague", user=create_user(), state="approved")

    assert list_notes(member_client) == ["own"]


@pytest.mark.parametrize("role", ["administrator", "manager", "viewer"])
def test_team_list_omits_drafts_of_others(create_client, create_expense, role):
    create_expense(note="draft")
    create_expense(note="submitted", state="submitted")

    assert list_notes(create_client(role)) == ["submitted"]


def test_draft_of_another_user_is_not_found(admin_client, create_expense):
    assert admin_client.get(f"/expenses/{create_expense().id}").status_code == 404


def test_only_administrator_sees_drafts_of_deactivated_user(
    admin_client, manager_client, create_user, create_expense
):
    create_expense(note="left behind", user=create_user(active=False))

    assert (list_notes(admin_client), list_notes(manager_client)) == (["left behind"], [])


def test_other_branch_is_not_listed(create_client, create_branch, create_expense):
    create_expense(state="approved")

    assert list_notes(create_client("manager", branches=[create_branch()])) == []


def test_list_requires_permission(create_client):
    assert create_client(grants={"time": ["view"]}).get("/expenses").status_code == 403


def test_pages_run_from_newest_to_oldest(member_client, create_expense):
    create_expense(note="second", date="2026-03-10")
    create_expense(note="first", date="2026-03-10")
    create_expense(note="third", date="2026-03-01")

    first_page = member_client.get("/expenses", params={"limit": 1}).json()

    assert first_page["items"][0]["note"] == "first"
    assert list_notes(member_client, cursor=first_page["nextCursor"]) == ["second", "third"]


def test_search_matches_merchant_or_note(member_client, post_expense):
    post_expense(note="by merchant", merchantName="City Rail")
    post_expense(note="Handrail")
    post_expense(note="Lunch")

    assert list_notes(member_client, search="RAIL") == ["Handrail", "by merchant"]


def test_search_treats_wildcard_as_text(member_client, create_expense):
    create_expense(note="10% tip")
    create_expense(note="10 tips")

    assert list_notes(member_client, search="0%") == ["10% tip"]


def test_filters_by_several_states(member_client, create_expense):
    for state in ("draft", "submitted", "denied"):
        create_expense(note=state, state=state)

    assert list_notes(member_client, state=["draft", "denied"]) == ["denied", "draft"]


def test_date_range_includes_both_ends(member_client, create_expense):
    for day in ("01", "02", "03", "04"):
        create_expense(note=day, date=f"2026-03-{day}")

    assert list_notes(member_client, startDate="2026-03-02", endDate="2026-03-03") == ["03", "02"]


@pytest.mark.parametrize(
    "parameter", ["userId", "projectId", "branchId", "typeId", "reimbursementId", "billable"]
)
def test_filter_selects_matching_expense(
    admin_client, create_user, create_project, create_branch, create_expense, get_lookup, parameter
):
    create_expense(note="other", state="approved")
    expense = create_expense(
        note="match",
        state="approved",
        user=create_user(),
        project=create_project(name="Other", branch=create_branch()),
        type_id=get_lookup("expenseType", "Travel").id,
        reimbursement_id=uuid4(),
        billable=True,
    )
    value = admin_client.get(f"/expenses/{expense.id}").json()[parameter]

    assert list_notes(admin_client, **{parameter: value}) == ["match"]


def test_owed_filter_selects_unpaid_mileage_and_personal_payments(
    member_client, create_expense, get_lookup
):
    cash_id = get_lookup("paymentType", "Cash").id
    company_card_id = get_lookup("paymentType", "Company card").id
    create_expense(note="cash", state="approved", payment_type_id=cash_id)
    create_expense(note="trip", state="approved", is_mileage=True)
    create_expense(note="company", state="approved", payment_type_id=company_card_id)
    create_expense(note="undecided", state="submitted", payment_type_id=cash_id)
    create_expense(note="imported", state="approved", payment_type_id=cash_id, imported=True)
    create_expense(note="paid", state="approved", is_mileage=True, reimbursement_id=uuid4())

    assert list_notes(member_client, owed=True) == ["trip", "cash"]


def test_filters_by_attribute(member_client, save, organization, post_expense):
    room = save(
        CustomAttribute(
            organization_id=organization.id,
            entity="expense",
            name="Room",
            name_key="room",
            type="text",
        )
    )
    post_expense(note="lobby", attributes={str(room.id): "Lobby"})
    post_expense(note="kitchen", attributes={str(room.id): "Kitchen"})

    assert list_notes(member_client, attribute=f"{room.id}:Lobby") == ["lobby"]


def test_query_count_does_not_grow_with_page_length(member_client, post_expense, record_queries):
    for index in range(12):
        post_expense(merchantName=f"Merchant {index}")

    with record_queries() as short_page_statements:
        member_client.get("/expenses", params={"limit": 1})
    with record_queries() as long_page_statements:
        member_client.get("/expenses", params={"limit": 12})

    assert len(long_page_statements) == len(short_page_statements)


def test_usage_counts_choices_with_latest_first(member_client, create_expense, create_user):
    create_expense(currency="USD")
    create_expense(currency="USD")
    create_expense(currency="EUR")
    create_expense(currency="GBP", user=create_user())

    items = member_client.get("/expenses/usage").json()["items"]

    assert [(item["currency"], item["useCount"]) for item in items] == [("EUR", 1), ("USD", 2)]
