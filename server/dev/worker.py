"""The development worker: `python -m dev.worker`."""

from celery import Celery

from dev.mailer import FileMailer
from dev.settings import DevSettings
from hourlay.worker import create_worker, run_worker


def create_dev_worker() -> Celery:
    settings = DevSettings()
    mailer = FileMailer(settings.make_directory("mail"))
    return create_worker(settings, mailer, settings.create_media_storage())


if __name__ == "__main__":
    run_worker(create_dev_worker())
