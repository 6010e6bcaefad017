import asyncio
import gc

from fastapi import FastAPI

from hourlay.body_limits import BodyLimitMiddleware
from hourlay.config import MediaSettings, Settings
from hourlay.database import create_database_engine, create_session_factory
from hourlay.error_handlers import ERROR_RESPONSES, add_error_handlers
from hourlay.media.storage import MediaStorage
from hourlay.request_logs import RequestLogMiddleware, configure_json_logs
from hourlay.routers import ROUTERS

CONCURRENT_PASSWORD_HASHES = 1


def create_api() -> FastAPI:
    """Return the routes without any connection, which is enough to write the OpenAPI file."""
    app = FastAPI(
        title="Hourlay API",
        version="1.0.0",
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load scripts from a third-party CDN.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings, media_storage: MediaStorage) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.media_storage = media_storage
    app.state.engine = create_database_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine, settings)
    app.state.connection_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.state.password_semaphore = asyncio.Semaphore(CONCURRENT_PASSWORD_HASHES)
    return app


def create_production_app() -> FastAPI:
    """The production entry: `uvicorn --factory hourlay.main:create_production_app`."""
    configure_json_logs()
    app = create_app(Settings(), MediaStorage(MediaSettings().media_directory))
    # Without this, each full garbage collection stalls a request to scan the loaded modules.
    gc.freeze()
    return app
