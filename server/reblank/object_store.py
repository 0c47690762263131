"""Binary objects in a directory or an S3-compatible bucket."""

import os
from contextlib import suppress
from datetime import datetime

import fsspec


class ObjectStore:
    """Keys are slash-separated paths that the server builds, never raw request input."""

    def __init__(self, url: str) -> None:
        self._is_bucket = url.startswith("s3://")
        # With the listings cache, an object that another process wrote appears to be missing.
        options = {"use_listings_cache": False} if self._is_bucket else {"auto_mkdir": True}
        self._filesystem, root = fsspec.url_to_fs(url, **options)
        self._root: str = root.rstrip("/")

    def write(self, key: str, content: bytes) -> None:
        self._filesystem.pipe_file(self._get_path(key), content)

    def write_durably(self, key: str, content: bytes) -> None:
        """Write an object that must survive a power failure, as its database row does."""
        self.write(key, content)
        if not self._is_bucket:
            path = self._get_path(key)
            flush_to_disk(path)
            flush_to_disk(os.path.dirname(path))

    def read(self, key: str) -> bytes:
        """Return the object's content. Raises FileNotFoundError if `key` does not exist."""
        content: bytes = self._filesystem.cat_file(self._get_path(key))
        return content

    def delete(self, key: str) -> None:
        """Delete the object, if it exists."""
        with suppress(FileNotFoundError):
            self._filesystem.rm_file(self._get_path(key))

    def delete_prefix(self, prefix: str) -> None:
        """Delete every object under `prefix`, if there is any."""
        with suppress(FileNotFoundError):
            self._filesystem.rm(self._get_path(prefix), recursive=True)

    def list_keys(self, prefix: str) -> list[str]:
        paths: list[str] = self._filesystem.find(self._get_path(prefix))
        return [path.removeprefix(f"{self._root}/") for path in paths]

    def get_modified_time(self, key: str) -> datetime:
        """Return the time of the last write. Raises FileNotFoundError if `key` does not exist."""
        modified_time: datetime = self._filesystem.modified(self._get_path(key))
        return modified_time

    def _get_path(self, key: str) -> str:
        return f"{self._root}/{key}"


def flush_to_disk(path: str) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
