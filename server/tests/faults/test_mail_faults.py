"""Mail waits in the outbox while the worker or Redis is down, and is then sent once."""

import os
import signal
import subprocess
import sys

import pytest
from aiosmtpd.controller import Controller

from dev.api_process import (
    SERVER_DIRECTORY,
    build_production_environment,
    find_free_port,
    wait_until,
)
from hourlay.mail.models import EmailState

TIMEOUT_SECONDS = 120


class RecipientRecorder:
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecipientRecorder(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def start_worker(proxied_settings, smtp_server, send_outbox):
    environment = build_production_environment(proxied_settings) | {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER_ADDRESS": "hourlay@example.com",
    }
    processes = []

    def _start_worker():
        command = [sys.executable, "-m", "hourlay.worker"]
        processes.append(
            subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, start_new_session=True)
        )

    yield _start_worker
    for process in processes:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@pytest.fixture
def wait_until_sent(read_outbox):
    def is_outbox_sent():
        return all(email.state == EmailState.SENT for email in read_outbox())

    return lambda: wait_until(is_outbox_sent, TIMEOUT_SECONDS)


def test_mail_queued_without_a_worker_is_sent_when_it_starts(
    start_worker, create_email, wait_until_sent, smtp_server
):
    create_email("first@example.com")

    start_worker()
    wait_until_sent()

    assert smtp_server.handler.recipients == ["first@example.com"]


def test_mail_queued_while_redis_is_down_is_sent_when_it_returns(
    start_worker, create_email, wait_until_sent, smtp_server, redis_proxy
):
    start_worker()
    create_email("first@example.com")
    wait_until_sent()

    redis_proxy.stop_forwarding()
    create_email("second@example.com")
    wait_until(lambda: redis_proxy.refusal_count, TIMEOUT_SECONDS)
    redis_proxy.resume_forwarding()
    wait_until_sent()

    assert smtp_server.handler.recipients == ["first@example.com", "second@example.com"]
