"""Runs every route against each kind of caller who must not get through."""

import pytest
from sqlalchemy import BINARY, cast, func, select, union_all

from hourlay.columns import Base
from hourlay.users.models import Role
from hourlay.users.permissions import ALL_GRANTS
from tests.every_route.call import ADMINISTRATOR
from tests.every_route.calls import CALLS, DATA_CALLS, TOKEN_CALLS, get_allowed_client
from tests.every_route.sample_data import BRANCH_RECORDS, PERSONAL_RECORDS

# Reads and refused writes may add to the log, so it is left out.
DATA_TABLES = [
    table
    for name, table in Base.metadata.tables.items()
    if "organization_id" in table.c and name != "access_events"
]


def select_serialized_rows(table, organization):
    values = [func.coalesce(func.hex(cast(column, BINARY)), "null") for column in table.c]
    return select(func.concat_ws(",", table.name, *values)).where(
        table.c.organization_id == organization.id
    )


@pytest.fixture
def read_all_rows(session, organization):
    """One query reads every table, because each test calls this hundreds of times."""
    statement = union_all(*(select_serialized_rows(table, organization) for table in DATA_TABLES))
    return lambda: set(session.scalars(statement))


@pytest.fixture
def find_violation(read_all_rows):
    """Sends a call that must fail, and describes how it did not, or returns None."""

    def _find_violation(call, client, ids, forbidden_ids):
        rows_before = None if call.method == "GET" else read_all_rows()
        response = call.send_as(client, ids)
        sent_ids = {ids[placeholder] for placeholder in call.placeholders}
        if rows_before and read_all_rows() != rows_before:
            return "changed data"
        if any(forbidden_id in response.text for forbidden_id in forbidden_ids - sent_ids):
            return "returned a forbidden record"
        is_refused = response.status_code in (403, 404, 409, 422)
        must_refuse = not call.omits_forbidden and (
            sent_ids & forbidden_ids or call.method != "GET"
        )
        return f"answered {response.status_code}" if must_refuse and not is_refused else None

    return _find_violation


@pytest.fixture
def find_outsider_violations(sample, find_violation):
    """Sends every read, and every write that names one of `placeholders`, as `client`."""

    def _find_outsider_violations(client, placeholders):
        forbidden_ids = {sample.ids[placeholder] for placeholder in placeholders}
        violations = {
            name: find_violation(call, client, sample.ids, forbidden_ids)
            for name, call in DATA_CALLS.items()
            if call.method == "GET" or call.placeholders & placeholders
        }
        return {name: violation for name, violation in violations.items() if violation}

    return _find_outsider_violations


@pytest.fixture
def find_foreign_id_violations(sample, find_violation):
    """Sends each call as its allowed caller, with one id at a time taken from `foreign_sample`."""

    def _find_foreign_id_violations(calls, foreign_sample, placeholders):
        forbidden_ids = {foreign_sample.ids[placeholder] for placeholder in placeholders}
        violations = {
            f"{name} <{placeholder}>": find_violation(
                call,
                get_allowed_client(sample, call),
                sample.ids | {placeholder: foreign_sample.ids[placeholder]},
                forbidden_ids,
            )
            for name, call in calls.items()
            for placeholder in call.placeholders & placeholders
        }
        return {name: violation for name, violation in violations.items() if violation}

    return _find_foreign_id_violations


def collect_error_codes(calls, client, sample):
    return {name: call.send_as(client, sample.ids).json()["code"] for name, call in calls.items()}


def test_every_route_has_an_entry(app):
    paths = app.openapi()["paths"].values()

    assert set(CALLS) == {operation["operationId"] for path in paths for operation in path.values()}


def test_every_read_succeeds_for_its_allowed_caller(sample):
    statuses = {
        name: call.send_as(get_allowed_client(sample, call), sample.ids).status_code
        for name, call in DATA_CALLS.items()
        if call.method == "GET"
    }

    assert statuses == dict.fromkeys(statuses, 200)


def test_every_write_succeeds_for_its_allowed_caller(sample, discard_writes):
    errors = {}
    for name, call in DATA_CALLS.items():
        if call.method == "GET":
            continue
        with discard_writes():
            response = call.send_as(get_allowed_client(sample, call), sample.ids)
        errors[name] = None if response.is_success else response.text

    assert errors == dict.fromkeys(errors)


def test_violation_check_notices_a_changed_row(sample, find_violation):
    assert find_violation(CALLS["update_task"], sample.actor, sample.ids, set()) == "changed data"


def test_call_without_a_token_is_refused(sample, client):
    codes = collect_error_codes(TOKEN_CALLS, client, sample)

    assert codes == dict.fromkeys(TOKEN_CALLS, "invalid_token")


@pytest.mark.parametrize("state", ["pending", "revoked"])
def test_unauthorized_device_is_refused(sample, sign_in, state):
    codes = collect_error_codes(DATA_CALLS, sign_in(sample.administrator.user, state), sample)

    assert codes == dict.fromkeys(DATA_CALLS, f"device_{state}")


def test_deactivated_user_is_refused(sample, create_client):
    codes = collect_error_codes(TOKEN_CALLS, create_client("administrator", active=False), sample)

    assert codes == dict.fromkeys(TOKEN_CALLS, "session_ended")


def test_administrator_calls_refuse_other_roles(sample):
    calls = {name: call for name, call in CALLS.items() if call.rule == ADMINISTRATOR}

    assert collect_error_codes(calls, sample.actor, sample) == dict.fromkeys(
        calls, "permission_denied"
    )


def test_missing_permission_is_refused(sample, session, save, find_violation):
    role = session.get_one(Role, sample.actor.user.role_id)
    forbidden_ids = {sample.ids[placeholder] for placeholder in BRANCH_RECORDS}
    violations = {}
    for name, call in CALLS.items():
        if not call.permissions:
            continue
        role.grants = {
            entity: [action for action in actions if (entity, action) not in call.permissions]
            for entity, actions in ALL_GRANTS.items()
        }
        save(role)
        violations[name] = find_violation(call, sample.actor, sample.ids, forbidden_ids)

    assert violations == dict.fromkeys(violations)


def test_member_reaches_no_record_of_another(sample, create_client, find_outsider_violations):
    member_client = create_client("member", branches=[sample.branch])

    assert find_outsider_violations(member_client, PERSONAL_RECORDS) == {}


def test_manager_reaches_no_record_of_another_branch(manager_client, find_outsider_violations):
    assert find_outsider_violations(manager_client, BRANCH_RECORDS) == {}


def test_administrator_reaches_no_record_of_another_organization(
    sample, create_client, create_organization, find_outsider_violations
):
    outsider_client = create_client("administrator", organization=create_organization())

    assert find_outsider_violations(outsider_client, set(sample.ids)) == {}


def test_one_id_from_another_branch_is_refused(create_sample, find_foreign_id_violations):
    calls = {name: call for name, call in DATA_CALLS.items() if call.rule != ADMINISTRATOR}

    assert find_foreign_id_violations(calls, create_sample(), BRANCH_RECORDS) == {}


def test_one_id_from_another_organization_is_refused(
    sample, create_sample, create_organization, find_foreign_id_violations
):
    foreign_sample = create_sample(create_organization())

    assert find_foreign_id_violations(DATA_CALLS, foreign_sample, set(sample.ids)) == {}
