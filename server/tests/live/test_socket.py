from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from dev.api_process import wait_until
from hourlay.changes import Resource, mark_changed
from hourlay.devices.models import DeviceState
from hourlay.live import router
from hourlay.main import create_app


def wait_until_subscribed(app):
    wait_until(lambda: app.state.change_hub.is_subscribed, timeout_seconds=60)


@contextmanager
def open_socket(http_client, access_token):
    with http_client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": access_token})
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


@pytest.fixture
def member_socket(app, client, member_client):
    wait_until_subscribed(app)
    with open_socket(client, member_client.access_token) as socket:
        assert socket.receive_json() == {"type": "ready"}
        yield socket


@pytest.fixture
def commit_change(session, organization):
    def _commit_change(resource, organization=organization):
        session.connection()
        mark_changed(session, organization.id, resource)
        session.commit()

    return _commit_change


def test_socket_forwards_a_committed_change(member_socket, commit_change):
    commit_change(Resource.EXPENSES)

    assert member_socket.receive_json() == {"type": "changed", "resources": ["expenses"]}


def test_socket_omits_changes_of_other_organizations(
    member_socket, commit_change, create_organization
):
    commit_change(Resource.TASKS, create_organization())
    commit_change(Resource.EXPENSES)

    assert member_socket.receive_json()["resources"] == ["expenses"]


def test_change_reaches_a_socket_of_another_api_instance(
    settings, media_storage, member_client, commit_change
):
    other_app = create_app(settings, media_storage)
    with TestClient(other_app) as other_client:
        wait_until_subscribed(other_app)
        with open_socket(other_client, member_client.access_token) as socket:
            socket.receive_json()

            commit_change(Resource.TIME)

            assert socket.receive_json()["resources"] == ["time"]


def test_idle_socket_gets_heartbeats(app, client, member_client, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    wait_until_subscribed(app)
    with open_socket(client, member_client.access_token) as socket:
        socket.receive_json()

        assert socket.receive_json() == {"type": "heartbeat"}


def test_open_socket_holds_no_database_connection(app, session, member_socket):
    assert app.state.engine.pool.checkedout() == 0


def test_invalid_token_is_refused(client):
    with open_socket(client, "expired") as socket:
        assert receive_close_code(socket) == 4401


def test_first_message_without_a_token_is_refused(client):
    with client.websocket_connect("/live") as socket:
        socket.send_bytes(b"hello")

        assert receive_close_code(socket) == 4401


def test_silent_client_is_refused(client, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/live") as socket:
        assert receive_close_code(socket) == 4401


def test_pending_device_is_refused(client, sign_in, create_user):
    pending_client = sign_in(create_user(), DeviceState.PENDING)

    with open_socket(client, pending_client.access_token) as socket:
        assert receive_close_code(socket) == 4401


def test_revoking_the_device_closes_its_socket(member_socket, member_client, commit_change):
    member_client.device.state = DeviceState.REVOKED
    commit_change(Resource.DEVICES)

    assert receive_close_code(member_socket) == 4401


def test_deactivating_the_user_closes_their_socket(member_socket, member_client, commit_change):
    member_client.user.active = False
    commit_change(Resource.PEOPLE)

    assert receive_close_code(member_socket) == 4401


def test_socket_is_closed_while_redis_is_down(settings, media_storage, member_client, tmp_path):
    offline_settings = settings.model_copy(update={"redis_url": f"unix://{tmp_path}/absent.sock"})

    with (
        TestClient(create_app(offline_settings, media_storage)) as offline_client,
        open_socket(offline_client, member_client.access_token) as socket,
    ):
        assert receive_close_code(socket) == 1013
