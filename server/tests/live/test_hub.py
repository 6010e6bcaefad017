import asyncio
from contextlib import suppress
from uuid import uuid4

import pytest
from redis import RedisError

from hourlay.live.hub import ChangeHub, SubscriptionLostError
from hourlay.live.router import run_change_hub
from hourlay.main import create_api


def test_listener_merges_changes_that_arrive_before_it_reads():
    hub, organization_id = ChangeHub(""), uuid4()
    hub.is_subscribed = True

    with hub.register_listener(organization_id) as listener:
        for resource in ["expenses", "time"] * 250:
            hub.notify_changes(organization_id, [resource])

        assert asyncio.run(listener.wait_for_changes(1)) == {"expenses", "time"}


def test_listener_learns_that_redis_went_down(monkeypatch):
    async def fail_to_receive(hub):
        raise RedisError

    async def listen_until_failure():
        hub = ChangeHub("")
        hub.is_subscribed = True
        with hub.register_listener(uuid4()) as listener:
            await asyncio.gather(hub.keep_subscribed(), listener.wait_for_changes(1))

    monkeypatch.setattr(ChangeHub, "receive_changes", fail_to_receive)

    with pytest.raises(SubscriptionLostError):
        asyncio.run(listen_until_failure())


def test_shutdown_finishes_when_the_first_cancellation_is_swallowed(settings, monkeypatch):
    async def swallow_one_cancellation(hub):
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()
        await asyncio.Event().wait()

    async def count_tasks_after_shutdown():
        async with asyncio.timeout(60), run_change_hub(app):
            await asyncio.sleep(0)
        return len(asyncio.all_tasks() - {asyncio.current_task()})

    monkeypatch.setattr(ChangeHub, "receive_changes", swallow_one_cancellation)
    app = create_api()
    app.state.settings = settings

    assert asyncio.run(count_tasks_after_shutdown()) == 0
