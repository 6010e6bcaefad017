from passlib.context import CryptContext

from hourlay.config import Settings


def create_crypt_context(settings: Settings) -> CryptContext:
    # Plain bcrypt ignores everything after 72 bytes; bcrypt_sha256 counts every character.
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=settings.password_hash_rounds)


def hash_password(settings: Settings, password: str) -> str:
    return create_crypt_context(settings).hash(password)


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Hashes once without a `password_hash` too, so that timing reveals no account."""
    if password_hash is None:
        hash_password(settings, password)
        return False
    return create_crypt_context(settings).verify(password, password_hash)
