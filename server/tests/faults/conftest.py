"""Runs the production entry behind proxies that a test can cut."""

import httpx2
import pytest
from sqlalchemy import make_url

from dev.api_process import ApiProcess
from tests.faults.tcp_proxy import TcpProxy


def create_proxy(service_url, default_port):
    url = make_url(service_url)
    return TcpProxy(url.host, url.port or default_port)


def route_through(proxy, service_url):
    url = make_url(service_url).set(host="127.0.0.1", port=proxy.port)
    return url.render_as_string(hide_password=False)


@pytest.fixture
def mysql_proxy(settings):
    with create_proxy(settings.database_url, 3306) as proxy:
        yield proxy


@pytest.fixture
def redis_proxy(settings):
    with create_proxy(settings.redis_url, 6379) as proxy:
        yield proxy


@pytest.fixture
def proxied_settings(settings, mysql_proxy, redis_proxy):
    return settings.model_copy(
        update={
            "database_url": route_through(mysql_proxy, settings.database_url),
            "redis_url": route_through(redis_proxy, settings.redis_url),
        }
    )


@pytest.fixture
def api(proxied_settings):
    with ApiProcess(proxied_settings) as api:
        yield api


@pytest.fixture
def api_client(api, admin_client):
    """Calls the API process as the user of `admin_client`."""
    headers = {"Authorization": f"Bearer {admin_client.access_token}"}
    with httpx2.Client(base_url=api.url, headers=headers, timeout=60, trust_env=False) as client:
        yield client
