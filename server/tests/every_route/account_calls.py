"""The calls of accounts, administration and settings, by operation id."""

from tests.every_route.call import ADMINISTRATOR, ANY_DEVICE, ANY_USER, PUBLIC, Call
from tests.factories.accounts import PASSWORD

LOGIN = {"email": "nobody@example.com", "password": PASSWORD, "deviceKey": "device-key"}
SIGN_UP = LOGIN | {
    "name": "Acme",
    "baseCurrency": "USD",
    "branchName": "Main",
    "displayName": "Ada",
    "deviceName": "Phone",
    "platform": "ios",
    "timeZone": "UTC",
    "weekStartDay": 1,
}
ORGANIZATION = {
    "name": "Acme",
    "baseCurrency": "USD",
    "themeColor": "#000000",
    "logoKey": "<logo>",
    "signInImage": "logo",
    "mileageRate": "0.50",
    "distanceUnit": "km",
    "timeZone": "UTC",
    "weekStartDay": 1,
    "receiptThreshold": "10",
}
PROFILE = {
    "displayName": "Ada",
    "photoKey": "<image>",
    "dailyDigestEnabled": True,
    "weeklyReminderEnabled": True,
}
MEMBERSHIP = {"roleId": "<role>", "branchIds": ["<branch>"]}
ROLE = {"name": "Auditor", "permissions": [{"entity": "report", "actions": ["view"]}]}
ACCESS_LIST = ROLE | {"userIds": ["<colleague>"], "roleIds": ["<role>"], "branchIds": ["<branch>"]}
BRANCH = {"name": "Airport", "kind": "store"}
LOOKUP = {"name": "Fuel", "icon": "truck", "accountCode": "6100", "limitAmount": "100"}

ACCOUNT_CALLS = {
    "check_health": Call(PUBLIC, "GET /health"),
    "list_currencies": Call(PUBLIC, "GET /currencies"),
    "get_sign_up_status": Call(PUBLIC, "GET /auth/sign-up-status"),
    "create_organization": Call(PUBLIC, "POST /orgs", SIGN_UP),
    "log_in": Call(PUBLIC, "POST /auth/login", LOGIN),
    "refresh_session": Call(PUBLIC, "POST /auth/refresh", {"refreshToken": "token"}),
    "accept_invite": Call(PUBLIC, "POST /auth/accept-invite", LOGIN | {"inviteCode": "CODE"}),
    "request_password_reset": Call(PUBLIC, "POST /auth/forgot-password", LOGIN),
    "reset_password": Call(PUBLIC, "POST /auth/reset-password", LOGIN | {"resetCode": "CODE"}),
    "log_out": Call(ANY_DEVICE, "POST /auth/logout"),
    "request_device": Call(ANY_DEVICE, "POST /devices", {"name": "Phone", "platform": "ios"}),
    "recover_device": Call(ANY_DEVICE, "POST /devices/recover", {"recoveryCode": "CODE"}),
    "get_current_user": Call(ANY_USER, "GET /me"),
    "update_profile": Call(ANY_USER, "PUT /me", PROFILE),
    "change_password": Call(
        ANY_USER,
        "POST /auth/change-password",
        {"currentPassword": PASSWORD, "newPassword": PASSWORD},
    ),
    "create_recovery_code": Call(ADMINISTRATOR, "POST /auth/recovery-code", {"password": PASSWORD}),
    "list_devices": Call(ADMINISTRATOR, "GET /devices?userId=<colleague>", omits_forbidden=True),
    "get_device": Call(ADMINISTRATOR, "GET /devices/<device>"),
    "authorize_device": Call(ADMINISTRATOR, "POST /devices/<device>/authorize"),
    "revoke_device": Call(ADMINISTRATOR, "POST /devices/<device>/revoke"),
    "list_invites": Call(ADMINISTRATOR, "GET /invites"),
    "create_invite": Call(
        ADMINISTRATOR,
        "POST /invites",
        MEMBERSHIP | {"email": "new@example.com", "displayName": "New"},
    ),
    "resend_invite": Call(ADMINISTRATOR, "POST /invites/<invite>/resend"),
    "cancel_invite": Call(ADMINISTRATOR, "DELETE /invites/<invite>"),
    "list_people": Call(ANY_USER, "GET /people"),
    "list_users": Call(ADMINISTRATOR, "GET /users"),
    "get_user": Call(ADMINISTRATOR, "GET /users/<colleague>"),
    "update_user": Call(ADMINISTRATOR, "PUT /users/<colleague>", MEMBERSHIP | {"hourlyRate": "80"}),
    "deactivate_user": Call(ADMINISTRATOR, "POST /users/<colleague>/deactivate"),
    "reactivate_user": Call(ADMINISTRATOR, "POST /users/<colleague>/reactivate"),
    "list_roles": Call(ADMINISTRATOR, "GET /roles"),
    "create_role": Call(ADMINISTRATOR, "POST /roles", ROLE),
    "update_role": Call(ADMINISTRATOR, "PUT /roles/<role>", ROLE),
    "delete_role": Call(ADMINISTRATOR, "DELETE /roles/<spare_role>"),
    "list_access_lists": Call(ADMINISTRATOR, "GET /access-lists"),
    "create_access_list": Call(ADMINISTRATOR, "POST /access-lists", ACCESS_LIST),
    "update_access_list": Call(ADMINISTRATOR, "PUT /access-lists/<access_list>", ACCESS_LIST),
    "delete_access_list": Call(ADMINISTRATOR, "DELETE /access-lists/<access_list>"),
    "list_access_events": Call(
        ADMINISTRATOR, "GET /access-events?startDate=2026-01-01&endDate=2099-12-31"
    ),
    "update_organization": Call(ADMINISTRATOR, "PUT /organization", ORGANIZATION),
    "list_time_zones": Call(ANY_USER, "GET /time-zones"),
    "list_branches": Call(ANY_USER, "GET /branches"),
    "create_branch": Call(ADMINISTRATOR, "POST /branches", BRANCH),
    "update_branch": Call(ADMINISTRATOR, "PUT /branches/<branch>", BRANCH),
    "delete_branch": Call(ADMINISTRATOR, "DELETE /branches/<spare_branch>"),
    "list_lookups": Call(ANY_USER, "GET /lookups?kind=merchant"),
    "create_lookup": Call("lookup.add", "POST /lookups", LOOKUP | {"kind": "expenseType"}),
    "update_lookup": Call("lookup.update", "PUT /lookups/<expense_type>", LOOKUP),
    "remove_lookup": Call("lookup.delete", "DELETE /lookups/<merchant>"),
    "list_task_statuses": Call(ANY_USER, "GET /task-statuses"),
    "create_task_status": Call("lookup.add", "POST /task-statuses", {"name": "Blocked"}),
    "update_task_status": Call(
        "lookup.update", "PUT /task-statuses/<status>", {"name": "Blocked", "closed": False}
    ),
    "reorder_task_statuses": Call(
        "lookup.update", "POST /task-statuses/reorder", {"statusIds": ["<status>"]}
    ),
    "remove_task_status": Call("lookup.delete", "DELETE /task-statuses/<status>"),
    "list_custom_attributes": Call(ANY_USER, "GET /custom-attributes"),
    "create_custom_attribute": Call(
        ADMINISTRATOR,
        "POST /custom-attributes",
        {"entity": "task", "name": "Area", "type": "choice", "choices": ["North"]},
    ),
    "update_custom_attribute": Call(
        ADMINISTRATOR, "PUT /custom-attributes/<task_attribute>", {"name": "Area"}
    ),
    "deactivate_custom_attribute": Call(
        ADMINISTRATOR, "DELETE /custom-attributes/<task_attribute>"
    ),
    "upload_receipt": Call(ANY_USER, "POST /receipts"),
    "get_receipt": Call(ANY_USER, "GET /receipts/<receipt>"),
    "get_receipt_thumbnail": Call(ANY_USER, "GET /receipts/<receipt>/thumbnail"),
}
