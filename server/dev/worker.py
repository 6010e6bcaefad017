"""The development worker: `python -m dev.worker`."""

from dev.mailer import FileMailer
from dev.settings import DevSettings
from hourlay.worker import create_worker, run_worker


def main() -> None:
    settings = DevSettings()
    mailer = FileMailer(settings.make_directory("mail"))
    run_worker(create_worker(settings, mailer, settings.create_media_storage()))


if __name__ == "__main__":
    main()
