from tests.factories.media import PDF_CONTENT

BRANDING = {
    "font": "sourceSerif",
    "headerText": "12 Harbor Road",
    "footerText": "Thank you",
    "primaryColor": "#0F766E",
    "logoKey": None,
}


def test_default_branding_has_the_theme_color(manager_client):
    assert manager_client.get("/branding").json() == {
        "font": "inter",
        "headerText": "",
        "footerText": "",
        "primaryColor": "#2F4FD8",
        "logoKey": None,
    }


def test_saved_branding_is_read_by_others(admin_client, manager_client):
    admin_client.put("/branding", json=BRANDING)

    assert manager_client.get("/branding").json() == BRANDING


def test_only_an_administrator_saves_branding(manager_client):
    assert manager_client.put("/branding", json=BRANDING).status_code == 403


def test_color_must_be_hexadecimal(admin_client):
    response = admin_client.put("/branding", json=BRANDING | {"primaryColor": "red;}"})

    assert response.json()["fields"][0]["field"] == "primaryColor"


def test_logo_is_readable_by_others(admin_client, manager_client, upload_file):
    logo_key = upload_file(admin_client)

    admin_client.put("/branding", json=BRANDING | {"logoKey": logo_key})

    assert manager_client.get(f"/receipts/{logo_key}").status_code == 200


def test_logo_must_be_an_image(admin_client, upload_file):
    logo_key = upload_file(admin_client, PDF_CONTENT)

    response = admin_client.put("/branding", json=BRANDING | {"logoKey": logo_key})

    assert response.json()["code"] == "wrong_file_type"
