from fastapi import APIRouter
from sqlalchemy import select

from hourlay.dependencies import SessionDep
from hourlay.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
def check_health(session: SessionDep) -> Health:
    """Answers 503 while the database is unreachable. The API serves without Redis."""
    session.execute(select(1))
    return Health(status="ok")
