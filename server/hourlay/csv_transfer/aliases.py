"""The headers under which other tools and people's spreadsheets hold each field.

A field's label and key match without being listed. When a file has several of a field's aliases,
the first one listed wins. Case, spaces and punctuation do not count.
"""

COLUMN_ALIASES: dict[str, tuple[str, ...]] = {
    "date": (
        # Harvest and the European Central Bank use "Date".
        "start date",  # Clockify, Toggl
        "timestamp",  # Expensify
        "spent date",
        "expense date",
        "transaction date",
        "work date",
        "day",
        "datum",
        "fecha",
    ),
    "person": ("user", "member", "team member", "employee name", "full name", "user id", "name"),
    "email": ("email address", "user email", "employee email", "submitter email", "contact email"),
    "firstName": ("given name",),
    "lastName": ("surname", "family name"),
    "project": ("project name", "project id", "job", "projekt", "projet", "proyecto"),
    "customer": ("client", "client name", "customer name", "kunde"),
    "task": ("task name", "activity", "aufgabe"),
    "type": ("expense type", "category", "expense category", "type id", "kategorie"),
    "merchant": ("merchant name", "vendor", "supplier", "payee", "merchant id"),
    "paymentType": ("payment method", "paid with", "payment", "payment type id"),
    "location": ("location name", "city", "place", "location id"),
    "amount": ("total", "total amount", "gross amount", "cost", "price", "betrag", "montant"),
    "currency": ("currency code", "ccy", "währung", "devise"),
    "taxAmount": ("tax", "vat", "vat amount", "gst", "sales tax"),
    "fxRate": ("exchange rate", "fx rate", "conversion rate"),
    "distance": ("mileage", "km", "kilometers", "kilometres", "miles"),
    "distanceUnit": ("unit",),
    "rate": ("rate per km", "rate per mile"),
    "duration": (
        "duration (h)",  # Clockify
        "duration",  # Toggl
        "hrs",
        "hours worked",
        "decimal hours",
        "time spent",
        "stunden",
        "dauer",
        "heures",
        # "Time" alone is often a time of day.
        "time (h)",
        "time (decimal)",
    ),
    "minutes": ("mins", "min"),
    "kind": ("time type",),
    "billable": ("is billable",),
    "note": ("notes", "description", "comment", "comments", "memo", "details", "purpose", "notiz"),
    "projectName": ("name", "title"),
    "branch": ("branch name", "branch id", "department"),
    "budget": ("budget amount", "total budget"),
    "budgetMinutes": ("hours budget", "estimated hours"),
    "title": ("task", "task name", "name", "summary"),
    "assignee": ("assigned to", "assignee email", "assignee id", "owner", "person", "email"),
    "status": ("state",),
    "dueDate": ("due", "due on", "deadline"),
    "name": ("customer", "customer name", "client", "client name", "company", "company name"),
    "base": ("base currency", "from", "from currency"),
    "quote": ("quote currency", "to", "to currency"),
}
