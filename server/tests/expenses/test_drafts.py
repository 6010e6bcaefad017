from uuid import uuid4

import pytest

from hourlay.custom_attributes.models import CustomAttribute
from hourlay.media.models import StoredFile


@pytest.fixture
def put_expense(member_client, build_expense_body):
    def _put_expense(expense, client=member_client, **overrides):
        return client.put(f"/expenses/{expense.id}", json=build_expense_body(**overrides))

    return _put_expense


@pytest.fixture
def create_receipt_key(save, organization, member_client):
    def _create_receipt_key():
        upload = StoredFile(
            organization_id=organization.id,
            uploader_id=member_client.user.id,
            content_type="image/jpeg",
            byte_count=1,
        )
        return str(save(upload).key)

    return _create_receipt_key


@pytest.fixture
def deactivate_lookup(save, get_lookup):
    def _deactivate_lookup(kind, name):
        lookup = get_lookup(kind, name)
        lookup.active = False
        return save(lookup)

    return _deactivate_lookup


def test_created_expense_is_draft(post_expense):
    response = post_expense()

    assert (response.status_code, response.json()["state"]) == (201, "draft")


def test_role_that_only_views_cannot_create(create_client, build_expense_body):
    client = create_client(grants={"expense": ["view"]})

    assert client.post("/expenses", json=build_expense_body()).status_code == 403


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"amount": "0"}, "amount"),
        ({"amount": "-1"}, "amount"),
        ({"amount": "1.001"}, "amount"),
        ({"amount": "1000000000000.00"}, "amount"),
        ({"amount": "NaN"}, "amount"),
        ({"amount": None}, "amount"),
        ({"currency": None}, "currency"),
        ({"currency": "XXQ"}, "currency"),
        ({"taxAmount": "50.01"}, "taxAmount"),
        ({"isMileage": True}, "distance"),
        ({"isMileage": True, "distance": "1", "rate": "0.00001"}, "rate"),
        ({"date": "0001-01-01"}, "date"),
        ({"note": "x" * 2001}, "note"),
        ({"typeId": "00000000-0000-7000-8000-000000000000"}, "typeId"),
        ({"receiptKeys": ["00000000-0000-7000-8000-000000000000"] * 11}, "receiptKeys"),
    ],
)
def test_invalid_value_names_its_field(post_expense, overrides, expected_field):
    response = post_expense(**overrides)

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [expected_field]


def test_tax_amount_and_billable_flag_are_stored(post_expense):
    expense = post_expense(taxAmount="8.33", billable=True).json()

    assert (expense["taxAmount"], expense["billable"]) == ("8.33", True)


def test_repeated_create_returns_first_expense_unchanged(post_expense):
    expense_id = str(uuid4())
    post_expense(id=expense_id, amount="50.00")

    assert post_expense(id=expense_id, amount="99.00").json()["amount"] == "50.00"


def test_id_of_another_user_conflicts(post_expense, create_expense, create_user):
    expense = create_expense(user=create_user())

    assert post_expense(id=str(expense.id)).status_code == 409


def test_archived_project_takes_no_new_expense(post_expense, create_project):
    project = create_project(name="Finished", status="archived")

    assert post_expense(projectId=str(project.id)).json()["code"] == "project_archived"


def test_project_of_another_branch_is_forbidden(post_expense, create_project, create_branch):
    project = create_project(name="Elsewhere", branch=create_branch())

    assert post_expense(projectId=str(project.id)).status_code == 403


def test_lookup_of_wrong_kind_is_invalid(post_expense, get_lookup):
    cash = get_lookup("paymentType", "Cash")

    assert post_expense(typeId=str(cash.id)).status_code == 422


def test_inactive_currency_is_invalid(post_expense, deactivate_lookup):
    deactivate_lookup("currency", "EUR")

    assert post_expense(currency="EUR").json()["code"] == "unknown_currency"


def test_inactive_type_is_invalid_on_new_expense(post_expense, deactivate_lookup):
    deactivate_lookup("expenseType", "Meals")

    assert post_expense().json()["code"] == "lookup_inactive"


def test_edit_keeps_inactive_type_and_currency(create_expense, put_expense, deactivate_lookup):
    expense = create_expense(currency="EUR")
    deactivate_lookup("expenseType", "Meals")
    deactivate_lookup("currency", "EUR")

    edited = put_expense(expense, currency="EUR").json()

    assert (edited["typeName"], edited["currency"]) == ("Meals", "EUR")


def test_new_merchant_and_location_names_become_lookups(post_expense):
    expense = post_expense(merchantName="Café Müller", locationName="Lyon").json()

    assert (expense["merchantName"], expense["locationName"]) == ("Café Müller", "Lyon")


def test_merchant_name_matches_existing_merchant(post_expense):
    post_expense(merchantName="City Rail")

    assert post_expense(merchantName="city  RAIL").json()["merchantName"] == "City Rail"


def test_attribute_value_is_validated(post_expense, save, organization):
    guest_count = save(
        CustomAttribute(
            organization_id=organization.id,
            entity="expense",
            name="Guests",
            name_key="guests",
            type="number",
        )
    )

    assert post_expense(attributes={str(guest_count.id): "two"}).json()["code"] == "invalid_number"


def test_receipts_keep_their_order(post_expense, create_receipt_key):
    first_key, second_key = create_receipt_key(), create_receipt_key()

    expense = post_expense(receiptKeys=[second_key, first_key]).json()

    assert expense["receiptKeys"] == [second_key, first_key]


def test_edit_replaces_receipts(create_expense, put_expense, create_receipt_key):
    expense = create_expense()
    removed_key, kept_key, added_key = (create_receipt_key() for _ in range(3))
    put_expense(expense, receiptKeys=[removed_key, kept_key])

    edited = put_expense(expense, receiptKeys=[kept_key, added_key]).json()

    assert edited["receiptKeys"] == [kept_key, added_key]


def test_deleting_expense_releases_its_receipts(member_client, post_expense, create_receipt_key):
    key = create_receipt_key()
    member_client.delete(f"/expenses/{post_expense(receiptKeys=[key]).json()['id']}")

    assert post_expense(receiptKeys=[key]).status_code == 201


def test_editing_merchant_keeps_date(save, organization, create_expense, put_expense):
    organization.time_zone = "America/Los_Angeles"
    save(organization)
    expense = create_expense(date="2023-10-23")

    edited = put_expense(expense, date="2023-10-23", merchantName="Deli").json()

    assert edited["date"] == "2023-10-23"


def test_edit_increases_version(create_expense, put_expense):
    assert put_expense(create_expense(), amount="60").json()["version"] == 2


def test_edit_turns_trip_into_purchase(member_client, post_expense, build_expense_body):
    trip_id = post_expense(isMileage=True, distance="120").json()["id"]

    edited = member_client.put(f"/expenses/{trip_id}", json=build_expense_body()).json()

    assert (edited["amount"], edited["distance"], edited["rate"]) == ("50.00", None, None)


def test_owner_edits_denied_expense(create_expense, put_expense):
    assert put_expense(create_expense(state="denied"), amount="45").json()["amount"] == "45.00"


@pytest.mark.parametrize("state", ["submitted", "approved"])
def test_submitted_or_approved_expense_cannot_be_edited(create_expense, put_expense, state):
    assert put_expense(create_expense(state=state)).json()["code"] == "read_only"


@pytest.mark.parametrize("state", ["submitted", "approved"])
def test_submitted_or_approved_expense_cannot_be_deleted(member_client, create_expense, state):
    response = member_client.delete(f"/expenses/{create_expense(state=state).id}")

    assert response.json()["code"] == "read_only"


def test_administrator_cannot_edit_expense_of_another_user(
    admin_client, create_expense, put_expense
):
    assert put_expense(create_expense(), client=admin_client).json()["code"] == "not_owner"


def test_repeated_delete_succeeds(member_client, create_expense):
    url = f"/expenses/{create_expense().id}"

    assert [member_client.delete(url).status_code for _ in range(2)] == [204, 204]
    assert member_client.get(url).status_code == 404


@pytest.mark.parametrize(("active", "expected_status"), [(False, 204), (True, 403)])
def test_administrator_discards_draft_only_of_deactivated_user(
    admin_client, create_user, create_expense, active, expected_status
):
    draft = create_expense(user=create_user(active=active))

    assert admin_client.delete(f"/expenses/{draft.id}").status_code == expected_status
