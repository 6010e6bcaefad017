"""FastAPI dependencies for the objects that `create_app` puts on `app.state`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, FastAPI, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from hourlay.config import Settings


@asynccontextmanager
async def open_transaction(app: FastAPI) -> AsyncIterator[Session]:
    """Yield a session that commits on success and rolls back on an exception."""
    # Requests wait here, not in a worker thread. Threads that block on an empty connection pool
    # would leave none for the requests that hold its connections.
    async with app.state.connection_semaphore:
        session: Session = app.state.session_factory()
        try:
            yield session
            await run_in_threadpool(session.commit)
        except BaseException:
            await run_in_threadpool(session.close)
            raise


async def provide_session(request: Request) -> AsyncIterator[Session]:
    async with open_transaction(request.app) as session:
        yield session


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


# The "function" scope commits before the response is sent.
SessionDep = Annotated[Session, Depends(provide_session, scope="function")]
SettingsDep = Annotated[Settings, Depends(get_settings)]
