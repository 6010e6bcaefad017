"""Sends CSV text to the import, and reads exports."""

import csv
import io
from textwrap import dedent

import pytest
from sqlalchemy import select

from hourlay.access.models import AccessEvent
from hourlay.custom_attributes.models import AttributeEntity, AttributeType, CustomAttribute
from hourlay.names import normalize_name


@pytest.fixture
def post_import(member_client):
    """`file` is comma-separated text or a list of rows. `options` have camelCase names."""

    def _post_import(entity, file, *, client=member_client, dry_run=False, **options):
        is_text = isinstance(file, str)
        rows = list(csv.reader(io.StringIO(dedent(file).removeprefix("\n")))) if is_text else file
        body = {"entity": entity, "rows": rows, "dryRun": dry_run, "options": options}
        return client.post("/csv/import", json=body)

    return _post_import


@pytest.fixture
def run_import(post_import):
    """Like `post_import`, and returns the result of a call that succeeds."""

    def _run_import(*arguments, **options):
        response = post_import(*arguments, **options)
        assert response.status_code == 200, response.text
        return response.json()

    return _run_import


@pytest.fixture
def list_import_errors(run_import):
    """Like `run_import`, and returns each error as (row number, field, code)."""

    def list_errors(*arguments, **options):
        errors = run_import(*arguments, **options)["errors"]
        return [(error["rowNumber"], error["field"], error["code"]) for error in errors]

    return list_errors


@pytest.fixture
def export_rows(member_client):
    """Returns the header and the rows of an export, as the import takes them."""

    def _export_rows(entity, *, client=member_client, **filters):
        response = client.get("/csv/export", params={"entity": entity, **filters})
        assert response.status_code == 200, response.text
        return [response.json()["header"], *response.json()["rows"]]

    return _export_rows


@pytest.fixture
def export_columns(export_rows):
    """Returns a tuple of the cells under `labels` for each exported record."""

    def _export_columns(entity, *labels, **options):
        header, *rows = export_rows(entity, **options)
        return [tuple(row[header.index(label)] for label in labels) for row in rows]

    return _export_columns


@pytest.fixture
def export_with_edits(export_rows):
    """Returns an export whose first record has `edits`, a dict of cells by header."""

    def _export_with_edits(entity, edits, **options):
        header, row, *other_rows = export_rows(entity, **options)
        edited_row = [edits.get(label, cell) for label, cell in zip(header, row, strict=True)]
        return [header, edited_row, *other_rows]

    return _export_with_edits


@pytest.fixture
def define_attribute(save, organization):
    def _define_attribute(
        entity, name, attribute_type="text", choices=(), organization=organization
    ):
        return save(
            CustomAttribute(
                organization_id=organization.id,
                entity=AttributeEntity(entity),
                name=name,
                name_key=normalize_name(name),
                type=AttributeType(attribute_type),
                choices=list(choices),
            )
        )

    return _define_attribute


@pytest.fixture
def read_access_log(session, organization):
    """Returns the organization's events as (action, detail), oldest first."""
    statement = (
        select(AccessEvent.action, AccessEvent.detail)
        .filter_by(organization_id=organization.id)
        .order_by(AccessEvent.id)
    )
    return lambda: [tuple(event) for event in session.execute(statement)]
