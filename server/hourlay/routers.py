"""Lists every domain's router."""

from hourlay.access.router import router as access_router
from hourlay.approvals.router import router as approvals_router
from hourlay.auth.router import router as auth_router
from hourlay.budgets.router import router as budgets_router
from hourlay.csv_transfer.router import router as csv_transfer_router
from hourlay.custom_attributes.router import router as custom_attributes_router
from hourlay.customers.router import router as customers_router
from hourlay.devices.router import router as devices_router
from hourlay.expenses.router import router as expenses_router
from hourlay.favorites.router import router as favorites_router
from hourlay.fx_rates.router import router as fx_rates_router
from hourlay.health import router as health_router
from hourlay.home.router import router as home_router
from hourlay.insights.router import router as insights_router
from hourlay.live.router import router as live_router
from hourlay.lookups.router import router as lookups_router
from hourlay.media.router import router as media_router
from hourlay.month_close.router import router as month_close_router
from hourlay.organizations.router import router as organizations_router
from hourlay.projects.router import router as projects_router
from hourlay.reimbursements.router import router as reimbursements_router
from hourlay.reports.router import router as reports_router
from hourlay.tasks.router import router as tasks_router
from hourlay.time_tracking.router import router as time_tracking_router
from hourlay.users.router import router as users_router

ROUTERS = [
    access_router,
    approvals_router,
    auth_router,
    budgets_router,
    csv_transfer_router,
    custom_attributes_router,
    customers_router,
    devices_router,
    expenses_router,
    favorites_router,
    fx_rates_router,
    health_router,
    home_router,
    insights_router,
    live_router,
    lookups_router,
    media_router,
    month_close_router,
    organizations_router,
    projects_router,
    reimbursements_router,
    reports_router,
    tasks_router,
    time_tracking_router,
    users_router,
]
