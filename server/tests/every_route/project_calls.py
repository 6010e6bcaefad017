"""The calls of projects, reports, CSV files and month close, by operation id."""

from tests.every_route.call import ADMINISTRATOR, ANY_USER, Call

PERIOD = "startDate=2026-01-01&endDate=2026-12-31"
DATES = {"startDate": "2026-01-01", "endDate": "2026-12-31"}
CUSTOMER = {"name": "Meridian", "email": "office@example.com"}
PROJECT = {
    "name": "Harbor",
    "branchId": "<branch>",
    "type": "customer",
    "customerId": "<customer>",
    "budget": "1000",
    "budgetMinutes": 600,
    "attributes": {"<project_attribute>": "x"},
}
TASK = {
    "projectId": "<project>",
    "title": "Survey",
    "assigneeId": "<colleague>",
    "statusId": "<status>",
    "dueDate": "2026-03-02",
    "attributes": {"<task_attribute>": "x"},
}
BRANDING = {
    "font": "inter",
    "headerText": "Acme",
    "footerText": "Acme",
    "primaryColor": "#000000",
    "logoKey": "<logo>",
}
MARKING = DATES | {"userId": "<colleague>", "expectedEntryCount": 0, "expectedAmount": "0"}
UPDATE = DATES | {"message": "On track"}
CSV_IMPORT = {
    "entity": "expense",
    "rows": [["Date", "Amount", "Note"], ["2026-03-02", "12.50", "Lunch"]],
    "options": {"projectId": "<project>", "typeId": "<expense_type>"},
}
PAYMENT = {
    "userIds": ["<colleague>"],
    "expectedAmount": "10.00",
    "paidOn": "2026-04-30",
    "reference": "April",
}

PROJECT_CALLS = {
    "list_customers": Call("customer.view", "GET /customers"),
    "create_customer": Call("customer.add", "POST /customers", CUSTOMER),
    "update_customer": Call("customer.update", "PUT /customers/<customer>", CUSTOMER),
    "delete_customer": Call("customer.delete", "DELETE /customers/<spare_customer>"),
    "list_projects": Call(
        "project.view", "GET /projects?branchId=<branch>&search=", omits_forbidden=True
    ),
    "list_project_options": Call(ANY_USER, "GET /projects/options"),
    "get_project": Call("project.view", "GET /projects/<project>"),
    "get_project_summary": Call("project.view", "GET /projects/<project>/summary"),
    "create_project": Call("project.add", "POST /projects", PROJECT),
    "update_project": Call("project.update", "PUT /projects/<project>", PROJECT),
    "archive_project": Call("project.update", "POST /projects/<project>/archive"),
    "restore_project": Call("project.update", "POST /projects/<project>/restore"),
    "delete_project": Call("project.delete", "DELETE /projects/<empty_project>"),
    "list_project_rates": Call("report.view", "GET /projects/<project>/rates"),
    "set_project_rate": Call(
        "project.update", "PUT /projects/<project>/rates/<colleague>", {"hourlyRate": "90"}
    ),
    "delete_project_rate": Call("project.update", "DELETE /projects/<project>/rates/<colleague>"),
    "list_budgets": Call("project.view", "GET /budgets"),
    "list_tasks": Call("task.view", "GET /tasks?projectId=<project>&search=", omits_forbidden=True),
    "list_task_options": Call("task.view", "GET /tasks/options"),
    "get_task": Call("task.view", "GET /tasks/<task>"),
    "create_task": Call("task.add", "POST /tasks", TASK),
    "update_task": Call("task.update", "PUT /tasks/<task>", TASK),
    "change_task_status": Call("task.update", "PUT /tasks/<task>/status", {"statusId": "<status>"}),
    "delete_task": Call("task.delete", "DELETE /tasks/<spare_task>"),
    "get_insights": Call(ANY_USER, f"GET /insights?{PERIOD}"),
    "get_hours_by_month": Call(ANY_USER, f"GET /insights/hours-by-month?{PERIOD}"),
    "get_report": Call("report.view", f"GET /reports?{PERIOD}&projectId=<project>"),
    "get_branding": Call(ANY_USER, "GET /branding"),
    "update_branding": Call(ADMINISTRATOR, "PUT /branding", BRANDING),
    "mark_invoiced": Call("report.update", "POST /projects/<project>/mark-invoiced", MARKING),
    "mark_uninvoiced": Call("report.update", "POST /projects/<project>/mark-uninvoiced", MARKING),
    "list_deliveries": Call("report.view", "GET /projects/<project>/deliveries"),
    "record_mail_app_delivery": Call("report.add", "POST /projects/<project>/deliveries", DATES),
    "email_report": Call(
        "report.add", "POST /projects/<project>/report-emails", UPDATE | {"fileKey": "<pdf>"}
    ),
    "preview_progress_update": Call(
        "report.add", "POST /projects/<project>/progress-updates/preview", UPDATE
    ),
    "send_progress_update": Call("report.add", "POST /projects/<project>/progress-updates", UPDATE),
    "get_progress_schedule": Call("report.view", "GET /projects/<project>/progress-schedule"),
    "update_progress_schedule": Call(
        "report.add",
        "PUT /projects/<project>/progress-schedule",
        {"enabled": True, "weekday": 1, "message": "Hello"},
    ),
    "import_csv": Call("expense.add or expense.update", "POST /csv/import", CSV_IMPORT),
    "export_csv": Call(
        ANY_USER,
        f"GET /csv/export?entity=expense&{PERIOD}&projectId=<project>",
        omits_forbidden=True,
    ),
    "get_csv_template": Call(ANY_USER, "GET /csv/template?entity=expense"),
    "get_owed_summary": Call(ANY_USER, "GET /reimbursements/owed"),
    "list_reimbursements": Call(ANY_USER, "GET /reimbursements"),
    "get_reimbursement": Call(ANY_USER, "GET /reimbursements/<reimbursement>"),
    "create_reimbursement": Call("expense.approve", "POST /reimbursements", PAYMENT),
    "get_open_items": Call(ADMINISTRATOR, "GET /month-close/open-items?endDate=2026-03-31"),
    "set_lock_date": Call(ADMINISTRATOR, "PUT /month-close/lock-date", {"lockDate": "2026-01-31"}),
}
