from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.repeated_creates import find_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.customers import schemas
from hourlay.customers.models import Customer
from hourlay.errors import ConflictError
from hourlay.names import normalize_name
from hourlay.pagination import PageQuery, fetch_page
from hourlay.records import (
    delete_if_unreferenced,
    find_record,
    flush_unique_name,
    get_record,
)
from hourlay.users.permissions import Action, Entity


def list_customers(session: Session, caller: Caller, query: PageQuery) -> schemas.CustomerPage:
    require_permission(caller, Entity.CUSTOMER, Action.VIEW)
    statement = select(Customer.__table__).where(Customer.organization_id == caller.organization_id)
    rows, next_cursor = fetch_page(session, statement, query, [Customer.name_key])
    return schemas.CustomerPage(items=rows, next_cursor=next_cursor)


def create_customer(session: Session, caller: Caller, values: schemas.CustomerCreate) -> Customer:
    require_permission(caller, Entity.CUSTOMER, Action.ADD)
    if customer := find_repeated_create(session, caller, Customer, values.id):
        return customer
    customer = Customer(id=values.id, organization_id=caller.organization_id)
    store_customer(session, customer, values)
    return customer


def update_customer(
    session: Session, caller: Caller, customer_id: UUID, values: schemas.CustomerInput
) -> Customer:
    require_permission(caller, Entity.CUSTOMER, Action.UPDATE)
    customer = get_record(session, Customer, caller.organization_id, customer_id)
    store_customer(session, customer, values)
    return customer


def delete_customer(session: Session, caller: Caller, customer_id: UUID) -> None:
    require_permission(caller, Entity.CUSTOMER, Action.DELETE)
    customer = find_record(session, Customer, caller.organization_id, customer_id)
    if customer is None:
        return
    if not delete_if_unreferenced(session, customer):
        raise ConflictError("customer_in_use", f"Customer {customer_id} has projects.")
    mark_changed(session, caller.organization_id, Resource.CUSTOMERS)


def store_customer(session: Session, customer: Customer, values: schemas.CustomerInput) -> None:
    customer.name = values.name
    customer.name_key = normalize_name(values.name)
    customer.email = values.email
    session.add(customer)
    flush_unique_name(session, values.name)
    mark_changed(session, customer.organization_id, Resource.CUSTOMERS)
