import datetime as dt
import re
from uuid import uuid4

import pytest
import time_machine
from fastapi.testclient import TestClient

from tests.factories.accounts import PASSWORD


@pytest.fixture
def guest_client(app):
    """A client without a token, whose address has rate limit counters of its own."""
    return TestClient(app, client=(f"address-{uuid4().hex}", 0))


@pytest.fixture
def freeze_clock():
    """Stops the clock, so that no day or rate limit window ends in a test. `shift` moves it."""
    with time_machine.travel(dt.datetime.now(dt.UTC), tick=False) as clock:
        yield clock


@pytest.fixture
def log_in(guest_client):
    def post_credentials(email, password=PASSWORD, device_key="new-device-key"):
        credentials = {"email": email, "password": password, "deviceKey": device_key}
        return guest_client.post("/auth/login", json=credentials)

    return post_credentials


@pytest.fixture
def read_emailed_code(read_outbox):
    return lambda: re.search(r"\w{4}-\w{4}-\w{4}", read_outbox()[-1].text_body).group()


def build_auth_header(session_body):
    return {"Authorization": f"Bearer {session_body['accessToken']}"}
