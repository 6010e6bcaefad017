"""The calls of expenses, time and their approval, by operation id."""

from tests.every_route.call import ADMINISTRATOR, ANY_USER, Call

VIEW_EXPENSES = "expense.view or expense.approve or report.view"
VIEW_TIME = "time.view or time.approve or report.view"
PERIOD = "startDate=2026-01-01&endDate=2026-12-31"
APPROVAL = {"version": 2}
DENIAL = {"version": 2, "reason": "No receipt"}
REOPENING = {"reason": "Wrong project"}
EXPENSE = {
    "projectId": "<project>",
    "date": "2026-03-02",
    "typeId": "<expense_type>",
    "merchantId": "<merchant>",
    "paymentTypeId": "<payment_type>",
    "locationId": "<location>",
    "amount": "50.00",
    "taxAmount": "5.00",
    "currency": "EUR",
    "note": "Lunch",
    "receiptKeys": ["<image>"],
    "attributes": {"<expense_attribute>": "x"},
}
MILEAGE = {
    "projectId": "<project>",
    "date": "2026-03-02",
    "typeId": "<expense_type>",
    "locationName": "Lyon",
    "isMileage": True,
    "distance": "120",
    "distanceUnit": "km",
    "rate": "0.50",
    "receiptKeys": ["<image>"],
}
TIME_ENTRY = {
    "projectId": "<project>",
    "taskId": "<task>",
    "date": "2026-03-02",
    "minutes": 30,
    "kind": "business",
    "note": "Call",
    "attributes": {"<time_attribute>": "x"},
}
EXPENSE_PRESET = {
    "projectId": "<project>",
    "typeId": "<expense_type>",
    "paymentTypeId": "<payment_type>",
    "amount": "5",
}
FX_RATE = {"base": "EUR", "quote": "USD", "rate": "1.2", "date": "2026-02-01"}
BATCH = [
    {"kind": "expense", "id": "<submitted_expense>", "version": 2},
]

ENTRY_CALLS = {
    "get_home": Call(ANY_USER, "GET /home?today=2026-03-02"),
    "list_expenses": Call(
        VIEW_EXPENSES, f"GET /expenses?{PERIOD}&projectId=<project>&search=", omits_forbidden=True
    ),
    "list_expense_usage": Call(ANY_USER, "GET /expenses/usage"),
    "get_expense": Call(VIEW_EXPENSES, "GET /expenses/<submitted_expense>"),
    "create_expense": Call("expense.add", "POST /expenses", EXPENSE),
    "update_expense": Call("expense.update", "PUT /expenses/<draft_expense>", MILEAGE),
    "delete_expense": Call("expense.delete", "DELETE /expenses/<draft_expense>"),
    "submit_expense": Call(
        "expense.add or expense.update", "POST /expenses/<draft_expense>/submit"
    ),
    "submit_expenses": Call(
        "expense.add or expense.update",
        "POST /expenses/submit",
        {"ids": ["<draft_expense>"]},
        omits_forbidden=True,
    ),
    "withdraw_expense": Call(
        "expense.add or expense.update", "POST /expenses/<own_expense>/withdraw"
    ),
    "approve_expense": Call(
        "expense.approve", "POST /expenses/<submitted_expense>/approve", APPROVAL
    ),
    "deny_expense": Call("expense.approve", "POST /expenses/<submitted_expense>/deny", DENIAL),
    "reopen_expense": Call(ADMINISTRATOR, "POST /expenses/<approved_expense>/reopen", REOPENING),
    "resolve_fx_rate": Call(ANY_USER, "GET /fx-rates?base=EUR&quote=USD&date=2026-03-02"),
    "list_latest_fx_rates": Call(ANY_USER, "GET /fx-rates/latest"),
    "list_fx_rates": Call("fxRate.view", "GET /fx-rates/history?currency=EUR"),
    "save_fx_rate": Call("fxRate.add", "POST /fx-rates", FX_RATE),
    "delete_fx_rate": Call("fxRate.delete", "DELETE /fx-rates/<fx_rate>"),
    "list_favorites": Call(ANY_USER, "GET /favorites"),
    "create_favorite": Call(
        "expense.add", "POST /favorites", {"name": "Lunch", "expense": EXPENSE_PRESET}
    ),
    "rename_favorite": Call(ANY_USER, "PUT /favorites/<favorite>", {"name": "Daily"}),
    "delete_favorite": Call(ANY_USER, "DELETE /favorites/<favorite>"),
    "list_time_entries": Call(
        VIEW_TIME, f"GET /time-entries?{PERIOD}&projectId=<project>", omits_forbidden=True
    ),
    "get_time_entry": Call(VIEW_TIME, "GET /time-entries/<time_entry>"),
    "create_time_entry": Call("time.add", "POST /time-entries", TIME_ENTRY),
    "update_time_entry": Call("time.update", "PUT /time-entries/<time_entry>", TIME_ENTRY),
    "delete_time_entry": Call("time.delete", "DELETE /time-entries/<time_entry>"),
    "get_week": Call("time.view", "GET /weeks/2026-03-09"),
    "list_timesheets": Call(VIEW_TIME, "GET /timesheets"),
    "get_timesheet": Call(VIEW_TIME, "GET /timesheets/<submitted_timesheet>"),
    "submit_timesheet": Call(
        "time.add or time.update",
        "POST /timesheets/submit",
        {"weekStart": "2026-03-02", "userId": "<actor>"},
    ),
    "discard_week_drafts": Call(
        "time.delete",
        "POST /timesheets/discard-drafts",
        {"weekStart": "2026-03-02", "userId": "<actor>"},
    ),
    "withdraw_timesheet": Call(
        "time.add or time.update", "POST /timesheets/<own_timesheet>/withdraw"
    ),
    "approve_timesheet": Call(
        "time.approve", "POST /timesheets/<submitted_timesheet>/approve", APPROVAL
    ),
    "deny_timesheet": Call("time.approve", "POST /timesheets/<submitted_timesheet>/deny", DENIAL),
    "reopen_timesheet": Call(
        ADMINISTRATOR, "POST /timesheets/<approved_timesheet>/reopen", REOPENING
    ),
    "get_team_week": Call("time.approve or report.view", "GET /team-weeks/2026-03-09"),
    "send_week_reminders": Call(
        "time.approve", "POST /team-weeks/2026-03-02/remind", {"userIds": ["<colleague>"]}
    ),
    "list_approvals": Call(ANY_USER, "GET /approvals"),
    "get_approval_summary": Call(ANY_USER, "GET /approvals/summary"),
    "get_approval_warnings": Call(ANY_USER, "GET /approvals/warnings"),
    "approve_items": Call(
        "expense.approve", "POST /approvals/approve", {"items": BATCH}, omits_forbidden=True
    ),
}
