from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hourlay.access.dependencies import CallerDep
from hourlay.dependencies import SessionDep
from hourlay.favorites import schemas, service
from hourlay.pagination import PageQuery

router = APIRouter(prefix="/favorites", tags=["favorites"])


@router.get("")
def list_favorites(
    session: SessionDep, caller: CallerDep, query: Annotated[PageQuery, Query()]
) -> schemas.FavoritePage:
    """The caller's own favorites, newest first."""
    return service.list_favorites(session, caller, query)


@router.post("", status_code=201)
def create_favorite(
    session: SessionDep, caller: CallerDep, values: schemas.FavoriteCreate
) -> schemas.Favorite:
    return service.describe_favorite(session, service.create_favorite(session, caller, values))


@router.put("/{favorite_id}")
def rename_favorite(
    session: SessionDep, caller: CallerDep, favorite_id: UUID, values: schemas.FavoriteUpdate
) -> schemas.Favorite:
    favorite = service.rename_favorite(session, caller, favorite_id, values.name)
    return service.describe_favorite(session, favorite)


@router.delete("/{favorite_id}", status_code=204)
def delete_favorite(session: SessionDep, caller: CallerDep, favorite_id: UUID) -> None:
    service.delete_favorite(session, caller, favorite_id)
