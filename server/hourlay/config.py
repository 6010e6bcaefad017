from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

ENV_FILE = Path(__file__).parents[2] / ".env"


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name, then from `.env`."""

    model_config = SettingsConfigDict(env_file=ENV_FILE, extra="ignore")


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    database_pool_size: int = 10


class Settings(DatabaseSettings):
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    # When false, only the first organization can be created.
    open_sign_up: bool = False
    sign_ups_per_hour: int = 10
    password_hash_rounds: int = 12


class MediaSettings(EnvironmentSettings):
    media_directory: Path
