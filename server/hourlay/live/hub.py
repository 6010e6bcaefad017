"""Distributes published changes to the sockets of this process, over one Redis subscription."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from hourlay.changes import CHANNEL_PREFIX

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 10

logger = structlog.get_logger()


class SubscriptionLostError(Exception):
    """Redis is unreachable, so changes are being missed."""


class ChangeListener:
    """Collects resource names in a set, so that a slow socket needs no growing buffer."""

    def __init__(self) -> None:
        self.resources: set[str] = set()
        self.is_subscription_lost = False
        self.wakeup = asyncio.Event()

    async def wait_for_changes(self, timeout_seconds: float) -> set[str]:
        """Return the resources that changed since the last call, or none after the timeout."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self.wakeup.wait()
        if self.is_subscription_lost:
            raise SubscriptionLostError
        self.wakeup.clear()
        resources, self.resources = self.resources, set()
        return resources


class ChangeHub:
    def __init__(self, redis_url: str) -> None:
        self.redis_url = redis_url
        self.is_subscribed = False
        self.listeners: dict[UUID, set[ChangeListener]] = {}

    @contextmanager
    def register_listener(self, organization_id: UUID) -> Iterator[ChangeListener]:
        if not self.is_subscribed:
            raise SubscriptionLostError
        listener = ChangeListener()
        self.listeners.setdefault(organization_id, set()).add(listener)
        try:
            yield listener
        finally:
            self.listeners[organization_id].remove(listener)
            if not self.listeners[organization_id]:
                del self.listeners[organization_id]

    async def keep_subscribed(self) -> None:
        """Run until cancelled, and subscribe again whenever Redis comes back."""
        while True:
            try:
                await self.receive_changes()
            except RedisError as error:
                if self.is_subscribed:
                    logger.warning("change_subscription_lost", error=str(error))
                    self.notify_subscription_lost()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def receive_changes(self) -> None:
        redis = Redis.from_url(
            self.redis_url,
            decode_responses=True,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            # A silent reconnect would hide from the apps that they missed changes.
            retry=Retry(NoBackoff(), retries=0),
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.psubscribe(f"{CHANNEL_PREFIX}*")
            while True:
                message = await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message and message["type"] == "psubscribe":
                    self.is_subscribed = True
                elif message and message["type"] == "pmessage":
                    organization_id = UUID(message["channel"].removeprefix(CHANNEL_PREFIX))
                    self.notify_changes(organization_id, json.loads(message["data"]))

    def notify_changes(self, organization_id: UUID, resources: list[str]) -> None:
        for listener in self.listeners.get(organization_id, ()):
            listener.resources.update(resources)
            listener.wakeup.set()

    def notify_subscription_lost(self) -> None:
        self.is_subscribed = False
        for listeners in self.listeners.values():
            for listener in listeners:
                listener.is_subscription_lost = True
                listener.wakeup.set()
