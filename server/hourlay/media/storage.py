from pathlib import Path
from tempfile import NamedTemporaryFile


class MediaStorage:
    """Stores files in a directory that every API process and the worker share."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, name: str) -> Path:
        return self.directory / name

    def write_file(self, name: str, content: bytes) -> None:
        """Write atomically, so that a reader never sees a partial file."""
        with NamedTemporaryFile(dir=self.directory, delete=False) as temporary_file:
            temporary_file.write(content)
        Path(temporary_file.name).replace(self.get_path(name))
