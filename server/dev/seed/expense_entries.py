"""The demo firm's expenses, as data."""

from dataclasses import dataclass, replace
from random import Random

from hourlay.workflow.models import ApprovalState


@dataclass(frozen=True)
class DemoExpense:
    days_ago: int
    user: str
    project: str
    type_name: str
    # None for a trip, whose `quantity` is kilometers.
    merchant: str | None
    quantity: str
    note: str = ""
    state: ApprovalState = ApprovalState.APPROVED
    currency: str = "USD"
    payment_type: str = "Company card"
    location: str | None = None
    reason: str | None = None


DRAFT = ApprovalState.DRAFT
SUBMITTED = ApprovalState.SUBMITTED

# Harbor's approved expenses add up to 9,360 and its submitted ones to 1,560: 91% of its budget.
HARBOR_EXPENSES = [
    DemoExpense(88, "maya", "harbor", "Other", "City Permits Office", "420.00", "Fit-out permit"),
    DemoExpense(83, "jonas", "harbor", "Supplies", "Print Works", "186.40", "Plan sets"),
    DemoExpense(76, "priya", "harbor", "Supplies", "Oak & Stone", "1240.00", "Floor samples"),
    DemoExpense(70, "leo", "harbor", "Mileage", None, "84", "Site measurements"),
    DemoExpense(65, "elena", "harbor", "Supplies", "Lumen Lighting", "1085.50", "Pendant lights"),
    DemoExpense(58, "jonas", "harbor", "Supplies", "Hardware Depot", "318.75", "Cable trays"),
    DemoExpense(51, "priya", "harbor", "Supplies", "Textile House", "1460.00", "Acoustic panels"),
    DemoExpense(45, "maya", "harbor", "Meals", "The Dockside", "96.30", "Lunch with Meridian"),
    DemoExpense(38, "elena", "harbor", "Supplies", "Oak & Stone", "1725.00", "Reception desk top"),
    DemoExpense(31, "leo", "harbor", "Supplies", "Color Studio", "642.90", "Wall paint"),
    DemoExpense(24, "jonas", "harbor", "Supplies", "Lumen Lighting", "890.00", "Track lighting"),
    DemoExpense(17, "priya", "harbor", "Supplies", "Textile House", "574.35", "Roller blinds"),
    DemoExpense(10, "leo", "harbor", "Other", "Swift Couriers", "266.00", "Furniture delivery"),
    DemoExpense(2, "jonas", "harbor", "Supplies", "Hardware Depot", "412.80", "Partition fixings"),
    DemoExpense(2, "jonas", "harbor", "Supplies", "Hardware Depot", "412.80", "Fixings", SUBMITTED),
    DemoExpense(8, "maya", "harbor", "Supplies", "Lumen Lighting", "932.95", "Lamps", SUBMITTED),
    DemoExpense(2, "maya", "harbor", "Supplies", "Hardware Depot", "214.25", "Rails", SUBMITTED),
]

RECENT_EXPENSES = [
    DemoExpense(3, "leo", "alder", "Mileage", None, "146.8", "Tile supplier visit", SUBMITTED),
    DemoExpense(3, "maya", "alder", "Lodging", "Hotel Bellevue", "386.00", "Design fair, 2 nights"),
    DemoExpense(
        3,
        "maya",
        "alder",
        "Travel",
        "City Rail",
        "38.40",
        state=ApprovalState.DENIED,
        payment_type="Personal card",
        reason="No receipt",
    ),
    DemoExpense(1, "priya", "lakeside", "Supplies", "Print Works", "64.20", "Mood boards", DRAFT),
    DemoExpense(1, "jonas", "studio", "Meals", "Corner Deli", "18.50", "", DRAFT),
    DemoExpense(0, "maya", "alder", "Mileage", None, "120", "Drive to Alder Street", DRAFT),
    DemoExpense(
        0,
        "maya",
        "harbor",
        "Meals",
        "Brasserie Nord",
        "50.00",
        state=DRAFT,
        currency="EUR",
        payment_type="Personal card",
        location="Lyon",
    ),
]

# `quantity` is a typical value. The date, the user and the project are drawn at random.
ROUTINE_EXPENSES = [
    DemoExpense(0, "", "", "Meals", "Corner Deli", "24", "Site lunch", payment_type="Cash"),
    DemoExpense(0, "", "", "Meals", "The Dockside", "48", "Client lunch"),
    DemoExpense(0, "", "", "Travel", "City Rail", "36", payment_type="Personal card"),
    DemoExpense(0, "", "", "Travel", "Metro Cabs", "28", payment_type="Personal card"),
    DemoExpense(0, "", "", "Supplies", "Hardware Depot", "160", "Site materials"),
    DemoExpense(0, "", "", "Supplies", "Print Works", "62", "Drawings"),
    DemoExpense(0, "", "", "Supplies", "Textile House", "210", "Fabric samples"),
    DemoExpense(0, "", "", "Software", "Planform", "45", "Rendering credits"),
    DemoExpense(0, "", "", "Lodging", "Hôtel du Parc", "140", currency="EUR", location="Lyon"),
    DemoExpense(0, "", "", "Meals", "Borough Kitchen", "32", currency="GBP", location="London"),
    DemoExpense(0, "", "", "Mileage", None, "46", "Site visit"),
    DemoExpense(0, "", "", "Mileage", None, "88", "Supplier visit"),
]

USERS_BY_PROJECT = {
    "alder": ["maya", "elena", "jonas", "priya"],
    "studio": ["maya", "jonas", "leo"],
    "lakeside": ["maya", "elena", "priya", "leo"],
    "showroom": ["elena", "leo"],
    "bakery": ["maya", "priya"],
}
BAKERY_ARCHIVED_DAYS_AGO = 60


def draw_routine_expense(random: Random, days_ago: int) -> DemoExpense:
    open_projects = [
        project
        for project in USERS_BY_PROJECT
        if project != "bakery" or days_ago > BAKERY_ARCHIVED_DAYS_AGO
    ]
    project = random.choice(open_projects)
    expense = random.choice(ROUTINE_EXPENSES)
    decimal_count = 2 if expense.merchant else 0
    return replace(
        expense,
        days_ago=days_ago,
        user=random.choice(USERS_BY_PROJECT[project]),
        project=project,
        quantity=f"{int(expense.quantity) * random.uniform(0.7, 1.3):.{decimal_count}f}",
    )
