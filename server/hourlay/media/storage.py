import os
from pathlib import Path
from uuid import UUID, uuid4


def get_thumbnail_name(key: UUID) -> str:
    return f"{key}.thumbnail"


class MediaStorage:
    """Stores files in a directory that every API process and the worker share."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, name: str) -> Path:
        return self.directory / name

    def read_file(self, key: UUID) -> bytes:
        return self.get_path(str(key)).read_bytes()

    def write_file(self, name: str, content: bytes) -> None:
        """Write atomically and durably: a phone deletes its copy once the upload is attached."""
        partial_path = self.get_path(f"{uuid4()}.partial")
        partial_file = partial_path.open("wb")
        try:
            with partial_file:
                partial_file.write(content)
                partial_file.flush()
                os.fsync(partial_file.fileno())
            partial_path.replace(self.get_path(name))
        finally:
            partial_path.unlink(missing_ok=True)

    def delete_file(self, name: str) -> None:
        self.get_path(name).unlink(missing_ok=True)
