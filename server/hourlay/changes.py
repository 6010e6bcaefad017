"""Tells an organization's open apps which resource types a committed transaction changed."""

import json
from enum import StrEnum
from uuid import UUID

import structlog
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import event
from sqlalchemy.orm import Session, sessionmaker

CHANNEL_PREFIX = "hourlay:changes:"
PUBLISH_TIMEOUT_SECONDS = 0.25

logger = structlog.get_logger()


class Resource(StrEnum):
    # Anything in GET /me: the organization, the caller's profile, permissions and branches.
    ACCOUNT = "account"
    BRANDING = "branding"
    CUSTOM_ATTRIBUTES = "customAttributes"
    CUSTOMERS = "customers"
    DELIVERIES = "deliveries"
    DEVICES = "devices"
    EXPENSES = "expenses"
    FAVORITES = "favorites"
    FX_RATES = "fxRates"
    LOOKUPS = "lookups"
    # Users, invites, roles, access lists and branches.
    PEOPLE = "people"
    PROJECTS = "projects"
    REIMBURSEMENTS = "reimbursements"
    TASKS = "tasks"
    # Time entries and timesheets.
    TIME = "time"


def mark_changed(session: Session, organization_id: UUID, *resources: Resource) -> None:
    """Publish `resources` to the organization once `session` commits."""
    session.info.setdefault("changes", {}).setdefault(organization_id, set()).update(resources)


def connect_redis(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        socket_timeout=PUBLISH_TIMEOUT_SECONDS,
        socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )


def publish_changes_after_commit(session_factory: sessionmaker[Session], redis: Redis) -> None:
    """Each message is a JSON array of `Resource` values on `CHANNEL_PREFIX` + organization id."""

    @event.listens_for(session_factory, "after_commit")
    def publish_changes(session: Session) -> None:
        if session.in_nested_transaction():
            return
        for organization_id, resources in session.info.pop("changes", {}).items():
            try:
                redis.publish(f"{CHANNEL_PREFIX}{organization_id}", json.dumps(sorted(resources)))
            except RedisError as error:
                # The write is already committed, and apps poll while they have no socket.
                logger.warning("change_not_published", error=str(error))
