"""The Celery worker and its schedule. The production entry is `python -m hourlay.worker`."""

from collections.abc import Callable

import structlog
from celery import Celery
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from hourlay.access.auth_sessions import delete_expired_auth_sessions
from hourlay.access.rate_limits import delete_expired_counters
from hourlay.budgets.alerts import send_budget_alerts
from hourlay.config import MediaSettings, Settings
from hourlay.database import create_database_engine, create_session_factory
from hourlay.mail.mailer import Mailer
from hourlay.mail.sending import send_due_emails
from hourlay.mail.smtp import SmtpMailer, SmtpSettings
from hourlay.media.storage import MediaStorage
from hourlay.media.uploads import delete_stale_uploads
from hourlay.notifications.daily_digest import send_daily_digests
from hourlay.notifications.outbox_cleanup import delete_old_emails, release_email_attachments
from hourlay.notifications.weekly_reminder import send_weekly_reminders
from hourlay.organizations.models import Organization
from hourlay.reports.progress_schedules import send_scheduled_updates
from hourlay.request_logs import configure_json_logs

OUTBOX_INTERVAL_SECONDS = 3
SCHEDULED_EMAIL_INTERVAL_SECONDS = 10 * 60
HOUR_SECONDS = 60 * 60

logger = structlog.get_logger()


def create_worker(settings: Settings, mailer: Mailer, media_storage: MediaStorage) -> Celery:
    """Every task finds its work in MySQL, so a task that is lost or repeated does no harm."""
    worker = Celery("hourlay", broker=settings.redis_url, set_as_current=False)
    worker.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        worker_redirect_stdouts=False,
        # The default scheduler writes a state file, which this schedule does not need.
        beat_scheduler="celery.beat:Scheduler",
    )
    session_factory = create_session_factory(create_database_engine(settings), settings)

    @worker.task(shared=False)
    def send_outbox() -> None:
        send_due_emails(session_factory, mailer, media_storage.read_file)

    @worker.task(shared=False)
    def enqueue_scheduled_emails() -> None:
        for job in (send_scheduled_updates, send_daily_digests, send_weekly_reminders):
            run_for_each_organization(session_factory, job)

    @worker.task(shared=False)
    def enqueue_budget_alerts() -> None:
        run_for_each_organization(session_factory, send_budget_alerts)

    @worker.task(shared=False)
    def delete_expired_records() -> None:
        with session_factory.begin() as session:
            delete_expired_counters(session)
            delete_expired_auth_sessions(session)
            release_email_attachments(session)
            delete_old_emails(session)
        with session_factory.begin() as session:
            delete_stale_uploads(session, media_storage)

    for interval_seconds, task in [
        (OUTBOX_INTERVAL_SECONDS, send_outbox),
        (SCHEDULED_EMAIL_INTERVAL_SECONDS, enqueue_scheduled_emails),
        (HOUR_SECONDS, enqueue_budget_alerts),
        (HOUR_SECONDS, delete_expired_records),
    ]:
        # A run that has not started when the next one is due expires, so none pile up.
        worker.add_periodic_task(interval_seconds, task.s(), expires=interval_seconds)
    return worker


def run_for_each_organization(
    session_factory: sessionmaker[Session], job: Callable[[Session, Organization], None]
) -> None:
    """Each organization has its own transaction, so that a failure in one spares the others."""
    with session_factory() as session:
        organization_ids = session.scalars(select(Organization.id)).all()
    for organization_id in organization_ids:
        try:
            with session_factory.begin() as session:
                job(session, session.get_one(Organization, organization_id))
        except Exception:
            logger.exception("job_failed", job=job.__name__, organization_id=str(organization_id))


def run_worker(worker: Celery) -> None:
    worker.worker_main(
        ["--quiet", "worker", "--beat", "--pool=threads", "--concurrency=3", "--loglevel=WARNING"]
    )


def main() -> None:
    configure_json_logs()
    media_storage = MediaStorage(MediaSettings().media_directory)
    run_worker(create_worker(Settings(), SmtpMailer(SmtpSettings()), media_storage))


if __name__ == "__main__":
    main()
