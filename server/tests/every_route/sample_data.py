"""One record of every kind, created through the API and named by placeholder."""

from dataclasses import dataclass, field
from uuid import uuid4

from hourlay.organizations.models import Branch
from tests.factories.accounts import UserClient
from tests.factories.media import PDF_CONTENT, build_image, post_file

# Placeholders of records that a Member sees only when they own them.
PERSONAL_RECORDS = {
    *("draft_expense", "own_expense", "submitted_expense", "approved_expense", "receipt"),
    *("time_entry", "own_timesheet", "submitted_timesheet", "approved_timesheet"),
    *("favorite", "image", "pdf", "reimbursement"),
}
# Placeholders of records that are visible only within their branch.
BRANCH_RECORDS = PERSONAL_RECORDS | {
    "branch",
    "project",
    "empty_project",
    "task",
    "spare_task",
    "actor",
    "colleague",
}


@dataclass
class SampleData:
    administrator: UserClient
    # Holds every grantable permission, but is not an Administrator.
    actor: UserClient
    # A Member whose items the actor decides.
    colleague: UserClient
    branch: Branch
    ids: dict[str, str] = field(default_factory=dict)

    def create_records(self):
        self.ids |= {
            "branch": str(self.branch.id),
            "actor": str(self.actor.user.id),
            "colleague": str(self.colleague.user.id),
            "device": str(self.colleague.device.id),
        }
        self.create_settings()
        self.create_projects()
        self.create_expenses()
        self.create_time()

    def post_json(self, client, path, **values):
        response = client.post(path, json=values)
        assert response.is_success, response.text
        return response.json()

    def create_named(self, placeholder, path, **values):
        record = self.post_json(self.administrator, path, name=uuid4().hex, **values)
        self.ids[placeholder] = record["id"]

    def create_settings(self):
        self.create_named("role", "/roles", permissions=[])
        self.create_named("spare_role", "/roles", permissions=[])
        self.create_named("access_list", "/access-lists", permissions=[])
        self.create_named("status", "/task-statuses")
        self.create_named("expense_type", "/lookups", kind="expenseType")
        self.create_named("payment_type", "/lookups", kind="paymentType", employeePaid=True)
        self.create_named("merchant", "/lookups", kind="merchant")
        self.create_named("location", "/lookups", kind="location")
        for entity in ("project", "task", "expense", "time"):
            self.create_named(
                f"{entity}_attribute", "/custom-attributes", entity=entity, type="text"
            )
        invite = {"email": f"{uuid4().hex}@example.com", "displayName": "Invitee", "branchIds": []}
        rate = {"base": "EUR", "quote": "USD", "rate": "1.10", "date": "2026-01-01"}
        self.ids |= {
            "invite": self.post_json(
                self.administrator, "/invites", roleId=self.ids["role"], **invite
            )["id"],
            "fx_rate": self.post_json(self.administrator, "/fx-rates", **rate)["id"],
            "logo": post_file(self.administrator, build_image()).json()["key"],
            "image": post_file(self.actor, build_image((61, 40))).json()["key"],
            "receipt": post_file(self.actor, build_image((62, 40))).json()["key"],
            "pdf": post_file(self.actor, PDF_CONTENT).json()["key"],
        }

    def create_projects(self):
        self.create_named("customer", "/customers", email="customer@example.com")
        self.create_named("spare_customer", "/customers")
        branch_id, customer_id = self.ids["branch"], self.ids["customer"]
        self.create_named(
            "project",
            "/projects",
            branchId=branch_id,
            type="customer",
            customerId=customer_id,
            budget="10",
        )
        self.create_named("empty_project", "/projects", branchId=branch_id, type="internal")
        for placeholder in ("task", "spare_task"):
            task = self.post_json(
                self.actor, "/tasks", projectId=self.ids["project"], title=placeholder
            )
            self.ids[placeholder] = task["id"]

    def create_expense(self, client, **values):
        defaults = {
            "projectId": self.ids["project"],
            "typeId": self.ids["expense_type"],
            "paymentTypeId": self.ids["payment_type"],
            "date": "2026-03-02",
            "amount": "10.00",
            "currency": "USD",
        }
        return self.post_json(client, "/expenses", **defaults | values)["id"]

    def submit_expense(self, client):
        return self.post_json(client, f"/expenses/{self.create_expense(client)}/submit")["id"]

    def approve_expense(self):
        expense_id = self.submit_expense(self.colleague)
        return self.post_json(self.actor, f"/expenses/{expense_id}/approve", version=2)["id"]

    def create_expenses(self):
        self.approve_expense()
        payment = {"expectedAmount": "10.00", "paidOn": "2026-03-31", "reference": "March"}
        user_ids = [self.ids["colleague"]]
        reimbursement = self.post_json(self.actor, "/reimbursements", userIds=user_ids, **payment)
        self.ids |= {
            "reimbursement": reimbursement["id"],
            "draft_expense": self.create_expense(self.actor, receiptKeys=[self.ids["receipt"]]),
            "own_expense": self.submit_expense(self.actor),
            "submitted_expense": self.submit_expense(self.colleague),
            "approved_expense": self.approve_expense(),
        }

    def create_time_entry(self, client, date):
        values = {"projectId": self.ids["project"], "taskId": self.ids["task"], "minutes": 60}
        return self.post_json(client, "/time-entries", date=date, **values)["id"]

    def submit_week(self, client, week_start):
        self.create_time_entry(client, week_start)
        return self.post_json(client, "/timesheets/submit", weekStart=week_start)["id"]

    def create_time(self):
        preset = {"projectId": self.ids["project"], "minutes": 60, "kind": "business"}
        self.ids |= {
            "time_entry": self.create_time_entry(self.actor, "2026-03-02"),
            "own_timesheet": self.submit_week(self.actor, "2026-03-09"),
            "submitted_timesheet": self.submit_week(self.colleague, "2026-03-09"),
            "approved_timesheet": self.submit_week(self.colleague, "2026-03-16"),
            "favorite": self.post_json(self.actor, "/favorites", name="Standup", time=preset)["id"],
        }
        self.post_json(
            self.actor, f"/timesheets/{self.ids['approved_timesheet']}/approve", version=2
        )
