def update_organization(admin_client, **changes):
    organization = admin_client.get("/me").json()["organization"]
    return admin_client.put("/organization", json=organization | changes)


def test_update_reaches_every_member(admin_client, member_client):
    update_organization(admin_client, themeColor="#0F766E")

    assert member_client.get("/me").json()["organization"]["themeColor"] == "#0F766E"


def test_base_currency_changes_while_there_is_no_expense(admin_client):
    assert update_organization(admin_client, baseCurrency="EUR").json()["baseCurrency"] == "EUR"


def test_base_currency_is_fixed_once_an_expense_exists(admin_client, create_expense):
    create_expense()

    assert (
        update_organization(admin_client, baseCurrency="EUR").json()["code"]
        == "base_currency_fixed"
    )


def test_logo_is_visible_to_members(admin_client, member_client, upload_file):
    logo_key = str(upload_file(admin_client))

    update_organization(admin_client, logoKey=logo_key)

    assert member_client.get(f"/receipts/{logo_key}").status_code == 200


def test_time_zones_leave_out_legacy_names(admin_client):
    names = admin_client.get("/time-zones").json()["items"]

    assert {"UTC", "Europe/Berlin"} <= set(names)
    assert "US/Eastern" not in names
