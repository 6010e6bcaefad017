from decimal import Decimal
from uuid import uuid4

import pytest

from hourlay.customers.models import Customer
from hourlay.names import normalize_name
from hourlay.projects.models import Project, ProjectStatus, ProjectType


@pytest.fixture
def create_customer(save, organization):
    def _create_customer(name=None, *, email=None, organization=organization):
        name = name or f"Customer {uuid4().hex[:8]}"
        return save(
            Customer(
                organization_id=organization.id,
                name=name,
                name_key=normalize_name(name),
                email=email,
            )
        )

    return _create_customer


@pytest.fixture
def create_project(save, branch):
    """The project belongs to the organization of `branch`, and is internal without `customer`."""

    def _create_project(
        name="Harbor", *, branch=branch, customer=None, budget=None, status="active", **overrides
    ):
        defaults = {
            "organization_id": branch.organization_id,
            "branch_id": branch.id,
            "name": name,
            "name_key": normalize_name(name),
            "type": ProjectType.CUSTOMER if customer else ProjectType.INTERNAL,
            "customer_id": customer.id if customer else None,
            "budget": None if budget is None else Decimal(budget),
            "status": ProjectStatus(status),
        }
        return save(Project(**defaults | overrides))

    return _create_project


@pytest.fixture
def project(create_project):
    return create_project()
