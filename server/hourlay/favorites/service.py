from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from hourlay.access.caller import Caller, require_permission
from hourlay.access.repeated_creates import find_own_repeated_create
from hourlay.changes import Resource, mark_changed
from hourlay.custom_attributes.models import AttributeEntity
from hourlay.custom_attributes.values import validate_attributes
from hourlay.errors import InvalidFieldError, NotFoundError
from hourlay.favorites import schemas
from hourlay.favorites.models import Favorite, FavoriteKind
from hourlay.lookups.models import Lookup
from hourlay.pagination import PageQuery, fetch_page
from hourlay.projects.models import Project
from hourlay.projects.scope import build_project_scope, get_open_project
from hourlay.records import find_record, require_references
from hourlay.tasks.models import Task
from hourlay.users.permissions import Action, Entity

FAVORITES_WITH_PROJECTS = select(Favorite.__table__, Project.name.label("project_name")).join(
    Project, Project.id == Favorite.project_id
)


def list_favorites(session: Session, caller: Caller, query: PageQuery) -> schemas.FavoritePage:
    statement = FAVORITES_WITH_PROJECTS.where(
        Favorite.user_id == caller.user_id, build_project_scope(caller)
    )
    rows, next_cursor = fetch_page(session, statement, query, [Favorite.id], descending=True)
    return schemas.FavoritePage(items=[describe_row(row) for row in rows], next_cursor=next_cursor)


def describe_favorite(session: Session, favorite: Favorite) -> schemas.Favorite:
    session.flush()
    return describe_row(
        session.execute(FAVORITES_WITH_PROJECTS.where(Favorite.id == favorite.id)).one()
    )


def describe_row(row: Row[*tuple[Any, ...]]) -> schemas.Favorite:
    is_time = row.kind == FavoriteKind.TIME
    return schemas.Favorite(
        id=row.id,
        kind=row.kind,
        name=row.name,
        project_name=row.project_name,
        expense=None if is_time else row.preset,
        time=row.preset if is_time else None,
    )


def create_favorite(session: Session, caller: Caller, values: schemas.FavoriteCreate) -> Favorite:
    kind, preset = select_preset(values)
    require_permission(
        caller, Entity.TIME if kind == FavoriteKind.TIME else Entity.EXPENSE, Action.ADD
    )
    if favorite := find_own_repeated_create(session, caller, Favorite, values.id):
        return favorite
    get_open_project(session, caller, preset.project_id)
    validate_references(session, caller.organization_id, preset)
    favorite = Favorite(
        id=values.id,
        organization_id=caller.organization_id,
        user_id=caller.user_id,
        project_id=preset.project_id,
        kind=kind,
        name=values.name,
        preset=preset.model_dump(mode="json"),
    )
    session.add(favorite)
    mark_changed(session, caller.organization_id, Resource.FAVORITES)
    return favorite


def select_preset(
    values: schemas.FavoriteCreate,
) -> tuple[FavoriteKind, schemas.ExpensePresetInput | schemas.TimePresetInput]:
    if values.expense and not values.time:
        kind = FavoriteKind.MILEAGE if values.expense.is_mileage else FavoriteKind.EXPENSE
        return kind, values.expense
    if values.time and not values.expense:
        return FavoriteKind.TIME, values.time
    raise InvalidFieldError("expense", "missing", "Exactly one of expense and time is required.")


def validate_references(
    session: Session,
    organization_id: UUID,
    preset: schemas.ExpensePresetInput | schemas.TimePresetInput,
) -> None:
    """Inactive lookups pass: the form that a favorite opens leaves them out."""
    if isinstance(preset, schemas.TimePresetInput):
        entity = AttributeEntity.TIME
        task = session.get(Task, preset.task_id) if preset.task_id else None
        if preset.task_id and (task is None or task.project_id != preset.project_id):
            raise InvalidFieldError(
                "time.taskId", "not_found", f"taskId {preset.task_id} is not in the project."
            )
    else:
        entity = AttributeEntity.EXPENSE
        require_references(session, Lookup, organization_id, [preset.type_id], "expense.typeId")
        if preset.payment_type_id:
            require_references(
                session, Lookup, organization_id, [preset.payment_type_id], "expense.paymentTypeId"
            )
    validate_attributes(session, organization_id, entity, preset.attributes)


def rename_favorite(session: Session, caller: Caller, favorite_id: UUID, name: str) -> Favorite:
    favorite = find_own_favorite(session, caller, favorite_id)
    if favorite is None:
        raise NotFoundError("Favorite", favorite_id)
    favorite.name = name
    mark_changed(session, caller.organization_id, Resource.FAVORITES)
    return favorite


def delete_favorite(session: Session, caller: Caller, favorite_id: UUID) -> None:
    if favorite := find_own_favorite(session, caller, favorite_id):
        session.delete(favorite)
        mark_changed(session, caller.organization_id, Resource.FAVORITES)


def find_own_favorite(session: Session, caller: Caller, favorite_id: UUID) -> Favorite | None:
    favorite = find_record(session, Favorite, caller.organization_id, favorite_id)
    if favorite is not None and favorite.user_id != caller.user_id:
        raise NotFoundError("Favorite", favorite_id)
    return favorite
