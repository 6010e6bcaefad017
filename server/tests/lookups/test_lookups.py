from hourlay.lookups.models import LookupKind
from hourlay.lookups.references import get_or_create_lookup


def list_names(client, kind):
    page = client.get("/lookups", params={"kind": kind, "limit": 200}).json()
    return [lookup["name"] for lookup in page["items"]]


def test_new_organization_has_circulating_currencies(member_client):
    names = list_names(member_client, "currency")

    assert {"EUR", "JPY", "KES", "USD"} <= set(names)
    assert "DEM" not in names


def test_pages_cover_every_lookup_once(member_client):
    names, cursor = [], None
    for _ in range(3):
        params = {"kind": "expenseType", "limit": 3} | ({"cursor": cursor} if cursor else {})
        page = member_client.get("/lookups", params=params).json()
        names += [lookup["name"] for lookup in page["items"]]
        cursor = page["nextCursor"]

    assert names == ["Lodging", "Meals", "Mileage", "Other", "Software", "Supplies", "Travel"]
    assert cursor is None


def test_malformed_cursor_is_a_field_error(member_client):
    response = member_client.get("/lookups", params={"cursor": "not a cursor"})

    assert response.json()["fields"][0]["field"] == "cursor"


def test_create_matches_name_regardless_of_case_spacing_and_unicode_form(manager_client):
    for name in ["Café Müller", "  CAFE\u0301   mu\u0308ller "]:
        manager_client.post("/lookups", json={"kind": "merchant", "name": name})

    assert list_names(manager_client, "merchant") == ["Café Müller"]


def test_concurrent_creates_of_one_name_end_with_one_lookup(app, organization, run_concurrently):
    def create_merchant():
        with app.state.session_factory.begin() as session:
            return get_or_create_lookup(session, organization.id, LookupKind.MERCHANT, "Kiosk")

    lookup_ids = run_concurrently(*[create_merchant] * 5)

    assert len(set(lookup_ids)) == 1


def test_currency_must_be_an_iso_code(manager_client):
    response = manager_client.post("/lookups", json={"kind": "currency", "name": "EURO"})

    assert response.json()["code"] == "unknown_currency"


def test_rename_to_an_existing_name_is_refused(manager_client, get_lookup):
    meals = get_lookup("expenseType", "Meals")

    response = manager_client.put(f"/lookups/{meals.id}", json={"name": "travel"})

    assert response.json()["code"] == "name_taken"


def test_unused_lookup_is_deleted(manager_client, get_lookup):
    manager_client.delete(f"/lookups/{get_lookup('paymentType', 'Cash').id}")

    assert list_names(manager_client, "paymentType") == ["Company card", "Personal card"]


def test_base_currency_cannot_be_removed(manager_client, get_lookup):
    response = manager_client.delete(f"/lookups/{get_lookup('currency', 'USD').id}")

    assert response.json()["code"] == "base_currency_required"


def test_lone_surrogate_is_a_field_error(manager_client):
    response = manager_client.post(
        "/lookups",
        content=rb'{"kind": "merchant", "name": "\ud800"}',
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["fields"][0]["field"] == "name"


def test_lookup_in_use_is_deactivated(manager_client, create_expense):
    type_id = str(create_expense().type_id)

    manager_client.delete(f"/lookups/{type_id}")

    lookups = manager_client.get("/lookups", params={"kind": "expenseType"}).json()["items"]
    assert [lookup["id"] for lookup in lookups if not lookup["active"]] == [type_id]
