"""Creates and migrates the development database, and seeds the demo firm once."""

import argparse
import sys

from redis import RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.databases import create_database, prepare_database
from dev.seed import seed_demo_firm
from dev.settings import DevSettings
from hourlay.changes import connect_redis


def check_connections(settings: DevSettings) -> None:
    try:
        create_database(settings)
    except OperationalError as error:
        url = make_url(settings.database_url)
        sys.exit(
            f"Cannot use MySQL at {url.host}:{url.port or 3306} ({error.orig}). "
            "Start it, or set DATABASE_URL in .env."
        )
    try:
        connect_redis(settings.redis_url).ping()
    except RedisError:
        url = make_url(settings.redis_url)
        print(
            f"Cannot reach Redis at {url.host}:{url.port or 6379} (REDIS_URL). "
            "Mail waits and the app polls until it is up."
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-seed", action="store_true", help="leave out the demo firm")
    arguments = parser.parse_args()
    settings = DevSettings()
    check_connections(settings)
    prepare_database(settings, reset=arguments.reset)
    if not arguments.no_seed:
        seed_demo_firm(settings)


if __name__ == "__main__":
    main()
