"""Commands for the server's operator: `python -m hourlay.cli --help`."""

import argparse
import sys
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hourlay.access.events import record_user_event
from hourlay.access.models import AccessAction
from hourlay.config import DatabaseSettings
from hourlay.database import create_database_engine
from hourlay.devices.models import Device, DeviceState
from hourlay.devices.service import decide_device
from hourlay.users.models import User


def print_pending_devices(session: Session, email: str) -> None:
    devices = session.scalars(
        select(Device)
        .join(User, User.id == Device.user_id)
        .where(User.email == email.lower(), Device.state == DeviceState.PENDING)
        .order_by(Device.requested_at)
    ).all()
    if not devices:
        sys.exit(f"{email} has no pending device. Sign in on the new phone first.")
    for device in devices:
        print(f"{device.id}  {device.requested_at:%Y-%m-%d %H:%M} UTC  {device.name!r}")


def authorize_device(session: Session, device_id: UUID) -> None:
    device = session.get(Device, device_id)
    if device is None:
        sys.exit(f"Device {device_id} does not exist.")
    user = session.get_one(User, device.user_id)
    decide_device(session, device, DeviceState.AUTHORIZED, None)
    record_user_event(session, user, device.id, AccessAction.DEVICE_RECOVERED)
    print(f"Authorized {device.name!r} of {user.email}.")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m hourlay.cli")
    commands = parser.add_subparsers(dest="command", required=True)
    list_parser = commands.add_parser("list-devices", help="list a user's pending devices")
    list_parser.add_argument("email")
    authorize_parser = commands.add_parser("authorize-device", help="authorize a device by its id")
    authorize_parser.add_argument("device_id", type=UUID)
    arguments = parser.parse_args()
    with Session(create_database_engine(DatabaseSettings())) as session, session.begin():
        if arguments.command == "list-devices":
            print_pending_devices(session, arguments.email)
        else:
            authorize_device(session, arguments.device_id)


if __name__ == "__main__":
    main()
