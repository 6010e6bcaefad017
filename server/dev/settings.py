import hashlib
import tempfile
from pathlib import Path

from pydantic import SecretStr

from hourlay.config import Settings
from hourlay.media.storage import MediaStorage


class DevSettings(Settings):
    """The production settings, with defaults that suit a developer's machine."""

    database_url: str = "mysql+pymysql://root@127.0.0.1:3306/hourlay_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-not-for-production")
    open_sign_up: bool = True
    sign_ups_per_hour: int = 10_000
    password_hash_rounds: int = 4
    # Holds `media/` and `mail/`. Defaults to one temporary directory per database.
    dev_data_directory: Path | None = None

    def make_directory(self, name: str) -> Path:
        database_hash = hashlib.sha256(self.database_url.encode()).hexdigest()[:8]
        default_directory = Path(tempfile.gettempdir()) / f"hourlay-dev-{database_hash}"
        directory = (self.dev_data_directory or default_directory) / name
        directory.mkdir(parents=True, exist_ok=True)
        return directory

    def create_media_storage(self) -> MediaStorage:
        return MediaStorage(self.make_directory("media"))
