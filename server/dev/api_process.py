"""Runs the production entry as a child process on loopback, for benchmarks and fault tests."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from pathlib import Path

import httpx2

from dev.settings import DevSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
START_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
        return port


def wait_until(condition: Callable[[], object], timeout_seconds: float) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {timeout_seconds} s.")
        time.sleep(0.05)


def build_production_environment(settings: DevSettings) -> dict[str, str]:
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.make_directory("media")),
    }


class ApiProcess:
    def __init__(self, settings: DevSettings, worker_count: int = 1) -> None:
        self.settings = settings
        self.worker_count = worker_count
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"

    def __enter__(self) -> "ApiProcess":
        self.start_server()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill_server()

    def start_server(self) -> None:
        command = [
            *(sys.executable, "-m", "uvicorn", "--factory", "hourlay.main:create_production_app"),
            *("--port", str(self.port), "--workers", str(self.worker_count)),
            *("--no-access-log", "--log-level", "warning"),
            *("--ws-max-size", "4096", "--ws-per-message-deflate", "false"),
        ]
        with (self.settings.make_directory("logs") / "api.log").open("w") as log_file:
            self.process = subprocess.Popen(
                command,
                cwd=SERVER_DIRECTORY,
                env=build_production_environment(self.settings),
                stdout=log_file,
                start_new_session=True,
            )
        wait_until(self.is_healthy, START_TIMEOUT_SECONDS)

    def kill_server(self) -> None:
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def is_healthy(self) -> bool:
        try:
            return httpx2.get(f"{self.url}/health", trust_env=False).is_success
        except httpx2.TransportError:
            return False
