from pathlib import Path

from pydantic import BaseModel

DEMO_LOGINS_PATH = Path(__file__).parents[2] / "dev" / "demo-logins.json"


class DemoLogin(BaseModel):
    email: str
    name: str
    role: str
    # Whether the dev entry authorizes this user's new devices.
    authorized: bool


class DemoLogins(BaseModel):
    password: str
    logins: list[DemoLogin]


def read_demo_logins() -> DemoLogins:
    return DemoLogins.model_validate_json(DEMO_LOGINS_PATH.read_bytes())
