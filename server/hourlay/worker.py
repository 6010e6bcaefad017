"""The Celery worker and its schedule. The production entry is `python -m hourlay.worker`."""

from celery import Celery

from hourlay.access.rate_limits import delete_expired_counters
from hourlay.config import MediaSettings, Settings
from hourlay.database import create_database_engine, create_session_factory
from hourlay.mail.mailer import Mailer
from hourlay.mail.sending import send_due_emails
from hourlay.mail.smtp import SmtpMailer, SmtpSettings
from hourlay.media.storage import MediaStorage
from hourlay.organizations.models import Organization  # noqa: F401
from hourlay.request_logs import configure_json_logs

OUTBOX_INTERVAL_SECONDS = 3
CLEANUP_INTERVAL_SECONDS = 60 * 60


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
        send_due_emails(
            session_factory, mailer, lambda key: media_storage.get_path(str(key)).read_bytes()
        )

    @worker.task(shared=False)
    def delete_expired_records() -> None:
        with session_factory.begin() as session:
            delete_expired_counters(session)

    for interval_seconds, task in [
        (OUTBOX_INTERVAL_SECONDS, send_outbox),
        (CLEANUP_INTERVAL_SECONDS, delete_expired_records),
    ]:
        # A run that has not started when the next one is due expires, so none pile up.
        worker.add_periodic_task(interval_seconds, task.s(), expires=interval_seconds)
    return worker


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
