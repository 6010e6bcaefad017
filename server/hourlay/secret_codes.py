"""Random codes that people type, and the hash under which any random secret is stored."""

import hashlib
import secrets

# Leaves out 0, 1, I, L and O, which people confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_LENGTH = 4


def hash_secret(secret: str) -> bytes:
    return hashlib.sha256(secret.encode()).digest()


def generate_code(group_count: int = 3) -> str:
    """Return a code such as `7KQ2-M9XD-4HTW`."""
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))
        for _ in range(group_count)
    )


def hash_code(code: str) -> bytes:
    """Hash `code` regardless of case, spaces and hyphens."""
    return hash_secret("".join(filter(str.isalnum, code)).upper())
