from io import BytesIO
from typing import IO

from flask import Request


class InMemoryUploadRequest(Request):
    """Keeps an uploaded file in memory, where Werkzeug would copy it to a temporary file.

    Every route limits the size of its body and reads its upload whole.
    """

    # Werkzeug documents this method as the one to override.
    def _get_file_stream(
        self,
        total_content_length: int | None,
        content_type: str | None,
        filename: str | None = None,
        content_length: int | None = None,
    ) -> IO[bytes]:
        return BytesIO()
