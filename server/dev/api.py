"""The development entry: `uvicorn --factory dev.api:create_dev_app`."""

import email_validator
from sqlalchemy import event
from sqlalchemy.orm import Session, sessionmaker
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.demo_logins import read_demo_logins
from dev.settings import DevSettings
from hourlay.devices.models import Device, DeviceState
from hourlay.main import create_app
from hourlay.users.models import User


def authorize_demo_devices(session_factory: sessionmaker[Session]) -> None:
    """Let the demo logins reach Home from any new browser or phone."""
    emails = {login.email for login in read_demo_logins().logins if login.authorized}

    @event.listens_for(session_factory, "before_flush")
    def authorize_new_devices(session: Session, *_: object) -> None:
        for record in session.new:
            if isinstance(record, Device) and session.get_one(User, record.user_id).email in emails:
                record.state = DeviceState.AUTHORIZED


def create_dev_app() -> ASGIApp:
    # Accepts addresses under the reserved `.test` domain.
    email_validator.TEST_ENVIRONMENT = True
    settings = DevSettings()
    app = create_app(settings, settings.create_media_storage())
    authorize_demo_devices(app.state.session_factory)
    # The browser preview is served from another port.
    return CORSMiddleware(app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
