def change_role(admin_client, user, role):
    return admin_client.put(f"/users/{user.id}", json={"roleId": str(role.id), "branchIds": []})


def test_role_change_applies_to_the_next_request(admin_client, member_client, get_role):
    change_role(admin_client, member_client.user, get_role("administrator"))

    assert member_client.get("/users").status_code == 200


def test_update_without_hourly_rate_keeps_it(admin_client, create_user, get_role):
    response = change_role(admin_client, create_user(hourly_rate="80"), get_role("viewer"))

    assert response.json()["hourlyRate"] == "80.00"


def test_deactivation_applies_to_the_next_request(admin_client, member_client):
    admin_client.post(f"/users/{member_client.user.id}/deactivate")

    assert member_client.get("/me").status_code == 401


def test_reactivated_user_signs_in_again(admin_client, create_user, log_in):
    user = create_user(active=False)

    admin_client.post(f"/users/{user.id}/reactivate")

    assert log_in(user.email).status_code == 200


def test_last_administrator_cannot_be_demoted(admin_client, get_role):
    response = change_role(admin_client, admin_client.user, get_role("member"))

    assert response.json()["code"] == "last_administrator"


def test_last_administrator_cannot_be_deactivated(admin_client, create_user):
    create_user("administrator", active=False)

    response = admin_client.post(f"/users/{admin_client.user.id}/deactivate")

    assert response.json()["code"] == "last_administrator"


def test_two_administrators_demoting_each_other_leave_one(
    create_client, get_role, run_concurrently
):
    first, second = create_client("administrator"), create_client("administrator")
    member_role = get_role("member")

    run_concurrently(
        lambda: change_role(first, second.user, member_role),
        lambda: change_role(second, first.user, member_role),
    )

    are_administrators = [client.get("/me").json()["isAdministrator"] for client in (first, second)]
    assert sorted(are_administrators) == [False, True]


def test_directory_lists_shared_branches_and_administrators(
    create_client, create_user, create_branch
):
    other_branch = create_branch()
    create_user(display_name="Other branch", branches=[other_branch])
    create_user("administrator", display_name="Administrator", branches=[other_branch])
    create_user(display_name="Same branch")

    people = create_client(display_name="Me").get("/people").json()["items"]

    assert [person["displayName"] for person in people] == ["Administrator", "Me", "Same branch"]


def test_directory_holds_no_email(member_client):
    assert "email" not in member_client.get("/people").json()["items"][0]


def test_profile_update_is_stored(member_client):
    profile = {
        "displayName": "Renamed",
        "photoKey": None,
        "dailyDigestEnabled": False,
        "weeklyReminderEnabled": True,
    }

    member_client.put("/me", json=profile)

    current_user = member_client.get("/me").json()
    assert (current_user["user"]["displayName"], current_user["dailyDigestEnabled"]) == (
        "Renamed",
        False,
    )
