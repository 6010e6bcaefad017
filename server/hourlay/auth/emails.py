from sqlalchemy.orm import Session

from hourlay.auth.models import Invite
from hourlay.devices.models import Device
from hourlay.mail.content import Button, EmailContent
from hourlay.mail.outbox import enqueue_email
from hourlay.organizations.models import Organization
from hourlay.users.models import User
from hourlay.users.service import list_active_administrators


def send_invite_email(session: Session, invite: Invite, inviter_name: str, code: str) -> None:
    organization = session.get_one(Organization, invite.organization_id)
    content = EmailContent(
        subject=f"Join {organization.name} on Hourlay",
        heading=f"You're invited, {invite.display_name}",
        paragraphs=[
            f"{inviter_name} invited you to track time and expenses with {organization.name}.",
            'Open Hourlay on your phone, tap "Join with an invite code" and enter this code.',
        ],
        code=code,
        button=Button("Open Hourlay", f"hourlay://join?code={code}"),
        footnote="The code works once and expires in 7 days.",
    )
    enqueue_email(session, organization, invite.email, content)


def send_password_reset_email(session: Session, user: User, code: str) -> None:
    content = EmailContent(
        subject="Reset your Hourlay password",
        heading="Reset your password",
        paragraphs=["Enter this code in Hourlay to choose a new password."],
        code=code,
        footnote="The code works once and expires in an hour. Didn't ask? Ignore this email.",
    )
    enqueue_email(session, session.get_one(Organization, user.organization_id), user.email, content)


def send_device_request_emails(session: Session, user: User, device: Device) -> None:
    organization = session.get_one(Organization, user.organization_id)
    content = EmailContent(
        subject=f"{user.display_name} asks to use a new device",
        heading="A device is waiting for you",
        paragraphs=[
            f'{user.display_name} ({user.email}) signed in on "{device.name}".',
            "It shows no data until you authorize it in Hourlay, under More, then Devices.",
        ],
        footnote="If you don't recognize this request, revoke it.",
    )
    for administrator in list_active_administrators(session, organization.id):
        enqueue_email(session, organization, administrator.email, content)
